import type { ScheduleStatus, TransferStatus } from '../services/api';
import type { Tone } from '../theme';
import type { IconName } from '../types/icons';

interface StatusStyle {
  label: string;
  tone: Tone;
  icon: IconName;
}

const CLOSED_REQUEST_STATUSES = {
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'block' },
  rejected: { label: 'Rejected', tone: 'danger', icon: 'block' },
  expired: { label: 'Expired', tone: 'neutral', icon: 'timer-off' },
} as const;

export const TRANSFER_STATUSES: Record<TransferStatus, StatusStyle> = {
  ...CLOSED_REQUEST_STATUSES,
  pending_approval: { label: 'To approve', tone: 'warning', icon: 'how-to-reg' },
  processing: { label: 'Processing', tone: 'warning', icon: 'schedule' },
  success: { label: 'Sent', tone: 'brand', icon: 'check' },
  failed: { label: 'Failed', tone: 'danger', icon: 'close' },
  reversed: { label: 'Returned', tone: 'danger', icon: 'undo' },
  skipped: { label: 'Skipped', tone: 'neutral', icon: 'skip-next' },
};

export const SCHEDULE_STATUSES: Record<ScheduleStatus, StatusStyle> = {
  ...CLOSED_REQUEST_STATUSES,
  pending_approval: { label: 'To approve', tone: 'warning', icon: 'how-to-reg' },
  active: { label: 'Scheduled', tone: 'info', icon: 'event' },
  paused: { label: 'Paused', tone: 'neutral', icon: 'pause' },
  completed: { label: 'Finished', tone: 'brand', icon: 'check' },
  failed: { label: 'Failed', tone: 'danger', icon: 'close' },
};
