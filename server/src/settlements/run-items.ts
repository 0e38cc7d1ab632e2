import { and, count, eq, lt, not, or, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow, type DbTransaction } from '../database/database.js';
import { unsettledItems } from '../payments/payments.tables.js';
import { matchWalletItems, type WalletKey } from '../payments/unsettled-items.js';
import { transactions } from '../transactions/transactions.tables.js';
import { settlementItems, type SettlementRow } from './settlements.tables.js';

// Every function here is one statement for any number of items. The caller holds the wallet's
// lock, without which no other transaction can commit a change to its items.

export type RunTotals = Pick<
  SettlementRow,
  | 'paymentCount'
  | 'refundCount'
  | 'paymentsMinor'
  | 'feesMinor'
  | 'refundsMinor'
  | 'reversalsMinor'
  | 'payoutMinor'
>;

/**
 * Matches the items that a run takes. Refunds count whatever their time: they have already left
 * `pending`, so omitting one would pay out more than the wallet holds.
 */
export function matchClearedItems(wallet: WalletKey, cutoff: Date): SQL | undefined {
  return and(
    matchWalletItems(wallet),
    not(unsettledItems.isHeld),
    or(lt(unsettledItems.createdAt, cutoff), lt(unsettledItems.netMinor, 0)),
  );
}

export async function sumRunItems(
  tx: DbTransaction,
  isCleared: SQL | undefined,
): Promise<RunTotals> {
  const isPayment = eq(transactions.type, 'payment');
  const isRefund = sql`${transactions.type} = 'refund' and not ${unsettledItems.isReversal}`;
  const sumWhere = (amount: unknown, filter: unknown): SQL<number> =>
    sql`coalesce(sum(${amount}) filter (where ${filter}), 0)`.mapWith(Number);
  const rows = await tx
    .select({
      paymentCount: count(sql`case when ${isPayment} then 1 end`),
      refundCount: count(sql`case when ${isRefund} then 1 end`),
      paymentsMinor: sumWhere(transactions.amountMinor, isPayment),
      feesMinor: sumWhere(transactions.feeMinor, isPayment),
      refundsMinor: sumWhere(sql`-${unsettledItems.netMinor}`, isRefund),
      reversalsMinor: sumWhere(unsettledItems.netMinor, unsettledItems.isReversal),
      payoutMinor: sql`coalesce(sum(${unsettledItems.netMinor}), 0)`.mapWith(Number),
    })
    .from(unsettledItems)
    .innerJoin(transactions, eq(transactions.id, unsettledItems.transactionId))
    .where(isCleared);
  return getOnlyRow(rows);
}

export async function moveItemsToSettlement(
  tx: DbTransaction,
  isCleared: SQL | undefined,
  settlementId: string,
): Promise<void> {
  await tx.execute(sql`
    with taken as (delete from ${unsettledItems} where ${isCleared} returning *)
    insert into ${settlementItems}
      (settlement_id, line_number, business_id, transaction_id, is_reversal, net_minor, created_at)
    select ${settlementId}, row_number() over (order by created_at, transaction_id),
      business_id, transaction_id, is_reversal, net_minor, created_at
    from taken`);
}

/** Returns a settlement's items to the next run. The settlement keeps listing them. */
export async function releaseItems(
  tx: DbTransaction,
  wallet: WalletKey,
  settlementId: string,
): Promise<void> {
  await tx.execute(sql`
    with released as (
      update ${settlementItems} set is_live = false
      where settlement_id = ${settlementId} and is_live
      returning *
    )
    insert into ${unsettledItems} (transaction_id, is_reversal, business_id, currency, net_minor, created_at)
    select transaction_id, is_reversal, business_id, ${wallet.currency}, net_minor, created_at
    from released`);
}

/** Ends a settlement's items without another run, because their money went to suspense. */
export async function closeItems(tx: DbTransaction, settlementId: string): Promise<void> {
  await tx
    .update(settlementItems)
    .set({ isLive: false })
    .where(eq(settlementItems.settlementId, settlementId));
}
