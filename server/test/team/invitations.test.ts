import { describe, expect, it } from 'vitest';
import {
  addMember,
  createEmail,
  createOwner,
  createUser,
  PASSWORD,
  type TestUser,
} from '../support/accounts.js';
import { ApiClient } from '../support/api-client.js';
import {
  acceptInvitation,
  addCustomMember,
  changeRole,
  createRole,
  getRoleId,
  getRoleName,
  sendInvitation,
} from '../support/team.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

const VALIDITY_MINUTES = 7 * 24 * 60;

async function inviteUser() {
  const [owner, invitee] = await Promise.all([createOwner(server), createUser(server)]);
  const { body: invitation } = await sendInvitation(owner, invitee.email).expect(200);
  return { owner, invitee, invitation };
}

async function listReceived({ rootApi }: Pick<TestUser, 'rootApi'>) {
  return (await rootApi.get('/v1/me/invitations').expect(200)).body.items;
}

describe('inviting', () => {
  it('emails the invitee', async () => {
    const { invitee } = await inviteUser();

    const [message] = await server.readMail(invitee.email);

    expect(message?.subject).toBe('Join Okafor Textiles on Tillwell');
    expect(message?.text).toContain('Your role: Sales');
  });

  it('reaches a user who later signs up with the address in another case', async () => {
    await sendInvitation(await createOwner(server), 'Wanjiru.Kamau@Example.com').expect(200);
    const credentials = { email: 'wanjiru.kamau@example.com ', password: PASSWORD };
    await server.api.post('/v1/auth/member-sign-up', credentials);
    const messages = await server.readMail('wanjiru.kamau@example.com');
    const code = /\b\d{6}\b/.exec(messages.map(({ text }) => text).join())![0];
    const { body } = await server.api
      .post('/v1/auth/member-sign-up/verify', { ...credentials, code })
      .expect(200);

    expect(await listReceived({ rootApi: new ApiClient(server.url, body.token) })).toMatchObject([
      { businessName: 'Okafor Textiles', roleName: 'Sales' },
    ]);
  });

  it('refuses an address that is already on the team', async () => {
    const owner = await createOwner(server);

    const { body } = await sendInvitation(owner, owner.email).expect(422);

    expect(body).toMatchObject({ code: 'already_member', errors: [{ field: 'email' }] });
  });

  it('stores one invitation for concurrent requests', async () => {
    const owner = await createOwner(server);
    const email = createEmail();

    const responses = await Promise.all([1, 2, 3].map(() => sendInvitation(owner, email)));

    expect(responses.map(({ status }) => status).sort((a, b) => a - b)).toEqual([200, 422, 422]);
  });

  it('replaces an expired invitation', async () => {
    const { owner, invitee } = await inviteUser();
    server.clock.advanceTime({ minutes: VALIDITY_MINUTES });

    await sendInvitation(owner, invitee.email, getRoleId('viewer')).expect(200);

    expect((await owner.api.get('/team')).body.invitations).toMatchObject([
      { roleName: 'Viewer', isExpired: false },
    ]);
  });

  it('refuses a role with a permission that the sender lacks', async () => {
    const manager = await addCustomMember(server, await createOwner(server), ['team.manage']);

    await sendInvitation(manager, createEmail(), getRoleId('finance')).expect(403);
  });

  it('refuses the Owner role, which takes the password', async () => {
    await sendInvitation(await createOwner(server), createEmail(), getRoleId('owner')).expect(422);
  });

  it('refuses a role of another business', async () => {
    const otherRole = await createRole(await createOwner(server), []);

    await sendInvitation(await createOwner(server), createEmail(), otherRole.id).expect(422);
  });

  it('limits a sender to 30 invitations an hour', async () => {
    const owner = await createOwner(server);
    await Promise.all(
      Array.from({ length: 30 }, () => sendInvitation(owner, createEmail()).expect(200)),
    );

    await sendInvitation(owner, createEmail()).expect(429);
  });

  it('limits an address to 5 emails an hour from one business', async () => {
    const { owner, invitation } = await inviteUser();
    const resend = () => owner.api.post(`/invitations/${invitation.id}/resend`);
    await Promise.all(Array.from({ length: 4 }, () => resend().expect(204)));

    await resend().expect(429);
  });
});

