import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getTapPayment, type TapPayment } from '../services/api';
import type { NfcState } from '../services/device/types';
import { useDeviceServices } from './useDeviceServices';
import { useBusinessQuery, useCacheWriter } from './useScopedQuery';

const CACHE_KEY = 'tapPayment';
const PAYMENT_POLL_INTERVAL_MS = 1000;
const NFC_POLL_INTERVAL_MS = 2000;

/**
 * Reads the state again when the app returns to the foreground. It also polls, because Android's
 * quick settings change NFC while the app stays active.
 */
export function useNfcState(): UseQueryResult<NfcState> {
  const { nfc } = useDeviceServices();
  return useQuery({
    queryKey: ['nfcState'],
    queryFn: () => nfc.getState(),
    networkMode: 'always',
    gcTime: 0,
    refetchInterval: NFC_POLL_INTERVAL_MS,
  });
}

/** Polls until the rail has a result. */
export function useTapPayment(paymentId: string): UseQueryResult<TapPayment> {
  return useBusinessQuery(
    [CACHE_KEY, paymentId],
    (businessId) => getTapPayment({ path: { businessId, paymentId } }),
    { refetchInterval: ({ state }) => state.data?.state === 'waiting' && PAYMENT_POLL_INTERVAL_MS },
  );
}

/** The returned function makes a response available to `useTapPayment` without another request. */
export function useCacheTapPayment(): (payment: TapPayment) => void {
  const writeCache = useCacheWriter();
  return (payment) => writeCache([CACHE_KEY, payment.id], payment);
}
