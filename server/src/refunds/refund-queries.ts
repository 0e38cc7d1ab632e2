import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow, type DbTransaction } from '../database/database.js';
import { unsettledItems } from '../payments/payments.tables.js';
import { transactions, type TransactionRow } from '../transactions/transactions.tables.js';

export interface RefundTotals {
  amountMinor: number;
  returnedFeeMinor: number;
}

function matchRefunds(paymentId: string): SQL | undefined {
  return and(eq(transactions.sourceId, paymentId), eq(transactions.type, 'refund'));
}

/** Sums a payment's successful refunds and those in flight. */
export async function sumLiveRefunds(tx: DbTransaction, paymentId: string): Promise<RefundTotals> {
  const rows = await tx
    .select({
      amountMinor: sql`coalesce(sum(${transactions.amountMinor}), 0)`.mapWith(Number),
      returnedFeeMinor: sql`coalesce(-sum(${transactions.feeMinor}), 0)`.mapWith(Number),
    })
    .from(transactions)
    .where(and(matchRefunds(paymentId), inArray(transactions.status, ['processing', 'success'])));
  return getOnlyRow(rows);
}

/** Matches the unsettled items of a payment and of its refunds. */
export function matchPaymentItems(tx: DbTransaction, paymentId: string): SQL {
  const transactionIds = tx
    .select({ id: transactions.id })
    .from(transactions)
    .where(or(eq(transactions.id, paymentId), matchRefunds(paymentId)));
  return inArray(unsettledItems.transactionId, transactionIds);
}

/** Lets a payment and its refunds settle. The caller holds the wallet's lock. */
export async function releaseHeldItems(tx: DbTransaction, paymentId: string): Promise<void> {
  await tx.update(unsettledItems).set({ isHeld: false }).where(matchPaymentItems(tx, paymentId));
}

/**
 * Accounts for `returnedMinor` going back to `pending` after a refund failed: removes the refund's
 * item or, if a settlement has already deducted it, adds a reversal. The caller holds the wallet's lock.
 */
export async function cancelRefundItem(
  tx: DbTransaction,
  refund: TransactionRow,
  returnedMinor: number,
  now: Date,
): Promise<void> {
  const { id: transactionId, businessId, currency } = refund;
  const deletion = await tx
    .delete(unsettledItems)
    .where(eq(unsettledItems.transactionId, transactionId));
  if (deletion.rowCount === 0) {
    await tx.insert(unsettledItems).values({
      transactionId,
      businessId,
      currency,
      isReversal: true,
      netMinor: returnedMinor,
      createdAt: now,
    });
  }
}
