import { isNull, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { businesses } from '../businesses/businesses.tables.js';
import { column } from '../database/columns.js';
import { SETTLEMENT_DESTINATIONS } from '../ledger/ledger.tables.js';
import { transactions } from '../transactions/transactions.tables.js';

/** A deleted account keeps its row, because settlements and withdrawals refer to it. */
export const settlementAccounts = pgTable(
  'settlement_accounts',
  {
    id: column.id(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    country: text().notNull(),
    currency: column.currency().notNull(),
    bankCode: text().notNull(),
    bankName: text().notNull(),
    accountNumber: text().notNull(),
    /** The holder's name, as the rail reported it. */
    accountName: text().notNull(),
    /** False once the account is deleted. */
    isDefault: boolean().notNull(),
    createdAt: column.instant().notNull(),
    deletedAt: column.instant(),
  },
  (table) => [
    uniqueIndex('settlement_accounts_number_index')
      .on(table.businessId, table.country, table.bankCode, table.accountNumber)
      .where(isNull(table.deletedAt)),
    uniqueIndex('settlement_accounts_default_index')
      .on(table.businessId, table.currency)
      .where(sql`${table.isDefault}`),
  ],
);

export type SettlementAccountRow = typeof settlementAccounts.$inferSelect;

/** One payout of a run. `id` is the feed row's id; the feed row holds the status. */
export const settlements = pgTable(
  'settlements',
  {
    id: uuid()
      .primaryKey()
      .references(() => transactions.id),
    businessId: uuid().notNull(),
    currency: column.currency().notNull(),
    destination: text({ enum: SETTLEMENT_DESTINATIONS }).notNull(),
    /** Null if `destination` is `wallet`. */
    settlementAccountId: uuid().references(() => settlementAccounts.id),
    paymentCount: integer().notNull(),
    refundCount: integer().notNull(),
    /** Before fees. */
    paymentsMinor: column.amount().notNull(),
    feesMinor: column.amount().notNull(),
    /** The part of the refunds, less their returned fees, that was drawn from `pending`. */
    refundsMinor: column.amount().notNull(),
    /** Refunds that failed after an earlier settlement had deducted them. */
    reversalsMinor: column.amount().notNull(),
    payoutMinor: column.amount().notNull(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    index().on(table.businessId, table.createdAt, table.id),
    index().on(table.businessId, table.currency, table.createdAt, table.id),
    check(
      'settlements_totals_match_payout',
      sql`${table.payoutMinor} = ${table.paymentsMinor} - ${table.feesMinor} - ${table.refundsMinor} + ${table.reversalsMinor}`,
    ),
  ],
);

export type SettlementRow = typeof settlements.$inferSelect;

/**
 * The `unsettled_items` that a settlement took; their `netMinor` sums to its payout. It has no
 * foreign keys, because their per-row checks would dominate a large run.
 */
export const settlementItems = pgTable(
  'settlement_items',
  {
    settlementId: uuid().notNull(),
    /** Starts at 1, in `createdAt` order. */
    lineNumber: integer().notNull(),
    businessId: uuid().notNull(),
    transactionId: uuid().notNull(),
    isReversal: boolean().notNull(),
    netMinor: column.amount().notNull(),
    /** False once the payout has failed or been reversed, which releases the item. */
    isLive: boolean().notNull().default(true),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.settlementId, table.lineNumber] }),
    uniqueIndex('settlement_items_live_index')
      .on(table.transactionId, table.isReversal)
      .where(sql`${table.isLive}`),
  ],
);
