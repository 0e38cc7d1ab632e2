import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOnline } from '../../hooks';
import { useTheme } from '../../theme';

/** The indicator follows the user's pull only, not background refetches. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    onRefresh && (
      <RefreshControl
        // An offline refetch stays paused until the connection returns.
        refreshing={isRefreshing && isOnline}
        tintColor={colors.brand}
        colors={[colors.brand]}
        progressBackgroundColor={colors.card}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
      />
    )
  );
}
