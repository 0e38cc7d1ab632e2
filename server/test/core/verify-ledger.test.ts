import { eq, sql } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';
import { businesses } from '../../src/businesses/businesses.tables.js';
import { verifyLedger } from '../../src/operator/verify-ledger.js';
import { createOwner } from '../support/accounts.js';
import { receivePayment, startPayment } from '../support/money.js';
import { runOperatorCommand } from '../support/operator.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

beforeAll(async () => {
  await receivePayment(server, await createOwner(server), 10_000);
});

/** Returns the invariants that `statement` breaks, and rolls it back. */
async function listBrokenInvariants(statement: string) {
  let results: Awaited<ReturnType<typeof verifyLedger>> = [];
  const rollback = new Error('rollback');
  const corruption = server.database.runInTransaction(async (tx) => {
    await tx.execute(sql.raw(statement));
    results = await verifyLedger(tx);
    throw rollback;
  });
  await expect(corruption).rejects.toBe(rollback);
  return results.filter((result) => result.violations.length > 0).map((result) => result.invariant);
}

it.each([
  [
    'Every posting sums to zero',
    `insert into ledger_entries (source_id, kind, line_index, transaction_id, business_id, account, currency, amount_minor, created_at)
     select source_id, kind, 99, transaction_id, business_id, 'fees', currency, 1, created_at from ledger_entries limit 1`,
  ],
  ['Every wallet equals the sum of its entries', 'update wallets set available_minor = 1'],
  ['Every pending balance equals its unsettled items', 'delete from unsettled_items'],
  [
    'Every reserved balance equals its processing rail operations',
    'update wallets set reserved_minor = 1',
  ],
  [
    'Every receivable total equals its open invoices',
    `insert into receivable_totals select id, 'NGN', '2027-01-25', 1, 100 from businesses`,
  ],
  ['Every report total equals its transactions', 'update transactions set fee_minor = 1'],
])('detects a breach of "%s"', async (invariant, statement) => {
  expect(await listBrokenInvariants(statement)).toContain(invariant);
});

it('exits with 0 for sound books', async () => {
  const { exitCode } = await runOperatorCommand(server, 'verify-ledger');

  expect(exitCode).toBe(0);
});

it('exits with 1 when a wallet differs from its entries', async ({ onTestFinished }) => {
  await server.db.execute(sql`update wallets set available_minor = available_minor + 1`);
  onTestFinished(async () => {
    await server.db.execute(sql`update wallets set available_minor = available_minor - 1`);
  });

  const { exitCode } = await runOperatorCommand(server, 'verify-ledger');

  expect(exitCode).toBe(1);
});

it('lists money for a deleted business under suspense', async () => {
  const owner = await createOwner(server);
  const paymentId = await startPayment(server, owner, 123_400);
  await server.db
    .update(businesses)
    .set({ deletedAt: server.clock.now() })
    .where(eq(businesses.id, owner.business.id));
  await server.rail.charges.completeCharge(paymentId);

  const { stdout } = await runOperatorCommand(server, 'suspense');

  expect(stdout).toContain('₦1,234.00');
});
