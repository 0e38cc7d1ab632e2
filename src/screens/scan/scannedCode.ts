export type ScannedCode =
  | { type: 'business'; handle: string }
  | { type: 'terminal'; serial: string }
  | { type: 'payUrl'; url: string }
  | { type: 'text'; text: string };

// Case-insensitive, because a QR generator may upper-case a URL to shorten its encoding.
const BUSINESS_PATTERN = /^tillwell:\/\/transfer\/([a-z0-9-]{3,30})\/?$/i;
const TERMINAL_PATTERN = /^tillwell:\/\/terminal\/([a-z0-9-]{4,60})\/?$/i;
const PAY_PATH_PATTERN = /^\/[ilc]\/[\w-]+\/?$/;

export function createBusinessCode(handle: string): string {
  return `tillwell://transfer/${handle}`;
}

/** @param publicUrl The server's own base URL. A URL elsewhere is only text. */
export function parseScannedCode(value: string, publicUrl: string): ScannedCode {
  const text = value.trim();
  const handle = BUSINESS_PATTERN.exec(text)?.[1];
  if (handle) return { type: 'business', handle: handle.toLowerCase() };
  const serial = TERMINAL_PATTERN.exec(text)?.[1];
  if (serial) return { type: 'terminal', serial };
  const isPayUrl =
    text.startsWith(publicUrl) && PAY_PATH_PATTERN.test(text.slice(publicUrl.length));
  return isPayUrl ? { type: 'payUrl', url: text } : { type: 'text', text };
}
