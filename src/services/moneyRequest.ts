// The idempotency protocol of a request that moves money: store a key, send once, and if no
// conclusive answer arrives, ask the server what became of the key.
import { onlineManager } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { ApiError, resolveIdempotencyKey, type ResolveIdempotencyKeyResponse } from './api';
import { createStoredValue, type StoredValue } from './storage';

const RESOLVE_RETRY_DELAY_MS = 2_000;

export interface PendingRequest {
  key: string;
  summary: string;
}

export type Attempt<Data> =
  | { hasResponse: true; data: Data }
  | { hasResponse: false; request: PendingRequest; error: unknown };

export type Outcome = ResolveIdempotencyKeyResponse;

/** Survives sign-out, so that the same user's next session still learns the outcome. */
export function createPendingRequestStore(
  userId: string,
  businessId: string,
): StoredValue<PendingRequest> {
  return createStoredValue(`money-request:${userId}:${businessId}`);
}

/** True if the server answered that it did not run the request. */
function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    error.status < 500 &&
    error.status !== 408 &&
    !error.code.startsWith('idempotency_')
  );
}

/** A key that stays stored is resolved again on the next start, so this failure is harmless. */
function removeStoredRequest(store: StoredValue<PendingRequest>): Promise<void> {
  return store.remove().catch(() => undefined);
}

/** Rejects only if no money moved. An unanswered attempt must be passed to `resolveOutcome`. */
export async function sendOnce<Data>(
  store: StoredValue<PendingRequest>,
  summary: string,
  send: (key: string) => Promise<Data>,
): Promise<Attempt<Data>> {
  const request = { key: createUuid(), summary };
  await store.write(request);
  try {
    const data = await send(request.key);
    await removeStoredRequest(store);
    return { hasResponse: true, data };
  } catch (error) {
    if (!isRefusal(error)) return { hasResponse: false, request, error };
    await removeStoredRequest(store);
    throw error;
  }
}

interface ResolveOptions {
  store: StoredValue<PendingRequest>;
  businessId: string;
  key: string;
  signal: AbortSignal;
}

/** Asks until the server answers. Resolves to null, keeping the stored key, if `signal` aborts. */
export async function resolveOutcome({
  store,
  businessId,
  key,
  signal,
}: ResolveOptions): Promise<Outcome | null> {
  while (!signal.aborted) {
    const response = onlineManager.isOnline()
      ? await resolveIdempotencyKey({ path: { businessId, key } }).catch(() => null)
      : null;
    if (signal.aborted) break;
    if (response) {
      await removeStoredRequest(store);
      return response.data;
    }
    await new Promise<void>((resolve) => setTimeout(resolve, RESOLVE_RETRY_DELAY_MS));
  }
  return null;
}
