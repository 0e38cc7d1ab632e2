import type { Biometrics } from '../../src/services/device/types';
import type { FakeControls } from './controls';

export function createFakeBiometrics({ getSettings, recordEvent }: FakeControls): Biometrics {
  return {
    async getSensorKind() {
      const { hasBiometrics, os } = getSettings();
      if (!hasBiometrics) return null;
      return os === 'ios' ? 'faceId' : 'biometrics';
    },
    async showPrompt(title) {
      recordEvent({ type: 'promptedBiometrics', title });
      const { hasBiometrics, biometricResult } = getSettings();
      return hasBiometrics ? biometricResult : 'failed';
    },
  };
}
