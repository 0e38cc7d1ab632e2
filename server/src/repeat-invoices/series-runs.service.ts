import { Injectable } from '@nestjs/common';
import { and, eq, lte } from 'drizzle-orm';
import { findMember } from '../access/find-member.js';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { addLocalDays, formatLocalDate, getLocalDate } from '../common/local-date.js';
import { resolveDueOccurrences } from '../common/recurrence.js';
import { customers } from '../customers/customers.tables.js';
import { Database, getOnlyRow, type DbTransaction } from '../database/database.js';
import { Keyset, readAllPages } from '../database/pagination.js';
import { InvoiceDraftsService } from '../invoices/invoice-drafts.service.js';
import { InvoicesService } from '../invoices/invoices.service.js';
import { JobsService } from '../jobs/jobs.service.js';
import { NotifierService } from '../notifications/notifier.service.js';
import { repeatInvoiceRuns, repeatInvoices, type SeriesRow } from './repeat-invoices.tables.js';
import {
  buildPausedColumns,
  buildStatusColumns,
  describeSeries,
  SeriesStateService,
} from './series-state.service.js';

const MOST_OVERDUE_FIRST = new Keyset(repeatInvoices.nextRunAt, repeatInvoices.id, 'ascending');

const PAUSE_CAUSES = {
  permission_lost: 'the person who set it up can no longer send invoices',
  email_missing: 'the customer no longer has an email address',
};

@Injectable()
export class SeriesRunsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly drafts: InvoiceDraftsService,
    private readonly invoices: InvoicesService,
    private readonly jobs: JobsService,
    private readonly notifier: NotifierService,
    private readonly state: SeriesStateService,
  ) {
    jobs.registerPeriodicTask('send_repeat_invoices', () => this.runDueSeries());
  }

  private async runDueSeries(): Promise<void> {
    const { id, businessId, status, nextRunAt } = repeatInvoices;
    const isDue = and(eq(status, 'active'), lte(nextRunAt, this.clock.now()));
    const dueSeries = readAllPages(async ({ cursor, limit }) => {
      const rows = await this.database.db
        .select({ id, businessId, nextRunAt })
        .from(repeatInvoices)
        .where(and(isDue, MOST_OVERDUE_FIRST.startAfter(cursor)))
        .orderBy(...MOST_OVERDUE_FIRST.orderBy)
        .limit(limit + 1);
      return MOST_OVERDUE_FIRST.createPage(rows, limit, (row) => row.nextRunAt ?? '');
    });
    await this.jobs.processEach(dueSeries, (row) =>
      this.database.runInTransaction((tx) => this.runSeries(tx, row.businessId, row.id)),
    );
  }

  /** The invoice, its queued mail and the series' next run commit together, under the row lock. */
  private async runSeries(tx: DbTransaction, businessId: string, seriesId: string): Promise<void> {
    const series = await this.state.lockSeries(tx, businessId, seriesId);
    const now = this.clock.now();
    // Another worker may have run it, or a member may have changed it, since it was selected.
    if (!series?.nextRunDate || !series.nextRunAt || series.nextRunAt > now) {
      return;
    }
    const sender = await findMember(tx, businessId, series.senderId);
    if (!sender?.permissions.includes('invoice.manage')) {
      return this.pauseAutomatically(tx, series, 'permission_lost');
    }
    const customer = getOnlyRow(
      await tx.select().from(customers).where(eq(customers.id, series.customerId)),
    );
    if (!customer.email) {
      return this.pauseAutomatically(tx, series, 'email_missing');
    }
    const { timeZone } = sender.business;
    const { skippedDates, runDate, next } = resolveDueOccurrences(
      series,
      timeZone,
      series.nextRunDate,
      now,
    );
    const invoiceId = await this.sendInvoice(tx, sender, series, getLocalDate(now, timeZone));
    await tx
      .insert(repeatInvoiceRuns)
      .values([
        ...skippedDates.map((occurrenceDate) => ({ businessId, seriesId, occurrenceDate })),
        { businessId, seriesId, occurrenceDate: runDate, invoiceId },
      ]);
    await this.state.updateSeries(tx, seriesId, {
      ...buildStatusColumns(next),
      lastRunDate: runDate,
    });
  }

  /** The payment term counts from `issueDate`, so a late run does not shorten it. */
  private async sendInvoice(
    tx: DbTransaction,
    sender: Member,
    series: SeriesRow,
    issueDate: string,
  ): Promise<string> {
    const { customerId, currency, items, tax, note, allowsPartPayments } = series;
    const content = { customerId, currency, items, tax, note, allowsPartPayments };
    const dueDate = addLocalDays(issueDate, series.paymentTermDays);
    const invoiceId = await this.drafts.insertDraft(tx, sender, { ...content, dueDate });
    await this.invoices.deliverInvoice(tx, sender, invoiceId, {
      kind: 'invoice',
      channel: 'email',
    });
    return invoiceId;
  }

  private async pauseAutomatically(
    tx: DbTransaction,
    series: SeriesRow,
    pauseReason: keyof typeof PAUSE_CAUSES,
  ): Promise<void> {
    const { id, businessId, nextRunDate, startDate } = series;
    const cause = PAUSE_CAUSES[pauseReason];
    await this.state.updateSeries(tx, id, buildPausedColumns(pauseReason));
    await this.state.recordAction(
      tx,
      { userId: null, business: { id: businessId } },
      series,
      'paused',
      cause,
    );
    await this.notifier.notifyMembers(tx, {
      businessId,
      audience: { permission: 'owner.manage' },
      category: 'business',
      title: 'Repeat invoice paused',
      body: `We paused ${describeSeries(series)}, because ${cause}. The invoice for ${formatLocalDate(nextRunDate ?? startDate)} wasn’t sent.`,
      subject: { type: 'repeat_invoice', id },
    });
  }
}
