const DOMESTIC_NUMBER = /^\d{6,20}$/;
const IBAN = /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/;

/** Countries in which every account number has the same number of digits. */
const DIGIT_COUNTS: Partial<Record<string, number>> = { NG: 10, GB: 8, JP: 7 };

/** Drops whitespace, dashes and invisible format characters. Letters remain, for IBANs. */
export function normalizeAccountNumber(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();
}

/** Returns the message for a normalized number that no bank in `country` could have issued. */
export function findAccountNumberError(country: string, accountNumber: string): string | undefined {
  if (IBAN.test(accountNumber) && accountNumber.startsWith(country)) {
    return undefined;
  }
  const digitCount = DIGIT_COUNTS[country];
  const isDomestic = DOMESTIC_NUMBER.test(accountNumber);
  if (digitCount === undefined) {
    return isDomestic ? undefined : 'Enter an account number of 6 to 20 digits, or an IBAN.';
  }
  return isDomestic && accountNumber.length === digitCount
    ? undefined
    : `Enter the account number’s ${digitCount} digits.`;
}
