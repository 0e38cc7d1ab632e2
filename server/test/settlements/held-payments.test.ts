import { afterEach, describe, expect, it } from 'vitest';
import { createOwner } from '../support/accounts.js';
import { getBalances, getTransaction, receivePayment } from '../support/money.js';
import {
  addSettlementAccount,
  listLedgerViolations,
  listSettlements,
  postRefund,
  receiveHeldPayment,
  refundWithScenario,
  runNextSettlement,
} from '../support/settlements.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

afterEach(async () => expect(await listLedgerViolations(server)).toEqual([]));

/** A held payment of ₦1,000.00 with a fee of ₦5.00. */
async function createBusinessWithHeldPayment() {
  const owner = await createOwner(server);
  await addSettlementAccount(owner);
  return { owner, heldPayment: await receiveHeldPayment(server, owner, 100_000) };
}

describe('a held payment', () => {
  it('stays out of a settlement of other payments', async () => {
    const { owner } = await createBusinessWithHeldPayment();
    await receivePayment(server, owner, 20_000);

    await runNextSettlement(server);

    expect(await listSettlements(owner)).toMatchObject([{ payoutMinor: 19_900 }]);
  });

  it('is listed without its refunds or other payments', async () => {
    const { owner, heldPayment } = await createBusinessWithHeldPayment();
    await receivePayment(server, owner, 20_000);
    await postRefund(owner, heldPayment, 40_000).expect(200);

    const { body } = await owner.api.get('/held-payments').expect(200);

    expect(body.items).toMatchObject([{ id: heldPayment.id }]);
  });

  it('settles once it is kept', async () => {
    const { owner, heldPayment } = await createBusinessWithHeldPayment();

    const { body } = await owner.api.post(`/payments/${heldPayment.id}/keep`).expect(200);
    await runNextSettlement(server);

    expect(body.requiresRefund).toBe(false);
    expect(await listSettlements(owner)).toMatchObject([{ payoutMinor: 99_500 }]);
  });

  it('is refunded from its own money, which ends the hold', async () => {
    const { owner, heldPayment } = await createBusinessWithHeldPayment();

    await postRefund(owner, heldPayment, 100_000).expect(200);

    expect(await getTransaction(server, heldPayment.id)).toMatchObject({
      status: 'refunded',
      requiresRefund: false,
    });
    expect((await getBalances(server, owner)).pending).toBe(0);
  });

  it('keeps its partial refund out of a settlement of other payments', async () => {
    const { owner, heldPayment } = await createBusinessWithHeldPayment();
    await receivePayment(server, owner, 20_000);
    await postRefund(owner, heldPayment, 40_000).expect(200);

    await runNextSettlement(server);

    expect(await listSettlements(owner)).toMatchObject([{ payoutMinor: 19_900 }]);
  });

  it('settles with its partial refund once the rest is kept', async () => {
    const { owner, heldPayment } = await createBusinessWithHeldPayment();
    await postRefund(owner, heldPayment, 40_000).expect(200);

    await owner.api.post(`/payments/${heldPayment.id}/keep`).expect(200);
    await runNextSettlement(server);

    expect(await listSettlements(owner)).toMatchObject([
      { refundsMinor: 39_800, payoutMinor: 59_700 },
    ]);
  });

  it('stays held if its refund fails', async () => {
    const { owner, heldPayment } = await createBusinessWithHeldPayment();

    await refundWithScenario(server, owner, heldPayment, 100_000, 'failure');

    const { body } = await owner.api.get('/balances').expect(200);
    expect(body.items).toMatchObject([{ pendingMinor: 99_500, heldMinor: 99_500 }]);
  });

  it('does not fund the refund of another payment', async () => {
    const { owner } = await createBusinessWithHeldPayment();
    const settledPayment = await receivePayment(server, owner, 20_000);
    await runNextSettlement(server);

    const { body } = await postRefund(owner, settledPayment, 20_000).expect(422);

    expect(body.meta.missingMinor).toBe(19_900);
  });
});
