import type { ReactNode } from 'react';
import type { ListQuery } from '../../hooks';
import type { CursorPage } from '../../services/api';
import { NoDataState } from '../common';
import { Button, Card, ListCard, ListSkeleton, Section, Text } from '../ui';

interface RunListProps<Page extends CursorPage<unknown>> {
  title: string;
  query: ListQuery<Page>;
  emptyMessage: string;
  moreLabel: string;
  renderRow: (run: Page['items'][number]) => ReactNode;
}

/** The past occurrences of a series, a page at a time. */
export function RunList<Page extends CursorPage<unknown>>(props: RunListProps<Page>): ReactNode {
  const { title, query, emptyMessage, moreLabel, renderRow } = props;
  const runs = query.data?.items;
  return (
    <Section title={title}>
      {!runs && <NoDataState query={query} skeleton={<ListSkeleton rowCount={1} />} />}
      {runs?.length === 0 && (
        <Card>
          <Text color="textSubtle">{emptyMessage}</Text>
        </Card>
      )}
      {runs && runs.length > 0 && <ListCard>{runs.map(renderRow)}</ListCard>}
      {query.hasNextPage && (
        <Button
          variant="neutral"
          size="small"
          label={moreLabel}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
