import type { InvoiceStatus } from '../invoices/invoice-state.js';
import type {
  PaymentSource,
  TransactionStatus,
  TransactionType,
} from '../transactions/transactions.tables.js';

export const TYPE_LABELS: Record<TransactionType | 'refund_reversal', string> = {
  payment: 'Payment',
  deposit: 'Money added',
  refund: 'Refund',
  refund_reversal: 'Failed refund returned',
  settlement: 'Settlement',
  withdrawal: 'Withdrawal',
  transfer_in: 'Transfer received',
  transfer_out: 'Transfer sent',
  top_up: 'Airtime & data',
};

export const STATUS_LABELS: Record<TransactionStatus, string> = {
  pending: 'Pending',
  pending_approval: 'Waiting for approval',
  processing: 'Processing',
  success: 'Successful',
  refunded: 'Refunded',
  failed: 'Failed',
  reversed: 'Returned',
  cancelled: 'Cancelled',
};

export const SOURCE_LABELS: Record<PaymentSource, string> = {
  invoice: 'Invoice',
  link: 'Payment link',
  checkout: 'Quick charge',
  pos: 'Terminal',
  tap: 'Tap to Pay',
};

export const INVOICE_STATUS_LABELS: Record<InvoiceStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  overdue: 'Overdue',
  paid: 'Paid',
  cancelled: 'Cancelled',
};
