import { formatAmount } from '../common/currencies.js';
import { formatLocalDate } from '../common/local-date.js';
import type { Mail } from '../mail/mail.service.js';
import { getBalanceMinor } from './invoice-state.js';
import type { InvoiceDeliveryRow, InvoiceRow } from './invoices.tables.js';

interface InvoiceMailInput {
  invoice: InvoiceRow;
  businessName: string;
  kind: InvoiceDeliveryRow['kind'];
  recipient: string;
  payUrl: string;
  isOverdue: boolean;
}

export function buildInvoiceMail(input: InvoiceMailInput): Mail {
  const { invoice, businessName, isOverdue } = input;
  const number = invoice.number ?? '';
  const balance = formatAmount(getBalanceMinor(invoice), invoice.currency);
  const dueDate = formatLocalDate(invoice.dueDate);
  const isReminder = input.kind === 'reminder';
  const dueText = isOverdue ? `was due on ${dueDate}` : `is due on ${dueDate}`;
  const rows = [
    { label: 'Invoice', value: number },
    { label: 'Total', value: formatAmount(invoice.totalMinor, invoice.currency) },
    ...(invoice.amountPaidMinor > 0
      ? [{ label: 'Paid so far', value: formatAmount(invoice.amountPaidMinor, invoice.currency) }]
      : []),
    { label: 'Due date', value: dueDate },
  ];
  return {
    to: input.recipient,
    subject: isReminder
      ? `Reminder: invoice ${number} from ${businessName} ${dueText}`
      : `Invoice ${number} from ${businessName}`,
    heading: isReminder ? `A reminder from ${businessName}` : `${businessName} sent you an invoice`,
    paragraphs: [
      `Hello ${invoice.customerName},`,
      `Invoice ${number} ${dueText}. You can pay it online.`,
      ...(invoice.note ? [invoice.note] : []),
    ],
    highlight: balance,
    rows,
    action: { label: `View and pay ${balance}`, url: input.payUrl },
    footnote: `Sent with Tillwell for ${businessName}. If you have already paid, or have a question, please contact them.`,
  };
}
