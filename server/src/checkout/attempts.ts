import { and, eq, getTableColumns, isNotNull } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { payments, type PaymentRow } from '../payments/payments.tables.js';
import { matchReservations } from '../payments/reservations.js';
import { transactions, type TransactionRow } from '../transactions/transactions.tables.js';
import type { Payable } from './payable.js';

export type Attempt = TransactionRow &
  Pick<PaymentRow, 'action' | 'expiresAt' | 'payerEmail' | 'payerKeyHash'>;

export async function findAttempt(
  executor: Executor,
  payable: Payable,
  paymentId: string,
): Promise<Attempt | undefined> {
  const { action, expiresAt, payerEmail, payerKeyHash } = payments;
  const [attempt] = await executor
    .select({ ...getTableColumns(transactions), action, expiresAt, payerEmail, payerKeyHash })
    .from(transactions)
    .innerJoin(payments, eq(payments.id, transactions.id))
    .where(and(eq(transactions.id, paymentId), eq(transactions.sourceId, payable.id)));
  return attempt;
}

/** Returns the ids of the attempts through which one payer reserves `payable`, oldest first. */
export async function listPayerReservations(
  executor: Executor,
  payable: Payable,
  payerKeyHash: string,
  now: Date,
): Promise<string[]> {
  const rows = await executor
    .select({ id: payments.id })
    .from(payments)
    .innerJoin(transactions, eq(transactions.id, payments.id))
    .where(
      and(
        eq(payments.payerKeyHash, payerKeyHash),
        isNotNull(payments.nextPollAt),
        matchReservations(payable.id, now),
      ),
    )
    .orderBy(payments.id);
  return rows.map((row) => row.id);
}

/** Returns whether other payers hold every reservation that `payable` allows. */
export async function isReservedByOthers(
  executor: Executor,
  payable: Payable,
  payerKeyHash: string,
  now: Date,
): Promise<boolean> {
  if (payable.reservationLimit === null) {
    return false;
  }
  const rows = await executor
    .select({ payerKeyHash: payments.payerKeyHash })
    .from(transactions)
    .innerJoin(payments, eq(payments.id, transactions.id))
    .where(matchReservations(payable.id, now));
  return rows.filter((row) => row.payerKeyHash !== payerKeyHash).length >= payable.reservationLimit;
}
