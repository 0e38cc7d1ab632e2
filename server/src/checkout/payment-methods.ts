import type { PaymentMethod } from '../rail/payment-rail.js';

export const METHOD_OPTIONS: Record<PaymentMethod, { label: string; icon: string }> = {
  card: { label: 'Card', icon: 'credit-card' },
  bank_transfer: { label: 'Bank transfer', icon: 'account-balance' },
  mobile_money: { label: 'Mobile money', icon: 'smartphone' },
  ussd: { label: 'USSD', icon: 'dialpad' },
};
