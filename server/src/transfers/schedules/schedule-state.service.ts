import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns/subHours';
import { and, eq, inArray, isNotNull, type SQL } from 'drizzle-orm';
import { AuditService } from '../../audit/audit.service.js';
import { BusinessDetailsService } from '../../businesses/business-details.service.js';
import type { Member } from '../../common/caller.js';
import { Clock } from '../../common/clock.js';
import { Problem } from '../../common/problem.js';
import { getRunTime, type Occurrence } from '../../common/recurrence.js';
import type { Subject } from '../../common/subject.js';
import type { DbTransaction } from '../../database/database.js';
import { NotifierService, type Audience } from '../../notifications/notifier.service.js';
import { describeTerms, type Terms } from '../terms.js';
import {
  OPEN_SCHEDULE_STATUSES,
  schedules,
  type ScheduleRow,
  type ScheduleStatus,
} from './schedules.tables.js';

const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

export const SHORTFALL_NOTICE_HOURS = 24;

const AUDIT_VERBS = {
  created: 'Created',
  edited: 'Edited',
  paused: 'Paused',
  resumed: 'Resumed',
  cancelled: 'Cancelled',
};

export type ScheduleAction = keyof typeof AUDIT_VERBS;

type NextRunColumns = Pick<ScheduleRow, 'nextRunDate' | 'nextRunAt' | 'nextForecastAt'>;

export function buildNextRunColumns(nextRun: Occurrence | null): NextRunColumns {
  return {
    nextRunDate: nextRun?.date ?? null,
    nextRunAt: nextRun?.runAt ?? null,
    nextForecastAt: nextRun && subHours(nextRun.runAt, SHORTFALL_NOTICE_HOURS),
  };
}

export function matchOpenSchedules(businessId: string): SQL | undefined {
  return and(
    eq(schedules.businessId, businessId),
    inArray(schedules.status, OPEN_SCHEDULE_STATUSES),
  );
}

export function requireStatus(
  schedule: ScheduleRow,
  allowedStatuses: readonly ScheduleStatus[],
  detail: string,
): void {
  if (!allowedStatuses.includes(schedule.status)) {
    throw Problem.conflict('invalid_schedule_status', detail);
  }
}

/** Status changes that members' requests and runs share. */
@Injectable()
export class ScheduleStateService {
  constructor(
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly notifier: NotifierService,
    businessDetails: BusinessDetailsService,
  ) {
    businessDetails.registerTimeZoneListener((tx, businessId, timeZone) =>
      this.moveNextRuns(tx, businessId, timeZone),
    );
  }

  async lockRow(tx: DbTransaction, businessId: string, scheduleId: string): Promise<ScheduleRow> {
    const [schedule] = await tx
      .select()
      .from(schedules)
      .where(and(eq(schedules.businessId, businessId), eq(schedules.id, scheduleId)))
      .for('no key update');
    if (!schedule) {
      throw Problem.notFound('schedule');
    }
    return schedule;
  }

  /** Clears the next run and the pause reason, unless `changes` sets them. */
  async changeStatus(
    tx: DbTransaction,
    scheduleId: string,
    status: ScheduleStatus,
    changes: Partial<ScheduleRow> = {},
  ): Promise<void> {
    await tx
      .update(schedules)
      .set({
        ...buildNextRunColumns(null),
        pauseReason: null,
        ...changes,
        status,
        statusChangedAt: this.clock.now(),
      })
      .where(eq(schedules.id, scheduleId));
  }

  async recordAction(
    tx: DbTransaction,
    member: Member,
    schedule: Terms & { id: string },
    action: ScheduleAction,
  ): Promise<Subject> {
    const subject: Subject = { type: 'schedule', id: schedule.id };
    await this.audit.recordEvent(tx, member, {
      category: 'money',
      action: `schedule.${action}`,
      summary: `${AUDIT_VERBS[action]} the schedule of ${describeTerms(schedule)}`,
      subject,
    });
    return subject;
  }

  async recordRunOutcome(
    tx: DbTransaction,
    businessId: string,
    scheduleId: string,
    isSuccess: boolean,
  ): Promise<void> {
    const schedule = await this.lockRow(tx, businessId, scheduleId);
    const consecutiveFailureCount = isSuccess ? 0 : schedule.consecutiveFailureCount + 1;
    await tx.update(schedules).set({ consecutiveFailureCount }).where(eq(schedules.id, scheduleId));
    if (!isSuccess && schedule.frequency === 'once' && schedule.status === 'completed') {
      await this.changeStatus(tx, scheduleId, 'failed');
    }
    if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT && schedule.status === 'active') {
      await this.pauseAutomatically(tx, schedule, 'repeated_failures');
    }
  }

  async pauseAutomatically(
    tx: DbTransaction,
    schedule: ScheduleRow,
    pauseReason: 'repeated_failures' | 'permission_lost',
  ): Promise<void> {
    const { id, businessId, createdBy } = schedule;
    const [audience, cause]: [Audience, string] =
      pauseReason === 'repeated_failures'
        ? [{ userIds: [createdBy] }, `${MAX_CONSECUTIVE_FAILURE_COUNT} runs in a row failed`]
        : [{ permission: 'owner.manage' }, 'the person who set it up can no longer send money'];
    const subject = { type: 'schedule', id } as const;
    await this.changeStatus(tx, id, 'paused', { pauseReason });
    await this.audit.recordEvent(
      tx,
      { userId: null, business: { id: businessId } },
      {
        category: 'money',
        action: 'schedule.paused',
        summary: `Paused the schedule of ${describeTerms(schedule)}, because ${cause}`,
        subject,
      },
    );
    await this.notifier.notifyMembers(tx, {
      businessId,
      audience,
      category: 'transfers',
      title: 'Scheduled transfer paused',
      body: `We paused ${describeTerms(schedule)}, because ${cause}. Open it to start it again.`,
      subject,
    });
  }

  /** Keeps each next run's date and local time in the new `timeZone`. */
  private async moveNextRuns(
    tx: DbTransaction,
    businessId: string,
    timeZone: string,
  ): Promise<void> {
    const upcomingSchedules = await tx
      .select()
      .from(schedules)
      .where(and(eq(schedules.businessId, businessId), isNotNull(schedules.nextRunAt)))
      .for('no key update');
    for (const schedule of upcomingSchedules) {
      const date = schedule.nextRunDate ?? schedule.startDate;
      const nextRun = { date, runAt: getRunTime(schedule, timeZone, date) };
      await tx
        .update(schedules)
        .set(buildNextRunColumns(nextRun))
        .where(eq(schedules.id, schedule.id));
    }
  }
}
