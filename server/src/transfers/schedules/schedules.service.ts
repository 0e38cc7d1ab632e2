import { Injectable } from '@nestjs/common';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { AuditService } from '../../audit/audit.service.js';
import type { Member } from '../../common/caller.js';
import { Clock } from '../../common/clock.js';
import { Problem } from '../../common/problem.js';
import { createId } from '../../common/random.js';
import type { Subject } from '../../common/subject.js';
import { Database, type DbTransaction } from '../../database/database.js';
import { IdempotencyService } from '../../idempotency/idempotency.service.js';
import type { IdempotentRequest } from '../../idempotency/idempotent-request.js';
import { PinService } from '../../users/pin.service.js';
import { ApprovalPolicyService } from '../approvals/approval-policy.service.js';
import { ApprovalRequestsService } from '../approvals/approval-requests.service.js';
import { listApproverIds } from '../approvals/list-approvers.js';
import { QuotesService } from '../quotes/quotes.service.js';
import { describeTerms, pickTerms, type Terms } from '../terms.js';
import { findCreator } from './find-creator.js';
import { ScheduleQueriesService } from './schedule-queries.service.js';
import { buildNextRunColumns, ScheduleStateService } from './schedule-state.service.js';
import { listNextRuns, planRuns } from './schedule-timing.js';
import type { Schedule, ScheduleInput } from './schedules.schemas.js';
import {
  OPEN_SCHEDULE_STATUSES,
  schedules,
  type ScheduleRow,
  type ScheduleStatus,
} from './schedules.tables.js';

/** Bounds the work of a forecast. */
const MAX_OPEN_SCHEDULE_COUNT = 500;

const AUDIT_VERBS = {
  created: 'Created',
  edited: 'Edited',
  paused: 'Paused',
  resumed: 'Resumed',
  cancelled: 'Cancelled',
};

type Version = Omit<
  ScheduleRow,
  'businessId' | 'pauseReason' | 'lastRunDate' | 'createdAt' | 'statusChangedAt'
>;

function matchOpenSchedules(businessId: string): SQL | undefined {
  return and(
    eq(schedules.businessId, businessId),
    inArray(schedules.status, OPEN_SCHEDULE_STATUSES),
  );
}

function requireStatus(
  schedule: ScheduleRow,
  allowedStatuses: readonly ScheduleStatus[],
  detail: string,
): void {
  if (!allowedStatuses.includes(schedule.status)) {
    throw Problem.conflict('invalid_schedule_status', detail);
  }
}

