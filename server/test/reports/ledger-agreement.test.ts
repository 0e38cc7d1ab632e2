import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getLocalDate } from '../../src/common/local-date.js';
import { ledgerEntries } from '../../src/ledger/ledger.tables.js';
import { sumRows } from '../../src/transactions/totals.js';
import { transactions } from '../../src/transactions/transactions.tables.js';
import { listTotalsMismatches } from '../../src/transactions/verify-totals.js';
import { createOwner, type TestMember } from '../support/accounts.js';
import { downloadCsv, sumCsvColumn } from '../support/csv.js';
import { createCustomer } from '../support/invoices.js';
import { fundWallet, getBalances, receivePayment, startPayment } from '../support/money.js';
import { addSettlementAccount, postRefund, setDestination } from '../support/settlements.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

/** A step waits `delayHours`, runs the due settlements, then takes a payment. */
const stepArbitrary = fc.record({
  delayHours: fc.integer({ min: 0, max: 400 }),
  amountMinor: fc.integer({ min: 1000, max: 50_000_000 }),
  currency: fc.constantFrom('NGN' as const, 'NGN' as const, 'USD' as const),
  source: fc.constantFrom('tap' as const, 'pos' as const),
  customerIndex: fc.nat(2),
  followUp: fc.constantFrom('none', 'part_refund', 'full_refund', 'deposit', 'unpaid_attempt'),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runSteps(owner: TestMember, steps: Step[]) {
  await addSettlementAccount(owner);
  const customerIds = [null, (await createCustomer(owner)).id, (await createCustomer(owner)).id];
  await setDestination(owner, 'wallet', 'USD');
  for (const { delayHours, amountMinor, currency, source, customerIndex, followUp } of steps) {
    server.clock.advanceTime({ hours: delayHours });
    await server.runDueWork();
    await owner.api.get('/home').expect(200); // Keeps the session from expiring.
    const customerId = customerIds[customerIndex];
    const payment = await receivePayment(server, owner, amountMinor, {
      currency,
      source,
      customerId,
    });
    if (followUp === 'part_refund' || followUp === 'full_refund') {
      const refundMinor = followUp === 'full_refund' ? amountMinor : Math.floor(amountMinor / 3);
      await postRefund(owner, payment, refundMinor).expect(200);
    } else if (followUp === 'deposit') {
      await fundWallet(server, owner, amountMinor, currency);
    } else if (followUp === 'unpaid_attempt') {
      await startPayment(server, owner, amountMinor, { currency });
    }
  }
}

/** Computes the report's figures from the ledger entries of the range. */
async function sumLedger({ business }: TestMember, currency: string, from: string, to: string) {
  const rows = await server.db
    .select({ entry: ledgerEntries, type: transactions.type })
    .from(ledgerEntries)
    .innerJoin(transactions, eq(transactions.id, ledgerEntries.transactionId))
    .where(eq(ledgerEntries.businessId, business.id));
  const sumEntries = (account: string, type?: string) => {
    const matches = rows.filter(({ entry, type: entryType }) => {
      const date = getLocalDate(entry.createdAt, business.timeZone);
      const isInReport = entry.currency === currency && date >= from && date <= to;
      return isInReport && entry.account === account && entryType === (type ?? entryType);
    });
    return sumRows(
      matches.map(({ entry }) => entry),
      'amountMinor',
    );
  };
  return {
    collected: { amountMinor: 0 - sumEntries('rail', 'payment') },
    refunded: { amountMinor: sumEntries('rail', 'refund') },
    feesMinor: sumEntries('fees'),
    settledToBankMinor: sumEntries('rail', 'settlement'),
    keptInBalanceMinor: sumEntries('available', 'settlement'),
  };
}

it('reports the ledger’s totals for any activity and period', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 14 });
  const fromArbitrary = fc.constantFrom('2027-01-01', '2027-01-20', '2027-02-01');
  const toArbitrary = fc.constantFrom('2027-02-28', '2027-04-17', '2027-12-31');
  const property = fc.asyncProperty(
    stepsArbitrary,
    fromArbitrary,
    toArbitrary,
    async (steps, from, to) => {
      server.clock.setTime('2027-01-11T09:00:00Z');
      const owner = await createOwner(server);
      await runSteps(owner, steps);
      for (const currency of ['NGN', 'USD'] as const) {
        const { body: report } = await owner.api.get('/report', { currency, from, to }).expect(200);
        expect(report).toMatchObject(await sumLedger(owner, currency, from, to));
        for (const parts of ['buckets', 'bySource', 'byMethod', 'byLocation', 'byCustomer']) {
          expect(sumRows(report[parts], 'amountMinor'), parts).toBe(report.collected.amountMinor);
        }
        const { available, pending } = await getBalances(server, owner, currency);
        const exportedRows = await downloadCsv(owner, 'transactions', { currency });
        expect(sumCsvColumn(exportedRows, 'Net')).toBe(available + pending);
      }
    },
  );
  await fc.assert(property, { seed: 20_270_111, numRuns: 6, endOnFailure: true });
  expect(await listTotalsMismatches(server.db)).toEqual([]);
}, 120_000);
