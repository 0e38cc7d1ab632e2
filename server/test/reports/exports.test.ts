import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { readAllPages } from '../../src/database/pagination.js';
import { createCsvFile } from '../../src/exports/csv.js';
import { addMember, createOwner, type TestMember } from '../support/accounts.js';
import { downloadCsv, sumCsvColumn } from '../support/csv.js';
import { addFeedRow } from '../support/feed.js';
import {
  createCustomer,
  createInvoice,
  createSentInvoice,
  recordOutsidePayment,
} from '../support/invoices.js';
import { fundWallet, receivePayment } from '../support/money.js';
import { addSettlementAccount, postRefund, runNextSettlement } from '../support/settlements.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function insertFailedPayments({ business }: TestMember, rowCount: number) {
  await server.db.execute(sql`
    insert into transactions (id, business_id, type, status, amount_minor, currency, reference, counterparty_name,
      description, search_text, created_at, occurred_at, business_date, status_changed_at)
    select gen_random_uuid(), ${business.id}, 'payment', 'failed', 100, 'NGN', number, '', '', '', now(), now(), now(), now()
    from generate_series(1, ${rowCount}::integer) as number`);
}

describe('transactions', () => {
  it('escapes a formula in a name, but not a negative amount', async () => {
    const owner = await createOwner(server);
    await addFeedRow(server, owner, {
      type: 'refund',
      counterpartyName: '=2+3',
      amountMinor: 15_000,
    });
    expect(await downloadCsv(owner, 'transactions')).toMatchObject([
      { Name: "'=2+3", Amount: '-150.00' },
    ]);
  });

  it.each(['Mensah, "Efua"', 'Ọláyínká Ṣóbọ̀wálé', 'Two\nlines'])(
    'keeps the name %j',
    async (name) => {
      const owner = await createOwner(server);
      await addFeedRow(server, owner, { counterpartyName: name });
      expect(await downloadCsv(owner, 'transactions')).toMatchObject([{ Name: name }]);
    },
  );

  it('writes local time and the currency’s decimals', async () => {
    const owner = await createOwner(server, { timeZone: 'Africa/Kigali' });
    await addFeedRow(server, owner, { currency: 'RWF', amountMinor: 14_780, feeMinor: 222 });
    expect(await downloadCsv(owner, 'transactions')).toMatchObject([
      { Date: '2027-01-11 11:00:00', Amount: '14780', Fee: '-222', Net: '14558' },
    ]);
  });

  it('gives a failed payment a net amount of zero', async () => {
    const owner = await createOwner(server);
    await addFeedRow(server, owner, { status: 'failed' });
    expect(await downloadCsv(owner, 'transactions')).toMatchObject([
      { Status: 'Failed', Net: '0.00' },
    ]);
  });

  it('gives a sales member only payments', async () => {
    const owner = await createOwner(server);
    await addFeedRow(server, owner);
    await addFeedRow(server, owner, { type: 'transfer_out' });
    const sales = await addMember(server, owner, 'sales');
    expect(await downloadCsv(sales, 'transactions')).toMatchObject([{ Type: 'Payment' }]);
  });

  it('writes a byte order mark and the headings when nothing matches', async () => {
    const owner = await createOwner(server);
    const { text } = await owner.api
      .get('/exports/transactions')
      .expect('content-type', /text\/csv/);
    expect(text).toMatch(/^\uFEFFDate,Reference,.*,Net\r\n$/);
  });

  it('writes each row once across batches', async () => {
    const owner = await createOwner(server);
    await insertFailedPayments(owner, 2500);
    const rows = await downloadCsv(owner, 'transactions', { status: 'failed' });
    expect([rows.length, new Set(rows.map((row) => row.Reference)).size]).toEqual([2500, 2500]);
  });

  it('keeps serving after a client abandons a download', async () => {
    const owner = await createOwner(server);
    await insertFailedPayments(owner, 5000);
    const response = await fetch(
      `${server.url}/v1/businesses/${owner.business.id}/exports/transactions`,
      {
        headers: { authorization: `Bearer ${owner.token}` },
      },
    );
    await response.body!.cancel();
    expect(await downloadCsv(owner, 'transactions')).toHaveLength(5000);
  });
});

it('loads no further pages while the client is not reading', async () => {
  let pageCount = 0;
  const endlessRows = readAllPages(({ limit }) => {
    pageCount++;
    const items = Array.from({ length: limit }, () => 'x'.repeat(100));
    return setImmediate({ items, nextCursor: 'more' });
  });
  const stream = createCsvFile(
    'test.csv',
    { Text: (text: string) => text },
    endlessRows,
  ).getStream();
  stream.read();
  for (let turn = 0; turn < 100; turn++) {
    await setImmediate();
  }
  stream.on('error', () => undefined).destroy();
  expect(pageCount).toBeGreaterThan(0);
  expect(pageCount).toBeLessThan(5);
});

describe('settlement', () => {
  it('adds up to the payout', async () => {
    const owner = await createOwner(server);
    await addSettlementAccount(owner);
    await receivePayment(server, owner, 500_000);
    const payment = await receivePayment(server, owner, 200_000);
    await postRefund(owner, payment, 50_000).expect(200);
    await runNextSettlement(server);
    const [settlement] = (await owner.api.get('/settlements')).body.items;
    const rows = await downloadCsv(owner, `settlements/${settlement.id}`);
    expect([rows.length, sumCsvColumn(rows, 'In this payout')]).toEqual([
      3,
      settlement.payoutMinor,
    ]);
  });

  it('answers 404 for an unknown settlement', async () => {
    const owner = await createOwner(server);
    await owner.api.get(`/exports/settlements/${randomUUID()}`).expect(404);
  });
});

it('opens and closes a statement with balances that its rows connect', async () => {
  const owner = await createOwner(server);
  for (const amountMinor of [10_000, 2500, 700, 50]) {
    await fundWallet(server, owner, amountMinor);
    server.clock.advanceTime({ days: 1 });
  }
  const rows = await downloadCsv(owner, 'statement', {
    currency: 'NGN',
    from: '2027-01-12',
    to: '2027-01-13',
  });
  expect(rows).toMatchObject([
    { Description: 'Opening balance', Amount: '', Balance: '100.00' },
    { Amount: '25.00', Balance: '125.00' },
    { Amount: '7.00', Balance: '132.00' },
    { Description: 'Closing balance', Amount: '', Balance: '132.00' },
  ]);
});

it('exports the filtered invoices with what is still owed', async () => {
  const owner = await createOwner(server);
  await createInvoice(owner);
  const invoice = await createSentInvoice(owner, { allowsPartPayments: true });
  await recordOutsidePayment(owner, invoice.id, 4000).expect(200);
  expect(await downloadCsv(owner, 'invoices', { status: 'unpaid' })).toMatchObject([
    { Number: invoice.number, Total: '100.00', Paid: '40.00', 'Amount due': '60.00' },
  ]);
});

it('exports the customers that match a search', async () => {
  const owner = await createOwner(server);
  await createCustomer(owner);
  await createCustomer(owner, { name: 'Mensah, Efua', country: 'GH' });
  expect(await downloadCsv(owner, 'customers', { search: 'efua' })).toMatchObject([
    { Name: 'Mensah, Efua', Country: 'GH' },
  ]);
});
