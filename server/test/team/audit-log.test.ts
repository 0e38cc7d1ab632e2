import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/users/users.tables.js';
import { addMember, createEmail, createOwner, type TestMember } from '../support/accounts.js';
import { updateDetails } from '../support/businesses.js';
import { createSentInvoice } from '../support/invoices.js';
import {
  changeRole,
  createRole,
  getRoleId,
  listAuditEvents,
  sendInvitation,
} from '../support/team.js';
import { START_TIME, startTestServer } from '../support/test-server.js';

const server = await startTestServer();

it('tells who did what to whom, and when', async () => {
  const owner = await createOwner(server);
  const member = await addMember(server, owner, 'sales');
  await owner.rootApi.put('/v1/me/profile', { displayName: 'Amara Okafor' });

  await changeRole(owner, member, getRoleId('finance')).expect(204);

  expect(await listAuditEvents(owner, { category: 'team' })).toMatchObject([
    {
      actorName: 'Amara Okafor',
      summary: 'Changed a role from Sales to Finance',
      targetName: member.email,
      createdAt: START_TIME,
    },
  ]);
});

it('names the address of a revoked invitation', async () => {
  const owner = await createOwner(server);
  const email = createEmail();
  const { body } = await sendInvitation(owner, email);

  await owner.api.delete(`/invitations/${body.id}`).expect(204);

  expect(await listAuditEvents(owner)).toMatchObject([
    { action: 'invitation.revoked', targetName: email },
    { action: 'invitation.sent', targetName: email },
  ]);
});

it('lists the permissions that an edit added and removed', async () => {
  const owner = await createOwner(server);
  const role = await createRole(owner, ['tap.accept'], 'Cashier');

  await owner.api.put(`/roles/${role.id}`, { name: 'Cashier', permissions: ['customer.view'] });

  expect((await listAuditEvents(owner))[0].summary).toBe(
    'Edited the role Cashier. Added: See customers. Removed: Take Tap to Pay payments',
  );
});

it('records nothing for a refused action', async () => {
  const owner = await createOwner(server);

  await owner.api.delete('/membership').expect(409);

  expect(await listAuditEvents(owner)).toEqual([]);
});

it('hides the name of a deleted user', async () => {
  const owner = await createOwner(server);
  const member = await addMember(server, owner, 'sales');
  await member.api.delete('/membership').expect(204);

  await server.db
    .update(users)
    .set({ deletedAt: server.clock.now() })
    .where(eq(users.id, member.userId));

  expect(await listAuditEvents(owner)).toMatchObject([{ actorName: 'Deleted user' }]);
});

it('filters by category', async () => {
  const owner = await createOwner(server);
  await createRole(owner, []);
  await updateDetails(owner, { name: 'Okafor Fabrics', timeZone: 'Africa/Accra' }).expect(200);

  expect(await listAuditEvents(owner, { category: 'settings' })).toMatchObject([
    { summary: 'Changed the business name and time zone' },
  ]);
});

it('filters by actor', async () => {
  const owner = await createOwner(server);
  const admin = await addMember(server, owner, 'admin');
  await createRole(owner, [], 'Cashier');
  await createRole(admin, [], 'Driver');

  expect(await listAuditEvents(owner, { actorId: admin.userId })).toMatchObject([
    { summary: 'Created the role Driver' },
  ]);
});

it('omits the events of another business', async () => {
  await createRole(await createOwner(server), []);

  expect(await listAuditEvents(await createOwner(server))).toEqual([]);
});

it('continues from the cursor, newest first', async () => {
  const owner = await createOwner(server);
  for (const name of ['First', 'Second', 'Third']) {
    await createRole(owner, [], name);
  }
  const { body: firstPage } = await owner.api.get('/audit-events', { limit: 2 });

  expect(await listAuditEvents(owner, { cursor: firstPage.nextCursor })).toMatchObject([
    { summary: 'Created the role First' },
  ]);
});

describe('a money action', () => {
  async function listActions(owner: TestMember) {
    return (await listAuditEvents(owner)).map(({ action }) => action).sort();
  }

  it('is recorded once for sending an invoice twice', async () => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner);

    await owner.api.post(`/invoices/${id}/send`, { channel: 'link' }).expect(200);

    expect(await listActions(owner)).toEqual(['invoice.sent']);
  });

  it.each([
    ['deposit', '/deposits', { method: 'bank_transfer' }],
    ['quick_charge', '/quick-charges', {}],
  ])('is recorded once for creating and cancelling a %s', async (noun, path, fields) => {
    const owner = await createOwner(server);
    const { body } = await owner.api.post(path, { amountMinor: 5000, currency: 'NGN', ...fields });

    await owner.api.post(`${path}/${body.id}/cancel`).expect(200);
    await owner.api.post(`${path}/${body.id}/cancel`).expect(200);

    expect(await listActions(owner)).toEqual([`${noun}.cancelled`, `${noun}.created`]);
  });
});
