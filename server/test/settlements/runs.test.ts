import { afterEach, describe, expect, it } from 'vitest';
import { sumAmounts } from '../../src/portable/money-math.js';
import { SettlementStatusService } from '../../src/settlements/settlement-status.service.js';
import { createOwner, PIN, type TestMember } from '../support/accounts.js';
import { updateDetails } from '../support/businesses.js';
import { getBalances, getTransaction, receivePayment } from '../support/money.js';
import {
  ACCOUNT_NUMBERS,
  addSettlementAccount,
  concludeOperation,
  getOperationId,
  listLedgerViolations,
  listNotificationTitles,
  listSettlementItems,
  listSettlements,
  postRefund,
  receiveHeldPayment,
  runNextSettlement,
  setDestination,
} from '../support/settlements.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

afterEach(async () => expect(await listLedgerViolations(server)).toEqual([]));

/** A payment of ₦1,000.00 with a fee of ₦5.00, and an account unless `accountNumber` is null. */
async function createPaidBusiness(accountNumber: string | null = ACCOUNT_NUMBERS.working) {
  const owner = await createOwner(server);
  const account = accountNumber && (await addSettlementAccount(owner, { accountNumber }));
  return { owner, account, payment: await receivePayment(server, owner, 100_000) };
}

async function runDueWorkAt(time: string) {
  server.clock.setTime(time);
  await server.runDueWork();
}

describe('the daily run', () => {
  it('pays out at 06:00 business time and not before', async () => {
    const { owner } = await createPaidBusiness();

    await runDueWorkAt('2027-01-12T04:59:59Z');
    const earlySettlements = await listSettlements(owner);
    await runDueWorkAt('2027-01-12T05:00:00Z');

    expect(earlySettlements).toEqual([]);
    expect(await listSettlements(owner)).toMatchObject([
      { status: 'success', payoutMinor: 99_500, destinationName: 'Niger Bank •••• 2291' },
    ]);
  });

  it('sends the payout to the default account through the rail', async () => {
    const { owner } = await createPaidBusiness();
    await addSettlementAccount(owner, {
      bankCode: 'NG002',
      accountNumber: '0099887761',
      isDefault: true,
    });

    await runNextSettlement(server);

    const [settlement] = await listSettlements(owner);
    const record = await server.rail.records.findRecord(await getOperationId(server, settlement));
    expect(record!.request).toMatchObject({
      amountMinor: 99_500,
      account: { bankCode: 'NG002', accountNumber: '0099887761' },
    });
  });

  it('lists payments, fees and refunds that add up to the payout', async () => {
    const { owner, payment } = await createPaidBusiness();
    await receivePayment(server, owner, 20_000);
    await postRefund(owner, payment, 40_000).expect(200);

    await runNextSettlement(server);

    const [settlement] = await listSettlements(owner);
    const items = await listSettlementItems(owner, settlement.id);
    expect(settlement).toMatchObject({
      paymentCount: 2,
      refundCount: 1,
      paymentsMinor: 120_000,
      feesMinor: 600,
      refundsMinor: 39_800,
      payoutMinor: 79_600,
    });
    expect(sumAmounts(items.map((item) => item.netMinor))).toBe(79_600);
  });

  it('leaves a payment from after 06:00 for the next day when it runs late', async () => {
    const { owner } = await createPaidBusiness();
    server.clock.setTime('2027-01-12T07:00:00Z');
    await receivePayment(server, owner, 20_000);

    await server.runDueWork();

    expect(await listSettlements(owner)).toMatchObject([{ payoutMinor: 99_500 }]);
  });

  it('carries its items forward while their net is not positive', async () => {
    const { owner, payment } = await createPaidBusiness();
    await postRefund(owner, payment, 100_000).expect(200);
    await runNextSettlement(server);
    await receivePayment(server, owner, 20_000);

    await runNextSettlement(server);

    expect(await listSettlements(owner)).toMatchObject([
      { paymentCount: 2, refundCount: 1, payoutMinor: 19_900 },
    ]);
  });

  it('settles each currency to its own destination', async () => {
    const { owner } = await createPaidBusiness();
    await setDestination(owner, 'wallet', 'USD');
    await receivePayment(server, owner, 10_000, { currency: 'USD' });

    await runNextSettlement(server);

    expect(await listSettlements(owner, { currency: 'USD' })).toMatchObject([
      { destination: 'wallet' },
    ]);
    expect(await getBalances(server, owner, 'USD')).toEqual({
      available: 9_900,
      pending: 0,
      reserved: 0,
    });
    expect(await getBalances(server, owner, 'NGN')).toEqual({
      available: 0,
      pending: 0,
      reserved: 0,
    });
  });

  it('pays out once when three workers run it together', async () => {
    const { owner } = await createPaidBusiness();
    server.clock.advanceTime({ days: 1 });

    await Promise.all([server.runDueWork(), server.runDueWork(), server.runDueWork()]);

    expect(await listSettlements(owner)).toMatchObject([{ payoutMinor: 99_500 }]);
  });

  it('loses none of the payments that arrive while it runs', async () => {
    const { owner } = await createPaidBusiness();
    server.clock.advanceTime({ days: 1 });
    const arrivals = [1, 2, 3, 4, 5].map(() => receivePayment(server, owner, 20_000));

    await Promise.all([server.runDueWork(), ...arrivals]);
    await runNextSettlement(server);

    expect(await listSettlements(owner)).toMatchObject([{ paymentCount: 5 }, { paymentCount: 1 }]);
  });
});

