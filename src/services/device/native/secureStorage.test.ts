import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: { BIOMETRY_CURRENT_SET: 'BiometryCurrentSet' },
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('returns null when no session token is stored', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);
  expect(await secureStorage.getSessionToken()).toBeNull();
});

it("stores each user's PIN in its own item behind biometrics", async () => {
  await secureStorage.setPin('user-1', '4821');
  expect(setGenericPassword).toHaveBeenCalledWith(
    'user-1',
    '4821',
    expect.objectContaining({
      service: 'com.tillwell.app.pin.user-1',
      accessControl: 'BiometryCurrentSet',
    }),
  );
});

it('returns a null PIN when the biometric prompt is cancelled', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue({ code: 'E_AUTH_CANCELED' });
  expect(await secureStorage.getPin('user-1', 'Confirm transfer')).toBeNull();
});
