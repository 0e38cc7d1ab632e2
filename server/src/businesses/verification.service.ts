import { Injectable } from '@nestjs/common';
import { AuditService, type AuditActor } from '../audit/audit.service.js';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { Database, type DbTransaction } from '../database/database.js';
import { NotifierService } from '../notifications/notifier.service.js';
import { lockBusiness, updateBusinessRow } from './business-queries.js';
import type { BusinessRow } from './businesses.tables.js';
import {
  getVerificationState,
  listMissingFields,
  type VerificationState,
} from './verification-state.js';

interface VerificationChange {
  columns: Partial<BusinessRow>;
  action: string;
  summary: string;
  notification?: { title: string; body: string };
}

const STATE_DESCRIPTIONS: Record<VerificationState, string> = {
  not_submitted: 'This business hasn’t submitted its details.',
  in_review: 'This business is already in review.',
  verified: 'This business is already verified.',
  rejected: 'This business was rejected and hasn’t submitted its details again.',
};

function assertState(business: BusinessRow, allowedStates: VerificationState[]): void {
  const state = getVerificationState(business);
  if (!allowedStates.includes(state)) {
    throw Problem.conflict(`verification_${state}`, STATE_DESCRIPTIONS[state]);
  }
}

@Injectable()
export class VerificationService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly notifier: NotifierService,
  ) {}

  submitForReview(actor: AuditActor): Promise<BusinessRow> {
    return this.database.runInTransaction(async (tx) => {
      const business = await lockBusiness(tx, actor.business.id);
      assertState(business, ['not_submitted', 'rejected']);
      if (listMissingFields(business).length > 0) {
        throw Problem.conflict('details_incomplete', 'Complete your business details first.');
      }
      return this.applyChange(tx, actor, {
        columns: {
          kycStatus: 'pending',
          kycSubmittedAt: this.clock.now(),
          kycRejectionReason: null,
        },
        action: 'verification.submitted',
        summary: 'Submitted the business for verification',
      });
    });
  }

  /** Ends a review or an approval of legal details that `member` has just changed. */
  async resetVerification(tx: DbTransaction, member: Member, business: BusinessRow): Promise<void> {
    const state = getVerificationState(business);
    if (state === 'in_review' || state === 'verified') {
      await this.applyChange(tx, member, {
        columns: { kycStatus: 'pending', kycSubmittedAt: null },
        action: 'verification.reset',
        summary: 'Reset verification by changing the legal details',
        notification: {
          title: 'Your business needs verifying again',
          body: 'Its legal details changed. Submit them for review in the app.',
        },
      });
    }
  }

  verifyBusiness(businessId: string): Promise<BusinessRow> {
    return this.applyDecision(businessId, ['in_review'], {
      columns: { kycStatus: 'verified' },
      action: 'verification.approved',
      summary: 'Verified the business',
      notification: {
        title: 'Your business is verified',
        body: 'We’ve checked and approved your business details.',
      },
    });
  }

  /** Also withdraws an earlier approval. Members with `business.manage` see `reason`. */
  rejectBusiness(businessId: string, reason: string): Promise<BusinessRow> {
    return this.applyDecision(businessId, ['in_review', 'verified'], {
      columns: { kycStatus: 'rejected', kycRejectionReason: reason },
      action: 'verification.rejected',
      summary: 'Rejected the verification',
      // `reason` may name a member, so it stays out of the notification.
      notification: {
        title: 'We couldn’t verify your business',
        body: 'Open Verification in the app to see why, then submit your details again.',
      },
    });
  }

  setAgentStatus(businessId: string, isAgent: boolean): Promise<BusinessRow> {
    return this.database.runInTransaction(async (tx) => {
      const business = await lockBusiness(tx, businessId);
      if (business.isAgent === isAgent) {
        return business;
      }
      return this.applyChange(
        tx,
        { userId: null, business },
        {
          columns: { isAgent },
          action: isAgent ? 'agent.marked' : 'agent.unmarked',
          summary: isAgent ? 'Made the business an agent' : 'Ended the business’s agent status',
        },
      );
    });
  }

  private applyDecision(
    businessId: string,
    allowedStates: VerificationState[],
    change: VerificationChange,
  ): Promise<BusinessRow> {
    return this.database.runInTransaction(async (tx) => {
      const business = await lockBusiness(tx, businessId);
      assertState(business, allowedStates);
      return this.applyChange(tx, { userId: null, business }, change);
    });
  }

  private async applyChange(
    tx: DbTransaction,
    actor: AuditActor,
    { columns, action, summary, notification }: VerificationChange,
  ): Promise<BusinessRow> {
    const businessId = actor.business.id;
    const subject = { type: 'verification', id: businessId } as const;
    await this.audit.recordEvent(tx, actor, { category: 'settings', action, summary, subject });
    if (notification) {
      await this.notifier.notifyMembers(tx, {
        ...notification,
        businessId,
        audience: { permission: 'business.manage', exceptUserId: actor.userId ?? undefined },
        category: 'business',
        subject,
      });
    }
    return updateBusinessRow(tx, businessId, columns);
  }
}
