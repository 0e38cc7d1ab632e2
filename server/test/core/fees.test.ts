import Big from 'big.js';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { applyBasisPoints } from '../../src/portable/money-math.js';
import { MAX_AMOUNT_MINOR } from '../../src/portable/money-text.js';
import { calculateFee, describeFee } from '../../src/pricing/fees.js';

it('rounds basis points half up, as decimal arithmetic does', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
      fc.nat(10_000),
      (amountMinor, basisPoints) => {
        const expectedMinor = new Big(amountMinor)
          .times(basisPoints)
          .div(10_000)
          .round(0, Big.roundHalfUp);

        expect(applyBasisPoints(amountMinor, basisPoints)).toBe(expectedMinor.toNumber());
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

it('charges a percentage', () => {
  expect(calculateFee('online_payment', 18_275_000, 'NGN')).toBe(274_125);
});

it('adds the flat part to the percentage', () => {
  expect(calculateFee('online_payment', 10_000, 'ZAR')).toBe(350);
});

it('stops at the cap', () => {
  expect(calculateFee('online_payment', 900_000_000, 'NGN')).toBe(500_000);
});

it.each([
  [500_000, 1_000],
  [500_001, 2_500],
  [5_000_001, 5_000],
])('charges the tier of a %i transfer', (amountMinor, expectedFeeMinor) => {
  expect(calculateFee('local_transfer', amountMinor, 'NGN')).toBe(expectedFeeMinor);
});

it('describes each tier on its own line', () => {
  expect(describeFee('local_transfer', 'NGN')).toEqual([
    '₦10.00 for up to ₦5,000.00',
    '₦25.00 for up to ₦50,000.00',
    '₦50.00 for over ₦50,000.00',
  ]);
});
