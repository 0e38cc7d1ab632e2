import type { UseQueryResult } from '@tanstack/react-query';
import {
  cancelDeposit,
  createDeposit,
  getDeposit,
  listDepositMethods,
  type CreateDepositData,
  type CurrencyCode,
  type Deposit,
  type ListDepositMethodsResponse,
} from '../services/api';
import { useBusinessMutation, type ApiMutation } from './useApiMutation';
import { useMoneyAction, type MoneyAction } from './useMoneyAction';
import { useBusinessQuery } from './useScopedQuery';
import { getPollInterval } from './useTransactions';

export function useDepositMethods(
  currency: CurrencyCode,
): UseQueryResult<ListDepositMethodsResponse> {
  return useBusinessQuery(['depositMethods', currency], (businessId) =>
    listDepositMethods({ path: { businessId }, query: { currency } }),
  );
}

export function useDeposit(depositId: string): UseQueryResult<Deposit> {
  return useBusinessQuery(
    ['deposit', depositId],
    (businessId) => getDeposit({ path: { businessId, depositId } }),
    {
      refetchInterval: ({ state }) => getPollInterval(state.data),
    },
  );
}

export function useCreateDeposit(): MoneyAction<CreateDepositData['body'], Deposit> {
  return useMoneyAction(
    ({ businessId, headers }, body) => createDeposit({ path: { businessId }, headers, body }),
    {
      requiresPin: false,
    },
  );
}

export function useCancelDeposit(): ApiMutation<string, Deposit> {
  return useBusinessMutation((businessId, depositId) =>
    cancelDeposit({ path: { businessId, depositId } }),
  );
}
