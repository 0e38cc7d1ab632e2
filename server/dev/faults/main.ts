import { openSync } from 'node:fs';
import pg from 'pg';
import { migrateDatabase } from '../../src/migrate-database.js';
import { createDatabase, dropDatabase } from '../databases.js';
import { Cluster } from './cluster.js';
import { compileServer } from './compile-server.js';
import { FaultSchedule } from './fault-schedule.js';
import { MailServer } from './mail-server.js';
import { createMerchants } from './merchants.js';
import { Provider } from './provider.js';
import { printActivity, printOutcomes, printResults } from './report.js';
import { readSettings } from './settings.js';
import { drainWork, hasPassed, verifyRun } from './verify.js';
import { runWorkload } from './workload.js';

// The fault run; see docs/testing.md. The child processes exit with this one, however it ends.

const LOG_PATH = 'build/faults.log';

const settings = readSettings();
const { databaseUrl, seed, timeoutMinutes } = settings;

function exitWithFailure(reason: string): never {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  console.error(`${reason} with seed ${seed}. See ${LOG_PATH} and the database ${databaseName}.`);
  process.exit(1);
}

setTimeout(() => exitWithFailure(`Exceeded ${timeoutMinutes} minutes`), timeoutMinutes * 60_000);

compileServer();
await dropDatabase(databaseUrl);
await createDatabase(databaseUrl);
await migrateDatabase(databaseUrl);
const merchants = await createMerchants(settings);

const logFileDescriptor = openSync(LOG_PATH, 'w');
const pool = new pg.Pool({ connectionString: databaseUrl, max: 4 });
const mailServer = new MailServer(settings.firstPort + 2);
await mailServer.start();
const cluster = new Cluster({ settings, pool, smtpUrl: mailServer.url, logFileDescriptor });
const provider = new Provider(settings, cluster);
const environment = { settings, pool, cluster, provider, mailServer };
const faults = new FaultSchedule(environment);
await cluster.waitUntilReady();

const journal = await runWorkload({ ...environment, merchants, faults });
printOutcomes(journal);
const progressResults = await drainWork(environment, faults);
await cluster.stop();
const results = [...(await verifyRun(environment, journal)), ...progressResults];
await printActivity(environment);
printResults(results);

if (!hasPassed(results)) {
  exitWithFailure('Failed');
}
await Promise.all([pool.end(), provider.rail.records.pool.end()]);
await dropDatabase(databaseUrl);
console.log(`Passed with seed ${seed} in ${Math.round(process.uptime())} s.`);
process.exit(0);
