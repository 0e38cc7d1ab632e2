import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  RequirePermission,
  Returns,
} from '../common/route.decorators.js';
import {
  bankAccountInputSchema,
  bankListSchema,
  bankQuerySchema,
  verifiedBankAccountSchema,
  type BankAccountInput,
  type BankList,
  type BankQuery,
  type VerifiedBankAccount,
} from './banks.schemas.js';
import { BanksService } from './banks.service.js';

@Controller(BUSINESS_PATH)
export class BanksController {
  constructor(private readonly banks: BanksService) {}

  @Get('banks')
  @RequirePermission('settlement.manage', 'transfer.create')
  @Returns(bankListSchema)
  async listBanks(@Query({ schema: bankQuerySchema }) query: BankQuery): Promise<BankList> {
    return { items: await this.banks.listBanks(query.country) };
  }

  /** A POST keeps the account number out of URLs and access logs. */
  @Post('bank-account-lookups')
  @RequirePermission('settlement.manage', 'transfer.create')
  @Returns(verifiedBankAccountSchema)
  lookUpBankAccount(
    @CurrentMember() member: Member,
    @Body({ schema: bankAccountInputSchema }) body: BankAccountInput,
  ): Promise<VerifiedBankAccount> {
    return this.banks.verifyAccount(member, body);
  }
}
