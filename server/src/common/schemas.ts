import { z } from 'zod';
import { MAX_AMOUNT_MINOR } from '../portable/money-text.js';
import { COUNTRIES } from './countries.js';
import { CURRENCY_CODES } from './currencies.js';

export const currencySchema = z
  .enum(CURRENCY_CODES, 'Choose a currency.')
  .meta({ id: 'CurrencyCode' });

export const countrySchema = z
  .string('Choose a country.')
  .refine((code) => COUNTRIES.some((country) => country.code === code), 'Choose a country.');

/** A positive amount in a request. */
export const amountSchema = z
  .int('Enter a valid amount.')
  .min(1, 'The amount must be more than zero.')
  .max(MAX_AMOUNT_MINOR, 'That amount is too large.');

/** A `Date` in services, serialized as an ISO 8601 string in responses. */
export const timestampSchema = z.codec(z.date(), z.iso.datetime(), {
  decode: (date) => date.toISOString(),
  encode: (text) => new Date(text),
});

export const localDateSchema = z.iso
  .date('Choose a date.')
  .refine((date) => date >= '2000' && date < '2100', 'Choose a date between 2000 and 2099.');

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone }).format();
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Choose a time zone.');

export const emailSchema = z
  .string('Enter an email address.')
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, 'Enter an email address like name@example.com.');

export const pinSchema = z.string('Enter your PIN.').regex(/^\d{4}$/, 'A PIN is 4 digits.');

/** Required single-line text. Line breaks and repeated spaces collapse to one space. */
export function createLineSchema(maxLength: number, requiredMessage: string): z.ZodString {
  return z
    .string(requiredMessage)
    .overwrite((text) => text.replace(/\s+/g, ' ').trim().normalize())
    .min(1, requiredMessage)
    .max(maxLength);
}

/** Makes a text field optional. A missing, null or blank value becomes null. */
export function allowBlank(
  schema: z.ZodType<string, string>,
): z.ZodType<string | null, string | null | undefined> {
  return z
    .string()
    .trim()
    .nullish()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}

export const searchSchema = z.string().trim().max(100).optional();
