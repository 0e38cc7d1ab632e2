import { describe, expect, it } from 'vitest';
import { DECLINES } from '../../dev/fake-rail/charges.js';
import { createOwner } from '../support/accounts.js';
import { createQuickCharge, Payer } from '../support/checkout.js';
import { getTransaction } from '../support/money.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function setUpCharge() {
  const owner = await createOwner(server);
  const { id, url } = await createQuickCharge(owner);
  return {
    id,
    url,
    payer: new Payer(server),
    getCharge: async () => (await owner.api.get(`/quick-charges/${id}`).expect(200)).body,
    cancelCharge: async () =>
      (await owner.api.post(`/quick-charges/${id}/cancel`).expect(200)).body,
  };
}

describe('a quick charge', () => {
  it('turns paid with a payment of source checkout', async () => {
    const { url, payer, getCharge } = await setUpCharge();

    await payer.completePayment(url, { name: '' });

    expect(await getCharge()).toMatchObject({
      status: 'paid',
      payment: { source: 'checkout', status: 'success', amountMinor: 1_250_000 },
    });
  });

  it('stays open after a decline and reports it', async () => {
    const { url, payer, getCharge } = await setUpCharge();

    await server.rail.charges.completeCharge(await payer.startAttempt(url), {
      failure: DECLINES['51'],
    });

    expect(await getCharge()).toMatchObject({ status: 'open', payment: { failureCode: '51' } });
  });

  it('cannot be paid twice', async () => {
    const { url, payer } = await setUpCharge();
    await payer.completePayment(url);

    await payer.submitForm(url).expect(200, /already paid/);
  });

  it('expires after an hour', async () => {
    const { url, payer, getCharge } = await setUpCharge();

    server.clock.advanceTime({ hours: 1 });

    expect((await getCharge()).status).toBe('expired');
    await payer.submitForm(url).expect(410, /has expired/);
  });

  it('stays open past its expiry while an attempt reserves it', async () => {
    const { url, payer, getCharge } = await setUpCharge();
    server.clock.advanceTime({ minutes: 59 });
    await payer.startAttempt(url);

    server.clock.advanceTime({ minutes: 5 });

    expect((await getCharge()).status).toBe('open');
  });

  it('flags money that arrives after its cancellation', async () => {
    const { url, payer, getCharge, cancelCharge } = await setUpCharge();
    const paymentId = await payer.startAttempt(url);
    await cancelCharge();

    await server.rail.charges.completeCharge(paymentId);

    expect((await getCharge()).status).toBe('cancelled');
    expect((await getTransaction(server, paymentId)).requiresRefund).toBe(true);
  });

  it('stays paid when it is cancelled after the payment', async () => {
    const { url, payer, cancelCharge } = await setUpCharge();
    await payer.completePayment(url);

    expect((await cancelCharge()).status).toBe('paid');
  });

  it('answers 404 to another business', async () => {
    const { id } = await setUpCharge();
    const stranger = await createOwner(server);

    await stranger.api.post(`/quick-charges/${id}/cancel`).expect(404);
  });
});
