import { eq, inArray, like, sql, type SQL } from 'drizzle-orm';
import { CURRENCIES, type CurrencyCode } from '../common/currencies.js';
import { matchWords } from '../database/search.js';
import { parseAmount } from '../portable/money-text.js';
import { transactions } from './transactions.tables.js';

/** A whole reference, with or without its prefix and separators. */
const WHOLE_REFERENCE_PATTERN = /^(?:TW[- ]?)?([0-9A-Z]{5})[- ]?([0-9A-Z]{5})$/;
const REFERENCE_START_PATTERN = /^TW-[0-9A-Z-]+$/;

function matchReference(search: string): SQL[] {
  const reference = search.toUpperCase().replace(WHOLE_REFERENCE_PATTERN, 'TW-$1-$2');
  return REFERENCE_START_PATTERN.test(reference)
    ? [like(transactions.reference, `${reference}%`)]
    : [];
}

/** `1,250` is 125000 minor units in NGN and 1250 in UGX, so it gives one condition for each. */
function matchAmount(search: string): SQL[] {
  const currenciesByAmount = new Map<number, CurrencyCode[]>();
  for (const currency of Object.values(CURRENCIES)) {
    const amount = parseAmount(search.replace(/^[-−+]/, ''), currency);
    if (amount.isValid) {
      const codes = currenciesByAmount.get(amount.amountMinor) ?? [];
      currenciesByAmount.set(amount.amountMinor, [...codes, currency.code]);
    }
  }
  return [...currenciesByAmount].map(
    ([amountMinor, codes]) =>
      sql`${eq(transactions.amountMinor, amountMinor)} and ${inArray(transactions.currency, codes)}`,
  );
}

/** Returns one indexed condition for each way to read `search`. A row needs to match only one. */
export function listSearchConditions(search: string): SQL[] {
  const amountConditions = matchAmount(search);
  // Digits alone can also be an invoice number or the end of a card number.
  const isOnlyAmount = amountConditions.length > 0 && /[.,]/.test(search);
  const textCondition = isOnlyAmount ? undefined : matchWords(transactions.searchText, search);
  return [
    ...matchReference(search),
    ...amountConditions,
    ...(textCondition ? [textCondition] : []),
  ];
}
