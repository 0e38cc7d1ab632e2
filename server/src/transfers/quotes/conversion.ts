import Big from 'big.js';
import { CURRENCIES, type CurrencyCode } from '../../common/currencies.js';
import { formatMoney } from '../../portable/money-text.js';

/** @param rate Units of `to` that one unit of `from` buys. The result is rounded half up, once. */
export function convertAmount(
  amountMinor: number,
  rate: string,
  from: CurrencyCode,
  to: CurrencyCode,
): number {
  const exponent = CURRENCIES[to].decimalPlaces - CURRENCIES[from].decimalPlaces;
  return Number(
    new Big(amountMinor).times(rate).times(`1e${exponent}`).toFixed(0, Big.roundHalfUp),
  );
}

const RATE_DECIMAL_PLACES = 4;

/** Prices one unit of the stronger currency, for example `GH₵1 = ₦125.00`. */
export function describeRate(rate: string, from: CurrencyCode, to: CurrencyCode): string {
  const [base, counter, price] = new Big(rate).gte(1)
    ? [from, to, new Big(rate)]
    : [to, from, new Big(1).div(rate)];
  const scaledPrice = Number(price.times(`1e${RATE_DECIMAL_PLACES}`).toFixed(0, Big.roundHalfUp));
  const unitText = formatMoney(1, { ...CURRENCIES[base], decimalPlaces: 0 });
  const priceText = formatMoney(scaledPrice, {
    ...CURRENCIES[counter],
    decimalPlaces: RATE_DECIMAL_PLACES,
  });
  return `${unitText} = ${priceText.replace(/0{1,2}$/, '')}`;
}
