import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOwner } from '../support/accounts.js';
import {
  buildInvoiceInput,
  createCustomer,
  createInvoice,
  createSentInvoice,
  getInvoice,
} from '../support/invoices.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

function buildItem(quantity: number, unitPriceMinor: number, description = 'Fabric') {
  return { description, quantity, unitPriceMinor };
}

describe('creating a draft', () => {
  it.each([
    ['NGN', buildItem(2, 5000), { type: 'amount', amountMinor: 1000 }, 1000, 11_000],
    ['NGN', buildItem(1, 100_300), { type: 'rate', basisPoints: 750 }, 7523, 107_823],
    ['RWF', buildItem(3, 4175), { type: 'amount', amountMinor: 2255 }, 2255, 14_780],
  ])('totals %s %o with tax %o', async (currency, item, tax, taxMinor, totalMinor) => {
    const invoice = await createInvoice(await createOwner(server), {
      currency,
      items: [item],
      tax,
    });

    expect(invoice).toMatchObject({ taxMinor, totalMinor, balanceMinor: totalMinor });
  });

  it('gives it no number and no pay URL', async () => {
    const invoice = await createInvoice(await createOwner(server));

    expect(invoice).toMatchObject({ status: 'draft', number: null, payUrl: null });
  });

  it.each([
    ['no items', { items: [] }, 'items'],
    ['101 items', { items: Array(101).fill(buildItem(1, 100)) }, 'items'],
    ['a total beyond the limit', { items: [buildItem(999_999, 999_999_999_999)] }, 'items'],
    ['a zero quantity', { items: [buildItem(0, 100)] }, 'items.0.quantity'],
    ['a fractional quantity', { items: [buildItem(1.5, 101)] }, 'items.0.quantity'],
    ['a zero price', { items: [buildItem(1, 0)] }, 'items.0.unitPriceMinor'],
    ['a NUL byte', { items: [buildItem(1, 100, 'a\0b')] }, 'items.0.description'],
    ['a rate above 100%', { tax: { type: 'rate', basisPoints: 10_001 } }, 'tax.basisPoints'],
    ['a date that does not exist', { dueDate: '2027-02-30' }, 'dueDate'],
    ['an unknown customer', { customerId: randomUUID() }, 'customerId'],
  ])('rejects %s at its field', async (_name, overrides, field) => {
    const owner = await createOwner(server);

    const { body } = await owner.api
      .post('/invoices', await buildInvoiceInput(owner, overrides))
      .expect(422);

    expect(body.errors.map((error) => error.field)).toEqual([field]);
  });

  it('rejects another business’s customer', async () => {
    const { id: customerId } = await createCustomer(await createOwner(server));
    const owner = await createOwner(server);

    const response = await owner.api.post(
      '/invoices',
      await buildInvoiceInput(owner, { customerId }),
    );

    expect(response.status).toBe(422);
  });

  it('creates one draft when a request with a client id is repeated', async () => {
    const owner = await createOwner(server);
    const input = await buildInvoiceInput(owner, { id: randomUUID() });

    await Promise.all([1, 2].map(() => owner.api.post('/invoices', input).expect(200)));

    expect((await owner.api.get('/invoices')).body.items).toHaveLength(1);
  });
});

describe('saving a draft under a client id', () => {
  it('keeps the newer content of a repeated request', async () => {
    const owner = await createOwner(server);
    const path = `/invoices/${randomUUID()}`;
    const input = await buildInvoiceInput(owner);
    await owner.api.put(path, input).expect(200);

    await owner.api.put(path, { ...input, items: [buildItem(3, 700)] }).expect(200);

    expect((await owner.api.get('/invoices')).body.items).toMatchObject([{ totalMinor: 2100 }]);
  });

  it('refuses a sent invoice', async () => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner);

    const { body } = await owner.api.put(`/invoices/${id}`, await buildInvoiceInput(owner));

    expect(body).toMatchObject({ status: 409, code: 'invoice_not_draft' });
  });

  it('answers 404 for another business’s draft', async () => {
    const { id } = await createInvoice(await createOwner(server));
    const otherOwner = await createOwner(server);

    const response = await otherOwner.api.put(
      `/invoices/${id}`,
      await buildInvoiceInput(otherOwner),
    );

    expect(response.status).toBe(404);
  });
});

describe('deleting', () => {
  it('removes a draft', async () => {
    const owner = await createOwner(server);
    const { id } = await createInvoice(owner);

    await owner.api.delete(`/invoices/${id}`).expect(204);

    expect((await owner.api.get(`/invoices/${id}`)).status).toBe(404);
  });

  it('refuses a sent invoice', async () => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner);

    expect((await owner.api.delete(`/invoices/${id}`)).status).toBe(409);
  });
});

describe('renaming the customer', () => {
  it.each([
    ['updates a draft', createInvoice, 'Bello & Sons'],
    ['leaves a sent invoice as it was sent', createSentInvoice, 'Bello Interiors'],
  ])('%s', async (_name, create, expectedName) => {
    const owner = await createOwner(server);
    const { id, customerId } = await create(owner);

    await owner.api.put(`/customers/${customerId}`, { name: 'Bello & Sons', country: 'NG' });

    expect((await getInvoice(owner, id)).customerName).toBe(expectedName);
  });
});

describe('item suggestions', () => {
  async function listSuggestions(owner, query) {
    return (await owner.api.get('/invoices/item-suggestions', query).expect(200)).body.items;
  }

  it('offers a matching line once, at its latest price', async () => {
    const owner = await createOwner(server);
    await createSentInvoice(owner, { items: [buildItem(1, 500, 'àdìrẹ'), buildItem(1, 9, 'Hem')] });
    await createSentInvoice(owner, {
      items: [buildItem(1, 6, 'adire'), buildItem(1, 700, 'Adire')],
    });

    expect(await listSuggestions(owner, { currency: 'NGN', search: 'adi' })).toEqual([
      { description: 'Adire', unitPriceMinor: 700 },
    ]);
  });

  it('omits prices in another currency', async () => {
    const owner = await createOwner(server);
    await createSentInvoice(owner);

    expect(await listSuggestions(owner, { currency: 'USD' })).toEqual([]);
  });
});
