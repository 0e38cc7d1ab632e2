import { inArray, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { COMPLETED_STATUSES, transactions } from './transactions.tables.js';

/** The differences are the stored value minus the value computed from the feed. */
type TotalsMismatch = {
  tableName: string;
  businessId: string;
  period: string;
  startDate: string;
  currency: string;
  /** The remaining key columns, joined with spaces. */
  key: string;
  countDifference: string;
  amountDifferenceMinor: string;
  feeDifferenceMinor: string;
};

/** Lists the rows of the totals tables that differ from the feed. It reads every transaction. */
export async function listTotalsMismatches(db: Executor): Promise<TotalsMismatch[]> {
  const { rows } = await db.execute<TotalsMismatch>(sql`
    with expected as not materialized (
      select transactions.*, period, date_trunc(period, business_date::timestamp)::date as start_date
      from transactions, (values ('day'), ('month'), ('year')) as lengths (period)
      where ${inArray(transactions.status, [...COMPLETED_STATUSES])}
    ), terms as (
      select 'feed_totals' as table_name, business_id, period, start_date, currency,
        concat_ws(' ', type, source, method, location_id) as key,
        transaction_count, amount_minor, fee_minor
      from feed_totals
      union all
      select 'feed_totals', business_id, period, start_date, currency,
        concat_ws(' ', type, source, method, location_id), -1, -amount_minor, -fee_minor
      from expected where period <> 'year'
      union all
      select 'customer_totals', business_id, period, start_date, currency, customer_id::text,
        transaction_count, amount_minor, 0
      from customer_totals
      union all
      select 'customer_totals', business_id, period, start_date, currency, customer_id::text,
        -1, -amount_minor, 0
      from expected where type = 'payment' and customer_id is not null
    )
    select table_name as "tableName", business_id as "businessId", period,
      start_date::text as "startDate", currency, key,
      sum(transaction_count) as "countDifference",
      sum(amount_minor) as "amountDifferenceMinor",
      sum(fee_minor) as "feeDifferenceMinor"
    from terms
    group by table_name, business_id, period, start_date, currency, key
    having sum(transaction_count) <> 0 or sum(amount_minor) <> 0 or sum(fee_minor) <> 0
    order by table_name, business_id, period, start_date, currency, key`);
  return rows;
}
