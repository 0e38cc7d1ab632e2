import { Controller, Get, Ip, Param, Res, type StreamableFile } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { readFont } from '../common/fonts.js';
import { Problem } from '../common/problem.js';
import { Public } from '../common/route.decorators.js';
import { Database } from '../database/database.js';
import { InvoicePdfService } from '../invoices/invoice-pdf.service.js';
import { findInvoice } from '../invoices/invoice-queries.js';
import { PAY_PATH_PREFIXES } from '../payments/pay-url.js';
import { RateLimitsService, type RateLimit } from '../rate-limits/rate-limits.service.js';
import { CurrentPayAddress } from './checkout-paths.js';
import type { PayAddress } from './payable.js';

const PDF_LIMIT: RateLimit = {
  name: 'invoice_pdf',
  maxCount: 30,
  windowSeconds: 60,
  isPerIp: true,
};

const WEB_FONTS = new Map(
  ['Inter-Medium-subset.woff2', 'Inter-Bold-subset.woff2'].map((name) => [name, readFont(name)]),
);

@Controller()
@ApiExcludeController()
export class CheckoutFilesController {
  constructor(
    private readonly database: Database,
    private readonly pdfs: InvoicePdfService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  @Get(`${PAY_PATH_PREFIXES.invoice}/:token/pdf`)
  @Public()
  async downloadPayerPdf(
    @CurrentPayAddress() { token }: PayAddress,
    @Ip() ipAddress: string,
  ): Promise<StreamableFile> {
    await this.rateLimits.consumeLimit(PDF_LIMIT, ipAddress);
    const found = await findInvoice(this.database.db, { payToken: token });
    if (!found) {
      throw Problem.notFound('invoice');
    }
    return this.pdfs.createDownload(found.invoice);
  }

  @Get('fonts/:fileName')
  @Public()
  downloadFont(@Param('fileName') fileName: string, @Res() reply: FastifyReply): void {
    const font = WEB_FONTS.get(fileName);
    if (!font) {
      throw Problem.notFound('font');
    }
    void reply.type('font/woff2').header('cache-control', 'public, max-age=2592000').send(font);
  }
}
