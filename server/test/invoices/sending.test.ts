import { describe, expect, it } from 'vitest';
import { createEmail, createOwner } from '../support/accounts.js';
import {
  createCustomer,
  createInvoice,
  createSentInvoice,
  getInvoice,
  recordOutsidePayment,
} from '../support/invoices.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

describe('sending', () => {
  it('gives the invoice a number and a pay URL', async () => {
    const invoice = await createSentInvoice(await createOwner(server));

    expect(invoice).toMatchObject({
      status: 'sent',
      number: 'INV-0001',
      payUrl: expect.stringMatching(/^https:\/\/pay\.tillwell\.example\/i\/[\w-]{22}$/),
    });
  });

  it('emails the pay URL to the customer', async () => {
    const invoice = await createSentInvoice(await createOwner(server));

    expect(await server.readMail(invoice.customerEmail)).toMatchObject([
      {
        subject: 'Invoice INV-0001 from Okafor Textiles',
        text: expect.stringContaining(invoice.payUrl),
      },
    ]);
  });

  it('shows markup in the business name as text', async () => {
    const owner = await createOwner(server, { businessName: '<b>A & B</b>' });
    const invoice = await createSentInvoice(owner);

    const [mail] = await server.readMail(invoice.customerEmail);

    expect(mail?.html).toContain('&lt;b&gt;A &amp; B&lt;/b&gt; sent you an invoice');
  });

  it('numbers 20 concurrent invoices consecutively', async () => {
    const owner = await createOwner(server);

    const sentInvoices = await Promise.all(
      Array.from({ length: 20 }, () => createSentInvoice(owner)),
    );

    expect(sentInvoices.map(({ number }) => Number(number.slice(4))).sort((a, b) => a - b)).toEqual(
      Array.from({ length: 20 }, (_, index) => index + 1),
    );
  });

  it('uses no number when the customer has no email address', async () => {
    const owner = await createOwner(server);
    const { id: customerId } = await createCustomer(owner, { email: null });
    const { id } = await createInvoice(owner, { customerId });

    await owner.api.post(`/invoices/${id}/send`, { channel: 'email' }).expect(422);

    expect((await createSentInvoice(owner)).number).toBe('INV-0001');
  });

  it('keeps the number and pay URL when sent again to another address', async () => {
    const owner = await createOwner(server);
    const { id, number, payUrl } = await createSentInvoice(owner);
    const email = createEmail();

    const { body } = await owner.api.post(`/invoices/${id}/send`, { channel: 'email', email });

    expect(body).toMatchObject({ number, payUrl, recipient: { email } });
    expect(await server.readMail(email)).toHaveLength(1);
  });

  it('sends no email for the SMS channel', async () => {
    const owner = await createOwner(server);
    const { id, customerEmail } = await createInvoice(owner);

    const { body } = await owner.api.post(`/invoices/${id}/send`, { channel: 'sms' });

    expect(body.status).toBe('sent');
    expect(await server.readMail(customerEmail)).toEqual([]);
  });

  it('refuses the sixth email about one invoice in an hour', async () => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner);
    await Promise.all(
      [2, 3, 4, 5].map(() => owner.api.post(`/invoices/${id}/remind`, {}).expect(200)),
    );

    expect((await owner.api.post(`/invoices/${id}/remind`, {})).status).toBe(429);
  });
});

describe('reminding', () => {
  it('asks for the balance', async () => {
    const owner = await createOwner(server);
    const { id, customerEmail } = await createSentInvoice(owner, { allowsPartPayments: true });
    await server.readMail(customerEmail);
    await recordOutsidePayment(owner, id, 3000).expect(200);

    await owner.api.post(`/invoices/${id}/remind`, {}).expect(200);

    const [mail] = await server.readMail(customerEmail);
    expect(mail).toMatchObject({
      subject: expect.stringContaining('Reminder'),
      text: expect.stringContaining('View and pay ₦70.00'),
    });
  });

  it('refuses a draft', async () => {
    const owner = await createOwner(server);
    const { id } = await createInvoice(owner);

    expect((await owner.api.post(`/invoices/${id}/remind`, {})).body.code).toBe('invoice_not_sent');
  });

  it('drops a queued reminder once the invoice is paid', async () => {
    const owner = await createOwner(server);
    const { id, totalMinor } = await createSentInvoice(owner);
    const email = createEmail();
    await owner.api.post(`/invoices/${id}/remind`, { email }).expect(200);

    await recordOutsidePayment(owner, id, totalMinor).expect(200);

    expect(await server.readMail(email)).toEqual([]);
  });
});

describe('cancelling', () => {
  it('keeps the payments made', async () => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner, { allowsPartPayments: true });
    await recordOutsidePayment(owner, id, 3000).expect(200);

    const { body } = await owner.api.post(`/invoices/${id}/cancel`);

    expect(body).toMatchObject({ status: 'cancelled', amountPaidMinor: 3000 });
  });

  it('is final', async () => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner);
    await owner.api.post(`/invoices/${id}/cancel`).expect(200);

    expect((await owner.api.post(`/invoices/${id}/send`, {})).body.code).toBe('invoice_closed');
  });

  it('refuses a paid invoice', async () => {
    const owner = await createOwner(server);
    const { id, totalMinor } = await createSentInvoice(owner);
    await recordOutsidePayment(owner, id, totalMinor).expect(200);

    expect((await owner.api.post(`/invoices/${id}/cancel`)).body.code).toBe('invoice_closed');
  });
});

it.each([
  ['2027-03-10T20:59:59Z', 'sent'],
  ['2027-03-10T21:00:00Z', 'overdue'],
])('at %s, an invoice due 2027-03-10 in Nairobi is %s', async (time, status) => {
  server.clock.setTime(time);
  const owner = await createOwner(server, { timeZone: 'Africa/Nairobi' });
  const { id } = await createSentInvoice(owner, { dueDate: '2027-03-10' });

  expect((await getInvoice(owner, id)).status).toBe(status);
  expect((await owner.api.get('/invoices', { status })).body.items).toMatchObject([{ id, status }]);
});