@Injectable()
export class SchedulesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly approvalRequests: ApprovalRequestsService,
    private readonly audit: AuditService,
    private readonly idempotency: IdempotencyService,
    private readonly pins: PinService,
    private readonly policy: ApprovalPolicyService,
    private readonly queries: ScheduleQueriesService,
    private readonly quotes: QuotesService,
    private readonly state: ScheduleStateService,
  ) {}

  createSchedule(
    member: Member,
    input: ScheduleInput,
    request: IdempotentRequest,
  ): Promise<Schedule> {
    const businessId = member.business.id;
    return this.saveOnce(member, input.pin, request, async (tx) => {
      if ((await tx.$count(schedules, matchOpenSchedules(businessId))) >= MAX_OPEN_SCHEDULE_COUNT) {
        throw Problem.conflict(
          'too_many_schedules',
          `You can have ${MAX_OPEN_SCHEDULE_COUNT} scheduled transfers. Cancel one first.`,
        );
      }
      const version = await this.buildVersion(tx, member, input);
      const now = this.clock.now();
      await tx
        .insert(schedules)
        .values({ ...version, businessId, createdAt: now, statusChangedAt: now });
      return this.recordAction(tx, member, version, 'created');
    });
  }

  /** Replaces the terms and the timing. A paused schedule starts again. */
  updateSchedule(
    member: Member,
    scheduleId: string,
    input: ScheduleInput,
    request: IdempotentRequest,
  ): Promise<Schedule> {
    return this.saveOnce(member, input.pin, request, async (tx) => {
      const current = await this.lockRow(tx, member.business.id, scheduleId);
      requireStatus(
        current,
        OPEN_SCHEDULE_STATUSES,
        'This schedule has ended, so it can’t be changed.',
      );
      if (
        current.status === 'active' &&
        current.nextRunAt &&
        current.nextRunAt <= this.clock.now()
      ) {
        throw Problem.conflict(
          'schedule_running',
          'This transfer is being sent right now. Try again in a minute.',
        );
      }
      await this.withdrawRequest(tx, current);
      const version = await this.buildVersion(tx, member, input, current);
      await this.state.changeStatus(tx, scheduleId, version.status, version);
      return this.recordAction(tx, member, version, 'edited');
    });
  }

  pauseSchedule(member: Member, scheduleId: string): Promise<Schedule> {
    return this.changeSchedule(member, scheduleId, 'paused', async (tx, schedule) => {
      requireStatus(schedule, ['active'], 'Only a running schedule can be paused.');
      await this.state.changeStatus(tx, scheduleId, 'paused', { pauseReason: 'manual' });
    });
  }

  resumeSchedule(member: Member, scheduleId: string): Promise<Schedule> {
    return this.changeSchedule(member, scheduleId, 'resumed', async (tx, schedule) => {
      requireStatus(schedule, ['paused'], 'This schedule isn’t paused.');
      if (!(await findCreator(tx, schedule))) {
        throw Problem.conflict(
          'creator_not_permitted',
          'The person who set this up can no longer send money. Edit it to take it over.',
        );
      }
      await this.activateSchedule(tx, member, schedule);
    });
  }

  cancelSchedule(member: Member, scheduleId: string): Promise<Schedule> {
    return this.changeSchedule(member, scheduleId, 'cancelled', async (tx, schedule) => {
      requireStatus(schedule, OPEN_SCHEDULE_STATUSES, 'This schedule has already ended.');
      await this.markCancelled(tx, schedule);
    });
  }

  /** For the deletion of a business. */
  async cancelAllSchedules(tx: DbTransaction, businessId: string): Promise<void> {
    const openSchedules = await tx
      .select()
      .from(schedules)
      .where(matchOpenSchedules(businessId))
      .for('no key update');
    for (const schedule of openSchedules) {
      await this.markCancelled(tx, schedule);
    }
  }

  lockRow(tx: DbTransaction, businessId: string, scheduleId: string): Promise<ScheduleRow> {
    return this.state.lockRow(tx, businessId, scheduleId);
  }

  /** Fixes the fee at `terms`, the quote that the approver saw. */
  async applyApproval(
    tx: DbTransaction,
    approver: Member,
    scheduleId: string,
    terms: Terms,
  ): Promise<void> {
    const schedule = await this.lockRow(tx, approver.business.id, scheduleId);
    await this.activateSchedule(tx, approver, { ...schedule, ...pickTerms(terms) });
  }

  applyRefusal(
    tx: DbTransaction,
    _businessId: string,
    scheduleId: string,
    status: 'rejected' | 'expired',
  ): Promise<void> {
    return this.state.changeStatus(tx, scheduleId, status);
  }

  /** Consumes the quote, and opens an approval request if the version needs one. */
  private async buildVersion(
    tx: DbTransaction,
    member: Member,
    input: ScheduleInput,
    current?: ScheduleRow,
  ): Promise<Version> {
    const { quoteId, note, frequency, startDate, localTime } = input;
    const recurrence = {
      frequency,
      startDate,
      localTime,
      endDate: frequency === 'once' ? null : input.endDate,
    };
    const [firstRun, secondRun] = planRuns(
      recurrence,
      member.business.timeZone,
      this.clock.now(),
      current,
    );
    const quote = await this.quotes.consumeQuote(tx, member, quoteId);
    if (!quote.recipientId) {
      throw Problem.invalidField('quoteId', 'A withdrawal can’t be scheduled.');
    }
    const id = current?.id ?? createId();
    // An editor takes over a schedule whose creator has lost the permission.
    const createdBy =
      current && (await findCreator(tx, current)) ? current.createdBy : member.userId;
    const approvalId = (await this.isApprovalRequired(tx, member, quote, createdBy, current))
      ? await this.approvalRequests.openRequest(tx, member, {
          subjectType: 'schedule',
          subjectId: id,
          frequency,
          terms: quote,
          createdBy,
          deadline: secondRun ? undefined : firstRun.runAt,
        })
      : null;
    return {
      ...pickTerms(quote),
      ...recurrence,
      ...buildNextRunColumns(firstRun),
      id,
      status: approvalId ? 'pending_approval' : 'active',
      recipientId: quote.recipientId,
      note,
      consecutiveFailureCount: 0,
      approvalId,
      createdBy,
    };
  }

  /** Beyond the policy, editing a schedule that needed approval needs it again if anyone can give it. */
  private async isApprovalRequired(
    tx: DbTransaction,
    member: Member,
    terms: Terms,
    createdBy: string,
    current?: ScheduleRow,
  ): Promise<boolean> {
    if ((await this.policy.getRequirements(tx, member, terms)).schedule) {
      return true;
    }
    return (
      Boolean(current?.approvalId) &&
      (await listApproverIds(tx, member.business.id, [createdBy, member.userId])).length > 0
    );
  }

  private async activateSchedule(
    tx: DbTransaction,
    member: Member,
    schedule: ScheduleRow,
  ): Promise<void> {
    const [nextRun] = listNextRuns(schedule, member.business.timeZone, this.clock.now());
    if (!nextRun) {
      throw Problem.conflict(
        'no_run_left',
        'Its last date has passed. Edit it to choose a new one.',
      );
    }
    await this.state.changeStatus(tx, schedule.id, 'active', {
      ...pickTerms(schedule),
      ...buildNextRunColumns(nextRun),
      consecutiveFailureCount: 0,
    });
  }

  private async markCancelled(tx: DbTransaction, schedule: ScheduleRow): Promise<void> {
    await this.withdrawRequest(tx, schedule);
    await this.state.changeStatus(tx, schedule.id, 'cancelled');
  }

  private async withdrawRequest(tx: DbTransaction, { approvalId }: ScheduleRow): Promise<void> {
    if (approvalId) {
      await this.approvalRequests.closeRequest(tx, approvalId, { status: 'withdrawn' });
    }
  }

  private async saveOnce(
    member: Member,
    pin: string,
    request: IdempotentRequest,
    commit: (tx: DbTransaction) => Promise<Subject>,
  ): Promise<Schedule> {
    const prepare = (): Promise<void> => this.pins.verifyPin(member.userId, pin);
    const subject = await this.idempotency.runOnce(member.business.id, request, {
      prepare,
      commit,
    });
    return this.queries.getSchedule(member, subject.id);
  }

  private async changeSchedule(
    member: Member,
    scheduleId: string,
    action: keyof typeof AUDIT_VERBS,
    applyChange: (tx: DbTransaction, schedule: ScheduleRow) => Promise<void>,
  ): Promise<Schedule> {
    await this.database.runInTransaction(async (tx) => {
      const schedule = await this.lockRow(tx, member.business.id, scheduleId);
      await applyChange(tx, schedule);
      await this.recordAction(tx, member, schedule, action);
    });
    return this.queries.getSchedule(member, scheduleId);
  }

  private async recordAction(
    tx: DbTransaction,
    member: Member,
    schedule: Version,
    action: keyof typeof AUDIT_VERBS,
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
}
