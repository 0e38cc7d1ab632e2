import type { UseQueryResult } from '@tanstack/react-query';
import { listLocations, type ListLocationsResponse } from '../services/api';
import { useBusinessQuery } from './useScopedQuery';

/** Every location of the business, ordered by name. */
export function useLocations(): UseQueryResult<ListLocationsResponse> {
  return useBusinessQuery(['locations'], (businessId) => listLocations({ path: { businessId } }));
}
