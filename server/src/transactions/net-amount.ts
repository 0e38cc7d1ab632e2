import { INCOMING_TYPES, type TransactionRow } from './transactions.tables.js';

type Amounts = Pick<TransactionRow, 'type' | 'amountMinor' | 'feeMinor'>;

/** The amount before fees: positive for incoming money and negative for outgoing money. */
export function getSignedAmount({ type, amountMinor }: Amounts): number {
  return INCOMING_TYPES.includes(type) ? amountMinor : -amountMinor;
}

/** The change to the business's money when the transaction completes. */
export function getNetAmount(transaction: Amounts): number {
  return getSignedAmount(transaction) - transaction.feeMinor;
}
