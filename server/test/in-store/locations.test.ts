import { describe, expect, it } from 'vitest';
import { TerminalFulfilmentService } from '../../src/terminals/terminal-fulfilment.service.js';
import { createOwner, PIN, type TestMember } from '../support/accounts.js';
import { createLocation, createShop, createTerminalRequest } from '../support/in-store.js';
import { receivePayment } from '../support/money.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function listNames(member: TestMember) {
  const { body } = await member.api.get('/locations').expect(200);
  return body.items.map((location) => location.name);
}

async function getTotals(member: TestMember, period = 'all_time') {
  return (await member.api.get('/location-totals', { period }).expect(200)).body;
}

describe('managing locations', () => {
  it('lists locations in natural name order', async () => {
    const owner = await createOwner(server);
    for (const name of ['Stall 10', 'ikeja kiosk', 'Stall 2']) {
      await createLocation(owner, name);
    }

    expect(await listNames(owner)).toEqual(['ikeja kiosk', 'Stall 2', 'Stall 10']);
  });

  it('rejects a name that differs from another only in case and spacing', async () => {
    const { owner } = await createShop(server);

    const { body } = await owner.api
      .post('/locations', { name: ' LEKKI  shop', city: 'Lagos' })
      .expect(422);

    expect(body.errors[0].field).toBe('name');
  });

  it('lets an edit keep the name', async () => {
    const { owner, locationId } = await createShop(server);

    const { body } = await owner.api
      .put(`/locations/${locationId}`, { name: 'Lekki shop', city: 'Lekki' })
      .expect(200);

    expect(body.city).toBe('Lekki');
  });

  it.each(['put', 'delete'] as const)('answers 404 to a %s by another business', async (method) => {
    const { locationId } = await createShop(server);
    const otherOwner = await createOwner(server);

    const { status } = await otherOwner.api[method](`/locations/${locationId}`, {
      name: 'Shop',
      city: 'Abuja',
    });

    expect(status).toBe(404);
  });
});

describe('deleting a location', () => {
  it('keeps the location of past payments', async () => {
    const { owner, locationId } = await createShop(server);
    const payment = await receivePayment(server, owner, 5000, { locationId });

    await owner.api.delete(`/locations/${locationId}`).expect(204);

    const { body } = await owner.api.get(`/transactions/${payment.id}`);
    expect(body.locationName).toBe('Lekki shop');
    expect(await listNames(owner)).toEqual([]);
  });

  it('explains that its terminals must move first', async () => {
    const { owner, locationId } = await createTerminalRequest(server, 2);

    const { body } = await owner.api.delete(`/locations/${locationId}`).expect(409);

    expect(body.detail).toBe('Lekki shop has 2 terminals. Move them to another location first.');
    expect(await listNames(owner)).toEqual(['Lekki shop']);
  });

  it('succeeds once its terminal has moved', async () => {
    const { owner, locationId, terminalId } = await createTerminalRequest(server);
    const otherLocationId = await createLocation(owner, 'Ikeja kiosk');
    await owner.api.put(`/terminals/${terminalId}/location`, { locationId: otherLocationId });

    await owner.api.delete(`/locations/${locationId}`).expect(204);

    expect(await listNames(owner)).toEqual(['Ikeja kiosk']);
  });

  it('ignores rejected terminals', async () => {
    const { owner, locationId, requestId } = await createTerminalRequest(server);
    await server.app.get(TerminalFulfilmentService).rejectRequest(requestId, 'No delivery there.');

    await owner.api.delete(`/locations/${locationId}`).expect(204);

    expect(await listNames(owner)).toEqual([]);
  });
});

describe('location totals', () => {
  it('sums each location’s own payments by currency', async () => {
    const { owner, locationId } = await createShop(server);
    await createLocation(owner, 'Yaba stall');
    await receivePayment(server, owner, 5000, { locationId });
    await receivePayment(server, owner, 2500, { locationId });
    await receivePayment(server, owner, 900, { locationId, currency: 'USD' });
    await receivePayment(server, owner, 7000);

    const { items } = await getTotals(owner);

    expect(items.map((item) => item.totals)).toMatchObject([
      [
        { currency: 'NGN', paymentCount: 2, collectedMinor: 7500 },
        { currency: 'USD', paymentCount: 1, collectedMinor: 900 },
      ],
      [{ currency: 'NGN', paymentCount: 0, collectedMinor: 0 }],
    ]);
  });

  it('reports refunds beside the collections', async () => {
    const { owner, locationId } = await createShop(server);
    const payment = await receivePayment(server, owner, 5000, { locationId });
    await owner.api.post('/refunds', { paymentId: payment.id, amountMinor: 2000, pin: PIN });

    expect((await getTotals(owner)).totals).toEqual([
      { currency: 'NGN', paymentCount: 1, collectedMinor: 5000, refundedMinor: 2000 },
    ]);
  });

  it.each([
    ['today', 0],
    ['last_7_days', 5000],
  ])('counts a payment of six days ago in %s as %i', async (period, expectedMinor) => {
    const { owner, locationId } = await createShop(server);
    await receivePayment(server, owner, 5000, { locationId });
    server.clock.advanceTime({ days: 6 });

    expect((await getTotals(owner, period)).totals[0].collectedMinor).toBe(expectedMinor);
  });
});
