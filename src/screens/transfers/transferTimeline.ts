import type { TimelineStep } from '../../components/ui';
import type { Transfer, TransferStatus } from '../../services/api';

const LAST_STEPS: Record<TransferStatus, TimelineStep> = {
  pending_approval: { title: 'Waiting for approval', state: 'current' },
  processing: { title: 'With the bank', state: 'current' },
  success: { title: 'Delivered', state: 'done' },
  failed: { title: 'Failed', state: 'failed' },
  reversed: { title: 'Returned by the bank', state: 'failed' },
  cancelled: { title: 'Cancelled', state: 'failed' },
  rejected: { title: 'Rejected', state: 'failed' },
  expired: { title: 'Expired', state: 'failed' },
  skipped: { title: 'Skipped', state: 'failed' },
};

export function buildTimeline(
  transfer: Transfer,
  formatTime: (instant: string) => string,
): TimelineStep[] {
  const { approval, scheduleId, createdByName } = transfer;
  const steps: TimelineStep[] = [
    {
      title: scheduleId ? 'Due on schedule' : approval ? 'Requested' : 'Confirmed',
      description: `${scheduleId ? 'Set up by' : 'By'} ${createdByName}`,
      state: 'done',
      time: formatTime(transfer.createdAt),
    },
  ];
  if (approval?.status === 'approved' && approval.closedAt) {
    steps.push({
      title: 'Approved',
      description: `By ${approval.reviewedByName}`,
      state: 'done',
      time: formatTime(approval.closedAt),
    });
  }
  const lastStep = LAST_STEPS[transfer.status];
  return lastStep.state === 'current'
    ? [...steps, lastStep, { title: LAST_STEPS.success.title, state: 'upcoming' }]
    : [...steps, { ...lastStep, time: formatTime(transfer.statusChangedAt) }];
}
