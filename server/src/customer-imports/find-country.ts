import isoCountries from 'i18n-iso-countries';
import { COUNTRIES } from '../common/countries.js';
import { normalizeLabel } from './headings.js';

const NAME_LANGUAGES = ['en', 'fr'];

const INFORMAL_NAMES: Record<string, string[]> = {
  CD: ['DRC', 'DR Congo'],
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland'],
  ZA: ['RSA'],
};

const COUNTRY_LABELS = COUNTRIES.map(({ code, name }) => {
  const names = [
    code,
    name,
    isoCountries.alpha2ToAlpha3(code),
    ...NAME_LANGUAGES.flatMap((language) =>
      isoCountries.getName(code, language, { select: 'all' }),
    ),
    ...(INFORMAL_NAMES[code] ?? []),
  ];
  return { code, labels: new Set(names.flatMap((text) => (text ? normalizeLabel(text) : []))) };
});

/** Returns the ISO 3166 code for a country's name or code, unless `text` fits none or several. */
export function findCountryCode(text: string): string | undefined {
  const label = normalizeLabel(text);
  const matches = COUNTRY_LABELS.filter(({ labels }) => labels.has(label));
  return matches.length === 1 ? matches[0]?.code : undefined;
}
