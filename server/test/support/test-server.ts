import { randomBytes } from 'node:crypto';
import { afterAll, beforeEach, inject } from 'vitest';
import { AdjustableClock } from '../../dev/clocks.js';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { startDevServer, type DevServerOptions } from '../../dev/dev-server.js';
import { Database } from '../../src/database/database.js';
import { JobsService } from '../../src/jobs/jobs.service.js';
import { ApiClient } from './api-client.js';

/** Monday, 10:00 in Africa/Lagos. Every test starts at this time. */
export const START_TIME = '2027-01-11T09:00:00.000Z';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the API on its own database for one test file. Call it at the top level. */
export async function startTestServer(options: Partial<DevServerOptions> = {}) {
  const databaseUrl = getDatabaseUrl(`tillwell_test_${randomBytes(6).toString('hex')}`);
  await createDatabase(databaseUrl, inject('templateUrl'));
  const clock = new AdjustableClock('frozen');
  clock.setTime(START_TIME);
  const environment = {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '10',
    PORT: '0',
    PUBLIC_URL: 'https://pay.tillwell.example',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    ...options.environment,
  };
  const server = await startDevServer({ ...options, clock, environment });
  const database = server.app.get(Database);
  const jobs = server.app.get(JobsService);

  beforeEach(() => clock.setTime(START_TIME));
  afterAll(async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
  });

  return {
    ...server,
    database,
    db: database.db,
    /** Calls the API without a session. */
    api: new ApiClient(server.url),
    /** Runs every periodic task at the clock's time, then the queued jobs. */
    runDueWork: () => jobs.runDueWork(),
    /** Sends the queued mail and returns the messages for `to`, newest first. */
    async readMail(to: string) {
      await jobs.runQueuedJobs();
      return server.inbox.listMessages(to);
    },
  };
}
