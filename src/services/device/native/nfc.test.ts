import { Platform } from 'react-native';
import NfcManager from 'react-native-nfc-manager';
import { nfc } from './nfc';

jest.mock('react-native-nfc-manager', () => ({ isSupported: jest.fn(), isEnabled: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

it.each([
  { os: 'android', isSupported: true, isEnabled: true, expectedState: 'on' },
  { os: 'android', isSupported: true, isEnabled: false, expectedState: 'off' },
  { os: 'android', isSupported: false, isEnabled: false, expectedState: 'unsupported' },
  { os: 'ios', isSupported: true, isEnabled: true, expectedState: 'unsupported' },
] as const)(
  'is $expectedState on $os when isSupported is $isSupported and isEnabled is $isEnabled',
  async ({ os, isSupported, isEnabled, expectedState }) => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.mocked(NfcManager.isSupported).mockResolvedValue(isSupported);
    jest.mocked(NfcManager.isEnabled).mockResolvedValue(isEnabled);
    expect(await nfc.getState()).toBe(expectedState);
  },
);
