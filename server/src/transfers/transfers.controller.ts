import { Body, Controller, Get, Post } from '@nestjs/common';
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
  newTransferSchema,
  transferSchema,
  type NewTransfer,
  type Transfer,
} from './transfers.schemas.js';
import { TransfersService } from './transfers.service.js';

@Controller(`${BUSINESS_PATH}/transfers`)
export class TransfersController {
  constructor(private readonly transfers: TransfersService) {}

  @Post()
  @RequirePermission('transfer.create')
  @Returns(transferSchema)
  createTransfer(
    @CurrentMember() member: Member,
    @Body({ schema: newTransferSchema }) body: NewTransfer,
    @Idempotent() request: IdempotentRequest,
  ): Promise<Transfer> {
    return this.transfers.createTransfer(member, body, request);
  }

  @Get(':transferId')
  @RequirePermission('transaction.view', 'transfer.create', 'transfer.approve')
  @Returns(transferSchema)
  getTransfer(
    @CurrentMember() member: Member,
    @IdParam('transferId') transferId: string,
  ): Promise<Transfer> {
    return this.transfers.getTransfer(member, transferId);
  }

  @Post(':transferId/cancel')
  @RequirePermission('transfer.create')
  @Returns(transferSchema)
  cancelTransfer(
    @CurrentMember() member: Member,
    @IdParam('transferId') transferId: string,
  ): Promise<Transfer> {
    return this.transfers.cancelTransfer(member, transferId);
  }
}
