import type { FormatMoney } from '../../hooks';
import type { Invoice } from '../../services/api';

interface HistoryEvent {
  title: string;
  /** ISO timestamp. */
  occurredAt: string;
  description?: string;
  isFailure?: boolean;
}

const DELIVERY_TITLES = {
  invoice: { email: 'Emailed', sms: 'Shared by SMS', link: 'Link shared' },
  reminder: { email: 'Reminder emailed', sms: 'Reminder by SMS', link: 'Reminder shared' },
};

/** Returns what has happened to `invoice`, oldest first. */
export function listHistoryEvents(invoice: Invoice, formatMoney: FormatMoney): HistoryEvent[] {
  const { status, closedAt } = invoice;
  const events: HistoryEvent[] = [
    { title: 'Created', occurredAt: invoice.createdAt },
    ...invoice.deliveries.map(({ kind, channel, recipient, createdAt }) => ({
      title: DELIVERY_TITLES[kind][channel],
      description: recipient ?? undefined,
      occurredAt: createdAt,
    })),
    ...invoice.payments.map(({ amountMinor, currency, occurredAt }) => ({
      title: `${formatMoney(amountMinor, currency)} paid online`,
      occurredAt,
    })),
    ...invoice.outsidePayments.map(({ amountMinor, createdAt }) => ({
      title: `${formatMoney(amountMinor, invoice.currency)} recorded`,
      occurredAt: createdAt,
    })),
    ...invoice.refunds.map(({ amountMinor, currency, occurredAt }) => ({
      title: `${formatMoney(amountMinor, currency)} refunded`,
      occurredAt,
    })),
    ...(status === 'cancelled' && closedAt
      ? [{ title: 'Cancelled', occurredAt: closedAt, isFailure: true }]
      : []),
  ];
  return events.sort(
    (first, second) => Date.parse(first.occurredAt) - Date.parse(second.occurredAt),
  );
}
