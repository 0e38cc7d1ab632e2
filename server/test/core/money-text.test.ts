import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CURRENCIES } from '../../src/common/currencies.js';
import {
  formatDecimal,
  formatMoney,
  MAX_AMOUNT_MINOR,
  parseAmount,
} from '../../src/portable/money-text.js';

const { NGN, RWF, KES } = CURRENCIES;

describe('parseAmount', () => {
  it.each([
    ['1024.35', 102435],
    ['10.', 1000],
    ['.5', 50],
    ['249,50', 24950],
    ['1 250,50', 125050],
    ['1\u202f250,50', 125050],
    ['₦1,250.50', 125050],
    ['ngn 1,250', 125000],
    ['1.250,50', 125050],
    ['1.250.000', 125000000],
  ])('reads %s as %i minor units', (text, amountMinor) => {
    expect(parseAmount(text, NGN)).toEqual({ isValid: true, amountMinor });
  });

  it.each([
    ['', 'Enter an amount.'],
    ['1,2,3', 'Enter an amount in NGN, like 1,250.50.'],
    ['1e5', 'Enter an amount in NGN, like 1,250.50.'],
    ['$20', 'Enter an amount in NGN, like 1,250.50.'],
    ['-5', 'The amount can’t be negative.'],
    ['1.250', 'NGN amounts have at most 2 decimals.'],
    ['10000000000', 'The most you can enter is ₦9,999,999,999.99.'],
  ])('rejects "%s" with its cause', (text, message) => {
    expect(parseAmount(text, NGN)).toEqual({ isValid: false, message });
  });

  it('rejects decimals in a zero-decimal currency', () => {
    expect(parseAmount('4175.50', RWF)).toEqual({
      isValid: false,
      message: 'RWF amounts have no decimals.',
    });
  });

  it('reads back every formatted amount', () => {
    const amounts = fc.integer({ min: 0, max: MAX_AMOUNT_MINOR });
    const currencies = fc.constantFrom(...Object.values(CURRENCIES));

    fc.assert(
      fc.property(amounts, currencies, (amountMinor, currency) => {
        expect(parseAmount(formatMoney(amountMinor, currency), currency)).toEqual({
          isValid: true,
          amountMinor,
        });
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('formatMoney', () => {
  it.each([
    [99999999999, NGN, '₦999,999,999.99'],
    [-5, NGN, '−₦0.05'],
    [14780, RWF, 'RWF\u00a014,780'],
    [100, KES, 'KSh\u00a01.00'],
  ])('formats %i', (amountMinor, currency, expectedText) => {
    expect(formatMoney(amountMinor, currency)).toBe(expectedText);
  });
});

it('formats a negative decimal with an ASCII minus sign', () => {
  expect(formatDecimal(-15000, 2)).toBe('-150.00');
});
