import type { UseQueryResult } from '@tanstack/react-query';
import { cancelTransfer, createTransfer, getTransfer, type Transfer } from '../services/api';
import { useBusinessMutation, type ApiMutation } from './useApiMutation';
import { useMoneyAction, type MoneyAction } from './useMoneyAction';
import type { SendWithQuote } from './useQuote';
import { useBusinessQuery } from './useScopedQuery';

const POLL_INTERVALS_MS: Partial<Record<Transfer['status'], number>> = {
  processing: 3_000,
  pending_approval: 15_000,
};

export function useTransfer(transferId: string): UseQueryResult<Transfer> {
  return useBusinessQuery(
    ['transfer', transferId],
    (businessId) => getTransfer({ path: { businessId, transferId } }),
    {
      refetchInterval: ({ state }) => state.data && POLL_INTERVALS_MS[state.data.status],
    },
  );
}

export function useCreateTransfer(
  sendWithQuote: SendWithQuote,
): MoneyAction<{ note?: string }, Transfer> {
  return useMoneyAction(({ businessId, pin, headers }, { note }) =>
    sendWithQuote((quoteId) =>
      createTransfer({ path: { businessId }, headers, body: { quoteId, note, pin } }),
    ),
  );
}

export function useCancelTransfer(transferId: string): ApiMutation<void, Transfer> {
  return useBusinessMutation((businessId) => cancelTransfer({ path: { businessId, transferId } }));
}
