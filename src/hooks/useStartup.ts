import { skipToken, useIsRestoring, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { getMe } from '../services/api';
import { getMeKey } from '../services/query/queryKeys';
import { useAppSelector } from '../store';
import type { Account } from './useAccount';
import { useAccountEffects } from './useAccountEffects';
import { useDeviceServices } from './useDeviceServices';
import { referenceQueryOptions } from './useReference';
import { useToast } from './useToast';

export type Startup =
  | { status: 'restoring' }
  | { status: 'loading'; error: Error | null; retry: () => void }
  | { status: 'ready'; account: Account | null };

/** Loads what every signed-in screen relies on, from the persisted cache where it has it. */
export function useStartup(): Startup {
  const { splash } = useDeviceServices();
  const showToast = useToast();
  const { status, credentials, selectedBusinessId, endReason } = useAppSelector(
    (state) => state.session,
  );
  const isRestoring = useIsRestoring() || status === 'restoring';
  const referenceQuery = useQuery(referenceQueryOptions);
  const meQuery = useQuery({
    queryKey: getMeKey(credentials?.userId ?? ''),
    queryFn: credentials ? async () => (await getMe()).data : skipToken,
  });

  const me = meQuery.data;
  const account = useMemo(
    () =>
      me
        ? {
            ...me,
            business: me.businesses.find(({ id }) => id === selectedBusinessId) ?? me.businesses[0],
          }
        : null,
    [me, selectedBusinessId],
  );
  useAccountEffects(account);

  useEffect(() => {
    if (!isRestoring) void splash.hide();
  }, [isRestoring, splash]);

  useEffect(() => {
    if (endReason) showToast(endReason, 'error');
  }, [endReason, showToast]);

  if (isRestoring) return { status: 'restoring' };
  if (status === 'signedOut' || (account && referenceQuery.data))
    return { status: 'ready', account };
  return {
    status: 'loading',
    error: meQuery.error ?? referenceQuery.error,
    retry: () => void Promise.all([meQuery.refetch(), referenceQuery.refetch()]),
  };
}
