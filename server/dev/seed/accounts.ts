import { BUILT_IN_ROLES, type BuiltInRoleKey } from '../../src/access/built-in-roles.js';
import { JobsService } from '../../src/jobs/jobs.service.js';
import type { DevServer } from '../dev-server.js';
import { HttpClient } from './http-client.js';
import {
  PARTNER_LOGIN,
  TEAM_LOGINS,
  TEST_PASSWORD,
  TEST_PIN,
  type TestLogin,
} from './test-logins.js';

export const TIME_ZONE = 'Africa/Lagos';

/** Clients below the path of Okafor Textiles, by role, and below Tunde Studio's for `partner`. */
export interface Team extends Record<BuiltInRoleKey | 'partner', HttpClient> {
  businessId: string;
}

/** Signs up with the emailed code. With `businessName`, the user owns a new business. */
export async function signUp(
  server: DevServer,
  login: Pick<TestLogin, 'email' | 'displayName'>,
  businessName?: string,
): Promise<HttpClient> {
  const anonymous = new HttpClient(server.url);
  const path = businessName ? '/v1/auth/sign-up' : '/v1/auth/member-sign-up';
  const business = { businessName, country: 'NG', currency: 'NGN', timeZone: TIME_ZONE };
  const details = { email: login.email, password: TEST_PASSWORD, ...business };
  await anonymous.post(path, details);
  await server.app.get(JobsService).runQueuedJobs();
  const code = server.inbox.listMessages(login.email)[0]?.subject.slice(0, 6);
  const verification = { ...details, code, deviceName: 'Shop phone' };
  const { token } = await anonymous.post<{ token: string }>(`${path}/verify`, verification);

  const user = new HttpClient(server.url, token);
  await user.put('/v1/me/profile', { displayName: login.displayName });
  await user.put('/v1/me/pin', { password: TEST_PASSWORD, pin: TEST_PIN });
  return user;
}

export async function getBusinessId(owner: HttpClient): Promise<string> {
  const { businesses } = await owner.get<{ businesses: [{ id: string }] }>('/v1/me');
  return businesses[0].id;
}

async function inviteMember(
  business: HttpClient,
  user: HttpClient,
  role: BuiltInRoleKey,
): Promise<void> {
  const invitation = { email: TEAM_LOGINS[role].email, roleId: BUILT_IN_ROLES[role].id };
  const { id } = await business.post('/invitations', invitation);
  await user.post(`/v1/me/invitations/${id}/accept`);
}

export async function createTeam(server: DevServer): Promise<Team> {
  const ownerUser = await signUp(server, TEAM_LOGINS.owner, 'Okafor Textiles');
  const businessId = await getBusinessId(ownerUser);
  const owner = ownerUser.bindToBusiness(businessId);
  const partnerUser = await signUp(server, PARTNER_LOGIN, 'Tunde Studio');
  const partner = partnerUser.bindToBusiness(await getBusinessId(partnerUser));

  async function addMember(role: BuiltInRoleKey): Promise<HttpClient> {
    const user = await signUp(server, TEAM_LOGINS[role]);
    await inviteMember(owner, user, role);
    if (role === 'finance') {
      await inviteMember(partner, user, role);
    }
    return user.bindToBusiness(businessId);
  }

  return {
    businessId,
    owner,
    partner,
    admin: await addMember('admin'),
    finance: await addMember('finance'),
    sales: await addMember('sales'),
    viewer: await addMember('viewer'),
  };
}
