import { Inject, Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { AuditService } from '../audit/audit.service.js';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { formatAmount } from '../common/currencies.js';
import { Problem } from '../common/problem.js';
import { createId, createToken } from '../common/random.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import { defineStatement } from '../database/statement.js';
import { requireLocation } from '../locations/require-location.js';
import { ChargeResultsService } from '../payments/charge-results.service.js';
import { buildPayUrl } from '../payments/pay-url.js';
import { hasReservation } from '../payments/reservations.js';
import { RailService } from '../rail/rail.service.js';
import { transactions } from '../transactions/transactions.tables.js';
import { quickCharges } from './payment-links.tables.js';
import type { NewQuickCharge, QuickCharge } from './quick-charges.schemas.js';

const LIFETIME_MINUTES = 60;

const markPaid = defineStatement(
  'mark_quick_charge_paid',
  `update quick_charges set status = 'paid', payment_id = $2 where id = $1 and status = 'open'`,
);

function matchCharge(member: Member, chargeId: string): SQL | undefined {
  return and(eq(quickCharges.businessId, member.business.id), eq(quickCharges.id, chargeId));
}

@Injectable()
export class QuickChargesService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly rail: RailService,
    chargeResults: ChargeResultsService,
  ) {
    chargeResults.registerAcceptor(
      'checkout',
      async (tx, payment) => (await markPaid(tx, [payment.sourceId, payment.id])) === 1,
    );
  }

  async getCharge(member: Member, chargeId: string): Promise<QuickCharge> {
    const { db } = this.database;
    const [charge] = await db.select().from(quickCharges).where(matchCharge(member, chargeId));
    if (!charge) {
      throw Problem.notFound('charge');
    }
    const [payment = null] = await db
      .select()
      .from(transactions)
      .where(
        charge.paymentId
          ? eq(transactions.id, charge.paymentId)
          : eq(transactions.sourceId, charge.id),
      )
      .orderBy(desc(transactions.occurredAt), desc(transactions.id))
      .limit(1);
    const now = this.clock.now();
    const isReserved = payment !== null && hasReservation(payment, now);
    const isExpired = charge.status === 'open' && charge.expiresAt <= now && !isReserved;
    return {
      ...charge,
      url: buildPayUrl(this.config, 'checkout', charge.token),
      status: isExpired ? 'expired' : charge.status,
      payment,
    };
  }

  async createCharge(member: Member, input: NewQuickCharge): Promise<QuickCharge> {
    this.rail.requireAdapter();
    const id = createId();
    const now = this.clock.now();
    await this.database.runInTransaction(async (tx) => {
      if (input.locationId) {
        await requireLocation(tx, member.business.id, input.locationId);
      }
      await tx.insert(quickCharges).values({
        ...input,
        id,
        businessId: member.business.id,
        token: createToken(),
        expiresAt: addMinutes(now, LIFETIME_MINUTES),
        createdAt: now,
      });
      await this.audit.recordEvent(tx, member, {
        category: 'sales',
        action: 'quick_charge.created',
        summary: `Created a quick charge of ${formatAmount(input.amountMinor, input.currency)}`,
      });
    });
    return this.getCharge(member, id);
  }

  /** Returns the charge unchanged if it was paid first. */
  async cancelCharge(member: Member, chargeId: string): Promise<QuickCharge> {
    await this.database.runInTransaction(async (tx) => {
      const [charge] = await tx
        .update(quickCharges)
        .set({ status: 'cancelled' })
        .where(and(matchCharge(member, chargeId), eq(quickCharges.status, 'open')))
        .returning();
      if (charge) {
        await this.audit.recordEvent(tx, member, {
          category: 'sales',
          action: 'quick_charge.cancelled',
          summary: `Cancelled a quick charge of ${formatAmount(charge.amountMinor, charge.currency)}`,
        });
      }
    });
    return this.getCharge(member, chargeId);
  }
}
