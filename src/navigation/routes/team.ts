import type { TeamRoutes } from '../../types/routes/team';
import type { RouteTable } from '../RouteTable';

export const teamRoutes: RouteTable<TeamRoutes> = {
  Team: {
    load: () => import('../../screens/team/TeamScreen'),
    permission: 'team.manage',
    path: 'team',
  },
  TeamMember: {
    load: () => import('../../screens/team/TeamMemberScreen'),
    permission: 'team.manage',
    path: 'team/members/:userId',
  },
  InviteMember: {
    load: () => import('../../screens/team/InviteMemberScreen'),
    permission: 'team.manage',
    path: 'team/invite',
  },
  ChangeRole: {
    load: () => import('../../screens/team/ChangeRoleScreen'),
    permission: 'team.manage',
  },
  GrantOwnership: {
    load: () => import('../../screens/team/GrantOwnershipScreen'),
    permission: 'owner.manage',
  },
  Membership: { load: () => import('../../screens/team/MembershipScreen'), path: 'membership' },
  Roles: { load: () => import('../../screens/team/RolesScreen'), path: 'roles' },
  RoleDetail: { load: () => import('../../screens/team/RoleDetailScreen'), path: 'roles/:roleId' },
  RoleEditor: {
    load: () => import('../../screens/team/RoleEditorScreen'),
    permission: 'role.manage',
  },
  AuditLog: {
    load: () => import('../../screens/team/AuditLogScreen'),
    permission: 'audit.view',
    path: 'activity',
  },
  AddBusiness: {
    load: () => import('../../screens/business/AddBusinessScreen'),
    access: 'signedIn',
  },
  BusinessDetails: {
    load: () => import('../../screens/business/BusinessDetailsScreen'),
    permission: 'business.manage',
    path: 'business',
  },
  CompleteProfile: {
    load: () => import('../../screens/business/CompleteProfileScreen'),
    path: 'complete-profile',
  },
  Verification: {
    load: () => import('../../screens/business/VerificationScreen'),
    permission: 'business.manage',
    path: 'verification',
  },
};
