import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it } from 'vitest';
import { addMember, createOwner } from '../support/accounts.js';
import {
  fundWallet,
  getBalances,
  getTransaction,
  receivePayment,
  startPayment,
} from '../support/money.js';
import {
  addSettlementAccount,
  concludeOperation,
  getOperationId,
  listLedgerViolations,
  listNotificationTitles,
  listSettlements,
  postRefund,
  refundWithScenario,
  runNextSettlement,
} from '../support/settlements.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

afterEach(async () => expect(await listLedgerViolations(server)).toEqual([]));

/** A payment of ₦1,000.00 with a fee of ₦5.00. */
async function createPaidBusiness() {
  const owner = await createOwner(server);
  return { owner, payment: await receivePayment(server, owner, 100_000) };
}

async function createSettledBusiness() {
  const { owner, payment } = await createPaidBusiness();
  await addSettlementAccount(owner);
  await runNextSettlement(server);
  return { owner, payment };
}

describe('a refund', () => {
  it('in full empties pending and marks the payment refunded', async () => {
    const { owner, payment } = await createPaidBusiness();

    const { body } = await postRefund(owner, payment, 100_000).expect(200);

    expect(body).toMatchObject({
      type: 'refund',
      status: 'success',
      feeMinor: -500,
      sourceId: payment.id,
    });
    expect(await getTransaction(server, payment.id)).toMatchObject({
      status: 'refunded',
      refundedMinor: 100_000,
    });
    expect(await getBalances(server, owner)).toEqual({ available: 0, pending: 0, reserved: 0 });
  });

  it('in part returns the fee pro rata and leaves the payment successful', async () => {
    const { owner, payment } = await createPaidBusiness();

    await postRefund(owner, payment, 40_000).expect(200);

    expect(await getTransaction(server, payment.id)).toMatchObject({
      status: 'success',
      refundedMinor: 40_000,
    });
    expect((await getBalances(server, owner)).pending).toBe(59_700);
  });

  it('asks the rail for the whole amount of the original charge', async () => {
    const { owner, payment } = await createPaidBusiness();

    const { body } = await postRefund(owner, payment, 40_000).expect(200);

    const record = await server.rail.records.findRecord(await getOperationId(server, body));
    expect(record!.request).toEqual({
      amountMinor: 40_000,
      currency: 'NGN',
      chargeProviderRef: `ch_${payment.id}`,
    });
  });

  it('returns 0.03 of fee in total for two halves of a 2.00 payment', async () => {
    const owner = await createOwner(server);
    const payment = await receivePayment(server, owner, 200, { source: null });

    const first = await postRefund(owner, payment, 100).expect(200);
    const second = await postRefund(owner, payment, 100).expect(200);

    expect([payment.feeMinor, first.body.feeMinor, second.body.feeMinor]).toEqual([3, -2, -1]);
  });

  it('draws on pending first and then on available', async () => {
    const { owner, payment } = await createSettledBusiness();
    await receivePayment(server, owner, 20_000);
    await fundWallet(server, owner, 90_000);

    await postRefund(owner, payment, 100_000).expect(200);

    expect(await getBalances(server, owner)).toEqual({
      available: 10_400,
      pending: 0,
      reserved: 0,
    });
  });

  it('is replayed for a repeated idempotency key', async () => {
    const { owner, payment } = await createPaidBusiness();
    const key = randomUUID();

    const first = await postRefund(owner, payment, 40_000, key).expect(200);
    const second = await postRefund(owner, payment, 40_000, key).expect(200);

    expect(second.body.id).toBe(first.body.id);
    expect((await getTransaction(server, payment.id)).refundedMinor).toBe(40_000);
  });

  it('is applied once when its webhook is duplicated', async () => {
    const { owner, payment } = await createPaidBusiness();
    const refund = await refundWithScenario(server, owner, payment, 40_000, 'pending');

    await concludeOperation(server, refund, 'refunds', 'succeeded');
    await server.rail.refunds.deliverWebhook(await getOperationId(server, refund));

    expect((await getTransaction(server, payment.id)).refundedMinor).toBe(40_000);
  });

  it('stays processing after a timeout until a poll concludes it', async () => {
    const { owner, payment } = await createPaidBusiness();
    const refund = await refundWithScenario(
      server,
      owner,
      payment,
      100_000,
      'timeout_then_success',
    );

    server.clock.advanceTime({ minutes: 1 });
    await server.runDueWork();

    expect(refund.status).toBe('processing');
    expect((await getTransaction(server, payment.id)).status).toBe('refunded');
  });
});

