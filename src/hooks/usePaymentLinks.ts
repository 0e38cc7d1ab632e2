import type { UseQueryResult } from '@tanstack/react-query';
import {
  getPaymentLink,
  getQuickCharge,
  listPaymentLinks,
  setPaymentLinkActive,
  type ListPaymentLinksData,
  type ListPaymentLinksResponse,
  type PaymentLink,
  type QuickCharge,
} from '../services/api';
import { useBusinessMutation, type ApiMutation } from './useApiMutation';
import {
  useBusinessList,
  useBusinessQuery,
  useCacheWriter,
  type ListQuery,
} from './useScopedQuery';

export type PaymentLinkFilters = Pick<
  NonNullable<ListPaymentLinksData['query']>,
  'search' | 'status'
>;

const LINK_POLL_INTERVAL_MS = 4000;
const CHARGE_POLL_INTERVAL_MS = 2000;

export function usePaymentLinks(filters: PaymentLinkFilters): ListQuery<ListPaymentLinksResponse> {
  return useBusinessList(['paymentLinks', filters], (businessId, cursor) =>
    listPaymentLinks({ path: { businessId }, query: { ...filters, cursor } }),
  );
}

/** With `isPolling`, a payment appears without a manual refresh. */
export function usePaymentLink(
  linkId: string,
  { isPolling = false } = {},
): UseQueryResult<PaymentLink> {
  return useBusinessQuery(
    ['paymentLink', linkId],
    (businessId) => getPaymentLink({ path: { businessId, linkId } }),
    { refetchInterval: isPolling && LINK_POLL_INTERVAL_MS },
  );
}

/** Turns a link on or off, and caches the response so that the switch does not wait for a refetch. */
export function useLinkActivation(linkId: string): ApiMutation<boolean, PaymentLink> {
  const writeCache = useCacheWriter();
  return useBusinessMutation(async (businessId, isActive: boolean) => {
    const response = await setPaymentLinkActive({
      path: { businessId, linkId },
      body: { isActive },
    });
    writeCache(['paymentLink', linkId], response.data);
    return response;
  });
}

/** Polls while the charge is open. */
export function useQuickCharge(chargeId: string): UseQueryResult<QuickCharge> {
  return useBusinessQuery(
    ['quickCharge', chargeId],
    (businessId) => getQuickCharge({ path: { businessId, chargeId } }),
    { refetchInterval: ({ state }) => state.data?.status === 'open' && CHARGE_POLL_INTERVAL_MS },
  );
}
