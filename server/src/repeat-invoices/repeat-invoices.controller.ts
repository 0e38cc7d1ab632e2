import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequirePermission,
  Returns,
} from '../common/route.decorators.js';
import { pageQuerySchema, type PageQuery } from '../database/pagination.js';
import {
  runPageSchema,
  seriesInputSchema,
  seriesPageSchema,
  seriesQuerySchema,
  seriesSchema,
  type RunPage,
  type Series,
  type SeriesInput,
  type SeriesPage,
  type SeriesQuery,
} from './repeat-invoices.schemas.js';
import { RepeatInvoicesService } from './repeat-invoices.service.js';
import { SeriesQueriesService } from './series-queries.service.js';

@Controller(`${BUSINESS_PATH}/repeat-invoices`)
export class RepeatInvoicesController {
  constructor(
    private readonly repeatInvoices: RepeatInvoicesService,
    private readonly queries: SeriesQueriesService,
  ) {}

  @Get()
  @RequirePermission('invoice.view')
  @Returns(seriesPageSchema)
  listRepeatInvoices(
    @CurrentMember() member: Member,
    @Query({ schema: seriesQuerySchema }) query: SeriesQuery,
  ): Promise<SeriesPage> {
    return this.queries.listSeries(member, query);
  }

  @Get(':seriesId')
  @RequirePermission('invoice.view')
  @Returns(seriesSchema)
  getRepeatInvoice(
    @CurrentMember() member: Member,
    @IdParam('seriesId') seriesId: string,
  ): Promise<Series> {
    return this.queries.getSeries(member, seriesId);
  }

  @Get(':seriesId/runs')
  @RequirePermission('invoice.view')
  @Returns(runPageSchema)
  listRepeatInvoiceRuns(
    @CurrentMember() member: Member,
    @IdParam('seriesId') seriesId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<RunPage> {
    return this.queries.listRuns(member, seriesId, query);
  }

  @Put(':seriesId')
  @RequirePermission('invoice.manage')
  @Returns(seriesSchema)
  async saveRepeatInvoice(
    @CurrentMember() member: Member,
    @IdParam('seriesId') seriesId: string,
    @Body({ schema: seriesInputSchema }) body: SeriesInput,
  ): Promise<Series> {
    await this.repeatInvoices.saveSeries(member, seriesId, body);
    return this.queries.getSeries(member, seriesId);
  }

  @Post(':seriesId/pause')
  @RequirePermission('invoice.manage')
  @Returns(seriesSchema)
  async pauseRepeatInvoice(
    @CurrentMember() member: Member,
    @IdParam('seriesId') seriesId: string,
  ): Promise<Series> {
    await this.repeatInvoices.pauseSeries(member, seriesId);
    return this.queries.getSeries(member, seriesId);
  }

  @Post(':seriesId/resume')
  @RequirePermission('invoice.manage')
  @Returns(seriesSchema)
  async resumeRepeatInvoice(
    @CurrentMember() member: Member,
    @IdParam('seriesId') seriesId: string,
  ): Promise<Series> {
    await this.repeatInvoices.resumeSeries(member, seriesId);
    return this.queries.getSeries(member, seriesId);
  }

  @Post(':seriesId/end')
  @RequirePermission('invoice.manage')
  @Returns(seriesSchema)
  async endRepeatInvoice(
    @CurrentMember() member: Member,
    @IdParam('seriesId') seriesId: string,
  ): Promise<Series> {
    await this.repeatInvoices.endSeries(member, seriesId);
    return this.queries.getSeries(member, seriesId);
  }
}
