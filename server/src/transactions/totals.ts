import type { DbTransaction } from '../database/database.js';
import { defineStatement } from '../database/statement.js';
import { COMPLETED_STATUSES, type TransactionRow } from './transactions.tables.js';

const addToDailyTotal = defineStatement(
  'add_to_daily_total',
  `insert into daily_totals (business_id, business_date, currency, type, source, method, location_id,
     transaction_count, amount_minor, fee_minor)
   values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
   on conflict on constraint daily_totals_key do update
   set transaction_count = daily_totals.transaction_count + excluded.transaction_count,
       amount_minor = daily_totals.amount_minor + excluded.amount_minor,
       fee_minor = daily_totals.fee_minor + excluded.fee_minor`,
);

/** Adds `row` to the totals (`sign` 1) or removes it (`sign` -1), if its money has moved. */
export function updateTotals(tx: DbTransaction, row: TransactionRow, sign: 1 | -1): void {
  if (!COMPLETED_STATUSES.includes(row.status)) {
    return;
  }
  const { businessId, businessDate, currency, type, source, method, locationId } = row;
  const key = [businessId, businessDate, currency, type, source, method, locationId];
  tx.beforeCommit.push(() =>
    addToDailyTotal(tx, [...key, sign, sign * row.amountMinor, sign * row.feeMinor]),
  );
}
