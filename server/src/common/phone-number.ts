import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { getCountryName } from './countries.js';
import { Problem } from './problem.js';

/** Returns `text` in E.164 form. A number without `+` is read as a number of `countryCode`. */
export function parsePhoneNumber(text: string, countryCode: string): string | undefined {
  const defaultCountry = isSupportedCountry(countryCode) ? countryCode : undefined;
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
  return phoneNumber?.isValid() ? phoneNumber.number : undefined;
}

/** Like {@link parsePhoneNumber}, but throws a validation problem at `field`. */
export function normalizePhoneNumber(text: string, countryCode: string, field = 'phone'): string {
  const phoneNumber = parsePhoneNumber(text, countryCode);
  if (!phoneNumber) {
    const countryName = getCountryName(countryCode);
    throw Problem.invalidField(field, `That isn’t a valid phone number for ${countryName}.`);
  }
  return phoneNumber;
}
