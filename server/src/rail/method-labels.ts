import type { PaymentMethod } from './payment-rail.js';

export const METHOD_LABELS: Record<PaymentMethod, string> = {
  card: 'Card',
  bank_transfer: 'Bank transfer',
  mobile_money: 'Mobile money',
  ussd: 'USSD',
};
