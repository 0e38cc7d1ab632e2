import type { UseQueryResult } from '@tanstack/react-query';
import {
  getBalances,
  getStatement,
  type BalanceOverview,
  type GetStatementData,
  type Statement,
} from '../services/api';
import { useBusinessList, useBusinessQuery, type ListQuery } from './useScopedQuery';

export type StatementFilters = Omit<GetStatementData['query'], 'cursor' | 'limit' | 'order'>;

/** Every currency's balances, with the base currency first. It needs `balance.view`. */
export function useBalances(): UseQueryResult<BalanceOverview> {
  return useBusinessQuery(['balances'], (businessId) => getBalances({ path: { businessId } }));
}

export function useStatement(filters: StatementFilters): ListQuery<Statement> {
  return useBusinessList(['statement', filters], (businessId, cursor) =>
    getStatement({ path: { businessId }, query: { ...filters, cursor } }),
  );
}
