import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { listNextRuns } from '../common/recurrence-timing.js';
import { customers } from '../customers/customers.tables.js';
import { Database } from '../database/database.js';
import { Keyset, type PageQuery } from '../database/pagination.js';
import { getInvoiceStatus } from '../invoices/invoice-state.js';
import { invoices } from '../invoices/invoices.tables.js';
import { calculateInvoiceTotals } from '../portable/money-math.js';
import type { RunPage, Series, SeriesPage, SeriesQuery } from './repeat-invoices.schemas.js';
import { repeatInvoiceRuns, repeatInvoices, type SeriesRow } from './repeat-invoices.tables.js';

const NEXT_RUN_FIRST = new Keyset(repeatInvoices.nextRunAt, repeatInvoices.id, 'ascending');
const LAST_UPDATED_FIRST = new Keyset(repeatInvoices.updatedAt, repeatInvoices.id, 'descending');
const NEWEST_RUN_FIRST = new Keyset(
  repeatInvoiceRuns.occurrenceDate,
  repeatInvoiceRuns.id,
  'descending',
);

@Injectable()
export class SeriesQueriesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listSeries(member: Member, { status, cursor, limit }: SeriesQuery): Promise<SeriesPage> {
    const keyset = status === 'active' ? NEXT_RUN_FIRST : LAST_UPDATED_FIRST;
    const condition = and(eq(repeatInvoices.status, status), keyset.startAfter(cursor));
    const rows = await this.selectSeries(member, condition, keyset.orderBy, limit + 1);
    return keyset.createPage(rows, limit, (row) => row.nextRunAt ?? row.updatedAt);
  }

  async getSeries(member: Member, seriesId: string): Promise<Series> {
    const [series] = await this.selectSeries(member, eq(repeatInvoices.id, seriesId), [], 1);
    if (!series) {
      throw Problem.notFound('repeat invoice');
    }
    const isActive = series.status === 'active';
    return {
      ...series,
      nextRuns: isActive ? listNextRuns(series, member.business.timeZone, this.clock.now()) : [],
    };
  }

  async listRuns(member: Member, seriesId: string, { cursor, limit }: PageQuery): Promise<RunPage> {
    await this.getSeries(member, seriesId);
    const { id, number, status, currency, totalMinor, amountPaidMinor, dueDate } = invoices;
    const rows = await this.database.db
      .select({
        id: repeatInvoiceRuns.id,
        occurrenceDate: repeatInvoiceRuns.occurrenceDate,
        invoice: { id, number, status, currency, totalMinor, amountPaidMinor, dueDate },
      })
      .from(repeatInvoiceRuns)
      .leftJoin(invoices, eq(invoices.id, repeatInvoiceRuns.invoiceId))
      .where(and(eq(repeatInvoiceRuns.seriesId, seriesId), NEWEST_RUN_FIRST.startAfter(cursor)))
      .orderBy(...NEWEST_RUN_FIRST.orderBy)
      .limit(limit + 1);
    const now = this.clock.now();
    const runs = rows.map(({ invoice, ...run }) => ({
      ...run,
      invoice: invoice && {
        ...invoice,
        status: getInvoiceStatus(invoice, now, member.business.timeZone),
      },
    }));
    return NEWEST_RUN_FIRST.createPage(runs, limit, (run) => run.occurrenceDate);
  }

  private async selectSeries(
    member: Member,
    condition: SQL | undefined,
    orderBy: SQL[],
    limit: number,
  ): Promise<(SeriesRow & Omit<Series, 'nextRuns'>)[]> {
    const rows = await this.database.db
      .select({
        ...getTableColumns(repeatInvoices),
        customerName: customers.name,
        customerEmail: customers.email,
      })
      .from(repeatInvoices)
      .innerJoin(customers, eq(customers.id, repeatInvoices.customerId))
      .where(and(eq(repeatInvoices.businessId, member.business.id), condition))
      .orderBy(...orderBy)
      .limit(limit);
    return rows.map((row) => ({ ...row, ...calculateInvoiceTotals(row.items, row.tax) }));
  }
}
