import { sql } from 'drizzle-orm';
import type { CurrencyCode } from '../common/currencies.js';
import { addLocalDays } from '../common/local-date.js';
import type { Executor } from '../database/database.js';
import { selectReceivables } from '../invoices/receivable-totals.js';
import { sumRows } from '../transactions/totals.js';
import type { AgedReceivables, Total } from './reports.schemas.js';

/** Inclusive bounds, in days past the due date. */
const AGES: { age: AgedReceivables['age']; minDayCount?: number; maxDayCount?: number }[] = [
  { age: 'not_due', maxDayCount: 0 },
  { age: '1_to_30_days', minDayCount: 1, maxDayCount: 30 },
  { age: '31_to_60_days', minDayCount: 31, maxDayCount: 60 },
  { age: '61_to_90_days', minDayCount: 61, maxDayCount: 90 },
  { age: 'over_90_days', minDayCount: 91 },
];

interface UnpaidTotal extends Total {
  currency: CurrencyCode;
  /** An index into `AGES`. */
  ageIndex: number;
}

/** Sums the balances of unpaid invoices for each currency and age. */
export function selectUnpaidTotals(
  db: Executor,
  businessId: string,
  today: string,
): Promise<UnpaidTotal[]> {
  const minDayCounts = AGES.flatMap(({ minDayCount }) => minDayCount ?? []);
  return db
    .select({
      currency: sql<CurrencyCode>`currency`,
      ageIndex:
        sql<number>`width_bucket(${today}::date - due_date, ${sql.param(minDayCounts)}::integer[])`.as(
          'age_index',
        ),
      amountMinor: sql`sum(balance_minor)`.mapWith(Number),
      count: sql`sum(invoice_count)`.mapWith(Number),
    })
    .from(selectReceivables(businessId, {}))
    .groupBy(sql`currency`, sql`age_index`);
}

/** @param totals Totals in one currency. */
export function groupByAge(totals: UnpaidTotal[], today: string): AgedReceivables[] {
  return AGES.map(({ age, minDayCount, maxDayCount }, index) => {
    const dueFrom = maxDayCount === undefined ? undefined : addLocalDays(today, -maxDayCount);
    const dueTo = minDayCount === undefined ? undefined : addLocalDays(today, -minDayCount);
    const rows = totals.filter(({ ageIndex }) => ageIndex === index);
    return {
      age,
      dueFrom,
      dueTo,
      amountMinor: sumRows(rows, 'amountMinor'),
      count: sumRows(rows, 'count'),
    };
  });
}
