import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { memberships } from '../access/access.tables.js';
import { findMember } from '../access/find-member.js';
import { isLastOwner } from '../access/is-last-owner.js';
import { SessionsService } from '../access/sessions.service.js';
import { OneTimeCodesService } from '../auth/one-time-codes.service.js';
import { businesses } from '../businesses/businesses.tables.js';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { Database, getOnlyRow, type DbTransaction, type Executor } from '../database/database.js';
import { JobsService } from '../jobs/jobs.service.js';
import { MailService } from '../mail/mail.service.js';
import { notifications } from '../notifications/notifications.tables.js';
import { MembersService } from '../team/members.service.js';
import { invitations } from '../team/team.tables.js';
import { UsersService } from '../users/users.service.js';
import { users } from '../users/users.tables.js';
import { createRequestReceivedMail, createUserDeletedMail } from './deletion-mail.js';
import type { UserDeletionBlockers } from './deletion.schemas.js';
import { deletionRequests } from './deletion.tables.js';

const BATCH_SIZE = 100;

/** Ordered by id, which is the order in which the businesses are locked. */
function listMemberBusinesses(
  executor: Executor,
  userId: string,
): Promise<{ id: string; name: string }[]> {
  return executor
    .select({ id: businesses.id, name: businesses.name })
    .from(memberships)
    .innerJoin(businesses, eq(businesses.id, memberships.businessId))
    .where(and(eq(memberships.userId, userId), eq(memberships.status, 'active')))
    .orderBy(businesses.id);
}

/** A request closes the account at once. A periodic task then erases its personal data. */
@Injectable()
export class UserDeletionService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly codes: OneTimeCodesService,
    private readonly jobs: JobsService,
    private readonly mail: MailService,
    private readonly members: MembersService,
    private readonly sessions: SessionsService,
    private readonly usersService: UsersService,
  ) {
    jobs.registerPeriodicTask('complete_deletion_requests', () => this.completeRequests());
  }

  async getBlockers(userId: string): Promise<UserDeletionBlockers> {
    const { db } = this.database;
    const ownedBusinesses: UserDeletionBlockers['businesses'] = [];
    for (const business of await listMemberBusinesses(db, userId)) {
      if (await isLastOwner(db, business.id, userId)) {
        ownedBusinesses.push(business);
      }
    }
    return { businesses: ownedBusinesses };
  }

  async sendCode(userId: string, password: string, ipAddress: string): Promise<void> {
    const { email } = await this.usersService.verifyPassword(userId, password);
    const [business] = (await this.getBlockers(userId)).businesses;
    if (business) {
      throw Problem.conflict(
        'last_owner',
        `You’re the only owner of ${business.name}. Make someone else an owner, or delete the business first.`,
      );
    }
    await this.codes.sendCode({ email, purpose: 'deletion', ipAddress });
  }

  async createRequest(userId: string, code: string): Promise<void> {
    const user = await this.usersService.getUser(userId);
    await this.codes.consumeCode(user.email, 'deletion', code);
    await this.database.runInTransaction(async (tx) => {
      const now = this.clock.now();
      await this.usersService.lockAuthenticatedUser(tx, user);
      await this.leaveBusinesses(tx, userId);
      await this.sessions.deleteUserSessions(tx, userId);
      await tx.update(users).set({ deletedAt: now }).where(eq(users.id, userId));
      await tx.insert(deletionRequests).values({ userId, createdAt: now });
      this.mail.enqueueMail(tx, createRequestReceivedMail(user.email));
    });
  }

  /** Throws `last_owner` if a business would be left without an owner. */
  private async leaveBusinesses(tx: DbTransaction, userId: string): Promise<void> {
    for (const { id } of await listMemberBusinesses(tx, userId)) {
      const member = await findMember(tx, id, userId);
      if (member) {
        await this.members.endOwnMembership(tx, member);
      }
    }
  }

  private async completeRequests(): Promise<void> {
    const requests = await this.database.db
      .select()
      .from(deletionRequests)
      .where(eq(deletionRequests.status, 'received'))
      .orderBy(deletionRequests.createdAt)
      .limit(BATCH_SIZE);
    await this.jobs.processEach(requests, ({ id, userId }) =>
      this.database.runInTransaction(async (tx) => {
        const claim = await tx
          .update(deletionRequests)
          .set({ status: 'done', completedAt: this.clock.now() })
          .where(and(eq(deletionRequests.id, id), eq(deletionRequests.status, 'received')));
        if (claim.rowCount === 1) {
          await this.eraseUser(tx, userId);
        }
      }),
    );
  }

  /** Keeps the row of `users`, to which financial and audit records refer by id. */
  private async eraseUser(tx: DbTransaction, userId: string): Promise<void> {
    const isUser = eq(users.id, userId);
    const { email } = getOnlyRow(await tx.select().from(users).where(isUser));
    await tx.delete(notifications).where(eq(notifications.userId, userId));
    await tx.delete(invitations).where(eq(invitations.email, email));
    // A request that was in flight when the account closed may have added a membership.
    await tx.update(memberships).set({ status: 'removed' }).where(eq(memberships.userId, userId));
    await tx
      .update(users)
      .set({
        email: `${userId}@deleted.invalid`,
        displayName: null,
        phone: null,
        passwordHash: '',
        pinHash: null,
        mutedEmailCategories: [],
      })
      .where(isUser);
    this.mail.enqueueMail(tx, createUserDeletedMail(email));
  }
}
