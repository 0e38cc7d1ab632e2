import { Injectable } from '@nestjs/common';
import { and, eq, lte } from 'drizzle-orm';
import { AuditService } from '../../audit/audit.service.js';
import type { Member } from '../../common/caller.js';
import { Clock } from '../../common/clock.js';
import { Problem } from '../../common/problem.js';
import { Database, type DbTransaction } from '../../database/database.js';
import { IdempotencyService } from '../../idempotency/idempotency.service.js';
import type { IdempotentRequest } from '../../idempotency/idempotent-request.js';
import { JobsService } from '../../jobs/jobs.service.js';
import { NotifierService } from '../../notifications/notifier.service.js';
import { PinService } from '../../users/pin.service.js';
import type { Quote, QuoteConfirmation } from '../quotes/quotes.schemas.js';
import { QuotesService } from '../quotes/quotes.service.js';
import { SchedulesService } from '../schedules/schedules.service.js';
import type { PricedTerms } from '../terms.js';
import { TransfersService } from '../transfers.service.js';
import {
  ApprovalRequestsService,
  describeApproval,
  getApprovalSubject,
  isRequester,
} from './approval-requests.service.js';
import type { Approval, Rejection } from './approvals.schemas.js';
import { approvals, type ApprovalRow } from './approvals.tables.js';

const EXPIRY_BATCH_SIZE = 1000;

/** The service of a record that can wait for approval. */
interface SubjectService {
  lockRow(tx: DbTransaction, businessId: string, id: string): Promise<unknown>;
  applyApproval(tx: DbTransaction, approver: Member, id: string, terms: PricedTerms): Promise<void>;
  applyRefusal(
    tx: DbTransaction,
    businessId: string,
    id: string,
    status: 'rejected' | 'expired',
  ): Promise<void>;
}

function createClosedProblem(): Problem {
  return Problem.conflict(
    'approval_closed',
    'This request was already decided, changed or has expired.',
  );
}

@Injectable()
export class ApprovalsService {
  private readonly subjects: Record<ApprovalRow['subjectType'], SubjectService>;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly idempotency: IdempotencyService,
    private readonly jobs: JobsService,
    private readonly notifier: NotifierService,
    private readonly pins: PinService,
    private readonly quotes: QuotesService,
    private readonly requests: ApprovalRequestsService,
    transfers: TransfersService,
    schedules: SchedulesService,
  ) {
    this.subjects = { transfer: transfers, schedule: schedules };
    jobs.registerPeriodicTask('expire_approvals', () => this.expireDueRequests());
  }

  async createApprovalQuote(member: Member, approvalId: string): Promise<Quote> {
    const { destination, amountMinor, currency } = await this.requireReviewable(member, approvalId);
    return this.quotes.storeQuote(member, { destination, amountMinor, currency, approvalId });
  }

  async approveRequest(
    member: Member,
    approvalId: string,
    { quoteId, pin }: QuoteConfirmation,
    request: IdempotentRequest,
  ): Promise<Approval> {
    await this.idempotency.runOnce(member.business.id, request, {
      prepare: async () => {
        const approval = await this.requireReviewable(member, approvalId);
        await this.pins.verifyPin(member.userId, pin);
        return approval;
      },
      commit: async (tx, approval) => {
        await this.recordReview(tx, member, approval, 'approved');
        const quote = await this.quotes.consumeQuote(tx, member, quoteId, approvalId);
        await this.subjects[approval.subjectType].applyApproval(
          tx,
          member,
          approval.subjectId,
          quote,
        );
        return getApprovalSubject(approval);
      },
    });
    return this.requests.getApproval(member, approvalId);
  }

  async rejectRequest(
    member: Member,
    approvalId: string,
    { reason }: Rejection,
  ): Promise<Approval> {
    const approval = await this.requireReviewable(member, approvalId);
    await this.database.runInTransaction(async (tx) => {
      await this.recordReview(tx, member, approval, 'rejected', reason);
      await this.subjects[approval.subjectType].applyRefusal(
        tx,
        approval.businessId,
        approval.subjectId,
        'rejected',
      );
    });
    return this.requests.getApproval(member, approvalId);
  }

  private async requireReviewable(member: Member, approvalId: string): Promise<ApprovalRow> {
    const approval = await this.requests.requireRow(member, approvalId);
    if (isRequester(member, approval)) {
      throw new Problem(
        403,
        'own_request',
        'You set this up or last changed it, so someone else must decide.',
      );
    }
    if (approval.status !== 'pending' || approval.expiresAt <= this.clock.now()) {
      throw createClosedProblem();
    }
    return approval;
  }

  private async recordReview(
    tx: DbTransaction,
    member: Member,
    approval: ApprovalRow,
    status: 'approved' | 'rejected',
    rejectionReason?: string,
  ): Promise<void> {
    await this.subjects[approval.subjectType].lockRow(tx, approval.businessId, approval.subjectId);
    const closure = { status, reviewedBy: member.userId, rejectionReason };
    if (!(await this.requests.closeRequest(tx, approval.id, closure))) {
      throw createClosedProblem();
    }
    await this.audit.recordEvent(tx, member, {
      category: 'money',
      action: `${approval.subjectType}.${status}`,
      summary: `${status === 'approved' ? 'Approved' : 'Rejected'} a ${describeApproval(approval)}`,
      subject: getApprovalSubject(approval),
    });
    const outcome = rejectionReason ? `was rejected: “${rejectionReason}”` : 'was approved.';
    await this.notifyRequesters(tx, approval, `Request ${status}`, outcome);
  }

  private async expireDueRequests(): Promise<void> {
    const dueApprovals = await this.database.db
      .select()
      .from(approvals)
      .where(and(eq(approvals.status, 'pending'), lte(approvals.expiresAt, this.clock.now())))
      .orderBy(approvals.expiresAt)
      .limit(EXPIRY_BATCH_SIZE);
    await this.jobs.processEach(dueApprovals, (approval) =>
      this.database.runInTransaction((tx) => this.expireRequest(tx, approval)),
    );
  }

  private async expireRequest(tx: DbTransaction, approval: ApprovalRow): Promise<void> {
    const { businessId, subjectId } = approval;
    const subjects = this.subjects[approval.subjectType];
    await subjects.lockRow(tx, businessId, subjectId);
    if (await this.requests.closeRequest(tx, approval.id, { status: 'expired' })) {
      await subjects.applyRefusal(tx, businessId, subjectId, 'expired');
      await this.notifyRequesters(
        tx,
        approval,
        'Request expired',
        'wasn’t approved in time, so it won’t be sent.',
      );
    }
  }

  private notifyRequesters(
    tx: DbTransaction,
    approval: ApprovalRow,
    title: string,
    outcome: string,
  ): Promise<void> {
    return this.notifier.notifyMembers(tx, {
      businessId: approval.businessId,
      audience: { userIds: [approval.createdBy, approval.requestedBy] },
      category: 'approvals',
      title,
      body: `Your ${describeApproval(approval)} ${outcome}`,
      subject: getApprovalSubject(approval),
    });
  }
}
