import { TRANSACTION_STATUSES, type Appearance } from '../constants/transactions';
import type { Transaction } from '../services/api';

type Status = Pick<Transaction, 'status'>;

export function isCompleted({ status }: Status): boolean {
  return status === 'success' || status === 'refunded';
}

export function isInProgress({ status }: Status): boolean {
  return status === 'pending' || status === 'processing' || status === 'pending_approval';
}

/** `internal` is a settlement that stays in the business's own balance. */
export function getDirection({
  type,
  method,
}: Pick<Transaction, 'type' | 'method'>): 'in' | 'out' | 'internal' {
  if (type === 'settlement' && method === null) return 'internal';
  return type === 'payment' || type === 'deposit' || type === 'transfer_in' ? 'in' : 'out';
}

/** 1 if money has come in, -1 if it has gone out or is reserved to go, otherwise 0. */
export function getSign(transaction: Pick<Transaction, 'type' | 'method' | 'status'>): 1 | 0 | -1 {
  const direction = getDirection(transaction);
  if (direction === 'in' && isCompleted(transaction)) return 1;
  const hasLeft = isCompleted(transaction) || transaction.status === 'processing';
  return direction === 'out' && hasLeft ? -1 : 0;
}

export function getStatusAppearance({
  status,
  requiresRefund,
  refundedMinor,
}: Pick<Transaction, 'status' | 'requiresRefund' | 'refundedMinor'>): Appearance {
  if (status === 'success' && requiresRefund)
    return { label: 'On hold', icon: 'pause', tone: 'warning' };
  if (status === 'success' && refundedMinor > 0)
    return { ...TRANSACTION_STATUSES.refunded, label: 'Part refunded' };
  return TRANSACTION_STATUSES[status];
}
