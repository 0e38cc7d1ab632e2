import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { businesses } from '../../src/businesses/businesses.tables.js';
import { transactions } from '../../src/transactions/transactions.tables.js';
import { createOwner } from '../support/accounts.js';
import { createLink, Payer } from '../support/checkout.js';
import { createSentInvoice } from '../support/invoices.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const serverWithoutRail = await startTestServer({ hasRail: false });

async function setUpLink(overrides = {}) {
  const owner = await createOwner(server);
  const { id, url } = await createLink(owner, overrides);
  const countAttempts = () => server.db.$count(transactions, eq(transactions.sourceId, id));
  return { owner, url, countAttempts, payer: new Payer(server) };
}

describe('a checkout page', () => {
  it('is not cached, framed or named in a referrer', async () => {
    const { url, payer } = await setUpLink();

    const { headers } = await payer.openPage(url).expect(200);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringMatching(
        /^default-src 'none';.*frame-ancestors 'none'/,
      ),
    });
  });

  it('lets its form redirect to the origins of the rail', async () => {
    const { url, payer } = await setUpLink();
    const origins = vi
      .spyOn(server.rail.charges, 'redirectOrigins', 'get')
      .mockReturnValue(['https://rail.example']);

    const { headers } = await payer.openPage(url);

    expect(headers['content-security-policy']).toMatch(
      /form-action 'self' https:\/\/rail\.example$/,
    );
    origins.mockRestore();
  });

  it('sets a cookie that scripts and other sites cannot use', async () => {
    const { url, payer } = await setUpLink();

    const { headers } = await payer.openPage(url);

    expect(headers['set-cookie']![0]!.split('; ')).toEqual(
      expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Lax']),
    );
  });

  it('stays under 50 kB with its fonts for the largest invoice', async () => {
    const item = { description: 'x'.repeat(200), quantity: 1, unitPriceMinor: 100 };
    const { payUrl } = await createSentInvoice(await createOwner(server), {
      items: Array.from({ length: 100 }, () => item),
      note: 'x'.repeat(1000),
      allowsPartPayments: true,
    });
    const payer = new Payer(server);

    const page = await payer.openPage(payUrl).expect(200);
    const fontPaths = page.text.match(/\/fonts\/[\w.-]+/g)!;
    const fonts = await Promise.all(fontPaths.map((path) => payer.openPage(path).expect(200)));

    const sizes = [page, ...fonts].map(({ headers }) => Number(headers['content-length']));
    expect(sizes.reduce((total, size) => total + size)).toBeLessThan(50_000);
  });

  it('shows markup in names as text', async () => {
    const owner = await createOwner(server, { businessName: '<b>A & B</b>' });
    const { url } = await createLink(owner, { title: '"><script>' });

    const { text } = await new Payer(server).openPage(url);

    expect(text).toContain('<h1>&lt;b&gt;A &amp; B&lt;/b&gt;</h1>');
    expect(text).not.toMatch(/<b>|<script>/);
  });

  it('offers only the methods of its currency', async () => {
    const { url, payer } = await setUpLink({ currency: 'EUR' });

    const { text } = await payer.openPage(url);

    expect(text.match(/(?<=name="method" value=")\w+/g)).toEqual(['card', 'bank_transfer']);
  });

  it('opens when a full stop follows the URL', async () => {
    const { url, payer } = await setUpLink();

    await payer.openPage(`${url}.`).expect(200);
  });

  it.each([
    '/i/unknown',
    '/l/%00',
    '/c',
    '/i/a/b/c',
    '/l/unknown/payments/1',
    '/i/unknown/pdf',
    '/l/%zz',
    `/l/${'x'.repeat(101)}`,
  ])('answers %s with the unknown-link page', async (path) => {
    await new Payer(server)
      .openPage(path)
      .expect('content-type', /^text\/html/)
      .expect(404, /We can’t find this link/);
  });

  it('does not show the payment of another link', async () => {
    const { owner, url, payer } = await setUpLink();
    const paymentId = await payer.startAttempt((await createLink(owner)).url);

    await payer.openPage(`${url}/payments/${paymentId}`).expect(404);
  });

  it('says that the business has closed its account', async () => {
    const { owner, url, payer } = await setUpLink();
    await server.db
      .update(businesses)
      .set({ deletedAt: server.clock.now() })
      .where(eq(businesses.id, owner.business.id));

    await payer.submitForm(url).expect(410, /has closed its Tillwell account/);
  });

  it('reports the status of a payment to the pending page', async () => {
    const { url, payer } = await setUpLink();
    const paymentId = await payer.startAttempt(url);
    const statusUrl = `${url}/payments/${paymentId}/status`;
    await payer.openPage(statusUrl).expect(200, 'pending');

    await server.rail.charges.completeCharge(paymentId);

    await payer.openPage(statusUrl).expect(200, 'concluded');
  });
});

describe('the checkout form', () => {
  it('keeps what was typed when a field is invalid', async () => {
    const { url, payer } = await setUpLink({ amountMinor: null });
    const fields = { amount: '1 250,50', name: 'Kwabena Ɔpɔku', email: 'kwabena@', method: 'ussd' };

    const { text } = await payer.submitForm(url, fields).expect(422);

    for (const html of ['"1 250,50"', '"Kwabena Ɔpɔku"', '"kwabena@"', '"ussd" checked']) {
      expect(text).toContain(`value=${html}`);
    }
  });

  it.each([
    { name: '' },
    { name: 'A\0B' },
    { name: ['A', 'B'] },
    { name: 'x'.repeat(101) },
    { method: 'cash' },
  ])('rejects %j with the form', async (fields) => {
    const { url, payer } = await setUpLink();

    await payer.submitForm(url, fields).expect(422, /class="error"/);
  });

  it('answers an oversized body with a page', async () => {
    const { url, payer } = await setUpLink();

    await payer
      .submitForm(url, { name: 'x'.repeat(300_000) })
      .expect(413)
      .expect('content-type', /^text\/html/);
  });

  it('starts one attempt when it is submitted three times concurrently', async () => {
    const { url, payer, countAttempts } = await setUpLink({ maxUses: 1 });
    const fields = { idempotencyKey: randomUUID() };

    const ids = await Promise.all([1, 2, 3].map(() => payer.startAttempt(url, fields)));

    expect(new Set(ids).size).toBe(1);
    expect(await countAttempts()).toBe(1);
  });

  it('shows the first result when it is replayed after the payment', async () => {
    const { url, payer } = await setUpLink({ maxUses: 1 });
    const fields = { idempotencyKey: randomUUID() };
    const paymentId = await payer.completePayment(url, fields);

    const { headers } = await payer.submitForm(url, fields).expect(303);

    expect(headers.location).toContain(`/payments/${paymentId}`);
  });

  it('refuses a used key with different fields', async () => {
    const { url, payer } = await setUpLink();
    const idempotencyKey = randomUUID();
    await payer.startAttempt(url, { idempotencyKey });

    await payer.submitForm(url, { idempotencyKey, method: 'ussd' }).expect(422, /already used/);
  });

  it('refuses a missing key', async () => {
    const { url, payer } = await setUpLink();

    await payer.submitForm(url, { idempotencyKey: '' }).expect(400, /out of date/);
  });

  it('limits the attempts of one payer', async () => {
    const { url, payer } = await setUpLink();
    for (let count = 0; count < 12; count++) {
      await payer.startAttempt(url);
    }

    await payer.submitForm(url).expect(429, /Too many tries/);
  });

  it('releases the reservation if the rail does not answer', async () => {
    const { url, payer } = await setUpLink({ maxUses: 1 });
    vi.spyOn(server.rail.charges, 'createCharge').mockRejectedValueOnce(new Error('Timeout'));

    await payer.submitForm(url).expect(502, /didn’t answer[^]*value="Hannah Weber"/);

    await new Payer(server).submitForm(url).expect(303);
  });
});

describe('without a rail', () => {
  it('shows the invoice and says that online payment is unavailable', async () => {
    const { payUrl } = await createSentInvoice(await createOwner(serverWithoutRail));

    await new Payer(serverWithoutRail)
      .openPage(payUrl)
      .expect(200, /isn’t available yet[^]*Adire fabric/);
  });

  it('answers a submitted form with a 503 page', async () => {
    const { url } = await createLink(await createOwner(serverWithoutRail));

    await new Payer(serverWithoutRail).submitForm(url).expect(503, /<html[^]*no payment provider/);
  });

  it('refuses a quick charge', async () => {
    const owner = await createOwner(serverWithoutRail);

    await owner.api.post('/quick-charges', { amountMinor: 100, currency: 'NGN' }).expect(503);
  });
});
