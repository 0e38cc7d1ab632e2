import { describe, expect, it } from 'vitest';
import { convertAmount, describeRate } from '../../src/transfers/quotes/conversion.js';
import { addMember, createOwner } from '../support/accounts.js';
import { getBalances } from '../support/money.js';
import { startTestServer } from '../support/test-server.js';
import {
  addRecipient,
  confirmQuote,
  createFundedOwner,
  createQuote,
  GHANAIAN_ACCOUNT,
} from '../support/transfers.js';

const server = await startTestServer();

describe('conversion', () => {
  it.each([
    [100_050, '0.01', 'NGN', 'GHS', 1_001],
    [150, '3700', 'USD', 'UGX', 5_550],
    [3_700, '0.0002702702703', 'UGX', 'USD', 100],
  ] as const)(
    'converts %i at %s from %s to %s as %i',
    (amountMinor, rate, from, to, expectedMinor) => {
      expect(convertAmount(amountMinor, rate, from, to)).toBe(expectedMinor);
    },
  );

  it.each([
    ['0.008', 'NGN', 'GHS', 'GH₵1 = ₦125.00'],
    ['1.086956522', 'EUR', 'USD', '€1 = $1.087'],
  ] as const)('describes the rate %s from %s to %s as %s', (rate, from, to, expectedText) => {
    expect(describeRate(rate, from, to)).toBe(expectedText);
  });
});

describe('creating a quote', () => {
  it('states the fee, total and converted amount of an international transfer', async () => {
    const owner = await createOwner(server);

    const quote = await createQuote(owner, await addRecipient(owner, GHANAIAN_ACCOUNT), 25_000_000);

    expect(quote).toMatchObject({
      feeMinor: 250_000,
      totalMinor: 25_250_000,
      receivedMinor: 200_000,
      receivedCurrency: 'GHS',
    });
  });

  it.each([
    [0, 'The amount must be more than zero.'],
    [-100, 'The amount must be more than zero.'],
    [100.5, 'Enter a valid amount.'],
    [10, 'That amount is too small to convert to GHS.'],
  ])('rejects the amount %d', async (amountMinor, message) => {
    const owner = await createOwner(server);
    const recipientId = await addRecipient(owner, GHANAIAN_ACCOUNT);

    const { body } = await owner.api
      .post('/quotes', { recipientId, amountMinor, currency: 'NGN' })
      .expect(422);

    expect(body.errors).toEqual([{ field: 'amountMinor', message }]);
  });

  it('answers 404 for another business’s recipient', async () => {
    const recipientId = await addRecipient(await createOwner(server));
    const owner = await createOwner(server);

    await owner.api.post('/quotes', { recipientId, amountMinor: 100, currency: 'NGN' }).expect(404);
  });
});

describe('using a quote', () => {
  it('keeps the rate for 60 seconds', async ({ onTestFinished }) => {
    const owner = await createFundedOwner(server);
    const quote = await createQuote(owner, await addRecipient(owner, GHANAIAN_ACCOUNT), 1_000_000);
    server.rail.fx.unitsPerDollar.GHS = '6';
    onTestFinished(() => void (server.rail.fx.unitsPerDollar.GHS = '12'));
    server.clock.advanceTime({ seconds: 60 });

    const { body } = await confirmQuote(owner, quote).expect(200);

    expect(body.receivedMinor).toBe(8_000);
  });

  it('refuses an expired quote and moves nothing', async () => {
    const owner = await createFundedOwner(server);
    const quote = await createQuote(owner, await addRecipient(owner), 100_000);
    server.clock.advanceTime({ seconds: 61 });

    const { body } = await confirmQuote(owner, quote).expect(422);

    expect(body.code).toBe('quote_expired');
    expect((await getBalances(server, owner)).available).toBe(5_000_000);
  });

  it('sends once when concurrent requests with different keys share a quote', async () => {
    const owner = await createFundedOwner(server);
    const quote = await createQuote(owner, await addRecipient(owner), 100_000);

    const responses = await Promise.all([confirmQuote(owner, quote), confirmQuote(owner, quote)]);

    expect(responses.map(({ status }) => status).sort((a, b) => a - b)).toEqual([200, 409]);
  });

  it.each([
    ['another business', () => createFundedOwner(server)],
    ['another member', (owner) => addMember(server, owner, 'finance')],
  ])('refuses the quote of %s', async (_name, createOtherMember) => {
    const owner = await createFundedOwner(server);
    const quote = await createQuote(owner, await addRecipient(owner), 100_000);

    const { body } = await confirmQuote(await createOtherMember(owner), quote).expect(404);

    expect(body.code).toBe('quote_not_found');
  });
});
