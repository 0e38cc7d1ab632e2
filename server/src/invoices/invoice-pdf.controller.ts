import { Controller, Get, type StreamableFile } from '@nestjs/common';
import { ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequirePermission,
} from '../common/route.decorators.js';
import { Database } from '../database/database.js';
import { InvoicePdfService } from './invoice-pdf.service.js';
import { requireInvoice } from './invoice-queries.js';

@Controller(`${BUSINESS_PATH}/invoices/:invoiceId/pdf`)
export class InvoicePdfController {
  constructor(
    private readonly database: Database,
    private readonly pdfs: InvoicePdfService,
  ) {}

  @Get()
  @RequirePermission('invoice.view')
  @ApiProduces('application/pdf')
  @ApiOkResponse({ schema: { type: 'string', format: 'binary' } })
  async downloadInvoicePdf(
    @CurrentMember() { business }: Member,
    @IdParam('invoiceId') invoiceId: string,
  ): Promise<StreamableFile> {
    const invoice = await requireInvoice(this.database.db, business.id, invoiceId);
    return this.pdfs.createDownload(invoice);
  }
}
