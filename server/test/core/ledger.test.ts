import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getDatabaseError } from '../../src/database/database.js';
import { LedgerService, type PostingLeg } from '../../src/ledger/ledger.service.js';
import { ledgerEntries, wallets } from '../../src/ledger/ledger.tables.js';
import { createOwner, type TestMember } from '../support/accounts.js';
import { getBalances } from '../support/money.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

function createLeg({ business }: TestMember, changes: PostingLeg['changes']): PostingLeg {
  return { businessId: business.id, transactionId: randomUUID(), changes };
}

function postLegs(legs: PostingLeg[], sourceId = randomUUID()) {
  return server.database.runInTransaction((tx) =>
    server.app.get(LedgerService).post(tx, { sourceId, kind: 'transfer', currency: 'USD', legs }),
  );
}

async function createFundedOwner(amountMinor: number) {
  const owner = await createOwner(server);
  await postLegs([createLeg(owner, { rail: -amountMinor, available: amountMinor })]);
  return owner;
}

function moveMoney(sender: TestMember, recipient: TestMember, amountMinor: number) {
  return postLegs([
    createLeg(sender, { available: -amountMinor }),
    createLeg(recipient, { available: amountMinor }),
  ]);
}

async function getAvailable(member: TestMember) {
  return (await getBalances(server, member, 'USD')).available;
}

it('opens a wallet at the first posting in its currency', async () => {
  expect(await getAvailable(await createFundedOwner(500))).toBe(500);
});

it('refuses an unbalanced posting', async () => {
  const owner = await createOwner(server);

  await expect(postLegs([createLeg(owner, { rail: -100, available: 101 })])).rejects.toThrow(
    'unbalanced',
  );
});

it('refuses a second posting with the same source and kind', async () => {
  const legs = [createLeg(await createOwner(server), { rail: -100, available: 100 })];
  const sourceId = randomUUID();
  await postLegs(legs, sourceId);

  const error = await postLegs(legs, sourceId).catch(getDatabaseError);

  expect(error?.constraint).toBe('ledger_entries_posted_once');
});

it('refuses an overdraft with the missing amount', async () => {
  const [sender, recipient] = [await createFundedOwner(100), await createOwner(server)];

  await expect(moveMoney(sender, recipient, 130)).rejects.toMatchObject({
    code: 'insufficient_funds',
    extensions: { meta: { missingMinor: 30 } },
  });
});

it('has the database refuse a negative balance', async () => {
  const { business } = await createOwner(server);
  const update = server.db
    .update(wallets)
    .set({ pendingMinor: -1 })
    .where(eq(wallets.businessId, business.id));

  await expect(update).rejects.toMatchObject({ cause: { constraint: 'wallets_not_negative' } });
});

it.each([
  'update ledger_entries set amount_minor = 0',
  'delete from ledger_entries',
  'truncate ledger_entries',
])('has the database refuse "%s"', async (statement) => {
  await expect(server.db.execute(sql.raw(statement))).rejects.toMatchObject({
    cause: { message: expect.stringContaining('append-only') },
  });
});

it('records the balance after each entry', async () => {
  const sender = await createFundedOwner(100);
  await moveMoney(sender, await createOwner(server), 30);

  const entries = await server.db
    .select()
    .from(ledgerEntries)
    .where(eq(ledgerEntries.businessId, sender.business.id))
    .orderBy(ledgerEntries.id);

  const availableEntries = entries.filter((entry) => entry.account === 'available');
  expect(availableEntries.map((entry) => entry.balanceAfterMinor)).toEqual([100, 70]);
});

it('matches an in-memory model after random transfers', async () => {
  const transfer = fc.record({
    from: fc.nat(2),
    offset: fc.constantFrom(1, 2),
    amountMinor: fc.integer({ min: 1, max: 1500 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(transfer, { minLength: 5, maxLength: 20 }), async (transfers) => {
      const expectedBalances = [1000, 1000, 1000];
      const owners = await Promise.all(expectedBalances.map(createFundedOwner));

      for (const { from, offset, amountMinor } of transfers) {
        const to = (from + offset) % 3;
        await Promise.allSettled([moveMoney(owners[from]!, owners[to]!, amountMinor)]);
        if (expectedBalances[from]! >= amountMinor) {
          expectedBalances[from]! -= amountMinor;
          expectedBalances[to]! += amountMinor;
        }
      }

      expect(await Promise.all(owners.map(getAvailable))).toEqual(expectedBalances);
    }),
    { seed: 1, numRuns: 15 },
  );
});
