import ReactNativeBiometrics, { type BiometryType } from 'react-native-biometrics';
import type { Biometrics, BiometricSensorKind } from '../types';

const SENSOR_KINDS: Record<BiometryType, BiometricSensorKind> = {
  FaceID: 'faceId',
  TouchID: 'touchId',
  Biometrics: 'biometrics',
};

// The fallback is the account's password, since staff may share a phone and its passcode.
const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });

export const biometrics: Biometrics = {
  async getSensorKind() {
    const { available, biometryType } = await sensor.isSensorAvailable();
    return available && biometryType ? SENSOR_KINDS[biometryType] : null;
  },

  async showPrompt(promptTitle) {
    try {
      const { success } = await sensor.simplePrompt({ promptMessage: promptTitle });
      return success ? 'success' : 'cancelled';
    } catch {
      return 'failed';
    }
  },
};
