import { and, between, desc, eq } from 'drizzle-orm';
import type { CurrencyCode } from '../common/currencies.js';
import type { DateRange } from '../common/local-date.js';
import { customers } from '../customers/customers.tables.js';
import type { Executor } from '../database/database.js';
import { locations } from '../locations/locations.tables.js';
import { matchDateRange, sumColumn, sumRows } from '../transactions/totals.js';
import { customerTotals, feedTotals } from '../transactions/totals.tables.js';
import { listBucketRanges, type ReportPeriod } from './report-period.js';
import type { NamedTotal, Total } from './reports.schemas.js';

const TOP_CUSTOMER_COUNT = 10;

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

/** True if the range holds every payment of one calendar year, and no other. */
function isWholeYear({ from, to }: DateRange, today: string): boolean {
  const yearEnd = `${from.slice(0, 4)}-12-31`;
  return from.endsWith('-01-01') && (to === yearEnd || (to >= today && to < yearEnd));
}

/** A calendar year is read from the ranking index. Any other range sums each customer's rows. */
export function selectTopCustomers(
  db: Executor,
  { businessId, currency, range }: ReportScope,
  today: string,
): Promise<NamedTotal[]> {
  const { customerId, amountMinor, transactionCount, period, startDate } = customerTotals;
  const scope = and(
    eq(customerTotals.businessId, businessId),
    eq(customerTotals.currency, currency),
  );
  const ranking = isWholeYear(range, today)
    ? db
        .select({ customerId, amountMinor, transactionCount })
        .from(customerTotals)
        .where(and(scope, eq(period, 'year'), eq(startDate, range.from)))
        .orderBy(desc(amountMinor), desc(customerId))
    : db
        .select({
          customerId,
          amountMinor: sumColumn(amountMinor).as('amount_minor'),
          transactionCount: sumColumn(transactionCount).as('transaction_count'),
        })
        .from(customerTotals)
        .where(and(scope, matchDateRange(customerTotals, range)))
        .groupBy(customerId)
        .orderBy(desc(sumColumn(amountMinor)), desc(customerId));
  const top = ranking.limit(TOP_CUSTOMER_COUNT).as('top');
  return db
    .select({
      id: top.customerId,
      name: customers.name,
      amountMinor: top.amountMinor,
      count: top.transactionCount,
    })
    .from(top)
    .innerJoin(customers, eq(customers.id, top.customerId))
    .orderBy(desc(top.amountMinor), desc(top.customerId));
}
