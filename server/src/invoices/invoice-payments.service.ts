import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { DbTransaction } from '../database/database.js';
import { defineStatement } from '../database/statement.js';
import { ChargeResultsService } from '../payments/charge-results.service.js';

/** Adds $2 to an open invoice whose balance covers it, and closes the invoice at a zero balance. */
const addPayment = defineStatement(
  'add_invoice_payment',
  `update invoices
   set amount_paid_minor = amount_paid_minor + $2,
       status = case when amount_paid_minor + $2 = total_minor then 'paid' else status end,
       closed_at = case when amount_paid_minor + $2 = total_minor then $3::timestamptz end
   where id = $1 and status = 'sent' and amount_paid_minor + $2 <= total_minor`,
);

@Injectable()
export class InvoicePaymentsService {
  constructor(
    private readonly clock: Clock,
    chargeResults: ChargeResultsService,
  ) {
    chargeResults.registerAcceptor('invoice', (tx, payment) =>
      this.applyPayment(tx, payment.sourceId, payment.amountMinor),
    );
  }

  private async applyPayment(
    tx: DbTransaction,
    invoiceId: string | null,
    amountMinor: number,
  ): Promise<boolean> {
    return (await addPayment(tx, [invoiceId, amountMinor, this.clock.now()])) === 1;
  }
}
