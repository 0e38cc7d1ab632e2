import { Injectable } from '@nestjs/common';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import { BusinessDetailsService } from '../businesses/business-details.service.js';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { listNextRuns, planRuns } from '../common/recurrence-timing.js';
import { getRunTime, type Recurrence } from '../common/recurrence.js';
import { customers } from '../customers/customers.tables.js';
import { Database, type DbTransaction } from '../database/database.js';
import type { SeriesInput } from './repeat-invoices.schemas.js';
import { repeatInvoices, type SeriesRow } from './repeat-invoices.tables.js';
import {
  buildPausedColumns,
  buildStatusColumns,
  SeriesStateService,
} from './series-state.service.js';

/** Bounds the mail that runs send, which no rate limit covers. */
const MAX_OPEN_SERIES_COUNT = 500;

const RECURRENCE_FIELDS = ['frequency', 'startDate', 'localTime', 'endDate'] as const;

function isSameRecurrence(first: Recurrence, second: Recurrence): boolean {
  return RECURRENCE_FIELDS.every((field) => first[field] === second[field]);
}

function matchOpenSeries(businessId: string): SQL | undefined {
  return and(eq(repeatInvoices.businessId, businessId), ne(repeatInvoices.status, 'ended'));
}

function assertNotEnded({ status }: SeriesRow): void {
  if (status === 'ended') {
    throw Problem.conflict(
      'repeat_invoice_ended',
      'This repeat invoice has ended. Start a new one instead.',
    );
  }
}

async function assertCustomerHasEmail(
  tx: DbTransaction,
  member: Member,
  customerId: string,
): Promise<void> {
  const [customer] = await tx
    .select()
    .from(customers)
    .where(and(eq(customers.businessId, member.business.id), eq(customers.id, customerId)));
  if (!customer) {
    throw Problem.invalidField('customerId', 'We couldn’t find that customer. Choose another.');
  }
  if (!customer.email) {
    throw Problem.invalidField(
      'customerId',
      `Repeat invoices go by email. Add an email address for ${customer.name} first.`,
    );
  }
}

/** Members' changes to a series. Repeating any of them is harmless. */
@Injectable()
export class RepeatInvoicesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly state: SeriesStateService,
    businessDetails: BusinessDetailsService,
  ) {
    businessDetails.registerTimeZoneListener((tx, businessId, timeZone) =>
      this.moveNextRuns(tx, businessId, timeZone),
    );
  }

  /** Creates the series or replaces its content and timing. A paused series stays paused. */
  saveSeries(member: Member, seriesId: string, input: SeriesInput): Promise<void> {
    return this.database.runInTransaction(async (tx) => {
      const series = await this.state.lockSeries(tx, member.business.id, seriesId);
      await assertCustomerHasEmail(tx, member, input.customerId);
      await (series
        ? this.editSeries(tx, member, series, input)
        : this.insertSeries(tx, member, seriesId, input));
    });
  }

  pauseSeries(member: Member, seriesId: string): Promise<void> {
    return this.changeSeries(member, seriesId, async (tx, series) => {
      assertNotEnded(series);
      if (series.status === 'active') {
        await this.state.updateSeries(tx, seriesId, buildPausedColumns('manual'));
        await this.state.recordAction(tx, member, series, 'paused');
      }
    });
  }

  /** Continues at the next future occurrence, with `member` as the sender. */
  resumeSeries(member: Member, seriesId: string): Promise<void> {
    return this.changeSeries(member, seriesId, async (tx, series) => {
      assertNotEnded(series);
      if (series.status === 'active') {
        return;
      }
      await assertCustomerHasEmail(tx, member, series.customerId);
      const [nextRun] = listNextRuns(series, member.business.timeZone, this.clock.now());
      if (!nextRun) {
        throw Problem.conflict(
          'no_occurrence_left',
          'No invoice is left before its end date. Edit the end date first.',
        );
      }
      await this.state.updateSeries(tx, seriesId, {
        ...buildStatusColumns(nextRun),
        senderId: member.userId,
      });
      await this.state.recordAction(tx, member, series, 'resumed');
    });
  }

  endSeries(member: Member, seriesId: string): Promise<void> {
    return this.changeSeries(member, seriesId, async (tx, series) => {
      if (series.status !== 'ended') {
        await this.state.updateSeries(tx, seriesId, buildStatusColumns(null));
        await this.state.recordAction(tx, member, series, 'ended');
      }
    });
  }

  async endAllSeries(tx: DbTransaction, businessId: string): Promise<void> {
    await tx
      .update(repeatInvoices)
      .set({ ...buildStatusColumns(null), updatedAt: this.clock.now() })
      .where(matchOpenSeries(businessId));
  }

  private changeSeries(
    member: Member,
    seriesId: string,
    applyChange: (tx: DbTransaction, series: SeriesRow) => Promise<void>,
  ): Promise<void> {
    return this.database.runInTransaction(async (tx) => {
      const series = await this.state.lockSeries(tx, member.business.id, seriesId);
      if (!series) {
        throw Problem.notFound('repeat invoice');
      }
      await applyChange(tx, series);
    });
  }

  /** Does nothing if `id` is taken, by a concurrent request or by another business. */
  private async insertSeries(
    tx: DbTransaction,
    member: Member,
    id: string,
    { recurrence, ...content }: SeriesInput,
  ): Promise<void> {
    if (
      (await tx.$count(repeatInvoices, matchOpenSeries(member.business.id))) >=
      MAX_OPEN_SERIES_COUNT
    ) {
      throw Problem.conflict(
        'too_many_repeat_invoices',
        `You can have ${MAX_OPEN_SERIES_COUNT} repeat invoices. End one first.`,
      );
    }
    const now = this.clock.now();
    const [nextRun] = planRuns(recurrence, member.business.timeZone, now);
    const [series] = await tx
      .insert(repeatInvoices)
      .values({
        ...content,
        ...recurrence,
        ...buildStatusColumns(nextRun),
        id,
        businessId: member.business.id,
        senderId: member.userId,
        createdAt: now,
        updatedAt: now,
      })
      .onConflictDoNothing()
      .returning();
    if (series) {
      await this.state.recordAction(tx, member, series, 'created');
    }
  }

  private async editSeries(
    tx: DbTransaction,
    member: Member,
    series: SeriesRow,
    { recurrence, ...content }: SeriesInput,
  ): Promise<void> {
    assertNotEnded(series);
    // Unchanged timing keeps the stored next run, which may be due already.
    const [nextRun] = isSameRecurrence(series, recurrence)
      ? []
      : planRuns(recurrence, member.business.timeZone, this.clock.now(), series);
    const changes = {
      ...content,
      ...recurrence,
      ...(nextRun && series.status === 'active' && buildStatusColumns(nextRun)),
      ...(series.status === 'paused' && buildPausedColumns('manual')),
      senderId: member.userId,
    };
    await this.state.updateSeries(tx, series.id, changes);
    await this.state.recordAction(tx, member, { ...series, ...changes }, 'edited');
  }

  /** Keeps each next run's date and local time in the new `timeZone`. */
  private async moveNextRuns(
    tx: DbTransaction,
    businessId: string,
    timeZone: string,
  ): Promise<void> {
    const activeSeries = await tx
      .select()
      .from(repeatInvoices)
      .where(and(eq(repeatInvoices.businessId, businessId), eq(repeatInvoices.status, 'active')))
      .for('no key update');
    for (const series of activeSeries) {
      const nextRunAt = getRunTime(series, timeZone, series.nextRunDate ?? series.startDate);
      await this.state.updateSeries(tx, series.id, { nextRunAt });
    }
  }
}
