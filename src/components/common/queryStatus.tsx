import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useAppNavigation, useIsOnline } from '../../hooks';
import { ApiError } from '../../services/api';
import { Banner } from '../ui';

type QueryStatus = Pick<UseQueryResult, 'error' | 'isRefetchError'> & {
  refetch: (options?: { cancelRefetch: boolean }) => unknown;
};

/** True if the server no longer returns the record, in which case its cached copy is hidden. */
export function isAccessLost({ error }: Pick<QueryStatus, 'error'>): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

/** Refetches when the user comes back to the screen. */
export function useRefetchOnFocus({ refetch }: QueryStatus, isEnabled: boolean): void {
  const navigation = useAppNavigation();
  useEffect(
    () =>
      isEnabled
        ? navigation.addListener('focus', () => refetch({ cancelRefetch: false }))
        : undefined,
    [navigation, refetch, isEnabled],
  );
}

/** Tells the user that the cached data on screen could not be refreshed. */
export function RefetchErrorBanner({ query }: { query: QueryStatus }): ReactNode {
  const isOnline = useIsOnline();
  return (
    isOnline &&
    query.isRefetchError &&
    !isAccessLost(query) && (
      <Banner
        icon="sync-problem"
        title="This may be out of date"
        message="We couldn’t refresh it. Tap to try again."
        onPress={() => query.refetch()}
      />
    )
  );
}