describe('without an account', () => {
  it('money stays pending, and the owner is told once', async () => {
    const { owner } = await createPaidBusiness(null);

    await runNextSettlement(server);
    await runNextSettlement(server);

    const { body } = await owner.api.get('/balances').expect(200);
    const titles = await listNotificationTitles(server, owner);
    expect(body.items).toMatchObject([{ pendingMinor: 99_500, isBlocked: true }]);
    expect(titles.filter((title) => title === 'Add a bank account for NGN')).toHaveLength(1);
  });

  it('adding one releases the cleared money at once, and no other', async () => {
    const { owner } = await createPaidBusiness(null);
    await runNextSettlement(server);
    await receivePayment(server, owner, 20_000);

    await addSettlementAccount(owner);

    expect(await listSettlements(owner)).toMatchObject([
      { status: 'success', payoutMinor: 99_500 },
    ]);
  });

  it('choosing the balance releases the cleared money at once', async () => {
    const { owner } = await createPaidBusiness(null);
    await runNextSettlement(server);

    await setDestination(owner, 'wallet');

    expect((await getBalances(server, owner)).available).toBe(99_500);
  });
});

describe('a payout', () => {
  it('that fails returns its money to pending and notifies the owner', async () => {
    const { owner } = await createPaidBusiness(ACCOUNT_NUMBERS.closed);

    await runNextSettlement(server);

    expect(await getBalances(server, owner)).toEqual({
      available: 0,
      pending: 99_500,
      reserved: 0,
    });
    expect(await listNotificationTitles(server, owner)).toContain(
      '₦995.00 didn’t reach Niger Bank •••• 0102',
    );
  });

  it('that fails still lists the items that the next run took', async () => {
    const { owner, payment } = await createPaidBusiness(ACCOUNT_NUMBERS.closed);
    await runNextSettlement(server);
    await addSettlementAccount(owner, { isDefault: true });

    await runNextSettlement(server);

    const [paid, failed] = await listSettlements(owner);
    expect([paid.status, failed.status]).toEqual(['success', 'failed']);
    expect(await listSettlementItems(owner, paid.id)).toMatchObject([
      { transactionId: payment.id },
    ]);
    expect(await listSettlementItems(owner, failed.id)).toMatchObject([
      { transactionId: payment.id },
    ]);
  });

  it('that fails is not repeated before the next run', async () => {
    const { owner } = await createPaidBusiness(ACCOUNT_NUMBERS.closed);
    await runNextSettlement(server);

    await server.runDueWork();

    expect(await listSettlements(owner)).toHaveLength(1);
  });

  it('that is reversed is released once, whatever webhooks follow', async () => {
    const { owner } = await createPaidBusiness();
    await runNextSettlement(server);
    const [settlement] = await listSettlements(owner);
    const reference = await getOperationId(server, settlement);

    await concludeOperation(server, settlement, 'payouts', 'reversed');
    await server.rail.payouts.deliverWebhook(reference);
    const lateResult = { status: 'succeeded', providerRef: 'op_late' } as const;
    await server.rail.webhooks.deliverEvent({ type: 'operation', reference, result: lateResult });

    expect(await listSettlements(owner)).toMatchObject([{ status: 'reversed' }]);
    expect(await getBalances(server, owner)).toEqual({
      available: 0,
      pending: 99_500,
      reserved: 0,
    });
  });

  it('in flight still arrives after its account is deleted', async () => {
    const { owner, account } = await createPaidBusiness(ACCOUNT_NUMBERS.slow);
    await runNextSettlement(server);
    await owner.api.delete(`/settlement-accounts/${account.id}`, { pin: PIN }).expect(204);

    await concludeOperation(server, (await listSettlements(owner))[0], 'payouts', 'succeeded');

    expect(await listSettlements(owner)).toMatchObject([
      { status: 'success', destinationName: 'Niger Bank •••• 0105' },
    ]);
  });
});

