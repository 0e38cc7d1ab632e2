import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { eq, inArray, lte } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { JobsService } from '../jobs/jobs.service.js';
import { buildNextPollTime, POLL_BATCH_SIZE } from '../rail/poll-schedule.js';
import { RailService } from '../rail/rail.service.js';
import { ChargeResultsService } from './charge-results.service.js';
import { PaymentsService } from './payments.service.js';
import { payments, type PaymentRow } from './payments.tables.js';

/** Polling of an expired attempt ends after this long. A later webhook is still credited. */
const MAX_POLL_DAYS = 3;

/** Concludes attempts whose webhook never came. */
@Injectable()
export class PaymentPollerService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly chargeResults: ChargeResultsService,
    private readonly jobs: JobsService,
    private readonly paymentsService: PaymentsService,
    private readonly rail: RailService,
  ) {
    jobs.registerPeriodicTask('poll_payments', () => this.pollDuePayments());
  }

  async pollPayment({ id, expiresAt }: Pick<PaymentRow, 'id' | 'expiresAt'>): Promise<void> {
    const result = await this.rail.callAdapter((adapter) => adapter.charges.getStatus(id));
    if (result.status === 'succeeded' || result.status === 'failed') {
      await this.chargeResults.applyResult(id, result);
      return;
    }
    const now = this.clock.now();
    if (expiresAt <= now) {
      await this.paymentsService.abandonAttempt(id, 'The payment wasn’t completed in time.');
    }
    if (expiresAt <= subDays(now, MAX_POLL_DAYS)) {
      await this.database.db.update(payments).set({ nextPollAt: null }).where(eq(payments.id, id));
    }
  }

  private pollDuePayments(): Promise<void> {
    return this.jobs.processClaimedRows(
      () => this.claimDuePayments(),
      POLL_BATCH_SIZE,
      (payment) => this.pollPayment(payment),
    );
  }

  private claimDuePayments(): Promise<PaymentRow[]> {
    const { db } = this.database;
    const now = this.clock.now();
    const dueIds = db
      .select({ id: payments.id })
      .from(payments)
      .where(lte(payments.nextPollAt, now))
      .orderBy(payments.nextPollAt)
      .limit(POLL_BATCH_SIZE)
      .for('no key update', { skipLocked: true });
    return db
      .update(payments)
      .set({ nextPollAt: buildNextPollTime(payments.createdAt, now) })
      .where(inArray(payments.id, dueIds))
      .returning();
  }
}
