import type {
  PaymentMethod,
  PaymentSource,
  TransactionStatus,
  TransactionType,
} from '../services/api';
import type { Tone } from '../theme';
import type { IconName } from '../types/icons';

export interface Appearance {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const TRANSACTION_TYPES: Record<TransactionType, Appearance> = {
  payment: { label: 'Payment', icon: 'south-west', tone: 'brand' },
  deposit: { label: 'Money added', icon: 'add-card', tone: 'brand' },
  refund: { label: 'Refund', icon: 'undo', tone: 'warning' },
  settlement: { label: 'Settlement', icon: 'account-balance', tone: 'neutral' },
  withdrawal: { label: 'Withdrawal', icon: 'account-balance', tone: 'info' },
  transfer_in: { label: 'Transfer received', icon: 'south-west', tone: 'info' },
  transfer_out: { label: 'Transfer', icon: 'send', tone: 'info' },
  top_up: { label: 'Airtime & data', icon: 'signal-cellular-alt', tone: 'warning' },
};

export const PAYMENT_SOURCES: Record<PaymentSource, Appearance> = {
  invoice: { label: 'Invoices', icon: 'receipt-long', tone: 'brand' },
  link: { label: 'Payment links', icon: 'link', tone: 'info' },
  checkout: { label: 'Quick charges', icon: 'qr-code-2', tone: 'purple' },
  pos: { label: 'Terminals', icon: 'point-of-sale', tone: 'brand' },
  tap: { label: 'Tap to Pay', icon: 'contactless', tone: 'purple' },
};

export const TRANSACTION_STATUSES: Record<TransactionStatus, Appearance> = {
  success: { label: 'Successful', icon: 'check', tone: 'brand' },
  pending: { label: 'Pending', icon: 'schedule', tone: 'warning' },
  processing: { label: 'Processing', icon: 'schedule', tone: 'warning' },
  pending_approval: { label: 'To approve', icon: 'how-to-reg', tone: 'warning' },
  refunded: { label: 'Refunded', icon: 'undo', tone: 'info' },
  failed: { label: 'Failed', icon: 'close', tone: 'danger' },
  reversed: { label: 'Returned', icon: 'undo', tone: 'danger' },
  cancelled: { label: 'Cancelled', icon: 'block', tone: 'neutral' },
};

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  card: 'Card',
  bank_transfer: 'Bank transfer',
  mobile_money: 'Mobile money',
  ussd: 'USSD',
};
