import type { Terminal } from '../../services/api';
import type { Status } from '../ui';

export const TERMINAL_STATUSES: Record<Terminal['status'], Status> = {
  requested: { label: 'Requested', tone: 'warning' },
  approved: { label: 'Approved', tone: 'info' },
  shipped: { label: 'Shipped', tone: 'purple' },
  active: { label: 'Active', tone: 'brand' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

export function getTerminalName({ serialSuffix }: Terminal): string {
  return serialSuffix ? `Terminal ${serialSuffix}` : 'New terminal';
}
