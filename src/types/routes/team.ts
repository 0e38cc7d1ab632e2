export type TeamRoutes = {
  Team: undefined;
  TeamMember: { userId: string };
  InviteMember: undefined;
  ChangeRole: { userId: string };
  GrantOwnership: { userId: string };
  Membership: undefined;
  Roles: undefined;
  RoleDetail: { roleId: string };
  RoleEditor: { roleId?: string; copyOfId?: string } | undefined;
  AuditLog: { actorId: string; actorName: string } | undefined;
  AddBusiness: undefined;
  BusinessDetails: undefined;
  CompleteProfile: undefined;
  Verification: undefined;
};
