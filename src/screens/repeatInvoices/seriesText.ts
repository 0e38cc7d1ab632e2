import type { Status } from '../../components/ui';
import type { RepeatInvoice } from '../../services/api';
import type { IconName } from '../../types/icons';
import { formatCount } from '../../utils/text';

export const SERIES_STATUSES: Record<RepeatInvoice['status'], Status & { icon: IconName }> = {
  active: { label: 'Active', tone: 'purple', icon: 'autorenew' },
  paused: { label: 'Paused', tone: 'warning', icon: 'pause' },
  ended: { label: 'Ended', tone: 'neutral', icon: 'history' },
};

/** Completes "due …". */
export function describePaymentTerm(dayCount: number): string {
  return dayCount === 0
    ? 'on the day it’s sent'
    : `${formatCount(dayCount, 'day')} after it’s sent`;
}
