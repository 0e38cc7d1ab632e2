import { downloadFile, readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { DownloadError } from '../DownloadError';
import type { DownloadRequest, Files } from '../types';
import { createExportPath, deleteAllExports } from './exportDirectory';

const DOWNLOAD_TIMEOUT_MS = 15_000;
const IMPORT_FILE_NAME = 'import.csv';

// Android's document providers also label CSV files as plain text or as Excel workbooks.
const CSV_TYPES = [types.csv, types.plainText, types.xls].flat();

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({ type: CSV_TYPES });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: IMPORT_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  return copy.localUri;
}

/** Resolves to the HTTP status, or to null if the connection fails or is interrupted. */
function downloadToPath(request: DownloadRequest, path: string): Promise<number | null> {
  return new Promise((resolve) => {
    downloadFile({
      fromUrl: request.url,
      toFile: path,
      headers: { Authorization: `Bearer ${request.sessionToken}` },
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      // On iOS an interrupted download that could be resumed never settles its promise.
      resumable: () => resolve(null),
    }).promise.then(
      ({ statusCode }) => resolve(statusCode),
      () => resolve(null),
    );
  });
}

export const files: Files = {
  async pickCsvFile(maxSizeBytes) {
    const document = await pickDocument();
    if (document === null) return { status: 'cancelled' };
    const name = document.name ?? IMPORT_FILE_NAME;
    if (document.size !== null && document.size > maxSizeBytes) {
      return { status: 'tooLarge', name, sizeBytes: document.size };
    }

    const localUri = await copyToCache(document.uri);
    try {
      // A document provider may report no size, so the copy is measured too.
      const { size: sizeBytes } = await stat(localUri);
      if (sizeBytes > maxSizeBytes) return { status: 'tooLarge', name, sizeBytes };
      const contentBase64 = await readFile(localUri, 'base64');
      return { status: 'picked', file: { name, sizeBytes, contentBase64 } };
    } finally {
      await unlink(localUri);
    }
  },

  async downloadFile(request) {
    const path = await createExportPath(request.fileName);
    const statusCode = await downloadToPath(request, path);
    if (statusCode !== 200) throw new DownloadError(statusCode);
    return { uri: `file://${path}`, name: request.fileName, mimeType: request.mimeType };
  },

  clearDownloads: deleteAllExports,
};
