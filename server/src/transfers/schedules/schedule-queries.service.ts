import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, inArray, notInArray, type SQL } from 'drizzle-orm';
import type { Member } from '../../common/caller.js';
import { Clock } from '../../common/clock.js';
import { selectMemberName } from '../../common/member-name.js';
import { Problem } from '../../common/problem.js';
import { Database } from '../../database/database.js';
import { Keyset, type Page, type PageQuery } from '../../database/pagination.js';
import { ApprovalRequestsService } from '../approvals/approval-requests.service.js';
import { getReceivedCurrency } from '../destination.js';
import { presentTerms } from '../terms.js';
import { transfers } from '../transfers.tables.js';
import { listNextRuns, planRuns } from '../../common/recurrence-timing.js';
import type {
  Preview,
  PreviewRequest,
  Run,
  Schedule,
  ScheduleQuery,
  ScheduleSummary,
} from './schedules.schemas.js';
import { OPEN_SCHEDULE_STATUSES, schedules, type ScheduleRow } from './schedules.tables.js';

const SOONEST_FIRST = new Keyset(schedules.nextRunAt, schedules.id, 'ascending');
const LAST_CHANGED_FIRST = new Keyset(schedules.statusChangedAt, schedules.id, 'descending');
const NEWEST_RUN_FIRST = new Keyset(transfers.createdAt, transfers.id, 'descending');

const VIEWS: Record<ScheduleQuery['view'], { condition: SQL; keyset: Keyset }> = {
  upcoming: {
    condition: inArray(schedules.status, ['active', 'pending_approval']),
    keyset: SOONEST_FIRST,
  },
  paused: { condition: eq(schedules.status, 'paused'), keyset: LAST_CHANGED_FIRST },
  ended: {
    condition: notInArray(schedules.status, [...OPEN_SCHEDULE_STATUSES]),
    keyset: LAST_CHANGED_FIRST,
  },
};

function presentSummary(row: ScheduleRow): ScheduleSummary {
  return {
    ...row,
    ...presentTerms(row),
    receivedCurrency: getReceivedCurrency(row.destination, row.currency),
  };
}

@Injectable()
export class ScheduleQueriesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly approvalRequests: ApprovalRequestsService,
  ) {}

  async listSchedules(
    member: Member,
    { view, cursor, limit }: ScheduleQuery,
  ): Promise<Page<ScheduleSummary>> {
    const { condition, keyset } = VIEWS[view];
    const rows = await this.database.db
      .select()
      .from(schedules)
      .where(
        and(eq(schedules.businessId, member.business.id), condition, keyset.startAfter(cursor)),
      )
      .orderBy(...keyset.orderBy)
      .limit(limit + 1);
    // Only the upcoming view has rows with `nextRunAt`.
    return keyset.createPage(
      rows.map(presentSummary),
      limit,
      (item) => item.nextRunAt ?? item.statusChangedAt,
    );
  }

  async getSchedule(member: Member, scheduleId: string): Promise<Schedule> {
    const row = await this.requireRow(member, scheduleId);
    return {
      ...presentSummary(row),
      createdByName: row.createdByName,
      nextRuns: row.nextRunAt ? listNextRuns(row, member.business.timeZone, this.clock.now()) : [],
      approval: row.approvalId
        ? await this.approvalRequests.getApproval(member, row.approvalId)
        : null,
    };
  }

  async listRuns(
    member: Member,
    scheduleId: string,
    { cursor, limit }: PageQuery,
  ): Promise<Page<Run>> {
    await this.requireRow(member, scheduleId);
    const rows = await this.database.db
      .select()
      .from(transfers)
      .where(and(eq(transfers.scheduleId, scheduleId), NEWEST_RUN_FIRST.startAfter(cursor)))
      .orderBy(...NEWEST_RUN_FIRST.orderBy)
      .limit(limit + 1);
    return NEWEST_RUN_FIRST.createPage(rows, limit, (row) => row.createdAt);
  }

  async previewRuns(
    member: Member,
    { scheduleId, ...recurrence }: PreviewRequest,
  ): Promise<Preview> {
    const current = scheduleId ? await this.requireRow(member, scheduleId) : undefined;
    return { nextRuns: planRuns(recurrence, member.business.timeZone, this.clock.now(), current) };
  }

  private async requireRow(
    member: Member,
    scheduleId: string,
  ): Promise<ScheduleRow & { createdByName: string }> {
    const [row] = await this.database.db
      .select({
        ...getTableColumns(schedules),
        createdByName: selectMemberName(schedules.createdBy),
      })
      .from(schedules)
      .where(and(eq(schedules.businessId, member.business.id), eq(schedules.id, scheduleId)));
    if (!row) {
      throw Problem.notFound('schedule');
    }
    return row;
  }
}
