import { Inject, Injectable } from '@nestjs/common';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { businesses } from '../businesses/businesses.tables.js';
import { isBusinessDeleted } from '../businesses/is-business-deleted.js';
import { Clock } from '../common/clock.js';
import { formatAmount } from '../common/currencies.js';
import { getLocalDate } from '../common/local-date.js';
import { LOGGER, type Logger } from '../common/logger.js';
import { Database, definePreparedQuery, type DbTransaction } from '../database/database.js';
import { definePipelinedStatement } from '../database/statement.js';
import { LedgerService, type PostingLeg } from '../ledger/ledger.service.js';
import { NotifierService } from '../notifications/notifier.service.js';
import { calculateFee } from '../pricing/fees.js';
import { CANCELLATION_CODE, type ChargeResult } from '../rail/payment-rail.js';
import { TransactionsService } from '../transactions/transactions.service.js';
import {
  COMPLETED_STATUSES,
  transactions,
  type PaymentSource,
  type TransactionRow,
} from '../transactions/transactions.tables.js';
import { payments } from './payments.tables.js';

/**
 * Applies money that arrived, in the requested amount and currency, to its invoice, link or quick
 * charge. Returns false if that record can no longer take it, which flags `requiresRefund`.
 * `payment.status` is the attempt's status before the money arrived.
 */
type PaymentAcceptor = (tx: DbTransaction, payment: TransactionRow) => Promise<boolean>;

/** Runs in the database transaction that credits a payment or deposit. */
type PaymentListener = (tx: DbTransaction, payment: TransactionRow) => void;

type Success = Extract<ChargeResult, { status: 'succeeded' }>;
type Failure = Extract<ChargeResult, { status: 'failed' }>;

interface LockedAttempt {
  attempt: TransactionRow;
  timeZone: string;
  businessDeletedAt: Date | null;
}

const lockAttempt = definePreparedQuery((db) =>
  db
    .select({
      attempt: getTableColumns(transactions),
      timeZone: businesses.timeZone,
      businessDeletedAt: businesses.deletedAt,
    })
    .from(transactions)
    .innerJoin(payments, eq(payments.id, transactions.id))
    .innerJoin(businesses, eq(businesses.id, transactions.businessId))
    .where(eq(transactions.id, sql.placeholder('id')))
    .for('no key update', { of: transactions })
    .prepare('lock_payment_attempt'),
);

/** Stops polling and, if $3 is true, queues the net amount for settlement. */
const recordArrival = definePipelinedStatement(
  'record_payment_arrival',
  `with payment as (
     update payments set provider_ref = $2, next_poll_at = null where id = $1 returning business_id
   )
   insert into unsettled_items (transaction_id, business_id, currency, net_minor, is_held, created_at)
   select $1, business_id, $4, $5, $6, $7 from payment where $3`,
);

function calculateCollectionFee(
  attempt: TransactionRow,
  { amountMinor, currency }: Success,
): number {
  const isInPerson = attempt.source === 'pos' || attempt.source === 'tap';
  const feeMinor = calculateFee(
    isInPerson ? 'in_person_payment' : 'online_payment',
    amountMinor,
    currency,
  );
  return Math.min(feeMinor, amountMinor);
}

/** Concludes attempts from webhooks and polls, which may be duplicated, late or out of order. */
@Injectable()
export class ChargeResultsService {
  private readonly acceptors = new Map<PaymentSource | null, PaymentAcceptor>();
  private readonly listeners: PaymentListener[] = [];

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly ledger: LedgerService,
    private readonly notifier: NotifierService,
    private readonly transactionsService: TransactionsService,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  /** A source without an acceptor accepts every payment. */
  registerAcceptor(source: PaymentSource, acceptor: PaymentAcceptor): void {
    this.acceptors.set(source, acceptor);
  }

  registerListener(listener: PaymentListener): void {
    this.listeners.push(listener);
  }

  async applyResult(paymentId: string, result: ChargeResult): Promise<void> {
    if (result.status === 'pending') {
      return;
    }
    await this.database.runInTransaction((tx) => this.recordResult(tx, paymentId, result));
  }

