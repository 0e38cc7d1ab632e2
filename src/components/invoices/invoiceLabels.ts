import type { InvoiceSummary, OutsidePaymentMethod } from '../../services/api';
import type { Status } from '../ui';

const STATUS_BADGES: Record<InvoiceSummary['status'], Status> = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'info' },
  overdue: { label: 'Overdue', tone: 'danger' },
  paid: { label: 'Paid', tone: 'brand' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function getInvoiceBadge({
  status,
  amountPaidMinor,
}: Pick<InvoiceSummary, 'status' | 'amountPaidMinor'>): Status {
  return status === 'sent' && amountPaidMinor > 0
    ? { label: 'Part paid', tone: 'purple' }
    : STATUS_BADGES[status];
}

export const OUTSIDE_METHOD_LABELS: Record<OutsidePaymentMethod, string> = {
  cash: 'Cash',
  bank_transfer: 'Bank transfer',
  mobile_money: 'Mobile money',
  other: 'Other',
};
