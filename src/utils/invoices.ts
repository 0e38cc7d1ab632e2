import type { InvoiceSummary, InvoiceTax } from '../services/api';
import { countDaysBetween, formatDate, formatDayAndMonth } from './dates';
import { formatDecimal, parseAmount } from './money';
import { formatCount } from './text';

export { INVOICE_LIMITS } from '../../server/src/portable/invoice-limits';

/** A percentage with two decimals has basis points as its minor units. */
const PERCENT_FORMAT = { code: '%', symbol: '%', decimalPlaces: 2 };
const MAX_RELATIVE_DAY_COUNT = 30;

/** Returns the basis points of `7.5`, `7,5` or `7.5%`, or undefined for other text. */
export function parseTaxRate(text: string): number | undefined {
  const parsed = parseAmount(text, PERCENT_FORMAT);
  return parsed.isValid ? parsed.amountMinor : undefined;
}

/** `750` gives `7.5`. */
export function formatTaxRate(basisPoints: number): string {
  return formatDecimal(basisPoints, PERCENT_FORMAT.decimalPlaces).replace(/\.?0+$/, '');
}

export function getTaxLabel(tax: InvoiceTax): string {
  return tax.type === 'rate' ? `Tax (${formatTaxRate(tax.basisPoints)}%)` : 'Tax';
}

/** `14 Jan`, or `14 Jan 2026` in another year. */
export function formatShortDate(date: string, today: string): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatDayAndMonth(date) : formatDate(date);
}

/** `due today`, `due in 9 days` or `6 days late`. The server's `status` decides which applies. */
export function describeDueDate(
  { status, dueDate }: Pick<InvoiceSummary, 'status' | 'dueDate'>,
  today: string,
): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (status === 'overdue') return `${formatCount(Math.max(1, -dayCount), 'day')} late`;
  if (dayCount === 0) return 'due today';
  if (dayCount === 1) return 'due tomorrow';
  return dayCount > 0 && dayCount <= MAX_RELATIVE_DAY_COUNT
    ? `due in ${dayCount} days`
    : `due ${formatShortDate(dueDate, today)}`;
}

export function isUnpaid({ status }: Pick<InvoiceSummary, 'status'>): boolean {
  return status === 'sent' || status === 'overdue';
}
