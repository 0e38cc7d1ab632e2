import { isNotNull } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { column } from '../database/columns.js';
import type {
  AirtimeRequest,
  PayoutRequest,
  RailFailure,
  RefundRequest,
} from '../rail/payment-rail.js';
import { transactions } from '../transactions/transactions.tables.js';

export type OperationKind = 'settlement' | 'withdrawal' | 'refund' | 'transfer' | 'top_up';

export type OperationStatus = 'processing' | 'succeeded' | 'failed' | 'reversed';

/** A request and the `PaymentRail` interface that takes it. */
export type RailCall =
  | { channel: 'payouts'; request: PayoutRequest }
  | { channel: 'refunds'; request: RefundRequest }
  | { channel: 'airtime'; request: AirtimeRequest };

/** One attempt to send money out through the rail. `id` is the rail's reference. */
export const railOperations = pgTable(
  'rail_operations',
  {
    id: column.id(),
    businessId: uuid().notNull(),
    transactionId: uuid()
      .notNull()
      .references(() => transactions.id),
    kind: text().$type<OperationKind>().notNull(),
    status: text().$type<OperationStatus>().notNull(),
    call: jsonb().$type<RailCall>().notNull(),
    /** The wallet's currency, which differs from the request's in a converted transfer. */
    currency: column.currency().notNull(),
    fromAvailableMinor: column.amount().notNull(),
    fromPendingMinor: column.amount().notNull(),
    /** Tillwell's share of the reserved amount. Negative if Tillwell returns a fee. */
    feeMinor: column.amount().notNull(),
    providerRef: text(),
    failure: jsonb().$type<RailFailure>(),
    /** Null once the outcome is conclusive. */
    nextPollAt: column.instant(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    index().on(table.transactionId),
    index().on(table.nextPollAt).where(isNotNull(table.nextPollAt)),
  ],
);

export type RailOperationRow = typeof railOperations.$inferSelect;
