import { Injectable } from '@nestjs/common';
import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Member } from '../../common/caller.js';
import { Clock } from '../../common/clock.js';
import { selectMemberName } from '../../common/member-name.js';
import { Problem } from '../../common/problem.js';
import type { Subject } from '../../common/subject.js';
import { Database, getOnlyRow, type DbTransaction } from '../../database/database.js';
import { Keyset, type Page, type PageQuery } from '../../database/pagination.js';
import { NotifierService } from '../../notifications/notifier.service.js';
import { getTransferKind } from '../destination.js';
import { describeTerms, pickTerms, presentTerms, type Terms } from '../terms.js';
import type { Approval } from './approvals.schemas.js';
import { approvals, type ApprovalRow } from './approvals.tables.js';
import { listApproverIds } from './list-approvers.js';

const LIFETIME_HOURS = 7 * 24;

const EXPIRING_FIRST = new Keyset(approvals.expiresAt, approvals.id, 'ascending');

interface NewRequest extends Pick<
  ApprovalRow,
  'subjectType' | 'subjectId' | 'frequency' | 'createdBy'
> {
  terms: Terms;
  /** Shortens the request's lifetime. */
  deadline?: Date;
}

type NamedApprovalRow = ApprovalRow & Pick<Approval, 'requestedByName' | 'reviewedByName'>;

type Closure = Pick<ApprovalRow, 'status'> &
  Partial<Pick<ApprovalRow, 'reviewedBy' | 'rejectionReason'>>;

export function getApprovalSubject({ subjectType, subjectId }: ApprovalRow): Subject {
  return { type: subjectType, id: subjectId };
}

/** Returns for example `monthly transfer of ₦2,000.00 to Kano Dye Works`. */
export function describeApproval(approval: ApprovalRow): string {
  const noun = getTransferKind(approval.destination);
  const adjective = approval.frequency === 'once' ? 'scheduled' : approval.frequency;
  return [adjective, noun, 'of', describeTerms(approval)].filter(Boolean).join(' ');
}

export function isRequester(member: Member, approval: ApprovalRow): boolean {
  return [approval.createdBy, approval.requestedBy].includes(member.userId);
}

function presentApproval(member: Member, row: NamedApprovalRow): Approval {
  const canReview =
    row.status === 'pending' &&
    member.permissions.includes('transfer.approve') &&
    !isRequester(member, row);
  return { ...row, ...presentTerms(row), subject: getApprovalSubject(row), canReview };
}

/** Stores and reads approval requests. `ApprovalsService` applies the decisions to their subjects. */
@Injectable()
export class ApprovalRequestsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly notifier: NotifierService,
  ) {}

  /** Notifies the possible reviewers, and returns the request's id. */
  async openRequest(
    tx: DbTransaction,
    member: Member,
    { terms, deadline, ...request }: NewRequest,
  ): Promise<string> {
    const businessId = member.business.id;
    const reviewerIds = await listApproverIds(tx, businessId, [request.createdBy, member.userId]);
    if (reviewerIds.length === 0) {
      throw Problem.conflict(
        'no_approver',
        'Nobody else could approve this change. Ask the person who set it up to make it.',
      );
    }
    const now = this.clock.now();
    const lifetimeEnd = addHours(now, LIFETIME_HOURS);
    const rows = await tx
      .insert(approvals)
      .values({
        ...request,
        ...pickTerms(terms),
        businessId,
        status: 'pending',
        requestedBy: member.userId,
        requestedAt: now,
        expiresAt: min([lifetimeEnd, deadline ?? lifetimeEnd]),
      })
      .returning();
    const approval = getOnlyRow(rows);
    await this.notifier.notifyMembers(tx, {
      businessId,
      audience: { userIds: reviewerIds },
      category: 'approvals',
      title: 'Your approval is needed',
      body: `A ${describeApproval(approval)} is waiting for you.`,
      subject: getApprovalSubject(approval),
    });
    return approval.id;
  }

  /** Returns false if the request is no longer pending. Lock the request's subject first. */
  async closeRequest(tx: DbTransaction, approvalId: string, closure: Closure): Promise<boolean> {
    const update = await tx
      .update(approvals)
      .set({ ...closure, closedAt: this.clock.now() })
      .where(and(eq(approvals.id, approvalId), eq(approvals.status, 'pending')));
    return update.rowCount === 1;
  }

  /** Closes the subject's request, if it has a pending one. */
  async withdrawRequest(tx: DbTransaction, approvalId: string | null): Promise<void> {
    if (approvalId) {
      await this.closeRequest(tx, approvalId, { status: 'withdrawn' });
    }
  }

  async listPendingApprovals(
    member: Member,
    { cursor, limit }: PageQuery,
  ): Promise<Page<Approval>> {
    const isInPage = and(eq(approvals.status, 'pending'), EXPIRING_FIRST.startAfter(cursor));
    const rows = await this.selectRows(member, isInPage, limit + 1);
    const items = rows.map((row) => presentApproval(member, row));
    return EXPIRING_FIRST.createPage(items, limit, (item) => item.expiresAt);
  }

  async getApproval(member: Member, approvalId: string): Promise<Approval> {
    return presentApproval(member, await this.requireRow(member, approvalId));
  }

  async requireRow(member: Member, approvalId: string): Promise<NamedApprovalRow> {
    const [row] = await this.selectRows(member, eq(approvals.id, approvalId), 1);
    if (!row) {
      throw Problem.notFound('request');
    }
    return row;
  }

  private selectRows(
    member: Member,
    condition: SQL | undefined,
    limit: number,
  ): Promise<NamedApprovalRow[]> {
    return this.database.db
      .select({
        ...getTableColumns(approvals),
        requestedByName: selectMemberName(approvals.requestedBy),
        reviewedByName: selectMemberName<string | null>(approvals.reviewedBy),
      })
      .from(approvals)
      .where(and(eq(approvals.businessId, member.business.id), condition))
      .orderBy(...EXPIRING_FIRST.orderBy)
      .limit(limit);
  }
}
