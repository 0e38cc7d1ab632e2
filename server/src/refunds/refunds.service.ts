import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { AuditService } from '../audit/audit.service.js';
import type { Member } from '../common/caller.js';
import { formatAmount } from '../common/currencies.js';
import { Problem } from '../common/problem.js';
import { Database, getOnlyRow, type DbTransaction } from '../database/database.js';
import { IdempotencyService } from '../idempotency/idempotency.service.js';
import type { IdempotentRequest } from '../idempotency/idempotent-request.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { payments, unsettledItems } from '../payments/payments.tables.js';
import { sumHeldItems } from '../payments/unsettled-items.js';
import { RailOperationsService } from '../rail-operations/rail-operations.service.js';
import { TransactionsService } from '../transactions/transactions.service.js';
import {
  COMPLETED_STATUSES,
  transactions,
  type TransactionRow,
} from '../transactions/transactions.tables.js';
import { PinService } from '../users/pin.service.js';
import { matchPaymentItems, releaseHeldItems, sumLiveRefunds } from './refund-queries.js';
import type { NewRefund, RefundPreview } from './refunds.schemas.js';
import { calculateReturnedFee } from './returned-fee.js';

interface ReceivedPayment {
  payment: TransactionRow;
  providerRef: string;
}

/** The lock serializes the refunds of one payment. */
async function lockReceivedPayment(
  tx: DbTransaction,
  member: Member,
  paymentId: string,
): Promise<ReceivedPayment> {
  const [row] = await tx
    .select({ payment: transactions, providerRef: payments.providerRef })
    .from(transactions)
    .innerJoin(payments, eq(payments.id, transactions.id))
    .where(
      and(
        eq(transactions.businessId, member.business.id),
        eq(transactions.id, paymentId),
        eq(transactions.type, 'payment'),
      ),
    )
    .for('no key update', { of: transactions });
  if (!row) {
    throw Problem.notFound('payment');
  }
  const { payment, providerRef } = row;
  if (!providerRef || !COMPLETED_STATUSES.includes(payment.status)) {
    throw Problem.conflict('payment_not_received', 'No money has arrived for this payment.');
  }
  return { payment, providerRef };
}

function createExcessProblem(refundableMinor: number, payment: TransactionRow): Problem {
  const message =
    refundableMinor === 0
      ? 'This payment has already been refunded in full.'
      : `You can refund at most ${formatAmount(refundableMinor, payment.currency)}.`;
  return Problem.invalidField('amountMinor', message, 'refund_exceeds_payment');
}

/** Starts refunds and keeps held payments. `RefundOutcomesService` concludes the refunds. */
@Injectable()
export class RefundsService {
  constructor(
    private readonly database: Database,
    private readonly audit: AuditService,
    private readonly idempotency: IdempotencyService,
    private readonly ledger: LedgerService,
    private readonly pins: PinService,
    private readonly railOperations: RailOperationsService,
    private readonly transactionsService: TransactionsService,
  ) {}

  previewRefund(member: Member, paymentId: string, amountMinor?: number): Promise<RefundPreview> {
    return this.database.runInTransaction(async (tx) => {
      const { payment } = await lockReceivedPayment(tx, member, paymentId);
      return this.planRefund(tx, payment, amountMinor);
    });
  }

  async createRefund(
    member: Member,
    request: IdempotentRequest,
    input: NewRefund,
  ): Promise<TransactionRow> {
    const { id } = await this.idempotency.runOnce(member.business.id, request, {
      prepare: () => this.pins.verifyPin(member.userId, input.pin),
      commit: async (tx) => ({
        type: 'transaction',
        id: await this.startRefund(tx, member, input),
      }),
    });
    return getOnlyRow(
      await this.database.db.select().from(transactions).where(eq(transactions.id, id)),
    );
  }

