import NativeShare from 'react-native-share';
import type { Share } from '../types';

export const share: Share = {
  async shareText({ message, url }) {
    // One string, because some iOS share targets drop either the message or a separate URL.
    await NativeShare.open({ message: url ? `${message}\n${url}` : message, failOnCancel: false });
  },

  async shareFile({ uri, mimeType }) {
    await NativeShare.open({ url: uri, type: mimeType, failOnCancel: false });
  },
};
