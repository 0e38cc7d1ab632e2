import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import pg from 'pg';
import { storeBuiltInRoles } from './access/built-in-roles.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Brings the schema, the job queue and the built-in roles up to date. Safe to repeat. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('tillwell migrations'))`);
    const db = drizzle(client, { casing: 'snake_case' });
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
    await storeBuiltInRoles(db);
  } finally {
    await client.end();
  }
}
