import * as fs from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  mkdir: jest.fn(),
  readDir: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));

const HOUR_MS = 60 * 60 * 1000;
const LOCAL_URI = 'file:///cache/import.csv';
const REQUEST = {
  url: 'https://api.example.com/v1/export',
  sessionToken: 'token',
  fileName: 'statement.csv',
  mimeType: 'text/csv',
};

function mockDocument(reportedSize: number | null, actualSize: number) {
  (pick as jest.Mock).mockResolvedValue([
    { uri: 'content://1', name: 'a.csv', size: reportedSize },
  ]);
  (keepLocalCopy as jest.Mock).mockResolvedValue([{ status: 'success', localUri: LOCAL_URI }]);
  (fs.stat as jest.Mock).mockResolvedValue({ size: actualSize });
  (fs.readFile as jest.Mock).mockResolvedValue('YSxi');
}

function mockResponse(statusCode: number) {
  (fs.downloadFile as jest.Mock).mockReturnValue({ promise: Promise.resolve({ statusCode }) });
}

beforeEach(() => {
  jest.resetAllMocks();
  (fs.readDir as jest.Mock).mockResolvedValue([
    { path: '/cache/exports/old', mtime: new Date(Date.now() - 25 * HOUR_MS) },
    { path: '/cache/exports/recent', mtime: new Date(Date.now() - HOUR_MS) },
  ]);
});

describe('pickCsvFile', () => {
  it('reads a file whose size equals the limit', async () => {
    mockDocument(3, 3);
    expect(await files.pickCsvFile(3)).toEqual({
      status: 'picked',
      file: { name: 'a.csv', sizeBytes: 3, contentBase64: 'YSxi' },
    });
  });

  it('deletes the local copy after reading it', async () => {
    mockDocument(3, 3);
    await files.pickCsvFile(3);
    expect(fs.unlink).toHaveBeenCalledWith(LOCAL_URI);
  });

  it('refuses an oversized file without copying it', async () => {
    mockDocument(4, 4);
    expect(await files.pickCsvFile(3)).toEqual({ status: 'tooLarge', name: 'a.csv', sizeBytes: 4 });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('refuses an oversized file of unreported size without reading it', async () => {
    mockDocument(null, 4);
    expect(await files.pickCsvFile(3)).toMatchObject({ status: 'tooLarge' });
    expect(fs.readFile).not.toHaveBeenCalled();
  });

  it('reports a dismissed picker as cancelled', async () => {
    (pick as jest.Mock).mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await files.pickCsvFile(3)).toEqual({ status: 'cancelled' });
  });

  it('rejects with any other picker error', async () => {
    (pick as jest.Mock).mockRejectedValue({ code: 'NULL_PRESENTER' });
    await expect(files.pickCsvFile(3)).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

describe('downloadFile', () => {
  it('sends the session token as a bearer header', async () => {
    mockResponse(200);
    await files.downloadFile(REQUEST);
    expect(fs.downloadFile).toHaveBeenCalledWith(
      expect.objectContaining({ fromUrl: REQUEST.url, headers: { Authorization: 'Bearer token' } }),
    );
  });

  it('replaces path separators and URI delimiters in the file name', async () => {
    mockResponse(200);
    const { uri } = await files.downloadFile({ ...REQUEST, fileName: 'INV/42 #1.pdf' });
    expect(uri).toMatch(/^file:\/\/\/cache\/exports\/\d+\/INV-42-1\.pdf$/);
  });

  it('rejects with the status code of a refused request', async () => {
    mockResponse(403);
    await expect(files.downloadFile(REQUEST)).rejects.toMatchObject({ statusCode: 403 });
  });

  it('rejects with a null status code when the connection fails', async () => {
    (fs.downloadFile as jest.Mock).mockImplementation(() => ({
      promise: Promise.reject(new Error('timeout')),
    }));
    await expect(files.downloadFile(REQUEST)).rejects.toMatchObject({ statusCode: null });
  });

  it('rejects when iOS suspends an interrupted download', async () => {
    (fs.downloadFile as jest.Mock).mockImplementation(({ resumable }) => {
      resumable();
      return { promise: new Promise(() => {}) };
    });
    await expect(files.downloadFile(REQUEST)).rejects.toMatchObject({ statusCode: null });
  });

  it('deletes only exports older than a day', async () => {
    mockResponse(200);
    await files.downloadFile(REQUEST);
    expect(jest.mocked(fs.unlink).mock.calls).toEqual([['/cache/exports/old']]);
  });
});

describe('clearDownloads', () => {
  it('deletes recent exports too', async () => {
    await files.clearDownloads();
    expect(fs.unlink).toHaveBeenCalledWith('/cache/exports/recent');
  });
});
