import { formatAmount } from '../common/currencies.js';
import { formatDecimal } from '../portable/money-text.js';
import type { InvoiceRow } from './invoices.tables.js';

export interface SummaryRow {
  label: string;
  value: string;
}

function getTaxLabel({ tax }: InvoiceRow): string {
  return tax.type === 'rate' ? `Tax (${Number(formatDecimal(tax.basisPoints, 2))}%)` : 'Tax';
}

/** Returns the rows that lead from an invoice's items to its balance, for the checkout and the PDF. */
export function listSummaryRows(invoice: InvoiceRow): SummaryRow[] {
  const { subtotalMinor, taxMinor, totalMinor, amountPaidMinor, currency } = invoice;
  const hasTax = invoice.tax.type !== 'none';
  return [
    { label: 'Subtotal', amountMinor: subtotalMinor, isShown: hasTax },
    { label: getTaxLabel(invoice), amountMinor: taxMinor, isShown: hasTax },
    { label: 'Total', amountMinor: totalMinor, isShown: true },
    { label: 'Paid', amountMinor: -amountPaidMinor, isShown: amountPaidMinor > 0 },
  ]
    .filter((row) => row.isShown)
    .map(({ label, amountMinor }) => ({ label, value: formatAmount(amountMinor, currency) }));
}
