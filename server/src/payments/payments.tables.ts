import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { column } from '../database/columns.js';
import type { ChargeAction } from '../rail/payment-rail.js';
import { transactions } from '../transactions/transactions.tables.js';

/**
 * The rail's side of a payment or deposit. `id` is the feed row's id and the rail's reference;
 * the feed row holds the amount and status.
 */
export const payments = pgTable(
  'payments',
  {
    id: uuid()
      .primaryKey()
      .references(() => transactions.id),
    businessId: uuid().notNull(),
    payerEmail: text(),
    /** Hash of the checkout cookie, which identifies the payer who may abandon the attempt. */
    payerKeyHash: text(),
    /** The redirect or instructions that the rail answered with. */
    action: jsonb().$type<ChargeAction>(),
    providerRef: text(),
    /** The attempt stops reserving its invoice or link use at this time. */
    expiresAt: column.instant().notNull(),
    /** Null once the rail's outcome is conclusive. */
    nextPollAt: column.instant(),
    receiptSentAt: column.instant(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.providerRef).where(isNotNull(table.providerRef)),
    index().on(table.nextPollAt).where(isNotNull(table.nextPollAt)),
    index().on(table.payerKeyHash).where(isNotNull(table.nextPollAt)),
  ],
);

export type PaymentRow = typeof payments.$inferSelect;

/**
 * Payments and refunds that no live settlement has taken. The rows of one wallet sum to its
 * `pending` balance.
 */
export const unsettledItems = pgTable(
  'unsettled_items',
  {
    transactionId: uuid().notNull(),
    /** The item returns the money of a refund that failed after a settlement had deducted it. */
    isReversal: boolean().notNull().default(false),
    businessId: uuid().notNull(),
    currency: column.currency().notNull(),
    /** The change to `pending`: positive for a payment, negative for a refund. */
    netMinor: column.amount().notNull(),
    /** A payment and its refunds stay out of settlement while it has `requiresRefund`. */
    isHeld: boolean().notNull().default(false),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.transactionId, table.isReversal] }),
    index().on(table.businessId, table.currency, table.createdAt),
    index('unsettled_items_held_index')
      .on(table.businessId, table.currency)
      .where(sql`${table.isHeld}`),
  ],
);