describe('a refund is refused', () => {
  it('with the missing amount when both balances fall short', async () => {
    const { owner, payment } = await createSettledBusiness();
    await receivePayment(server, owner, 20_000);
    await fundWallet(server, owner, 30_000);

    const { body } = await postRefund(owner, payment, 100_000).expect(422);

    expect(body).toMatchObject({
      code: 'insufficient_funds',
      meta: { missingMinor: 49_600, currency: 'NGN' },
    });
  });

  it('above what is left, counting refunds in flight', async () => {
    const { owner, payment } = await createPaidBusiness();
    await refundWithScenario(server, owner, payment, 70_000, 'pending');

    const { body } = await postRefund(owner, payment, 30_001).expect(422);

    expect(body.errors).toEqual([
      { field: 'amountMinor', message: 'You can refund at most ₦300.00.' },
    ]);
  });

  it('for all concurrent requests beyond the payment', async () => {
    const { owner, payment } = await createPaidBusiness();
    await fundWallet(server, owner, 500_000);
    const members = await Promise.all(
      [1, 2, 3, 4, 5].map(() => addMember(server, owner, 'finance')),
    );

    const responses = await Promise.all(
      members.map((member) => postRefund(member, payment, 40_000)),
    );

    expect(responses.map(({ status }) => status).toSorted((a, b) => a - b)).toEqual([
      200, 200, 422, 422, 422,
    ]);
    expect((await getTransaction(server, payment.id)).refundedMinor).toBe(80_000);
    expect(await getBalances(server, owner)).toEqual({
      available: 500_000,
      pending: 19_900,
      reserved: 0,
    });
  });

  it('with a wrong PIN', async () => {
    const { owner, payment } = await createPaidBusiness();

    const { body } = await owner.api.post('/refunds', {
      paymentId: payment.id,
      amountMinor: 1,
      pin: '0000',
    });

    expect(body.code).toBe('pin_incorrect');
  });

  it('for a payment whose money has not arrived', async () => {
    const owner = await createOwner(server);
    const id = await startPayment(server, owner, 100_000);

    const { body } = await postRefund(owner, { id }, 100_000).expect(409);

    expect(body.code).toBe('payment_not_received');
  });

  it('for a deposit', async () => {
    const owner = await createOwner(server);

    await postRefund(owner, await fundWallet(server, owner, 100_000), 100_000).expect(404);
  });

  it('for another business’s payment', async () => {
    const { payment } = await createPaidBusiness();

    await postRefund(await createOwner(server), payment, 100).expect(404);
  });
});

describe('a failed refund', () => {
  it('returns each part to the balance that it came from', async () => {
    const { owner, payment } = await createSettledBusiness();
    await receivePayment(server, owner, 20_000);
    await fundWallet(server, owner, 90_000);

    await refundWithScenario(server, owner, payment, 100_000, 'failure');

    expect(await getBalances(server, owner)).toEqual({
      available: 90_000,
      pending: 19_900,
      reserved: 0,
    });
  });

  it('can be repeated in full', async () => {
    const { owner, payment } = await createPaidBusiness();
    await refundWithScenario(server, owner, payment, 100_000, 'failure');

    const { body } = await postRefund(owner, payment, 100_000).expect(200);

    expect(body.status).toBe('success');
  });

  it('notifies those who can refund', async () => {
    const { owner, payment } = await createPaidBusiness();

    await refundWithScenario(server, owner, payment, 40_000, 'failure');

    expect(await listNotificationTitles(server, owner)).toContain('A refund of ₦400.00 failed');
  });

  it('is paid out by the next run if a settlement has already deducted it', async () => {
    const { owner, payment } = await createPaidBusiness();
    await addSettlementAccount(owner);
    const refund = await refundWithScenario(server, owner, payment, 40_000, 'pending');
    await runNextSettlement(server);

    await concludeOperation(server, refund, 'refunds', 'failed');
    await runNextSettlement(server);

    expect(await listSettlements(owner)).toMatchObject([
      { reversalsMinor: 39_800, payoutMinor: 39_800 },
      { refundsMinor: 39_800, payoutMinor: 59_700 },
    ]);
  });

  it('restores the payment if the rail reverses it after success', async () => {
    const { owner, payment } = await createPaidBusiness();
    const { body: refund } = await postRefund(owner, payment, 100_000).expect(200);

    await concludeOperation(server, refund, 'refunds', 'reversed');

    expect(await getTransaction(server, payment.id)).toMatchObject({
      status: 'success',
      refundedMinor: 0,
    });
  });
});

describe('a refund preview', () => {
  it('splits the amount and names what is missing', async () => {
    const { owner, payment } = await createSettledBusiness();
    await receivePayment(server, owner, 20_000);

    const { body } = await owner.api.get(`/payments/${payment.id}/refund-preview`, {
      amountMinor: 40_000,
    });

    expect(body).toMatchObject({
      refundableMinor: 100_000,
      returnedFeeMinor: 200,
      fromPendingMinor: 19_900,
      fromAvailableMinor: 19_900,
      missingMinor: 19_900,
    });
  });

  it('defaults to what is left', async () => {
    const { owner, payment } = await createPaidBusiness();
    await postRefund(owner, payment, 40_000).expect(200);

    const { body } = await owner.api.get(`/payments/${payment.id}/refund-preview`).expect(200);

    expect(body.amountMinor).toBe(60_000);
  });
});
