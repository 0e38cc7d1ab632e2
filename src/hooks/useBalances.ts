import type { UseQueryResult } from '@tanstack/react-query';
import {
  getBalances,
  getStatement,
  listHeldPayments,
  type BalanceOverview,
  type CurrencyCode,
  type GetStatementData,
  type ListHeldPaymentsResponse,
  type Statement,
} from '../services/api';
import { useBusinessList, useBusinessQuery, type ListQuery } from './useScopedQuery';

export const BALANCES_KEY = ['balances'];

const SHORTFALL_POLL_INTERVAL_MS = 5_000;

export type StatementFilters = Omit<GetStatementData['query'], 'cursor' | 'limit' | 'order'>;

/** Every currency's balances, with the base currency first. It needs `balance.view`. */
export function useBalances(refetchInterval?: number): UseQueryResult<BalanceOverview> {
  return useBusinessQuery(BALANCES_KEY, (businessId) => getBalances({ path: { businessId } }), {
    refetchInterval,
  });
}

/** `availableMinor` is undefined until the balances have loaded. */
export function useAvailableBalance(currency: CurrencyCode | undefined): {
  availableMinor: number | undefined;
  updatedAt: number;
} {
  const { data, dataUpdatedAt } = useBalances();
  const balance = data?.items.find((item) => item.currency === currency);
  return { availableMinor: data && (balance?.availableMinor ?? 0), updatedAt: dataUpdatedAt };
}

/** How far `charge` exceeds the available balance. It is 0 while either is unknown. */
export function useMissingAmount(
  charge: { totalMinor: number; currency: CurrencyCode } | undefined,
): number {
  const { availableMinor } = useAvailableBalance(charge?.currency);
  const missingMinor =
    charge && availableMinor !== undefined ? Math.max(0, charge.totalMinor - availableMinor) : 0;
  // A shortfall disables the form, so arriving money must appear without a manual refresh.
  useBalances(missingMinor > 0 ? SHORTFALL_POLL_INTERVAL_MS : undefined);
  return missingMinor;
}

export function useHeldPayments(): UseQueryResult<ListHeldPaymentsResponse> {
  return useBusinessQuery(['heldPayments'], (businessId) =>
    listHeldPayments({ path: { businessId } }),
  );
}

export function useStatement(filters: StatementFilters): ListQuery<Statement> {
  return useBusinessList(['statement', filters], (businessId, cursor) =>
    getStatement({ path: { businessId }, query: { ...filters, cursor } }),
  );
}
