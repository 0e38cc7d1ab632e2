import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks';
import { useDraftActions } from '../../hooks/useDraftQueue';
import type { Queued } from '../../services/drafts';
import { IconButton } from '../ui';

/** The title bar action of an editor that has a queued draft open. */
export function DiscardDraftButton({ draft }: { draft: Queued }): ReactNode {
  const navigation = useAppNavigation();
  const { confirmDiscard } = useDraftActions();
  async function discardDraft(): Promise<void> {
    if (await confirmDiscard(draft)) navigation.goBack();
  }
  return <IconButton icon="delete-outline" label="Discard draft" onPress={discardDraft} />;
}
