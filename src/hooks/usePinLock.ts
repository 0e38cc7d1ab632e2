import { useState } from 'react';
import { getPinLock } from '../services/api';
import { useCountdown } from './useCountdown';
import { useUserQuery } from './useScopedQuery';

interface PinLockCountdown {
  /** 0 while the PIN is not locked. */
  remainingSeconds: number;
  /** Records the lock that a refused attempt reported. */
  startLock: (durationSeconds: number) => void;
}

/** Counts from the server's response, so the device's clock need not match the server's. */
export function usePinLock(isEnabled: boolean): PinLockCountdown {
  const { data, dataUpdatedAt } = useUserQuery(['pinLock'], () => getPinLock(), {
    enabled: isEnabled,
    gcTime: 0,
  });
  const [reportedDeadline, setReportedDeadline] = useState<number>();
  const fetchedDeadline = data && dataUpdatedAt + data.remainingSeconds * 1000;
  return {
    remainingSeconds: useCountdown(reportedDeadline ?? fetchedDeadline),
    startLock: (durationSeconds) => setReportedDeadline(Date.now() + durationSeconds * 1000),
  };
}
