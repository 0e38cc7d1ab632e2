import type { CurrencyCode } from '../../src/common/currencies.js';

export interface SampleCustomer {
  name: string;
  email: string;
  phone?: string;
  country: string;
  currency: CurrencyCode;
}

export const CUSTOMERS: SampleCustomer[] = [
  {
    name: 'Bello Interiors',
    email: 'accounts@bello.example',
    phone: '0803 555 0141',
    country: 'NG',
    currency: 'NGN',
  },
  { name: 'Lagoon Hotel', email: 'payables@lagoon.example', country: 'NG', currency: 'NGN' },
  { name: 'Mwangi & Co', email: 'wanjiru@mwangi.example', country: 'KE', currency: 'USD' },
  {
    name: 'Zainab Events',
    email: 'zainab@events.example',
    phone: '0802 555 0177',
    country: 'NG',
    currency: 'NGN',
  },
  { name: 'Adéọlá Bridal', email: 'studio@adeola.example', country: 'NG', currency: 'NGN' },
  { name: 'Atelier Weber', email: 'einkauf@weber.example', country: 'DE', currency: 'EUR' },
  { name: 'Greenfield School', email: 'bursar@greenfield.example', country: 'NG', currency: 'NGN' },
];

/** Unit prices in minor units of NGN, and of USD or EUR. */
export const PRODUCTS = [
  { description: 'Adire curtain fabric', localPriceMinor: 1_250_000, exportPriceMinor: 2_400 },
  { description: 'Aso-oke, hand-woven set', localPriceMinor: 4_500_000, exportPriceMinor: 8_500 },
  { description: 'Ankara cotton, 6 yards', localPriceMinor: 950_000, exportPriceMinor: 1_800 },
  { description: 'Embroidered table linen', localPriceMinor: 1_800_000, exportPriceMinor: 3_200 },
];

export const LINK_PAYERS = [
  'Hannah Weber',
  'Lucas Moreau',
  'Efua Mensah',
  'Sofia Rossi',
  'Daniel Obi',
];

export const CARD_LABELS = [
  'Visa •••• 4821',
  'Verve •••• 0194',
  'Mastercard •••• 7703',
  'Verve •••• 5560',
];

/** Cycles through `values`, which keeps the seed deterministic. */
export function pickValue<Value>(values: readonly Value[], index: number): Value {
  const value = values[index % values.length];
  if (value === undefined) {
    throw new Error('values must not be empty');
  }
  return value;
}
