import { Injectable } from '@nestjs/common';
import { addSeconds } from 'date-fns/addSeconds';
import { eq, getTableColumns, lte } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { Database, type DbTransaction } from '../database/database.js';
import { JobsService } from '../jobs/jobs.service.js';
import { ChargeResultsService } from '../payments/charge-results.service.js';
import { PaymentsService } from '../payments/payments.service.js';
import { CANCELLATION_CODE } from '../rail/payment-rail.js';
import { RailService } from '../rail/rail.service.js';
import { transactions, type TransactionRow } from '../transactions/transactions.tables.js';
import { openCardReads } from './tap-to-pay.tables.js';

const READ_TIMEOUT_SECONDS = 60;

export function getReadDeadline(payment: TransactionRow): Date {
  return addSeconds(payment.createdAt, READ_TIMEOUT_SECONDS);
}

/** Opens and ends contactless reads. Only the rail's answer ends one, never a timer alone. */
@Injectable()
export class CardReadsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly chargeResults: ChargeResultsService,
    private readonly jobs: JobsService,
    private readonly payments: PaymentsService,
    private readonly rail: RailService,
  ) {
    jobs.registerPeriodicTask('end_expired_card_reads', () => this.endExpiredReads());
  }

  /** Starts the read once `tx` has committed. */
  async openRead(tx: DbTransaction, payment: TransactionRow): Promise<void> {
    const { id: reference, businessId, amountMinor, currency } = payment;
    const expiresAt = getReadDeadline(payment);
    await tx.insert(openCardReads).values({ paymentId: reference, businessId, expiresAt });
    tx.afterCommit.push(() =>
      this.rail
        .callAdapter(({ inPerson }) => inPerson.startCardRead({ reference, amountMinor, currency }))
        // The read may have started, so the rail must confirm its end.
        .catch(() => this.cancelRead(reference, 'The payment provider didn’t answer.')),
    );
  }

  /** Asks the rail about a pending payment, in case its webhook is late or its time is up. */
  refreshRead(payment: TransactionRow): Promise<void> {
    const expiresAt = getReadDeadline(payment);
    return expiresAt <= this.clock.now()
      ? this.cancelRead(payment.id, 'No card was presented in time.')
      : this.applyStatus(payment.id);
  }

  /** A card that was approved or declined before the rail received the cancellation keeps its result. */
  async cancelRead(paymentId: string, reason: string): Promise<void> {
    const result = await this.rail.callAdapter(({ inPerson }) =>
      inPerson.cancelCardRead(paymentId),
    );
    if (result.status === 'failed' && result.failure.code === CANCELLATION_CODE) {
      await this.payments.abandonAttempt(paymentId, reason);
    }
    await this.chargeResults.applyResult(paymentId, result);
  }

  private async applyStatus(paymentId: string): Promise<void> {
    const result = await this.rail.callAdapter(({ charges }) => charges.getStatus(paymentId));
    if (result.status !== 'not_found') {
      await this.chargeResults.applyResult(paymentId, result);
    }
  }

  /**
   * Ends the reads that no app is polling, for example because it was killed. A row stays
   * until a run finds its payment concluded, so an inconclusive answer is asked for again.
   */
  private async endExpiredReads(): Promise<void> {
    const { db } = this.database;
    const expiredPayments = await db
      .select(getTableColumns(transactions))
      .from(openCardReads)
      .innerJoin(transactions, eq(transactions.id, openCardReads.paymentId))
      .where(lte(openCardReads.expiresAt, this.clock.now()));
    await this.jobs.processEach(expiredPayments, async (payment) => {
      if (payment.status === 'pending') {
        await this.refreshRead(payment);
      } else {
        await db.delete(openCardReads).where(eq(openCardReads.paymentId, payment.id));
      }
    });
  }
}
