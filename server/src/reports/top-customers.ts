import { and, desc, eq, gte, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { addLocalDays, type DateRange } from '../common/local-date.js';
import { customers } from '../customers/customers.tables.js';
import type { Executor } from '../database/database.js';
import { countDays } from '../transactions/periods.js';
import { matchDateRange, sumColumn } from '../transactions/totals.js';
import { customerTotals } from '../transactions/totals.tables.js';
import type { ReportScope } from './report-queries.js';
import type { NamedTotal } from './reports.schemas.js';

const TOP_CUSTOMER_COUNT = 10;
const SAMPLE_CUSTOMER_COUNT = 30;
/** Year totals exclude too few customers from a shorter range to be worth reading. */
const MAX_SCANNED_DAY_COUNT = 45;

const { customerId, amountMinor, transactionCount, period, startDate } = customerTotals;

function listYearStarts({ from, to }: DateRange): string[] {
  const firstYear = Number(from.slice(0, 4));
  const yearCount = Number(to.slice(0, 4)) - firstYear + 1;
  return Array.from({ length: yearCount }, (_, index) => `${firstYear + index}-01-01`);
}

/** Ranks the customers whose rows match `filter` by their sum over the range. */
function rankCustomers(
  db: Executor,
  scope: ReportScope,
  filter: SQL | undefined,
): Promise<NamedTotal[]> {
  const top = db
    .select({
      customerId,
      amountMinor: sumColumn(amountMinor).as('amount_minor'),
      count: sumColumn(transactionCount).as('transaction_count'),
    })
    .from(customerTotals)
    .where(
      and(
        filter,
        eq(customerTotals.currency, scope.currency),
        matchDateRange(customerTotals, scope.range),
      ),
    )
    .groupBy(customerId)
    .orderBy(desc(sumColumn(amountMinor)), desc(customerId))
    .limit(TOP_CUSTOMER_COUNT)
    .as('top');
  return db
    .select({
      id: top.customerId,
      name: customers.name,
      amountMinor: top.amountMinor,
      count: top.count,
    })
    .from(top)
    .innerJoin(customers, eq(customers.id, top.customerId))
    .orderBy(desc(top.amountMinor), desc(top.customerId));
}

/** The array makes the planner look up each customer instead of scanning the business's rows. */
function matchCustomers(customerIds: SQLWrapper): SQL {
  return sql`${customerId} = any(array${customerIds})`;
}

/**
 * Returns the exact ranking of a long range without summing every customer. The tenth sum in a
 * sample of large customers is a lower bound for the tenth sum overall. To reach that bound in a
 * range that touches n calendar years, a customer must have paid 1/n of it in one of those years.
 */
async function rankLargeCustomers(db: Executor, scope: ReportScope): Promise<NamedTotal[]> {
  const { businessId, currency, range } = scope;
  const isYearRow = and(
    eq(customerTotals.businessId, businessId),
    eq(customerTotals.currency, currency),
    eq(period, 'year'),
  );
  const middleDate = addLocalDays(range.from, Math.floor(countDays(range) / 2));
  const sampleIds = db
    .select({ customerId })
    .from(customerTotals)
    .where(and(isYearRow, eq(startDate, `${middleDate.slice(0, 4)}-01-01`)))
    .orderBy(desc(amountMinor))
    .limit(SAMPLE_CUSTOMER_COUNT);
  const sample = await rankCustomers(db, scope, matchCustomers(sampleIds));
  const boundMinor = sample[TOP_CUSTOMER_COUNT - 1]?.amountMinor ?? 0;
  const yearStarts = listYearStarts(range);
  const candidateIds = db
    .select({ customerId })
    .from(customerTotals)
    .where(
      and(
        isYearRow,
        inArray(startDate, yearStarts),
        gte(amountMinor, Math.floor(boundMinor / yearStarts.length)),
      ),
    );
  return rankCustomers(db, scope, matchCustomers(candidateIds));
}

export function selectTopCustomers(db: Executor, scope: ReportScope): Promise<NamedTotal[]> {
  return countDays(scope.range) > MAX_SCANNED_DAY_COUNT
    ? rankLargeCustomers(db, scope)
    : rankCustomers(db, scope, eq(customerTotals.businessId, scope.businessId));
}
