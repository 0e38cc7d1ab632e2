import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { DECLINES } from '../../dev/fake-rail/charges.js';
import { SIGNATURE_HEADER, signWebhook } from '../../dev/fake-rail/webhooks.js';
import { businesses } from '../../src/businesses/businesses.tables.js';
import { ledgerEntries } from '../../src/ledger/ledger.tables.js';
import { PaymentsService } from '../../src/payments/payments.service.js';
import { unsettledItems } from '../../src/payments/payments.tables.js';
import { createOwner } from '../support/accounts.js';
import { getBalances, getTransaction, startPayment } from '../support/money.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const { charges, webhooks } = server.rail;

/** Starts an online payment of ₦100.00, whose fee is ₦1.50. */
async function startAttempt() {
  const owner = await createOwner(server);
  const paymentId = await startPayment(server, owner, 10_000, { source: null });
  return { owner, paymentId };
}

function deliverFailure(reference: string) {
  const result = { status: 'failed', failure: DECLINES['05'] } as const;
  return webhooks.deliverEvent({ type: 'charge', reference, result });
}

function buildSuccessEvent(reference: string) {
  const result = {
    status: 'succeeded',
    providerRef: reference,
    amountMinor: 10_000,
    currency: 'NGN',
  };
  return { type: 'charge', reference, result };
}

function postWebhook(event: object, signature = signWebhook(JSON.stringify(event))) {
  return server.api.post('/v1/webhooks/rail', event).set(SIGNATURE_HEADER, signature);
}

describe('a charge webhook', () => {
  it('credits pending, net of the fee', async () => {
    const { owner, paymentId } = await startAttempt();

    await charges.completeCharge(paymentId);

    expect(await getBalances(server, owner)).toMatchObject({ pending: 9_850, available: 0 });
  });

  it('credits once when it is delivered five times concurrently', async () => {
    const { owner, paymentId } = await startAttempt();

    await Promise.all(Array.from({ length: 5 }, () => charges.completeCharge(paymentId)));

    expect((await getBalances(server, owner)).pending).toBe(9_850);
  });

  it('ignores a failure that arrives after the success', async () => {
    const { paymentId } = await startAttempt();
    await charges.completeCharge(paymentId);

    await deliverFailure(paymentId);

    expect((await getTransaction(server, paymentId)).status).toBe('success');
  });

  it('credits a success that arrives after a failure', async () => {
    const { owner, paymentId } = await startAttempt();
    await deliverFailure(paymentId);

    await charges.completeCharge(paymentId);

    expect(await getTransaction(server, paymentId)).toMatchObject({
      status: 'success',
      failureCode: null,
    });
    expect((await getBalances(server, owner)).pending).toBe(9_850);
  });

  it('records a decline with its reason code and credits nothing', async () => {
    const { owner, paymentId } = await startAttempt();

    await charges.completeCharge(paymentId, { failure: DECLINES['51'] });

    expect(await getTransaction(server, paymentId)).toMatchObject({
      status: 'failed',
      failureCode: '51',
    });
    expect((await getBalances(server, owner)).pending).toBe(0);
  });

  it('records the decline of an abandoned attempt', async () => {
    const { paymentId } = await startAttempt();
    await server.app.get(PaymentsService).abandonAttempt(paymentId, 'The payer left.');

    await charges.completeCharge(paymentId, { failure: DECLINES['51'] });

    expect(await getTransaction(server, paymentId)).toMatchObject({
      status: 'failed',
      failureCode: '51',
    });
  });

  it('records a cancellation by the payer as cancelled, not failed', async () => {
    const { paymentId } = await startAttempt();
    const failure = { code: '17', reason: 'The payment was cancelled.' };

    await charges.completeCharge(paymentId, { failure });

    expect((await getTransaction(server, paymentId)).status).toBe('cancelled');
  });

  it('credits a different amount and holds it out of settlement', async () => {
    const { paymentId } = await startAttempt();

    await charges.completeCharge(paymentId, { amountMinor: 4_000 });

    expect(await getTransaction(server, paymentId)).toMatchObject({
      amountMinor: 4_000,
      requiresRefund: true,
    });
    expect(
      await server.db
        .select()
        .from(unsettledItems)
        .where(eq(unsettledItems.transactionId, paymentId)),
    ).toMatchObject([{ netMinor: 3_940, isHeld: true }]);
  });

  it('credits a different currency to the wallet of that currency', async () => {
    const { owner, paymentId } = await startAttempt();

    await charges.completeCharge(paymentId, { currency: 'USD' });

    expect((await getTransaction(server, paymentId)).requiresRefund).toBe(true);
    expect((await getBalances(server, owner, 'USD')).pending).toBe(9_850);
    expect((await getBalances(server, owner, 'NGN')).pending).toBe(0);
  });

  it('asks the owner to refund or keep a mismatched payment', async () => {
    const { owner, paymentId } = await startAttempt();

    await charges.completeCharge(paymentId, { amountMinor: 4_000 });

    expect(await server.readMail(owner.email)).toMatchObject([
      { subject: 'Refund or keep ₦40.00' },
    ]);
  });

  it('limits the fee to the payment', async () => {
    const owner = await createOwner(server, { country: 'ZA', currency: 'ZAR' });
    const paymentId = await startPayment(server, owner, 50, { source: null });

    await charges.completeCharge(paymentId);

    expect((await getTransaction(server, paymentId)).feeMinor).toBe(50);
  });

  it('posts the money of a deleted business to suspense', async () => {
    const { owner, paymentId } = await startAttempt();
    await server.db
      .update(businesses)
      .set({ deletedAt: server.clock.now() })
      .where(eq(businesses.id, owner.business.id));

    await charges.completeCharge(paymentId);

    const isSuspenseEntry = and(
      eq(ledgerEntries.sourceId, paymentId),
      eq(ledgerEntries.account, 'suspense'),
    );
    expect(await server.db.select().from(ledgerEntries).where(isSuspenseEntry)).toMatchObject([
      { amountMinor: 10_000 },
    ]);
    expect((await getBalances(server, owner)).pending).toBe(0);
  });

  it('is refused if its signature belongs to another body', async () => {
    const { paymentId } = await startAttempt();

    await postWebhook(buildSuccessEvent(paymentId), signWebhook('{}')).expect(401);

    expect((await getTransaction(server, paymentId)).status).toBe('pending');
  });

  it('is refused without a signature', async () => {
    const { paymentId } = await startAttempt();

    await server.api.post('/v1/webhooks/rail', buildSuccessEvent(paymentId)).expect(401);
  });

  it('is acknowledged for an unknown reference', async () => {
    await postWebhook(buildSuccessEvent(randomUUID())).expect(204);
  });
});

