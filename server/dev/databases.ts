import pg from 'pg';
import { DEFAULT_DATABASE_URL } from './dev-config.js';

/** Returns the URL of the database `name` on the server at DATABASE_URL. */
export function getDatabaseUrl(name: string, serverUrl = process.env.DATABASE_URL): string {
  const url = new URL(serverUrl ?? DEFAULT_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export class DatabaseUnreachableError extends Error {}

async function withMaintenanceClient(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres', databaseUrl));
  try {
    await client.connect();
  } catch (error) {
    const cause = error instanceof Error ? error.message : '';
    throw new DatabaseUnreachableError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${cause}). ` +
        'Start it, or set DATABASE_URL to postgres://user:password@host:port/tillwell_dev.',
    );
  }
  try {
    await work(client);
  } finally {
    await client.end();
  }
}

/** Creates the database of `databaseUrl` if it is absent, optionally as a copy of `templateUrl`. */
export function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const template = templateUrl
    ? ` template ${pg.escapeIdentifier(getDatabaseName(templateUrl))}`
    : '';
  return withMaintenanceClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(`create database ${pg.escapeIdentifier(name)}${template}`);
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return withMaintenanceClient(databaseUrl, (client) =>
    client.query(`drop database if exists ${name} with (force)`),
  );
}
