import { count, sql } from 'drizzle-orm';
import type { CurrencyCode } from '../common/currencies.js';
import { addLocalDays } from '../common/local-date.js';
import type { Executor } from '../database/database.js';
import { buildInvoiceFilter } from '../invoices/invoice-filter.js';
import { invoices } from '../invoices/invoices.tables.js';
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
  dueDate: string;
}

/** Sums the balances of unpaid invoices for each currency and due date. */
export function selectUnpaidTotals(
  db: Executor,
  businessId: string,
  today: string,
): Promise<UnpaidTotal[]> {
  return db
    .select({
      currency: invoices.currency,
      dueDate: invoices.dueDate,
      amountMinor: sql`sum(${invoices.totalMinor} - ${invoices.amountPaidMinor})`.mapWith(Number),
      count: count(),
    })
    .from(invoices)
    .where(buildInvoiceFilter(businessId, today, { status: 'unpaid' }))
    .groupBy(invoices.currency, invoices.dueDate);
}

/** @param totals Totals in one currency. */
export function groupByAge(totals: UnpaidTotal[], today: string): AgedReceivables[] {
  return AGES.map(({ age, minDayCount, maxDayCount }) => {
    const dueFrom = maxDayCount === undefined ? undefined : addLocalDays(today, -maxDayCount);
    const dueTo = minDayCount === undefined ? undefined : addLocalDays(today, -minDayCount);
    const rows = totals.filter(
      ({ dueDate }) => dueDate >= (dueFrom ?? dueDate) && dueDate <= (dueTo ?? dueDate),
    );
    return {
      age,
      dueFrom,
      dueTo,
      amountMinor: sumRows(rows, 'amountMinor'),
      count: sumRows(rows, 'count'),
    };
  });
}
