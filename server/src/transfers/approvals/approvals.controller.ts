import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import type { Member } from '../../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequirePermission,
  Returns,
} from '../../common/route.decorators.js';
import { pageQuerySchema, type Page, type PageQuery } from '../../database/pagination.js';
import { Idempotent, type IdempotentRequest } from '../../idempotency/idempotent-request.js';
import {
  quoteConfirmationSchema,
  quoteSchema,
  type Quote,
  type QuoteConfirmation,
} from '../quotes/quotes.schemas.js';
import { ApprovalPolicyService } from './approval-policy.service.js';
import { ApprovalRequestsService } from './approval-requests.service.js';
import {
  approvalPageSchema,
  approvalPolicyInputSchema,
  approvalPolicySchema,
  approvalSchema,
  rejectionSchema,
  type Approval,
  type ApprovalPolicy,
  type ApprovalPolicyInput,
  type Rejection,
} from './approvals.schemas.js';
import { ApprovalsService } from './approvals.service.js';

@Controller(BUSINESS_PATH)
export class ApprovalsController {
  constructor(
    private readonly approvals: ApprovalsService,
    private readonly requests: ApprovalRequestsService,
    private readonly policy: ApprovalPolicyService,
  ) {}

  @Get('approvals')
  @RequirePermission('transfer.create', 'transfer.approve')
  @Returns(approvalPageSchema)
  listPendingApprovals(
    @CurrentMember() member: Member,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Approval>> {
    return this.requests.listPendingApprovals(member, query);
  }

  @Post('approvals/:approvalId/quotes')
  @RequirePermission('transfer.approve')
  @Returns(quoteSchema)
  createApprovalQuote(
    @CurrentMember() member: Member,
    @IdParam('approvalId') approvalId: string,
  ): Promise<Quote> {
    return this.approvals.createApprovalQuote(member, approvalId);
  }

  @Post('approvals/:approvalId/approve')
  @RequirePermission('transfer.approve')
  @Returns(approvalSchema)
  approveRequest(
    @CurrentMember() member: Member,
    @IdParam('approvalId') approvalId: string,
    @Body({ schema: quoteConfirmationSchema }) body: QuoteConfirmation,
    @Idempotent() request: IdempotentRequest,
  ): Promise<Approval> {
    return this.approvals.approveRequest(member, approvalId, body, request);
  }

  @Post('approvals/:approvalId/reject')
  @RequirePermission('transfer.approve')
  @Returns(approvalSchema)
  rejectRequest(
    @CurrentMember() member: Member,
    @IdParam('approvalId') approvalId: string,
    @Body({ schema: rejectionSchema }) body: Rejection,
  ): Promise<Approval> {
    return this.approvals.rejectRequest(member, approvalId, body);
  }

  @Get('approval-policy')
  @RequirePermission('business.manage')
  @Returns(approvalPolicySchema)
  getApprovalPolicy(@CurrentMember() member: Member): Promise<ApprovalPolicy> {
    return this.policy.getPolicy(member.business.id);
  }

  @Put('approval-policy')
  @RequirePermission('business.manage')
  @Returns(approvalPolicySchema)
  updateApprovalPolicy(
    @CurrentMember() member: Member,
    @Body({ schema: approvalPolicyInputSchema }) body: ApprovalPolicyInput,
  ): Promise<ApprovalPolicy> {
    return this.policy.updatePolicy(member, body);
  }
}
