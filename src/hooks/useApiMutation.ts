import { hashKey, useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorMessage, type ApiCall } from '../services/api';
import { ALL_USERS_KEY } from '../services/query/queryKeys';
import { useBusiness } from './useAccount';
import { useBusinessKey } from './useScopedQuery';
import { useToast } from './useToast';

export interface ApiMutation<Input, Data> {
  /** Rejects on failure. Use it inside `useFormSubmit`, which shows the error on the form. */
  mutateAsync: (input: Input) => Promise<Data>;
  /** Shows a failure in a toast. Use it for a button outside a form. */
  mutate: (input: Input, onSuccess?: (data: Data) => void) => void;
  isPending: boolean;
}

/** The returned function refetches the mounted queries and marks the other ones stale. */
export function useRefreshQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ALL_USERS_KEY });
}

/**
 * A write outside a business. It is never retried or queued, and it refreshes the cached queries.
 * Repeating a call whose input is still in flight sends no second request.
 */
export function useApiMutation<Data, Input = void>(
  request: (input: Input) => ApiCall<Data>,
  mutationKey?: QueryKey,
): ApiMutation<Input, Data> {
  const refreshQueries = useRefreshQueries();
  const showToast = useToast();
  const [requestsByInput] = useState(() => new Map<string, Promise<Data>>());
  const mutation = useMutation({
    mutationKey,
    mutationFn: async (input: Input) => (await request(input)).data,
    // Also after a failure: a conflict means that the cached record is out of date.
    onSettled: () => void refreshQueries(),
  });

  function mutateAsync(input: Input): Promise<Data> {
    const inputHash = hashKey([input]);
    const pendingRequest =
      requestsByInput.get(inputHash) ??
      mutation.mutateAsync(input).finally(() => requestsByInput.delete(inputHash));
    requestsByInput.set(inputHash, pendingRequest);
    return pendingRequest;
  }

  function mutate(input: Input, onSuccess?: (data: Data) => void): void {
    if (requestsByInput.has(hashKey([input]))) return;
    mutateAsync(input).then(onSuccess, (error) => showToast(getErrorMessage(error), 'error'));
  }

  return { mutateAsync, mutate, isPending: mutation.isPending };
}

/** `useApiMutation` in the active business. Requests that move money use `useMoneyAction`. */
export function useBusinessMutation<Data, Input = void>(
  request: (businessId: string, input: Input) => ApiCall<Data>,
): ApiMutation<Input, Data> {
  const businessId = useBusiness().id;
  return useApiMutation((input: Input) => request(businessId, input), useBusinessKey());
}
