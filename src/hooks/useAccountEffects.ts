import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { parseBusinessKey } from '../services/query/queryKeys';
import { useAppDispatch, useAppSelector } from '../store';
import { discardDrafts, selectUserDrafts } from '../store/draftQueue';
import type { Account } from './useAccount';
import { useDeviceServices } from './useDeviceServices';
import { useToast } from './useToast';

/** Keeps the crash reporter and the device's data in step with the user's memberships. */
export function useAccountEffects(account: Account | null): void {
  const queryClient = useQueryClient();
  const { crashReporter } = useDeviceServices();

  useEffect(
    () => crashReporter.setBusinessId(account?.business?.id ?? null),
    [crashReporter, account],
  );

  // Otherwise the app would move to another business without saying why.
  const showToast = useToast();
  const previousAccountRef = useRef(account);
  useEffect(() => {
    const previousBusiness = previousAccountRef.current?.business;
    previousAccountRef.current = account;
    if (previousBusiness && account?.businesses.every(({ id }) => id !== previousBusiness.id))
      showToast(`You’re no longer part of ${previousBusiness.name}`);
  }, [account, showToast]);

  // Evicts the cached data of each business that the user no longer belongs to.
  useEffect(() => {
    if (!account) return;
    queryClient.removeQueries({
      predicate: ({ queryKey }) => {
        const scope = parseBusinessKey(queryKey);
        return scope !== null && !account.businesses.some(({ id }) => id === scope.businessId);
      },
    });
  }, [queryClient, account]);

  // No screen lists such a draft, so the user could neither correct nor discard it.
  const dispatch = useAppDispatch();
  const drafts = useAppSelector(selectUserDrafts);
  useEffect(() => {
    const orphanedDrafts = drafts.filter(
      ({ rejection, businessId }) =>
        rejection && account?.businesses.every(({ id }) => id !== businessId),
    );
    if (orphanedDrafts.length > 0) void dispatch(discardDrafts(orphanedDrafts));
  }, [dispatch, drafts, account]);
}
