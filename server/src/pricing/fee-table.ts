import type { CurrencyCode } from '../common/currencies.js';

export const FEE_PRODUCTS = [
  'online_payment',
  'in_person_payment',
  'local_transfer',
  'international_transfer',
] as const;
export type FeeProduct = (typeof FEE_PRODUCTS)[number];

interface FeeTier {
  /** Inclusive. */
  upToMinor: number;
  feeMinor: number;
}

/** The first matching tier applies. Above the last tier, the fee is rate plus flat, up to the cap. */
interface FeeRule {
  tiers?: FeeTier[];
  basisPoints?: number;
  flatMinor?: number;
  capMinor?: number;
}

const STANDARD_FEES = {
  online_payment: { basisPoints: 150 },
  in_person_payment: { basisPoints: 100 },
  international_transfer: { basisPoints: 100 },
};

/** The published fees. Transfers between businesses, deposits, withdrawals and airtime are free. */
export const FEE_TABLE: Record<CurrencyCode, Record<FeeProduct, FeeRule>> = {
  NGN: {
    ...STANDARD_FEES,
    online_payment: { basisPoints: 150, capMinor: 500_000 },
    in_person_payment: { basisPoints: 50, capMinor: 100_000 },
    local_transfer: {
      tiers: [
        { upToMinor: 500_000, feeMinor: 1_000 },
        { upToMinor: 5_000_000, feeMinor: 2_500 },
      ],
      flatMinor: 5_000,
    },
  },
  GHS: { ...STANDARD_FEES, local_transfer: { flatMinor: 500 } },
  KES: { ...STANDARD_FEES, local_transfer: { flatMinor: 5_000 } },
  ZAR: {
    ...STANDARD_FEES,
    online_payment: { basisPoints: 250, flatMinor: 100 },
    local_transfer: { flatMinor: 300 },
  },
  UGX: { ...STANDARD_FEES, local_transfer: { flatMinor: 2_000 } },
  TZS: { ...STANDARD_FEES, local_transfer: { flatMinor: 150_000 } },
  RWF: { ...STANDARD_FEES, local_transfer: { flatMinor: 500 } },
  XOF: { ...STANDARD_FEES, local_transfer: { flatMinor: 500 } },
  XAF: { ...STANDARD_FEES, local_transfer: { flatMinor: 500 } },
  EGP: { ...STANDARD_FEES, local_transfer: { flatMinor: 2_000 } },
  USD: { ...STANDARD_FEES, local_transfer: { flatMinor: 100 } },
  EUR: { ...STANDARD_FEES, local_transfer: { flatMinor: 50 } },
  GBP: { ...STANDARD_FEES, local_transfer: { flatMinor: 50 } },
  CAD: { ...STANDARD_FEES, local_transfer: { flatMinor: 100 } },
  JPY: { ...STANDARD_FEES, local_transfer: { flatMinor: 150 } },
};