describe('a settlement’s items', () => {
  it('are paginated without a gap or a repeat', async () => {
    const { owner } = await createPaidBusiness();
    await receivePayment(server, owner, 20_000);
    await receivePayment(server, owner, 30_000);
    await runNextSettlement(server);
    const path = `/settlements/${(await listSettlements(owner))[0].id}/items`;

    const { body: first } = await owner.api.get(path, { limit: 2 }).expect(200);
    const { body: second } = await owner.api.get(path, { cursor: first.nextCursor }).expect(200);

    expect([...first.items, ...second.items].map((item) => item.id)).toEqual(['1', '2', '3']);
    expect(second.nextCursor).toBeNull();
  });

  it('are hidden from another business', async () => {
    const { owner } = await createPaidBusiness();
    await runNextSettlement(server);
    const [settlement] = await listSettlements(owner);

    await (await createOwner(server)).api.get(`/settlements/${settlement.id}/items`).expect(404);
  });
});

describe('where a payment’s money is', () => {
  async function findPaymentSettlement({ business }: TestMember, { id }: { id: string }) {
    const payment = await getTransaction(server, id);
    return server.app.get(SettlementStatusService).findPaymentSettlement(business, payment);
  }

  it('names the next run and the account while it waits', async () => {
    const { owner, payment } = await createPaidBusiness();

    expect(await findPaymentSettlement(owner, payment)).toMatchObject({
      state: 'scheduled',
      accountLabel: 'Niger Bank •••• 2291',
      settlesAt: new Date('2027-01-12T05:00:00Z'),
    });
  });

  it.each([
    [ACCOUNT_NUMBERS.working, 'settled'],
    [ACCOUNT_NUMBERS.slow, 'processing'],
    [ACCOUNT_NUMBERS.closed, 'scheduled'],
    [null, 'account_missing'],
  ])('after a run with account %s is %s', async (accountNumber, expectedState) => {
    const { owner, payment } = await createPaidBusiness(accountNumber);

    await runNextSettlement(server);

    expect((await findPaymentSettlement(owner, payment))!.state).toBe(expectedState);
  });

  it('is held while it requires a refund', async () => {
    const owner = await createOwner(server);
    const payment = await receiveHeldPayment(server, owner, 100_000);

    expect((await findPaymentSettlement(owner, payment))!.state).toBe('held');
  });

  it('is offset once refunds have emptied pending', async () => {
    const { owner, payment } = await createPaidBusiness();
    await postRefund(owner, payment, 100_000).expect(200);

    expect((await findPaymentSettlement(owner, payment))!.state).toBe('offset_by_refunds');
  });
});

it('runs at the promised 06:00 after a change of time zone', async () => {
  const { owner } = await createPaidBusiness();
  await server.runDueWork();
  await updateDetails(owner, { timeZone: 'Africa/Nairobi' }).expect(200);
  const { nextRunAt } = (await owner.api.get('/balances')).body;

  await runDueWorkAt(nextRunAt);

  expect(await listSettlements(owner)).toMatchObject([{ createdAt: '2027-01-12T03:00:00.000Z' }]);
});
