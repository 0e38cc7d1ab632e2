import type { Status } from '../../components/ui';
import type { PaymentLink } from '../../services/api';
import { formatCount } from '../../utils/text';

export function hasReachedUsageLimit({ uses, maxUses }: PaymentLink): boolean {
  return uses === maxUses;
}

export function getLinkStatus({ isActive }: PaymentLink): Status {
  return isActive ? { label: 'Active', tone: 'brand' } : { label: 'Inactive', tone: 'neutral' };
}

export function describeUses({ uses, maxUses }: PaymentLink): string {
  if (maxUses !== null) return `${uses} of ${maxUses} used`;
  return uses === 0 ? 'No payments yet' : formatCount(uses, 'payment');
}
