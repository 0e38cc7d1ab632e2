import { Controller, Get, Query } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  RequirePermission,
  Returns,
} from '../common/route.decorators.js';
import {
  reportQuerySchema,
  reportSchema,
  type Report,
  type ReportQuery,
} from './reports.schemas.js';
import { ReportsService } from './reports.service.js';

@Controller(`${BUSINESS_PATH}/report`)
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Get()
  @RequirePermission('report.view')
  @Returns(reportSchema)
  getReport(
    @CurrentMember() member: Member,
    @Query({ schema: reportQuerySchema }) query: ReportQuery,
  ): Promise<Report> {
    return this.reports.getReport(member, query);
  }
}