  /** Lets what is left of a held payment settle. Keeping any other payment changes nothing. */
  keepPayment(member: Member, paymentId: string): Promise<TransactionRow> {
    return this.database.runInTransaction(async (tx) => {
      const { payment } = await lockReceivedPayment(tx, member, paymentId);
      if (!payment.requiresRefund) {
        return payment;
      }
      await this.audit.recordEvent(tx, member, {
        category: 'money',
        action: 'payment.kept',
        summary: `Kept the unexpected payment ${payment.reference}`,
        subject: { type: 'transaction', id: paymentId },
      });
      await this.ledger.lockWallet(tx, payment.businessId, payment.currency);
      await releaseHeldItems(tx, paymentId);
      return this.transactionsService.updateTransaction(tx, payment, { requiresRefund: false });
    });
  }

  /** Splits a refund between the returned fee, `pending` and `available`. Locks the wallet. */
  private async planRefund(
    tx: DbTransaction,
    payment: TransactionRow,
    requestedMinor?: number,
  ): Promise<RefundPreview> {
    const earlierRefunds = await sumLiveRefunds(tx, payment.id);
    const refundableMinor = payment.amountMinor - earlierRefunds.amountMinor;
    const amountMinor = requestedMinor ?? refundableMinor;
    if (amountMinor > refundableMinor) {
      throw createExcessProblem(refundableMinor, payment);
    }
    const returnedFeeMinor = calculateReturnedFee(payment, earlierRefunds, amountMinor);
    const costMinor = amountMinor - returnedFeeMinor;
    const wallet = await this.ledger.lockWallet(tx, payment.businessId, payment.currency);
    // Held money serves only its own payment's refunds, so that it can always be given back.
    const drawableMinor = payment.requiresRefund
      ? await sumHeldItems(tx, wallet, matchPaymentItems(tx, payment.id))
      : wallet.pendingMinor - (await sumHeldItems(tx, wallet));
    const fromPendingMinor = Math.min(costMinor, drawableMinor);
    const fromAvailableMinor = costMinor - fromPendingMinor;
    const missingMinor = Math.max(fromAvailableMinor - wallet.availableMinor, 0);
    return {
      payment,
      refundableMinor,
      amountMinor,
      returnedFeeMinor,
      fromPendingMinor,
      fromAvailableMinor,
      missingMinor,
    };
  }

  /** Returns the refund's id. */
  private async startRefund(
    tx: DbTransaction,
    member: Member,
    { paymentId, amountMinor }: NewRefund,
  ): Promise<string> {
    const { payment, providerRef } = await lockReceivedPayment(tx, member, paymentId);
    const { returnedFeeMinor, fromPendingMinor, fromAvailableMinor } = await this.planRefund(
      tx,
      payment,
      amountMinor,
    );
    const { businessId, currency, counterpartyName, source, method, locationId, customerId } =
      payment;
    const refund = await this.transactionsService.createTransaction(tx, member.business, {
      type: 'refund',
      status: 'processing',
      sourceId: payment.id,
      amountMinor,
      feeMinor: -returnedFeeMinor,
      description: `Refund · ${payment.description}`,
      currency,
      counterpartyName,
      source,
      method,
      locationId,
      customerId,
    });
    if (fromPendingMinor > 0) {
      await tx.insert(unsettledItems).values({
        transactionId: refund.id,
        businessId,
        currency,
        netMinor: -fromPendingMinor,
        isHeld: payment.requiresRefund,
        createdAt: refund.createdAt,
      });
    }
    await this.audit.recordEvent(tx, member, {
      category: 'money',
      action: 'refund.created',
      summary: `Refunded ${formatAmount(amountMinor, currency)} of payment ${payment.reference}`,
      subject: { type: 'transaction', id: refund.id },
    });
    await this.railOperations.startOperation(tx, {
      kind: 'refund',
      transaction: refund,
      call: {
        channel: 'refunds',
        request: { amountMinor, currency, chargeProviderRef: providerRef },
      },
      fromPendingMinor,
      fromAvailableMinor,
      feeMinor: refund.feeMinor,
    });
    return refund.id;
  }
}
