import { Injectable } from '@nestjs/common';
import { addHours } from 'date-fns/addHours';
import { and, eq, inArray, lte } from 'drizzle-orm';
import type { BusinessContext } from '../../common/caller.js';
import { Clock } from '../../common/clock.js';
import { formatAmount, type CurrencyCode } from '../../common/currencies.js';
import { formatLocalDate } from '../../common/local-date.js';
import { iterateOccurrences, type Occurrence } from '../../common/recurrence.js';
import { Database } from '../../database/database.js';
import { JobsService } from '../../jobs/jobs.service.js';
import { LedgerService } from '../../ledger/ledger.service.js';
import { NotifierService } from '../../notifications/notifier.service.js';
import { describeTerms } from '../terms.js';
import { findCreator } from './find-creator.js';
import { SHORTFALL_NOTICE_HOURS } from './schedule-state.service.js';
import type { Forecast, Shortfall } from './schedules.schemas.js';
import { schedules, type ScheduleRow } from './schedules.tables.js';

const FORECAST_DAY_COUNT = 30;
const RECHECK_HOURS = 1;
const BATCH_SIZE = 100;

type PlannedRun = Occurrence & { schedule: ScheduleRow };

/** `missingMinor` is the amount that covers this run and every earlier one in its currency. */
type UncoveredRun = PlannedRun & { missingMinor: number };

function listPlannedRuns(schedule: ScheduleRow, timeZone: string, until: Date): PlannedRun[] {
  const runs: PlannedRun[] = [];
  for (const occurrence of iterateOccurrences(
    schedule,
    timeZone,
    schedule.nextRunDate ?? schedule.startDate,
  )) {
    if (occurrence.runAt > until) {
      break;
    }
    runs.push({ ...occurrence, schedule });
  }
  return runs;
}

/** Compares the available balance with the coming runs. It assumes that no money arrives. */
@Injectable()
export class ForecastService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly ledger: LedgerService,
    private readonly notifier: NotifierService,
  ) {
    jobs.registerPeriodicTask('notify_shortfalls', () => this.checkImminentRuns());
  }

  async getForecast(business: BusinessContext): Promise<Forecast> {
    const shortfalls = new Map<CurrencyCode, Shortfall>();
    for (const { schedule, date, missingMinor } of await this.listUncoveredRuns(
      business,
      FORECAST_DAY_COUNT * 24,
    )) {
      const { id: scheduleId, currency, note, destination } = schedule;
      const firstUncoveredRun = shortfalls.get(currency) ?? {
        currency,
        scheduleId,
        title: note ?? destination.name,
        date,
        missingMinor,
      };
      shortfalls.set(currency, { ...firstUncoveredRun, totalMissingMinor: missingMinor });
    }
    return { dayCount: FORECAST_DAY_COUNT, shortfalls: [...shortfalls.values()] };
  }

  private async listUncoveredRuns(
    business: BusinessContext,
    hourCount: number,
  ): Promise<UncoveredRun[]> {
    const { db } = this.database;
    const until = addHours(this.clock.now(), hourCount);
    const activeSchedules = await db
      .select()
      .from(schedules)
      .where(
        and(
          eq(schedules.businessId, business.id),
          eq(schedules.status, 'active'),
          lte(schedules.nextRunAt, until),
        ),
      )
      .orderBy(schedules.id);
    const runs = activeSchedules
      .flatMap((schedule) => listPlannedRuns(schedule, business.timeZone, until))
      .sort((first, second) => first.runAt.getTime() - second.runAt.getTime());
    const wallets = await this.ledger.listWallets(db, business.id);
    const balances = new Map(wallets.map((wallet) => [wallet.currency, wallet.availableMinor]));
    return runs.flatMap((run) => {
      const { currency, amountMinor, feeMinor } = run.schedule;
      const balanceMinor = (balances.get(currency) ?? 0) - amountMinor - feeMinor;
      balances.set(currency, balanceMinor);
      // The sum of many maximal amounts can leave the range of a JSON integer.
      return balanceMinor < 0
        ? [{ ...run, missingMinor: Math.min(-balanceMinor, Number.MAX_SAFE_INTEGER) }]
        : [];
    });
  }

  private checkImminentRuns(): Promise<void> {
    return this.jobs.processClaimedRows(
      () => this.claimImminentSchedules(),
      BATCH_SIZE,
      (schedule) => this.notifyOfShortfall(schedule),
    );
  }

  /** Moving `nextForecastAt` claims the rows, and repeats the check in case the balance falls. */
  private claimImminentSchedules(): Promise<ScheduleRow[]> {
    const { db } = this.database;
    const now = this.clock.now();
    const dueIds = db
      .select({ id: schedules.id })
      .from(schedules)
      .where(and(eq(schedules.status, 'active'), lte(schedules.nextForecastAt, now)))
      .limit(BATCH_SIZE)
      .for('no key update', { skipLocked: true });
    return db
      .update(schedules)
      .set({ nextForecastAt: addHours(now, RECHECK_HOURS) })
      .where(inArray(schedules.id, dueIds))
      .returning();
  }

  private async notifyOfShortfall(schedule: ScheduleRow): Promise<void> {
    const creator = await findCreator(this.database.db, schedule);
    const runs = creator
      ? await this.listUncoveredRuns(creator.business, SHORTFALL_NOTICE_HOURS)
      : [];
    const run = runs.find(
      (candidate) => candidate.schedule.id === schedule.id && candidate.runAt > this.clock.now(),
    );
    if (!run) {
      return;
    }
    await this.database.runInTransaction((tx) =>
      this.notifier.notifyMembers(tx, {
        businessId: schedule.businessId,
        audience: { permission: 'balance.view' },
        category: 'transfers',
        title: `You may be ${formatAmount(run.missingMinor, schedule.currency)} short`,
        body: `${describeTerms(schedule)} is due on ${formatLocalDate(run.date)} at ${schedule.localTime}. Add money before then.`,
        subject: { type: 'schedule', id: schedule.id },
        deduplicationKey: `shortfall:${schedule.id}:${run.date}`,
      }),
    );
  }
}
