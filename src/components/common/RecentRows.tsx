import type { ReactNode } from 'react';
import type { ListQuery } from '../../hooks';
import type { CursorPage } from '../../services/api';
import { Card, ListCard, ListSkeleton, Section, Text } from '../ui';
import { NoDataState } from './States';

const MAX_ROW_COUNT = 5;

interface RecentRowsProps<Item> {
  title: string;
  query: ListQuery<CursorPage<unknown>>;
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
  emptyMessage: string;
  onShowAll: () => void;
}

/** The first rows of a list, with a link to the rest. */
export function RecentRows<Item>(props: RecentRowsProps<Item>): ReactNode {
  const { title, query, items, renderRow, emptyMessage, onShowAll } = props;

  function renderContent(): ReactNode {
    if (items.length > 0)
      return <ListCard>{items.slice(0, MAX_ROW_COUNT).map(renderRow)}</ListCard>;
    if (!query.data) return <NoDataState query={query} skeleton={<ListSkeleton rowCount={2} />} />;
    return (
      <Card>
        <Text color="textSubtle" align="center">
          {emptyMessage}
        </Text>
      </Card>
    );
  }

  return (
    <Section
      title={title}
      variant="heading"
      action={items.length > MAX_ROW_COUNT ? { label: 'See all', onPress: onShowAll } : undefined}
    >
      {renderContent()}
    </Section>
  );
}
