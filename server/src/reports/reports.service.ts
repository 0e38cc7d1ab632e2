import { Injectable } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { getLocalDate } from '../common/local-date.js';
import { Database } from '../database/database.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { isKeptInBalance } from '../transactions/net-amount.js';
import { sumRows } from '../transactions/totals.js';
import { groupByAge, selectUnpaidTotals } from './receivables.js';
import { listBucketRanges, resolvePeriod } from './report-period.js';
import { selectBucketAmounts, selectGroupTotals, type GroupTotal } from './report-queries.js';
import type { NamedTotal, Report, ReportQuery, Total } from './reports.schemas.js';
import { selectTopCustomers } from './top-customers.js';

function sumTotals(totals: Total[]): Total {
  return { amountMinor: sumRows(totals, 'amountMinor'), count: sumRows(totals, 'count') };
}

/** Sums `groups` for each value of `field`, largest first. */
function createBreakdown<Field extends 'source' | 'method' | 'locationId'>(
  groups: GroupTotal[],
  field: Field,
): (Total & { id: GroupTotal[Field] })[] {
  return [...new Set(groups.map((group) => group[field]))]
    .map((id) => ({ id, ...sumTotals(groups.filter((group) => group[field] === id)) }))
    .toSorted((first, second) => second.amountMinor - first.amountMinor);
}

/** Appends an entry for the part of `collected` that `topCustomers` did not pay. */
function appendRemainder(topCustomers: NamedTotal[], collected: Total): NamedTotal[] {
  const top = sumTotals(topCustomers);
  const remainder = {
    amountMinor: collected.amountMinor - top.amountMinor,
    count: collected.count - top.count,
  };
  return remainder.count > 0
    ? [...topCustomers, { id: null, name: null, ...remainder }]
    : topCustomers;
}

function summarizeGroups(
  groups: GroupTotal[],
): Pick<
  Report,
  | 'collected'
  | 'refunded'
  | 'feesMinor'
  | 'settledToBankMinor'
  | 'keptInBalanceMinor'
  | 'bySource'
  | 'byMethod'
  | 'byLocation'
> {
  const payments = groups.filter(({ type }) => type === 'payment');
  const bankSettlements = groups.filter(
    (group) => group.type === 'settlement' && !isKeptInBalance(group),
  );
  const locationNames = new Map(payments.map((group) => [group.locationId, group.locationName]));
  return {
    collected: sumTotals(payments),
    refunded: sumTotals(groups.filter(({ type }) => type === 'refund')),
    feesMinor: sumRows(groups, 'feeMinor'),
    settledToBankMinor: sumRows(bankSettlements, 'amountMinor'),
    keptInBalanceMinor: sumRows(groups.filter(isKeptInBalance), 'amountMinor'),
    bySource: createBreakdown(payments, 'source'),
    byMethod: createBreakdown(payments, 'method'),
    byLocation: createBreakdown(payments, 'locationId').map((total) => ({
      ...total,
      name: locationNames.get(total.id) ?? null,
    })),
  };
}

/** Reads the totals tables, never the feed, so its cost does not follow the transaction count. */
@Injectable()
export class ReportsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly ledger: LedgerService,
  ) {}

  async getReport({ business, permissions }: Member, query: ReportQuery): Promise<Report> {
    const { db } = this.database;
    const today = getLocalDate(this.clock.now(), business.timeZone);
    const { range, previousRange, interval } = resolvePeriod(query, today);
    const currency = query.currency ?? business.baseCurrency;
    const scope = { businessId: business.id, currency, range };
    const [groups, amounts, previousAmounts, topCustomers, unpaidTotals, wallets] =
      await Promise.all([
        selectGroupTotals(db, scope),
        selectBucketAmounts(db, scope, interval),
        selectBucketAmounts(db, { ...scope, range: previousRange }, interval),
        permissions.includes('customer.view') ? selectTopCustomers(db, scope) : [],
        permissions.includes('invoice.view')
          ? selectUnpaidTotals(db, business.id, today)
          : undefined,
        this.ledger.listWallets(db, business.id),
      ]);
    const summary = summarizeGroups(groups);
    const usedCurrencies = [...wallets, ...(unpaidTotals ?? [])]
      .map((row) => row.currency)
      .toSorted();
    return {
      ...summary,
      currency,
      currencies: [...new Set([business.baseCurrency, ...usedCurrencies])],
      range,
      previousRange,
      interval,
      buckets: listBucketRanges(range, interval).map((bucketRange, index) => ({
        ...bucketRange,
        amountMinor: amounts[index] ?? 0,
        previousAmountMinor: previousAmounts[index] ?? 0,
      })),
      previousCollectedMinor: previousAmounts.reduce((sum, amountMinor) => sum + amountMinor, 0),
      byCustomer: appendRemainder(topCustomers, summary.collected),
      receivables:
        unpaidTotals &&
        groupByAge(
          unpaidTotals.filter((total) => total.currency === currency),
          today,
        ),
    };
  }
}
