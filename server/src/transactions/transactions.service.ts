import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import type { BusinessContext } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { getLocalDate } from '../common/local-date.js';
import { createId, createReadableCode } from '../common/random.js';
import { definePreparedQuery, getOnlyRow, type DbTransaction } from '../database/database.js';
import { definePipelinedStatement } from '../database/statement.js';
import { createSearchText } from '../portable/search-text.js';
import { updateTotals } from './totals.js';
import { transactions, type TransactionRow } from './transactions.tables.js';

export type NewTransaction = Pick<
  typeof transactions.$inferInsert,
  | 'id'
  | 'type'
  | 'status'
  | 'amountMinor'
  | 'currency'
  | 'counterpartyName'
  | 'description'
  | 'feeMinor'
  | 'source'
  | 'method'
  | 'sourceId'
  | 'locationId'
  | 'customerId'
  | 'failureCode'
  | 'failureReason'
>;

const MUTABLE_FIELDS = [
  'status',
  'amountMinor',
  'feeMinor',
  'currency',
  'counterpartyName',
  'description',
  'requiresRefund',
  'refundedMinor',
  'failureCode',
  'failureReason',
  'occurredAt',
  'businessDate',
] as const;

export type TransactionChanges = Partial<Pick<TransactionRow, (typeof MUTABLE_FIELDS)[number]>>;

/** `insertRow` needs a value for every placeholder. */
const EMPTY_FIELDS = {
  source: null,
  method: null,
  sourceId: null,
  locationId: null,
  customerId: null,
  failureCode: null,
  failureReason: null,
};

const insertRow = definePreparedQuery((db) =>
  db
    .insert(transactions)
    .values({
      id: sql.placeholder('id'),
      businessId: sql.placeholder('businessId'),
      type: sql.placeholder('type'),
      status: sql.placeholder('status'),
      amountMinor: sql.placeholder('amountMinor'),
      feeMinor: sql.placeholder('feeMinor'),
      currency: sql.placeholder('currency'),
      reference: sql.placeholder('reference'),
      counterpartyName: sql.placeholder('counterpartyName'),
      description: sql.placeholder('description'),
      source: sql.placeholder('source'),
      method: sql.placeholder('method'),
      sourceId: sql.placeholder('sourceId'),
      locationId: sql.placeholder('locationId'),
      customerId: sql.placeholder('customerId'),
      failureCode: sql.placeholder('failureCode'),
      failureReason: sql.placeholder('failureReason'),
      searchText: sql.placeholder('searchText'),
      businessDate: sql.placeholder('businessDate'),
      createdAt: sql.placeholder('now'),
      occurredAt: sql.placeholder('now'),
      statusChangedAt: sql.placeholder('now'),
    })
    .returning()
    .prepare('insert_transaction'),
);

/** Parameters $1 to $12 follow the order of `MUTABLE_FIELDS`. */
const updateRow = definePipelinedStatement(
  'update_transaction',
  `update transactions
   set status = $1, amount_minor = $2, fee_minor = $3, currency = $4, counterparty_name = $5,
       description = $6, requires_refund = $7, refunded_minor = $8, failure_code = $9,
       failure_reason = $10, occurred_at = $11, business_date = $12, search_text = $13,
       status_changed_at = $14
   where id = $15`,
);

/** The reference has its own index: its random trigrams would make the text index costly to write. */
function getSearchText(row: Pick<TransactionRow, 'counterpartyName' | 'description'>): string {
  return createSearchText(row.counterpartyName, row.description);
}

/** The only writer of the feed and its totals. */
@Injectable()
export class TransactionsService {
  constructor(private readonly clock: Clock) {}

  async createTransaction(
    tx: DbTransaction,
    business: Pick<BusinessContext, 'id' | 'timeZone'>,
    input: NewTransaction,
  ): Promise<TransactionRow> {
    const now = this.clock.now();
    const reference = `TW-${createReadableCode(5)}-${createReadableCode(5)}`;
    const rows = await insertRow(tx).execute({
      ...EMPTY_FIELDS,
      ...input,
      id: input.id ?? createId(),
      feeMinor: input.feeMinor ?? 0,
      businessId: business.id,
      reference,
      searchText: getSearchText(input),
      businessDate: getLocalDate(now, business.timeZone),
      now,
    });
    const row = getOnlyRow(rows);
    updateTotals(tx, row, 1);
    return row;
  }

  async lockTransaction(tx: DbTransaction, transactionId: string): Promise<TransactionRow> {
    return getOnlyRow(
      await tx
        .select()
        .from(transactions)
        .where(eq(transactions.id, transactionId))
        .for('no key update'),
    );
  }

  /** @param current The row as locked or created in `tx`, with any earlier update applied. */
  updateTransaction(
    tx: DbTransaction,
    current: TransactionRow,
    changes: TransactionChanges,
  ): TransactionRow {
    const next = { ...current, ...changes };
    next.searchText = getSearchText(next);
    if (next.status !== current.status) {
      next.statusChangedAt = this.clock.now();
    }
    const values = MUTABLE_FIELDS.map((field) => next[field]);
    updateRow(tx, [...values, next.searchText, next.statusChangedAt, next.id]);
    updateTotals(tx, current, -1);
    updateTotals(tx, next, 1);
    return next;
  }

  /** Dates a row that has waited, so that the feed and the reports agree with the ledger. */
  moveToCurrentTime(tx: DbTransaction, current: TransactionRow, timeZone: string): TransactionRow {
    const now = this.clock.now();
    return this.updateTransaction(tx, current, {
      occurredAt: now,
      businessDate: getLocalDate(now, timeZone),
    });
  }
}
