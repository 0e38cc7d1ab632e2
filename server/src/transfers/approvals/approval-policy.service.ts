import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { AuditService } from '../../audit/audit.service.js';
import type { Member } from '../../common/caller.js';
import { formatAmount } from '../../common/currencies.js';
import { Database, type Executor } from '../../database/database.js';
import { NotifierService } from '../../notifications/notifier.service.js';
import type { Money } from '../../rail/payment-rail.js';
import { PinService } from '../../users/pin.service.js';
import type { ApprovalPolicy, ApprovalPolicyInput } from './approvals.schemas.js';
import { approvalPolicies } from './approvals.tables.js';
import { listApproverIds } from './list-approvers.js';

const MIN_APPROVER_COUNT = 2;

function describePolicy({
  isRequiredForSchedules,
  thresholds,
}: Omit<ApprovalPolicyInput, 'pin'>): string {
  const rules = [
    ...(isRequiredForSchedules ? ['every scheduled transfer'] : []),
    ...thresholds.map(
      ({ amountMinor, currency }) => `amounts from ${formatAmount(amountMinor, currency)}`,
    ),
  ];
  return rules.length > 0
    ? `A second person must approve ${new Intl.ListFormat('en-GB').format(rules)}`
    : 'Approvers can send any amount without a second person';
}

@Injectable()
export class ApprovalPolicyService {
  constructor(
    private readonly database: Database,
    private readonly audit: AuditService,
    private readonly notifier: NotifierService,
    private readonly pins: PinService,
  ) {}

  async getPolicy(
    businessId: string,
    executor: Executor = this.database.db,
  ): Promise<ApprovalPolicy> {
    const [policy] = await executor
      .select()
      .from(approvalPolicies)
      .where(eq(approvalPolicies.businessId, businessId));
    const approverIds = await listApproverIds(executor, businessId);
    return {
      isRequiredForSchedules: false,
      thresholds: [],
      ...policy,
      isInEffect: approverIds.length >= MIN_APPROVER_COUNT,
    };
  }

  /** Tells whether sending `money` now, or scheduling it, makes `member` wait for approval. */
  async getRequirements(
    executor: Executor,
    member: Member,
    money: Money,
  ): Promise<{ transfer: boolean; schedule: boolean }> {
    if (!member.permissions.includes('transfer.approve')) {
      return { transfer: true, schedule: true };
    }
    const policy = await this.getPolicy(member.business.id, executor);
    const isThresholdReached = policy.thresholds.some(
      ({ currency, amountMinor }) =>
        currency === money.currency && money.amountMinor >= amountMinor,
    );
    return {
      transfer: policy.isInEffect && isThresholdReached,
      schedule: policy.isInEffect && (isThresholdReached || policy.isRequiredForSchedules),
    };
  }

  async updatePolicy(
    member: Member,
    { pin, ...policy }: ApprovalPolicyInput,
  ): Promise<ApprovalPolicy> {
    const businessId = member.business.id;
    await this.pins.verifyPin(member.userId, pin);
    await this.database.runInTransaction(async (tx) => {
      await tx
        .insert(approvalPolicies)
        .values({ businessId, ...policy })
        .onConflictDoUpdate({ target: approvalPolicies.businessId, set: policy });
      await this.audit.recordEvent(tx, member, {
        category: 'settings',
        action: 'approval_policy.changed',
        summary: `Changed the approval policy. ${describePolicy(policy)}`,
      });
      // Every owner holds `transfer.approve`.
      await this.notifier.notifyMembers(tx, {
        businessId,
        audience: { permission: 'transfer.approve' },
        category: 'security',
        title: 'The approval policy changed',
        body: `${describePolicy(policy)}. If you didn’t expect this, check the activity log.`,
      });
    });
    return this.getPolicy(businessId);
  }
}
