import { expect, it } from 'vitest';
import { addMember, createOwner, PIN, type TestMember } from './support/accounts.js';
import { addFeedRow, addFeedRowAt } from './support/feed.js';
import { fundWallet, receivePayment } from './support/money.js';
import { START_TIME, startTestServer } from './support/test-server.js';
import { createFundedOwner, createSchedule } from './support/transfers.js';

const server = await startTestServer();

async function getHome(member: TestMember) {
  return (await member.api.get('/home').expect(200)).body;
}

it('gives a new business zero figures in its base currency', async () => {
  expect(await getHome(await createOwner(server))).toMatchObject({
    balances: { items: [{ currency: 'NGN', availableMinor: 0, pendingMinor: 0 }] },
    collections: [{ currency: 'NGN', todayMinor: 0 }],
    recentTransactions: [],
    unreadNotificationCount: 0,
  });
});

it('keeps the collections of each currency apart', async () => {
  const owner = await createOwner(server);
  await receivePayment(server, owner, 10_000);
  await receivePayment(server, owner, 2400, { currency: 'EUR' });
  expect((await getHome(owner)).collections).toMatchObject([
    { currency: 'NGN', todayMinor: 10_000 },
    { currency: 'EUR', todayMinor: 2400 },
  ]);
});

it('counts neither a deposit nor a failed payment as collected', async () => {
  const owner = await createOwner(server);
  await fundWallet(server, owner, 50_000);
  await addFeedRow(server, owner, { status: 'failed' });
  expect((await getHome(owner)).collections).toMatchObject([{ todayMinor: 0, todayCount: 0 }]);
});

it('starts today at midnight in the business’s time zone', async () => {
  const owner = await createOwner(server, { timeZone: 'Africa/Nairobi' });
  await addFeedRowAt(server, owner, '2027-01-10T20:59:59Z', { amountMinor: 100 });
  await addFeedRowAt(server, owner, '2027-01-10T21:00:00Z', { amountMinor: 200 });
  server.clock.setTime(START_TIME);
  expect((await getHome(owner)).collections[0].days.slice(-2)).toEqual([
    { date: '2027-01-10', amountMinor: 100 },
    { date: '2027-01-11', amountMinor: 200 },
  ]);
});

it('counts terminals and Tap to Pay as in-store', async () => {
  const owner = await createOwner(server);
  await addFeedRow(server, owner, { source: 'pos', amountMinor: 100 });
  await addFeedRow(server, owner, { source: 'tap', amountMinor: 200 });
  await addFeedRow(server, owner, { source: 'link', amountMinor: 400 });
  expect((await getHome(owner)).collections).toMatchObject([
    { todayMinor: 700, inStoreTodayMinor: 300, inStoreTodayCount: 2 },
  ]);
});

it.each(['sales', 'viewer'] as const)('omits the balances for a %s member', async (role) => {
  const member = await addMember(server, await createOwner(server), role);
  expect(await getHome(member)).not.toHaveProperty('balances');
});

it('shows a sales member only recent payments', async () => {
  const owner = await createOwner(server);
  const payment = await addFeedRow(server, owner);
  await addFeedRow(server, owner, { type: 'transfer_out' });
  const { recentTransactions } = await getHome(await addMember(server, owner, 'sales'));
  expect(recentTransactions).toMatchObject([{ id: payment.id }]);
});

it('counts a request for every approver except its creator', async () => {
  const owner = await createFundedOwner(server);
  const finance = await addMember(server, owner, 'finance');
  await owner.api
    .put('/approval-policy', { isRequiredForSchedules: true, thresholds: [], pin: PIN })
    .expect(200);
  await createSchedule(owner, 100_000);
  expect([await getHome(owner), await getHome(finance)]).toMatchObject([
    { approvalRequestCount: 0 },
    { approvalRequestCount: 1 },
  ]);
});
