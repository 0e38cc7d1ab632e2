import { createTransaction } from '../../../dev/jest/feedFixtures';
import type { PaymentSettlement, TransactionDetail } from '../../services/api';
import { createTimeline } from './timeline';

const formatters = {
  formatDayAndTime: (instant: string) => instant,
  formatMoney: (amountMinor: number) => `${amountMinor}`,
};

function createSettlement(overrides: Partial<PaymentSettlement>): PaymentSettlement {
  return {
    state: 'scheduled',
    settlementId: null,
    destination: 'bank_account',
    accountLabel: 'Niger Bank •••• 2291',
    settlesAt: null,
    ...overrides,
  };
}

function createRefund(amountMinor: number, occurredAt: string) {
  return createTransaction({ type: 'refund', amountMinor, occurredAt });
}

function listSteps(overrides: Partial<TransactionDetail>) {
  return createTimeline(createTransaction(overrides), formatters);
}

it.each<[Partial<PaymentSettlement>, string, string]>([
  [{ state: 'scheduled' }, 'Settles to Niger Bank •••• 2291', 'upcoming'],
  [{ state: 'scheduled', accountLabel: null }, 'Settles to your bank', 'upcoming'],
  [{ state: 'processing' }, 'On its way to Niger Bank •••• 2291', 'current'],
  [{ state: 'settled', destination: 'wallet' }, 'Settled to your balance', 'done'],
  [{ state: 'account_missing' }, 'Waiting for a bank account', 'current'],
  [{ state: 'held' }, 'On hold', 'current'],
])('ends a payment with settlement %j at “%s”', (settlement, title, state) => {
  expect(listSteps({ settlement: createSettlement(settlement) }).pop()).toMatchObject({
    title,
    state,
  });
});

it('puts the settlement between the refunds before and after it', () => {
  const steps = listSteps({
    settlement: createSettlement({
      state: 'settled',
      settlementId: 'settlement-1',
      settlesAt: '2027-01-12T05:00:00.000Z',
    }),
    refunds: [
      createRefund(200, '2027-01-13T09:00:00.000Z'),
      createRefund(100, '2027-01-11T09:00:00.000Z'),
    ],
  });
  expect(steps.slice(2).map(({ title }) => title)).toEqual([
    '100 refunded',
    'Settled to Niger Bank •••• 2291',
    '200 refunded',
  ]);
});

it('promises no settlement for a fully refunded payment', () => {
  const steps = listSteps({
    status: 'refunded',
    settlement: createSettlement({}),
    refunds: [createRefund(100, '2027-01-11T09:00:00.000Z')],
  });
  expect(steps.pop()?.title).toBe('100 refunded');
});

it('gives the reason of a failure', () => {
  expect(listSteps({ status: 'failed', failureReason: 'Insufficient funds' }).pop()).toMatchObject({
    state: 'failed',
    description: 'Insufficient funds',
  });
});

it('says that a failed transfer’s money stays in the balance', () => {
  expect(listSteps({ type: 'transfer_out', status: 'failed' }).pop()?.title).toBe(
    'The money stays in your balance',
  );
});

it('says that a transfer waits for approval', () => {
  expect(listSteps({ type: 'transfer_out', status: 'pending_approval' }).pop()?.title).toBe(
    'Waiting for approval',
  );
});
