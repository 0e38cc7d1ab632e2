import { dehydrate, QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import {
  CACHE_MAX_LENGTH,
  createPersistOptions,
  ESSENTIAL_QUERY_META,
  serializeCache,
} from './persistence';
import { getBusinessKey, getMeKey } from './queryKeys';

function listPersistedData(queryClient: QueryClient) {
  const json = serializeCache({ timestamp: 0, buster: '', clientState: dehydrate(queryClient) });
  return (JSON.parse(json) as PersistedClient).clientState.queries.map(({ state }) => state.data);
}

test('persists only the first page of a list', () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(getBusinessKey('user', 'business', ['list']), {
    pages: ['first', 'second'],
    pageParams: [null, 'cursor'],
  });

  expect(listPersistedData(queryClient)).toEqual([{ pages: ['first'], pageParams: [null] }]);
});

test('keeps the account and the newest business data when the cache is too large', () => {
  const queryClient = new QueryClient();
  const padding = 'x'.repeat(CACHE_MAX_LENGTH * 0.6);
  queryClient.setQueryData(getMeKey('user'), { name: 'account' }, { updatedAt: 1 });
  queryClient.setQueryData(
    getBusinessKey('user', 'business', ['a']),
    { name: 'older', padding },
    { updatedAt: 2 },
  );
  queryClient.setQueryData(
    getBusinessKey('user', 'business', ['b']),
    { name: 'newer', padding },
    { updatedAt: 3 },
  );

  expect(listPersistedData(queryClient)).toMatchObject([{ name: 'account' }, { name: 'newer' }]);
});

test('keeps essential data in preference to newer data', async () => {
  const queryClient = new QueryClient();
  const padding = 'x'.repeat(CACHE_MAX_LENGTH * 0.6);
  await queryClient.prefetchQuery({
    queryKey: getBusinessKey('user', 'business', ['home']),
    queryFn: () => ({ name: 'essential', padding }),
    meta: ESSENTIAL_QUERY_META,
  });
  jest.advanceTimersByTime(1);
  queryClient.setQueryData(getBusinessKey('user', 'business', ['search']), {
    name: 'newer',
    padding,
  });

  expect(listPersistedData(queryClient)).toMatchObject([{ name: 'essential' }]);
});

test("persists none of a user's data while signed out", () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['reference'], 'currencies');
  queryClient.setQueryData(getBusinessKey('user', 'business', ['balances']), 'balances');

  const { queries } = dehydrate(queryClient, createPersistOptions(() => true).dehydrateOptions);

  expect(queries.map(({ state }) => state.data)).toEqual(['currencies']);
});
