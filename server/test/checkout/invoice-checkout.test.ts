import { describe, expect, it } from 'vitest';
import { DECLINES } from '../../dev/fake-rail/charges.js';
import { createOwner } from '../support/accounts.js';
import { Payer } from '../support/checkout.js';
import { createSentInvoice, getInvoice, recordOutsidePayment } from '../support/invoices.js';
import { getTransaction } from '../support/money.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

/** Sends an invoice of ₦100.00. */
async function setUpInvoice(overrides = {}) {
  const owner = await createOwner(server);
  const invoice = await createSentInvoice(owner, overrides);
  return { owner, invoice, url: invoice.payUrl, payer: new Payer(server) };
}

describe('paying an invoice', () => {
  it('marks it paid through the stand-in checkout', async () => {
    const { owner, invoice, url, payer } = await setUpInvoice();
    const { headers } = await payer.submitForm(url).expect(303);

    const approval = await payer.submitForm(headers.location!, { outcome: 'approve' }).expect(303);

    await payer.openPage(approval.headers.location!).expect(200, /Payment received/);
    expect((await getInvoice(owner, invoice.id)).status).toBe('paid');
  });

  it('attributes the payment to the invoice and its customer', async () => {
    const { invoice, url, payer } = await setUpInvoice();

    const paymentId = await payer.completePayment(url);

    expect(await getTransaction(server, paymentId)).toMatchObject({
      source: 'invoice',
      sourceId: invoice.id,
      customerId: expect.any(String),
      counterpartyName: 'Bello Interiors',
      description: 'Invoice INV-0001',
    });
  });

  it('shows the tax and total rounded half up', async () => {
    const { url, payer } = await setUpInvoice({
      items: [{ description: 'Fabric', quantity: 1, unitPriceMinor: 100_300 }],
      tax: { type: 'rate', basisPoints: 750 },
    });

    const { text } = await payer.openPage(url).expect(200);

    expect(text).toContain('<dt>Tax (7.5%)</dt><dd>₦75.23</dd>');
    expect(text).toContain('Pay ₦1,078.23');
  });

  it('sends a zero-decimal total to the rail unscaled', async () => {
    const { url, payer } = await setUpInvoice({
      currency: 'RWF',
      items: [{ description: 'Baskets', quantity: 3, unitPriceMinor: 4175 }],
      tax: { type: 'amount', amountMinor: 2255 },
    });

    const record = await server.rail.records.findRecord(await payer.startAttempt(url));

    expect(record?.request).toMatchObject({ amountMinor: 14_780, currency: 'RWF' });
  });

  it('offers a retry with the same details after a decline', async () => {
    const { url, payer } = await setUpInvoice();
    const paymentId = await payer.startAttempt(url, { email: 'ada@example.com' });
    await server.rail.charges.completeCharge(paymentId, { failure: DECLINES['51'] });

    await payer.openPage(`${url}/payments/${paymentId}`).expect(200, /Payment failed[^]*Try again/);
    await payer.openPage(`${url}?retry=${paymentId}`).expect(200, /value="ada@example\.com"/);
  });

  it('shows no other browser the details of an attempt', async () => {
    const { url, payer } = await setUpInvoice();
    const paymentId = await payer.startAttempt(url, { email: 'ada@example.com' });
    await payer.abandonAttempt(url, paymentId);

    const { text } = await new Payer(server).openPage(`${url}?retry=${paymentId}`).expect(200);

    expect(text).not.toContain('ada@example.com');
  });

  it('leaves the invoice open if a different amount arrives', async () => {
    const { owner, invoice, url, payer } = await setUpInvoice({ allowsPartPayments: true });

    await server.rail.charges.completeCharge(await payer.startAttempt(url, { amount: '100' }), {
      amountMinor: 5_000,
    });

    expect(await getInvoice(owner, invoice.id)).toMatchObject({
      status: 'sent',
      amountPaidMinor: 0,
    });
  });

  it('says that a cancelled invoice was cancelled', async () => {
    const { owner, invoice, url, payer } = await setUpInvoice();
    await owner.api.post(`/invoices/${invoice.id}/cancel`).expect(200);

    await payer.openPage(url).expect(410, /This invoice was cancelled/);
  });

  it('withdraws the transfer instructions when the invoice is cancelled', async () => {
    const { owner, invoice, url, payer } = await setUpInvoice();
    const paymentId = await payer.startAttempt(url, { method: 'bank_transfer' });

    await owner.api.post(`/invoices/${invoice.id}/cancel`).expect(200);

    await payer.openPage(`${url}/payments/${paymentId}`).expect(410, /This invoice was cancelled/);
  });

  it('keeps a cancelled invoice cancelled when its money arrives', async () => {
    const { owner, invoice, url, payer } = await setUpInvoice();
    const paymentId = await payer.startAttempt(url);
    await owner.api.post(`/invoices/${invoice.id}/cancel`).expect(200);

    await server.rail.charges.completeCharge(paymentId);

    expect((await getInvoice(owner, invoice.id)).status).toBe('cancelled');
    expect((await getTransaction(server, paymentId)).requiresRefund).toBe(true);
  });

  it('flags the second payment when an abandoned attempt is paid too', async () => {
    const { owner, invoice, url, payer } = await setUpInvoice();
    const abandonedId = await payer.startAttempt(url, { method: 'bank_transfer' });
    await payer.completePayment(url);

    await server.rail.charges.completeCharge(abandonedId);

    expect((await getInvoice(owner, invoice.id)).amountPaidMinor).toBe(10_000);
    expect((await getTransaction(server, abandonedId)).requiresRefund).toBe(true);
  });
});

