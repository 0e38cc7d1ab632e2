import type { TimelineStep } from '../../components/ui';
import type { TransactionDetail, TransactionType } from '../../services/api';
import { isInProgress } from '../../utils/transactions';

export interface TimelineFormatters {
  formatDayAndTime: (instant: string) => string;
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
  return [startStep, createOutcomeStep(transaction, formatters)];
}
