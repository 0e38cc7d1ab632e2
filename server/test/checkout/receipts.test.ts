import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { ReceiptsService } from '../../src/checkout/receipts.service.js';
import { addMember, createEmail, createOwner } from '../support/accounts.js';
import { createLink, Payer } from '../support/checkout.js';
import { createSentInvoice } from '../support/invoices.js';
import { getTransaction } from '../support/money.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function setUpAttempt() {
  const owner = await createOwner(server);
  const email = createEmail();
  const paymentId = await new Payer(server).startAttempt((await createLink(owner)).url, { email });
  return { owner, email, paymentId };
}

describe('after an online payment', () => {
  it('the payer receives a receipt with the reference', async () => {
    const { email, paymentId } = await setUpAttempt();

    await server.rail.charges.completeCharge(paymentId);

    const { reference } = await getTransaction(server, paymentId);
    expect(await server.readMail(email)).toMatchObject([
      {
        subject: 'Your receipt from Okafor Textiles for ₦240.00',
        text: expect.stringContaining(reference),
      },
    ]);
  });

  it('the members who request payments are notified', async () => {
    const { owner, paymentId } = await setUpAttempt();
    const sales = await addMember(server, owner, 'sales');
    const viewer = await addMember(server, owner, 'viewer');

    await server.rail.charges.completeCharge(paymentId);

    expect(await server.readMail(sales.email)).toMatchObject([
      { subject: 'You were paid ₦240.00' },
    ]);
    expect(await server.readMail(viewer.email)).toEqual([]);
  });

  it('one job is queued, also for a duplicated webhook', async () => {
    const { paymentId } = await setUpAttempt();
    await server.runDueWork();

    await server.rail.charges.completeCharge(paymentId, { webhookCount: 2 });

    expect((await server.db.execute(sql`select from graphile_worker.jobs`)).rowCount).toBe(1);
  });

  it('a repeated job sends nothing again', async () => {
    const { owner, email, paymentId } = await setUpAttempt();
    await server.rail.charges.completeCharge(paymentId);
    await server.runDueWork();

    await server.app.get(ReceiptsService).reportPayment(paymentId);

    expect(await server.readMail(email)).toHaveLength(1);
    expect(await server.readMail(owner.email)).toHaveLength(1);
  });

  it('the receipt of a part payment states the balance', async () => {
    const { payUrl } = await createSentInvoice(await createOwner(server), {
      allowsPartPayments: true,
    });
    const email = createEmail();

    await new Payer(server).completePayment(payUrl, { email, amount: '40' });

    expect((await server.readMail(email))[0]?.text).toContain('Amount due: ₦60.00');
  });

  it('both sides are told if it requires a refund', async () => {
    const { owner, email, paymentId } = await setUpAttempt();

    await server.rail.charges.completeCharge(paymentId, { amountMinor: 100 });

    expect((await server.readMail(email))[0]?.text).toContain('will refund it or contact you');
    expect(await server.readMail(owner.email)).toMatchObject([{ subject: 'Refund or keep ₦1.00' }]);
  });
});
