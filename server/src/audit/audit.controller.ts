import { Controller, Get, Query } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  RequirePermission,
  Returns,
} from '../common/route.decorators.js';
import type { Page } from '../database/pagination.js';
import { AuditLogService } from './audit-log.service.js';
import {
  auditPageSchema,
  auditQuerySchema,
  type AuditEntry,
  type AuditQuery,
} from './audit.schemas.js';

@Controller(`${BUSINESS_PATH}/audit-events`)
export class AuditController {
  constructor(private readonly auditLog: AuditLogService) {}

  @Get()
  @RequirePermission('audit.view')
  @Returns(auditPageSchema)
  listAuditEvents(
    @CurrentMember() member: Member,
    @Query({ schema: auditQuerySchema }) query: AuditQuery,
  ): Promise<Page<AuditEntry>> {
    return this.auditLog.listEvents(member, query);
  }
}
