import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { memberships, roles } from '../access/access.tables.js';
import { BUILT_IN_ROLES } from '../access/built-in-roles.js';
import { AuditService } from '../audit/audit.service.js';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { OWNER_ONLY_PERMISSIONS } from '../common/permissions.js';
import { Problem } from '../common/problem.js';
import { createId } from '../common/random.js';
import { Database, getOnlyRow, type DbTransaction, type Executor } from '../database/database.js';
import { addPrerequisites, PERMISSION_CATALOGUE } from './permission-catalogue.js';
import { describeRole, describeRoleChange } from './role-descriptions.js';
import {
  expireUnauthorizedInvitations,
  hasAllPermissionsOf,
  isAssignableRole,
  lockTeam,
} from './team-authorization.js';
import { listActiveMembers, listPendingInvitations, listRoleRows } from './team-queries.js';
import type { Role, RoleInput, RoleList } from './team.schemas.js';
import { invitations } from './team.tables.js';

const MAX_CUSTOM_ROLE_COUNT = 30;

async function loadRoles(executor: Executor, viewer: Member): Promise<Role[]> {
  const businessId = viewer.business.id;
  const holders = [
    ...(await listActiveMembers(executor, businessId)),
    ...(await listPendingInvitations(executor, businessId)),
  ];
  return (await listRoleRows(executor, businessId)).map((row) => ({
    ...row,
    description: describeRole(row),
    isBuiltIn: row.businessId === null,
    usageCount: holders.filter(({ roleId }) => roleId === row.id).length,
    isAssignable: isAssignableRole(viewer, row),
    isEditable:
      row.businessId !== null &&
      viewer.permissions.includes('role.manage') &&
      hasAllPermissionsOf(viewer, row),
  }));
}

async function loadRole(executor: Executor, viewer: Member, roleId: string): Promise<Role> {
  return getOnlyRow((await loadRoles(executor, viewer)).filter(({ id }) => id === roleId));
}

function requireEditableRole(allRoles: Role[], roleId: string): Role {
  const role = allRoles.find(({ id }) => id === roleId);
  if (!role) {
    throw Problem.notFound('role');
  }
  if (role.isBuiltIn) {
    throw Problem.conflict(
      'built_in_role',
      'Built-in roles can’t be changed. Make a copy instead.',
    );
  }
  if (!role.isEditable) {
    throw Problem.forbidden('You can’t change a role that can do more than yours.');
  }
  return role;
}

/** Returns `input` with its prerequisites, if `actor` may store it beside `otherRoles`. */
function validateRole(actor: Member, input: RoleInput, otherRoles: Role[]): RoleInput {
  const role = { name: input.name, permissions: addPrerequisites(input.permissions) };
  if (role.permissions.some((permission) => OWNER_ONLY_PERMISSIONS.includes(permission))) {
    throw Problem.invalidField(
      'permissions',
      'Only owners can manage owners or delete the business.',
    );
  }
  if (!hasAllPermissionsOf(actor, role)) {
    throw Problem.forbidden('You can’t give a permission that you don’t have.');
  }
  if (otherRoles.some(({ name }) => name.toLowerCase() === role.name.toLowerCase())) {
    throw Problem.invalidField('name', 'There’s already a role with this name.');
  }
  return role;
}

@Injectable()
export class RolesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
  ) {}

  async listRoles(member: Member): Promise<RoleList> {
    return { roles: await loadRoles(this.database.db, member), catalogue: PERMISSION_CATALOGUE };
  }

  createRole(member: Member, input: RoleInput): Promise<Role> {
    return this.database.runInTransaction(async (tx) => {
      const actor = await lockTeam(tx, member, 'role.manage');
      const allRoles = await loadRoles(tx, actor);
      if (allRoles.filter((role) => !role.isBuiltIn).length >= MAX_CUSTOM_ROLE_COUNT) {
        throw Problem.conflict(
          'too_many_roles',
          `A business can have up to ${MAX_CUSTOM_ROLE_COUNT} custom roles.`,
        );
      }
      const role = {
        id: createId(),
        businessId: actor.business.id,
        ...validateRole(actor, input, allRoles),
      };
      await tx.insert(roles).values(role);
      await this.recordEvent(tx, actor, 'role.created', `Created the role ${role.name}`);
      return loadRole(tx, actor, role.id);
    });
  }

  updateRole(member: Member, roleId: string, input: RoleInput): Promise<Role> {
    return this.database.runInTransaction(async (tx) => {
      const actor = await lockTeam(tx, member, 'role.manage');
      const allRoles = await loadRoles(tx, actor);
      const previous = requireEditableRole(allRoles, roleId);
      const next = validateRole(
        actor,
        input,
        allRoles.filter((role) => role !== previous),
      );
      await tx.update(roles).set(next).where(eq(roles.id, roleId));
      await expireUnauthorizedInvitations(tx, actor.business.id, this.clock.now());
      await this.recordEvent(tx, actor, 'role.updated', describeRoleChange(previous, next));
      return loadRole(tx, actor, roleId);
    });
  }

  deleteRole(member: Member, roleId: string): Promise<void> {
    return this.database.runInTransaction(async (tx) => {
      const actor = await lockTeam(tx, member, 'role.manage');
      const role = requireEditableRole(await loadRoles(tx, actor), roleId);
      if (role.usageCount > 0) {
        throw Problem.conflict(
          'role_in_use',
          'This role is in use. Give its members another role and cancel its invitations first.',
        );
      }
      // Removed members and closed invitations grant nothing, but still reference the role.
      const fallback = { roleId: BUILT_IN_ROLES.viewer.id };
      await tx
        .update(memberships)
        .set(fallback)
        .where(and(eq(memberships.businessId, actor.business.id), eq(memberships.roleId, roleId)));
      await tx.update(invitations).set(fallback).where(eq(invitations.roleId, roleId));
      await tx.delete(roles).where(eq(roles.id, roleId));
      await this.recordEvent(tx, actor, 'role.deleted', `Deleted the role ${role.name}`);
    });
  }

  private recordEvent(
    tx: DbTransaction,
    actor: Member,
    action: string,
    summary: string,
  ): Promise<void> {
    return this.audit.recordEvent(tx, actor, { category: 'team', action, summary });
  }
}
