import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addLocalDays } from '../../src/common/local-date.js';
import { listDates, splitDateRange } from '../../src/transactions/periods.js';
import { customerTotals, feedTotals } from '../../src/transactions/totals.tables.js';
import { TransactionsService } from '../../src/transactions/transactions.service.js';
import { listTotalsMismatches } from '../../src/transactions/verify-totals.js';
import { createOwner, type TestMember } from '../support/accounts.js';
import { addFeedRow } from '../support/feed.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function listMismatches({ business }: TestMember) {
  const mismatches = await listTotalsMismatches(server.db);
  return mismatches.filter(({ businessId }) => businessId === business.id);
}

it('removes a reversed transaction from the totals', async () => {
  const owner = await createOwner(server);
  const transfer = await addFeedRow(server, owner, { type: 'transfer_out' });
  await server.database.runInTransaction(async (tx) =>
    server.app.get(TransactionsService).updateTransaction(tx, transfer, { status: 'reversed' }),
  );
  const rows = await server.db
    .select()
    .from(feedTotals)
    .where(eq(feedTotals.businessId, owner.business.id));
  expect(rows.map((row) => row.amountMinor)).toEqual([0, 0]);
});

it('finds no mismatch after concurrent payments of one customer', async () => {
  const owner = await createOwner(server);
  const customerId = randomUUID();
  await Promise.all(Array.from({ length: 8 }, () => addFeedRow(server, owner, { customerId })));
  expect(await listMismatches(owner)).toEqual([]);
});

it('lists each total that differs from the feed', async () => {
  const owner = await createOwner(server);
  await addFeedRow(server, owner, { amountMinor: 10_000 });
  await server.db
    .update(feedTotals)
    .set({ amountMinor: 10_001 })
    .where(eq(feedTotals.businessId, owner.business.id));
  expect(await listMismatches(owner)).toMatchObject([
    { tableName: 'feed_totals', period: 'day', amountDifferenceMinor: '1' },
    { tableName: 'feed_totals', period: 'month', amountDifferenceMinor: '1' },
  ]);
});

it('lists missing customer totals', async () => {
  const owner = await createOwner(server);
  const customerId = randomUUID();
  await addFeedRow(server, owner, { customerId });
  await server.db.delete(customerTotals).where(eq(customerTotals.customerId, customerId));
  expect((await listMismatches(owner)).map(({ period }) => period)).toEqual([
    'day',
    'month',
    'year',
  ]);
});

it('splits a range into whole months and the days around them', () => {
  expect(splitDateRange({ from: '2026-01-12', to: '2027-01-11' })).toEqual([
    { period: 'day', from: '2026-01-12', to: '2026-01-31' },
    { period: 'month', from: '2026-02-01', to: '2026-12-31' },
    { period: 'day', from: '2027-01-01', to: '2027-01-11' },
  ]);
});

it('covers each date of any range once', () => {
  const property = fc.property(fc.nat(800), fc.nat(400), (offset, length) => {
    const range = {
      from: addLocalDays('2027-01-01', offset),
      to: addLocalDays('2027-01-01', offset + length),
    };
    expect(splitDateRange(range).flatMap(listDates)).toEqual(listDates(range));
  });
  fc.assert(property, { seed: 7 });
});
