import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { isUserKey, parseBusinessKey } from './queryKeys';

/** Increase it when a response changes shape, so that a new build discards the old cache. */
const CACHE_VERSION = '1';
const CACHE_STORAGE_KEY = 'query-cache';
export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
/** In UTF-16 code units. Android cannot read back a stored value above 2 MB. */
export const CACHE_MAX_LENGTH = 600_000;

/** Marks a business query that the cache keeps in preference to more recent ones. */
export const ESSENTIAL_QUERY_META = { isEssential: true };

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Keeps the last successful result, and only the first page of a list. */
function compactQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data)
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

function getRank({ queryKey, meta }: PersistedQuery): number {
  if (!parseBusinessKey(queryKey)) return 0;
  return meta?.isEssential ? 1 : 2;
}

/** Orders the queries that start the app first, then essential ones, then newest to oldest. */
function compareByPriority(first: PersistedQuery, second: PersistedQuery): number {
  return getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

export function serializeCache(client: PersistedClient): string {
  let remainingLength = CACHE_MAX_LENGTH;
  const queries = client.clientState.queries
    .map(compactQuery)
    .sort(compareByPriority)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(
  isSignedOut: () => boolean,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: CACHE_STORAGE_KEY,
      serialize: serializeCache,
    }),
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, options, queryKey }) =>
        state.data !== undefined &&
        // `gcTime: 0` marks a result that must not outlive its screen, such as a quote.
        options.gcTime !== 0 &&
        // A response that was in flight at sign-out can still be written to the cache.
        !(isUserKey(queryKey) && isSignedOut()),
    },
  };
}

export function removePersistedCache(): Promise<void> {
  return AsyncStorage.removeItem(CACHE_STORAGE_KEY);
}
