import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { column } from '../database/columns.js';
import { railOperations } from '../rail-operations/rail-operations.tables.js';
import { transactions } from '../transactions/transactions.tables.js';
import { users } from '../users/users.tables.js';

export const TOP_UP_KINDS = ['airtime', 'data'] as const;

/** `id` is the id of the batch's feed row. */
export const topUpBatches = pgTable(
  'top_up_batches',
  {
    id: uuid()
      .primaryKey()
      .references(() => transactions.id),
    businessId: uuid().notNull(),
    country: text().notNull(),
    /** The batch that sent this one's failed items again. */
    retryBatchId: uuid(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: column.instant().notNull(),
  },
  (table) => [index().on(table.businessId, table.createdAt, table.id)],
);

/** An item's status is that of its rail operation. */
export const topUpItems = pgTable(
  'top_up_items',
  {
    batchId: uuid()
      .notNull()
      .references(() => topUpBatches.id),
    itemIndex: integer().notNull(),
    businessId: uuid().notNull(),
    operationId: uuid()
      .notNull()
      .references(() => railOperations.id),
    /** In E.164 form. */
    phone: text().notNull(),
    networkCode: text().notNull(),
    networkName: text().notNull(),
    kind: text({ enum: TOP_UP_KINDS }).notNull(),
    bundleCode: text(),
    productName: text().notNull(),
    amountMinor: column.amount().notNull(),
  },
  (table) => [primaryKey({ columns: [table.batchId, table.itemIndex] })],
);
