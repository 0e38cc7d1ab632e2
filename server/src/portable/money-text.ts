// Modules in portable/ are also compiled into the phone app. They import nothing and use only
// language features that Hermes supports.

export interface CurrencyFormat {
  code: string;
  symbol: string;
  decimalPlaces: number;
}

/** Upper limit of one amount. Sums of 9,000 such amounts remain safe integers. */
export const MAX_AMOUNT_MINOR = 999_999_999_999;

export interface MoneyParts {
  sign: '' | '−';
  symbol: string;
  /** Grouped integer part, for example `1,250`. */
  integer: string;
  /** Decimal point and digits, for example `.50`. Empty for a zero-decimal currency. */
  fraction: string;
}

/** Returns an ungrouped decimal string, for example `-1250.50`, for inputs and CSV cells. */
export function formatDecimal(amountMinor: number, decimalPlaces: number): string {
  const digits = String(Math.abs(amountMinor)).padStart(decimalPlaces + 1, '0');
  const pointIndex = digits.length - decimalPlaces;
  const fraction = decimalPlaces > 0 ? `.${digits.slice(pointIndex)}` : '';
  return `${amountMinor < 0 ? '-' : ''}${digits.slice(0, pointIndex)}${fraction}`;
}

export function formatMoneyParts(amountMinor: number, currency: CurrencyFormat): MoneyParts {
  const decimal = formatDecimal(Math.abs(amountMinor), currency.decimalPlaces);
  const [integer = '', fraction] = decimal.split('.');
  const isAlphabeticSymbol = /[A-Za-z]$/.test(currency.symbol);
  return {
    sign: amountMinor < 0 ? '−' : '',
    symbol: isAlphabeticSymbol ? `${currency.symbol}\u00a0` : currency.symbol,
    integer: integer.replace(/\B(?=(\d{3})+$)/g, ','),
    fraction: fraction === undefined ? '' : `.${fraction}`,
  };
}

export function formatMoney(amountMinor: number, currency: CurrencyFormat): string {
  const { sign, symbol, integer, fraction } = formatMoneyParts(amountMinor, currency);
  return `${sign}${symbol}${integer}${fraction}`;
}

export type ParsedAmount =
  { isValid: true; amountMinor: number } | { isValid: false; message: string };

/** Accepted notations in priority order. Group 1 is the integer part, group 2 the fraction. */
const AMOUNT_NOTATIONS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,250.50 and 1,250
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/, // 1 250,50
  /^(\d*)(?:[.,](\d*))?$/, // 1250.50 and 249,50
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.250,50 and 1.250.000
];

function stripCurrency(text: string, currency: CurrencyFormat): string {
  return text
    .toUpperCase()
    .replace(currency.code, '')
    .replace(currency.symbol.toUpperCase(), '')
    .replace(/[\s'’]+/g, ' ')
    .trim();
}

/**
 * Converts typed or pasted text to minor units. Zero is valid; callers that need a positive
 * amount check it. `1.250` is rejected for excess decimals instead of being read as 1,250.
 */
export function parseAmount(text: string, currency: CurrencyFormat): ParsedAmount {
  const { code, decimalPlaces } = currency;
  const numberText = stripCurrency(text, currency);
  if (numberText === '') {
    return { isValid: false, message: 'Enter an amount.' };
  }
  if (/^[-−]/.test(numberText)) {
    return { isValid: false, message: 'The amount can’t be negative.' };
  }
  const match = AMOUNT_NOTATIONS.map((notation) => notation.exec(numberText)).find(Boolean);
  if (!match || !/\d/.test(numberText)) {
    const example = decimalPlaces > 0 ? '1,250.50' : '1,250';
    return { isValid: false, message: `Enter an amount in ${code}, like ${example}.` };
  }
  const [, integer = '', fraction = ''] = match;
  if (fraction.length > 2 || /[1-9]/.test(fraction.slice(decimalPlaces))) {
    const limit = decimalPlaces > 0 ? `at most ${decimalPlaces} decimals` : 'no decimals';
    return { isValid: false, message: `${code} amounts have ${limit}.` };
  }
  const minorDigits = fraction.padEnd(decimalPlaces, '0').slice(0, decimalPlaces);
  const amountMinor = Number(integer.replace(/\D/g, '') + minorDigits);
  if (amountMinor > MAX_AMOUNT_MINOR) {
    return {
      isValid: false,
      message: `The most you can enter is ${formatMoney(MAX_AMOUNT_MINOR, currency)}.`,
    };
  }
  return { isValid: true, amountMinor };
}
