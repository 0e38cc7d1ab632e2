import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '../store';
import { lockRequested } from '../store/appLock';

/** Long enough to fetch a code or share a link in another app. */
export const LOCK_TIMEOUT_MINUTES = 2;

/** Requests the lock after `LOCK_TIMEOUT_MINUTES` in the background. */
export function useBackgroundLock(): { isInBackground: boolean } {
  const dispatch = useAppDispatch();
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    let backgroundedAt: number | null = null;
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') {
        backgroundedAt ??= Date.now();
        setIsInBackground(true);
      } else if (status === 'active' && backgroundedAt !== null) {
        const elapsedMs = Date.now() - backgroundedAt;
        // A negative duration means that the device's clock was set back.
        if (elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MINUTES * 60_000) dispatch(lockRequested());
        backgroundedAt = null;
        setIsInBackground(false);
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  return { isInBackground };
}
