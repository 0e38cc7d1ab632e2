import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
import { onlineManager } from '@tanstack/react-query';
import type { RootState } from '.';
import { ApiError } from '../services/api';
import {
  readStoredDrafts,
  removeStoredDraft,
  uploadDraft,
  writeStoredDraft,
  type Draft,
  type DraftScope,
  type Queued,
} from '../services/drafts';
import { ALL_USERS_KEY } from '../services/query/queryKeys';
import type { AppThunk } from './types';

/** Client errors after which the same request can still succeed. */
const RETRYABLE_STATUSES = [401, 408, 429];

/** Per user. Editing a queued draft is possible at the limit too. */
export const MAX_QUEUE_LENGTH = 200;

const adapter = createEntityAdapter<Queued>({
  sortComparer: (first, second) => first.queuedAt - second.queuedAt,
});

/** Customer and invoice drafts that the server does not have yet. Device storage mirrors it. */
export const draftQueueSlice = createSlice({
  name: 'draftQueue',
  initialState: adapter.getInitialState(),
  reducers: {
    draftsRestored: adapter.setAll,
    draftQueued: adapter.setOne,
    draftRemoved: adapter.removeOne,
  },
});

const { draftsRestored, draftQueued, draftRemoved } = draftQueueSlice.actions;

/** The signed-in user's drafts in all of their businesses, oldest first. */
export const selectUserDrafts = createSelector(
  [(state: RootState) => state.draftQueue, (state: RootState) => state.session.credentials?.userId],
  (queue, userId) =>
    adapter
      .getSelectors()
      .selectAll(queue)
      .filter((draft) => draft.userId === userId),
);

/** True for an invoice whose customer exists only in `queue`. */
export function isWaitingForCustomer(draft: Draft, queue: readonly Queued[]): boolean {
  return (
    draft.kind === 'invoice' && queue.some(({ id, isNew }) => isNew && id === draft.body.customerId)
  );
}

function isRejection(error: unknown): error is ApiError {
  const status = error instanceof ApiError ? error.status : null;
  return status !== null && status < 500 && !RETRYABLE_STATUSES.includes(status);
}

let lastTask: Promise<unknown> = Promise.resolve();

/** Runs `task` after the earlier ones, so that an upload never overtakes or removes a newer edit. */
function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = lastTask.then(task);
  lastTask = result.catch(() => undefined);
  return result;
}

function enqueueDraft(draft: Queued): AppThunk {
  return async (dispatch) => {
    await writeStoredDraft(draft);
    dispatch(draftQueued(draft));
  };
}

function dequeueDraft(draft: Queued): AppThunk {
  return async (dispatch) => {
    await removeStoredDraft(draft);
    dispatch(draftRemoved(draft.id));
  };
}

/** Resolves to false if the upload has to wait. Rejects if the server refuses the draft. */
function attemptUpload(draft: Queued): AppThunk<boolean> {
  return async (dispatch, getState) => {
    const isOwnSession = getState().session.credentials?.userId === draft.userId;
    const isWaiting = isWaitingForCustomer(draft, selectUserDrafts(getState()));
    if (!onlineManager.isOnline() || !isOwnSession || isWaiting) return false;
    try {
      await uploadDraft(draft, draft.businessId);
    } catch (error) {
      if (isRejection(error)) throw error;
      return false;
    }
    await dispatch(dequeueDraft(draft));
    return true;
  };
}

export function restoreDrafts(userId: string): AppThunk {
  return (dispatch) =>
    runExclusively(async () => {
      dispatch(draftsRestored(await readStoredDrafts(userId)));
    });
}

export type SaveOutcome = 'uploaded' | 'queued';

/** Uploads `draft`, or queues it if that has to wait. Rejects on a refusal or a full queue. */
export function saveDraft(scope: DraftScope, draft: Draft): AppThunk<SaveOutcome> {
  return (dispatch, getState, { queryClient }) =>
    runExclusively(async () => {
      const queuedDraft = { ...draft, ...scope, queuedAt: Date.now(), rejection: null };
      if (await dispatch(attemptUpload(queuedDraft))) {
        void queryClient.invalidateQueries({ queryKey: ALL_USERS_KEY });
        return 'uploaded';
      }
      const otherDrafts = selectUserDrafts(getState()).filter(({ id }) => id !== draft.id);
      if (otherDrafts.length >= MAX_QUEUE_LENGTH) {
        const detail = `This phone already holds ${MAX_QUEUE_LENGTH} drafts. Reconnect to sync them, or discard one.`;
        throw new ApiError(null, { code: 'draft_queue_full', detail });
      }
      await dispatch(enqueueDraft(queuedDraft));
      return 'queued';
    });
}

/** Uploads customers, then invoices. A refused draft stays queued with its rejection. */
export function syncDrafts(): AppThunk {
  return (dispatch, getState, { queryClient }) =>
    runExclusively(async () => {
      const drafts = selectUserDrafts(getState()).filter((draft) => !draft.rejection);
      let uploadCount = 0;
      for (const kind of ['customer', 'invoice']) {
        for (const draft of drafts.filter((candidate) => candidate.kind === kind)) {
          try {
            if (await dispatch(attemptUpload(draft))) uploadCount++;
          } catch (error) {
            if (!isRejection(error)) throw error;
            const { message, fieldErrors } = error;
            await dispatch(enqueueDraft({ ...draft, rejection: { message, fieldErrors } }));
          }
        }
      }
      if (uploadCount > 0) void queryClient.invalidateQueries({ queryKey: ALL_USERS_KEY });
    });
}

export function discardDrafts(drafts: readonly Queued[]): AppThunk {
  return (dispatch) =>
    runExclusively(async () => {
      await Promise.all(drafts.map((draft) => dispatch(dequeueDraft(draft))));
    });
}
