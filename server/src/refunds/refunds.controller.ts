import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequirePermission,
  Returns,
} from '../common/route.decorators.js';
import { Idempotent, type IdempotentRequest } from '../idempotency/idempotent-request.js';
import { transactionSchema, type Transaction } from '../transactions/transactions.schemas.js';
import {
  newRefundSchema,
  refundPreviewQuerySchema,
  refundPreviewSchema,
  type NewRefund,
  type RefundPreview,
  type RefundPreviewQuery,
} from './refunds.schemas.js';
import { RefundsService } from './refunds.service.js';

@Controller(BUSINESS_PATH)
export class RefundsController {
  constructor(private readonly refunds: RefundsService) {}

  @Get('payments/:paymentId/refund-preview')
  @RequirePermission('refund.create')
  @Returns(refundPreviewSchema)
  previewRefund(
    @CurrentMember() member: Member,
    @IdParam('paymentId') paymentId: string,
    @Query({ schema: refundPreviewQuerySchema }) query: RefundPreviewQuery,
  ): Promise<RefundPreview> {
    return this.refunds.previewRefund(member, paymentId, query.amountMinor);
  }

  @Post('refunds')
  @RequirePermission('refund.create')
  @Returns(transactionSchema)
  createRefund(
    @CurrentMember() member: Member,
    @Idempotent() request: IdempotentRequest,
    @Body({ schema: newRefundSchema }) body: NewRefund,
  ): Promise<Transaction> {
    return this.refunds.createRefund(member, request, body);
  }

  @Post('payments/:paymentId/keep')
  @RequirePermission('refund.create')
  @Returns(transactionSchema)
  keepPayment(
    @CurrentMember() member: Member,
    @IdParam('paymentId') paymentId: string,
  ): Promise<Transaction> {
    return this.refunds.keepPayment(member, paymentId);
  }
}
