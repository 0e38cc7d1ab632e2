import type { ReactNode } from 'react';
import { RunList } from '../../components/recurrence/RunList';
import { IconTile, ListRow } from '../../components/ui';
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
  return (
    <RunList
      title="History"
      query={query}
      emptyMessage="It hasn’t run yet."
      moreLabel="Show earlier runs"
      renderRow={(run) => {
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
      }}
    />
  );
}
