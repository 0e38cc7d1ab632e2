import type { Status } from '../../components/ui';
import { PAYMENT_METHOD_LABELS, PAYMENT_SOURCES } from '../../constants/transactions';
import type { Report, ReportBucket } from '../../services/api';
import type { TransactionFilters } from '../../types/routes/transactions';
import { formatDate, formatDayAndMonth } from '../../utils/dates';

export type Dimension = 'source' | 'method' | 'location' | 'customer';

export interface BreakdownEntry {
  key: string;
  label: string;
  amountMinor: number;
  /** Selects the entry's payments in the transaction list, if the list can filter by it. */
  filters?: TransactionFilters;
}

/** Undefined if there is nothing to compare with. */
export function getChangeStatus(
  amountMinor: number,
  previousAmountMinor: number,
): Status | undefined {
  if (previousAmountMinor === 0) return undefined;
  const percent = Math.round(((amountMinor - previousAmountMinor) / previousAmountMinor) * 100);
  if (percent === 0) return { label: 'No change', tone: 'neutral' };
  return percent > 0
    ? { label: `+${percent}%`, tone: 'brand' }
    : { label: `−${-percent}%`, tone: 'danger' };
}

/** `25 Jan` for a day, and `Jan 2027` for a month. */
export function formatBucket({ from }: ReportBucket, interval: Report['interval']): string {
  return interval === 'day' ? formatDayAndMonth(from) : formatDate(from).replace(/^\d+ /, '');
}

export function listBreakdownEntries(report: Report, dimension: Dimension): BreakdownEntry[] {
  switch (dimension) {
    case 'source':
      return report.bySource.map(({ id, amountMinor }) => ({
        key: String(id),
        label: id ? PAYMENT_SOURCES[id].label : 'Other',
        amountMinor,
      }));
    case 'method':
      return report.byMethod.map(({ id, amountMinor }) => ({
        key: String(id),
        label: id ? PAYMENT_METHOD_LABELS[id] : 'Other',
        amountMinor,
      }));
    case 'location':
      return report.byLocation.map(({ id, name, amountMinor }) => ({
        key: String(id),
        label: name ?? 'No location',
        amountMinor,
        filters: id ? { locationId: id } : undefined,
      }));
    case 'customer':
      return report.byCustomer.map(({ id, name, amountMinor }) => ({
        key: String(id),
        label: name ?? 'Other payers',
        amountMinor,
        filters: id ? { customerId: id } : undefined,
      }));
  }
}
