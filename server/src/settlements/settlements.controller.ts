import { Controller, Get, Query } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequirePermission,
  Returns,
} from '../common/route.decorators.js';
import type { Page, PageQuery } from '../database/pagination.js';
import { sequencePageQuerySchema } from '../database/sequence-pagination.js';
import {
  settlementItemPageSchema,
  settlementPageSchema,
  settlementQuerySchema,
  settlementSchema,
  type Settlement,
  type SettlementItem,
  type SettlementQuery,
} from './settlements.schemas.js';
import { SettlementsService } from './settlements.service.js';

@Controller(`${BUSINESS_PATH}/settlements`)
export class SettlementsController {
  constructor(private readonly settlements: SettlementsService) {}

  @Get()
  @RequirePermission('settlement.view')
  @Returns(settlementPageSchema)
  listSettlements(
    @CurrentMember() member: Member,
    @Query({ schema: settlementQuerySchema }) query: SettlementQuery,
  ): Promise<Page<Settlement>> {
    return this.settlements.listSettlements(member, query);
  }

  @Get(':settlementId')
  @RequirePermission('settlement.view')
  @Returns(settlementSchema)
  getSettlement(
    @CurrentMember() member: Member,
    @IdParam('settlementId') settlementId: string,
  ): Promise<Settlement> {
    return this.settlements.getSettlement(member, settlementId);
  }

  @Get(':settlementId/items')
  @RequirePermission('settlement.view')
  @Returns(settlementItemPageSchema)
  listSettlementItems(
    @CurrentMember() member: Member,
    @IdParam('settlementId') settlementId: string,
    @Query({ schema: sequencePageQuerySchema }) query: PageQuery,
  ): Promise<Page<SettlementItem>> {
    return this.settlements.listItems(member, settlementId, query);
  }
}
