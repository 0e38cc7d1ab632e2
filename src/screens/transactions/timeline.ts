import type { TimelineStep } from '../../components/ui';
import type { FormatMoney } from '../../hooks/useReference';
import type {
  PaymentSettlement,
  Transaction,
  TransactionDetail,
  TransactionType,
} from '../../services/api';
import { getDirection, isCompleted, isInProgress } from '../../utils/transactions';

interface TimelineFormatters {
  formatDayAndTime: (instant: string) => string;
  formatMoney: FormatMoney;
}

const STEP_TITLES: Record<TransactionType, { start: string; waiting: string; end: string }> = {
  payment: { start: 'Checkout opened', waiting: 'Waiting for the payer', end: 'Payment received' },
  deposit: { start: 'Started', waiting: 'Waiting for your money', end: 'Added to your balance' },
  refund: {
    start: 'Refund requested',
    waiting: 'On its way to the payer',
    end: 'Returned to the payer',
  },
  settlement: { start: 'Settlement started', waiting: 'On its way to your bank', end: 'Settled' },
  withdrawal: {
    start: 'Withdrawal requested',
    waiting: 'On its way to your bank',
    end: 'Paid to your bank',
  },
  transfer_in: { start: 'Sent to you', waiting: 'On its way to you', end: 'Added to your balance' },
  transfer_out: { start: 'Transfer requested', waiting: 'On its way', end: 'Delivered' },
  top_up: { start: 'Order placed', waiting: 'Waiting for the network', end: 'Delivered' },
};

const UNSUCCESSFUL_TITLES = {
  failed: 'Failed',
  reversed: 'Returned by the bank',
  cancelled: 'Cancelled',
};

function createOutcomeStep(
  transaction: TransactionDetail,
  { formatDayAndTime }: TimelineFormatters,
): TimelineStep {
  const { type, status, occurredAt, statusChangedAt, failureReason } = transaction;
  if (status === 'failed' || status === 'reversed' || status === 'cancelled') {
    return {
      title: UNSUCCESSFUL_TITLES[status],
      state: 'failed',
      time: formatDayAndTime(statusChangedAt),
      description: failureReason ?? undefined,
    };
  }
  if (isInProgress(transaction)) {
    const title =
      status === 'pending_approval' ? 'Waiting for approval' : STEP_TITLES[type].waiting;
    return { title, state: 'current' };
  }
  // A payment's status changes again when it is fully refunded.
  const completedAt = type === 'payment' ? occurredAt : statusChangedAt;
  return { title: STEP_TITLES[type].end, state: 'done', time: formatDayAndTime(completedAt) };
}

function createRefundStep(
  refund: Transaction,
  { formatDayAndTime, formatMoney }: TimelineFormatters,
): TimelineStep {
  const amount = formatMoney(refund.amountMinor, refund.currency);
  const time = formatDayAndTime(refund.occurredAt);
  if (isCompleted(refund)) return { title: `${amount} refunded`, state: 'done', time };
  return isInProgress(refund)
    ? { title: `Refunding ${amount}`, state: 'current', time }
    : { title: `Refund of ${amount} failed`, state: 'failed', time };
}

function createSettlementStep(
  settlement: PaymentSettlement,
  { formatDayAndTime }: TimelineFormatters,
): TimelineStep {
  const target =
    settlement.destination === 'wallet' ? 'your balance' : (settlement.accountLabel ?? 'your bank');
  const time = settlement.settlesAt ? formatDayAndTime(settlement.settlesAt) : undefined;
  switch (settlement.state) {
    case 'settled':
      return { title: `Settled to ${target}`, state: 'done', time };
    case 'processing':
      return { title: `On its way to ${target}`, state: 'current', time };
    case 'scheduled':
      return { title: `Settles to ${target}`, state: 'upcoming', time };
    case 'account_missing':
      return {
        title: 'Waiting for a bank account',
        state: 'current',
        description: 'It settles once a bank account is added for this currency.',
      };
    case 'held':
      return {
        title: 'On hold',
        state: 'current',
        description: 'It won’t settle until it’s refunded or kept.',
      };
    case 'offset_by_refunds':
      return {
        title: 'Nothing left to settle',
        state: 'done',
        description: 'Refunds used the money that was waiting to settle.',
      };
  }
}

/** A payment's refunds and settlement in time order. A fully refunded payment has no settlement to wait for. */
function createPayoutSteps(
  { settlement, refunds, status }: TransactionDetail,
  formatters: TimelineFormatters,
): TimelineStep[] {
  const steps = [...refunds].reverse().map((refund) => createRefundStep(refund, formatters));
  if (!settlement || (status === 'refunded' && !settlement.settlementId)) return steps;
  const settledAt = settlement.settlementId && settlement.settlesAt;
  const earlierCount = refunds.filter(
    ({ occurredAt }) => !settledAt || occurredAt < settledAt,
  ).length;
  steps.splice(earlierCount, 0, createSettlementStep(settlement, formatters));
  return steps;
}

/** Says where the money of an unsuccessful outgoing transaction is. */
function createReturnSteps(transaction: TransactionDetail): TimelineStep[] {
  if (getDirection(transaction) !== 'out' || isCompleted(transaction) || isInProgress(transaction))
    return [];
  const title =
    transaction.type === 'settlement'
      ? 'The money waits for the next settlement'
      : 'The money stays in your balance';
  return [{ title, state: 'done' }];
}

export function createTimeline(
  transaction: TransactionDetail,
  formatters: TimelineFormatters,
): TimelineStep[] {
  const { type, source, createdAt } = transaction;
  const isInPerson = type === 'payment' && (source === 'pos' || source === 'tap');
  const startStep: TimelineStep = {
    title: isInPerson ? 'Sale started' : STEP_TITLES[type].start,
    state: 'done',
    time: formatters.formatDayAndTime(createdAt),
  };
  return [
    startStep,
    createOutcomeStep(transaction, formatters),
    ...createReturnSteps(transaction),
    ...createPayoutSteps(transaction, formatters),
  ];
}
