import type { Option } from '../../components/ui';
import type { TransactionStatus, TransactionType } from '../../services/api';
import type { TransactionFilters } from '../../types/routes/transactions';

export const TYPE_OPTIONS: Option<TransactionType[] | undefined>[] = [
  { label: 'All', value: undefined },
  { label: 'Payments', value: ['payment'] },
  { label: 'Transfers', value: ['transfer_in', 'transfer_out'] },
  { label: 'Airtime', value: ['top_up'] },
  { label: 'Refunds', value: ['refund'] },
  { label: 'Settlements', value: ['settlement'] },
  { label: 'Withdrawals', value: ['withdrawal'] },
  { label: 'Money added', value: ['deposit'] },
];

export const STATUS_OPTIONS: Option<TransactionStatus[] | undefined>[] = [
  { label: 'Any', value: undefined },
  { label: 'Successful', value: ['success'] },
  { label: 'In progress', value: ['pending', 'processing', 'pending_approval'] },
  { label: 'Refunded', value: ['refunded'] },
  { label: 'Failed', value: ['failed', 'reversed'] },
  { label: 'Cancelled', value: ['cancelled'] },
];

/** Returns the option value that equals `filter` by content, because `Pills` compares by identity. */
export function findOptionValue<Value>(
  options: Option<Value[] | undefined>[],
  filter: Value | Value[] | undefined,
): Value[] | undefined | null {
  const option = options.find(({ value }) => String(value) === String(filter));
  return option ? option.value : null;
}

/** Counts the filters that only the sheet shows. A date range counts once. */
export function countSheetFilters({
  status,
  currency,
  locationId,
  from,
  to,
}: TransactionFilters): number {
  return [status, currency, locationId, from ?? to].filter(Boolean).length;
}
