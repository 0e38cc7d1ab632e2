import { Injectable } from '@nestjs/common';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { businesses } from '../businesses/businesses.tables.js';
import { Clock } from '../common/clock.js';
import { formatAmount } from '../common/currencies.js';
import { Database, definePreparedQuery, getOnlyRow } from '../database/database.js';
import { invoices } from '../invoices/invoices.tables.js';
import { JobsService, type JobDefinition } from '../jobs/jobs.service.js';
import { MailService, type Mail } from '../mail/mail.service.js';
import { NotifierService } from '../notifications/notifier.service.js';
import { ChargeResultsService } from '../payments/charge-results.service.js';
import { payments } from '../payments/payments.tables.js';
import { transactions, type TransactionRow } from '../transactions/transactions.tables.js';
import { ONLINE_SOURCES } from './checkout-paths.js';
import { describeUnexpectedPayment, listReceiptRows } from './receipt-rows.js';

const REPORT_PAYMENT_JOB: JobDefinition<{ paymentId: string }> = { name: 'report_online_payment' };

interface PaymentReport {
  payment: TransactionRow;
  businessName: string;
  timeZone: string;
  /** Null unless the payment is for an invoice that is still open. */
  invoiceBalanceMinor: number | null;
}

const selectReport = definePreparedQuery((db) =>
  db
    .select({
      payment: getTableColumns(transactions),
      businessName: businesses.name,
      timeZone: businesses.timeZone,
      businessDeletedAt: businesses.deletedAt,
      payerEmail: payments.payerEmail,
      receiptSentAt: payments.receiptSentAt,
      invoiceBalanceMinor: sql`case when ${invoices.status} = 'sent'
        then ${invoices.totalMinor} - ${invoices.amountPaidMinor} end`.mapWith(Number),
    })
    .from(transactions)
    .innerJoin(payments, eq(payments.id, transactions.id))
    .innerJoin(businesses, eq(businesses.id, transactions.businessId))
    .leftJoin(invoices, eq(invoices.id, transactions.sourceId))
    .where(eq(transactions.id, sql.placeholder('id')))
    .prepare('select_payment_report'),
);

const markReceiptSent = definePreparedQuery((db) =>
  db
    .update(payments)
    .set({ receiptSentAt: sql`${sql.placeholder('now')}` })
    .where(eq(payments.id, sql.placeholder('id')))
    .prepare('mark_receipt_sent'),
);

function formatBalance({ payment, invoiceBalanceMinor }: PaymentReport): string | null {
  return invoiceBalanceMinor === null || payment.requiresRefund
    ? null
    : formatAmount(invoiceBalanceMinor, payment.currency);
}

function buildReceiptMail(report: PaymentReport, to: string): Mail {
  const { payment, businessName } = report;
  const amount = formatAmount(payment.amountMinor, payment.currency);
  const balance = formatBalance(report);
  return {
    to,
    subject: `Your receipt from ${businessName} for ${amount}`,
    heading: `You paid ${businessName}`,
    paragraphs: [
      payment.requiresRefund
        ? describeUnexpectedPayment(businessName)
        : 'Thank you. Your payment has arrived.',
    ],
    highlight: amount,
    rows: [
      { label: 'For', value: payment.description },
      ...listReceiptRows(payment, report.timeZone),
      ...(balance ? [{ label: 'Amount due', value: balance }] : []),
    ],
    footnote: `Sent with Tillwell for ${businessName}. For a question or a refund, contact them and quote the reference.`,
  };
}

/** Tells the merchant and the payer of an online payment, in one job after its confirmation. */
@Injectable()
export class ReceiptsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly mail: MailService,
    private readonly notifier: NotifierService,
    chargeResults: ChargeResultsService,
    jobs: JobsService,
  ) {
    jobs.registerJob(REPORT_PAYMENT_JOB, ({ paymentId }) => this.reportPayment(paymentId));
    chargeResults.registerListener((tx, payment) => {
      if (ONLINE_SOURCES.some((source) => source === payment.source)) {
        jobs.enqueueJob(tx, REPORT_PAYMENT_JOB, { paymentId: payment.id });
      }
    });
  }

  /** Safe to repeat: the notification is deduplicated and the sent receipt is recorded. */
  async reportPayment(paymentId: string): Promise<void> {
    const { db } = this.database;
    const report = getOnlyRow(await selectReport(db).execute({ id: paymentId }));
    if (report.businessDeletedAt) {
      return;
    }
    // `ChargeResultsService` has already asked the merchant to refund or keep such a payment.
    if (!report.payment.requiresRefund) {
      await this.notifyMerchant(report);
    }
    if (report.payerEmail && !report.receiptSentAt) {
      await this.mail.sendMail(buildReceiptMail(report, report.payerEmail));
      await markReceiptSent(db).execute({ id: paymentId, now: this.clock.now() });
    }
  }

  private notifyMerchant(report: PaymentReport): Promise<void> {
    const { id, businessId, source, counterpartyName, description, ...payment } = report.payment;
    const balance = formatBalance(report);
    const balanceText = balance ? ` ${balance} is still due.` : '';
    return this.database.runInTransaction((tx) =>
      this.notifier.notifyMembers(tx, {
        businessId,
        audience: { permission: source === 'invoice' ? 'invoice.manage' : 'payment_link.manage' },
        category: 'payments',
        title: `You were paid ${formatAmount(payment.amountMinor, payment.currency)}`,
        body: `${counterpartyName} paid for “${description}”.${balanceText}`,
        subject: { type: 'transaction', id },
        deduplicationKey: `payment:${id}`,
      }),
    );
  }
}
