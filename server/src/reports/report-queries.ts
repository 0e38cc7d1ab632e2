import { and, between, eq } from 'drizzle-orm';
import type { CurrencyCode } from '../common/currencies.js';
import type { DateRange } from '../common/local-date.js';
import type { Executor } from '../database/database.js';
import { locations } from '../locations/locations.tables.js';
import { matchDateRange, sumColumn, sumRows } from '../transactions/totals.js';
import { feedTotals } from '../transactions/totals.tables.js';
import { listBucketRanges, type ReportPeriod } from './report-period.js';
import type { Total } from './reports.schemas.js';

export interface ReportScope {
  businessId: string;
  currency: CurrencyCode;
  range: DateRange;
}

export interface GroupTotal
  extends
    Total,
    Pick<typeof feedTotals.$inferSelect, 'type' | 'source' | 'method' | 'locationId' | 'feeMinor'> {
  locationName: string | null;
}

/** Sums the range for each combination of type, source, method and location. */
export function selectGroupTotals(
  db: Executor,
  { businessId, currency, range }: ReportScope,
): Promise<GroupTotal[]> {
  const { type, source, method, locationId } = feedTotals;
  const groups = db
    .select({
      type,
      source,
      method,
      locationId,
      amountMinor: sumColumn(feedTotals.amountMinor).as('amount_minor'),
      feeMinor: sumColumn(feedTotals.feeMinor).as('fee_minor'),
      count: sumColumn(feedTotals.transactionCount).as('transaction_count'),
    })
    .from(feedTotals)
    .where(
      and(
        eq(feedTotals.businessId, businessId),
        eq(feedTotals.currency, currency),
        matchDateRange(feedTotals, range),
      ),
    )
    .groupBy(type, source, method, locationId)
    .as('groups');
  return db
    .select({
      type: groups.type,
      source: groups.source,
      method: groups.method,
      locationId: groups.locationId,
      locationName: locations.name,
      amountMinor: groups.amountMinor,
      feeMinor: groups.feeMinor,
      count: groups.count,
    })
    .from(groups)
    .leftJoin(locations, eq(locations.id, groups.locationId));
}

/** Returns the collections of each bucket of the range, in the order of `listBucketRanges`. */
export async function selectBucketAmounts(
  db: Executor,
  { businessId, currency, range }: ReportScope,
  interval: ReportPeriod['interval'],
): Promise<number[]> {
  const rows = await db
    .select({ startDate: feedTotals.startDate, amountMinor: sumColumn(feedTotals.amountMinor) })
    .from(feedTotals)
    .where(
      and(
        eq(feedTotals.businessId, businessId),
        eq(feedTotals.currency, currency),
        eq(feedTotals.type, 'payment'),
        interval === 'month'
          ? matchDateRange(feedTotals, range)
          : and(eq(feedTotals.period, 'day'), between(feedTotals.startDate, range.from, range.to)),
      ),
    )
    .groupBy(feedTotals.startDate);
  return listBucketRanges(range, interval).map(({ from, to }) =>
    sumRows(
      rows.filter(({ startDate }) => startDate >= from && startDate <= to),
      'amountMinor',
    ),
  );
}
