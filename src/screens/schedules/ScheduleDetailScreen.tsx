import type { ReactNode } from 'react';
import { QueryScreen, Receipt } from '../../components/common';
import { ApprovalBanner } from '../../components/transfers/ApprovalBanner';
import { ApprovalReview } from '../../components/transfers/ApprovalReview';
import { PriceRows } from '../../components/transfers/PriceRows';
import { Banner, Button, ButtonRow, Card, DetailRow, Divider } from '../../components/ui';
import { SCHEDULE_STATUSES } from '../../constants/transfers';
import { useConfirm, useDates, useIsOnline, usePermissions, useToast } from '../../hooks';
import { useSchedule, useScheduleCommand } from '../../hooks/useSchedules';
import type { Schedule, ScheduleStatus } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { formatDate, formatRelativeDate } from '../../utils/dates';
import { describeRecurrence } from '../../utils/recurrence';
import { RunHistory } from './RunHistory';
import { ShortfallBanners } from './ShortfallBanners';

const OPEN_STATUSES: ScheduleStatus[] = ['pending_approval', 'active', 'paused'];

const PAUSE_NOTICES = {
  manual: {
    title: 'Paused',
    message: 'Nothing is sent until you resume it. Missed dates aren’t made up.',
  },
  repeated_failures: {
    title: 'Paused after 3 failed runs',
    message: 'Check the reasons below and your balance, then resume it.',
  },
  permission_lost: {
    title: 'Paused for safety',
    message: 'The person who set it up can no longer send money. Edit it to take it over.',
  },
};

function TimingRows({ schedule }: { schedule: Schedule }): ReactNode {
  const { frequency, startDate, localTime, endDate, nextRuns, note } = schedule;
  const { today } = useDates();
  return (
    <>
      {note && <DetailRow label="Note" value={note} />}
      {frequency === 'once' ? (
        <DetailRow label="When" value={`${formatDate(startDate)}, ${localTime}`} />
      ) : (
        <>
          <DetailRow label="Repeats" value={`${describeRecurrence(schedule)}, ${localTime}`} />
          {nextRuns.length > 0 && (
            <DetailRow
              label="Next runs"
              value={nextRuns.map(({ date }) => formatRelativeDate(date, today)).join('\n')}
            />
          )}
          <DetailRow label="Ends" value={endDate ? formatDate(endDate) : 'No end date'} />
        </>
      )}
    </>
  );
}

function ScheduleSummary({ schedule }: { schedule: Schedule }): ReactNode {
  const { destination, approval, pauseReason, currency, receivedCurrency } = schedule;
  const { icon, ...badge } = SCHEDULE_STATUSES[schedule.status];
  const rateDescription =
    currency === receivedCurrency ? null : `${receivedCurrency}, at each run’s rate`;
  return (
    <>
      <Receipt
        icon={icon}
        tone={badge.tone}
        amount={schedule}
        subtitle={`to ${destination.name}`}
        status={badge}
      />
      <ApprovalBanner approval={approval} />
      {pauseReason && (
        <Banner
          icon="pause-circle"
          tone={pauseReason === 'manual' ? 'neutral' : 'warning'}
          {...PAUSE_NOTICES[pauseReason]}
        />
      )}
      <ShortfallBanners scheduleId={schedule.id} />
      <Card>
        <DetailRow label="To" value={destination.description} />
        <TimingRows schedule={schedule} />
        <DetailRow label="Set up by" value={schedule.createdByName} />
        {approval?.status === 'approved' && approval.reviewedByName && (
          <DetailRow label="Approved by" value={approval.reviewedByName} />
        )}
        <Divider isDashed />
        <PriceRows
          terms={{ ...schedule, rateDescription }}
          rateLabel="Paid in"
          totalLabel={schedule.frequency === 'once' ? 'Total' : 'Total each run'}
        />
      </Card>
      <RunHistory schedule={schedule} />
    </>
  );
}

export default function ScheduleDetailScreen({
  navigation,
  route,
}: ScreenProps<'ScheduleDetail'>): ReactNode {
  const { scheduleId } = route.params;
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const canSend = usePermissions().hasPermission('transfer.create');
  const query = useSchedule(scheduleId);
  const command = useScheduleCommand(scheduleId);

  if (query.data?.approval?.canReview) {
    return (
      // An edit opens a new request, which starts a new review.
      <ApprovalReview key={query.data.approval.id} approval={query.data.approval}>
        <TimingRows schedule={query.data} />
      </ApprovalReview>
    );
  }

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Cancel this schedule?',
      message: 'Nothing more will be sent. You can’t undo this.',
      confirmLabel: 'Cancel schedule',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) command.mutate('cancel', () => showToast('Schedule cancelled'));
  }

  const canChange = (schedule: Schedule): boolean =>
    canSend && OPEN_STATUSES.includes(schedule.status);
  const commandProps = {
    variant: 'secondary',
    isLoading: command.isPending,
    disabled: !isOnline,
  } as const;
  return (
    <QueryScreen
      title="Scheduled transfer"
      query={query}
      renderFooter={(schedule) =>
        canChange(schedule) && (
          <ButtonRow>
            {schedule.status === 'active' && (
              <Button
                {...commandProps}
                icon="pause"
                label="Pause"
                onPress={() => command.mutate('pause')}
              />
            )}
            {schedule.status === 'paused' && (
              <Button
                {...commandProps}
                icon="play-arrow"
                label="Resume"
                onPress={() => command.mutate('resume')}
              />
            )}
            <Button
              icon="edit"
              label="Edit"
              disabled={!isOnline}
              onPress={() => navigation.navigate('ScheduleEditor', { scheduleId })}
            />
          </ButtonRow>
        )
      }
    >
      {(schedule) => (
        <>
          <ScheduleSummary schedule={schedule} />
          {canChange(schedule) && (
            <Button
              variant="dangerSecondary"
              label="Cancel schedule"
              disabled={!isOnline}
              onPress={confirmCancellation}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}
