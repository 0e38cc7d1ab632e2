import { describe, expect, it } from 'vitest';
import { createOwner, type TestMember } from '../support/accounts.js';
import { startTestServer } from '../support/test-server.js';
import {
  addRecipient,
  createFundedOwner,
  GHANAIAN_ACCOUNT,
  NIGERIAN_ACCOUNT,
  sendTransfer,
} from '../support/transfers.js';

const server = await startTestServer();

function lookUpHandle(member: TestMember, handle: string) {
  return member.api.post('/recipients/lookup', { type: 'business', handle });
}

async function listNames(member: TestMember, query = {}) {
  const { body } = await member.api.get('/recipients', query).expect(200);
  return body.items.map((recipient) => recipient.destination.name);
}

describe('looking up a recipient', () => {
  it('finds a business by a handle with an at sign, capitals and spaces', async () => {
    const { business } = await createOwner(server, { businessName: 'Tunde Studio' });

    const { body } = await lookUpHandle(
      await createOwner(server),
      ` @${business.handle.toUpperCase()} `,
    ).expect(200);

    expect(body.destination).toMatchObject({
      name: 'Tunde Studio',
      description: `@${business.handle}`,
    });
  });

  it('rejects an unknown handle', async () => {
    const { body } = await lookUpHandle(await createOwner(server), 'nobody').expect(422);

    expect(body.errors).toEqual([
      { field: 'handle', message: 'No business has the handle @nobody.' },
    ]);
  });

  it('rejects the business’s own handle', async () => {
    const owner = await createOwner(server);

    const { body } = await lookUpHandle(owner, owner.business.handle).expect(422);

    expect(body.code).toBe('handle_own');
  });

  it('limits the rate of handle look-ups', async () => {
    const owner = await createOwner(server);
    await Promise.all(Array.from({ length: 30 }, () => lookUpHandle(owner, 'nobody').expect(422)));

    await lookUpHandle(owner, 'nobody').expect(429);
  });

  it('rejects a country that is not approved', async () => {
    const owner = await createOwner(server);

    const { body } = await owner.api
      .post('/recipients/lookup', { type: 'bank', ...NIGERIAN_ACCOUNT, country: 'BR' })
      .expect(422);

    expect(body.errors[0].field).toBe('country');
  });
});

describe('listing recipients', () => {
  it('omits a recipient that was only looked up', async () => {
    const owner = await createOwner(server);
    await addRecipient(owner);

    expect(await listNames(owner)).toEqual([]);
  });

  it('lists each paid recipient once, most recent first', async () => {
    const owner = await createFundedOwner(server);
    for (const account of [NIGERIAN_ACCOUNT, GHANAIAN_ACCOUNT, NIGERIAN_ACCOUNT]) {
      server.clock.advanceTime({ minutes: 1 });
      await sendTransfer(owner, 100_000, account);
    }

    expect(await listNames(owner)).toEqual(['Kano Dye Works', 'Accra Cotton Ltd']);
  });

  it('lists only saved recipients in the saved view', async () => {
    const owner = await createFundedOwner(server);
    await sendTransfer(owner, 100_000);

    await owner.api
      .patch(`/recipients/${await addRecipient(owner, GHANAIAN_ACCOUNT)}`, { isSaved: true })
      .expect(200);

    expect(await listNames(owner, { view: 'saved' })).toEqual(['Accra Cotton Ltd']);
  });

  it('omits a removed recipient', async () => {
    const owner = await createFundedOwner(server);
    const { recipientId } = await sendTransfer(owner, 100_000);

    await owner.api.delete(`/recipients/${recipientId}`).expect(204);

    expect(await listNames(owner)).toEqual([]);
  });
});
