import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import {
  getLocationTotals,
  listLocations,
  type ListLocationsResponse,
  type LocationOverview,
  type LocationPeriod,
} from '../services/api';
import { useBusinessQuery } from './useScopedQuery';

/** Every location of the business, ordered by name. */
export function useLocations(): UseQueryResult<ListLocationsResponse> {
  return useBusinessQuery(['locations'], (businessId) => listLocations({ path: { businessId } }));
}

/** While `isPlaceholderData` is true, the totals are those of the previous `period`. */
export function useLocationTotals(period: LocationPeriod): UseQueryResult<LocationOverview> {
  return useBusinessQuery(
    ['locationTotals', period],
    (businessId) => getLocationTotals({ path: { businessId }, query: { period } }),
    { placeholderData: keepPreviousData },
  );
}
