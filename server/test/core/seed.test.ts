import { beforeAll, expect, it } from 'vitest';
import { seedDatabase } from '../../dev/seed/seed.js';
import { TEAM_LOGINS, TEST_PASSWORD } from '../../dev/seed/test-logins.js';
import { verifyLedger } from '../../src/operator/verify-ledger.js';
import { TRANSACTION_TYPES, transactions } from '../../src/transactions/transactions.tables.js';
import { ApiClient } from '../support/api-client.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

beforeAll(() => seedDatabase(server), 300_000);

async function signIn(email: string) {
  const { body } = await server.api
    .post('/v1/auth/sign-in', { email, password: TEST_PASSWORD })
    .expect(200);
  const api = new ApiClient(server.url, body.token);
  const { body: me } = await api.get('/v1/me');
  return { api, business: me.businesses[0] };
}

it('leaves books that verify', async () => {
  const results = await verifyLedger(server.db);

  expect(results.filter((result) => result.violations.length > 0)).toEqual([]);
});

it.each(Object.entries(TEAM_LOGINS))('has a login for the %s role', async (role, { email }) => {
  const { business } = await signIn(email);

  expect(business.roleName.toLowerCase()).toBe(role);
});

it('has a transaction of every type', async () => {
  const rows = await server.db.selectDistinct({ type: transactions.type }).from(transactions);

  expect(new Set(rows.map((row) => row.type))).toEqual(new Set(TRANSACTION_TYPES));
});

it('has activity in three currencies', async () => {
  expect(
    await server.db.selectDistinct({ currency: transactions.currency }).from(transactions),
  ).toHaveLength(3);
});

it('has a schedule that waits for the Finance member', async () => {
  const { api, business } = await signIn(TEAM_LOGINS.finance.email);

  const { body } = await api.get(`/v1/businesses/${business.id}/approvals`);

  expect(body.items).toHaveLength(1);
});