describe('accepting', () => {
  it('makes the invitee a member with the invited role', async () => {
    const { owner, invitee, invitation } = await inviteUser();

    await acceptInvitation(invitee, invitation.id).expect(200, { businessId: owner.business.id });

    expect(await getRoleName(invitee, owner)).toBe('Sales');
    expect(await listReceived(invitee)).toEqual([]);
  });

  it('refuses a user with another address', async () => {
    const { invitation } = await inviteUser();

    await acceptInvitation(await createUser(server), invitation.id).expect(404);
  });

  it('refuses an expired invitation', async () => {
    const { invitee, invitation } = await inviteUser();
    server.clock.advanceTime({ minutes: VALIDITY_MINUTES });

    expect(await listReceived(invitee)).toEqual([]);
    await acceptInvitation(invitee, invitation.id).expect(409);
  });

  it('admits an expired invitation that was sent again', async () => {
    const { owner, invitee, invitation } = await inviteUser();
    server.clock.advanceTime({ minutes: VALIDITY_MINUTES });
    await owner.api.post(`/invitations/${invitation.id}/resend`).expect(204);

    await acceptInvitation(invitee, invitation.id).expect(200);
  });

  it('refuses a revoked invitation', async () => {
    const { owner, invitee, invitation } = await inviteUser();
    await owner.api.delete(`/invitations/${invitation.id}`).expect(204);

    await acceptInvitation(invitee, invitation.id).expect(409);
  });

  it('refuses a declined invitation', async () => {
    const { invitee, invitation } = await inviteUser();
    await invitee.rootApi.post(`/v1/me/invitations/${invitation.id}/decline`).expect(204);

    await acceptInvitation(invitee, invitation.id).expect(409);
  });

  it('does not readmit a removed member with their used invitation', async () => {
    const { owner, invitee, invitation } = await inviteUser();
    await acceptInvitation(invitee, invitation.id).expect(200);
    await owner.api.delete(`/members/${invitee.userId}`).expect(204);

    await acceptInvitation(invitee, invitation.id).expect(409);
  });

  it('readmits a removed member with the role of a new invitation', async () => {
    const owner = await createOwner(server);
    const member = await addMember(server, owner, 'admin');
    await owner.api.delete(`/members/${member.userId}`).expect(204);
    const { body } = await sendInvitation(owner, member.email, getRoleId('viewer'));

    await acceptInvitation(member, body.id).expect(200);

    expect(await getRoleName(member, owner)).toBe('Viewer');
  });

  it('lets exactly one of a concurrent acceptance and revocation succeed', async () => {
    const { owner, invitee, invitation } = await inviteUser();

    const responses = await Promise.all([
      acceptInvitation(invitee, invitation.id),
      owner.api.delete(`/invitations/${invitation.id}`),
    ]);

    expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
  });
});

describe('an invitation whose sender loses access', () => {
  async function inviteAsAdmin() {
    const [owner, invitee] = await Promise.all([createOwner(server), createUser(server)]);
    const admin = await addMember(server, owner, 'admin');
    const { body: invitation } = await sendInvitation(
      admin,
      invitee.email,
      getRoleId('admin'),
    ).expect(200);
    return { owner, admin, invitee, invitation };
  }

  it('expires when the sender is removed', async () => {
    const { owner, admin, invitee, invitation } = await inviteAsAdmin();
    await owner.api.delete(`/members/${admin.userId}`).expect(204);

    await acceptInvitation(invitee, invitation.id).expect(409);
  });

  it('expires when the sender is demoted', async () => {
    const { owner, admin, invitee, invitation } = await inviteAsAdmin();
    await changeRole(owner, admin, getRoleId('finance')).expect(204);

    await acceptInvitation(invitee, invitation.id).expect(409);
  });
});

describe('managing an invitation', () => {
  it('answers 404 for an invitation of another business', async () => {
    const { invitation } = await inviteUser();

    await (await createOwner(server)).api.delete(`/invitations/${invitation.id}`).expect(404);
  });

  it('refuses to resend a role with a permission that the sender lacks', async () => {
    const { owner, invitation } = await inviteUser();
    const manager = await addCustomMember(server, owner, ['team.manage']);

    await manager.api.post(`/invitations/${invitation.id}/resend`).expect(403);
  });
});
