import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOwner, type TestMember } from './support/accounts.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

function createCustomer(member: TestMember, overrides = {}) {
  return member.api.post('/customers', { name: 'Bello Interiors', country: 'NG', ...overrides });
}

async function listNames(member: TestMember, query = {}) {
  const { body } = await member.api.get('/customers', query).expect(200);
  return body.items.map((customer) => customer.name);
}

describe('creating a customer', () => {
  it.each([
    ['KE', '0110 000 123', '+254110000123'],
    ['NG', '+234 (0) 911 000 0123', '+2349110000123'],
  ])('stores the %s number %s as %s', async (country, phone, expectedPhone) => {
    const { body } = await createCustomer(await createOwner(server), { country, phone }).expect(
      200,
    );

    expect(body.phone).toBe(expectedPhone);
  });

  it('rejects a phone number with a missing digit', async () => {
    const { body } = await createCustomer(await createOwner(server), {
      phone: '0911 000 012',
    }).expect(422);

    expect(body.errors).toEqual([
      { field: 'phone', message: 'That isn’t a valid phone number for Nigeria.' },
    ]);
  });

  it('stores a blank email as null', async () => {
    const { body } = await createCustomer(await createOwner(server), { email: ' ' }).expect(200);

    expect(body.email).toBeNull();
  });

  it('creates one customer when a request with a client id is repeated', async () => {
    const owner = await createOwner(server);
    const id = randomUUID();

    await createCustomer(owner, { id }).expect(200);
    await createCustomer(owner, { id }).expect(200);

    expect(await listNames(owner)).toHaveLength(1);
  });
});

describe('listing customers', () => {
  it.each([
    ['olayinka', 'Ọláyínká Ṣóbọ̀wálé'],
    ['OPOKU kwabena', 'Kwabena Ɔpɔku'],
    ['%', '100% Cotton'],
  ])('finds the search %s in %s', async (search, name) => {
    const owner = await createOwner(server);
    await createCustomer(owner, { name });
    await createCustomer(owner, { name: 'Lagoon Hotel' });

    expect(await listNames(owner, { search })).toEqual([name]);
  });

  it('continues alphabetically from the cursor', async () => {
    const owner = await createOwner(server);
    await Promise.all(['Chidi', 'amara', 'Bello'].map((name) => createCustomer(owner, { name })));

    const { body: firstPage } = await owner.api.get('/customers', { limit: 2 });

    expect(await listNames(owner, { cursor: firstPage.nextCursor })).toEqual(['Chidi']);
  });
});

it('answers 404 for another business’s customer', async () => {
  const { body: customer } = await createCustomer(await createOwner(server));
  const otherOwner = await createOwner(server);

  const response = await otherOwner.api.get(`/customers/${customer.id}`);

  expect(response.status).toBe(404);
});

it('finds a customer by the national form of their phone number', async () => {
  const owner = await createOwner(server);
  await createCustomer(owner, { phone: '+234 911 000 0123' });

  expect(await listNames(owner, { search: '0911 000' })).toEqual(['Bello Interiors']);
});

describe('saving a customer under a client id', () => {
  it('keeps the newer details of a repeated request', async () => {
    const owner = await createOwner(server);
    const path = `/customers/${randomUUID()}`;
    await owner.api.put(path, { name: 'Belo', country: 'NG' }).expect(200);

    await owner.api.put(path, { name: 'Bello', country: 'NG' }).expect(200);

    expect(await listNames(owner)).toEqual(['Bello']);
  });

  it('leaves another business’s customer unchanged', async () => {
    const owner = await createOwner(server);
    const { body: customer } = await createCustomer(owner);
    const otherOwner = await createOwner(server);

    await otherOwner.api.put(`/customers/${customer.id}`, { name: 'X', country: 'NG' }).expect(404);

    expect(await listNames(owner)).toEqual(['Bello Interiors']);
  });
});

it('matches a search of two letters only at the start of a word', async () => {
  const owner = await createOwner(server);
  for (const name of ['Adaeze Obi', 'Ngozi Adams', 'Sade Bello']) {
    await owner.api.post('/customers', { name, country: 'NG' }).expect(200);
  }

  const { body } = await owner.api.get('/customers', { search: 'ad' });

  expect(body.items.map(({ name }) => name)).toEqual(['Adaeze Obi', 'Ngozi Adams']);
});
