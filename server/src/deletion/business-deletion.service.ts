import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { memberships } from '../access/access.tables.js';
import { AuditService } from '../audit/audit.service.js';
import { updateBusinessRow } from '../businesses/business-queries.js';
import { businesses } from '../businesses/businesses.tables.js';
import type { BusinessContext, Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { Database, type DbTransaction, type Executor } from '../database/database.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { wallets } from '../ledger/ledger.tables.js';
import { MailService } from '../mail/mail.service.js';
import { lockTeam } from '../team/team-authorization.js';
import { listActiveMembers } from '../team/team-queries.js';
import { invitations } from '../team/team.tables.js';
import { terminalRequests } from '../terminals/terminals.tables.js';
import { selectFeedPage } from '../transactions/feed-query.js';
import { RepeatInvoicesService } from '../repeat-invoices/repeat-invoices.service.js';
import { SchedulesService } from '../transfers/schedules/schedules.service.js';
import { UsersService } from '../users/users.service.js';
import { createBusinessDeletedMail } from './deletion-mail.js';
import type { BusinessDeletionBlockers } from './deletion.schemas.js';

const MAX_LISTED_TRANSACTION_COUNT = 20;

@Injectable()
export class BusinessDeletionService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly ledger: LedgerService,
    private readonly mail: MailService,
    private readonly repeatInvoices: RepeatInvoicesService,
    private readonly schedules: SchedulesService,
    private readonly users: UsersService,
  ) {}

  getBlockers(member: Member): Promise<BusinessDeletionBlockers> {
    return this.selectBlockers(this.database.db, member.business);
  }

  /** Public pages and handle look-ups ignore a business with `deletedAt`, which retires them. */
  async deleteBusiness(member: Member, password: string): Promise<void> {
    await this.users.verifyPassword(member.userId, password);
    await this.database.runInTransaction(async (tx) => {
      await this.lockMoneyMovements(tx, member.business.id);
      const actor = await lockTeam(tx, member, 'business.delete');
      const { business } = actor;
      if ((await this.selectBlockers(tx, business)).isBlocked) {
        throw Problem.conflict(
          'business_not_empty',
          'This business still has money in it or on the way, so it can’t be deleted yet.',
        );
      }
      await this.audit.recordEvent(tx, actor, {
        category: 'settings',
        action: 'business.deleted',
        summary: 'Deleted the business',
      });
      await this.schedules.cancelAllSchedules(tx, business.id);
      await this.repeatInvoices.endAllSeries(tx, business.id);
      await this.removeTeam(tx, business);
      // A sole trader's legal details and addresses are personal data.
      await updateBusinessRow(tx, business.id, {
        deletedAt: this.clock.now(),
        legalName: null,
        registrationNumber: null,
        streetAddress: null,
        city: null,
        kycRejectionReason: null,
      });
      await tx
        .update(terminalRequests)
        .set({ deliveryAddress: '' })
        .where(eq(terminalRequests.businessId, business.id));
    });
  }

  /**
   * Every new feed row takes a foreign key lock on its business, which `for update` conflicts with.
   * A concurrent payment or transfer therefore either commits before the blockers are read, or
   * finds the business deleted.
   */
  private async lockMoneyMovements(tx: DbTransaction, businessId: string): Promise<void> {
    await tx.select().from(businesses).where(eq(businesses.id, businessId)).for('update');
    await tx
      .select()
      .from(wallets)
      .where(eq(wallets.businessId, businessId))
      .orderBy(wallets.currency)
      .for('no key update');
  }

  /** Reads the feed before the wallets, so that money which arrives in between is in one of them. */
  private async selectBlockers(
    executor: Executor,
    business: BusinessContext,
  ): Promise<BusinessDeletionBlockers> {
    const { items: transactions } = await selectFeedPage(executor, business, {
      status: ['pending', 'pending_approval', 'processing'],
      limit: MAX_LISTED_TRANSACTION_COUNT,
    });
    const balances = (await this.ledger.listWallets(executor, business.id)).filter(
      (wallet) => wallet.availableMinor + wallet.pendingMinor + wallet.reservedMinor > 0,
    );
    return { isBlocked: transactions.length + balances.length > 0, balances, transactions };
  }

  private async removeTeam(tx: DbTransaction, business: BusinessContext): Promise<void> {
    for (const { email } of await listActiveMembers(tx, business.id)) {
      this.mail.enqueueMail(tx, createBusinessDeletedMail(email, business.name));
    }
    await tx
      .update(memberships)
      .set({ status: 'removed' })
      .where(eq(memberships.businessId, business.id));
    await tx.delete(invitations).where(eq(invitations.businessId, business.id));
  }
}
