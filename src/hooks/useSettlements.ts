import type { UseQueryResult } from '@tanstack/react-query';
import {
  getSettlement,
  listSettlementItems,
  listSettlements,
  type CurrencyCode,
  type ListSettlementItemsResponse,
  type ListSettlementsResponse,
  type Settlement,
} from '../services/api';
import { useBusinessList, useBusinessQuery, type ListQuery } from './useScopedQuery';
import { getPollInterval } from './useTransactions';

export function useSettlements(
  currency: CurrencyCode | undefined,
): ListQuery<ListSettlementsResponse> {
  return useBusinessList(['settlements', currency], (businessId, cursor) =>
    listSettlements({ path: { businessId }, query: { currency, cursor } }),
  );
}

export function useSettlement(settlementId: string): UseQueryResult<Settlement> {
  return useBusinessQuery(
    ['settlement', settlementId],
    (businessId) => getSettlement({ path: { businessId, settlementId } }),
    { refetchInterval: ({ state }) => getPollInterval(state.data) },
  );
}

export function useSettlementItems(settlementId: string): ListQuery<ListSettlementItemsResponse> {
  return useBusinessList(['settlementItems', settlementId], (businessId, cursor) =>
    listSettlementItems({ path: { businessId, settlementId }, query: { cursor } }),
  );
}
