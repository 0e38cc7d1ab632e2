import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { DECLINES } from '../../dev/fake-rail/charges.js';
import { calculateFee } from '../../src/pricing/fees.js';
import { createOwner, type TestMember } from '../support/accounts.js';
import { createShop } from '../support/in-store.js';
import { getBalances, getTransaction } from '../support/money.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const { charges } = server.rail;

const REQUEST = { amountMinor: 1_250_000, currency: 'NGN' };

afterEach(() => vi.restoreAllMocks());

async function startRead() {
  const { owner, locationId } = await createShop(server);
  const { body } = await owner.api.post('/tap-payments', { ...REQUEST, locationId }).expect(200);
  return { owner, paymentId: body.id as string };
}

async function pollPayment(member: TestMember, paymentId: string) {
  return (await member.api.get(`/tap-payments/${paymentId}`).expect(200)).body;
}

function cancelPayment(member: TestMember, paymentId: string) {
  return member.api.post(`/tap-payments/${paymentId}/cancel`);
}

describe('starting a card read', () => {
  it('waits 60 seconds for a card', async () => {
    const { owner, paymentId } = await startRead();

    expect(await pollPayment(owner, paymentId)).toMatchObject({
      state: 'waiting',
      secondsLeft: 60,
      description: 'Tap to Pay · Lekki shop',
    });
  });

  it('starts one read for concurrent requests with one key', async () => {
    const owner = await createOwner(server);
    const startCardRead = vi.spyOn(charges, 'startCardRead');
    const key = randomUUID();

    await Promise.all(
      [1, 2, 3].map(() => owner.api.post('/tap-payments', REQUEST, key).expect(200)),
    );

    expect(startCardRead).toHaveBeenCalledOnce();
  });

  it('rejects another business’s location', async () => {
    const { locationId } = await createShop(server);
    const owner = await createOwner(server);

    const { body } = await owner.api.post('/tap-payments', { ...REQUEST, locationId }).expect(422);

    expect(body.errors).toMatchObject([{ field: 'locationId' }]);
  });

  it('cancels the payment if the rail does not answer', async () => {
    vi.spyOn(charges, 'startCardRead').mockRejectedValueOnce(new Error('Timeout'));

    const { owner, paymentId } = await startRead();

    expect(await pollPayment(owner, paymentId)).toMatchObject({
      state: 'cancelled',
      failureReason: 'The payment provider didn’t answer.',
    });
  });

  it('answers 404 to another business', async () => {
    const { paymentId } = await startRead();

    expect((await cancelPayment(await createOwner(server), paymentId)).status).toBe(404);
  });
});

describe('presenting a card', () => {
  it.each([0, 1, 2])('credits an approval once with %i webhooks', async (webhookCount) => {
    const { owner, paymentId } = await startRead();

    await charges.completeCharge(paymentId, { webhookCount });

    expect((await pollPayment(owner, paymentId)).state).toBe('approved');
    expect((await getBalances(server, owner)).pending).toBe(
      REQUEST.amountMinor - calculateFee('in_person_payment', REQUEST.amountMinor, 'NGN'),
    );
  });

  it('reports a decline with its code and meaning', async () => {
    const { owner, paymentId } = await startRead();

    await charges.completeCharge(paymentId, { failure: DECLINES['54'] });

    expect(await pollPayment(owner, paymentId)).toMatchObject({
      state: 'declined',
      failureCode: '54',
      failureReason: 'The card has expired.',
    });
  });
});

describe('cancelling', () => {
  it('ends the read, so that a later card is not charged', async () => {
    const { owner, paymentId } = await startRead();

    await cancelPayment(owner, paymentId).expect(200);
    await charges.completeCharge(paymentId);

    expect((await pollPayment(owner, paymentId)).state).toBe('cancelled');
  });

  it.each([
    ['approved', undefined],
    ['declined', DECLINES['51']],
  ])('reports a card that was %s just before', async (expectedState, failure) => {
    const { owner, paymentId } = await startRead();
    await charges.completeCharge(paymentId, { failure, webhookCount: 0 });

    const { body } = await cancelPayment(owner, paymentId).expect(200);

    expect(body.state).toBe(expectedState);
  });

  it('keeps waiting if the rail does not confirm it', async () => {
    const { owner, paymentId } = await startRead();
    vi.spyOn(charges, 'cancelCardRead').mockRejectedValueOnce(new Error('Timeout'));

    await cancelPayment(owner, paymentId).expect(502);

    expect((await pollPayment(owner, paymentId)).state).toBe('waiting');
  });
});

describe('the timeout', () => {
  it('ends the read at the rail', async () => {
    const { owner, paymentId } = await startRead();
    server.clock.advanceTime({ seconds: 60 });

    expect((await pollPayment(owner, paymentId)).state).toBe('timed_out');
    expect((await charges.getStatus(paymentId)).status).toBe('failed');
  });

  it('reports a card that was charged just before', async () => {
    const { owner, paymentId } = await startRead();
    await charges.completeCharge(paymentId, { webhookCount: 0 });
    server.clock.advanceTime({ seconds: 60 });

    expect((await pollPayment(owner, paymentId)).state).toBe('approved');
  });

  it('keeps waiting while the rail does not answer', async () => {
    const { owner, paymentId } = await startRead();
    vi.spyOn(charges, 'cancelCardRead').mockRejectedValueOnce(new Error('Timeout'));
    server.clock.advanceTime({ seconds: 90 });

    expect(await pollPayment(owner, paymentId)).toMatchObject({ state: 'waiting', secondsLeft: 0 });
  });

  it('asks again after an inconclusive answer', async () => {
    const { paymentId } = await startRead();
    const cancelCardRead = vi.spyOn(charges, 'cancelCardRead');
    cancelCardRead.mockResolvedValue({ status: 'pending' });
    server.clock.advanceTime({ seconds: 60 });
    await server.runDueWork();
    cancelCardRead.mockRestore();

    await server.runDueWork();

    expect((await charges.getStatus(paymentId)).status).toBe('failed');
  });

  it('ends a read that no app is polling', async () => {
    const { paymentId } = await startRead();
    server.clock.advanceTime({ seconds: 60 });

    await server.runDueWork();

    expect((await getTransaction(server, paymentId)).status).toBe('cancelled');
    expect((await charges.getStatus(paymentId)).status).toBe('failed');
  });
});
