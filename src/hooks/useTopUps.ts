import type { UseQueryResult } from '@tanstack/react-query';
import {
  getTopUp,
  getTopUpCatalogue,
  listTopUps,
  type ListTopUpsResponse,
  type TopUpBatch,
  type TopUpCatalogue,
} from '../services/api';
import { useBusinessList, useBusinessQuery, type ListQuery } from './useScopedQuery';

const PENDING_POLL_INTERVAL_MS = 3000;

export function useTopUpCatalogue(): UseQueryResult<TopUpCatalogue> {
  return useBusinessQuery(['topUpCatalogue'], (businessId) =>
    getTopUpCatalogue({ path: { businessId } }),
  );
}

export function useTopUps(): ListQuery<ListTopUpsResponse> {
  return useBusinessList(['topUps'], (businessId, cursor) =>
    listTopUps({ path: { businessId }, query: { cursor } }),
  );
}

/** Polls until every item has an outcome. */
export function useTopUp(batchId: string): UseQueryResult<TopUpBatch> {
  return useBusinessQuery(
    ['topUp', batchId],
    (businessId) => getTopUp({ path: { businessId, batchId } }),
    {
      refetchInterval: ({ state }) =>
        state.data?.items.some(({ status }) => status === 'pending')
          ? PENDING_POLL_INTERVAL_MS
          : false,
    },
  );
}
