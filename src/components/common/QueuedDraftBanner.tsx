import type { ReactNode } from 'react';
import type { Queued } from '../../services/drafts';
import { Banner, type Status } from '../ui';

export function getDraftStatus({ rejection }: Queued): Status {
  return rejection
    ? { label: 'Not synced', tone: 'danger' }
    : { label: 'Will sync', tone: 'warning' };
}

/** Says where a queued draft is, or why the server refused it. */
export function describeDraft({ rejection }: Queued): string {
  if (!rejection) return 'Saved on this phone';
  return rejection.fieldErrors.map(({ message }) => message).join(' ') || rejection.message;
}

interface QueuedDraftBannerProps {
  draft: Queued | undefined;
  onPress?: () => void;
}

export function QueuedDraftBanner({ draft, onPress }: QueuedDraftBannerProps): ReactNode {
  if (!draft) return null;
  const subject = draft.isNew ? `This ${draft.kind}` : 'Your edit';
  return (
    <Banner
      tone={getDraftStatus(draft).tone}
      icon={draft.rejection ? 'sync-problem' : 'cloud-upload'}
      title={draft.rejection ? `${subject} couldn’t sync` : `${subject} is waiting to sync`}
      message={describeDraft(draft)}
      onPress={onPress}
    />
  );
}
