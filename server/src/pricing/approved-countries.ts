import { TOP_UP_CATALOGUE } from './top-up-catalogue.js';

/** Destinations of bank transfers and settlements. Each is paid in `getCountryCurrency(country)`. */
export const PAYOUT_COUNTRIES: readonly string[] = [
  'NG',
  'GH',
  'KE',
  'ZA',
  'UG',
  'TZ',
  'RW',
  'CI',
  'SN',
  'CM',
  'EG',
  'US',
  'GB',
  'CA',
  'JP',
  'DE',
  'FR',
  'IE',
  'NL',
  'ES',
  'IT',
];

export const TERMINAL_COUNTRIES: readonly string[] = ['NG', 'GH', 'KE', 'ZA'];

export const AIRTIME_COUNTRIES: readonly string[] = TOP_UP_CATALOGUE.map(({ code }) => code);
