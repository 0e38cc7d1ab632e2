import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { createOwner, type TestMember } from '../support/accounts.js';
import { getBalances } from '../support/money.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

function postDeposit(member: TestMember, overrides = {}, key?: string) {
  return member.api.post(
    '/deposits',
    { amountMinor: 500_000, currency: 'NGN', method: 'bank_transfer', ...overrides },
    key,
  );
}

describe('a deposit', () => {
  it.each([
    ['bank_transfer', 'instructions'],
    ['mobile_money', 'redirect'],
  ])('by %s is pending with the rail’s %s', async (method, type) => {
    const { body } = await postDeposit(await createOwner(server), { method }).expect(200);

    expect(body).toMatchObject({ status: 'pending', action: { type } });
  });

  it('goes to available without a fee', async () => {
    const owner = await createOwner(server);
    const { body } = await postDeposit(owner).expect(200);

    await server.rail.charges.completeCharge(body.id);

    expect(await getBalances(server, owner)).toEqual({
      available: 500_000,
      pending: 0,
      reserved: 0,
    });
  });

  it('is replayed for a repeated idempotency key', async () => {
    const owner = await createOwner(server);
    const key = randomUUID();

    const first = await postDeposit(owner, {}, key).expect(200);
    const second = await postDeposit(owner, {}, key).expect(200);

    expect(second.body).toEqual(first.body);
  });

  it('is still credited after it was cancelled', async () => {
    const owner = await createOwner(server);
    const { id } = (await postDeposit(owner).expect(200)).body;
    const { body } = await owner.api.post(`/deposits/${id}/cancel`).expect(200);

    await server.rail.charges.completeCharge(id);

    expect(body).toMatchObject({ status: 'cancelled', action: null });
    expect((await getBalances(server, owner)).available).toBe(500_000);
  });

  it('is cancelled if the rail does not answer', async () => {
    vi.spyOn(server.rail.charges, 'createCharge').mockRejectedValueOnce(new Error('Timeout'));

    const { body } = await postDeposit(await createOwner(server)).expect(200);

    expect(body.status).toBe('cancelled');
  });

  it('is refused by a method that the currency lacks', async () => {
    const { body } = await postDeposit(await createOwner(server), {
      currency: 'USD',
      method: 'mobile_money',
    });

    expect(body.errors).toEqual([
      { field: 'method', message: 'Mobile money isn’t available for USD.' },
    ]);
  });

  it('cannot be cancelled by another business', async () => {
    const { body } = await postDeposit(await createOwner(server)).expect(200);

    await (await createOwner(server)).api.post(`/deposits/${body.id}/cancel`).expect(404);
  });

  it('leads from the provider’s page back to the app', async () => {
    const depositId = randomUUID();

    const response = await server.api.get(`/deposits/${depositId}/return`).expect(302);

    expect(response.headers.location).toBe(`tillwell://deposits/${depositId}`);
  });
});
