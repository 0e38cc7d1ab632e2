import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import type { TestServer } from './test-server.js';

/** Runs the operator tool in a child process, on the database of `server`. */
export async function runOperatorCommand(server: TestServer, ...commandArguments: string[]) {
  const child = spawn(
    process.execPath,
    ['--import', '@swc-node/register/esm-register', 'dev/operator.ts', ...commandArguments],
    { env: { ...process.env, DATABASE_URL: server.config.DATABASE_URL } },
  );
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { stdout, stderr, exitCode: child.exitCode };
}
