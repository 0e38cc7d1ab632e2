import { Controller, Get, Query } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  RequirePermission,
  Returns,
} from '../common/route.decorators.js';
import {
  balanceOverviewSchema,
  heldPaymentListSchema,
  type BalanceOverview,
  type HeldPaymentList,
} from '../settlements/settlement-status.schemas.js';
import { SettlementStatusService } from '../settlements/settlement-status.service.js';
import {
  statementQuerySchema,
  statementSchema,
  type Statement,
  type StatementQuery,
} from './statements.schemas.js';
import { StatementsService } from './statements.service.js';

@Controller(BUSINESS_PATH)
export class BalancesController {
  constructor(
    private readonly settlementStatus: SettlementStatusService,
    private readonly statements: StatementsService,
  ) {}

  @Get('balances')
  @RequirePermission('balance.view')
  @Returns(balanceOverviewSchema)
  getBalances(@CurrentMember() member: Member): Promise<BalanceOverview> {
    return this.settlementStatus.getBalanceOverview(member.business);
  }

  @Get('held-payments')
  @RequirePermission('balance.view')
  @Returns(heldPaymentListSchema)
  async listHeldPayments(@CurrentMember() member: Member): Promise<HeldPaymentList> {
    return { items: await this.settlementStatus.listHeldPayments(member.business) };
  }

  @Get('statement')
  @RequirePermission('balance.view')
  @Returns(statementSchema)
  getStatement(
    @CurrentMember() member: Member,
    @Query({ schema: statementQuerySchema }) query: StatementQuery,
  ): Promise<Statement> {
    return this.statements.getStatement(member, query);
  }
}
