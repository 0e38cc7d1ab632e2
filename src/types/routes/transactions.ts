import type { ListTransactionsData } from '../../services/api';

export type TransactionFilters = Omit<
  NonNullable<ListTransactionsData['query']>,
  'cursor' | 'limit'
>;

export type TransactionsRoutes = {
  /** With parameters it is a pushed screen that starts from `filters`. */
  Transactions: { title?: string; filters: TransactionFilters } | undefined;
  TransactionDetail: { transactionId: string };
};
