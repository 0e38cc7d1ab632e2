import { describeDueDate, formatTaxRate, parseTaxRate } from './invoices';

test.each([
  ['7.5', 750],
  ['7,5', 750],
  [' 16 % ', 1600],
  ['7.555', undefined],
  ['VAT', undefined],
])('parses the tax rate "%s" as %s', (text, expected) => {
  expect(parseTaxRate(text)).toBe(expected);
});

test.each([
  [750, '7.5'],
  [1000, '10'],
  [10_000, '100'],
  [5, '0.05'],
])('formats %i basis points as %s', (basisPoints, expected) => {
  expect(formatTaxRate(basisPoints)).toBe(expected);
});

test.each([
  ['sent', '2027-01-11', 'due today'],
  ['sent', '2027-01-20', 'due in 9 days'],
  ['sent', '2028-03-01', 'due 1 Mar 2028'],
  ['overdue', '2027-01-05', '6 days late'],
  ['overdue', '2027-01-11', '1 day late'],
] as const)('on 11 January 2027, a %s invoice due %s is "%s"', (status, dueDate, expected) => {
  expect(describeDueDate({ status, dueDate }, '2027-01-11')).toBe(expected);
});
