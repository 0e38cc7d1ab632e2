import { describeItem } from './describeItem';

it.each([
  ['payment', 1000, 15, 985, '1000 less 15 fee'],
  ['refund', 400, -6, -394, 'Refund of 400 less 6 fee'],
  ['refund', 400, -6, -100, 'Refund of 400 less 6 fee and 294 from your balance'],
  ['refund', 10, 0, -10, 'Refund of 10'],
  ['refund_reversal', 400, -6, 394, 'Refund failed, so its money came back'],
] as const)(
  'describes a %s of %d with fee %d and net %d',
  (type, amountMinor, feeMinor, netMinor, expectedText) => {
    expect(describeItem({ type, amountMinor, feeMinor, netMinor }, String)).toBe(expectedText);
  },
);
