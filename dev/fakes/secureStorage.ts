import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Biometrics, SecureStorage } from '../../src/services/device/types';

const SESSION_TOKEN_KEY = 'fake-keychain:session-token';

function getPinKey(userId: string): string {
  return `fake-keychain:pin:${userId}`;
}

/** Backed by AsyncStorage, so that its contents survive a restart as a keychain's do. */
export function createFakeSecureStorage(biometrics: Biometrics): SecureStorage {
  return {
    getSessionToken: () => AsyncStorage.getItem(SESSION_TOKEN_KEY),
    setSessionToken: (token) => AsyncStorage.setItem(SESSION_TOKEN_KEY, token),
    clearSessionToken: () => AsyncStorage.removeItem(SESSION_TOKEN_KEY),
    hasPin: async (userId) => (await AsyncStorage.getItem(getPinKey(userId))) !== null,
    async getPin(userId, promptTitle) {
      const pin = await AsyncStorage.getItem(getPinKey(userId));
      if (pin === null) return null;
      return (await biometrics.showPrompt(promptTitle)) === 'success' ? pin : null;
    },
    setPin: (userId, pin) => AsyncStorage.setItem(getPinKey(userId), pin),
    clearPin: (userId) => AsyncStorage.removeItem(getPinKey(userId)),
  };
}
