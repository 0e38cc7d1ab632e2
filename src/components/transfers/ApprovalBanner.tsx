import type { ReactNode } from 'react';
import { useDates } from '../../hooks';
import type { Approval } from '../../services/api';
import { Banner } from '../ui';

/** Explains a request that is waiting, was rejected or has expired. */
export function ApprovalBanner({ approval }: { approval: Approval | null }): ReactNode {
  const { formatDateAndTime } = useDates();
  switch (approval?.status) {
    case 'pending':
      return (
        <Banner
          icon="how-to-reg"
          title="Waiting for an approver"
          message={`Nothing is sent until someone else approves. It expires on ${formatDateAndTime(approval.expiresAt)}.`}
        />
      );
    case 'rejected':
      return (
        <Banner
          icon="block"
          tone="danger"
          title={`Rejected by ${approval.reviewedByName}`}
          message={`“${approval.rejectionReason}”`}
        />
      );
    case 'expired':
      return (
        <Banner
          icon="timer-off"
          tone="neutral"
          title="Nobody approved it in time"
          message="Set it up again if you still need it."
        />
      );
    default:
      return null;
  }
}
