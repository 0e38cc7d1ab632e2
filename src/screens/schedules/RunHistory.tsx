import type { ReactNode } from 'react';
import { NoDataState } from '../../components/common';
import {
  Button,
  Card,
  IconTile,
  ListCard,
  ListRow,
  ListSkeleton,
  Section,
  Text,
} from '../../components/ui';
import { TRANSFER_STATUSES } from '../../constants/transfers';
import { useAppNavigation, useDates, useMoneyFormatter } from '../../hooks';
import { useScheduleRuns } from '../../hooks/useSchedules';
import type { Schedule } from '../../services/api';
import { formatRelativeDate } from '../../utils/dates';

export function RunHistory({ schedule }: { schedule: Schedule }): ReactNode {
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const { today } = useDates();
  const query = useScheduleRuns(schedule);
  const runs = query.data?.items;
  return (
    <Section title="History">
      {!runs && <NoDataState query={query} skeleton={<ListSkeleton rowCount={1} />} />}
      {runs?.length === 0 && (
        <Card>
          <Text color="textSubtle">It hasn’t run yet.</Text>
        </Card>
      )}
      {runs && runs.length > 0 && (
        <ListCard>
          {runs.map((run) => {
            const status = TRANSFER_STATUSES[run.status];
            return (
              <ListRow
                key={run.id}
                title={formatRelativeDate(run.occurrenceDate ?? today, today)}
                subtitle={run.failureReason}
                leading={<IconTile icon={status.icon} tone={status.tone} isRound />}
                value={formatMoney(run.amountMinor, run.currency)}
                status={status}
                onPress={() => navigation.push('TransferDetail', { transferId: run.id })}
              />
            );
          })}
        </ListCard>
      )}
      {query.hasNextPage && (
        <Button
          variant="neutral"
          size="small"
          label="Show earlier runs"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