describe('the payment poller', () => {
  async function pollAfter(duration: { days?: number; minutes?: number }) {
    server.clock.advanceTime(duration);
    await server.runDueWork();
  }

  it('credits a payment whose webhook was lost', async () => {
    const { owner, paymentId } = await startAttempt();
    await charges.completeCharge(paymentId, { webhookCount: 0 });

    await pollAfter({ minutes: 1 });

    expect((await getBalances(server, owner)).pending).toBe(9_850);
  });

  it('records a decline whose webhook was lost', async () => {
    const { paymentId } = await startAttempt();
    await charges.completeCharge(paymentId, { failure: DECLINES['05'], webhookCount: 0 });

    await pollAfter({ minutes: 1 });

    expect((await getTransaction(server, paymentId)).status).toBe('failed');
  });

  it.each([
    [14, 'pending'],
    [15, 'cancelled'],
  ])('leaves an unpaid attempt of %i minutes %s', async (minutes, expectedStatus) => {
    const { paymentId } = await startAttempt();

    await pollAfter({ minutes });

    expect((await getTransaction(server, paymentId)).status).toBe(expectedStatus);
  });

  it('credits an expired attempt that is paid later without a webhook', async () => {
    const { paymentId } = await startAttempt();
    await pollAfter({ minutes: 15 });
    await charges.completeCharge(paymentId, { webhookCount: 0 });

    await pollAfter({ minutes: 60 });

    expect((await getTransaction(server, paymentId)).status).toBe('success');
  });

  it('stops querying the rail three days after the expiry', async () => {
    const { paymentId } = await startAttempt();
    await pollAfter({ days: 4 });
    const getStatus = vi.spyOn(charges, 'getStatus');

    await pollAfter({ days: 1 });

    expect(getStatus).not.toHaveBeenCalledWith(paymentId);
    getStatus.mockRestore();
  });
});
