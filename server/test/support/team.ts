import { BUILT_IN_ROLES, type BuiltInRoleKey } from '../../src/access/built-in-roles.js';
import { addMember, PASSWORD, type TestMember, type TestUser } from './accounts.js';
import type { TestServer } from './test-server.js';

export function getRoleId(role: BuiltInRoleKey) {
  return BUILT_IN_ROLES[role].id;
}

export function sendInvitation(sender: TestMember, email: string, roleId = getRoleId('sales')) {
  return sender.api.post('/invitations', { email, roleId });
}

export function acceptInvitation(user: TestUser, invitationId: string) {
  return user.rootApi.post(`/v1/me/invitations/${invitationId}/accept`);
}

export function changeRole(actor: TestMember, target: TestMember, roleId: string) {
  return actor.api.put(`/members/${target.userId}/role`, { roleId });
}

export function grantOwnership(
  owner: TestMember,
  target: TestUser,
  mode: 'share' | 'transfer',
  password = PASSWORD,
) {
  return owner.api.post(`/members/${target.userId}/ownership`, { mode, password });
}

export async function createRole(actor: TestMember, permissions: string[], name = 'Supervisor') {
  return (await actor.api.post('/roles', { name, permissions }).expect(200)).body;
}

export async function addCustomMember(
  server: TestServer,
  owner: TestMember,
  permissions: string[],
) {
  const role = await createRole(owner, permissions);
  const member = await addMember(server, owner, 'viewer');
  await changeRole(owner, member, role.id).expect(204);
  return { ...member, roleId: role.id };
}

/** Returns undefined if the user is not an active member. */
export async function getRoleName(user: TestUser, { business }: TestMember) {
  const { body } = await user.rootApi.get('/v1/me').expect(200);
  return body.businesses.find(({ id }) => id === business.id)?.roleName;
}

export async function listAuditEvents(viewer: TestMember, query = {}) {
  return (await viewer.api.get('/audit-events', query).expect(200)).body.items;
}
