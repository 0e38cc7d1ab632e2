import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiCall, CursorPage } from '../services/api';
import { getBusinessKey, getUserKey } from '../services/query/queryKeys';
import { useAccount, useBusiness } from './useAccount';

const LIST_POLL_INTERVAL_MS = 8_000;

type QueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>;

interface ListOptions {
  enabled?: boolean;
  /** Polling stops once a second page is loaded, because a refetch requests every page. */
  isPolling?: boolean;
}

interface ListData<Page extends CursorPage<unknown>> {
  items: Page['items'];
  /** For the totals that the server returns beside the items. */
  firstPage: Page | undefined;
  pageCount: number;
}

export type ListQuery<Page extends CursorPage<unknown>> = UseInfiniteQueryResult<ListData<Page>>;

/** Returns the full cache key of `key` in the active business. */
export function useBusinessKey(key?: QueryKey): QueryKey {
  return getBusinessKey(useAccount().user.id, useBusiness().id, key);
}

/** The returned function stores `data` as the result of `useBusinessQuery(key)`. */
export function useCacheWriter(): (key: QueryKey, data: unknown) => void {
  const queryClient = useQueryClient();
  const businessKey = useBusinessKey();
  return (key, data) => queryClient.setQueryData([...businessKey, ...key], data);
}

/** A cached read of the signed-in user's own data. `key` must hold every input of `request`. */
export function useUserQuery<Data>(
  key: QueryKey,
  request: () => ApiCall<Data>,
  options?: QueryOptions<NoInfer<Data>>,
): UseQueryResult<Data> {
  const queryKey = getUserKey(useAccount().user.id, key);
  return useQuery({ ...options, queryKey, queryFn: async () => (await request()).data });
}

/** A cached read in the active business. `key` must hold every other input of `request`. */
export function useBusinessQuery<Data>(
  key: QueryKey,
  request: (businessId: string) => ApiCall<Data>,
  options?: QueryOptions<NoInfer<Data>>,
): UseQueryResult<Data> {
  const businessId = useBusiness().id;
  return useQuery({
    ...options,
    queryKey: useBusinessKey(key),
    queryFn: async () => (await request(businessId)).data,
  });
}

function flattenPages<Page extends CursorPage<unknown>>({
  pages,
}: InfiniteData<Page>): ListData<Page> {
  return {
    items: pages.flatMap((page) => page.items),
    firstPage: pages[0],
    pageCount: pages.length,
  };
}

/** A paginated read in the active business, for `ListScreen`. */
export function useBusinessList<Page extends CursorPage<unknown>>(
  key: QueryKey,
  request: (businessId: string, cursor: string | undefined) => ApiCall<Page>,
  { enabled, isPolling = false }: ListOptions = {},
): ListQuery<Page> {
  const businessId = useBusiness().id;
  return useInfiniteQuery<Page, Error, ListData<Page>, QueryKey, string | null>({
    queryKey: useBusinessKey(['list', ...key]),
    queryFn: async ({ pageParam }) => (await request(businessId, pageParam ?? undefined)).data,
    enabled,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    // Keeps a header's totals on screen while another filter loads.
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      isPolling && state.data?.pages.length === 1 && LIST_POLL_INTERVAL_MS,
  });
}
