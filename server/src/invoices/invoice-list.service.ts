import { Injectable } from '@nestjs/common';
import { and, count, sql } from 'drizzle-orm';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { getLocalDate } from '../common/local-date.js';
import { Database } from '../database/database.js';
import { Keyset } from '../database/pagination.js';
import { buildInvoiceFilter } from './invoice-filter.js';
import { getBalanceMinor, getInvoiceStatus } from './invoice-state.js';
import type {
  InvoiceFilter,
  InvoicePage,
  InvoiceQuery,
  ReceivableTotals,
} from './invoices.schemas.js';
import { invoices } from './invoices.tables.js';

const NEWEST_FIRST = new Keyset(invoices.createdAt, invoices.id, 'descending');

/** Omits `items`, which can hold 100 lines. */
const summaryColumns = {
  id: invoices.id,
  number: invoices.number,
  status: invoices.status,
  customerId: invoices.customerId,
  customerName: invoices.customerName,
  currency: invoices.currency,
  totalMinor: invoices.totalMinor,
  amountPaidMinor: invoices.amountPaidMinor,
  dueDate: invoices.dueDate,
  createdAt: invoices.createdAt,
  closedAt: invoices.closedAt,
};

@Injectable()
export class InvoiceListService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listInvoices({ business }: Member, query: InvoiceQuery): Promise<InvoicePage> {
    const now = this.clock.now();
    const today = getLocalDate(now, business.timeZone);
    const [rows, totals] = await Promise.all([
      this.database.db
        .select(summaryColumns)
        .from(invoices)
        .where(
          and(buildInvoiceFilter(business.id, today, query), NEWEST_FIRST.startAfter(query.cursor)),
        )
        .orderBy(...NEWEST_FIRST.orderBy)
        .limit(query.limit + 1),
      query.cursor ? [] : this.sumReceivables(business.id, today, query),
    ]);
    const summaries = rows.map((row) => ({
      ...row,
      status: getInvoiceStatus(row, now, business.timeZone),
      balanceMinor: getBalanceMinor(row),
    }));
    return { ...NEWEST_FIRST.createPage(summaries, query.limit, (row) => row.createdAt), totals };
  }

  /** Reads only unpaid invoices, so its cost does not grow with the paid ones. */
  private async sumReceivables(
    businessId: string,
    today: string,
    filter: InvoiceFilter,
  ): Promise<ReceivableTotals[]> {
    const balance = sql`${invoices.totalMinor} - ${invoices.amountPaidMinor}`;
    const isOverdue = sql`${invoices.dueDate} < ${today}`;
    return this.database.db
      .select({
        currency: invoices.currency,
        outstandingMinor: sql`sum(${balance})`.mapWith(Number),
        outstandingCount: count(),
        overdueMinor: sql`coalesce(sum(${balance}) filter (where ${isOverdue}), 0)`.mapWith(Number),
        overdueCount: sql`count(*) filter (where ${isOverdue})`.mapWith(Number),
      })
      .from(invoices)
      .where(
        buildInvoiceFilter(businessId, today, { ...filter, status: 'unpaid', search: undefined }),
      )
      .groupBy(invoices.currency)
      .orderBy(invoices.currency);
  }
}
