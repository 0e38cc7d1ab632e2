import { TRANSACTION_STATUSES, type Appearance } from '../../constants/transactions';
import type { Settlement } from '../../services/api';

export function getSettlementAppearance({ status, destination }: Settlement): Appearance {
  const appearance = TRANSACTION_STATUSES[status];
  if (status !== 'success') return appearance;
  return { ...appearance, label: destination === 'wallet' ? 'In balance' : 'Paid' };
}
