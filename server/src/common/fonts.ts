import { readFileSync } from 'node:fs';

/** Reads a file from `assets/fonts`. */
export function readFont(fileName: string): Buffer {
  return readFileSync(new URL(`../../assets/fonts/${fileName}`, import.meta.url));
}
