import { useSyncExternalStore } from 'react';
import type { Instant } from '../utils/dates';

const POLL_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the whole seconds until `deadline`, or 0 if it has passed or is null. */
export function useCountdown(deadline: Instant | null | undefined): number {
  return useSyncExternalStore(subscribeToClock, () =>
    deadline ? Math.max(0, Math.ceil((new Date(deadline).getTime() - Date.now()) / 1000)) : 0,
  );
}