  /** `applyResult` inside the caller's database transaction. */
  async recordResult(
    tx: DbTransaction,
    paymentId: string,
    result: Success | Failure,
  ): Promise<void> {
    const [locked] = await lockAttempt(tx).execute({ id: paymentId });
    if (!locked) {
      this.logger.warn({ paymentId }, 'Ignored a charge result with an unknown reference');
    } else if (!COMPLETED_STATUSES.includes(locked.attempt.status)) {
      await (result.status === 'failed'
        ? this.recordFailure(tx, locked.attempt, result)
        : this.recordSuccess(tx, locked, result));
    }
  }

  private async recordFailure(
    tx: DbTransaction,
    attempt: TransactionRow,
    result: Failure,
  ): Promise<void> {
    await tx.update(payments).set({ nextPollAt: null }).where(eq(payments.id, attempt.id));
    const isCancellation = result.failure.code === CANCELLATION_CODE;
    // A payer can still submit an abandoned attempt, and must then be told of its decline.
    if (attempt.status === 'pending' || (attempt.status === 'cancelled' && !isCancellation)) {
      this.transactionsService.updateTransaction(tx, attempt, {
        status: isCancellation ? 'cancelled' : 'failed',
        counterpartyName: (!attempt.customerId && result.payerName) || attempt.counterpartyName,
        failureCode: isCancellation ? null : result.failure.code,
        failureReason: result.failure.reason,
      });
    }
  }

  private async recordSuccess(
    tx: DbTransaction,
    locked: LockedAttempt,
    result: Success,
  ): Promise<void> {
    const { attempt, timeZone, businessDeletedAt } = locked;
    const { amountMinor, currency } = result;
    // A pending attempt blocks a deletion, so only late money needs the lock on the business.
    const isDeleted =
      attempt.status === 'pending'
        ? businessDeletedAt !== null
        : await isBusinessDeleted(tx, attempt.businessId);
    const account = isDeleted ? 'suspense' : attempt.type === 'deposit' ? 'available' : 'pending';
    const isCollection = account === 'pending';
    const feeMinor = isCollection ? calculateCollectionFee(attempt, result) : 0;
    const requiresRefund = isCollection && !(await this.acceptPayment(tx, attempt, result));
    const netMinor = amountMinor - feeMinor;
    const now = this.clock.now();

    const payment = this.transactionsService.updateTransaction(tx, attempt, {
      status: 'success',
      amountMinor,
      currency,
      feeMinor,
      requiresRefund,
      counterpartyName: (!attempt.customerId && result.payerName) || attempt.counterpartyName,
      failureCode: null,
      failureReason: null,
      occurredAt: now,
      businessDate: getLocalDate(now, timeZone),
    });
    recordArrival(tx, [
      payment.id,
      result.providerRef,
      isCollection,
      currency,
      netMinor,
      requiresRefund,
      now,
    ]);
    if (requiresRefund) {
      await this.notifyOfUnexpectedPayment(tx, payment);
    }
    for (const listener of this.listeners) {
      listener(tx, payment);
    }
    const leg: PostingLeg = {
      businessId: payment.businessId,
      transactionId: payment.id,
      changes: { rail: -amountMinor, fees: feeMinor, [account]: netMinor },
    };
    await this.ledger.post(tx, { sourceId: payment.id, kind: 'receive', currency, legs: [leg] });
  }

  private async acceptPayment(
    tx: DbTransaction,
    attempt: TransactionRow,
    result: Success,
  ): Promise<boolean> {
    if (result.amountMinor !== attempt.amountMinor || result.currency !== attempt.currency) {
      return false;
    }
    return (await this.acceptors.get(attempt.source)?.(tx, attempt)) ?? true;
  }

  private notifyOfUnexpectedPayment(tx: DbTransaction, payment: TransactionRow): Promise<void> {
    const amount = formatAmount(payment.amountMinor, payment.currency);
    return this.notifier.notifyMembers(tx, {
      businessId: payment.businessId,
      audience: { permission: 'refund.create' },
      category: 'payments',
      title: `Refund or keep ${amount}`,
      body: `This payment for “${payment.description}” arrived late or in a different amount. It won’t settle until you refund it or keep it.`,
      subject: { type: 'transaction', id: payment.id },
    });
  }
}
