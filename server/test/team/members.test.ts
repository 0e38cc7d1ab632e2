import { describe, expect, it } from 'vitest';
import { addMember, createOwner, type TestMember } from '../support/accounts.js';
import {
  addCustomMember,
  changeRole,
  getRoleId,
  getRoleName,
  grantOwnership,
} from '../support/team.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

const removeMember = (actor: TestMember, target: TestMember) =>
  actor.api.delete(`/members/${target.userId}`);

describe('the team list', () => {
  it('marks the members that the caller may change', async () => {
    const owner = await createOwner(server);
    const admin = await addMember(server, owner, 'admin');
    await addMember(server, owner, 'sales');

    const { body } = await admin.api.get('/team').expect(200);

    expect(body.members).toMatchObject([
      { roleName: 'Owner', isManageable: false },
      { roleName: 'Admin', isManageable: true },
      { roleName: 'Sales', isManageable: true },
    ]);
  });
});

describe('changing a role', () => {
  it('applies to the next request', async () => {
    const owner = await createOwner(server);
    const member = await addMember(server, owner, 'finance');
    await member.api.get('/balances').expect(200);

    await changeRole(owner, member, getRoleId('sales')).expect(204);

    await member.api.get('/balances').expect(403);
  });

  it('emails the member', async () => {
    const owner = await createOwner(server);
    const member = await addMember(server, owner, 'finance');

    await changeRole(owner, member, getRoleId('sales')).expect(204);

    expect(await server.readMail(member.email)).toMatchObject([
      { subject: 'Your role is now Sales' },
    ]);
  });

  it('refuses an Admin who makes themselves an owner', async () => {
    const admin = await addMember(server, await createOwner(server), 'admin');

    await changeRole(admin, admin, getRoleId('owner')).expect(403);
  });

  it('refuses a role with a permission that the caller lacks', async () => {
    const manager = await addCustomMember(server, await createOwner(server), ['team.manage']);

    await changeRole(manager, manager, getRoleId('admin')).expect(403);
  });

  it('refuses an Admin who demotes one of two owners', async () => {
    const owner = await createOwner(server);
    await addMember(server, owner, 'owner');

    await changeRole(await addMember(server, owner, 'admin'), owner, getRoleId('viewer')).expect(
      403,
    );
  });
});

describe('removing a member', () => {
  it('refuses an Admin who removes one of two owners', async () => {
    const owner = await createOwner(server);
    await addMember(server, owner, 'owner');

    await removeMember(await addMember(server, owner, 'admin'), owner).expect(403);
  });

  it('refuses a caller who lacks one of the member’s permissions', async () => {
    const owner = await createOwner(server);
    const manager = await addCustomMember(server, owner, ['team.manage']);

    await removeMember(manager, await addMember(server, owner, 'finance')).expect(403);
  });

  it('answers 404 for a member of another business', async () => {
    const otherMember = await addMember(server, await createOwner(server), 'sales');

    await removeMember(await createOwner(server), otherMember).expect(404);
  });

  it('lets any member leave', async () => {
    const viewer = await addMember(server, await createOwner(server), 'viewer');

    await viewer.api.delete('/membership').expect(204);

    expect(await getRoleName(viewer, viewer)).toBeUndefined();
  });
});

describe.each([
  ['removal', removeMember],
  [
    'demotion',
    (actor: TestMember, target: TestMember) => changeRole(actor, target, getRoleId('admin')),
  ],
  ['leaving', (actor: TestMember) => actor.api.delete('/membership')],
])('the last owner and %s', (_name, sendRequest) => {
  it('is refused', async () => {
    const owner = await createOwner(server);

    const { body } = await sendRequest(owner, owner).expect(409);

    expect(body.code).toBe('last_owner');
  });

  it('survives concurrent requests by two owners', { repeats: 9 }, async () => {
    const first = await createOwner(server);
    const second = await addMember(server, first, 'owner');

    await Promise.all([sendRequest(first, second), sendRequest(second, first)]);

    const roleNames = [await getRoleName(first, first), await getRoleName(second, first)];
    expect(roleNames.filter((name) => name === 'Owner')).toHaveLength(1);
  });
});

describe('granting ownership', () => {
  it.each([
    ['transfer', 'Admin'],
    ['share', 'Owner'],
  ] as const)('in mode %s leaves the caller as %s', async (mode, expectedRoleName) => {
    const owner = await createOwner(server);
    const member = await addMember(server, owner, 'sales');

    await grantOwnership(owner, member, mode).expect(204);

    expect(await getRoleName(member, owner)).toBe('Owner');
    expect(await getRoleName(owner, owner)).toBe(expectedRoleName);
  });

  it('refuses a wrong password', async () => {
    const owner = await createOwner(server);
    const member = await addMember(server, owner, 'admin');

    await grantOwnership(owner, member, 'transfer', 'not the password').expect(422);

    expect(await getRoleName(member, owner)).toBe('Admin');
  });

  it('refuses a transfer to the caller', async () => {
    const owner = await createOwner(server);

    await grantOwnership(owner, owner, 'transfer').expect(409);
  });

  it('emails the previous owner', async () => {
    const owner = await createOwner(server);

    await grantOwnership(owner, await addMember(server, owner, 'admin'), 'transfer').expect(204);

    expect(await server.readMail(owner.email)).toMatchObject([
      { subject: 'Okafor Textiles has a new owner' },
    ]);
  });

  it('carries out one of two concurrent transfers', async () => {
    const owner = await createOwner(server);
    const members = [
      await addMember(server, owner, 'admin'),
      await addMember(server, owner, 'admin'),
    ];

    const responses = await Promise.all(
      members.map((member) => grantOwnership(owner, member, 'transfer')),
    );

    expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
  });
});
