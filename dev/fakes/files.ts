import { DownloadError } from '../../src/services/device/DownloadError';
import type { Files } from '../../src/services/device/types';
import type { FakeControls } from './controls';

async function fetchText(url: string, sessionToken: string): Promise<string> {
  const response = await fetch(url, { headers: { Authorization: `Bearer ${sessionToken}` } }).catch(
    () => Promise.reject(new DownloadError(null)),
  );
  if (!response.ok) throw new DownloadError(response.status);
  return response.text();
}

/** Downloads are real HTTP requests; each response body is stored in `textByUri`. */
export function createFakeFiles(controls: FakeControls, textByUri: Map<string, string>): Files {
  return {
    async pickCsvFile(maxSizeBytes) {
      const file = controls.getSettings().pickedFile;
      if (file === null) return { status: 'cancelled' };
      if (file.sizeBytes > maxSizeBytes) {
        return { status: 'tooLarge', name: file.name, sizeBytes: file.sizeBytes };
      }
      return { status: 'picked', file };
    },
    async downloadFile({ url, sessionToken, fileName, mimeType }) {
      const uri = `file:///downloads/${fileName}`;
      textByUri.set(uri, await fetchText(url, sessionToken));
      return { uri, name: fileName, mimeType };
    },
    clearDownloads: async () => textByUri.clear(),
  };
}
