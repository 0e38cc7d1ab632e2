import { Injectable } from '@nestjs/common';
import { memberships } from '../access/access.tables.js';
import { BUILT_IN_ROLES } from '../access/built-in-roles.js';
import { isLastOwner } from '../access/is-last-owner.js';
import { AuditService } from '../audit/audit.service.js';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { Database, type DbTransaction } from '../database/database.js';
import { MailService } from '../mail/mail.service.js';
import { NotifierService } from '../notifications/notifier.service.js';
import { UsersService } from '../users/users.service.js';
import { toInvitation } from './invitations.service.js';
import {
  expireUnauthorizedInvitations,
  hasAllPermissionsOf,
  lockTeam,
  requireAssignableRole,
} from './team-authorization.js';
import {
  listActiveMembers,
  listPendingInvitations,
  matchMembership,
  type MemberRecord,
} from './team-queries.js';
import type { OwnershipGrant, Team } from './team.schemas.js';

async function requireManageableMember(
  tx: DbTransaction,
  actor: Member,
  userId: string,
): Promise<MemberRecord> {
  const members = await listActiveMembers(tx, actor.business.id);
  const target = members.find((member) => member.userId === userId);
  if (!target) {
    throw Problem.notFound('team member');
  }
  if (!hasAllPermissionsOf(actor, target)) {
    throw Problem.forbidden('You can’t change someone whose role can do more than yours.');
  }
  return target;
}

@Injectable()
export class MembersService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly mail: MailService,
    private readonly notifier: NotifierService,
    private readonly users: UsersService,
  ) {}

  async getTeam(member: Member): Promise<Team> {
    const records = await listActiveMembers(this.database.db, member.business.id);
    const invitations = await listPendingInvitations(this.database.db, member.business.id);
    const owners = records.filter(({ roleId }) => roleId === BUILT_IN_ROLES.owner.id);
    return {
      members: records.map((record) => {
        const isOwner = owners.includes(record);
        const isOnlyOwner = isOwner && owners.length === 1;
        return {
          ...record,
          isOwner,
          isManageable: !isOnlyOwner && hasAllPermissionsOf(member, record),
        };
      }),
      invitations: invitations.map((record) => toInvitation(member, record, this.clock.now())),
    };
  }

  changeRole(member: Member, userId: string, roleId: string): Promise<void> {
    return this.database.runInTransaction(async (tx) => {
      const actor = await lockTeam(tx, member, 'team.manage');
      const target = await requireManageableMember(tx, actor, userId);
      if (target.roleId === roleId) {
        return;
      }
      const role = await requireAssignableRole(tx, actor, roleId);
      await this.updateMembership(tx, actor, userId, { roleId });
      await this.audit.recordEvent(tx, actor, {
        category: 'team',
        action: 'member.role_changed',
        summary: `Changed a role from ${target.roleName} to ${role.name}`,
        targetUserId: userId,
      });
      await this.notifier.notifyMembers(tx, {
        businessId: actor.business.id,
        audience: { userIds: [userId] },
        category: 'security',
        title: `Your role is now ${role.name}`,
        body: `Your role at ${actor.business.name} changed from ${target.roleName} to ${role.name}.`,
      });
    });
  }

  removeMember(member: Member, userId: string): Promise<void> {
    return this.database.runInTransaction(async (tx) => {
      const actor = await lockTeam(tx, member, 'team.manage');
      const target = await requireManageableMember(tx, actor, userId);
      await this.updateMembership(tx, actor, userId, { status: 'removed' });
      await this.audit.recordEvent(tx, actor, {
        category: 'team',
        action: 'member.removed',
        summary: `Removed a team member (${target.roleName})`,
        targetUserId: userId,
      });
      const heading = `You were removed from ${actor.business.name}`;
      this.mail.enqueueMail(tx, {
        to: target.email,
        subject: heading,
        heading,
        paragraphs: [
          'You no longer have access to this business on Tillwell. Your account and any other businesses are unchanged.',
        ],
      });
    });
  }

  leaveBusiness(member: Member): Promise<void> {
    return this.database.runInTransaction((tx) => this.endOwnMembership(tx, member));
  }

  async endOwnMembership(tx: DbTransaction, member: Member): Promise<void> {
    const actor = await lockTeam(tx, member);
    const businessId = actor.business.id;
    await this.updateMembership(tx, actor, actor.userId, { status: 'removed' });
    await this.audit.recordEvent(tx, actor, {
      category: 'team',
      action: 'member.left',
      summary: 'Left the team',
    });
    await this.notifier.notifyMembers(tx, {
      businessId,
      audience: { permission: 'team.manage' },
      category: 'business',
      title: 'Someone left your team',
      body: `They no longer have access to ${actor.business.name}.`,
      subject: { type: 'team', id: businessId },
    });
  }

  async grantOwnership(
    member: Member,
    userId: string,
    { mode, password }: OwnershipGrant,
  ): Promise<void> {
    await this.users.verifyPassword(member.userId, password);
    await this.database.runInTransaction(async (tx) => {
      const actor = await lockTeam(tx, member, 'owner.manage');
      const businessId = actor.business.id;
      const target = await requireManageableMember(tx, actor, userId);
      if (target.roleId === BUILT_IN_ROLES.owner.id) {
        throw Problem.conflict('already_owner', 'This person is already an owner.');
      }
      await this.updateMembership(tx, actor, userId, { roleId: BUILT_IN_ROLES.owner.id });
      // Before the demotion below, so that the previous owner is in the audience.
      await this.notifier.notifyMembers(tx, {
        businessId,
        audience: { permission: 'owner.manage' },
        category: 'security',
        title: `${actor.business.name} has a new owner`,
        body: 'An owner has full control of the business and its money. Open Team to see who its owners are.',
        subject: { type: 'team', id: businessId },
      });
      if (mode === 'transfer') {
        await this.updateMembership(tx, actor, actor.userId, { roleId: BUILT_IN_ROLES.admin.id });
      }
      await this.audit.recordEvent(tx, actor, {
        category: 'team',
        action: mode === 'transfer' ? 'ownership.transferred' : 'ownership.shared',
        summary: mode === 'transfer' ? 'Transferred ownership' : 'Added an owner',
        targetUserId: userId,
      });
    });
  }

  /** The one write path for an existing membership. The caller holds the lock from `lockTeam`. */
  private async updateMembership(
    tx: DbTransaction,
    { business }: Member,
    userId: string,
    change: { roleId: string } | { status: 'removed' },
  ): Promise<void> {
    if (await isLastOwner(tx, business.id, userId)) {
      throw Problem.conflict(
        'last_owner',
        'A business needs an owner. Make someone else an owner first.',
      );
    }
    await tx.update(memberships).set(change).where(matchMembership(business.id, userId));
    await expireUnauthorizedInvitations(tx, business.id, this.clock.now());
  }
}
