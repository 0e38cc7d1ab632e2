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
import {
  depositMethodListSchema,
  depositMethodQuerySchema,
  depositSchema,
  newDepositSchema,
  type Deposit,
  type DepositMethodList,
  type DepositMethodQuery,
  type NewDeposit,
} from './deposits.schemas.js';
import { DepositsService } from './deposits.service.js';

@Controller(BUSINESS_PATH)
export class DepositsController {
  constructor(private readonly deposits: DepositsService) {}

  @Get('deposit-methods')
  @RequirePermission('deposit.create')
  @Returns(depositMethodListSchema)
  listDepositMethods(
    @Query({ schema: depositMethodQuerySchema }) query: DepositMethodQuery,
  ): DepositMethodList {
    return { items: this.deposits.listMethods(query.currency) };
  }

  @Post('deposits')
  @RequirePermission('deposit.create')
  @Returns(depositSchema)
  createDeposit(
    @CurrentMember() member: Member,
    @Idempotent() request: IdempotentRequest,
    @Body({ schema: newDepositSchema }) body: NewDeposit,
  ): Promise<Deposit> {
    return this.deposits.createDeposit(member, request, body);
  }

  @Get('deposits/:depositId')
  @RequirePermission('deposit.create')
  @Returns(depositSchema)
  getDeposit(
    @CurrentMember() member: Member,
    @IdParam('depositId') depositId: string,
  ): Promise<Deposit> {
    return this.deposits.getDeposit(member, depositId);
  }

  @Post('deposits/:depositId/cancel')
  @RequirePermission('deposit.create')
  @Returns(depositSchema)
  cancelDeposit(
    @CurrentMember() member: Member,
    @IdParam('depositId') depositId: string,
  ): Promise<Deposit> {
    return this.deposits.cancelDeposit(member, depositId);
  }
}
