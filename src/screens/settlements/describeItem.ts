import type { SettlementItem } from '../../services/api';

/** Explains how an item's amount became its contribution to the payout. */
export function describeItem(
  {
    type,
    amountMinor,
    feeMinor,
    netMinor,
  }: Pick<SettlementItem, 'type' | 'amountMinor' | 'feeMinor' | 'netMinor'>,
  format: (amountMinor: number) => string,
): string {
  if (type === 'payment') return `${format(amountMinor)} less ${format(feeMinor)} fee`;
  if (type === 'refund_reversal') return 'Refund failed, so its money came back';
  // A refund's `feeMinor` and `netMinor` are negative.
  const fromAvailableMinor = amountMinor + feeMinor + netMinor;
  const deductions = [
    feeMinor < 0 && `${format(-feeMinor)} fee`,
    fromAvailableMinor > 0 && `${format(fromAvailableMinor)} from your balance`,
  ].filter(Boolean);
  return `Refund of ${format(amountMinor)}${deductions.length > 0 ? ` less ${deductions.join(' and ')}` : ''}`;
}
