import { Inject, Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, isNull } from 'drizzle-orm';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import { matchReservations } from '../payments/reservations.js';
import { sumAmounts } from '../portable/money-math.js';
import {
  COMPLETED_STATUSES,
  transactions,
  type TransactionRow,
  type TransactionType,
} from '../transactions/transactions.tables.js';
import { findRecipient, requireInvoice } from './invoice-queries.js';
import { buildPayUrl } from '../payments/pay-url.js';
import { getBalanceMinor, getInvoiceStatus } from './invoice-state.js';
import type { Invoice } from './invoices.schemas.js';
import { invoiceDeliveries, outsidePayments } from './invoices.tables.js';

const MAX_ENTRY_COUNT = 100;

@Injectable()
export class InvoiceDetailService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getInvoice({ business, permissions }: Member, invoiceId: string): Promise<Invoice> {
    const { db } = this.database;
    const invoice = await requireInvoice(db, business.id, invoiceId);
    const [recipient, deliveries, outsidePaymentRows, onlinePayments, isPaymentInProgress] =
      await Promise.all([
        findRecipient(db, invoice),
        db
          .select()
          .from(invoiceDeliveries)
          .where(eq(invoiceDeliveries.invoiceId, invoiceId))
          .orderBy(desc(invoiceDeliveries.createdAt), desc(invoiceDeliveries.id))
          .limit(MAX_ENTRY_COUNT),
        db
          .select()
          .from(outsidePayments)
          .where(and(eq(outsidePayments.invoiceId, invoiceId), isNull(outsidePayments.removedAt)))
          .orderBy(desc(outsidePayments.createdAt))
          .limit(MAX_ENTRY_COUNT),
        this.listCompleted(business.id, 'payment', [invoiceId]),
        this.isReserved(invoiceId),
      ]);
    const visiblePayments = permissions.includes('payment.view') ? onlinePayments : [];
    const refundedIds = visiblePayments.filter((row) => row.refundedMinor > 0).map((row) => row.id);
    return {
      ...invoice,
      status: getInvoiceStatus(invoice, this.clock.now(), business.timeZone),
      balanceMinor: getBalanceMinor(invoice),
      refundedMinor: sumAmounts(
        onlinePayments
          .filter((payment) => payment.currency === invoice.currency)
          .map((payment) => payment.refundedMinor),
      ),
      payUrl: invoice.payToken && buildPayUrl(this.config, 'invoice', invoice.payToken),
      recipient,
      isPaymentInProgress,
      deliveries,
      outsidePayments: outsidePaymentRows,
      payments: visiblePayments,
      refunds:
        refundedIds.length > 0 ? await this.listCompleted(business.id, 'refund', refundedIds) : [],
    };
  }

  private async listCompleted(
    businessId: string,
    type: TransactionType,
    sourceIds: string[],
  ): Promise<TransactionRow[]> {
    return this.database.db
      .select()
      .from(transactions)
      .where(
        and(
          eq(transactions.businessId, businessId),
          inArray(transactions.sourceId, sourceIds),
          eq(transactions.type, type),
          inArray(transactions.status, COMPLETED_STATUSES),
        ),
      )
      .orderBy(desc(transactions.occurredAt), desc(transactions.id))
      .limit(MAX_ENTRY_COUNT);
  }

  private async isReserved(invoiceId: string): Promise<boolean> {
    const reservations = matchReservations(invoiceId, this.clock.now());
    return (await this.database.db.$count(transactions, reservations)) > 0;
  }
}
