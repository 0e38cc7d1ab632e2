import { Injectable } from '@nestjs/common';
import type { Member } from '../../common/caller.js';
import { Clock } from '../../common/clock.js';
import { Problem } from '../../common/problem.js';
import { createId } from '../../common/random.js';
import type { Subject } from '../../common/subject.js';
import type { DbTransaction } from '../../database/database.js';
import { IdempotencyService } from '../../idempotency/idempotency.service.js';
import type { IdempotentRequest } from '../../idempotency/idempotent-request.js';
import { PinService } from '../../users/pin.service.js';
import { ApprovalPolicyService } from '../approvals/approval-policy.service.js';
import { ApprovalRequestsService } from '../approvals/approval-requests.service.js';
import { listApproverIds } from '../approvals/list-approvers.js';
import { QuotesService } from '../quotes/quotes.service.js';
import { pickTerms, type Terms } from '../terms.js';
import { findCreator } from './find-creator.js';
import { ScheduleQueriesService } from './schedule-queries.service.js';
import {
  buildNextRunColumns,
  matchOpenSchedules,
  requireStatus,
  ScheduleStateService,
} from './schedule-state.service.js';
import { planRuns } from '../../common/recurrence-timing.js';
import type { Schedule, ScheduleInput } from './schedules.schemas.js';
import { OPEN_SCHEDULE_STATUSES, schedules, type ScheduleRow } from './schedules.tables.js';

/** Bounds the work of a forecast. */
const MAX_OPEN_SCHEDULE_COUNT = 500;

type Version = Omit<
  ScheduleRow,
  'businessId' | 'pauseReason' | 'lastRunDate' | 'createdAt' | 'statusChangedAt'
>;

/** Creates and edits schedules, which takes a quote and the PIN. */
@Injectable()
export class ScheduleEditingService {
  constructor(
    private readonly clock: Clock,
    private readonly approvalRequests: ApprovalRequestsService,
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
      return this.state.recordAction(tx, member, version, 'created');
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
      const current = await this.state.lockRow(tx, member.business.id, scheduleId);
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
      await this.approvalRequests.withdrawRequest(tx, current.approvalId);
      const version = await this.buildVersion(tx, member, input, current);
      await this.state.changeStatus(tx, scheduleId, version.status, version);
      return this.state.recordAction(tx, member, version, 'edited');
    });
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
}
