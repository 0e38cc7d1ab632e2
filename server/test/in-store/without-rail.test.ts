import { expect, it } from 'vitest';
import { createShop, requestTerminals } from '../support/in-store.js';
import { startTestServer } from '../support/test-server.js';
import { createItem, sendBatch } from '../support/top-ups.js';

const server = await startTestServer({ hasRail: false });
const { owner, locationId } = await createShop(server);

it.each([
  ['a terminal request', () => requestTerminals(owner, locationId)],
  ['Tap to Pay', () => owner.api.post('/tap-payments', { amountMinor: 5000, currency: 'NGN' })],
  ['airtime', () => sendBatch(owner, [createItem()])],
])('refuses %s without a payment provider', async (_feature, sendRequest) => {
  const { status, body } = await sendRequest();

  expect([status, body.code]).toEqual([503, 'rail_unavailable']);
});

it('publishes the missing provider as the reason that terminals are unavailable', async () => {
  const { body } = await owner.api.get('/terminal-eligibility');

  expect(body.ineligibility.code).toBe('rail_unavailable');
});
