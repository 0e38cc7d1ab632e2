import { eq } from 'drizzle-orm';
import { BUILT_IN_ROLES } from '../access/built-in-roles.js';
import { findMember } from '../access/find-member.js';
import { lockBusiness } from '../businesses/business-queries.js';
import type { Member } from '../common/caller.js';
import type { Permission } from '../common/permissions.js';
import { Problem } from '../common/problem.js';
import type { DbTransaction } from '../database/database.js';
import {
  listActiveMembers,
  listPendingInvitations,
  listRoleRows,
  type RoleRow,
} from './team-queries.js';
import { invitations } from './team.tables.js';

interface PermissionHolder {
  permissions: readonly Permission[];
}

/**
 * The rule for every team and role change: `actor` grants, edits or acts on only those roles,
 * members and invitations whose permissions `actor` also holds.
 */
export function hasAllPermissionsOf(actor: PermissionHolder, target: PermissionHolder): boolean {
  return target.permissions.every((permission) => actor.permissions.includes(permission));
}

/** Ownership is granted only by `MembersService.grantOwnership`, which takes the password. */
export function isAssignableRole(actor: PermissionHolder, role: RoleRow): boolean {
  return role.id !== BUILT_IN_ROLES.owner.id && hasAllPermissionsOf(actor, role);
}

/** Locks the business and reloads `member`, whom a concurrent request may have demoted. */
export async function lockTeam(
  tx: DbTransaction,
  member: Member,
  permission?: Permission,
): Promise<Member> {
  await lockBusiness(tx, member.business.id);
  const actor = await findMember(tx, member.business.id, member.userId);
  if (!actor || (permission && !actor.permissions.includes(permission))) {
    throw Problem.forbidden();
  }
  return actor;
}

export async function requireAssignableRole(
  tx: DbTransaction,
  actor: Member,
  roleId: string,
): Promise<RoleRow> {
  const role = (await listRoleRows(tx, actor.business.id)).find(({ id }) => id === roleId);
  if (!role) {
    throw Problem.invalidField('roleId', 'That role no longer exists. Choose another.');
  }
  if (!hasAllPermissionsOf(actor, role)) {
    throw Problem.forbidden('You can’t give a role that can do more than yours.');
  }
  if (!isAssignableRole(actor, role)) {
    throw Problem.invalidField(
      'roleId',
      'To add an owner, open their page in Team and choose “Make owner”.',
    );
  }
  return role;
}

/** Expires each invitation that its sender could no longer send. Call it after any change of access. */
export async function expireUnauthorizedInvitations(
  tx: DbTransaction,
  businessId: string,
  now: Date,
): Promise<void> {
  const members = await listActiveMembers(tx, businessId);
  for (const invitation of await listPendingInvitations(tx, businessId)) {
    const sender = members.find(({ userId }) => userId === invitation.invitedBy);
    const isAuthorized =
      sender?.permissions.includes('team.manage') && hasAllPermissionsOf(sender, invitation);
    if (!isAuthorized && invitation.expiresAt > now) {
      await tx.update(invitations).set({ expiresAt: now }).where(eq(invitations.id, invitation.id));
    }
  }
}
