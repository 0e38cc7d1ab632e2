import { MutationCache, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { ApiError } from '../api/ApiError';
import { CACHE_MAX_AGE_MS } from './persistence';
import { getMeKey, parseBusinessKey } from './queryKeys';

export function createQueryClient(): QueryClient {
  /** A 403 or 404 inside a business can mean a changed role or a removed membership. */
  function refreshMemberships(error: Error, key: QueryKey = []): void {
    const scope = parseBusinessKey(key);
    if (scope && error instanceof ApiError && (error.status === 403 || error.status === 404)) {
      void queryClient.invalidateQueries({ queryKey: getMeKey(scope.userId) });
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => refreshMemberships(error, query.queryKey),
    }),
    mutationCache: new MutationCache({
      onError: (error, _input, _result, mutation) =>
        refreshMemberships(error, mutation.options.mutationKey),
    }),
    defaultOptions: {
      queries: {
        gcTime: CACHE_MAX_AGE_MS,
        // An unreachable server puts the app offline, so this retry waits for the reconnection.
        retry: (failureCount, error) =>
          error instanceof ApiError && error.isUnreachable && failureCount < 1,
        retryDelay: 0,
      },
      // `always` fails at once while offline. The default would queue the request and replay it.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
  return queryClient;
}
