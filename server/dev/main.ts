import { JobsService } from '../src/jobs/jobs.service.js';
import { migrateDatabase } from '../src/migrate-database.js';
import { AdjustableClock } from './clocks.js';
import { createDatabase, DatabaseUnreachableError, dropDatabase } from './databases.js';
import { loadDevConfig } from './dev-config.js';
import { startDevServer } from './dev-server.js';
import { isDatabaseEmpty, seedDatabase } from './seed/seed.js';

/** Uses a server of its own, so that no client meets the seed's clock, which runs in the past. */
async function seedOnce(): Promise<void> {
  const clock = new AdjustableClock('running');
  const seedServer = await startDevServer({ clock, environment: { PORT: '0' } });
  if (await isDatabaseEmpty(seedServer)) {
    console.log('Creating the sample business. The API starts when it is ready.');
    await seedDatabase(seedServer);
  }
  await seedServer.stop();
}

const { DATABASE_URL } = loadDevConfig();
try {
  if (process.argv.includes('--reset')) {
    await dropDatabase(DATABASE_URL);
  }
  await createDatabase(DATABASE_URL);
} catch (error) {
  if (!(error instanceof DatabaseUnreachableError)) {
    throw error;
  }
  console.error(error.message);
  process.exit(1);
}
await migrateDatabase(DATABASE_URL);

if (!process.argv.includes('--no-seed')) {
  await seedOnce();
}

const server = await startDevServer({
  clock: new AdjustableClock('running'),
  hasRail: !process.argv.includes('--no-rail'),
});
await server.app.get(JobsService).startWorker();
server.app.enableShutdownHooks();
console.log(`API: ${server.config.PUBLIC_URL}  Dev console: ${server.config.PUBLIC_URL}/dev`);
