import { prorateAmount } from '../portable/money-math.js';
import type { RefundTotals } from './refund-queries.js';

/**
 * Returns the part of the payment's fee that a refund of `amountMinor` gives back. Rounding the
 * cumulative amount makes the parts sum to the fee. The bounds apply only after an earlier refund
 * has failed and left the others' rounding uneven.
 */
export function calculateReturnedFee(
  payment: { amountMinor: number; feeMinor: number },
  earlierRefunds: RefundTotals,
  amountMinor: number,
): number {
  const cumulativeMinor = earlierRefunds.amountMinor + amountMinor;
  const cumulativeFeeMinor = prorateAmount(payment.feeMinor, cumulativeMinor, payment.amountMinor);
  return Math.min(Math.max(cumulativeFeeMinor - earlierRefunds.returnedFeeMinor, 0), amountMinor);
}
