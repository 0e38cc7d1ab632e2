import { formatLocalDate, getLocalDate } from '../common/local-date.js';
import type { SummaryRow } from '../invoices/invoice-summary.js';
import { METHOD_LABELS } from '../rail/method-labels.js';
import type { TransactionRow } from '../transactions/transactions.tables.js';

/** The details of a payment, for its checkout page and its receipt email. */
export function listReceiptRows(payment: TransactionRow, timeZone: string): SummaryRow[] {
  return [
    { label: 'Date', value: formatLocalDate(getLocalDate(payment.occurredAt, timeZone)) },
    ...(payment.method ? [{ label: 'Method', value: METHOD_LABELS[payment.method] }] : []),
    { label: 'Reference', value: payment.reference },
  ];
}

export function describeUnexpectedPayment(businessName: string): string {
  return `This payment arrived late or in a different amount than requested. ${businessName} has been told, and will refund it or contact you.`;
}
