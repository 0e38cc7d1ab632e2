import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  hasGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../types';

const SESSION_SERVICE = 'com.tillwell.app.session';

function getPinService(userId: string): string {
  return `com.tillwell.app.pin.${userId}`;
}

export const secureStorage: SecureStorage = {
  async getSessionToken() {
    const credentials = await getGenericPassword({ service: SESSION_SERVICE });
    return credentials ? credentials.password : null;
  },

  async setSessionToken(token) {
    await setGenericPassword('session', token, {
      service: SESSION_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearSessionToken() {
    await resetGenericPassword({ service: SESSION_SERVICE });
  },

  hasPin: (userId) => hasGenericPassword({ service: getPinService(userId) }),

  async getPin(userId, promptTitle) {
    try {
      const credentials = await getGenericPassword({
        service: getPinService(userId),
        accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
        authenticationPrompt: { title: promptTitle, cancel: 'Enter PIN' },
      });
      return credentials ? credentials.password : null;
    } catch {
      // Cancellation, lockout and an invalidated key all reject; the user types the PIN instead.
      return null;
    }
  },

  async setPin(userId, pin) {
    await setGenericPassword(userId, pin, {
      service: getPinService(userId),
      accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
      authenticationPrompt: { title: 'Save your PIN on this phone' },
    });
  },

  async clearPin(userId) {
    await resetGenericPassword({ service: getPinService(userId) });
  },
};
