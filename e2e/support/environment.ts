import { existsSync } from 'node:fs';
import path from 'node:path';

/** One variable separates concurrent runs: it selects two ports and a database. */
export const API_PORT = Number(process.env.E2E_PORT ?? 3100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432');
  url.pathname = `tillwell_e2e_${API_PORT}`;
  return url.href;
}

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return executablePath;
}
