import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DECLINES } from '../../dev/fake-rail/charges.js';
import { locations } from '../../src/locations/locations.tables.js';
import { addMember, createOwner } from '../support/accounts.js';
import { createLink, getLink, Payer } from '../support/checkout.js';
import { getBalances, getTransaction } from '../support/money.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function setUpLink(overrides = {}) {
  const owner = await createOwner(server);
  return { owner, link: await createLink(owner, overrides), payer: new Payer(server) };
}

describe('managing payment links', () => {
  it('creates an active link with an unguessable URL', async () => {
    const { link } = await setUpLink();

    expect(link).toMatchObject({ isActive: true, uses: 0, maxUses: null });
    expect(link.url).toMatch(/^https:\/\/pay\.tillwell\.example\/l\/[\w-]{22}$/);
  });

  it.each([
    ['title', ' '],
    ['amountMinor', 0],
    ['maxUses', 0],
    ['maxUses', 2 ** 31],
    ['locationId', randomUUID()],
  ])('rejects %s of %j at its field', async (field, value) => {
    const owner = await createOwner(server);

    const { body } = await owner.api
      .post('/payment-links', { title: 'Workshop', currency: 'NGN', [field]: value })
      .expect(422);

    expect(body.errors).toMatchObject([{ field }]);
  });

  it('refuses a viewer who creates a link', async () => {
    const viewer = await addMember(server, await createOwner(server), 'viewer');

    await viewer.api.post('/payment-links', { title: 'Workshop', currency: 'NGN' }).expect(403);
  });

  it('answers 404 for the link of another business', async () => {
    const { link } = await setUpLink();
    const stranger = await createOwner(server);

    await stranger.api.put(`/payment-links/${link.id}`, { title: 'Mine' }).expect(404);
  });

  it.each([
    [{ status: 'active' }, ['Ọláyínká class']],
    [{ status: 'inactive' }, ['Adire workshop']],
    [{ search: 'olayinka' }, ['Ọláyínká class']],
  ])('filters the list by %j', async (query, expectedTitles) => {
    const { owner, link } = await setUpLink();
    await owner.api.put(`/payment-links/${link.id}/activation`, { isActive: false }).expect(200);
    await createLink(owner, { title: 'Ọláyínká class' });

    const { body } = await owner.api.get('/payment-links', query).expect(200);

    expect(body.items.map((item) => item.title)).toEqual(expectedTitles);
  });

  it('rejects a limit below the payments already taken', async () => {
    const { owner, link, payer } = await setUpLink();
    await payer.completePayment(link.url);
    await payer.completePayment(link.url);

    const { body } = await owner.api
      .put(`/payment-links/${link.id}`, { ...link, maxUses: 1 })
      .expect(422);

    expect(body.errors).toMatchObject([{ field: 'maxUses' }]);
  });

  it('refuses to turn on a used-up link', async () => {
    const { owner, link, payer } = await setUpLink({ maxUses: 1 });
    await payer.completePayment(link.url);

    await owner.api.put(`/payment-links/${link.id}/activation`, { isActive: true }).expect(409);
  });

  it('reactivates a used-up link when its limit is raised', async () => {
    const { owner, link, payer } = await setUpLink({ maxUses: 1 });
    await payer.completePayment(link.url);

    const { body } = await owner.api.put(`/payment-links/${link.id}`, { ...link, maxUses: 2 });

    expect(body.isActive).toBe(true);
  });
});

