import { createSearchText } from '../portable/search-text.js';

/**
 * The headings of each field, without case, accents, spaces or punctuation, in order of preference.
 * They cover hand-made sheets and the exports of Google Contacts, Outlook and accounting tools.
 */
const HEADING_PATTERNS = {
  name: [
    /^(customer|client)?s?(full|display)?names?$/,
    /^(customer|client|nom|nomcomplet|nomduclient)$/,
    /^(contactname|contactperson|nameofcustomer|nameofclient)$/,
  ],
  firstName: [/^(customer|client|contact)?(first|given|fore)names?$/, /^(first|fname|prenom)$/],
  middleName: [/^(middle|additional|other)names?$/],
  lastName: [/^(customer|client|contact)?(last|family|sur)name$/, /^(last|lname|nomdefamille)$/],
  company: [/^(company|business|organi[sz]ation|entreprise)1?(name)?$/],
  email: [
    /^(customer|client|contact|primary|main|billing|adresse)?s?(e?mails?|courriel)(address(es)?|addr|id)?1?(value)?$/,
    /^(work|business|home|other)?email(address)?\d?(address|value)?$/,
  ],
  phone: [
    /^(customer|client|contact|primary|main|billing)?s?(tele)?(phones?|tel)(numbers?|no|num)?1?(value)?$/,
    /^(mobile|cell|gsm|whatsapp|portable)(phone)?(number|no|num)?$|^contact(number|no)$|^numerodetelephone$/,
    /^(work|business|home|other)?phone\d?(value)?$/,
  ],
  country: [
    /^(customer|client|billing|address1?|po)?(country|pays)(name|code|iso|(or)?region)?$/,
    /^(business|home|work)country(region)?$/,
  ],
} satisfies Record<string, RegExp[]>;

export type ImportField = keyof typeof HEADING_PATTERNS;

/** The indexes of each field's columns. A row's first non-empty cell among them is the value. */
export type ColumnIndexes = Record<ImportField, number[]>;

export function normalizeLabel(text: string): string {
  return createSearchText(text).replace(/[^a-z\d]/g, '');
}

export function matchHeadings(cells: string[]): ColumnIndexes {
  // A remark such as "(optional)" is not part of the heading.
  const labels = cells.map((cell) => normalizeLabel(cell.replace(/\([^()]*\)/g, '')));
  const findIndexes = (field: ImportField): number[] => [
    ...new Set(
      HEADING_PATTERNS[field].flatMap((pattern) =>
        labels.flatMap((label, index) => (pattern.test(label) ? [index] : [])),
      ),
    ),
  ];
  return {
    name: findIndexes('name'),
    firstName: findIndexes('firstName'),
    middleName: findIndexes('middleName'),
    lastName: findIndexes('lastName'),
    company: findIndexes('company'),
    email: findIndexes('email'),
    phone: findIndexes('phone'),
    country: findIndexes('country'),
  };
}

export function hasNameColumn({ name, firstName, lastName, company }: ColumnIndexes): boolean {
  return [name, firstName, lastName, company].some((indexes) => indexes.length > 0);
}
