import { getLocalDate } from '../common/local-date.js';
import type { InvoiceRow } from './invoices.tables.js';

export const INVOICE_STATUSES = ['draft', 'sent', 'overdue', 'paid', 'cancelled'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

/** An unpaid invoice is `overdue` from the end of its due date in the business's `timeZone`. */
export function getInvoiceStatus(
  invoice: Pick<InvoiceRow, 'status' | 'dueDate'>,
  now: Date,
  timeZone: string,
): InvoiceStatus {
  const isOverdue = invoice.status === 'sent' && invoice.dueDate < getLocalDate(now, timeZone);
  return isOverdue ? 'overdue' : invoice.status;
}

export function getBalanceMinor(
  invoice: Pick<InvoiceRow, 'totalMinor' | 'amountPaidMinor'>,
): number {
  return invoice.totalMinor - invoice.amountPaidMinor;
}
