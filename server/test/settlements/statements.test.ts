import { describe, expect, it } from 'vitest';
import { createOwner, type TestMember } from '../support/accounts.js';
import { fundWallet, receivePayment } from '../support/money.js';
import { postRefund, refundWithScenario } from '../support/settlements.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

/** `pending` reaches 995.00 on 11 January, 1,194.00 then 796.00 on the 12th, and 1,094.50 on the 13th. */
async function createBusinessWithHistory() {
  const owner = await createOwner(server);
  server.clock.setTime('2027-01-11T22:59:59Z');
  const payment = await receivePayment(server, owner, 100_000);
  server.clock.setTime('2027-01-11T23:00:00Z');
  await receivePayment(server, owner, 20_000);
  await postRefund(owner, payment, 40_000).expect(200);
  server.clock.setTime('2027-01-12T23:00:00Z');
  await receivePayment(server, owner, 30_000);
  return owner;
}

async function getStatement(member: TestMember, query = {}) {
  const { body } = await member.api
    .get('/statement', { currency: 'NGN', account: 'pending', ...query })
    .expect(200);
  return { ...body, rows: body.items.map((entry) => [entry.amountMinor, entry.balanceAfterMinor]) };
}

describe('a statement', () => {
  it('lists the entries newest first, each with the balance after it', async () => {
    const statement = await getStatement(await createBusinessWithHistory());

    expect(statement).toMatchObject({ openingBalanceMinor: 0, closingBalanceMinor: 109_450 });
    expect(statement.rows).toEqual([
      [29_850, 109_450],
      [-39_800, 79_600],
      [19_900, 119_400],
      [99_500, 99_500],
    ]);
  });

  it('opens and closes a period at midnight in the business’s time zone', async () => {
    const statement = await getStatement(await createBusinessWithHistory(), {
      from: '2027-01-12',
      to: '2027-01-12',
    });

    expect(statement).toMatchObject({ openingBalanceMinor: 99_500, closingBalanceMinor: 79_600 });
    expect(statement.rows).toEqual([
      [-39_800, 79_600],
      [19_900, 119_400],
    ]);
  });

  it('keeps the true balances when a direction hides entries', async () => {
    const statement = await getStatement(await createBusinessWithHistory(), { direction: 'out' });

    expect(statement).toMatchObject({ rows: [[-39_800, 79_600]], closingBalanceMinor: 109_450 });
  });

  it('carries the balance through a period without entries', async () => {
    const statement = await getStatement(await createBusinessWithHistory(), {
      from: '2027-02-01',
      to: '2027-02-28',
    });

    expect(statement).toMatchObject({
      rows: [],
      openingBalanceMinor: 109_450,
      closingBalanceMinor: 109_450,
    });
  });

  it.each([
    ['newest_first', [[99_500, 99_500]]],
    ['oldest_first', [[29_850, 109_450]]],
  ])('continues from a cursor in the order %s', async (order, expectedRows) => {
    const owner = await createBusinessWithHistory();
    const { nextCursor } = await getStatement(owner, { order, limit: 3 });

    const statement = await getStatement(owner, { order, cursor: nextCursor });

    expect(statement.rows).toEqual(expectedRows);
  });

  it('keeps the available and pending balances apart', async () => {
    const owner = await createBusinessWithHistory();
    await fundWallet(server, owner, 5_000);

    expect((await getStatement(owner, { account: 'available' })).rows).toEqual([[5_000, 5_000]]);
  });

  it('marks the entry that returns a failed operation’s money', async () => {
    const owner = await createOwner(server);
    await refundWithScenario(
      server,
      owner,
      await receivePayment(server, owner, 100_000),
      40_000,
      'failure',
    );

    const { items } = await getStatement(owner);

    expect(items.map((entry) => entry.isReturn)).toEqual([true, false, false]);
  });

  it.each([{ cursor: 'abc' }, { from: '2027-01-12', to: '2027-01-11' }])(
    'refuses %j',
    async (query) => {
      const owner = await createOwner(server);

      await owner.api.get('/statement', { currency: 'NGN', ...query }).expect(422);
    },
  );
});

describe('balances', () => {
  it('list every currency, the base currency first', async () => {
    const owner = await createOwner(server);
    await fundWallet(server, owner, 5_000, 'EUR');

    const { body } = await owner.api.get('/balances').expect(200);

    expect(body).toMatchObject({
      nextRunAt: '2027-01-12T05:00:00.000Z',
      items: [
        { currency: 'NGN', availableMinor: 0, isBlocked: false },
        { currency: 'EUR', availableMinor: 5_000, isBlocked: false },
      ],
    });
  });
});
