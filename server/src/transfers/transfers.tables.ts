import { isNotNull } from 'drizzle-orm';
import { date, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../businesses/businesses.tables.js';
import { column } from '../database/columns.js';
import { transactions } from '../transactions/transactions.tables.js';
import { users } from '../users/users.tables.js';
import { recipients } from './recipients/recipients.tables.js';
import { schedules } from './schedules/schedules.tables.js';
import { pricedTermsColumns } from './terms.js';

export const TRANSFER_STATUSES = [
  'pending_approval',
  'processing',
  'success',
  'failed',
  'reversed',
  'cancelled',
  'rejected',
  'expired',
  'skipped',
] as const;
export type TransferStatus = (typeof TRANSFER_STATUSES)[number];

/** An immediate transfer, a withdrawal, or one run of a schedule. */
export const transfers = pgTable(
  'transfers',
  {
    id: column.id(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    status: text({ enum: TRANSFER_STATUSES }).notNull(),
    /** Null for a withdrawal. */
    recipientId: uuid().references(() => recipients.id),
    ...pricedTermsColumns,
    note: text(),
    failureReason: text(),
    /** The sender's feed row. Null for a skipped run. */
    transactionId: uuid()
      .unique()
      .references(() => transactions.id),
    approvalId: uuid(),
    scheduleId: uuid().references(() => schedules.id),
    occurrenceDate: date(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: column.instant().notNull(),
    statusChangedAt: column.instant().notNull(),
  },
  (table) => [
    unique('transfers_one_run_per_occurrence').on(table.scheduleId, table.occurrenceDate),
    index('transfers_runs_index')
      .on(table.scheduleId, table.createdAt, table.id)
      .where(isNotNull(table.scheduleId)),
  ],
);

export type TransferRow = typeof transfers.$inferSelect;
