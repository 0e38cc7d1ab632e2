import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import type { BusinessContext } from '../common/caller.js';
import { Database, type DbTransaction } from '../database/database.js';
import { definePipelinedStatement } from '../database/statement.js';
import type { ChargeAction, ChargeRequest } from '../rail/payment-rail.js';
import { getFirstPollTime } from '../rail/poll-schedule.js';
import { RailService } from '../rail/rail.service.js';
import { TransactionsService, type NewTransaction } from '../transactions/transactions.service.js';
import type { TransactionRow } from '../transactions/transactions.tables.js';
import { payments } from './payments.tables.js';
import { RESERVATION_MINUTES } from './reservations.js';

export interface NewAttempt {
  transaction: Omit<NewTransaction, 'status' | 'type'> & { type: 'payment' | 'deposit' };
  payerEmail?: string | null;
  payerKeyHash?: string;
  /** Known in advance only for a sale that a terminal started. It is unique among payments. */
  providerRef?: string;
  /** Defaults to 15 minutes from now. */
  expiresAt?: Date;
}

const insertPayment = definePipelinedStatement(
  'insert_payment',
  `insert into payments (id, business_id, payer_email, payer_key_hash, provider_ref, expires_at,
     next_poll_at, created_at)
   values ($1, $2, $3, $4, $5, $6, $7, $8)`,
);

/** Starts and abandons attempts to collect money. `ChargeResultsService` concludes them. */
@Injectable()
export class PaymentsService {
  constructor(
    private readonly database: Database,
    private readonly rail: RailService,
    private readonly transactions: TransactionsService,
  ) {}

  /** Stores a `pending` attempt. Commit it before calling the rail. */
  async createAttempt(
    tx: DbTransaction,
    business: Pick<BusinessContext, 'id' | 'timeZone'>,
    { transaction: input, ...details }: NewAttempt,
  ): Promise<TransactionRow> {
    this.rail.requireAdapter();
    const transaction = await this.transactions.createTransaction(tx, business, {
      ...input,
      status: 'pending',
    });
    const { id, createdAt } = transaction;
    insertPayment(tx, [
      id,
      business.id,
      details.payerEmail ?? null,
      details.payerKeyHash ?? null,
      details.providerRef ?? null,
      details.expiresAt ?? addMinutes(createdAt, RESERVATION_MINUTES),
      getFirstPollTime(createdAt),
      createdAt,
    ]);
    return transaction;
  }

  /** Asks the rail how the payer pays a committed attempt. If the rail fails, abandons the attempt. */
  async startCharge(request: ChargeRequest): Promise<ChargeAction> {
    try {
      const action = await this.rail.callAdapter((adapter) =>
        adapter.charges.createCharge(request),
      );
      await this.database.db
        .update(payments)
        .set({ action })
        .where(eq(payments.id, request.reference));
      return action;
    } catch (error) {
      await this.abandonAttempt(request.reference, 'The payment provider didn’t answer.');
      throw error;
    }
  }

  /** Cancels a `pending` attempt, which frees what it reserved. Late money is still credited. */
  async abandonAttempt(paymentId: string, failureReason: string): Promise<void> {
    await this.database.runInTransaction((tx) => this.cancelAttempt(tx, paymentId, failureReason));
  }

  /** `abandonAttempt` inside the caller's database transaction. Returns false if it had concluded. */
  async cancelAttempt(
    tx: DbTransaction,
    paymentId: string,
    failureReason: string,
  ): Promise<boolean> {
    const transaction = await this.transactions.lockTransaction(tx, paymentId);
    if (transaction.status !== 'pending') {
      return false;
    }
    this.transactions.updateTransaction(tx, transaction, { status: 'cancelled', failureReason });
    return true;
  }
}
