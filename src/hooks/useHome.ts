import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { getHome, type ApiCall, type Home } from '../services/api';
import { ESSENTIAL_QUERY_META } from '../services/query/persistence';
import { BALANCES_KEY } from './useBalances';
import { useBusinessQuery, useCacheWriter } from './useScopedQuery';

const POLL_INTERVAL_MS = 5000;

/** Polls while Home is the visible screen, so that a payment appears without a refresh. */
export function useHome(): UseQueryResult<Home> {
  const writeCache = useCacheWriter();

  async function requestHome(businessId: string): ApiCall<Home> {
    const response = await getHome({ path: { businessId } });
    // Screens that are first opened offline, such as Transfer, show the balances that Home last had.
    writeCache(BALANCES_KEY, response.data.balances);
    return response;
  }

  return useBusinessQuery(['home'], requestHome, {
    refetchInterval: useIsFocused() && POLL_INTERVAL_MS,
    meta: ESSENTIAL_QUERY_META,
  });
}
