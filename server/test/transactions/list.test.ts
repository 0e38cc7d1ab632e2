import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addMember, createOwner, type TestMember } from '../support/accounts.js';
import { addFeedRow, addFeedRowAt, insertLocation } from '../support/feed.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function listIds(member: TestMember, query = {}) {
  const { body } = await member.api.get('/transactions', query).expect(200);
  return body.items.map((item: { id: string }) => item.id);
}

describe('list', () => {
  it('orders the newest first', async () => {
    const owner = await createOwner(server);
    const newer = await addFeedRowAt(server, owner, '2027-01-11T08:00:00Z');
    const older = await addFeedRowAt(server, owner, '2027-01-10T08:00:00Z');
    expect(await listIds(owner)).toEqual([newer.id, older.id]);
  });

  it('omits the rows of another business', async () => {
    const [owner, otherOwner] = [await createOwner(server), await createOwner(server)];
    const { sourceId } = await addFeedRow(server, otherOwner, { sourceId: randomUUID() });
    expect(await listIds(owner, { sourceId })).toEqual([]);
  });

  it('pages a filter across statuses and currencies without a gap or a repeat', async () => {
    const owner = await createOwner(server);
    const expectedIds: string[] = [];
    for (const status of ['success', 'failed', 'success', 'refunded'] as const) {
      for (const currency of ['NGN', 'USD'] as const) {
        expectedIds.unshift((await addFeedRow(server, owner, { status, currency })).id);
        await addFeedRow(server, owner, { type: 'deposit' });
      }
    }
    const ids: string[] = [];
    let cursor;
    do {
      const query: object = { type: 'payment', limit: 3, cursor };
      const { body } = await owner.api.get('/transactions', query);
      ids.push(...body.items.map((item: { id: string }) => item.id));
      cursor = body.nextCursor;
    } while (cursor);
    expect(ids).toEqual(expectedIds);
  });

  it('shows a sales member only incoming payments', async () => {
    const owner = await createOwner(server);
    const payment = await addFeedRow(server, owner);
    await addFeedRow(server, owner, { type: 'transfer_out' });
    expect(await listIds(await addMember(server, owner, 'sales'))).toEqual([payment.id]);
  });

  it('gives a sales member no transfers when they filter for them', async () => {
    const owner = await createOwner(server);
    await addFeedRow(server, owner);
    await addFeedRow(server, owner, { type: 'transfer_out' });
    const sales = await addMember(server, owner, 'sales');
    expect(await listIds(sales, { type: 'transfer_out' })).toEqual([]);
  });
});

describe('filters', () => {
  it('accepts several types', async () => {
    const owner = await createOwner(server);
    const sent = await addFeedRow(server, owner, { type: 'transfer_out' });
    const received = await addFeedRow(server, owner, { type: 'transfer_in' });
    await addFeedRow(server, owner);
    expect(await listIds(owner, { type: ['transfer_in', 'transfer_out'] })).toEqual([
      received.id,
      sent.id,
    ]);
  });

  it('combines status, currency and location', async () => {
    const owner = await createOwner(server);
    const filters = { status: 'failed', currency: 'USD', locationId: randomUUID() } as const;
    const match = await addFeedRow(server, owner, filters);
    await addFeedRow(server, owner, { ...filters, status: 'success' });
    await addFeedRow(server, owner, { ...filters, currency: 'NGN' });
    await addFeedRow(server, owner, { ...filters, locationId: null });
    expect(await listIds(owner, filters)).toEqual([match.id]);
  });

  it.each(['customerId', 'sourceId'])('filters by %s', async (field) => {
    const owner = await createOwner(server);
    const filters = { [field]: randomUUID() };
    const match = await addFeedRow(server, owner, filters);
    await addFeedRow(server, owner, { [field]: randomUUID() });
    expect(await listIds(owner, filters)).toEqual([match.id]);
  });

  it('reads dates in the business’s time zone', async () => {
    const owner = await createOwner(server, { timeZone: 'Africa/Nairobi' });
    await addFeedRowAt(server, owner, '2027-01-08T20:59:59Z');
    const first = await addFeedRowAt(server, owner, '2027-01-08T21:00:00Z');
    const last = await addFeedRowAt(server, owner, '2027-01-09T20:59:59Z');
    await addFeedRowAt(server, owner, '2027-01-09T21:00:00Z');
    expect(await listIds(owner, { from: '2027-01-09', to: '2027-01-09' })).toEqual([
      last.id,
      first.id,
    ]);
  });

  it.each([
    { type: 'gift' },
    { from: '2027-02-30' },
    { locationId: 'lekki' },
    { cursor: 'x' },
    { search: 'a\0b' },
  ])('refuses %j', async (query) => {
    const owner = await createOwner(server);
    await owner.api.get('/transactions', query).expect(422);
  });

  it('offers the currencies and locations that the feed contains', async () => {
    const owner = await createOwner(server);
    const { id } = await insertLocation(server, owner, 'Lekki shop');
    await insertLocation(server, owner, 'Unused shop');
    await addFeedRow(server, owner, { locationId: id });
    await addFeedRow(server, owner, { currency: 'USD' });
    const { body } = await owner.api.get('/transactions/filter-options');
    expect(body).toEqual({ currencies: ['NGN', 'USD'], locations: [{ id, name: 'Lekki shop' }] });
  });
});

describe('search', () => {
  it.each([
    'olayinka',
    'SOBOWALE ola',
    'so',
    'inv-0042',
    '0042',
    '182,750',
    '₦182,750.00',
    '182750',
    '-182 750,00',
  ])('finds a payment by %j', async (search) => {
    const owner = await createOwner(server);
    const match = await addFeedRow(server, owner, {
      counterpartyName: 'Ọláyínká Ṣóbọ̀wálé',
      description: 'Invoice INV-0042',
      amountMinor: 18_275_000,
    });
    await addFeedRow(server, owner);
    expect(await listIds(owner, { search })).toEqual([match.id]);
  });

  it.each<[string, (reference: string) => string]>([
    ['as shown', (reference) => reference],
    ['in lower case without dashes', (reference) => reference.toLowerCase().replaceAll('-', '')],
    ['without its prefix', (reference) => reference.slice(3)],
    ['in part', (reference) => reference.slice(0, 11)],
  ])('finds a reference typed %s', async (_description, typeReference) => {
    const owner = await createOwner(server);
    const match = await addFeedRow(server, owner);
    await addFeedRow(server, owner);
    expect(await listIds(owner, { search: typeReference(match.reference) })).toEqual([match.id]);
  });

  it('reads an amount in the decimals of each currency', async () => {
    const owner = await createOwner(server);
    const naira = await addFeedRow(server, owner, { amountMinor: 500_000 });
    const francs = await addFeedRow(server, owner, { amountMinor: 5000, currency: 'RWF' });
    await addFeedRow(server, owner, { amountMinor: 5000 });
    expect(await listIds(owner, { search: '5000' })).toEqual([francs.id, naira.id]);
  });

  it.each(['%', '_', '\\', '(('])('treats %j as text', async (search) => {
    const owner = await createOwner(server);
    await addFeedRow(server, owner);
    expect(await listIds(owner, { search })).toEqual([]);
  });

  it('applies the filters too', async () => {
    const owner = await createOwner(server);
    const failed = await addFeedRow(server, owner, { status: 'failed' });
    await addFeedRow(server, owner);
    expect(await listIds(owner, { search: 'hannah', status: 'failed' })).toEqual([failed.id]);
  });
});
