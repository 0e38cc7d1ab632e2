import { describe, expect, it } from 'vitest';
import { addMember, createOwner, type TestMember } from '../support/accounts.js';
import { addFeedRow, addFeedRowAt, insertLocation } from '../support/feed.js';
import {
  createCustomer,
  createInvoice,
  createSentInvoice,
  recordOutsidePayment,
} from '../support/invoices.js';
import { START_TIME, startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function getReport(member: TestMember, query = {}) {
  return (await member.api.get('/report', query).expect(200)).body;
}

async function addPaymentOn(member: TestMember, date: string, amountMinor: number, overrides = {}) {
  await addFeedRowAt(server, member, `${date}T12:00:00Z`, { amountMinor, ...overrides });
  server.clock.setTime(START_TIME);
}

describe('periods', () => {
  it.each([
    [{}, '2026-12-13', '2027-01-11', '2026-11-13', '2026-12-12'],
    [{ period: 'last_7_days' }, '2027-01-05', '2027-01-11', '2026-12-29', '2027-01-04'],
    [{ period: 'this_month' }, '2027-01-01', '2027-01-11', '2026-12-01', '2026-12-11'],
    [{ period: 'last_month' }, '2026-12-01', '2026-12-31', '2026-11-01', '2026-11-30'],
    [{ period: 'this_year' }, '2027-01-01', '2027-01-11', '2026-01-01', '2026-01-11'],
    [{ period: 'last_year' }, '2026-01-01', '2026-12-31', '2025-01-01', '2025-12-31'],
    [
      { from: '2026-04-01', to: '2026-06-30' },
      '2026-04-01',
      '2026-06-30',
      '2026-01-01',
      '2026-03-31',
    ],
    [
      { from: '2026-01-12', to: '2027-01-11' },
      '2026-01-12',
      '2027-01-11',
      '2025-01-12',
      '2026-01-11',
    ],
  ])('resolves %j and the period before it', async (query, from, to, previousFrom, previousTo) => {
    expect(await getReport(await createOwner(server), query)).toMatchObject({
      range: { from, to },
      previousRange: { from: previousFrom, to: previousTo },
    });
  });

  it.each([
    { period: 'custom' },
    { from: '2027-01-11' },
    { from: '2027-01-11', to: '2027-01-10' },
    { from: '2023-01-01', to: '2026-01-01' },
    { period: 'forever' },
  ])('refuses %j', async (query) => {
    const owner = await createOwner(server);
    await owner.api.get('/report', query).expect(422);
  });
});

describe('chart', () => {
  it('sets each day beside the same day of the previous period', async () => {
    const owner = await createOwner(server);
    await addPaymentOn(owner, '2027-01-04', 300);
    await addPaymentOn(owner, '2027-01-11', 500);
    const { buckets } = await getReport(owner, { period: 'last_7_days' });
    expect(buckets.at(-1)).toEqual({
      from: '2027-01-11',
      to: '2027-01-11',
      amountMinor: 500,
      previousAmountMinor: 300,
    });
  });

  it('counts only the covered days of a partial month', async () => {
    const owner = await createOwner(server);
    await addPaymentOn(owner, '2026-09-14', 100);
    await addPaymentOn(owner, '2026-09-15', 200);
    await addPaymentOn(owner, '2026-10-31', 400);
    await addPaymentOn(owner, '2026-12-11', 800);
    const { buckets } = await getReport(owner, { from: '2026-09-15', to: '2026-12-10' });
    expect(buckets.map((bucket: { amountMinor: number }) => bucket.amountMinor)).toEqual([
      200, 400, 0, 0,
    ]);
  });
});

describe('figures', () => {
  it('never adds currencies together', async () => {
    const owner = await createOwner(server);
    await addFeedRow(server, owner, { amountMinor: 10_000 });
    await addFeedRow(server, owner, { amountMinor: 2400, currency: 'EUR' });
    expect((await getReport(owner, { currency: 'EUR' })).collected).toEqual({
      amountMinor: 2400,
      count: 1,
    });
  });

  it('separates settlements to the bank from those kept in the balance', async () => {
    const owner = await createOwner(server);
    await addFeedRow(server, owner, {
      type: 'settlement',
      method: 'bank_transfer',
      amountMinor: 700,
    });
    await addFeedRow(server, owner, { type: 'settlement', method: null, amountMinor: 200 });
    expect(await getReport(owner)).toMatchObject({
      settledToBankMinor: 700,
      keptInBalanceMinor: 200,
    });
  });

  it('breaks collections down by source, largest first', async () => {
    const owner = await createOwner(server);
    await addFeedRow(server, owner, { source: 'link', amountMinor: 100 });
    await addFeedRow(server, owner, { source: 'pos', amountMinor: 200 });
    await addFeedRow(server, owner, { source: 'pos', type: 'refund', amountMinor: 50 });
    expect((await getReport(owner)).bySource).toEqual([
      { id: 'pos', amountMinor: 200, count: 1 },
      { id: 'link', amountMinor: 100, count: 1 },
    ]);
  });

  it('names each location, and groups the payments without one', async () => {
    const owner = await createOwner(server);
    const location = await insertLocation(server, owner, 'Lekki shop');
    await addFeedRow(server, owner, { locationId: location.id, amountMinor: 200 });
    await addFeedRow(server, owner, { amountMinor: 100 });
    expect((await getReport(owner)).byLocation).toMatchObject([
      { name: 'Lekki shop', amountMinor: 200 },
      { name: null, amountMinor: 100 },
    ]);
  });

  it.each(['this_year', 'last_7_days'])(
    'lists ten customers of %s, then the rest',
    async (period) => {
      const owner = await createOwner(server);
      for (let rank = 1; rank <= 12; rank++) {
        const { id } = await createCustomer(owner, { name: `Customer ${rank}` });
        await addFeedRow(server, owner, { customerId: id, amountMinor: (13 - rank) * 100 });
      }
      const { byCustomer } = await getReport(owner, { period });
      expect([byCustomer[0], ...byCustomer.slice(9)]).toMatchObject([
        { name: 'Customer 1', amountMinor: 1200 },
        { name: 'Customer 10', amountMinor: 300 },
        { id: null, amountMinor: 300, count: 2 },
      ]);
    },
  );

  it('ranks a customer first who is small in each calendar year of the range', async () => {
    const owner = await createOwner(server);
    for (let index = 0; index < 31; index++) {
      const { id: customerId } = await createCustomer(owner);
      await addPaymentOn(owner, '2026-06-01', 1000, { customerId });
    }
    const { id: customerId } = await createCustomer(owner);
    await addPaymentOn(owner, '2026-12-20', 600, { customerId });
    await addPaymentOn(owner, '2027-01-05', 600, { customerId });
    const { byCustomer } = await getReport(owner, { from: '2026-01-12', to: '2027-01-11' });
    expect(byCustomer[0]).toMatchObject({ id: customerId, amountMinor: 1200, count: 2 });
  });

  it('leaves a customer’s later payments out of a range that starts on 1 January', async () => {
    const owner = await createOwner(server);
    const { id: customerId } = await createCustomer(owner);
    await addPaymentOn(owner, '2027-01-02', 100, { customerId });
    await addPaymentOn(owner, '2027-01-09', 200, { customerId });
    const { byCustomer } = await getReport(owner, { from: '2027-01-01', to: '2027-01-08' });
    expect(byCustomer).toMatchObject([{ id: customerId, amountMinor: 100 }]);
  });

  it('is open to a viewer', async () => {
    const viewer = await addMember(server, await createOwner(server), 'viewer');
    await viewer.api.get('/report').expect(200);
  });
});

describe('receivables', () => {
  it.each([
    ['2027-01-11', 'not_due'],
    ['2027-01-10', '1_to_30_days'],
    ['2026-12-12', '1_to_30_days'],
    ['2026-12-11', '31_to_60_days'],
    ['2026-10-13', '61_to_90_days'],
    ['2026-10-12', 'over_90_days'],
  ])('puts an invoice due on %s under %s, whose dates find it', async (dueDate, age) => {
    const owner = await createOwner(server);
    server.clock.setTime('2026-10-01T09:00:00Z');
    const invoice = await createSentInvoice(owner, { dueDate });
    server.clock.setTime(START_TIME);
    const { receivables } = await getReport(owner);
    const [entry] = receivables.filter(({ count }: { count: number }) => count > 0);
    const { body } = await owner.api.get('/invoices', {
      status: 'unpaid',
      dueFrom: entry.dueFrom,
      dueTo: entry.dueTo,
    });
    expect([entry.age, body.items[0].id]).toEqual([age, invoice.id]);
  });

  it('counts the balance of a part-paid invoice, and no draft', async () => {
    const owner = await createOwner(server);
    await createInvoice(owner);
    const invoice = await createSentInvoice(owner, { allowsPartPayments: true });
    await recordOutsidePayment(owner, invoice.id, 4000).expect(200);
    expect((await getReport(owner)).receivables[0]).toMatchObject({ amountMinor: 6000, count: 1 });
  });

  it('offers a currency that only an unpaid invoice uses', async () => {
    const owner = await createOwner(server);
    await createSentInvoice(owner, { currency: 'USD' });
    expect((await getReport(owner)).currencies).toEqual(['NGN', 'USD']);
  });
});
