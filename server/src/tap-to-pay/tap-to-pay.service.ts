import { Inject, Injectable } from '@nestjs/common';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { AuditService } from '../audit/audit.service.js';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { formatAmount } from '../common/currencies.js';
import { LOGGER, type Logger } from '../common/logger.js';
import { Problem } from '../common/problem.js';
import { Database, type DbTransaction } from '../database/database.js';
import { IdempotencyService } from '../idempotency/idempotency.service.js';
import type { IdempotentRequest } from '../idempotency/idempotent-request.js';
import { locations } from '../locations/locations.tables.js';
import { requireLocation } from '../locations/require-location.js';
import { PaymentsService } from '../payments/payments.service.js';
import {
  COMPLETED_STATUSES,
  transactions,
  type TransactionRow,
} from '../transactions/transactions.tables.js';
import { CardReadsService, getReadDeadline } from './card-reads.service.js';
import type { NewTapPayment, TapPayment } from './tap-to-pay.schemas.js';

function getTapState(payment: TransactionRow): TapPayment['state'] {
  if (payment.status === 'pending') {
    return 'waiting';
  }
  if (COMPLETED_STATUSES.includes(payment.status)) {
    return 'approved';
  }
  if (payment.status === 'failed') {
    return 'declined';
  }
  return payment.statusChangedAt >= getReadDeadline(payment) ? 'timed_out' : 'cancelled';
}

@Injectable()
export class TapToPayService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly cardReads: CardReadsService,
    private readonly idempotency: IdempotencyService,
    private readonly payments: PaymentsService,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  async createPayment(
    member: Member,
    request: IdempotentRequest,
    input: NewTapPayment,
  ): Promise<TapPayment> {
    const { id } = await this.idempotency.runOnce(member.business.id, request, {
      prepare: () => Promise.resolve(),
      commit: async (tx) => ({
        type: 'tap_payment',
        id: await this.startPayment(tx, member, input),
      }),
    });
    return this.loadPayment(member, id);
  }

  /** If the rail does not answer, the payment stays `waiting`. */
  async pollPayment(member: Member, paymentId: string): Promise<TapPayment> {
    const payment = await this.loadPayment(member, paymentId);
    if (payment.state !== 'waiting') {
      return payment;
    }
    try {
      await this.cardReads.refreshRead(payment);
    } catch (error) {
      this.logger.warn({ err: error, paymentId }, 'Card read refresh failed');
    }
    return this.loadPayment(member, paymentId);
  }

  async cancelPayment(member: Member, paymentId: string): Promise<TapPayment> {
    const { state } = await this.loadPayment(member, paymentId);
    if (state === 'waiting') {
      await this.cardReads.cancelRead(paymentId, 'The payment was cancelled.');
    }
    return this.loadPayment(member, paymentId);
  }

  /** Returns the payment's id. */
  private async startPayment(
    tx: DbTransaction,
    member: Member,
    input: NewTapPayment,
  ): Promise<string> {
    const { business } = member;
    const location = input.locationId && (await requireLocation(tx, business.id, input.locationId));
    const payment = await this.payments.createAttempt(tx, business, {
      transaction: {
        ...input,
        type: 'payment',
        source: 'tap',
        method: 'card',
        counterpartyName: 'Contactless card',
        description: location ? `Tap to Pay · ${location.name}` : 'Tap to Pay',
      },
    });
    await this.audit.recordEvent(tx, member, {
      category: 'money',
      action: 'tap_payment.created',
      summary: `Started a Tap to Pay payment of ${formatAmount(input.amountMinor, input.currency)}`,
      subject: { type: 'transaction', id: payment.id },
    });
    await this.cardReads.openRead(tx, payment);
    return payment.id;
  }

  private async loadPayment(
    member: Member,
    paymentId: string,
  ): Promise<TapPayment & TransactionRow> {
    const [payment] = await this.database.db
      .select({ ...getTableColumns(transactions), locationName: locations.name })
      .from(transactions)
      .leftJoin(locations, eq(locations.id, transactions.locationId))
      .where(
        and(
          eq(transactions.id, paymentId),
          eq(transactions.businessId, member.business.id),
          eq(transactions.type, 'payment'),
          eq(transactions.source, 'tap'),
        ),
      );
    if (!payment) {
      throw Problem.notFound('payment');
    }
    const secondsLeft = differenceInSeconds(getReadDeadline(payment), this.clock.now(), {
      roundingMethod: 'ceil',
    });
    return { ...payment, state: getTapState(payment), secondsLeft: Math.max(secondsLeft, 0) };
  }
}
