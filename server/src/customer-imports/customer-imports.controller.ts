import { Body, Controller, Post } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  AcceptLargeBody,
  BUSINESS_PATH,
  CurrentMember,
  RequirePermission,
  Returns,
} from '../common/route.decorators.js';
import { IMPORT_LIMITS } from '../portable/import-limits.js';
import {
  importConfirmationSchema,
  importFileSchema,
  importPreviewSchema,
  importResultSchema,
  type ImportConfirmation,
  type ImportFile,
  type ImportPreview,
  type ImportResult,
} from './customer-imports.schemas.js';
import { CustomerImportsService } from './customer-imports.service.js';

/** Base64 takes 4 bytes for every 3. The margin holds the rest of the JSON body. */
const MAX_BODY_BYTES = Math.ceil(IMPORT_LIMITS.sizeBytes / 3) * 4 + 1024;

@Controller(`${BUSINESS_PATH}/customer-imports`)
export class CustomerImportsController {
  constructor(private readonly imports: CustomerImportsService) {}

  @Post('preview')
  @RequirePermission('customer.manage')
  @AcceptLargeBody(MAX_BODY_BYTES)
  @Returns(importPreviewSchema)
  previewCustomerImport(
    @CurrentMember() member: Member,
    @Body({ schema: importFileSchema }) body: ImportFile,
  ): Promise<ImportPreview> {
    return this.imports.previewImport(member, body);
  }

  @Post()
  @RequirePermission('customer.manage')
  @AcceptLargeBody(MAX_BODY_BYTES)
  @Returns(importResultSchema)
  confirmCustomerImport(
    @CurrentMember() member: Member,
    @Body({ schema: importConfirmationSchema }) body: ImportConfirmation,
  ): Promise<ImportResult> {
    return this.imports.confirmImport(member, body);
  }
}
