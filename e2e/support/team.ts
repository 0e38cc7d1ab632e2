import {
  acceptInvitation,
  createInvitation,
  listRoles,
  setPin,
  signUpMember,
  updateProfile,
  verifyMemberSignUp,
  type Invitation,
} from '../../src/services/api/generated';
import { createEmail, loadAccount, PASSWORD, PIN, readEmailedCode, type Account } from './api';

export async function inviteByEmail(
  owner: Account,
  email: string,
  roleName: string,
): Promise<Invitation> {
  const { headers, path } = owner;
  const { roles } = (await listRoles({ headers, path })).data;
  const roleId = roles.find(({ name }) => name === roleName)!.id;
  return (await createInvitation({ headers, path, body: { email, roleId } })).data;
}

/** Signs up a user without a business, with `PASSWORD`, and returns their session token. */
export async function signUpWithoutBusiness(email: string): Promise<string> {
  const body = { email, password: PASSWORD };
  await signUpMember({ body });
  const code = await readEmailedCode(email);
  return (await verifyMemberSignUp({ body: { ...body, code } })).data.token;
}

/** Adds a new user with `PASSWORD` and `PIN` to the business of `owner`. */
export async function addTeamMember(
  owner: Account,
  roleName: string,
  displayName?: string,
): Promise<Account> {
  const email = createEmail();
  const token = await signUpWithoutBusiness(email);
  const headers = { Authorization: `Bearer ${token}` };
  const invitation = await inviteByEmail(owner, email, roleName);
  await acceptInvitation({ headers, path: { invitationId: invitation.id } });
  await setPin({ headers, body: { password: PASSWORD, pin: PIN } });
  if (displayName) await updateProfile({ headers, body: { displayName } });
  return loadAccount(token);
}
