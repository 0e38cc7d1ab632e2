import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { BusinessContext } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { getLocalDate } from '../common/local-date.js';
import { createReadableCode } from '../common/random.js';
import { getOnlyRow, type DbTransaction } from '../database/database.js';
import { defineStatement } from '../database/statement.js';
import { createSearchText } from '../portable/search-text.js';
import { updateTotals } from './totals.js';
import { transactions, type TransactionRow } from './transactions.tables.js';

export type NewTransaction = Omit<
  typeof transactions.$inferInsert,
  | 'businessId'
  | 'reference'
  | 'searchText'
  | 'createdAt'
  | 'occurredAt'
  | 'businessDate'
  | 'statusChangedAt'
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

/** Parameters $1 to $12 follow the order of `MUTABLE_FIELDS`. */
const updateRow = defineStatement(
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
    const rows = await tx
      .insert(transactions)
      .values({
        ...input,
        businessId: business.id,
        reference,
        searchText: getSearchText(input),
        createdAt: now,
        occurredAt: now,
        businessDate: getLocalDate(now, business.timeZone),
        statusChangedAt: now,
      })
      .returning();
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
  async updateTransaction(
    tx: DbTransaction,
    current: TransactionRow,
    changes: TransactionChanges,
  ): Promise<TransactionRow> {
    const next = { ...current, ...changes };
    next.searchText = getSearchText(next);
    if (next.status !== current.status) {
      next.statusChangedAt = this.clock.now();
    }
    const values = MUTABLE_FIELDS.map((field) => next[field]);
    await updateRow(tx, [...values, next.searchText, next.statusChangedAt, next.id]);
    updateTotals(tx, current, -1);
    updateTotals(tx, next, 1);
    return next;
  }
}
