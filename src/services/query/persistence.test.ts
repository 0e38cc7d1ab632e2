import { dehydrate, QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { CACHE_MAX_LENGTH, serializeCache } from './persistence';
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
