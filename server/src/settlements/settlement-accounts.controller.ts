import { Body, Controller, Delete, Get, Post, Put } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequirePermission,
  Returns,
  ReturnsNoContent,
} from '../common/route.decorators.js';
import { pinConfirmationSchema, type PinConfirmation } from '../users/users.schemas.js';
import {
  destinationChangeSchema,
  newSettlementAccountSchema,
  settlementAccountListSchema,
  settlementAccountSchema,
  type DestinationChange,
  type NewSettlementAccount,
  type SettlementAccount,
  type SettlementAccountList,
} from './settlement-accounts.schemas.js';
import { SettlementAccountsService } from './settlement-accounts.service.js';

@Controller(BUSINESS_PATH)
export class SettlementAccountsController {
  constructor(private readonly accounts: SettlementAccountsService) {}

  @Get('settlement-accounts')
  @RequirePermission('settlement.view', 'settlement.manage', 'transfer.create')
  @Returns(settlementAccountListSchema)
  async listSettlementAccounts(@CurrentMember() member: Member): Promise<SettlementAccountList> {
    return { items: await this.accounts.listAccounts(member) };
  }

  @Post('settlement-accounts')
  @RequirePermission('settlement.manage')
  @Returns(settlementAccountSchema)
  createSettlementAccount(
    @CurrentMember() member: Member,
    @Body({ schema: newSettlementAccountSchema }) body: NewSettlementAccount,
  ): Promise<SettlementAccount> {
    return this.accounts.createAccount(member, body);
  }

  @Post('settlement-accounts/:accountId/default')
  @RequirePermission('settlement.manage')
  @ReturnsNoContent()
  setDefaultSettlementAccount(
    @CurrentMember() member: Member,
    @IdParam('accountId') accountId: string,
    @Body({ schema: pinConfirmationSchema }) body: PinConfirmation,
  ): Promise<void> {
    return this.accounts.setDefaultAccount(member, accountId, body.pin);
  }

  @Delete('settlement-accounts/:accountId')
  @RequirePermission('settlement.manage')
  @ReturnsNoContent()
  deleteSettlementAccount(
    @CurrentMember() member: Member,
    @IdParam('accountId') accountId: string,
    @Body({ schema: pinConfirmationSchema }) body: PinConfirmation,
  ): Promise<void> {
    return this.accounts.deleteAccount(member, accountId, body.pin);
  }

  @Put('settlement-destination')
  @RequirePermission('settlement.manage')
  @ReturnsNoContent()
  setSettlementDestination(
    @CurrentMember() member: Member,
    @Body({ schema: destinationChangeSchema }) body: DestinationChange,
  ): Promise<void> {
    return this.accounts.setDestination(member, body);
  }
}
