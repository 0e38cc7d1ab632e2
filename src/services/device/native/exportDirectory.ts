import { CachesDirectoryPath, mkdir, readDir, unlink } from '@dr.pogodin/react-native-fs';

// On Android, react-native-share's FileProvider serves only the internal cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

/** A share target, such as an email draft, may read its file long after the sheet closes. */
const RETENTION_MS = 24 * 60 * 60 * 1000;

async function deleteExportsBefore(cutoffMs: number): Promise<void> {
  await mkdir(EXPORT_DIRECTORY);
  const entries = await readDir(EXPORT_DIRECTORY);
  const expiredEntries = entries.filter(({ mtime }) => (mtime?.getTime() ?? 0) < cutoffMs);
  await Promise.all(expiredEntries.map(({ path }) => unlink(path)));
}

export function deleteAllExports(): Promise<void> {
  return deleteExportsBefore(Infinity);
}

/** Deletes expired exports and returns an unused path that needs no escaping in a file URI. */
export async function createExportPath(fileName: string): Promise<string> {
  await deleteExportsBefore(Date.now() - RETENTION_MS);
  const directory = `${EXPORT_DIRECTORY}/${Date.now()}`;
  await mkdir(directory);
  return `${directory}/${fileName.replace(/[^\w.-]+/g, '-')}`;
}
