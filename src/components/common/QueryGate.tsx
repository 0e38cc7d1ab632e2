import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { DetailSkeleton } from '../ui';
import { isAccessLost } from './queryStatus';
import { Screen } from './Screen';
import type { ScreenFrameProps } from './ScreenFrame';
import { NoDataState } from './States';

interface QueryGateProps<Data> extends Pick<ScreenFrameProps, 'title' | 'offlineMessage'> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Loads the record that an edit form starts from. `children` renders the `FormScreen`. */
export function QueryGate<Data>({
  query,
  children,
  ...frameProps
}: QueryGateProps<Data>): ReactNode {
  // A form copies its default values once, so it waits for the refetch of a cached record. After
  // that it stays mounted, whatever later refetches do.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && query.data !== undefined && !query.isFetching && !isAccessLost(query))
    setIsReady(true);
  return query.data === undefined || !isReady ? (
    <Screen {...frameProps}>
      <NoDataState query={query} skeleton={<DetailSkeleton />} />
    </Screen>
  ) : (
    children(query.data)
  );
}
