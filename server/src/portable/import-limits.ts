export const IMPORT_LIMITS = { rowCount: 10_000, sizeBytes: 5 * 1024 * 1024 } as const;

export const FILE_TOO_LARGE_MESSAGE =
  'This file is larger than 5 MB. Split it into smaller files and import each one.';
