import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline, type ListQuery } from '../../hooks';
import type { CursorPage } from '../../services/api';
import { createStyles, radii, spacing } from '../../theme';
import { Divider, ListSkeleton, Spinner, Stack, Text, TextButton } from '../ui';
import { isAccessLost, RefetchErrorBanner, useRefetchOnFocus } from './queryStatus';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { EmptyState, NoDataState, NoResultsState, type EmptyStateProps } from './States';
import { useRefreshControl } from './useRefreshControl';

/** A refetch requests every loaded page, so a longer list refreshes only on a pull or a write. */
const MAX_PAGE_COUNT_FOR_FOCUS_REFETCH = 3;

interface ListScreenProps<Item> extends ScreenFrameProps {
  query: ListQuery<CursorPage<unknown>>;
  /** Normally `query.data?.items`. Rows that exist only on the device can be added to it. */
  items: readonly Item[] | undefined;
  /** Returns a `ListRow`. Rows are recycled, so they must not hold state. */
  renderRow: (item: Item) => ReactNode;
  /** Consecutive items with the same title share a card under that title. */
  getSectionTitle?: (item: Item) => string;
  empty: EmptyStateProps;
  /** With a search or a filter active, an empty list shows the no-results state. */
  isFiltered?: boolean;
  onClearFilters?: () => void;
  /** Refetches the data of `children` when the user pulls to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Scrolls above the rows: total tiles, search bar, pills. Sheets can be placed here too. */
  children?: ReactNode;
}

function ListFooter({ query }: Pick<ListScreenProps<unknown>, 'query'>): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (!query.hasNextPage) return null;
  return (
    <View style={styles.footer}>
      {!isOnline ? (
        <Text variant="secondary">Reconnect to see more.</Text>
      ) : query.isFetching ? (
        <Spinner />
      ) : (
        <TextButton
          label={query.isFetchNextPageError ? 'We couldn’t load more. Try again' : 'Show more'}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );
}

/** A paginated list with pull to refresh and its loading, empty, error and offline states. */
export function ListScreen<Item extends { id: string }>({
  query,
  items,
  renderRow,
  getSectionTitle,
  empty,
  isFiltered,
  onClearFilters,
  onRefresh,
  children,
  ...frameProps
}: ListScreenProps<Item>): ReactNode {
  const styles = useStyles();
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));
  useRefetchOnFocus(
    query,
    query.isEnabled && (query.data?.pageCount ?? 0) <= MAX_PAGE_COUNT_FOR_FOCUS_REFETCH,
  );

  // Placeholder data is the result of the previous filter. Rows from the device stay.
  const isUnavailable = query.isPlaceholderData || isAccessLost(query);
  const hiddenItems = new Set(isUnavailable ? query.data?.items : []);
  const rows = (items ?? []).filter((item) => !hiddenItems.has(item));

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const title = getSectionTitle?.(item);
    const isSameSection = (other: Item | undefined): boolean =>
      other !== undefined && getSectionTitle?.(other) === title;
    const isFirst = !isSameSection(rows[index - 1]);
    const isLast = !isSameSection(rows[index + 1]);
    return (
      <View style={isLast && styles.sectionEnd}>
        {isFirst && title && (
          <Text variant="label" role="heading" style={styles.sectionTitle}>
            {title}
          </Text>
        )}
        <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
          {!isFirst && <Divider />}
          {renderRow(item)}
        </View>
      </View>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (isUnavailable || !query.data)
      return <NoDataState query={query} skeleton={<ListSkeleton />} />;
    return isFiltered ? <NoResultsState onClear={onClearFilters} /> : <EmptyState {...empty} />;
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      void query.fetchNextPage();
  }

  return (
    <ScreenFrame updatedAt={query.dataUpdatedAt} {...frameProps}>
      {({ paddingBottom }) => (
        <FlashList
          data={rows}
          keyExtractor={(item) => item.id}
          renderItem={renderItem}
          ListHeaderComponent={
            <Stack style={styles.header}>
              <RefetchErrorBanner query={query} />
              {children}
            </Stack>
          }
          ListEmptyComponent={renderPlaceholder()}
          ListFooterComponent={rows.length > 0 ? <ListFooter query={query} /> : null}
          onEndReached={loadNextPage}
          refreshControl={refreshControl}
          // Otherwise a row that is added at the top appears above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
        />
      )}
    </ScreenFrame>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  sectionTitle: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  sectionEnd: { paddingBottom: spacing.md },
  cell: {
    paddingHorizontal: spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  footer: { alignItems: 'center' },
}));
