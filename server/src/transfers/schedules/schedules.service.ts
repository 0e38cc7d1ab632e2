import { Injectable } from '@nestjs/common';
import type { Member } from '../../common/caller.js';
import { Clock } from '../../common/clock.js';
import { Problem } from '../../common/problem.js';
import { Database, type DbTransaction } from '../../database/database.js';
import { ApprovalRequestsService } from '../approvals/approval-requests.service.js';
import { pickTerms, type Terms } from '../terms.js';
import { findCreator } from './find-creator.js';
import { ScheduleQueriesService } from './schedule-queries.service.js';
import {
  buildNextRunColumns,
  matchOpenSchedules,
  requireStatus,
  ScheduleStateService,
  type ScheduleAction,
} from './schedule-state.service.js';
import { listNextRuns } from '../../common/recurrence-timing.js';
import type { Schedule } from './schedules.schemas.js';
import { OPEN_SCHEDULE_STATUSES, schedules, type ScheduleRow } from './schedules.tables.js';

@Injectable()
export class SchedulesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly approvalRequests: ApprovalRequestsService,
    private readonly queries: ScheduleQueriesService,
    private readonly state: ScheduleStateService,
  ) {}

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
    await this.approvalRequests.withdrawRequest(tx, schedule.approvalId);
    await this.state.changeStatus(tx, schedule.id, 'cancelled');
  }

  private async changeSchedule(
    member: Member,
    scheduleId: string,
    action: ScheduleAction,
    applyChange: (tx: DbTransaction, schedule: ScheduleRow) => Promise<void>,
  ): Promise<Schedule> {
    await this.database.runInTransaction(async (tx) => {
      const schedule = await this.lockRow(tx, member.business.id, scheduleId);
      await applyChange(tx, schedule);
      await this.state.recordAction(tx, member, schedule, action);
    });
    return this.queries.getSchedule(member, scheduleId);
  }
}
