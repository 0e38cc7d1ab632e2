import type { Country, CurrencyCode } from '../../services/api';

/**
 * Returns the country of a new account in `currency`: the business's own if it uses that currency,
 * otherwise the only one that does. Returns '' if the user has to choose.
 */
export function suggestCountry(
  payoutCountries: Country[],
  businessCountry: string,
  currency: CurrencyCode,
): string {
  const codes = payoutCountries
    .filter((country) => country.currency === currency)
    .map(({ code }) => code);
  if (codes.includes(businessCountry)) return businessCountry;
  return codes.length === 1 ? (codes[0] ?? '') : '';
}
