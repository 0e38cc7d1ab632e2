import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequirePermission,
  Returns,
} from '../common/route.decorators.js';
import { pageQuerySchema, type Page, type PageQuery } from '../database/pagination.js';
import { Idempotent, type IdempotentRequest } from '../idempotency/idempotent-request.js';
import { TOP_UP_CATALOGUE } from '../pricing/top-up-catalogue.js';
import { planBatch } from './batch-plan.js';
import {
  batchInputSchema,
  batchPageSchema,
  batchPlanSchema,
  batchSchema,
  catalogueSchema,
  MAX_ITEM_COUNT,
  newBatchSchema,
  type Batch,
  type BatchInput,
  type BatchPlan,
  type Catalogue,
  type NewBatch,
} from './top-ups.schemas.js';
import { TopUpsService } from './top-ups.service.js';

@Controller(BUSINESS_PATH)
export class TopUpsController {
  constructor(private readonly topUps: TopUpsService) {}

  @Get('top-up-catalogue')
  @RequirePermission('top_up.create')
  @Returns(catalogueSchema)
  getTopUpCatalogue(): Catalogue {
    return { maxItemCount: MAX_ITEM_COUNT, countries: TOP_UP_CATALOGUE };
  }

  /** Validates a batch and moves nothing, so that a client reports errors before it asks for the PIN. */
  @Post('top-up-previews')
  @RequirePermission('top_up.create')
  @Returns(batchPlanSchema)
  previewTopUp(@Body({ schema: batchInputSchema }) body: BatchInput): BatchPlan {
    return planBatch(body);
  }

  @Post('top-ups')
  @RequirePermission('top_up.create')
  @Returns(batchSchema)
  createTopUp(
    @CurrentMember() member: Member,
    @Idempotent() request: IdempotentRequest,
    @Body({ schema: newBatchSchema }) body: NewBatch,
  ): Promise<Batch> {
    return this.topUps.createBatch(member, request, body);
  }

  @Get('top-ups')
  @RequirePermission('top_up.create', 'transaction.view')
  @Returns(batchPageSchema)
  listTopUps(
    @CurrentMember() member: Member,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Batch>> {
    return this.topUps.listBatches(member, query);
  }

  @Get('top-ups/:batchId')
  @RequirePermission('top_up.create', 'transaction.view')
  @Returns(batchSchema)
  getTopUp(@CurrentMember() member: Member, @IdParam('batchId') batchId: string): Promise<Batch> {
    return this.topUps.getBatch(member, batchId);
  }
}
