import type { UseQueryResult } from '@tanstack/react-query';
import {
  getRecipient,
  listRecipients,
  lookUpRecipient,
  removeRecipient,
  updateRecipient,
  type ListRecipientsData,
  type ListRecipientsResponse,
  type LookUpRecipientData,
  type Recipient,
} from '../services/api';
import { useBusinessMutation, type ApiMutation } from './useApiMutation';
import { useAppNavigation } from './useAppNavigation';
import {
  useBusinessList,
  useBusinessQuery,
  useCacheWriter,
  type ListQuery,
} from './useScopedQuery';

export function useRecipients(
  filters: ListRecipientsData['query'],
): ListQuery<ListRecipientsResponse> {
  return useBusinessList(['recipients', filters], (businessId, cursor) =>
    listRecipients({ path: { businessId }, query: { ...filters, cursor } }),
  );
}

/** Loads a recipient by id or by handle. It stays disabled without either. */
export function useRecipient({
  recipientId,
  handle,
}: {
  recipientId?: string;
  handle?: string;
}): UseQueryResult<Recipient> {
  return useBusinessQuery(
    ['recipient', recipientId ?? { handle }],
    (businessId) =>
      recipientId
        ? getRecipient({ path: { businessId, recipientId } })
        : lookUpRecipient({
            path: { businessId },
            body: { type: 'business', handle: handle ?? '' },
          }),
    { enabled: Boolean(recipientId ?? handle) },
  );
}

/** The returned function gives `recipient` to the open Transfer screen, or opens a new one. */
export function useStartTransfer(): (recipient: Recipient) => void {
  const navigation = useAppNavigation();
  const writeCache = useCacheWriter();
  return (recipient) => {
    writeCache(['recipient', recipient.id], recipient);
    navigation.navigate('Transfer', { recipientId: recipient.id }, { pop: true });
  };
}

export function useLookUpRecipient(): ApiMutation<LookUpRecipientData['body'], Recipient> {
  return useBusinessMutation((businessId, body) => lookUpRecipient({ path: { businessId }, body }));
}

export function useUpdateRecipient(): ApiMutation<
  { recipientId: string; isSaved: boolean },
  Recipient
> {
  return useBusinessMutation((businessId, { recipientId, isSaved }) =>
    updateRecipient({ path: { businessId, recipientId }, body: { isSaved } }),
  );
}

export function useRemoveRecipient(): ApiMutation<string, unknown> {
  return useBusinessMutation((businessId, recipientId) =>
    removeRecipient({ path: { businessId, recipientId } }),
  );
}
