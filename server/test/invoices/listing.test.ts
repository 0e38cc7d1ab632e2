import { describe, expect, it } from 'vitest';
import { verifyLedger } from '../../src/operator/verify-ledger.js';
import { createOwner, type TestMember } from '../support/accounts.js';
import {
  createCustomer,
  createInvoice,
  createSentInvoice,
  recordOutsidePayment,
} from '../support/invoices.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function listInvoices(member: TestMember, query = {}) {
  return (await member.api.get('/invoices', query).expect(200)).body;
}

/** Creates one invoice of 100.00 in each status. The overdue one has 30.00 paid. */
async function createInvoiceBook() {
  const owner = await createOwner(server);
  const { id: customerId } = await createCustomer(owner, { name: 'Ọláyínká Ṣóbọ̀wálé' });
  await createInvoice(owner);
  await createSentInvoice(owner, { customerId, currency: 'USD', dueDate: '2027-02-01' });
  const overdue = await createSentInvoice(owner, {
    dueDate: '2027-01-10',
    allowsPartPayments: true,
  });
  await recordOutsidePayment(owner, overdue.id, 3000).expect(200);
  await recordOutsidePayment(owner, (await createSentInvoice(owner)).id, 10_000).expect(200);
  await owner.api.post(`/invoices/${(await createSentInvoice(owner)).id}/cancel`).expect(200);
  return { owner, customerId };
}

describe('filters', () => {
  it.each([
    [{}, ['cancelled', 'paid', 'overdue', 'sent', 'draft']],
    [{ status: 'unpaid' }, ['overdue', 'sent']],
    [{ status: 'sent' }, ['sent']],
    [{ status: 'paid' }, ['paid']],
    [{ currency: 'USD' }, ['sent']],
    [{ dueFrom: '2027-01-10', dueTo: '2027-01-10' }, ['overdue']],
    [{ search: 'olayinka' }, ['sent']],
    [{ search: 'inv-0003' }, ['paid']],
  ])('%o finds %o', async (query, expectedStatuses) => {
    const { owner } = await createInvoiceBook();

    const { items } = await listInvoices(owner, query);

    expect(items.map((invoice) => invoice.status)).toEqual(expectedStatuses);
  });
});

describe('totals', () => {
  it('sum the unpaid balances of each currency', async () => {
    const { owner } = await createInvoiceBook();

    expect((await listInvoices(owner, { status: 'paid' })).totals).toEqual([
      {
        currency: 'NGN',
        outstandingMinor: 7000,
        outstandingCount: 1,
        overdueMinor: 7000,
        overdueCount: 1,
      },
      {
        currency: 'USD',
        outstandingMinor: 10_000,
        outstandingCount: 1,
        overdueMinor: 0,
        overdueCount: 0,
      },
    ]);
  });

  it('agree with the invoices after payments and cancellations', async () => {
    await createInvoiceBook();

    const results = await verifyLedger(server.db);

    expect(results.flatMap((result) => result.violations)).toEqual([]);
  });

  it('follow the customer filter', async () => {
    const { owner, customerId } = await createInvoiceBook();

    expect((await listInvoices(owner, { customerId })).totals).toMatchObject([{ currency: 'USD' }]);
  });
});

it('continues from the cursor', async () => {
  const { owner } = await createInvoiceBook();
  const { nextCursor } = await listInvoices(owner, { limit: 4 });

  expect((await listInvoices(owner, { cursor: nextCursor })).items).toMatchObject([
    { status: 'draft' },
  ]);
});

it('omits another business’s invoices', async () => {
  const { customerId } = await createInvoiceBook();

  expect(await listInvoices(await createOwner(server), { customerId })).toMatchObject({
    items: [],
    totals: [],
  });
});

describe('a due-date range', () => {
  it('continues from the cursor by due date', async () => {
    const { owner } = await createInvoiceBook();
    const { nextCursor } = await listInvoices(owner, { dueFrom: '2027-01-01', limit: 4 });

    const { items } = await listInvoices(owner, { dueFrom: '2027-01-01', cursor: nextCursor });

    expect(items).toMatchObject([{ dueDate: '2027-02-01' }]);
  });

  it('refuses the cursor of a list without one', async () => {
    const { owner } = await createInvoiceBook();
    const { nextCursor } = await listInvoices(owner, { limit: 1 });

    const response = await owner.api.get('/invoices', { dueTo: '2027-12-31', cursor: nextCursor });

    expect(response.status).toBe(422);
  });
});

it('finds an invoice by its number without the prefix and zeros', async () => {
  const owner = await createOwner(server);
  await createSentInvoice(owner);
  await createSentInvoice(owner);

  const { body } = await owner.api.get('/invoices', { search: '2' });

  expect(body.items).toMatchObject([{ number: 'INV-0002' }]);
});
