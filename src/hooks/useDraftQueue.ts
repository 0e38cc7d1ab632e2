import { useEffect, useEffectEvent, useMemo } from 'react';
import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { Draft, Queued } from '../services/drafts';
import { useAppDispatch, useAppSelector } from '../store';
import {
  discardDrafts,
  restoreDrafts,
  saveDraft,
  selectUserDrafts,
  syncDrafts,
  type SaveOutcome,
} from '../store/draftQueue';
import { useAccount, useBusiness } from './useAccount';
import { useConfirm } from './useConfirm';
import { useDeviceServices } from './useDeviceServices';
import { useIsOnline } from './useIsOnline';
import { useToast } from './useToast';

const RETRY_INTERVAL_MS = 30_000;

type DraftOfKind<Kind> = Extract<Queued, { kind: Kind }>;

/** The queued drafts of `kind` in the active business, newest first. */
export function useQueuedDrafts<Kind extends Draft['kind']>(kind: Kind): DraftOfKind<Kind>[] {
  const businessId = useBusiness().id;
  const drafts = useAppSelector(selectUserDrafts);
  return useMemo(
    () =>
      drafts
        .filter(
          (draft): draft is DraftOfKind<Kind> =>
            draft.kind === kind && draft.businessId === businessId,
        )
        .reverse(),
    [drafts, kind, businessId],
  );
}

interface DraftActions {
  /** Rejects if the server refuses the draft. Tells the user when the draft is queued instead. */
  saveDraft: (draft: Draft) => Promise<SaveOutcome>;
  /** Resolves to true if the user confirmed and the draft is gone. */
  confirmDiscard: (draft: Queued) => Promise<boolean>;
}

export function useDraftActions(): DraftActions {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const scope = { userId: useAccount().user.id, businessId: useBusiness().id };
  return {
    async saveDraft(draft) {
      const outcome = await dispatch(saveDraft(scope, draft));
      if (outcome === 'queued') showToast('Saved. It will sync by itself.');
      return outcome;
    },
    async confirmDiscard(draft) {
      const isConfirmed = await confirm({
        title: draft.isNew ? `Discard this ${draft.kind}?` : 'Discard these changes?',
        message: 'The only copy is on this phone, so you can’t undo this.',
        confirmLabel: 'Discard',
        isDestructive: true,
      });
      if (isConfirmed) await dispatch(discardDrafts([draft]));
      return isConfirmed;
    },
  };
}

/** Restores the signed-in user's queue, and uploads it whenever the app is online. */
export function useDraftSync(): void {
  const dispatch = useAppDispatch();
  const { crashReporter } = useDeviceServices();
  const isOnline = useIsOnline();
  const userId = useAppSelector((state) => state.session.credentials?.userId);
  const uploadableCount = useAppSelector(
    (state) => selectUserDrafts(state).filter((draft) => !draft.rejection).length,
  );
  const queueLength = useAppSelector((state) => selectUserDrafts(state).length);

  useEffect(() => {
    if (userId) dispatch(restoreDrafts(userId)).catch(crashReporter.recordError);
  }, [dispatch, crashReporter, userId]);

  // `queueLength` is a dependency because a customer that leaves the queue releases its invoices.
  useEffect(() => {
    if (!isOnline || uploadableCount === 0) return;
    const startSync = (): void => void dispatch(syncDrafts()).catch(crashReporter.recordError);
    startSync();
    const timer = setInterval(startSync, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, crashReporter, isOnline, uploadableCount, queueLength]);
}

/** Shows the field errors of a rejected `draft` at their fields in `form`. */
export function useRejectionErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  draft: Queued | undefined,
): void {
  const rejection = draft?.rejection;
  const showErrors = useEffectEvent(() => {
    for (const { field, message } of rejection?.fieldErrors ?? []) {
      if (get(form.getValues(), field) !== undefined)
        form.setError(field as Path<Values>, { message });
    }
  });
  useEffect(() => showErrors(), [rejection]);
}
