import isoCountries from 'i18n-iso-countries';
import { COUNTRIES } from '../common/countries.js';
import { normalizeLabel } from './headings.js';

const NAME_LANGUAGES = ['en', 'fr'];

const INFORMAL_NAMES: Record<string, string[]> = {
  CD: ['DRC', 'DR Congo'],
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland'],
  ZA: ['RSA'],
};

function indexCountryCodes(): Map<string, Set<string>> {
  const codesByLabel = new Map<string, Set<string>>();
  for (const { code, name } of COUNTRIES) {
    const names = [
      code,
      name,
      isoCountries.alpha2ToAlpha3(code) ?? code,
      ...NAME_LANGUAGES.flatMap(
        (language) => isoCountries.getName(code, language, { select: 'all' }) ?? [],
      ),
      ...(INFORMAL_NAMES[code] ?? []),
    ];
    for (const label of names.map(normalizeLabel)) {
      codesByLabel.set(label, new Set(codesByLabel.get(label)).add(code));
    }
  }
  return codesByLabel;
}

const CODES_BY_LABEL = indexCountryCodes();

/** Returns the ISO 3166 code for a country's name or code, unless `text` fits none or several. */
export function findCountryCode(text: string): string | undefined {
  const [code, otherCode] = CODES_BY_LABEL.get(normalizeLabel(text)) ?? [];
  return otherCode ? undefined : code;
}
