import { Inject, Injectable, StreamableFile } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { businesses } from '../businesses/businesses.tables.js';
import { Clock } from '../common/clock.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database, getOnlyRow } from '../database/database.js';
import type { MailAttachment } from '../mail/mail.service.js';
import { buildPayUrl } from '../payments/pay-url.js';
import { renderInvoicePdf } from './invoice-pdf.js';
import { getInvoiceStatus } from './invoice-state.js';
import type { InvoiceRow } from './invoices.tables.js';

/** Renders an invoice in its current state, for the email, the checkout and the app. */
@Injectable()
export class InvoicePdfService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async createAttachment(invoice: InvoiceRow): Promise<MailAttachment> {
    const business = getOnlyRow(
      await this.database.db.select().from(businesses).where(eq(businesses.id, invoice.businessId)),
    );
    const now = this.clock.now();
    const payToken = invoice.status === 'sent' ? invoice.payToken : null;
    const content = await renderInvoicePdf({
      invoice,
      business,
      status: getInvoiceStatus(invoice, now, business.timeZone),
      payUrl: payToken && buildPayUrl(this.config, 'invoice', payToken),
      createdAt: now,
    });
    return { filename: `${invoice.number ?? 'draft-invoice'}.pdf`, content };
  }

  async createDownload(invoice: InvoiceRow): Promise<StreamableFile> {
    const { filename, content } = await this.createAttachment(invoice);
    return new StreamableFile(content, {
      type: 'application/pdf',
      disposition: `attachment; filename="${filename}"`,
    });
  }
}
