import { describe, expect, it } from 'vitest';
import { BUILT_IN_ROLES } from '../../src/access/built-in-roles.js';
import { addPrerequisites } from '../../src/team/permission-catalogue.js';
import { createEmail, createOwner, createUser } from '../support/accounts.js';
import {
  acceptInvitation,
  addCustomMember,
  createRole,
  getRoleId,
  sendInvitation,
} from '../support/team.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

describe('prerequisites', () => {
  it.each(Object.values(BUILT_IN_ROLES))('are complete in the $name role', ({ permissions }) => {
    expect(new Set(addPrerequisites(permissions))).toEqual(new Set(permissions));
  });

  it('are added to a custom role, including indirect ones', async () => {
    const role = await createRole(await createOwner(server), ['deposit.create']);

    expect(role.permissions).toEqual([
      'payment.view',
      'location.view',
      'transaction.view',
      'balance.view',
      'deposit.create',
    ]);
  });
});

describe('creating a role', () => {
  it.each(['owner.manage', 'business.delete'])(
    'refuses %s, even from an owner',
    async (permission) => {
      const owner = await createOwner(server);

      await owner.api.post('/roles', { name: 'Deputy', permissions: [permission] }).expect(422);
    },
  );

  it('refuses a permission that the caller lacks', async () => {
    const manager = await addCustomMember(server, await createOwner(server), ['role.manage']);

    await manager.api
      .post('/roles', { name: 'Payer', permissions: ['transfer.create'] })
      .expect(403);
  });

  it('refuses the name of another role in any case', async () => {
    const owner = await createOwner(server);

    const { body } = await owner.api
      .post('/roles', { name: ' OWNER ', permissions: [] })
      .expect(422);

    expect(body.errors).toMatchObject([{ field: 'name' }]);
  });

  it('does not list the role in another business', async () => {
    await createRole(await createOwner(server), []);

    const { body } = await (await createOwner(server)).api.get('/roles').expect(200);

    expect(body.roles.map(({ name }) => name)).toEqual([
      'Owner',
      'Admin',
      'Finance',
      'Sales',
      'Viewer',
    ]);
  });
});

describe('editing a role', () => {
  const EMPTY_ROLE = { name: 'Supervisor', permissions: [] };

  it('applies to its members’ next request', async () => {
    const owner = await createOwner(server);
    const member = await addCustomMember(server, owner, ['customer.view']);
    await member.api.get('/customers').expect(200);

    await owner.api.put(`/roles/${member.roleId}`, EMPTY_ROLE).expect(200);

    await member.api.get('/customers').expect(403);
  });

  it('refuses a caller who extends their own role', async () => {
    const manager = await addCustomMember(server, await createOwner(server), ['role.manage']);

    await manager.api
      .put(`/roles/${manager.roleId}`, {
        ...EMPTY_ROLE,
        permissions: ['role.manage', 'transfer.create'],
      })
      .expect(403);
  });

  it('refuses a role with a permission that the caller lacks', async () => {
    const owner = await createOwner(server);
    const role = await createRole(owner, ['transfer.create'], 'Payer');
    const manager = await addCustomMember(server, owner, ['role.manage']);

    await manager.api.put(`/roles/${role.id}`, { name: 'Payer', permissions: [] }).expect(403);
  });

  it('refuses a built-in role', async () => {
    await (
      await createOwner(server)
    ).api
      .put(`/roles/${getRoleId('sales')}`, EMPTY_ROLE)
      .expect(409);
  });

  it('answers 404 for a role of another business', async () => {
    const role = await createRole(await createOwner(server), []);

    await (await createOwner(server)).api.put(`/roles/${role.id}`, EMPTY_ROLE).expect(404);
  });

  it('expires an invitation that would now grant more than its sender holds', async () => {
    const [owner, invitee] = await Promise.all([createOwner(server), createUser(server)]);
    const role = await createRole(owner, [], 'Trainee');
    const manager = await addCustomMember(server, owner, ['team.manage']);
    const { body: invitation } = await sendInvitation(manager, invitee.email, role.id).expect(200);

    await owner.api
      .put(`/roles/${role.id}`, { name: 'Trainee', permissions: ['transfer.create'] })
      .expect(200);

    await acceptInvitation(invitee, invitation.id).expect(409);
  });
});

describe('deleting a role', () => {
  it('refuses a role that a member holds', async () => {
    const owner = await createOwner(server);
    const member = await addCustomMember(server, owner, []);

    await owner.api.delete(`/roles/${member.roleId}`).expect(409);
  });

  it('refuses a role with a pending invitation', async () => {
    const owner = await createOwner(server);
    const role = await createRole(owner, []);
    await sendInvitation(owner, createEmail(), role.id).expect(200);

    await owner.api.delete(`/roles/${role.id}`).expect(409);
  });

  it('deletes a role that only a removed member and a revoked invitation had', async () => {
    const owner = await createOwner(server);
    const member = await addCustomMember(server, owner, []);
    const { body: invitation } = await sendInvitation(owner, createEmail(), member.roleId);
    await owner.api.delete(`/invitations/${invitation.id}`).expect(204);
    await owner.api.delete(`/members/${member.userId}`).expect(204);

    await owner.api.delete(`/roles/${member.roleId}`).expect(204);

    expect((await owner.api.get('/roles')).body.roles).toHaveLength(5);
  });
});
