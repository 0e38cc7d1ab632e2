import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createOwner, type TestMember } from '../support/accounts.js';
import { fundWallet, receivePayment } from '../support/money.js';
import {
  ACCOUNT_NUMBERS,
  addSettlementAccount,
  concludeOperation,
  listLedgerViolations,
  listSettlements,
  postRefund,
  receiveHeldPayment,
  runNextSettlement,
  setDestination,
} from '../support/settlements.js';
import { START_TIME, startTestServer } from '../support/test-server.js';
import { SettlementModel } from './settlement-model.js';

const server = await startTestServer();

interface Step {
  owner: TestMember;
  model: SettlementModel;
  amountMinor: number;
  isSuccess: boolean;
  /** Returns a random element, or undefined if there is none. */
  selectItem: <Item>(items: Item[]) => Item | undefined;
}

async function startRefund(
  { owner, model, selectItem }: Step,
  getAmount: (paymentMinor: number) => number,
) {
  const payment = selectItem(model.payments);
  if (!payment) return;
  const amountMinor = getAmount(payment.amount);
  server.rail.refunds.queuedScenarios.splice(0, Infinity, 'pending');
  const { status, body } = await postRefund(owner, payment, amountMinor);
  expect(status).toBe(model.startRefund(body.id, payment, amountMinor) ? 200 : 422);
}

/** Each action changes the server and the model alike. The rail leaves every operation pending. */
const ACTIONS = {
  async receivePayment({ owner, model, amountMinor }: Step) {
    model.receivePayment((await receivePayment(server, owner, amountMinor)).id, amountMinor, false);
  },
  async receiveHeldPayment({ owner, model, amountMinor }: Step) {
    model.receivePayment(
      (await receiveHeldPayment(server, owner, amountMinor)).id,
      amountMinor,
      true,
    );
  },
  async addMoney({ owner, model, amountMinor }: Step) {
    await fundWallet(server, owner, amountMinor);
    model.available += amountMinor;
  },
  async keepPayment({ owner, model, selectItem }: Step) {
    const payment = selectItem(model.payments);
    if (!payment) return;
    await owner.api.post(`/payments/${payment.id}/keep`).expect(200);
    model.keepPayment(payment);
  },
  refundInFull: (step: Step) => startRefund(step, (paymentMinor) => paymentMinor),
  refundInPart: (step: Step) =>
    startRefund(step, (paymentMinor) => 1 + (step.amountMinor % paymentMinor)),
  async concludeRefund({ model, isSuccess, selectItem }: Step) {
    const refund = selectItem(model.refunds.filter(({ status }) => status === 'processing'));
    if (!refund) return;
    await concludeOperation(server, refund, 'refunds', isSuccess ? 'succeeded' : 'failed');
    model.concludeRefund(refund, isSuccess);
  },
  async runSettlement({ model }: Step) {
    await runNextSettlement(server);
    model.runSettlement();
  },
  async concludeOrReversePayout({ owner, model, isSuccess, selectItem }: Step) {
    const settlements = (await listSettlements(owner)).toReversed();
    const payout = selectItem(
      model.payouts.filter(
        ({ status }, index) =>
          settlements[index].destination === 'bank_account' &&
          ['processing', 'success'].includes(status),
      ),
    );
    if (!payout) return;
    const outcome = payout.status === 'success' ? 'reversed' : isSuccess ? 'succeeded' : 'failed';
    await concludeOperation(server, settlements[model.payouts.indexOf(payout)], 'payouts', outcome);
    model.concludePayout(payout, outcome === 'succeeded' ? 'success' : outcome);
  },
  async switchDestination({ owner, model }: Step) {
    model.keepsInBalance = !model.keepsInBalance;
    await setDestination(owner, model.keepsInBalance ? 'wallet' : 'bank_account');
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
  amountMinor: fc.integer({ min: 1, max: 100_000 }),
  isSuccess: fc.boolean(),
  index: fc.nat(),
});

it('matches an independent model after every step of a random history', async () => {
  const historyArbitrary = fc.noBias(fc.array(stepArbitrary, { minLength: 50, maxLength: 50 }));
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    server.clock.setTime(START_TIME);
    const owner = await createOwner(server);
    const model = new SettlementModel();
    await addSettlementAccount(owner, { accountNumber: ACCOUNT_NUMBERS.slow });

    for (const { action, index, ...values } of history) {
      await ACTIONS[action]({
        owner,
        model,
        ...values,
        selectItem: (items) => items[index % items.length],
      });
      const { body } = await owner.api.get('/balances').expect(200);
      expect(body.items).toMatchObject([model.getBalances()]);
    }

    const settlements = (await listSettlements(owner)).toReversed();
    expect(settlements.map(({ payoutMinor, status }) => ({ amount: payoutMinor, status }))).toEqual(
      model.payouts,
    );
    expect(await listLedgerViolations(server)).toEqual([]);
  });

  await fc.assert(property, { seed: 20270111, numRuns: 12, endOnFailure: true });
}, 300_000);
