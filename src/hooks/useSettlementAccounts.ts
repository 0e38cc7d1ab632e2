import type { UseQueryResult } from '@tanstack/react-query';
import {
  createSettlementAccount,
  deleteSettlementAccount,
  listSettlementAccounts,
  setDefaultSettlementAccount,
  setSettlementDestination,
  type CreateSettlementAccountData,
  type ListSettlementAccountsResponse,
  type SetSettlementDestinationData,
  type SettlementAccount,
} from '../services/api';
import { useBusinessMutation, type ApiMutation } from './useApiMutation';
import { useBusinessQuery } from './useScopedQuery';

interface AccountChange {
  accountId: string;
  pin: string;
}

export function useSettlementAccounts(): UseQueryResult<ListSettlementAccountsResponse> {
  return useBusinessQuery(['settlementAccounts'], (businessId) =>
    listSettlementAccounts({ path: { businessId } }),
  );
}

export function useCreateSettlementAccount(): ApiMutation<
  CreateSettlementAccountData['body'],
  SettlementAccount
> {
  return useBusinessMutation((businessId, body) =>
    createSettlementAccount({ path: { businessId }, body }),
  );
}

export function useSetDefaultSettlementAccount(): ApiMutation<AccountChange, unknown> {
  return useBusinessMutation((businessId, { accountId, pin }) =>
    setDefaultSettlementAccount({ path: { businessId, accountId }, body: { pin } }),
  );
}

export function useDeleteSettlementAccount(): ApiMutation<AccountChange, unknown> {
  return useBusinessMutation((businessId, { accountId, pin }) =>
    deleteSettlementAccount({ path: { businessId, accountId }, body: { pin } }),
  );
}

export function useSetSettlementDestination(): ApiMutation<
  SetSettlementDestinationData['body'],
  unknown
> {
  return useBusinessMutation((businessId, body) =>
    setSettlementDestination({ path: { businessId }, body }),
  );
}
