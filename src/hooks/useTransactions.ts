import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  getTransaction,
  getTransactionFilterOptions,
  listTransactions,
  type ListTransactionsResponse,
  type TransactionDetail,
  type TransactionFilterOptions,
} from '../services/api';
import type { TransactionFilters } from '../types/routes/transactions';
import { isInProgress } from '../utils/transactions';
import { useBusinessList, useBusinessQuery, type ListQuery } from './useScopedQuery';

const IN_PROGRESS_POLL_INTERVAL_MS = 4000;

/** The `refetchInterval` of a record that is polled until it has an outcome. */
export function getPollInterval(
  record: Pick<TransactionDetail, 'status'> | undefined,
): number | false {
  return record && isInProgress(record) ? IN_PROGRESS_POLL_INTERVAL_MS : false;
}

/** Polls while its screen has focus. */
export function useTransactions(filters: TransactionFilters): ListQuery<ListTransactionsResponse> {
  return useBusinessList(
    ['transactions', filters],
    (businessId, cursor) =>
      listTransactions({ path: { businessId }, query: { ...filters, cursor } }),
    { isPolling: useIsFocused() },
  );
}

export function useTransactionFilterOptions(): UseQueryResult<TransactionFilterOptions> {
  return useBusinessQuery(['transactionFilterOptions'], (businessId) =>
    getTransactionFilterOptions({ path: { businessId } }),
  );
}

/** Polls until the transaction and its refunds have an outcome. */
export function useTransaction(transactionId: string): UseQueryResult<TransactionDetail> {
  return useBusinessQuery(
    ['transaction', transactionId],
    (businessId) => getTransaction({ path: { businessId, transactionId } }),
    {
      refetchInterval: ({ state }) =>
        getPollInterval(state.data?.refunds.find(isInProgress) ?? state.data),
    },
  );
}
