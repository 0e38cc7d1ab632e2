import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { getCountryName } from '../common/countries.js';
import { parsePhoneNumber } from '../common/phone-number.js';
import {
  customerInputSchema,
  MAX_NAME_LENGTH,
  type CustomerInput,
} from '../customers/customers.schemas.js';
import { findCountryCode } from './find-country.js';
import type { ImportField } from './headings.js';
import type { Sheet } from './read-sheet.js';

const MAX_CELL_LENGTH = 1000;
const MAX_QUOTED_LENGTH = 60;

const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]|(?!\s)\p{Cc}/gu;
/** `'+234…` is how an export escapes a formula, and `="0803…"` is how one keeps a leading zero. */
const TEXT_ESCAPE = /^'(?=[=+\-@＝＋－＠]|0\d)|^="(.*)"$/;
/** The parser keeps the quotes of a field that has spaces after its closing quote. */
const PADDED_QUOTES = /^"([^"]*)" +$/;
const BLANK_PLACEHOLDER = /^(n\/a|n\.a\.?|none|null|nil|unknown|[-–—.]+)$/i;
const FORMULA_ERROR = /^#(N\/A|NAME\?|[A-Z/0]+!)$/;
const LOST_LETTER = /\ufffd|\?\p{L}/u;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+?\d+$/i;
const SUMMARY_LINE =
  /^(#|(grand |sub)?totals?\b|(generated|exported|printed)\b|\d+ (customers|rows|records)\b|[^\p{L}\p{N}]+$)/iu;
/** Google Contacts joins several values of one field with this separator. */
const VALUE_SEPARATOR = ':::';

type RowReading = { customer: CustomerInput } | { name: string; reason: string };

class RowError extends Error {}

function quoteCell(text: string): string {
  const characters = Array.from(text.slice(0, 2 * MAX_QUOTED_LENGTH));
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTED_LENGTH).join('')}${ellipsis}”`;
}

function cleanCell(cell = ''): string {
  return cell
    .slice(0, MAX_CELL_LENGTH)
    .replace(PADDED_QUOTES, '$1')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(TEXT_ESCAPE, '$1');
}

function listValues(sheet: Sheet, cells: string[], field: ImportField): string[] {
  return sheet.columnIndexes[field].map((index) => cleanCell(cells[index])).filter(Boolean);
}

function getOptionalValue(sheet: Sheet, cells: string[], field: ImportField): string {
  const value = listValues(sheet, cells, field).find((text) => !BLANK_PLACEHOLDER.test(text));
  return value?.split(VALUE_SEPARATOR)[0]?.trim() ?? '';
}

/** Prefers the name column, then the parts of a person's name, then the company. */
function getName(sheet: Sheet, cells: string[]): string {
  const [name = ''] = listValues(sheet, cells, 'name');
  const [firstName, middleName, lastName = '', company = ''] = (
    ['firstName', 'middleName', 'lastName', 'company'] as const
  ).map((field) => getOptionalValue(sheet, cells, field));
  const joinParts = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(' ');
  // In "Name, Surname" and "Prénom, Nom", the name column holds only the other part.
  if (name && lastName && sheet.columnIndexes.firstName.length === 0 && !name.includes(lastName)) {
    return joinParts(name, middleName, lastName);
  }
  if (name && firstName && sheet.columnIndexes.lastName.length === 0 && !name.includes(firstName)) {
    return joinParts(firstName, middleName, name);
  }
  return name || joinParts(firstName, middleName, lastName) || company;
}

function assertAligned(
  { headings, delimiter, columnIndexes }: Sheet,
  cells: string[],
  name: string,
): void {
  if (cells.slice(headings.length).some((cell) => cell.trim())) {
    throw new RowError(
      `It has more cells than there are headings. Put quotation marks around text that contains “${delimiter}”.`,
    );
  }
  const containsWholeRow = (cell: string): boolean =>
    /[\r\n]/.test(cell.trim()) && cell.split(delimiter, headings.length).length === headings.length;
  if (columnIndexes.name.some((index) => containsWholeRow(cells[index] ?? ''))) {
    throw new RowError(
      'A stray quotation mark (") has joined it with the rows below. Remove the mark.',
    );
  }
  if (cells.every((cell, index) => cleanCell(cell) === cleanCell(headings[index]))) {
    throw new RowError('It repeats the headings.');
  }
  const hasOnlyName = cells.filter((cell) => cell.trim()).length === 1;
  if (hasOnlyName && /@\S+\.|\d{7}/.test(name)) {
    throw new RowError('Its details are all in one cell. Put each under its own heading.');
  }
  if (hasOnlyName && SUMMARY_LINE.test(name)) {
    throw new RowError(
      'It looks like a total or a note. If it’s a customer, add an email, phone or country.',
    );
  }
}

function parseName(name: string): string {
  if (!name || FORMULA_ERROR.test(name)) {
    throw new RowError('The name is missing.');
  }
  if (LOST_LETTER.test(name)) {
    throw new RowError(
      'Letters in the name were lost when the file was saved. Save the original as “CSV UTF-8”.',
    );
  }
  const result = customerInputSchema.shape.name.safeParse(name);
  if (!result.success) {
    throw new RowError(`The name is longer than ${MAX_NAME_LENGTH} characters.`);
  }
  return result.data;
}

/** Also accepts `Ada Obi <ada@example.com>` and `mailto:ada@example.com`. */
function parseEmail(text: string): string | null {
  const result = customerInputSchema.shape.email.safeParse(
    text.replace(/^[^<]*<([^<>]*)>$|^mailto:/i, '$1'),
  );
  if (!result.success) {
    throw new RowError(`${quoteCell(text)} isn’t one valid email address.`);
  }
  return result.data;
}

function parseCountry(text: string): string {
  const countryCode = findCountryCode(text);
  if (!countryCode) {
    throw new RowError(
      `We can’t tell which country ${quoteCell(text)} is. Use its full name or a code such as GH.`,
    );
  }
  return countryCode;
}

/** A national number is valid without its leading zero, which spreadsheets remove. */
function parsePhone(text: string, countryCode: string): string {
  if (SCIENTIFIC_NOTATION.test(text)) {
    throw new RowError(
      `The spreadsheet shortened the phone number to ${quoteCell(text)}. Format the column as Text and enter it again.`,
    );
  }
  const phone = parsePhoneNumber(
    text.replace(/^(\d+)[.,]0+$/, '$1').replace(/^00(?=[1-9])/, '+'),
    countryCode,
  );
  if (!phone) {
    throw new RowError(
      `${quoteCell(text)} isn’t a valid phone number for ${getCountryName(countryCode)}. Start a foreign number with + and its country code.`,
    );
  }
  return phone;
}

function findPhoneCountry(phone: string | null): string | undefined {
  const region = phone && parsePhoneNumberFromString(phone)?.country;
  // Some telephone regions, such as Ascension Island, are not ISO 3166 countries.
  return region ? findCountryCode(region) : undefined;
}

/** A row without a country takes its phone number's country, or else `defaultCountry`. */
export function readCustomer(sheet: Sheet, cells: string[], defaultCountry: string): RowReading {
  const nameText = getName(sheet, cells);
  try {
    assertAligned(sheet, cells, nameText);
    const name = parseName(nameText);
    const email = parseEmail(getOptionalValue(sheet, cells, 'email'));
    const countryText = getOptionalValue(sheet, cells, 'country');
    const statedCountry = countryText ? parseCountry(countryText) : undefined;
    const phoneText = getOptionalValue(sheet, cells, 'phone');
    const phone = phoneText ? parsePhone(phoneText, statedCountry ?? defaultCountry) : null;
    const country = statedCountry ?? findPhoneCountry(phone) ?? defaultCountry;
    return { customer: { name, email, phone, country } };
  } catch (error) {
    if (!(error instanceof RowError)) {
      throw error;
    }
    return { name: nameText.slice(0, MAX_NAME_LENGTH).toWellFormed(), reason: error.message };
  }
}
