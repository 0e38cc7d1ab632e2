import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { transactions, type TransactionRow } from '../transactions/transactions.tables.js';

// A pending attempt reserves its invoice, its quick charge or one use of its link.

export const RESERVATION_MINUTES = 15;

/** Matches the feed rows of the attempts that reserve `sourceId` at `now`. */
export function matchReservations(sourceId: string, now: Date): SQL | undefined {
  return and(
    eq(transactions.sourceId, sourceId),
    eq(transactions.status, 'pending'),
    gt(transactions.occurredAt, subMinutes(now, RESERVATION_MINUTES)),
  );
}

export function hasReservation(attempt: TransactionRow, now: Date): boolean {
  return attempt.status === 'pending' && attempt.occurredAt > subMinutes(now, RESERVATION_MINUTES);
}