describe('paying a link', () => {
  it('counts the use and the amount', async () => {
    const { owner, link, payer } = await setUpLink();

    await payer.completePayment(link.url);

    expect(await getLink(owner, link.id)).toMatchObject({ uses: 1, collectedMinor: 24_000 });
  });

  it('records the payer, the source and the location', async () => {
    const owner = await createOwner(server);
    const location = { id: randomUUID(), name: 'Lekki shop', city: 'Lagos' };
    await server.db
      .insert(locations)
      .values({ ...location, businessId: owner.business.id, createdAt: server.clock.now() });
    const link = await createLink(owner, { locationId: location.id });

    const paymentId = await new Payer(server).completePayment(link.url);

    expect(await getTransaction(server, paymentId)).toMatchObject({
      counterpartyName: 'Hannah Weber',
      source: 'link',
      sourceId: link.id,
      locationId: location.id,
    });
  });

  it('deactivates the link at its limit', async () => {
    const { owner, link, payer } = await setUpLink({ maxUses: 1 });

    await payer.completePayment(link.url);

    expect((await getLink(owner, link.id)).isActive).toBe(false);
    await payer.openPage(link.url).expect(410, /Link unavailable/);
  });

  it('starts no attempt on a link that is turned off', async () => {
    const { owner, link, payer } = await setUpLink();
    await owner.api.put(`/payment-links/${link.id}/activation`, { isActive: false });

    await payer.submitForm(link.url).expect(410, /Link unavailable/);
  });

  it.each([1, 3])('starts %i charges for five concurrent payers at that limit', async (maxUses) => {
    const { link } = await setUpLink({ maxUses });

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => new Payer(server).submitForm(link.url)),
    );

    expect(responses.filter(({ status }) => status === 303)).toHaveLength(maxUses);
    expect(responses.filter(({ status }) => status === 409)).toHaveLength(5 - maxUses);
  });

  it('accepts concurrent confirmations of every reserved use', async () => {
    const { owner, link } = await setUpLink({ maxUses: 4 });

    await Promise.all(Array.from({ length: 4 }, () => new Payer(server).completePayment(link.url)));

    expect(await getLink(owner, link.id)).toMatchObject({ uses: 4, collectedMinor: 96_000 });
  });

  it('accepts a payment that started before the link was turned off', async () => {
    const { owner, link, payer } = await setUpLink();
    const paymentId = await payer.startAttempt(link.url);
    await owner.api.put(`/payment-links/${link.id}/activation`, { isActive: false });

    await server.rail.charges.completeCharge(paymentId);

    expect((await getTransaction(server, paymentId)).requiresRefund).toBe(false);
  });

  it('uses nothing for a declined attempt', async () => {
    const { owner, link, payer } = await setUpLink({ maxUses: 1 });
    const paymentId = await payer.startAttempt(link.url);

    await server.rail.charges.completeCharge(paymentId, { failure: DECLINES['05'] });

    expect(await getLink(owner, link.id)).toMatchObject({ uses: 0, isActive: true });
    await new Payer(server).submitForm(link.url).expect(303);
  });

  it.each([
    ['1024.35', 102_435],
    ['249,50', 24_950],
    ['1 250,50', 125_050],
    ['₦1,250.50', 125_050],
  ])('reads the open amount %s as %i', async (amount, expectedMinor) => {
    const { link, payer } = await setUpLink({ amountMinor: null });

    const paymentId = await payer.startAttempt(link.url, { amount });

    expect((await getTransaction(server, paymentId)).amountMinor).toBe(expectedMinor);
  });

  it.each([
    ['NGN', '1,2,3', 'Enter an amount in NGN'],
    ['NGN', '0', 'more than zero'],
    ['NGN', '', 'Enter an amount.'],
    ['RWF', '4175.50', 'RWF amounts have no decimals'],
  ])('rejects the open %s amount %j', async (currency, amount, expectedMessage) => {
    const { link, payer } = await setUpLink({ amountMinor: null, currency });

    const { text } = await payer.submitForm(link.url, { amount }).expect(422);

    expect(text).toContain(expectedMessage);
  });

  it('ignores a submitted amount when the amount is fixed', async () => {
    const { link, payer } = await setUpLink();

    const paymentId = await payer.startAttempt(link.url, { amount: '1' });

    expect((await getTransaction(server, paymentId)).amountMinor).toBe(24_000);
  });

  it('asks again if the amount changed after the page was shown', async () => {
    const { owner, link, payer } = await setUpLink();
    await owner.api.put(`/payment-links/${link.id}`, { ...link, amountMinor: 30_000 });

    await payer.submitForm(link.url, { shownAmountMinor: '24000' }).expect(409, /Pay ₦300\.00/);
  });
});

describe('late money for a one-use link', () => {
  async function setUpAbandonedAttempt() {
    const { owner, link, payer } = await setUpLink({ maxUses: 1 });
    const latePaymentId = await payer.startAttempt(link.url);
    await payer.abandonAttempt(link.url, latePaymentId).expect(303);
    return { owner, link, latePaymentId };
  }

  it('takes the use if it is still free', async () => {
    const { owner, link, latePaymentId } = await setUpAbandonedAttempt();

    await server.rail.charges.completeCharge(latePaymentId);

    expect((await getLink(owner, link.id)).uses).toBe(1);
  });

  it('is credited with requiresRefund once the link is used up', async () => {
    const { owner, link, latePaymentId } = await setUpAbandonedAttempt();
    await new Payer(server).completePayment(link.url);

    await server.rail.charges.completeCharge(latePaymentId);

    expect((await getTransaction(server, latePaymentId)).requiresRefund).toBe(true);
    expect((await getLink(owner, link.id)).uses).toBe(1);
    expect((await getBalances(server, owner)).pending).toBe(2 * 23_640);
  });

  it('leaves the use to the payer who has reserved it', async () => {
    const { link, latePaymentId } = await setUpAbandonedAttempt();
    const reservedPaymentId = await new Payer(server).startAttempt(link.url);

    await server.rail.charges.completeCharge(latePaymentId);
    await server.rail.charges.completeCharge(reservedPaymentId);

    expect((await getTransaction(server, latePaymentId)).requiresRefund).toBe(true);
    expect((await getTransaction(server, reservedPaymentId)).requiresRefund).toBe(false);
  });
});
