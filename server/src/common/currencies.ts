import { formatMoney, type CurrencyFormat } from '../portable/money-text.js';

export const CURRENCY_CODES = [
  'NGN',
  'GHS',
  'KES',
  'ZAR',
  'UGX',
  'TZS',
  'RWF',
  'XOF',
  'XAF',
  'EGP',
  'USD',
  'EUR',
  'GBP',
  'CAD',
  'JPY',
] as const;
export type CurrencyCode = (typeof CURRENCY_CODES)[number];

export interface Currency extends CurrencyFormat {
  code: CurrencyCode;
  name: string;
}

export const CURRENCIES: Record<CurrencyCode, Currency> = {
  NGN: { code: 'NGN', name: 'Nigerian naira', symbol: '₦', decimalPlaces: 2 },
  GHS: { code: 'GHS', name: 'Ghanaian cedi', symbol: 'GH₵', decimalPlaces: 2 },
  KES: { code: 'KES', name: 'Kenyan shilling', symbol: 'KSh', decimalPlaces: 2 },
  ZAR: { code: 'ZAR', name: 'South African rand', symbol: 'R', decimalPlaces: 2 },
  UGX: { code: 'UGX', name: 'Ugandan shilling', symbol: 'USh', decimalPlaces: 0 },
  TZS: { code: 'TZS', name: 'Tanzanian shilling', symbol: 'TSh', decimalPlaces: 2 },
  RWF: { code: 'RWF', name: 'Rwandan franc', symbol: 'RWF', decimalPlaces: 0 },
  XOF: { code: 'XOF', name: 'West African CFA franc', symbol: 'CFA', decimalPlaces: 0 },
  XAF: { code: 'XAF', name: 'Central African CFA franc', symbol: 'FCFA', decimalPlaces: 0 },
  EGP: { code: 'EGP', name: 'Egyptian pound', symbol: 'E£', decimalPlaces: 2 },
  USD: { code: 'USD', name: 'US dollar', symbol: '$', decimalPlaces: 2 },
  EUR: { code: 'EUR', name: 'Euro', symbol: '€', decimalPlaces: 2 },
  GBP: { code: 'GBP', name: 'Pound sterling', symbol: '£', decimalPlaces: 2 },
  CAD: { code: 'CAD', name: 'Canadian dollar', symbol: 'CA$', decimalPlaces: 2 },
  JPY: { code: 'JPY', name: 'Japanese yen', symbol: '¥', decimalPlaces: 0 },
};

export function formatAmount(amountMinor: number, currency: CurrencyCode): string {
  return formatMoney(amountMinor, CURRENCIES[currency]);
}
