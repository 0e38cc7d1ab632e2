import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock'));

// Not enabled globally: React's scheduler must capture the real setImmediate when it loads.
beforeEach(() => void jest.useFakeTimers());
afterEach(() => AsyncStorage.clear());
// `setAppState` calls the recorded listeners, which must be this test's own.
afterEach(() => jest.mocked(AppState.addEventListener).mockClear());

// In fake time: long enough for a reconnection probe and one retry.
configure({ asyncUtilTimeout: 10_000 });
