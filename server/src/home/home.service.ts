import { Injectable } from '@nestjs/common';
import { and, between, eq, gt, ne } from 'drizzle-orm';
import { ProfileChecklistService } from '../businesses/profile-checklist.service.js';
import type { BusinessContext, Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { addLocalDays, getLocalDate } from '../common/local-date.js';
import { Database } from '../database/database.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { SettlementStatusService } from '../settlements/settlement-status.service.js';
import { FeedService } from '../transactions/feed.service.js';
import { listDates } from '../transactions/periods.js';
import { sumColumn, sumRows } from '../transactions/totals.js';
import { feedTotals } from '../transactions/totals.tables.js';
import { approvals } from '../transfers/approvals/approvals.tables.js';
import type { Collections, Home } from './home.schemas.js';

const RECENT_TRANSACTION_COUNT = 5;
const CHART_DAY_COUNT = 7;

@Injectable()
export class HomeService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly checklist: ProfileChecklistService,
    private readonly feed: FeedService,
    private readonly notifications: NotificationsService,
    private readonly settlementStatus: SettlementStatusService,
  ) {}

  async getHome(member: Member): Promise<Home> {
    const { business, permissions } = member;
    const canViewPayments = permissions.includes('payment.view');
    const [
      balances,
      collections,
      recentPage,
      approvalRequestCount,
      profileChecklist,
      unreadNotificationCount,
    ] = await Promise.all([
      permissions.includes('balance.view')
        ? this.settlementStatus.getBalanceOverview(business)
        : undefined,
      canViewPayments ? this.listCollections(business) : undefined,
      canViewPayments
        ? this.feed.listTransactions(member, { limit: RECENT_TRANSACTION_COUNT })
        : undefined,
      permissions.includes('transfer.approve') ? this.countApprovalRequests(member) : undefined,
      this.checklist.getChecklist(member),
      this.notifications.countUnread(member),
    ]);
    return {
      balances,
      collections,
      recentTransactions: recentPage?.items,
      approvalRequestCount,
      profileChecklist,
      unreadNotificationCount,
    };
  }

  private countApprovalRequests({ business, userId }: Member): Promise<number> {
    return this.database.db.$count(
      approvals,
      and(
        eq(approvals.businessId, business.id),
        eq(approvals.status, 'pending'),
        gt(approvals.expiresAt, this.clock.now()),
        ne(approvals.createdBy, userId),
        ne(approvals.requestedBy, userId),
      ),
    );
  }

  private async listCollections(business: BusinessContext): Promise<Collections[]> {
    const today = getLocalDate(this.clock.now(), business.timeZone);
    const from = addLocalDays(today, 1 - CHART_DAY_COUNT);
    const rows = await this.database.db
      .select({
        currency: feedTotals.currency,
        date: feedTotals.startDate,
        source: feedTotals.source,
        amountMinor: sumColumn(feedTotals.amountMinor),
        count: sumColumn(feedTotals.transactionCount),
      })
      .from(feedTotals)
      .where(
        and(
          eq(feedTotals.businessId, business.id),
          eq(feedTotals.period, 'day'),
          between(feedTotals.startDate, from, today),
          eq(feedTotals.type, 'payment'),
        ),
      )
      .groupBy(feedTotals.currency, feedTotals.startDate, feedTotals.source)
      .orderBy(feedTotals.currency);

    const currencies = new Set([business.baseCurrency, ...rows.map((row) => row.currency)]);
    return [...currencies].map((currency) => {
      const listRows = (date: string): typeof rows =>
        rows.filter((row) => row.currency === currency && row.date === date);
      const todayRows = listRows(today);
      const inStoreRows = todayRows.filter(({ source }) => source === 'pos' || source === 'tap');
      return {
        currency,
        todayMinor: sumRows(todayRows, 'amountMinor'),
        todayCount: sumRows(todayRows, 'count'),
        inStoreTodayMinor: sumRows(inStoreRows, 'amountMinor'),
        inStoreTodayCount: sumRows(inStoreRows, 'count'),
        days: listDates({ from, to: today }).map((date) => ({
          date,
          amountMinor: sumRows(listRows(date), 'amountMinor'),
        })),
      };
    });
  }
}
