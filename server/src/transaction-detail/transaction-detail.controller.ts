import { Controller, Get } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequirePermission,
  Returns,
} from '../common/route.decorators.js';
import { transactionDetailSchema, type TransactionDetail } from './transaction-detail.schemas.js';
import { TransactionDetailService } from './transaction-detail.service.js';

@Controller(`${BUSINESS_PATH}/transactions`)
export class TransactionDetailController {
  constructor(private readonly details: TransactionDetailService) {}

  @Get(':transactionId')
  @RequirePermission('payment.view', 'transaction.view')
  @Returns(transactionDetailSchema)
  getTransaction(
    @CurrentMember() member: Member,
    @IdParam('transactionId') transactionId: string,
  ): Promise<TransactionDetail> {
    return this.details.getTransaction(member, transactionId);
  }
}
