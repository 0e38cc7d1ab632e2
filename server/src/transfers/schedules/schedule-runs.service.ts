import { Injectable } from '@nestjs/common';
import { and, eq, lte } from 'drizzle-orm';
import type { BusinessContext } from '../../common/caller.js';
import { Clock } from '../../common/clock.js';
import { formatAmount } from '../../common/currencies.js';
import { Problem } from '../../common/problem.js';
import { getRunTime, resolveDueOccurrences } from '../../common/recurrence.js';
import { Database, type DbTransaction } from '../../database/database.js';
import { Keyset, readAllPages } from '../../database/pagination.js';
import { JobsService } from '../../jobs/jobs.service.js';
import { QuotesService } from '../quotes/quotes.service.js';
import { pickTerms, type PricedTerms } from '../terms.js';
import {
  TransferExecutionService,
  type TransferDraft,
  type TransferRecord,
} from '../transfer-execution.service.js';
import { transfers } from '../transfers.tables.js';
import { findCreator } from './find-creator.js';
import { buildNextRunColumns, ScheduleStateService } from './schedule-state.service.js';
import { schedules, type ScheduleRow } from './schedules.tables.js';

const MOST_OVERDUE_FIRST = new Keyset(schedules.nextRunAt, schedules.id, 'ascending');

type FinishRun = (
  tx: DbTransaction,
  business: BusinessContext,
  record: TransferRecord,
) => Promise<void>;

/** True for a conclusive refusal. Any other error leaves the run due, so the next pass repeats it. */
function isRefusal(error: unknown): error is Problem {
  return error instanceof Problem && error.code !== 'rail_error';
}

/** The run history is read later, so a short balance is stated in the past tense. */
function describeRefusal(
  { code, message, extensions }: Problem,
  { currency }: ScheduleRow,
): string {
  return code === 'insufficient_funds'
    ? `Your balance was ${formatAmount(Number(extensions.meta?.missingMinor), currency)} short.`
    : message;
}

/** The terms of a run that converts nothing, because it is skipped or refused. */
function buildUnpricedTerms(schedule: ScheduleRow): PricedTerms {
  return {
    ...pickTerms(schedule),
    fxRate: null,
    receivedMinor: schedule.amountMinor,
    receivedCurrency: schedule.currency,
  };
}

function buildRunDraft(
  { id, recipientId, note, createdBy }: ScheduleRow,
  terms: PricedTerms,
  occurrenceDate: string,
): TransferDraft {
  return { ...terms, scheduleId: id, occurrenceDate, recipientId, note, createdBy };
}

@Injectable()
export class ScheduleRunsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly execution: TransferExecutionService,
    private readonly jobs: JobsService,
    private readonly quotes: QuotesService,
    private readonly state: ScheduleStateService,
  ) {
    jobs.registerPeriodicTask('run_due_schedules', () => this.runDueSchedules());
  }

  private async runDueSchedules(): Promise<void> {
    const isDue = and(eq(schedules.status, 'active'), lte(schedules.nextRunAt, this.clock.now()));
    const dueSchedules = readAllPages(async ({ cursor, limit }) => {
      const rows = await this.database.db
        .select()
        .from(schedules)
        .where(and(isDue, MOST_OVERDUE_FIRST.startAfter(cursor)))
        .orderBy(...MOST_OVERDUE_FIRST.orderBy)
        .limit(limit + 1);
      return MOST_OVERDUE_FIRST.createPage(rows, limit, (row) => row.nextRunAt ?? '');
    });
    await this.jobs.processEach(dueSchedules, (schedule) => this.runSchedule(schedule));
  }

  /** A refusal rolls back the attempt, so a second transaction records the failed run. */
  private async runSchedule(schedule: ScheduleRow): Promise<void> {
    try {
      const terms = await this.quotes.priceTerms(schedule);
      await this.commitRun(schedule, terms, (tx, business, record) =>
        this.execution.sendTransfer(tx, business, record),
      );
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      await this.commitRun(schedule, buildUnpricedTerms(schedule), (tx, _business, record) =>
        this.execution.failTransfer(tx, record, describeRefusal(error, schedule)),
      );
    }
  }

  /** Does nothing if another worker has run the occurrence, or a member has changed the schedule. */
  private commitRun(
    dueSchedule: ScheduleRow,
    terms: PricedTerms,
    finishRun: FinishRun,
  ): Promise<void> {
    return this.database.runInTransaction(async (tx) => {
      const schedule = await this.state.lockRow(tx, dueSchedule.businessId, dueSchedule.id);
      const { status, nextRunDate, nextRunAt } = schedule;
      if (
        status !== 'active' ||
        !nextRunDate ||
        nextRunAt?.getTime() !== dueSchedule.nextRunAt?.getTime()
      ) {
        return;
      }
      const creator = await findCreator(tx, schedule);
      if (!creator) {
        return this.state.pauseAutomatically(tx, schedule, 'permission_lost');
      }
      const { business } = creator;
      const { skippedDates, runDate, next } = resolveDueOccurrences(
        schedule,
        business.timeZone,
        nextRunDate,
        this.clock.now(),
      );
      await this.state.changeStatus(tx, schedule.id, next ? 'active' : 'completed', {
        ...buildNextRunColumns(next),
        lastRunDate: runDate,
      });
      for (const date of skippedDates) {
        await this.recordSkippedRun(tx, business, schedule, date);
      }
      const draft = buildRunDraft(schedule, terms, runDate);
      await finishRun(
        tx,
        business,
        await this.execution.createRecord(tx, business, draft, 'processing'),
      );
    });
  }

  private async recordSkippedRun(
    tx: DbTransaction,
    business: BusinessContext,
    schedule: ScheduleRow,
    date: string,
  ): Promise<void> {
    await tx.insert(transfers).values({
      ...buildRunDraft(schedule, buildUnpricedTerms(schedule), date),
      businessId: business.id,
      status: 'skipped',
      failureReason: 'Tillwell was unavailable at its time, and a later run was already due.',
      createdAt: getRunTime(schedule, business.timeZone, date),
      statusChangedAt: this.clock.now(),
    });
  }
}
