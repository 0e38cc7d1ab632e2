import { z } from 'zod';
import { PERMISSIONS, permissionSchema } from '../common/permissions.js';
import { createLineSchema, emailSchema, timestampSchema } from '../common/schemas.js';
import { currentPasswordSchema } from '../users/users.schemas.js';

const roleIdSchema = z.uuid('Choose a role.');

export const roleChangeSchema = z.object({ roleId: roleIdSchema });
export type RoleChange = z.output<typeof roleChangeSchema>;

export const newInvitationSchema = z.object({ email: emailSchema, roleId: roleIdSchema });
export type NewInvitation = z.output<typeof newInvitationSchema>;

export const ownershipGrantSchema = z.object({
  /** `transfer` also makes the caller an Admin. */
  mode: z.enum(['transfer', 'share']),
  password: currentPasswordSchema,
});
export type OwnershipGrant = z.output<typeof ownershipGrantSchema>;

export const roleInputSchema = z.object({
  name: createLineSchema(40, 'Enter a name for the role.'),
  permissions: z.array(permissionSchema).max(PERMISSIONS.length),
});
export type RoleInput = z.output<typeof roleInputSchema>;

const teamMemberSchema = z
  .object({
    userId: z.uuid(),
    displayName: z.string().nullable(),
    email: z.string(),
    roleId: z.uuid(),
    roleName: z.string(),
    joinedAt: timestampSchema,
    isOwner: z.boolean(),
    /** The caller may change this member's role or remove them. */
    isManageable: z.boolean(),
  })
  .meta({ id: 'TeamMember' });

export const invitationSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    roleName: z.string(),
    sentAt: timestampSchema,
    expiresAt: timestampSchema,
    isExpired: z.boolean(),
    /** The caller may resend or revoke it. */
    isManageable: z.boolean(),
  })
  .meta({ id: 'Invitation' });
export type Invitation = z.input<typeof invitationSchema>;

export const teamSchema = z
  .object({ members: z.array(teamMemberSchema), invitations: z.array(invitationSchema) })
  .meta({ id: 'Team' });
export type Team = z.input<typeof teamSchema>;

const receivedInvitationSchema = z
  .object({
    id: z.uuid(),
    businessName: z.string(),
    roleName: z.string(),
    inviterEmail: z.string(),
  })
  .meta({ id: 'ReceivedInvitation' });

export const receivedInvitationListSchema = z.object({ items: z.array(receivedInvitationSchema) });
export type ReceivedInvitationList = z.input<typeof receivedInvitationListSchema>;

export const roleSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    description: z.string(),
    permissions: z.array(permissionSchema),
    isBuiltIn: z.boolean(),
    /** Active members and pending invitations. */
    usageCount: z.int(),
    /** The caller may give it by invitation or role change. */
    isAssignable: z.boolean(),
    isEditable: z.boolean(),
  })
  .meta({ id: 'Role' });
export type Role = z.input<typeof roleSchema>;

const permissionInfoSchema = z
  .object({
    permission: permissionSchema,
    group: z.string(),
    label: z.string(),
    /** Direct and indirect prerequisites. */
    requires: z.array(permissionSchema),
    isAlwaysGranted: z.boolean(),
    isOwnerOnly: z.boolean(),
  })
  .meta({ id: 'PermissionInfo' });

export const roleListSchema = z
  .object({ roles: z.array(roleSchema), catalogue: z.array(permissionInfoSchema) })
  .meta({ id: 'RoleList' });
export type RoleList = z.input<typeof roleListSchema>;
