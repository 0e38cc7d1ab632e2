import { INCOMING_TYPES, type TransactionRow } from './transactions.tables.js';

type Amounts = Pick<TransactionRow, 'type' | 'method' | 'amountMinor' | 'feeMinor'>;

/** A settlement without a method moves money from `pending` to `available`, not to a bank. */
export function isKeptInBalance({ type, method }: Pick<Amounts, 'type' | 'method'>): boolean {
  return type === 'settlement' && method === null;
}

/** The amount before fees. It is negative for money that leaves the business's wallet. */
export function getSignedAmount(transaction: Amounts): number {
  const staysInWallet = INCOMING_TYPES.includes(transaction.type) || isKeptInBalance(transaction);
  return staysInWallet ? transaction.amountMinor : -transaction.amountMinor;
}

/** The change to the wallet's total once the transaction has completed. */
export function getNetAmount(transaction: Amounts): number {
  return isKeptInBalance(transaction) ? 0 : getSignedAmount(transaction) - transaction.feeMinor;
}
