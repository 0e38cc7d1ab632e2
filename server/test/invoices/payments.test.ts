import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOwner, PIN, type TestMember } from '../support/accounts.js';
import {
  createInvoice,
  createSentInvoice,
  getInvoice,
  recordOutsidePayment,
} from '../support/invoices.js';
import { getBalances, receivePayment, startPayment } from '../support/money.js';
import { listAuditEvents } from '../support/team.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

function payOnline(owner: TestMember, invoiceId: string, amountMinor: number) {
  return receivePayment(server, owner, amountMinor, { source: 'invoice', sourceId: invoiceId });
}

describe('an online payment', () => {
  it('closes the invoice and appears on it', async () => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner);

    const payment = await payOnline(owner, id, 10_000);

    expect(await getInvoice(owner, id)).toMatchObject({
      status: 'paid',
      balanceMinor: 0,
      payments: [{ id: payment.id }],
    });
  });

  it('leaves the invoice open while a balance remains', async () => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner, { allowsPartPayments: true });

    await payOnline(owner, id, 4000);

    expect(await getInvoice(owner, id)).toMatchObject({ status: 'sent', balanceMinor: 6000 });
  });

  it('shows as in progress until it concludes', async () => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner);

    await startPayment(server, owner, 10_000, { source: 'invoice', sourceId: id });

    expect(await getInvoice(owner, id)).toMatchObject({ isPaymentInProgress: true, payments: [] });
  });

  it('requires a refund when it arrives after cancellation', async () => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner);
    await owner.api.post(`/invoices/${id}/cancel`).expect(200);

    await payOnline(owner, id, 10_000);

    expect(await getInvoice(owner, id)).toMatchObject({
      status: 'cancelled',
      amountPaidMinor: 0,
      payments: [{ requiresRefund: true }],
    });
  });

  it('is accepted once when two arrive together', async () => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner);

    const payments = await Promise.all([1, 2].map(() => payOnline(owner, id, 10_000)));

    expect(payments.filter((payment) => payment.requiresRefund)).toHaveLength(1);
  });
});

it('shows a refund without reopening the invoice', async () => {
  const owner = await createOwner(server);
  const { id } = await createSentInvoice(owner);
  const payment = await payOnline(owner, id, 10_000);

  await owner.api
    .post('/refunds', { paymentId: payment.id, amountMinor: 2500, pin: PIN })
    .expect(200);
  await server.runDueWork();

  expect(await getInvoice(owner, id)).toMatchObject({
    status: 'paid',
    refundedMinor: 2500,
    refunds: [{ amountMinor: 2500 }],
  });
});

describe('an outside payment', () => {
  it('numbers a draft and marks it paid', async () => {
    const owner = await createOwner(server);
    const { id } = await createInvoice(owner);

    const { body } = await recordOutsidePayment(owner, id, 10_000);

    expect(body).toMatchObject({ status: 'paid', number: 'INV-0001' });
  });

  it('moves no money', async () => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner);

    await recordOutsidePayment(owner, id, 10_000).expect(200);

    expect(await getBalances(server, owner)).toEqual({ available: 0, pending: 0, reserved: 0 });
  });

  it('completes an online part payment', async () => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner, { allowsPartPayments: true });
    await payOnline(owner, id, 4000);

    const { body } = await recordOutsidePayment(owner, id, 6000);

    expect(body).toMatchObject({ status: 'paid', amountPaidMinor: 10_000 });
  });

  it.each([3000, 10_000])('of %i is recorded once when repeated', async (amountMinor) => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner, { allowsPartPayments: true });
    const paymentId = randomUUID();

    await Promise.all(
      [1, 2, 3].map(() => recordOutsidePayment(owner, id, amountMinor, paymentId).expect(200)),
    );

    expect(await getInvoice(owner, id)).toMatchObject({
      amountPaidMinor: amountMinor,
      outsidePayments: [{ id: paymentId }],
    });
  });

  it('is refused when repeated with another amount', async () => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner, { allowsPartPayments: true });
    const paymentId = randomUUID();
    await recordOutsidePayment(owner, id, 3000, paymentId).expect(200);

    const { body } = await recordOutsidePayment(owner, id, 4000, paymentId);

    expect(body.code).toBe('payment_already_recorded');
  });

  it.each([
    [true, 10_001, 'That’s more than the ₦100.00 due.'],
    [false, 9999, 'This invoice must be paid in full: ₦100.00.'],
  ])('with allowsPartPayments %s rejects %i', async (allowsPartPayments, amountMinor, message) => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner, { allowsPartPayments });

    const { body } = await recordOutsidePayment(owner, id, amountMinor);

    expect(body.errors).toEqual([{ field: 'amountMinor', message }]);
  });
});

describe('removing an outside payment', () => {
  async function createInvoiceWithPayment(amountMinor: number) {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner, { allowsPartPayments: true });
    const paymentId = randomUUID();
    await recordOutsidePayment(owner, id, amountMinor, paymentId).expect(200);
    return { owner, id, paymentId, path: `/invoices/${id}/payments/${paymentId}` };
  }

  it('restores the balance once when repeated', async () => {
    const { owner, id, path } = await createInvoiceWithPayment(3000);
    await payOnline(owner, id, 4000);

    await Promise.all([1, 2, 3].map(() => owner.api.delete(path).expect(200)));

    expect(await getInvoice(owner, id)).toMatchObject({
      amountPaidMinor: 4000,
      outsidePayments: [],
    });
  });

  it('is not undone by a delayed repeat of the recording', async () => {
    const { owner, id, paymentId, path } = await createInvoiceWithPayment(3000);
    await owner.api.delete(path).expect(200);

    await recordOutsidePayment(owner, id, 3000, paymentId);

    expect((await getInvoice(owner, id)).amountPaidMinor).toBe(0);
  });

  it('is refused once the invoice is paid', async () => {
    const { owner, path } = await createInvoiceWithPayment(10_000);

    expect((await owner.api.delete(path).expect(409)).body.code).toBe('invoice_closed');
  });

  it('is refused through another invoice', async () => {
    const { owner, paymentId } = await createInvoiceWithPayment(3000);
    const otherInvoice = await createSentInvoice(owner);

    await owner.api.delete(`/invoices/${otherInvoice.id}/payments/${paymentId}`).expect(404);
  });

  it('is written to the audit log', async () => {
    const { owner, path } = await createInvoiceWithPayment(3000);

    await owner.api.delete(path).expect(200);

    expect((await listAuditEvents(owner))[0].summary).toBe(
      'Removed an outside payment of ₦30.00 from invoice INV-0001',
    );
  });
});
