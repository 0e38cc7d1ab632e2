import { moveFile } from '@dr.pogodin/react-native-fs';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../types';
import { createExportPath } from './exportDirectory';

export const viewCapture: ViewCapture = {
  async captureView(viewRef, fileName) {
    // On Android the capture may be in the external cache directory, which cannot be shared.
    const captureUri = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
    const path = await createExportPath(fileName);
    await moveFile(captureUri, path);
    return { uri: `file://${path}`, name: fileName, mimeType: 'image/png' };
  },
};
