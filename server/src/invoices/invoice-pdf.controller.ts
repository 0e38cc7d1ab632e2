import { Controller, Get, type StreamableFile } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequirePermission,
  ReturnsFile,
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
  @ReturnsFile('application/pdf')
  async downloadInvoicePdf(
    @CurrentMember() { business }: Member,
    @IdParam('invoiceId') invoiceId: string,
  ): Promise<StreamableFile> {
    const invoice = await requireInvoice(this.database.db, business.id, invoiceId);
    return this.pdfs.createDownload(invoice);
  }
}
