import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  getBusinessDetails,
  getProfileChecklist,
  listReceivedInvitations,
  type BusinessDetails,
  type ListReceivedInvitationsResponse,
  type ProfileChecklist,
} from '../services/api';
import { getMeKey } from '../services/query/queryKeys';
import { useAccount } from './useAccount';
import { useBusinessQuery, useUserQuery } from './useScopedQuery';
import { useSession } from './useSession';

export function useBusinessDetails(): UseQueryResult<BusinessDetails> {
  return useBusinessQuery(['businessDetails'], (businessId) =>
    getBusinessDetails({ path: { businessId } }),
  );
}

export function useProfileChecklist(): UseQueryResult<ProfileChecklist> {
  return useBusinessQuery(['profileChecklist'], (businessId) =>
    getProfileChecklist({ path: { businessId } }),
  );
}

export function useReceivedInvitations(): UseQueryResult<ListReceivedInvitationsResponse> {
  return useUserQuery(['receivedInvitations'], () => listReceivedInvitations());
}

/** The returned function switches to a business that the cached account does not list yet. */
export function useOpenNewBusiness(): (businessId: string) => Promise<void> {
  const queryClient = useQueryClient();
  const { user } = useAccount();
  const { switchBusiness } = useSession();
  return async (businessId) => {
    await queryClient.refetchQueries({ queryKey: getMeKey(user.id) });
    await switchBusiness(businessId);
  };
}
