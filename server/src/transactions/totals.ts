import { and, between, eq, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { DateRange } from '../common/local-date.js';
import type { DbTransaction } from '../database/database.js';
import { definePipelinedStatement } from '../database/statement.js';
import { splitDateRange } from './periods.js';
import type { customerTotals, feedTotals } from './totals.tables.js';
import { COMPLETED_STATUSES, type TransactionRow } from './transactions.tables.js';

const addToTotals = definePipelinedStatement(
  'add_to_totals',
  `with periods as (
     select period, date_trunc(period, $2::timestamp)::date as start_date
     from (values ('day'), ('month'), ('year')) as lengths (period)
   ), feed as (
     insert into feed_totals as totals (business_id, period, start_date, currency, type, source,
       method, location_id, transaction_count, amount_minor, fee_minor)
     select $1::uuid, period, start_date, $3::text, $4::text, $5::text, $6::text, $7::uuid,
       $9::integer, $10::bigint, $11::bigint
     from periods where period <> 'year'
     on conflict on constraint feed_totals_key do update
     set transaction_count = totals.transaction_count + excluded.transaction_count,
         amount_minor = totals.amount_minor + excluded.amount_minor,
         fee_minor = totals.fee_minor + excluded.fee_minor
   )
   insert into customer_totals as totals (business_id, currency, period, start_date, customer_id,
     transaction_count, amount_minor)
   select $1, $3, period, start_date, $8::uuid, $9, $10
   from periods where $4 = 'payment' and $8 is not null
   on conflict on constraint customer_totals_key do update
   set transaction_count = totals.transaction_count + excluded.transaction_count,
       amount_minor = totals.amount_minor + excluded.amount_minor`,
);

/** Adds `row` to the totals (`sign` 1) or removes it (`sign` -1), if its money has moved. */
export function updateTotals(tx: DbTransaction, row: TransactionRow, sign: 1 | -1): void {
  if (!COMPLETED_STATUSES.includes(row.status)) {
    return;
  }
  const { businessId, businessDate, currency, type, source, method, locationId, customerId } = row;
  const key = [businessId, businessDate, currency, type, source, method, locationId, customerId];
  tx.beforeCommit.push(() =>
    addToTotals(tx, [...key, sign, sign * row.amountMinor, sign * row.feeMinor]),
  );
}

/** Matches month and day rows of `table` that together cover each date of `range` once. */
export function matchDateRange(
  table: typeof feedTotals | typeof customerTotals,
  range: DateRange,
): SQL | undefined {
  return or(
    ...splitDateRange(range).map(({ period, from, to }) =>
      and(eq(table.period, period), between(table.startDate, from, to)),
    ),
  );
}

/** The sum of an integer column, as a number. It is 0 over no rows. */
export function sumColumn(column: Column): SQL<number> {
  return sql`coalesce(sum(${column}), 0)`.mapWith(Number);
}

export function sumRows<Field extends string>(
  rows: readonly Record<Field, number>[],
  field: Field,
): number {
  return rows.reduce((sum, row) => sum + row[field], 0);
}
