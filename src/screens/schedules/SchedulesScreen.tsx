import type { ReactNode } from 'react';
import { ListScreen } from '../../components/common';
import { IconTile, ListRow, Pills, type Action } from '../../components/ui';
import { SCHEDULE_STATUSES } from '../../constants/transfers';
import {
  useAppNavigation,
  useDates,
  useMoneyFormatter,
  useOpenSubject,
  usePermissions,
} from '../../hooks';
import { usePendingApprovals } from '../../hooks/useApprovals';
import { useSchedules } from '../../hooks/useSchedules';
import type { ScreenProps } from '../../types/routes';
import type { SchedulesView } from '../../types/routes/transfers';
import { FREQUENCY_LABELS, summarizeTiming } from '../../utils/recurrence';
import { getSectionTitle } from './scheduleText';
import { ShortfallBanners } from './ShortfallBanners';

const EMPTY_STATES = {
  upcoming: {
    icon: 'event',
    title: 'Nothing scheduled',
    message: 'Set up rent, wages or a supplier once, and we’ll pay on time.',
  },
  paused: {
    icon: 'pause',
    title: 'Nothing is paused',
    message: 'Open a schedule to pause it. It waits here until you resume it.',
  },
  ended: {
    icon: 'history',
    title: 'Nothing has ended',
    message: 'Finished and cancelled schedules are kept here.',
  },
} as const;

interface ListProps {
  addAction: Action | undefined;
  children: ReactNode;
}

function ScheduleList({
  view,
  addAction,
  children,
}: ListProps & { view: keyof typeof EMPTY_STATES }): ReactNode {
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const { today } = useDates();
  const query = useSchedules(view);
  return (
    <ListScreen
      title="Scheduled transfers"
      query={query}
      items={query.data?.items}
      addAction={addAction}
      empty={{ ...EMPTY_STATES[view], action: view === 'upcoming' ? addAction : undefined }}
      getSectionTitle={(schedule) => getSectionTitle(schedule, today)}
      renderRow={(schedule) => {
        const status = SCHEDULE_STATUSES[schedule.status];
        const isRepeating = schedule.status === 'active' && schedule.frequency !== 'once';
        return (
          <ListRow
            title={schedule.note ?? schedule.destination.name}
            subtitle={summarizeTiming(schedule, today)}
            leading={
              isRepeating ? (
                <IconTile icon="autorenew" tone="purple" />
              ) : (
                <IconTile icon={status.icon} tone={status.tone} />
              )
            }
            value={formatMoney(schedule.amountMinor, schedule.currency)}
            status={status}
            onPress={() => navigation.navigate('ScheduleDetail', { scheduleId: schedule.id })}
          />
        );
      }}
    >
      {children}
    </ListScreen>
  );
}

function ApprovalQueue({ addAction, children }: ListProps): ReactNode {
  const formatMoney = useMoneyFormatter();
  const openSubject = useOpenSubject();
  const query = usePendingApprovals();
  return (
    <ListScreen
      title="Approvals"
      query={query}
      items={query.data?.items}
      addAction={addAction}
      empty={{
        icon: 'how-to-reg',
        title: 'Nothing to approve',
        message: 'We’ll tell you when a transfer needs a second person.',
      }}
      renderRow={(approval) => (
        <ListRow
          title={approval.destination.name}
          subtitle={`${approval.frequency ? FREQUENCY_LABELS[approval.frequency] : 'Now'} · by ${approval.requestedByName}`}
          leading={<IconTile icon="how-to-reg" tone="warning" />}
          value={formatMoney(approval.amountMinor, approval.currency)}
          status={
            approval.canReview
              ? SCHEDULE_STATUSES.pending_approval
              : { label: 'Waiting', tone: 'neutral' }
          }
          onPress={() => openSubject(approval.subject)}
        />
      )}
    >
      {children}
    </ListScreen>
  );
}

export default function SchedulesScreen({
  navigation,
  route,
}: ScreenProps<'Schedules' | 'Approvals'>): ReactNode {
  const canSend = usePermissions().hasPermission('transfer.create');
  const approvals = usePendingApprovals();
  const approvalCount = approvals.data?.items.length ?? 0;
  const countLabel =
    approvalCount > 0 ? ` · ${approvalCount}${approvals.hasNextPage ? '+' : ''}` : '';
  const viewOptions: { value: SchedulesView; label: string }[] = [
    { value: 'upcoming', label: 'Upcoming' },
    { value: 'approvals', label: `Needs approval${countLabel}` },
    { value: 'paused', label: 'Paused' },
    { value: 'ended', label: 'Ended' },
  ];
  const firstView = route.name === 'Approvals' ? 'approvals' : 'upcoming';
  // A deep link can carry any `view`.
  const view = viewOptions.find(({ value }) => value === route.params?.view)?.value ?? firstView;

  const listProps: ListProps = {
    addAction: canSend
      ? {
          label: 'Schedule a transfer',
          onPress: () => navigation.push('Transfer', { timing: 'later' }),
        }
      : undefined,
    children: (
      <>
        <ShortfallBanners />
        <Pills
          label="Show"
          options={viewOptions}
          value={view}
          onChange={(nextView) => navigation.setParams({ view: nextView })}
        />
      </>
    ),
  };
  return view === 'approvals' ? (
    <ApprovalQueue {...listProps} />
  ) : (
    <ScheduleList view={view} {...listProps} />
  );
}
