import { formatAmount, type CurrencyCode } from '../common/currencies.js';
import { applyBasisPoints } from '../portable/money-math.js';
import { FEE_TABLE, type FeeProduct } from './fee-table.js';

export function calculateFee(
  product: FeeProduct,
  amountMinor: number,
  currency: CurrencyCode,
): number {
  const {
    tiers = [],
    basisPoints = 0,
    flatMinor = 0,
    capMinor = Infinity,
  } = FEE_TABLE[currency][product];
  const tier = tiers.find(({ upToMinor }) => amountMinor <= upToMinor);
  return (
    tier?.feeMinor ?? Math.min(applyBasisPoints(amountMinor, basisPoints) + flatMinor, capMinor)
  );
}

/** Describes a rule for users, one line for each tier, for example `1.5%, at most ₦5,000.00`. */
export function describeFee(product: FeeProduct, currency: CurrencyCode): string[] {
  const { tiers = [], basisPoints, flatMinor, capMinor } = FEE_TABLE[currency][product];
  const format = (amountMinor: number): string => formatAmount(amountMinor, currency);
  const price = [basisPoints && `${basisPoints / 100}%`, flatMinor && format(flatMinor)]
    .filter(Boolean)
    .join(' + ');
  const cap = capMinor ? `, at most ${format(capMinor)}` : '';
  const lastTier = tiers.at(-1);
  return [
    ...tiers.map((tier) => `${format(tier.feeMinor)} for up to ${format(tier.upToMinor)}`),
    `${price}${cap}${lastTier ? ` for over ${format(lastTier.upToMinor)}` : ''}`,
  ];
}
