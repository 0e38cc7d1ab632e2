import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { column } from '../database/columns.js';
import { PAYMENT_METHODS } from '../rail/payment-rail.js';
import { PAYMENT_SOURCES, TRANSACTION_TYPES } from './transactions.tables.js';

type TotalsPeriod = 'day' | 'month' | 'year';

// Both tables hold each transaction once per period length, so a query must select its rows with
// `matchDateRange` or by `period`. They change in the same database transaction as the feed row.

/** Sums of completed transactions, by day and by month. */
export const feedTotals = pgTable(
  'feed_totals',
  {
    businessId: uuid().notNull(),
    period: text().$type<TotalsPeriod>().notNull(),
    startDate: date().notNull(),
    currency: column.currency().notNull(),
    type: text({ enum: TRANSACTION_TYPES }).notNull(),
    source: text({ enum: PAYMENT_SOURCES }),
    method: text({ enum: PAYMENT_METHODS }),
    locationId: uuid(),
    transactionCount: integer().notNull(),
    amountMinor: column.amount().notNull(),
    feeMinor: column.amount().notNull(),
  },
  (table) => [
    unique('feed_totals_key')
      .on(
        table.businessId,
        table.period,
        table.startDate,
        table.currency,
        table.type,
        table.source,
        table.method,
        table.locationId,
      )
      .nullsNotDistinct(),
  ],
);

/** Sums of each customer's completed payments, by day, month and year. */
export const customerTotals = pgTable(
  'customer_totals',
  {
    businessId: uuid().notNull(),
    currency: column.currency().notNull(),
    period: text().$type<TotalsPeriod>().notNull(),
    startDate: date().notNull(),
    customerId: uuid().notNull(),
    transactionCount: integer().notNull(),
    amountMinor: column.amount().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'customer_totals_key',
      columns: [table.businessId, table.currency, table.period, table.startDate, table.customerId],
    }),
    index('customer_totals_customer_index').on(table.customerId, table.period, table.startDate),
    index('customer_totals_ranking_index')
      .on(table.businessId, table.currency, table.startDate, table.amountMinor, table.customerId)
      .where(sql`${table.period} = 'year'`),
  ],
);
