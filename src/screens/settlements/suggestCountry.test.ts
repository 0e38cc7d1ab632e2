import type { Country } from '../../services/api';
import { suggestCountry } from './suggestCountry';

const COUNTRIES: Country[] = [
  { code: 'NG', name: 'Nigeria', currency: 'NGN' },
  { code: 'DE', name: 'Germany', currency: 'EUR' },
  { code: 'FR', name: 'France', currency: 'EUR' },
];

it('prefers the business’s own country', () => {
  expect(suggestCountry(COUNTRIES, 'FR', 'EUR')).toBe('FR');
});

it('suggests the only country of another currency', () => {
  expect(suggestCountry(COUNTRIES, 'FR', 'NGN')).toBe('NG');
});

it('leaves a choice between several countries to the user', () => {
  expect(suggestCountry(COUNTRIES, 'NG', 'EUR')).toBe('');
});
