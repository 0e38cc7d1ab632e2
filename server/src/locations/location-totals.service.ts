import { Injectable } from '@nestjs/common';
import { and, count, eq, inArray, isNotNull, ne, type SQL } from 'drizzle-orm';
import type { BusinessContext, Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import type { CurrencyCode } from '../common/currencies.js';
import { addLocalDays, getLocalDate } from '../common/local-date.js';
import { Database } from '../database/database.js';
import { terminals } from '../terminals/terminals.tables.js';
import { matchDateRange, sumColumn, sumRows } from '../transactions/totals.js';
import { feedTotals } from '../transactions/totals.tables.js';
import type { CurrencyTotal, LocationOverview, TotalsQuery } from './locations.schemas.js';
import { LocationsService } from './locations.service.js';

type TotalsGroup = Pick<
  typeof feedTotals.$inferSelect,
  'locationId' | 'currency' | 'type' | 'transactionCount' | 'amountMinor'
>;

const DAY_COUNTS = { today: 1, last_7_days: 7, last_30_days: 30 };

function sumByCurrency(groups: TotalsGroup[], baseCurrency: CurrencyCode): CurrencyTotal[] {
  const currencies = new Set([baseCurrency, ...groups.map(({ currency }) => currency)]);
  return [...currencies].map((currency) => {
    const selectGroups = (type: TotalsGroup['type']): TotalsGroup[] =>
      groups.filter((group) => group.currency === currency && group.type === type);
    return {
      currency,
      paymentCount: sumRows(selectGroups('payment'), 'transactionCount'),
      collectedMinor: sumRows(selectGroups('payment'), 'amountMinor'),
      refundedMinor: sumRows(selectGroups('refund'), 'amountMinor'),
    };
  });
}

@Injectable()
export class LocationTotalsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly locations: LocationsService,
  ) {}

  /** The overall totals cover the listed locations, so they leave out deleted ones. */
  async getOverview(member: Member, query: TotalsQuery): Promise<LocationOverview> {
    const { business } = member;
    const [locations, groups, terminalCounts] = await Promise.all([
      this.locations.listLocations(member),
      this.listTotalsGroups(business, query),
      this.countTerminals(business),
    ]);
    const selectGroups = (locationId: string): TotalsGroup[] =>
      groups.filter((group) => group.locationId === locationId);
    return {
      items: locations.map((location) => ({
        ...location,
        terminalCount: terminalCounts.get(location.id) ?? 0,
        totals: sumByCurrency(selectGroups(location.id), business.baseCurrency),
      })),
      totals: sumByCurrency(
        locations.flatMap(({ id }) => selectGroups(id)),
        business.baseCurrency,
      ),
    };
  }

  private listTotalsGroups(business: BusinessContext, query: TotalsQuery): Promise<TotalsGroup[]> {
    const { locationId, currency, type } = feedTotals;
    return this.database.db
      .select({
        locationId,
        currency,
        type,
        transactionCount: sumColumn(feedTotals.transactionCount),
        amountMinor: sumColumn(feedTotals.amountMinor),
      })
      .from(feedTotals)
      .where(
        and(
          eq(feedTotals.businessId, business.id),
          this.matchPeriod(business, query),
          inArray(type, ['payment', 'refund']),
          isNotNull(locationId),
        ),
      )
      .groupBy(locationId, currency, type)
      .orderBy(currency);
  }

  private matchPeriod(business: BusinessContext, { period }: TotalsQuery): SQL | undefined {
    if (period === 'all_time') {
      return eq(feedTotals.period, 'month');
    }
    const to = getLocalDate(this.clock.now(), business.timeZone);
    return matchDateRange(feedTotals, { from: addLocalDays(to, 1 - DAY_COUNTS[period]), to });
  }

  private async countTerminals(business: BusinessContext): Promise<Map<string, number>> {
    const rows = await this.database.db
      .select({ locationId: terminals.locationId, terminalCount: count() })
      .from(terminals)
      .where(and(eq(terminals.businessId, business.id), ne(terminals.status, 'rejected')))
      .groupBy(terminals.locationId);
    return new Map(rows.map((row) => [row.locationId, row.terminalCount]));
  }
}
