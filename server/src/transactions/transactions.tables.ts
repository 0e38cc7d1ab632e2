import { isNotNull, sql } from 'drizzle-orm';
import { boolean, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../businesses/businesses.tables.js';
import { column } from '../database/columns.js';
import { PAYMENT_METHODS } from '../rail/payment-rail.js';

export const TRANSACTION_TYPES = [
  'payment',
  'deposit',
  'refund',
  'settlement',
  'withdrawal',
  'transfer_in',
  'transfer_out',
  'top_up',
] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const INCOMING_TYPES: readonly TransactionType[] = ['payment', 'deposit', 'transfer_in'];

export const TRANSACTION_STATUSES = [
  'pending',
  'pending_approval',
  'processing',
  'success',
  'refunded',
  'failed',
  'reversed',
  'cancelled',
] as const;
export type TransactionStatus = (typeof TRANSACTION_STATUSES)[number];

/** Statuses in which the money has moved. Only these count in the totals. */
export const COMPLETED_STATUSES: readonly TransactionStatus[] = ['success', 'refunded'];

export const PAYMENT_SOURCES = ['checkout', 'invoice', 'link', 'pos', 'tap'] as const;
export type PaymentSource = (typeof PAYMENT_SOURCES)[number];

/** The feed: one row for each movement of money, as one business sees it. */
export const transactions = pgTable(
  'transactions',
  {
    id: column.id(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    type: text({ enum: TRANSACTION_TYPES }).notNull(),
    status: text({ enum: TRANSACTION_STATUSES }).notNull(),
    /** Never negative; `type` gives the direction. */
    amountMinor: column.amount().notNull(),
    /** The fee charged. A refund's is negative: the part of the payment's fee that is returned. */
    feeMinor: column.amount().notNull().default(0),
    currency: column.currency().notNull(),
    reference: text().notNull(),
    /** The row's title: payer, recipient or card. */
    counterpartyName: text().notNull(),
    /** The row's subtitle, for example `Invoice INV-0042`. */
    description: text().notNull(),
    source: text({ enum: PAYMENT_SOURCES }),
    method: text({ enum: PAYMENT_METHODS }),
    /**
     * The originating record: a payment's invoice, link, quick charge or terminal, a refund's
     * payment, or the settlement, transfer or top-up batch.
     */
    sourceId: uuid(),
    locationId: uuid(),
    customerId: uuid(),
    requiresRefund: boolean().notNull().default(false),
    refundedMinor: column.amount().notNull().default(0),
    failureCode: text(),
    failureReason: text(),
    searchText: text().notNull(),
    /** One index on this key serves every combination of the four filters; see `filter-keys.ts`. */
    filterKey: text()
      .notNull()
      .generatedAlwaysAs(
        sql`type || ':' || status || ':' || currency || ':' || coalesce(location_id::text, '')`,
      ),
    createdAt: column.instant().notNull(),
    /** Orders the feed: `createdAt`, or the later time of the money's arrival or approval. */
    occurredAt: column.instant().notNull(),
    /** The date of `occurredAt` in the time zone that the business had then. */
    businessDate: date().notNull(),
    statusChangedAt: column.instant().notNull(),
  },
  (table) => {
    const feedOrder = [table.occurredAt, table.id] as const;
    return [
      index('transactions_feed_index').on(table.businessId, ...feedOrder),
      index('transactions_filter_index').on(table.businessId, table.filterKey, ...feedOrder),
      index('transactions_amount_index').on(table.businessId, table.amountMinor, ...feedOrder),
      index('transactions_reference_index').on(
        table.businessId,
        table.reference.op('text_pattern_ops'),
      ),
      index('transactions_search_index').using(
        'gin',
        table.businessId,
        table.searchText.op('gin_trgm_ops'),
      ),
      index('transactions_settlement_index')
        .on(table.businessId, ...feedOrder)
        .where(sql`${table.type} = 'settlement'`),
      index('transactions_customer_index')
        .on(table.customerId, ...feedOrder)
        .where(isNotNull(table.customerId)),
      index('transactions_source_index')
        .on(table.sourceId, ...feedOrder)
        .where(isNotNull(table.sourceId)),
    ];
  },
);

export type TransactionRow = typeof transactions.$inferSelect;
