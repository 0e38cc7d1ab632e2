import { sql, type Column, type SQL } from 'drizzle-orm';

const FIRST_POLL_DELAY_MS = 30_000;

export const POLL_BATCH_SIZE = 200;

export function getFirstPollTime(now: Date): Date {
  return new Date(now.getTime() + FIRST_POLL_DELAY_MS);
}

/** Backs off in proportion to the row's age, between 30 seconds and one hour. */
export function buildNextPollTime(createdAtColumn: Column, now: Date): SQL {
  const instant = sql`${now.toISOString()}::timestamptz`;
  const delay = sql`(${instant} - ${createdAtColumn}) / 4`;
  return sql`${instant} + least(greatest(${delay}, interval '30 seconds'), interval '1 hour')`;
}
