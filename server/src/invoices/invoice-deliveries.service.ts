import { Inject, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { createId } from '../common/random.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database, getOnlyRow, type DbTransaction } from '../database/database.js';
import { JobsService, type JobDefinition } from '../jobs/jobs.service.js';
import { MailService } from '../mail/mail.service.js';
import { buildPayUrl } from '../payments/pay-url.js';
import { buildInvoiceMail } from './invoice-mail.js';
import { InvoicePdfService } from './invoice-pdf.service.js';
import { findInvoice } from './invoice-queries.js';
import { getInvoiceStatus } from './invoice-state.js';
import { invoiceDeliveries, type InvoiceDeliveryRow, type InvoiceRow } from './invoices.tables.js';

type NewDelivery = Pick<InvoiceDeliveryRow, 'kind' | 'channel' | 'recipient' | 'createdBy'>;

const SEND_INVOICE_MAIL_JOB: JobDefinition<{ deliveryId: string }> = { name: 'send_invoice_mail' };

@Injectable()
export class InvoiceDeliveriesService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly mail: MailService,
    private readonly pdfs: InvoicePdfService,
  ) {
    jobs.registerJob(SEND_INVOICE_MAIL_JOB, ({ deliveryId }) => this.sendMail(deliveryId));
  }

  /** Adds `delivery` to the invoice's history and, for the `email` channel, enqueues its mail. */
  async recordDelivery(
    tx: DbTransaction,
    invoice: Pick<InvoiceRow, 'id' | 'businessId'>,
    delivery: NewDelivery,
  ): Promise<void> {
    const deliveryId = createId();
    await tx.insert(invoiceDeliveries).values({
      ...delivery,
      id: deliveryId,
      businessId: invoice.businessId,
      invoiceId: invoice.id,
      createdAt: this.clock.now(),
    });
    if (delivery.channel === 'email') {
      this.jobs.enqueueJob(tx, SEND_INVOICE_MAIL_JOB, { deliveryId });
    }
  }

  /** Sends nothing if the invoice was paid or cancelled while the job was queued. */
  private async sendMail(deliveryId: string): Promise<void> {
    const { db } = this.database;
    const { invoiceId, kind, recipient } = getOnlyRow(
      await db.select().from(invoiceDeliveries).where(eq(invoiceDeliveries.id, deliveryId)),
    );
    const found = await findInvoice(db, { id: invoiceId });
    if (found?.invoice.status !== 'sent' || !found.invoice.payToken || !recipient) {
      return;
    }
    const { invoice, business } = found;
    const mail = buildInvoiceMail({
      invoice,
      businessName: business.name,
      kind,
      recipient,
      payUrl: buildPayUrl(this.config, 'invoice', found.invoice.payToken),
      isOverdue: getInvoiceStatus(invoice, this.clock.now(), business.timeZone) === 'overdue',
    });
    await this.mail.sendMail(mail, [await this.pdfs.createAttachment(invoice)]);
  }
}
