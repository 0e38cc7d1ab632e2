import { describe, expect, it } from 'vitest';
import { createOwner } from '../support/accounts.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer({ environment: { CORS_ORIGINS: 'https://profile.example' } });

async function postCustomerText(bodyText: string, contentType = 'application/json') {
  const owner = await createOwner(server);
  return owner.api.send('post', '/customers').type(contentType).send(bodyText);
}

describe('bad input', () => {
  it.each([
    ['truncated JSON', '{"name":', 400],
    ['a JSON array', '[]', 422],
    ['a NUL character', '{"name":"a\\u0000b","country":"NG"}', 422],
    ['an unpaired surrogate', '{"name":"a\\ud800","country":"NG"}', 422],
    ['deeply nested JSON', `{"name":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, 422],
    ['an oversized body', JSON.stringify({ name: 'a'.repeat(300_000) }), 413],
  ])('refuses %s', async (_description, bodyText, expectedStatus) => {
    const response = await postCustomerText(bodyText);

    expect([response.status, response.type]).toEqual([expectedStatus, 'application/problem+json']);
  });

  it('refuses an unsupported content type', async () => {
    const response = await postCustomerText('<customer/>', 'application/xml');

    expect(response.status).toBe(415);
  });

  it.each([{ limit: 101 }, { limit: 'many' }, { cursor: 'not-a-cursor' }, { search: 'a\0' }])(
    'refuses the list query %j',
    async (query) => {
      const owner = await createOwner(server);

      expect((await owner.api.get('/customers', query)).status).toBe(422);
    },
  );

  it('answers 404 for an id that is not a UUID', async () => {
    const owner = await createOwner(server);

    expect((await owner.api.get('/customers/1%00')).status).toBe(404);
  });

  it('reports every invalid field', async () => {
    const response = await postCustomerText('{"email":"efua"}');

    expect(response.body.errors.map((error) => error.field)).toEqual(['name', 'email', 'country']);
  });
});

it('reports health while the database answers', async () => {
  const response = await server.api.get('/health');

  expect([response.status, response.body]).toEqual([200, { status: 'ok' }]);
});

it.each([
  ['https://profile.example', 'https://profile.example'],
  ['https://other.example', undefined],
])('answers the origin %s with the allowed origin %s', async (origin, expectedOrigin) => {
  const response = await server.api.get('/v1/reference').set('Origin', origin);

  expect(response.headers['access-control-allow-origin']).toBe(expectedOrigin);
});

it('forbids caching of API responses', async () => {
  const owner = await createOwner(server);

  expect((await owner.rootApi.get('/v1/me')).headers['cache-control']).toBe('no-store');
});

it('publishes at least 190 payer countries', async () => {
  const { body } = await server.api.get('/v1/reference');

  expect(body.countries.length).toBeGreaterThan(190);
});
