import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import type { Member } from '../../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequirePermission,
  Returns,
} from '../../common/route.decorators.js';
import { pageQuerySchema, type Page, type PageQuery } from '../../database/pagination.js';
import { Idempotent, type IdempotentRequest } from '../../idempotency/idempotent-request.js';
import { ForecastService } from './forecast.service.js';
import { ScheduleEditingService } from './schedule-editing.service.js';
import { ScheduleQueriesService } from './schedule-queries.service.js';
import {
  forecastSchema,
  previewRequestSchema,
  previewSchema,
  runPageSchema,
  scheduleInputSchema,
  schedulePageSchema,
  scheduleQuerySchema,
  scheduleSchema,
  type Forecast,
  type Preview,
  type PreviewRequest,
  type Run,
  type Schedule,
  type ScheduleInput,
  type ScheduleQuery,
  type ScheduleSummary,
} from './schedules.schemas.js';
import { SchedulesService } from './schedules.service.js';

@Controller(`${BUSINESS_PATH}/schedules`)
export class SchedulesController {
  constructor(
    private readonly schedules: SchedulesService,
    private readonly editing: ScheduleEditingService,
    private readonly queries: ScheduleQueriesService,
    private readonly forecast: ForecastService,
  ) {}

  @Get()
  @RequirePermission('transfer.create', 'transfer.approve')
  @Returns(schedulePageSchema)
  listSchedules(
    @CurrentMember() member: Member,
    @Query({ schema: scheduleQuerySchema }) query: ScheduleQuery,
  ): Promise<Page<ScheduleSummary>> {
    return this.queries.listSchedules(member, query);
  }

  @Get('forecast')
  @RequirePermission('balance.view')
  @Returns(forecastSchema)
  getScheduleForecast(@CurrentMember() member: Member): Promise<Forecast> {
    return this.forecast.getForecast(member.business);
  }

  @Post('preview')
  @RequirePermission('transfer.create')
  @Returns(previewSchema)
  previewScheduleRuns(
    @CurrentMember() member: Member,
    @Body({ schema: previewRequestSchema }) body: PreviewRequest,
  ): Promise<Preview> {
    return this.queries.previewRuns(member, body);
  }

  @Post()
  @RequirePermission('transfer.create')
  @Returns(scheduleSchema)
  createSchedule(
    @CurrentMember() member: Member,
    @Body({ schema: scheduleInputSchema }) body: ScheduleInput,
    @Idempotent() request: IdempotentRequest,
  ): Promise<Schedule> {
    return this.editing.createSchedule(member, body, request);
  }

  @Get(':scheduleId')
  @RequirePermission('transfer.create', 'transfer.approve')
  @Returns(scheduleSchema)
  getSchedule(
    @CurrentMember() member: Member,
    @IdParam('scheduleId') scheduleId: string,
  ): Promise<Schedule> {
    return this.queries.getSchedule(member, scheduleId);
  }

  @Get(':scheduleId/runs')
  @RequirePermission('transfer.create', 'transfer.approve')
  @Returns(runPageSchema)
  listScheduleRuns(
    @CurrentMember() member: Member,
    @IdParam('scheduleId') scheduleId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Run>> {
    return this.queries.listRuns(member, scheduleId, query);
  }

  @Put(':scheduleId')
  @RequirePermission('transfer.create')
  @Returns(scheduleSchema)
  updateSchedule(
    @CurrentMember() member: Member,
    @IdParam('scheduleId') scheduleId: string,
    @Body({ schema: scheduleInputSchema }) body: ScheduleInput,
    @Idempotent() request: IdempotentRequest,
  ): Promise<Schedule> {
    return this.editing.updateSchedule(member, scheduleId, body, request);
  }

  @Post(':scheduleId/pause')
  @RequirePermission('transfer.create')
  @Returns(scheduleSchema)
  pauseSchedule(
    @CurrentMember() member: Member,
    @IdParam('scheduleId') scheduleId: string,
  ): Promise<Schedule> {
    return this.schedules.pauseSchedule(member, scheduleId);
  }

  @Post(':scheduleId/resume')
  @RequirePermission('transfer.create')
  @Returns(scheduleSchema)
  resumeSchedule(
    @CurrentMember() member: Member,
    @IdParam('scheduleId') scheduleId: string,
  ): Promise<Schedule> {
    return this.schedules.resumeSchedule(member, scheduleId);
  }

  @Post(':scheduleId/cancel')
  @RequirePermission('transfer.create')
  @Returns(scheduleSchema)
  cancelSchedule(
    @CurrentMember() member: Member,
    @IdParam('scheduleId') scheduleId: string,
  ): Promise<Schedule> {
    return this.schedules.cancelSchedule(member, scheduleId);
  }
}
