import { describe, expect, it } from 'vitest';
import { TOP_UP_CATALOGUE } from '../../src/pricing/top-up-catalogue.js';
import { createOwner } from '../support/accounts.js';
import { getBalances } from '../support/money.js';
import { startTestServer } from '../support/test-server.js';
import {
  createFundedOwner,
  createItem,
  OPENING_BALANCE_MINOR,
  PHONES,
  sendBatch,
} from '../support/top-ups.js';

const server = await startTestServer();
const owner = await createOwner(server);

function previewBatch(items: object[], country = 'NG') {
  return owner.api.post('/top-up-previews', { country, items });
}

describe('phone numbers', () => {
  it.each([
    ['KE', '0110 000 123', '+254110000123'],
    ['NG', '+234 (0) 911 000 0123', '+2349110000123'],
    ['NG', '2348035550141', '+2348035550141'],
    ['NG', '803-555-0141', '+2348035550141'],
  ])('reads the %s number %s as %s', async (country, phone, expectedPhone) => {
    const item = createItem(phone, 20_000, { networkCode: 'airtel' });

    const { body } = await previewBatch([item], country).expect(200);

    expect(body.items[0].phone).toBe(expectedPhone);
  });

  it.each([
    ['a missing digit', '0911 000 012'],
    ['another country', '+254110000123'],
    ['a landline', '0201 277 0000'],
    ['no digits', ''],
  ])('rejects %s at its row', async (_description, phone) => {
    const { body } = await previewBatch([createItem(), createItem(phone)]).expect(422);

    expect(body.errors).toEqual([
      { field: 'items.1.phone', message: 'That isn’t a valid mobile number for Nigeria.' },
    ]);
  });

  it('accepts a network that the prefix does not suggest', async () => {
    const item = createItem('0803 555 0141', 20_000, { networkCode: 'glo' });

    expect((await previewBatch([item]).expect(200)).body.items[0].networkName).toBe('Glo');
  });

  it.each(TOP_UP_CATALOGUE)('accepts the example number of $code', async (country) => {
    const networkCode = country.networks[0]?.code;
    const item = createItem(country.examplePhone, country.minAirtimeMinor, { networkCode });

    expect((await previewBatch([item], country.code)).status).toBe(200);
  });
});

describe('products', () => {
  it.each([
    ['networkCode', { networkCode: 'safaricom' }],
    ['amountMinor', { amountMinor: 4999 }],
    ['amountMinor', { amountMinor: 5_000_001 }],
    ['amountMinor', { amountMinor: -1 }],
    ['bundleCode', { kind: 'data', bundleCode: 'unknown' }],
    ['bundleCode', { kind: 'data', bundleCode: '3gb-30d', amountMinor: 100 }],
  ])('reports at %s the item %j', async (field, overrides) => {
    const { body } = await previewBatch([{ ...createItem(), ...overrides }]).expect(422);

    expect(body.errors).toMatchObject([{ field: `items.0.${field}` }]);
  });

  it('rejects a country that is not in the catalogue', async () => {
    const { body } = await previewBatch([createItem()], 'FR').expect(422);

    expect(body.errors).toMatchObject([{ field: 'country' }]);
  });
});

describe('a refused batch', () => {
  it.each([0, 6])('has %i items', async (itemCount) => {
    const items = Array.from({ length: itemCount }, () => createItem());

    const { body } = await sendBatch(owner, items).expect(422);

    expect(body.errors).toMatchObject([{ field: 'items' }]);
  });

  it('moves nothing after a wrong PIN', async () => {
    const fundedOwner = await createFundedOwner(server);

    await sendBatch(fundedOwner, [createItem()], { pin: '0000' }).expect(422);

    expect((await getBalances(server, fundedOwner)).available).toBe(OPENING_BALANCE_MINOR);
  });

  it('reports the shortfall of the whole batch and sends no item', async () => {
    const fundedOwner = await createFundedOwner(server);
    const item = createItem(PHONES.success, 1_500_000);

    const { body } = await sendBatch(fundedOwner, [item, item, item]).expect(422);

    expect(body).toMatchObject({ code: 'insufficient_funds', meta: { missingMinor: 2_500_000 } });
    expect((await getBalances(server, fundedOwner)).available).toBe(OPENING_BALANCE_MINOR);
  });
});
