import { Inject, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database, type DbTransaction } from '../database/database.js';
import { IdempotencyService } from '../idempotency/idempotency.service.js';
import { hashPayload, parseIdempotencyKey } from '../idempotency/idempotent-request.js';
import { PaymentsService } from '../payments/payments.service.js';
import { RailService } from '../rail/rail.service.js';
import { RateLimitsService, type RateLimit } from '../rate-limits/rate-limits.service.js';
import {
  findAttempt,
  isReservedByOthers,
  listPayerReservations,
  type Attempt,
} from './attempts.js';
import { parseCheckoutForm, type FormValues } from './checkout-form.js';
import { getAttemptPath } from './checkout-paths.js';
import { lockPayable } from './find-payable.js';
import type { Payable } from './payable.js';
import type { Payer } from './payer.js';

const PAYER_LIMIT: RateLimit = { name: 'checkout_payer', maxCount: 12, windowSeconds: 600 };

/** Higher than `PAYER_LIMIT`, because the customers of a mobile network share addresses. */
const IP_LIMIT: RateLimit = {
  name: 'checkout_ip',
  maxCount: 60,
  windowSeconds: 600,
  isPerIp: true,
};

const ABANDONED_REASON = 'The payer left this payment to pay another way.';

/** Starts and abandons a payer's attempts, for invoices, links and quick charges alike. */
@Injectable()
export class AttemptsService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly idempotency: IdempotencyService,
    private readonly payments: PaymentsService,
    private readonly rail: RailService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  /** Starts at most one attempt for the form's key, and returns the URL that the payer goes to. */
  async startAttempt(payable: Payable, payer: Payer, values: FormValues): Promise<string> {
    const request = {
      // The prefix keeps a payer's key apart from the keys of the business's members.
      key: `checkout:${parseIdempotencyKey(values.idempotencyKey)}`,
      requestHash: hashPayload({ payableId: payable.id, ...values }),
    };
    const { id } = await this.idempotency.runOnce(payable.business.id, request, {
      prepare: async () => {
        await this.rateLimits.consumeLimit(IP_LIMIT, payer.ipAddress);
        await this.rateLimits.consumeLimit(PAYER_LIMIT, payer.keyHash);
      },
      commit: async (tx) => ({
        type: 'transaction',
        id: await this.reservePayable(tx, payable, payer, values),
      }),
    });
    return this.getNextUrl(payable, await this.requireAttempt(payable, id));
  }

  async requireAttempt(payable: Payable, paymentId: string): Promise<Attempt> {
    const attempt = await findAttempt(this.database.db, payable, paymentId);
    if (!attempt) {
      throw Problem.notFound('payment');
    }
    return attempt;
  }

  async abandonAttempt(payable: Payable, payer: Payer, paymentId: string): Promise<void> {
    const attempt = await this.requireAttempt(payable, paymentId);
    if (attempt.payerKeyHash !== payer.keyHash) {
      throw Problem.forbidden('Only the browser that started this payment can change it.');
    }
    await this.payments.abandonAttempt(paymentId, ABANDONED_REASON);
  }

  /** Creates a pending attempt, which replaces the payer's earlier ones, and returns its id. */
  private async reservePayable(
    tx: DbTransaction,
    unlockedPayable: Payable,
    payer: Payer,
    values: FormValues,
  ): Promise<string> {
    const now = this.clock.now();
    const payable = await lockPayable(tx, unlockedPayable, now);
    if (payable.closedReason || (await isReservedByOthers(tx, payable, payer.keyHash, now))) {
      throw Problem.conflict('not_payable', 'This couldn’t be paid just now. Please try again.');
    }
    if (values.shownAmountMinor && values.shownAmountMinor !== String(payable.amountMinor)) {
      throw Problem.conflict('amount_changed', 'The amount has changed. Check it, then pay.');
    }
    const methods = this.rail.requireAdapter().charges.listMethods(payable.currency);
    const input = parseCheckoutForm(values, payable, methods);

    // Abandoning locks feed rows, which precede the payable in the lock order.
    for (const earlierId of await listPayerReservations(tx, payable, payer.keyHash, now)) {
      tx.afterCommit.push(() => this.payments.abandonAttempt(earlierId, ABANDONED_REASON));
    }
    const attempt = await this.payments.createAttempt(tx, payable.business, {
      transaction: {
        type: 'payment',
        source: payable.source,
        sourceId: payable.id,
        method: input.method,
        amountMinor: input.amount,
        currency: payable.currency,
        counterpartyName: payable.customer?.name ?? input.name ?? 'Customer',
        description: payable.description,
        customerId: payable.customer?.id,
        locationId: payable.locationId,
      },
      payerEmail: input.email,
      payerKeyHash: payer.keyHash,
    });
    return attempt.id;
  }

  /** Calls the rail unless an earlier request with the same key stored its answer. */
  private async getNextUrl(payable: Payable, attempt: Attempt): Promise<string> {
    const attemptPath = getAttemptPath(payable, attempt.id);
    if (attempt.status !== 'pending' || !attempt.method) {
      return attemptPath;
    }
    const action =
      attempt.action ??
      (await this.payments.startCharge({
        reference: attempt.id,
        amountMinor: attempt.amountMinor,
        currency: attempt.currency,
        method: attempt.method,
        merchantName: payable.business.name,
        payerEmail: attempt.payerEmail,
        returnUrl: this.config.PUBLIC_URL + attemptPath,
      }));
    return action.type === 'redirect' ? action.url : attemptPath;
  }
}
