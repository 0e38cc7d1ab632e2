import { Platform } from 'react-native';
import NfcManager from 'react-native-nfc-manager';
import type { Nfc } from '../types';

export const nfc: Nfc = {
  async getState() {
    if (Platform.OS !== 'android' || !(await NfcManager.isSupported())) return 'unsupported';
    return (await NfcManager.isEnabled()) ? 'on' : 'off';
  },

  async openSettings() {
    await NfcManager.goToNfcSetting();
  },
};
