import { expect, it } from 'vitest';
import { createShop, requestTerminals } from '../support/in-store.js';
import { createSentInvoice, recordOutsidePayment } from '../support/invoices.js';
import { postSettlementAccount } from '../support/settlements.js';
import { startTestServer } from '../support/test-server.js';
import { createItem, sendBatch } from '../support/top-ups.js';
import { NIGERIAN_ACCOUNT } from '../support/transfers.js';

const server = await startTestServer({ hasRail: false });
const { owner, locationId } = await createShop(server);

it.each([
  ['a terminal request', () => requestTerminals(owner, locationId)],
  ['Tap to Pay', () => owner.api.post('/tap-payments', { amountMinor: 5000, currency: 'NGN' })],
  ['airtime', () => sendBatch(owner, [createItem()])],
  [
    'a deposit',
    () =>
      owner.api.post('/deposits', { amountMinor: 5000, currency: 'NGN', method: 'bank_transfer' }),
  ],
  [
    'a quick charge',
    () => owner.api.post('/quick-charges', { amountMinor: 5000, currency: 'NGN' }),
  ],
  ['a settlement account', () => postSettlementAccount(owner)],
  [
    'a bank recipient',
    () => owner.api.post('/recipients/lookup', { type: 'bank', ...NIGERIAN_ACCOUNT }),
  ],
  ['a webhook', () => server.api.post('/v1/webhooks/rail', {})],
])('refuses %s without a payment provider', async (_feature, sendRequest) => {
  const { status, body } = await sendRequest();

  expect([status, body.code]).toEqual([503, 'rail_unavailable']);
});

it('publishes the missing provider as the reason that terminals are unavailable', async () => {
  const { body } = await owner.api.get('/terminal-eligibility');

  expect(body.ineligibility.code).toBe('rail_unavailable');
});

it('sends an invoice and marks it paid', async () => {
  const { id, totalMinor } = await createSentInvoice(owner);

  expect((await recordOutsidePayment(owner, id, totalMinor)).body.status).toBe('paid');
});

it('runs every periodic task', async () => {
  await expect(server.runDueWork()).resolves.toBeUndefined();
});
