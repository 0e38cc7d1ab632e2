import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { getHome, type Home } from '../services/api';
import { useBusinessQuery } from './useScopedQuery';

const POLL_INTERVAL_MS = 5000;

/** Polls while Home is the visible screen, so that a payment appears without a refresh. */
export function useHome(): UseQueryResult<Home> {
  return useBusinessQuery(['home'], (businessId) => getHome({ path: { businessId } }), {
    refetchInterval: useIsFocused() && POLL_INTERVAL_MS,
  });
}
