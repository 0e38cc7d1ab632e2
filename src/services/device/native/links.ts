import { Linking, Platform } from 'react-native';
import type { Links } from '../types';

export const links: Links = {
  openUrl: (url) => Linking.openURL(url),

  openSmsComposer({ recipient, body }) {
    const phoneNumber = recipient.replace(/[^\d+]/g, '');
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return Linking.openURL(`sms:${phoneNumber}${separator}body=${encodeURIComponent(body)}`);
  },

  openAppSettings: () => Linking.openSettings(),
};
