import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { CURRENCY_CODES } from '../../src/common/currencies.js';
import type { ChargeRequest, PaymentRail, PayoutRequest } from '../../src/rail/payment-rail.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

interface AdapterUnderTest {
  name: string;
  adapter: PaymentRail;
  /** An account that the provider's sandbox resolves and pays. */
  payout: PayoutRequest;
}

/** Add each new adapter here, configured for its provider's sandbox. */
const ADAPTERS: AdapterUnderTest[] = [
  {
    name: 'FakeRail',
    adapter: server.rail,
    payout: {
      account: { country: 'NG', bankCode: 'NG001', accountNumber: '0123452291' },
      accountName: 'Okafor Textiles',
      narration: 'Contract test',
      amountMinor: 10_000,
      currency: 'NGN',
    },
  },
];

function createChargeRequest(): ChargeRequest {
  return {
    reference: randomUUID(),
    method: 'card',
    amountMinor: 10_000,
    currency: 'NGN',
    merchantName: 'Okafor Textiles',
    payerEmail: 'payer@example.com',
    returnUrl: 'https://pay.tillwell.example/return',
  };
}

describe.each(ADAPTERS)('$name', ({ adapter, payout }) => {
  it.each(['charges', 'payouts', 'refunds', 'airtime'] as const)(
    'reports an unknown %s reference as not found',
    async (channel) => {
      expect(await adapter[channel].getStatus(randomUUID())).toEqual({ status: 'not_found' });
    },
  );

  it('reports an unpaid charge as pending', async () => {
    const request = createChargeRequest();
    await adapter.charges.createCharge(request);

    expect(await adapter.charges.getStatus(request.reference)).toEqual({ status: 'pending' });
  });

  it('answers a repeated charge with the same action', async () => {
    const request = createChargeRequest();

    expect(await adapter.charges.createCharge(request)).toEqual(
      await adapter.charges.createCharge(request),
    );
  });

  it('treats a repeated payout as the same operation', async () => {
    const reference = randomUUID();

    expect(await adapter.payouts.submit(reference, payout)).toEqual(
      await adapter.payouts.submit(reference, payout),
    );
  });

  it('knows a payout once it is submitted', async () => {
    const reference = randomUUID();
    await adapter.payouts.submit(reference, payout);

    expect((await adapter.payouts.getStatus(reference)).status).not.toBe('not_found');
  });

  it('fails a card read that is cancelled before a card is presented', async () => {
    const reference = randomUUID();
    await adapter.inPerson.startCardRead({ reference, amountMinor: 10_000, currency: 'NGN' });

    expect((await adapter.inPerson.cancelCardRead(reference)).status).toBe('failed');
  });

  it('does not open a card read whose cancellation arrived first', async () => {
    const reference = randomUUID();
    await adapter.inPerson.cancelCardRead(reference);

    await adapter.inPerson.startCardRead({ reference, amountMinor: 10_000, currency: 'NGN' });

    expect((await adapter.charges.getStatus(reference)).status).toBe('failed');
  });

  it('resolves an account to its name', async () => {
    expect(await adapter.accounts.findAccountName(payout.account)).toBe(payout.accountName);
  });

  it.each(CURRENCY_CODES)('quotes the rate from %s as a plain decimal', async (currency) => {
    expect(await adapter.fx.getRate(currency, 'USD')).toMatch(/^\d+(\.\d+)?$/);
  });

  it('rejects an unsigned webhook', () => {
    expect(adapter.webhooks.verifyEvent(Buffer.from('{}'), {})).toBeNull();
  });
});
