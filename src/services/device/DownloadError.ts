export class DownloadError extends Error {
  /** `statusCode` is the HTTP status, or null if no complete response arrived. */
  constructor(readonly statusCode: number | null) {
    super(`Download failed with statusCode ${statusCode}`);
    this.name = 'DownloadError';
  }
}
