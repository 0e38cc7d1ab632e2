import type { Status } from '../../components/ui';
import type { TopUpBatch, TopUpItem } from '../../services/api';
import type { IconName } from '../../types/icons';

export const ITEM_STATUSES: Record<TopUpItem['status'], Status & { icon: IconName }> = {
  pending: { label: 'Sending', tone: 'info', icon: 'schedule' },
  success: { label: 'Sent', tone: 'brand', icon: 'check' },
  failed: { label: 'Refunded', tone: 'danger', icon: 'undo' },
};

interface BatchSummary {
  outcome: 'pending' | 'success' | 'partial' | 'failed';
  title: string;
  status: Status & { icon: IconName };
}

export function summarizeBatch({ items }: TopUpBatch): BatchSummary {
  const sentCount = items.filter(({ status }) => status === 'success').length;
  const isSingle = items.length === 1;
  const countTitle = `${sentCount} of ${items.length} sent`;
  if (items.some(({ status }) => status === 'pending')) {
    const title = sentCount === 0 ? 'Sending…' : `${countTitle} so far`;
    return { outcome: 'pending', title, status: ITEM_STATUSES.pending };
  }
  if (sentCount === items.length) {
    const title = isSingle ? 'Sent' : `All ${sentCount} sent`;
    return { outcome: 'success', title, status: ITEM_STATUSES.success };
  }
  if (sentCount === 0) {
    const title = isSingle ? 'Not sent' : 'None were sent';
    return { outcome: 'failed', title, status: ITEM_STATUSES.failed };
  }
  return {
    outcome: 'partial',
    title: countTitle,
    status: { label: `${sentCount} of ${items.length}`, tone: 'warning', icon: 'done-all' },
  };
}