describe('part payments at checkout', () => {
  it('turn the invoice paid when they cover the total', async () => {
    const { owner, invoice, url, payer } = await setUpInvoice({ allowsPartPayments: true });

    await payer.completePayment(url, { amount: '40' });
    expect(await getInvoice(owner, invoice.id)).toMatchObject({
      status: 'sent',
      amountPaidMinor: 4_000,
    });

    await payer.completePayment(url, { amount: '60' });
    expect((await getInvoice(owner, invoice.id)).status).toBe('paid');
  });

  it('cannot exceed the balance', async () => {
    const { owner, invoice, url, payer } = await setUpInvoice({ allowsPartPayments: true });
    await recordOutsidePayment(owner, invoice.id, 4_000).expect(200);

    await payer.submitForm(url, { amount: '60.01' }).expect(422, /more than the ₦60\.00 due/);
  });

  it('are not possible unless the invoice allows them', async () => {
    const { url, payer } = await setUpInvoice();

    const paymentId = await payer.startAttempt(url, { amount: '40' });

    expect((await getTransaction(server, paymentId)).amountMinor).toBe(10_000);
  });
});

describe('a reservation', () => {
  it('tells another payer that a payment is in progress', async () => {
    const { url, payer } = await setUpInvoice();
    await payer.startAttempt(url);

    await new Payer(server).openPage(url).expect(409, /A payment is in progress/);
  });

  it('ends after 15 minutes', async () => {
    const { url, payer } = await setUpInvoice();
    await payer.startAttempt(url);

    server.clock.advanceTime({ minutes: 15 });

    await new Payer(server).submitForm(url).expect(303);
  });

  it('returns its payer to the pending payment', async () => {
    const { url, payer } = await setUpInvoice();
    const paymentId = await payer.startAttempt(url, { method: 'bank_transfer' });

    const { headers } = await payer.openPage(url).expect(303);

    expect(headers.location).toContain(paymentId);
    await payer.openPage(headers.location!).expect(200, /Account number/);
  });

  it('ends when its payer abandons the attempt', async () => {
    const { url, payer } = await setUpInvoice();

    await payer.abandonAttempt(url, await payer.startAttempt(url)).expect(303);

    await new Payer(server).submitForm(url).expect(303);
  });

  it('moves to the new attempt when its payer picks another method', async () => {
    const { url, payer } = await setUpInvoice();
    const firstId = await payer.startAttempt(url);

    await payer.startAttempt(url, { method: 'ussd' });

    expect((await getTransaction(server, firstId)).status).toBe('cancelled');
  });

  it('cannot be abandoned by another payer', async () => {
    const { url, payer } = await setUpInvoice();
    const paymentId = await payer.startAttempt(url);

    await new Payer(server).abandonAttempt(url, paymentId).expect(403);
  });
});
