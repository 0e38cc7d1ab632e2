import { Inject, Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq } from 'drizzle-orm';
import { AuditService } from '../audit/audit.service.js';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { formatAmount, type CurrencyCode } from '../common/currencies.js';
import { Problem } from '../common/problem.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database, type DbTransaction } from '../database/database.js';
import { IdempotencyService } from '../idempotency/idempotency.service.js';
import type { IdempotentRequest } from '../idempotency/idempotent-request.js';
import { PaymentsService } from '../payments/payments.service.js';
import { payments } from '../payments/payments.tables.js';
import { METHOD_LABELS } from '../rail/method-labels.js';
import { RailService } from '../rail/rail.service.js';
import { transactions } from '../transactions/transactions.tables.js';
import {
  DEPOSIT_METHODS,
  type Deposit,
  type DepositMethod,
  type NewDeposit,
} from './deposits.schemas.js';

/** A deposit reserves nothing, so it can wait longer than a checkout attempt. */
const EXPIRY_MINUTES = 60;

/** Starts "Add money" charges. `ChargeResultsService` credits them to `available`. */
@Injectable()
export class DepositsService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly idempotency: IdempotencyService,
    private readonly paymentsService: PaymentsService,
    private readonly rail: RailService,
  ) {}

  listMethods(currency: CurrencyCode): DepositMethod[] {
    const railMethods = this.rail.requireAdapter().charges.listMethods(currency);
    return DEPOSIT_METHODS.filter((method) => railMethods.includes(method));
  }

  async createDeposit(
    member: Member,
    request: IdempotentRequest,
    input: NewDeposit,
  ): Promise<Deposit> {
    const { id } = await this.idempotency.runOnce(member.business.id, request, {
      prepare: () => Promise.resolve(this.assertMethodIsOffered(input)),
      commit: async (tx) => ({
        type: 'transaction',
        id: await this.startDeposit(tx, member, input),
      }),
    });
    return this.getDeposit(member, id);
  }

  async getDeposit(member: Member, depositId: string): Promise<Deposit> {
    const [row] = await this.database.db
      .select({ deposit: transactions, action: payments.action })
      .from(transactions)
      .innerJoin(payments, eq(payments.id, transactions.id))
      .where(
        and(
          eq(transactions.businessId, member.business.id),
          eq(transactions.id, depositId),
          eq(transactions.type, 'deposit'),
        ),
      );
    if (!row) {
      throw Problem.notFound('deposit');
    }
    return { ...row.deposit, action: row.deposit.status === 'pending' ? row.action : null };
  }

  /** Money that arrives afterwards is still credited. */
  async cancelDeposit(member: Member, depositId: string): Promise<Deposit> {
    const { amountMinor, currency } = await this.getDeposit(member, depositId);
    await this.database.runInTransaction(async (tx) => {
      if (await this.paymentsService.cancelAttempt(tx, depositId, 'This was cancelled.')) {
        await this.audit.recordEvent(tx, member, {
          category: 'money',
          action: 'deposit.cancelled',
          summary: `Cancelled adding ${formatAmount(amountMinor, currency)}`,
          subject: { type: 'transaction', id: depositId },
        });
      }
    });
    return this.getDeposit(member, depositId);
  }

  private assertMethodIsOffered({ method, currency }: NewDeposit): void {
    if (!this.listMethods(currency).includes(method)) {
      throw Problem.invalidField(
        'method',
        `${METHOD_LABELS[method]} isn’t available for ${currency}.`,
      );
    }
  }

  /** Returns the deposit's id. If the rail does not answer, `startCharge` cancels the deposit. */
  private async startDeposit(
    tx: DbTransaction,
    member: Member,
    input: NewDeposit,
  ): Promise<string> {
    const { business } = member;
    const { id } = await this.paymentsService.createAttempt(tx, business, {
      transaction: {
        ...input,
        type: 'deposit',
        counterpartyName: 'Money added',
        description: METHOD_LABELS[input.method],
      },
      expiresAt: addMinutes(this.clock.now(), EXPIRY_MINUTES),
    });
    await this.audit.recordEvent(tx, member, {
      category: 'money',
      action: 'deposit.created',
      summary: `Started adding ${formatAmount(input.amountMinor, input.currency)}`,
      subject: { type: 'transaction', id },
    });
    tx.afterCommit.push(() =>
      this.paymentsService.startCharge({
        ...input,
        reference: id,
        merchantName: business.name,
        payerEmail: null,
        returnUrl: `${this.config.PUBLIC_URL}/deposits/${id}/return`,
      }),
    );
    return id;
  }
}
