import { Injectable } from '@nestjs/common';
import { and, sql, type SQL } from 'drizzle-orm';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import type { CurrencyCode } from '../common/currencies.js';
import { getLocalDate } from '../common/local-date.js';
import { Database } from '../database/database.js';
import { Keyset, type Page } from '../database/pagination.js';
import { buildInvoiceFilter } from './invoice-filter.js';
import { getBalanceMinor, getInvoiceStatus, type InvoiceStatus } from './invoice-state.js';
import type {
  InvoiceFilter,
  InvoicePage,
  InvoiceQuery,
  ReceivableTotals,
} from './invoices.schemas.js';
import { invoices, type InvoiceRow } from './invoices.tables.js';
import { selectReceivables } from './receivable-totals.js';

const NEWEST_FIRST = new Keyset(invoices.createdAt, invoices.id, 'descending');
const EARLIEST_DUE_FIRST = new Keyset(invoices.dueDate, invoices.id, 'ascending');

/** Omits `items`, which can hold 100 lines. */
const summaryColumns = {
  id: invoices.id,
  number: invoices.number,
  status: invoices.status,
  customerId: invoices.customerId,
  customerName: invoices.customerName,
  customerEmail: invoices.customerEmail,
  currency: invoices.currency,
  subtotalMinor: invoices.subtotalMinor,
  taxMinor: invoices.taxMinor,
  totalMinor: invoices.totalMinor,
  amountPaidMinor: invoices.amountPaidMinor,
  dueDate: invoices.dueDate,
  createdAt: invoices.createdAt,
  issuedAt: invoices.issuedAt,
  closedAt: invoices.closedAt,
};

export type ListedInvoice = Pick<InvoiceRow, Exclude<keyof typeof summaryColumns, 'status'>> & {
  status: InvoiceStatus;
  balanceMinor: number;
};

@Injectable()
export class InvoiceListService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listInvoices(member: Member, query: InvoiceQuery): Promise<InvoicePage> {
    const { business } = member;
    const today = getLocalDate(this.clock.now(), business.timeZone);
    const [page, totals] = await Promise.all([
      this.selectPage(member, query),
      query.cursor ? [] : this.sumReceivables(business.id, today, query),
    ]);
    return { ...page, totals };
  }

  async selectPage({ business }: Member, query: InvoiceQuery): Promise<Page<ListedInvoice>> {
    const now = this.clock.now();
    const today = getLocalDate(now, business.timeZone);
    // Sorting by the column that a range filters lets one index serve both.
    const sortField = (query.dueFrom ?? query.dueTo) ? 'dueDate' : 'createdAt';
    const keyset = sortField === 'dueDate' ? EARLIEST_DUE_FIRST : NEWEST_FIRST;
    const rows = await this.database.db
      .select(summaryColumns)
      .from(invoices)
      .where(and(buildInvoiceFilter(business.id, today, query), keyset.startAfter(query.cursor)))
      .orderBy(...keyset.orderBy)
      .limit(query.limit + 1);
    const summaries = rows.map((row) => ({
      ...row,
      status: getInvoiceStatus(row, now, business.timeZone),
      balanceMinor: getBalanceMinor(row),
    }));
    return keyset.createPage(summaries, query.limit, (row) => row[sortField]);
  }

  private sumReceivables(
    businessId: string,
    today: string,
    filter: InvoiceFilter,
  ): Promise<ReceivableTotals[]> {
    const currency = sql<CurrencyCode>`currency`;
    const sumOverdue = (value: SQL): SQL<number> =>
      sql`coalesce(sum(${value}) filter (where due_date < ${today}), 0)`.mapWith(Number);
    return this.database.db
      .select({
        currency,
        outstandingMinor: sql`sum(balance_minor)`.mapWith(Number),
        outstandingCount: sql`sum(invoice_count)`.mapWith(Number),
        overdueMinor: sumOverdue(sql`balance_minor`),
        overdueCount: sumOverdue(sql`invoice_count`),
      })
      .from(selectReceivables(businessId, filter))
      .groupBy(currency)
      .orderBy(currency);
  }
}
