import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { DetailSkeleton } from '../ui';
import { isAccessLost, RefetchErrorBanner, useRefetchOnFocus } from './queryStatus';
import { Screen } from './Screen';
import type { ScreenFrameProps } from './ScreenFrame';
import { NoDataState } from './States';

interface QueryScreenProps<Data> extends ScreenFrameProps {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  /** Replaces the refetch of `query` on a pull, for a screen that embeds other queries. */
  onRefresh?: () => Promise<unknown>;
  renderActions?: (data: Data) => ReactNode;
  renderFooter?: (data: Data) => ReactNode;
  children: (data: Data) => ReactNode;
}

/** A screen for one query, with its loading, error, offline and no-permission states. */
export function QueryScreen<Data>({
  query,
  skeleton = <DetailSkeleton />,
  renderActions,
  renderFooter,
  children,
  ...frameProps
}: QueryScreenProps<Data>): ReactNode {
  useRefetchOnFocus(query, query.isEnabled);
  const data = isAccessLost(query) ? undefined : query.data;
  if (data === undefined) {
    return (
      <Screen {...frameProps} onRefresh={query.refetch}>
        <NoDataState query={query} skeleton={skeleton} />
      </Screen>
    );
  }
  return (
    <Screen
      actions={renderActions?.(data)}
      footer={renderFooter?.(data)}
      updatedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
      {...frameProps}
    >
      <RefetchErrorBanner query={query} />
      {children(data)}
    </Screen>
  );
}
