import { useAppSelector } from '../store';

/** A `Modal` is a native window above the lock screen, so it must not be shown while this is true. */
export function useIsLocked(): boolean {
  return useAppSelector((state) => state.appLock.isLocked);
}
