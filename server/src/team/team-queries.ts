import { and, eq, isNull, or, type SQL } from 'drizzle-orm';
import { memberships, roles } from '../access/access.tables.js';
import type { Permission } from '../common/permissions.js';
import type { Executor } from '../database/database.js';
import { users } from '../users/users.tables.js';
import { invitations, type InvitationRow } from './team.tables.js';

// A business has a bounded number of members, pending invitations and roles, so these return all.

export type RoleRow = typeof roles.$inferSelect;

interface WithRole {
  roleId: string;
  roleName: string;
  permissions: Permission[];
}

export interface MemberRecord extends WithRole {
  userId: string;
  email: string;
  displayName: string | null;
  joinedAt: Date;
}

export type InvitationRecord = InvitationRow & WithRole;

const roleColumns = { roleId: roles.id, roleName: roles.name, permissions: roles.permissions };

export function matchMembership(businessId: string, userId: string): SQL | undefined {
  return and(eq(memberships.businessId, businessId), eq(memberships.userId, userId));
}

export function listActiveMembers(executor: Executor, businessId: string): Promise<MemberRecord[]> {
  return executor
    .select({
      ...roleColumns,
      userId: users.id,
      email: users.email,
      displayName: users.displayName,
      joinedAt: memberships.createdAt,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(roles, eq(roles.id, memberships.roleId))
    .where(and(eq(memberships.businessId, businessId), eq(memberships.status, 'active')))
    .orderBy(roles.id, memberships.createdAt, memberships.id);
}

/** Includes expired invitations. */
export async function listPendingInvitations(
  executor: Executor,
  businessId: string,
): Promise<InvitationRecord[]> {
  const rows = await executor
    .select({ invitation: invitations, role: roleColumns })
    .from(invitations)
    .innerJoin(roles, eq(roles.id, invitations.roleId))
    .where(and(eq(invitations.businessId, businessId), eq(invitations.status, 'pending')))
    .orderBy(invitations.id);
  return rows.map(({ invitation, role }) => ({ ...invitation, ...role }));
}

/** Built-in roles first, then custom roles in order of creation. */
export function listRoleRows(executor: Executor, businessId: string): Promise<RoleRow[]> {
  return executor
    .select()
    .from(roles)
    .where(or(isNull(roles.businessId), eq(roles.businessId, businessId)))
    .orderBy(roles.id);
}
