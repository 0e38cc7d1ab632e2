import { JobsService } from '../src/jobs/jobs.service.js';
import { migrateDatabase } from '../src/migrate-database.js';
import { AdjustableClock } from './clocks.js';
import { createDatabase, DatabaseUnreachableError, dropDatabase } from './databases.js';
import { loadDevConfig } from './dev-config.js';
import { startDevServer } from './dev-server.js';
import { isDatabaseEmpty, seedDatabase } from './seed/seed.js';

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

const server = await startDevServer({ clock: new AdjustableClock('running') });
if (!process.argv.includes('--no-seed') && (await isDatabaseEmpty(server))) {
  console.log('Creating the sample business…');
  await seedDatabase(server);
  server.clock.setTime(new Date());
}
await server.app.get(JobsService).startWorker();
server.app.enableShutdownHooks();
console.log(`API: ${server.config.PUBLIC_URL}  Dev console: ${server.config.PUBLIC_URL}/dev`);
