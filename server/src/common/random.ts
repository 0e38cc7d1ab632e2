import { createHash, randomBytes, randomInt } from 'node:crypto';

export { v7 as createId } from 'uuid';

/** Returns a URL-safe token. The default 16 bytes make 22 characters. */
export function createToken(byteCount = 16): string {
  return randomBytes(byteCount).toString('base64url');
}

/** Crockford's base 32, which omits the easily confused I, L, O and U. */
const READABLE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export function createReadableCode(length: number): string {
  return Array.from({ length }, () => READABLE_ALPHABET[randomInt(32)]).join('');
}

export function hashSha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
