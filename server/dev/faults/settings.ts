import { parseArgs } from 'node:util';
import { getDatabaseUrl } from '../databases.js';

export interface Settings {
  seed: string;
  operationCount: number;
  killCount: number;
  timeoutMinutes: number;
  /** The API processes listen on this port and the next, and SMTP on the one after. */
  firstPort: number;
  databaseUrl: string;
}

const SHORT_RUN = { operationCount: 800, killCount: 8, timeoutMinutes: 10 };
const FULL_RUN = { operationCount: 10_000, killCount: 50, timeoutMinutes: 45 };

export function readSettings(): Settings {
  const { values } = parseArgs({
    options: { full: { type: 'boolean' }, seed: { type: 'string', default: '1' } },
  });
  const firstPort = Number(process.env.FAULTS_PORT ?? 3200);
  return {
    ...(values.full ? FULL_RUN : SHORT_RUN),
    seed: values.seed,
    firstPort,
    databaseUrl: getDatabaseUrl(`tillwell_faults_${firstPort}`),
  };
}
