import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { AuditService } from '../audit/audit.service.js';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { formatAmount } from '../common/currencies.js';
import { Problem } from '../common/problem.js';
import { createToken } from '../common/random.js';
import { Database, getOnlyRow, type DbTransaction } from '../database/database.js';
import { createSearchText } from '../portable/search-text.js';
import { RateLimitsService, type RateLimit } from '../rate-limits/rate-limits.service.js';
import { InvoiceDeliveriesService } from './invoice-deliveries.service.js';
import { findRecipient, lockInvoice } from './invoice-queries.js';
import { getBalanceMinor } from './invoice-state.js';
import type { DeliveryInput } from './invoices.schemas.js';
import {
  invoiceCounters,
  invoices,
  type InvoiceDeliveryRow,
  type InvoiceRow,
} from './invoices.tables.js';
import { ItemSuggestionsService } from './item-suggestions.service.js';
import { updateReceivables } from './receivable-totals.js';

interface DeliveryRequest extends Pick<InvoiceDeliveryRow, 'kind' | 'channel'> {
  email?: DeliveryInput['email'];
}

const MAIL_PER_INVOICE: RateLimit = { name: 'invoice_mail', maxCount: 5, windowSeconds: 3600 };
const MAIL_PER_BUSINESS: RateLimit = {
  name: 'business_invoice_mail',
  maxCount: 300,
  windowSeconds: 3600,
};

export function assertNotClosed({ status, number }: InvoiceRow): void {
  if (status === 'paid' || status === 'cancelled') {
    throw Problem.conflict('invoice_closed', `Invoice ${number} is already ${status}.`);
  }
}

/** Takes an invoice from `draft` to `sent`, delivers it and cancels it. */
@Injectable()
export class InvoicesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly rateLimits: RateLimitsService,
    private readonly deliveries: InvoiceDeliveriesService,
    private readonly suggestions: ItemSuggestionsService,
  ) {}

  async sendInvoice(member: Member, invoiceId: string, request: DeliveryRequest): Promise<void> {
    if (request.channel === 'email') {
      await this.rateLimits.consumeLimit(MAIL_PER_INVOICE, `${member.business.id}:${invoiceId}`);
      await this.rateLimits.consumeLimit(MAIL_PER_BUSINESS, member.business.id);
    }
    await this.database.runInTransaction((tx) =>
      this.deliverInvoice(tx, member, invoiceId, request),
    );
  }

  /** Like {@link sendInvoice}, in the caller's transaction and without rate limits. */
  async deliverInvoice(
    tx: DbTransaction,
    member: Member,
    invoiceId: string,
    { kind, channel, email }: DeliveryRequest,
  ): Promise<void> {
    const invoice = await lockInvoice(tx, member.business.id, invoiceId);
    if (kind === 'reminder' && invoice.status === 'draft') {
      throw Problem.conflict('invoice_not_sent', 'Send the invoice before you send a reminder.');
    }
    const { number, totalMinor, currency } = await this.ensureOpen(tx, invoice);
    if (invoice.status === 'draft') {
      await this.audit.recordEvent(tx, member, {
        category: 'sales',
        action: 'invoice.sent',
        summary: `Sent invoice ${number} for ${formatAmount(totalMinor, currency)}`,
        subject: { type: 'invoice', id: invoiceId },
      });
    }
    const contact = await findRecipient(tx, invoice);
    const recipient = { email: email ?? contact.email, sms: contact.phone, link: null }[channel];
    if (channel === 'email' && !recipient) {
      throw Problem.invalidField('email', 'Enter the email address to send it to.');
    }
    await this.deliveries.recordDelivery(tx, invoice, {
      kind,
      channel,
      recipient,
      createdBy: member.userId,
    });
  }

  /** Cancelling twice is harmless. Payments already made stay on the invoice. */
  async cancelInvoice(member: Member, invoiceId: string): Promise<void> {
    await this.database.runInTransaction(async (tx) => {
      const invoice = await lockInvoice(tx, member.business.id, invoiceId);
      if (invoice.status === 'cancelled') {
        return;
      }
      if (invoice.status === 'draft') {
        throw Problem.conflict(
          'invoice_not_sent',
          'A draft can’t be cancelled. Delete it instead.',
        );
      }
      assertNotClosed(invoice);
      await tx
        .update(invoices)
        .set({ status: 'cancelled', closedAt: this.clock.now() })
        .where(eq(invoices.id, invoiceId));
      updateReceivables(tx, invoice, { invoiceCount: -1, balanceMinor: -getBalanceMinor(invoice) });
      await this.audit.recordEvent(tx, member, {
        category: 'money',
        action: 'invoice.cancelled',
        summary: `Cancelled invoice ${invoice.number}`,
        subject: { type: 'invoice', id: invoiceId },
      });
    });
  }

  /**
   * Returns the locked `invoice` with the status `sent`. A draft gets its number and pay token;
   * a paid or cancelled invoice is refused.
   */
  async ensureOpen(tx: DbTransaction, invoice: InvoiceRow): Promise<InvoiceRow> {
    assertNotClosed(invoice);
    if (invoice.status === 'sent') {
      return invoice;
    }
    const number = await this.allocateNumber(tx, invoice.businessId);
    await this.suggestions.recordItems(tx, invoice);
    updateReceivables(tx, invoice, { invoiceCount: 1, balanceMinor: invoice.totalMinor });
    return getOnlyRow(
      await tx
        .update(invoices)
        .set({
          status: 'sent',
          number,
          payToken: createToken(),
          issuedAt: this.clock.now(),
          // The bare digits let `42` find INV-0042.
          searchText: createSearchText(number, number.replace(/^INV-0*/, ''), invoice.searchText),
        })
        .where(eq(invoices.id, invoice.id))
        .returning(),
    );
  }

  private async allocateNumber(tx: DbTransaction, businessId: string): Promise<string> {
    const { lastNumber } = getOnlyRow(
      await tx
        .insert(invoiceCounters)
        .values({ businessId, lastNumber: 1 })
        .onConflictDoUpdate({
          target: invoiceCounters.businessId,
          set: { lastNumber: sql`${invoiceCounters.lastNumber} + 1` },
        })
        .returning(),
    );
    return `INV-${String(lastNumber).padStart(4, '0')}`;
  }
}
