import ReactNativeBiometrics from 'react-native-biometrics';
import { biometrics } from './biometrics';

const isSensorAvailable = jest.spyOn(ReactNativeBiometrics.prototype, 'isSensorAvailable');
const simplePrompt = jest.spyOn(ReactNativeBiometrics.prototype, 'simplePrompt');

it('names an enrolled Face ID sensor', async () => {
  isSensorAvailable.mockResolvedValue({ available: true, biometryType: 'FaceID' });
  expect(await biometrics.getSensorKind()).toBe('faceId');
});

it('has no sensor kind when nothing is enrolled', async () => {
  isSensorAvailable.mockResolvedValue({ available: false });
  expect(await biometrics.getSensorKind()).toBeNull();
});

it.each([
  [true, 'success'],
  [false, 'cancelled'],
])('maps a prompt with success %p to %p', async (success, expectedResult) => {
  simplePrompt.mockResolvedValue({ success });
  expect(await biometrics.showPrompt('Unlock')).toBe(expectedResult);
});

it('maps a rejected prompt to "failed"', async () => {
  simplePrompt.mockRejectedValue(new Error('Too many attempts'));
  expect(await biometrics.showPrompt('Unlock')).toBe('failed');
});
