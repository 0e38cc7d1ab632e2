import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, isNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { memberships, roles } from '../access/access.tables.js';
import { AuditService } from '../audit/audit.service.js';
import { lockBusiness } from '../businesses/business-queries.js';
import type { BusinessReference } from '../businesses/businesses.schemas.js';
import { businesses } from '../businesses/businesses.tables.js';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { Database, type DbTransaction } from '../database/database.js';
import { NotifierService } from '../notifications/notifier.service.js';
import { users } from '../users/users.tables.js';
import { listPendingInvitations, type InvitationRecord } from './team-queries.js';
import type { ReceivedInvitationList } from './team.schemas.js';
import { invitations } from './team.tables.js';

const MAX_LISTED_COUNT = 50;

const inviters = alias(users, 'inviters');

@Injectable()
export class ReceivedInvitationsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly notifier: NotifierService,
  ) {}

  async listInvitations(userId: string): Promise<ReceivedInvitationList> {
    const items = await this.database.db
      .select({
        id: invitations.id,
        businessName: businesses.name,
        roleName: roles.name,
        inviterEmail: inviters.email,
      })
      .from(invitations)
      .innerJoin(users, eq(users.email, invitations.email))
      .innerJoin(inviters, eq(inviters.id, invitations.invitedBy))
      .innerJoin(businesses, eq(businesses.id, invitations.businessId))
      .innerJoin(roles, eq(roles.id, invitations.roleId))
      .where(
        and(
          eq(users.id, userId),
          eq(invitations.status, 'pending'),
          gt(invitations.expiresAt, this.clock.now()),
          isNull(businesses.deletedAt),
        ),
      )
      .orderBy(desc(invitations.sentAt), desc(invitations.id))
      .limit(MAX_LISTED_COUNT);
    return { items };
  }

  acceptInvitation(userId: string, invitationId: string): Promise<BusinessReference> {
    return this.database.runInTransaction(async (tx) => {
      const { businessId, roleId, roleName, invitedBy } = await this.closeInvitation(
        tx,
        userId,
        invitationId,
        'accepted',
      );
      const membership = {
        roleId,
        invitedBy,
        status: 'active',
        createdAt: this.clock.now(),
      } as const;
      await tx
        .insert(memberships)
        .values({ businessId, userId, ...membership })
        .onConflictDoUpdate({
          target: [memberships.businessId, memberships.userId],
          set: membership,
          setWhere: eq(memberships.status, 'removed'),
        });
      await this.audit.recordEvent(
        tx,
        { userId, business: { id: businessId } },
        {
          category: 'team',
          action: 'invitation.accepted',
          summary: `Joined the team as ${roleName}`,
        },
      );
      await this.notifier.notifyMembers(tx, {
        businessId,
        audience: { permission: 'team.manage', exceptUserId: userId },
        category: 'business',
        title: 'Someone joined your team',
        body: `An invitation to join as ${roleName} was accepted.`,
        subject: { type: 'team', id: businessId },
      });
      return { businessId };
    });
  }

  declineInvitation(userId: string, invitationId: string): Promise<void> {
    return this.database.runInTransaction(async (tx) => {
      const { businessId, roleName, invitedBy } = await this.closeInvitation(
        tx,
        userId,
        invitationId,
        'declined',
      );
      // No actor, because the log would show the business the name of someone who never joined it.
      await this.audit.recordEvent(
        tx,
        { userId: null, business: { id: businessId } },
        {
          category: 'team',
          action: 'invitation.declined',
          summary: `An invitation was declined (${roleName})`,
          subject: { type: 'invitation', id: invitationId },
        },
      );
      await this.notifier.notifyMembers(tx, {
        businessId,
        audience: { userIds: [invitedBy] },
        category: 'business',
        title: 'An invitation was declined',
        body: `Someone you invited as ${roleName} chose not to join.`,
        subject: { type: 'team', id: businessId },
      });
    });
  }

  private async closeInvitation(
    tx: DbTransaction,
    userId: string,
    invitationId: string,
    status: 'accepted' | 'declined',
  ): Promise<InvitationRecord> {
    const [addressed] = await tx
      .select({ businessId: invitations.businessId })
      .from(invitations)
      .innerJoin(users, eq(users.email, invitations.email))
      .where(and(eq(invitations.id, invitationId), eq(users.id, userId)));
    if (!addressed) {
      throw Problem.notFound('invitation');
    }
    await lockBusiness(tx, addressed.businessId);
    const records = await listPendingInvitations(tx, addressed.businessId);
    const record = records.find(({ id }) => id === invitationId);
    if (!record || record.expiresAt <= this.clock.now()) {
      throw Problem.conflict(
        'invitation_closed',
        'This invitation is no longer open. Ask for a new one.',
      );
    }
    await tx.update(invitations).set({ status }).where(eq(invitations.id, invitationId));
    return record;
  }
}
