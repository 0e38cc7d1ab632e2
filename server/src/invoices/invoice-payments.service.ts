import { Injectable } from '@nestjs/common';
import { and, eq, gte, sql } from 'drizzle-orm';
import { AuditService } from '../audit/audit.service.js';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { formatAmount } from '../common/currencies.js';
import { Problem } from '../common/problem.js';
import { Database, definePreparedQuery, type DbTransaction } from '../database/database.js';
import { ChargeResultsService } from '../payments/charge-results.service.js';
import { lockInvoice } from './invoice-queries.js';
import { getBalanceMinor } from './invoice-state.js';
import type { OutsidePaymentInput } from './invoices.schemas.js';
import { assertNotClosed, InvoicesService } from './invoices.service.js';
import { invoices, outsidePayments, type InvoiceRow } from './invoices.tables.js';
import { updateReceivables } from './receivable-totals.js';

/** Adds the amount to an open invoice whose balance covers it, and closes it at a zero balance. */
const addPayment = definePreparedQuery((db) => {
  const paidMinor = sql`${invoices.amountPaidMinor} + ${sql.placeholder('amountMinor')}`;
  const isPaid = eq(invoices.totalMinor, paidMinor);
  const { businessId, currency, dueDate, status } = invoices;
  return db
    .update(invoices)
    .set({
      amountPaidMinor: paidMinor,
      status: sql`case when ${isPaid} then 'paid' else ${status} end`,
      closedAt: sql`case when ${isPaid} then ${sql.placeholder('now')}::timestamptz end`,
    })
    .where(
      and(
        eq(invoices.id, sql.placeholder('invoiceId')),
        eq(status, 'sent'),
        gte(invoices.totalMinor, paidMinor),
      ),
    )
    .returning({ businessId, currency, dueDate, status })
    .prepare('add_invoice_payment');
});

function assertPayable(invoice: InvoiceRow, amountMinor: number): void {
  const balanceMinor = getBalanceMinor(invoice);
  const balance = formatAmount(balanceMinor, invoice.currency);
  if (amountMinor > balanceMinor) {
    throw Problem.invalidField('amountMinor', `That’s more than the ${balance} due.`);
  }
  if (amountMinor < balanceMinor && !invoice.allowsPartPayments) {
    throw Problem.invalidField('amountMinor', `This invoice must be paid in full: ${balance}.`);
  }
}

/** The only writer of `amountPaidMinor` and of the `paid` status. */
@Injectable()
export class InvoicePaymentsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly invoicesService: InvoicesService,
    chargeResults: ChargeResultsService,
  ) {
    chargeResults.registerAcceptor('invoice', (tx, payment) =>
      this.applyPayment(tx, payment.sourceId, payment.amountMinor),
    );
  }

  async recordOutsidePayment(
    member: Member,
    invoiceId: string,
    input: OutsidePaymentInput,
  ): Promise<void> {
    await this.database.runInTransaction(async (tx) => {
      const lockedInvoice = await lockInvoice(tx, member.business.id, invoiceId);
      const { rowCount } = await tx
        .insert(outsidePayments)
        .values({
          ...input,
          businessId: member.business.id,
          invoiceId,
          createdBy: member.userId,
          createdAt: this.clock.now(),
        })
        .onConflictDoNothing();
      if (rowCount === 0) {
        await this.assertReplay(tx, invoiceId, input);
        return;
      }
      const invoice = await this.invoicesService.ensureOpen(tx, lockedInvoice);
      assertPayable(invoice, input.amountMinor);
      await this.applyPayment(tx, invoiceId, input.amountMinor);
      const amount = formatAmount(input.amountMinor, invoice.currency);
      await this.audit.recordEvent(tx, member, {
        category: 'money',
        action: 'invoice.payment_recorded',
        summary: `Recorded an outside payment of ${amount} on invoice ${invoice.number}`,
        subject: { type: 'invoice', id: invoiceId },
      });
    });
  }

  /** Corrects a mistake on an open invoice. Removing a payment twice is harmless. */
  async removeOutsidePayment(member: Member, invoiceId: string, paymentId: string): Promise<void> {
    await this.database.runInTransaction(async (tx) => {
      const invoice = await lockInvoice(tx, member.business.id, invoiceId);
      const isPayment = and(
        eq(outsidePayments.id, paymentId),
        eq(outsidePayments.invoiceId, invoiceId),
      );
      const [payment] = await tx.select().from(outsidePayments).where(isPayment);
      if (!payment) {
        throw Problem.notFound('payment');
      }
      if (payment.removedAt) {
        return;
      }
      assertNotClosed(invoice);
      await tx.update(outsidePayments).set({ removedAt: this.clock.now() }).where(isPayment);
      await tx
        .update(invoices)
        .set({ amountPaidMinor: invoice.amountPaidMinor - payment.amountMinor })
        .where(eq(invoices.id, invoiceId));
      updateReceivables(tx, invoice, { invoiceCount: 0, balanceMinor: payment.amountMinor });
      const amount = formatAmount(payment.amountMinor, invoice.currency);
      await this.audit.recordEvent(tx, member, {
        category: 'money',
        action: 'invoice.payment_removed',
        summary: `Removed an outside payment of ${amount} from invoice ${invoice.number}`,
        subject: { type: 'invoice', id: invoiceId },
      });
    });
  }

  private async assertReplay(
    tx: DbTransaction,
    invoiceId: string,
    input: OutsidePaymentInput,
  ): Promise<void> {
    const [first] = await tx.select().from(outsidePayments).where(eq(outsidePayments.id, input.id));
    if (first?.invoiceId !== invoiceId || first.amountMinor !== input.amountMinor) {
      throw Problem.conflict(
        'payment_already_recorded',
        'This payment was already recorded with different details. Check the invoice first.',
      );
    }
  }

  private async applyPayment(
    tx: DbTransaction,
    invoiceId: string | null,
    amountMinor: number,
  ): Promise<boolean> {
    const [invoice] = await addPayment(tx).execute({
      invoiceId,
      amountMinor,
      now: this.clock.now(),
    });
    if (!invoice) {
      return false;
    }
    const invoiceCount = invoice.status === 'paid' ? -1 : 0;
    updateReceivables(tx, invoice, { invoiceCount, balanceMinor: -amountMinor });
    return true;
  }
}
