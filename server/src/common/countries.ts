import isoCountries from 'i18n-iso-countries';
import { CURRENCY_CODES, type CurrencyCode } from './currencies.js';

export interface Country {
  code: string;
  name: string;
  /** The supported currency that sign-up suggests. */
  currency: CurrencyCode;
}

const COUNTRY_CODES_BY_CURRENCY: Partial<Record<CurrencyCode, string>> = {
  NGN: 'NG',
  GHS: 'GH',
  KES: 'KE',
  ZAR: 'ZA',
  UGX: 'UG',
  TZS: 'TZ',
  RWF: 'RW',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XAF: 'CF CG CM GA GQ TD',
  EGP: 'EG',
  EUR: 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA XK',
  GBP: 'GB GG IM JE',
  CAD: 'CA',
  JPY: 'JP',
};

const regionNames = new Intl.DisplayNames('en', { type: 'region' });

export function getCountryName(countryCode: string): string {
  return regionNames.of(countryCode) ?? countryCode;
}

export function getCountryCurrency(countryCode: string): CurrencyCode {
  const isUsedInCountry = (currency: CurrencyCode): boolean =>
    COUNTRY_CODES_BY_CURRENCY[currency]?.split(' ').includes(countryCode) ?? false;
  return CURRENCY_CODES.find(isUsedInCountry) ?? 'USD';
}

export const COUNTRIES: Country[] = Object.keys(isoCountries.getAlpha2Codes())
  .map((code) => ({ code, name: getCountryName(code), currency: getCountryCurrency(code) }))
  .sort((first, second) => first.name.localeCompare(second.name, 'en'));
