import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { API_PORT, getDatabaseUrl, PREVIEW_URL } from './environment';

const PORT = API_PORT + 2;
export const API_URL_WITHOUT_RAIL = `http://127.0.0.1:${PORT}`;

/** Starts a second API on the tests' database, without a rail. Returns a function that stops it. */
export async function startServerWithoutRail(): Promise<() => void> {
  const server = spawn(
    process.execPath,
    ['--import', '@swc-node/register/esm-register', 'dev/main.ts', '--no-rail', '--no-seed'],
    {
      cwd: 'server',
      stdio: 'ignore',
      env: {
        ...process.env,
        PORT: String(PORT),
        DATABASE_URL: getDatabaseUrl(),
        CORS_ORIGINS: PREVIEW_URL,
      },
    },
  );
  await expect(() => fetch(`${API_URL_WITHOUT_RAIL}/health`)).toPass({ timeout: 120_000 });
  return () => server.kill();
}
