import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import {
  getInvoice,
  listInvoices,
  listItemSuggestions,
  type ApiCall,
  type CurrencyCode,
  type Invoice,
  type InvoiceSummary,
  type ItemSuggestion,
  type ListInvoicesResponse,
} from '../services/api';
import type { InvoiceDraft, Queued } from '../services/drafts';
import type { InvoiceFilters } from '../types/routes/invoices';
import { isUnpaid } from '../utils/invoices';
import { matchesSearch } from '../utils/search';
import { useBusinessMutation, type ApiMutation } from './useApiMutation';
import { useQueuedDrafts } from './useDraftQueue';
import {
  useBusinessList,
  useBusinessQuery,
  useCacheWriter,
  type ListQuery,
} from './useScopedQuery';

const PAYMENT_POLL_INTERVAL_MS = 4_000;

export type InvoiceListItem = InvoiceSummary | Queued<InvoiceDraft>;

type InvoiceSearch = InvoiceFilters & { search?: string };

interface InvoiceList {
  query: ListQuery<ListInvoicesResponse>;
  items: InvoiceListItem[];
}

function matchesFilters({ body, customerName }: InvoiceDraft, filters: InvoiceSearch): boolean {
  const { status = 'draft', customerId, currency, dueFrom, dueTo, search } = filters;
  return (
    status === 'draft' &&
    (!customerId || body.customerId === customerId) &&
    (!currency || body.currency === currency) &&
    (!dueFrom || body.dueDate >= dueFrom) &&
    (!dueTo || body.dueDate <= dueTo) &&
    matchesSearch(search, customerName)
  );
}

/** Lists queued drafts first; a queued edit replaces the server's draft. Polls while in focus. */
export function useInvoiceList(filters: InvoiceSearch): InvoiceList {
  const query = useBusinessList(
    ['invoices', filters],
    (businessId, cursor) => listInvoices({ path: { businessId }, query: { ...filters, cursor } }),
    { isPolling: useIsFocused() },
  );
  const drafts = useQueuedDrafts('invoice');
  const serverItems = (query.data?.items ?? []).filter(
    (invoice) => !drafts.some(({ id }) => id === invoice.id),
  );
  const queuedItems = drafts.filter((draft) => matchesFilters(draft, filters));
  return { query, items: [...queuedItems, ...serverItems] };
}

/** With `isPolling`, an unpaid invoice is refetched until it is paid or cancelled. */
export function useInvoice(invoiceId: string, { isPolling = false } = {}): UseQueryResult<Invoice> {
  return useBusinessQuery<Invoice>(
    ['invoice', invoiceId],
    (businessId) => getInvoice({ path: { businessId, invoiceId } }),
    {
      refetchInterval: ({ state: { data } }) =>
        isPolling && data && isUnpaid(data) ? PAYMENT_POLL_INTERVAL_MS : false,
    },
  );
}

/** A write that answers with the changed invoice, which replaces the cached one at once. */
export function useInvoiceMutation<Input = void>(
  invoiceId: string,
  request: (path: { businessId: string; invoiceId: string }, input: Input) => ApiCall<Invoice>,
): ApiMutation<Input, Invoice> {
  const writeCache = useCacheWriter();
  return useBusinessMutation(async (businessId, input: Input) => {
    const response = await request({ businessId, invoiceId }, input);
    writeCache(['invoice', invoiceId], response.data);
    return response;
  });
}

export function useItemSuggestions(currency: CurrencyCode, search: string): ItemSuggestion[] {
  const { data } = useBusinessQuery(
    ['itemSuggestions', currency, search],
    (businessId) => listItemSuggestions({ path: { businessId }, query: { currency, search } }),
    { placeholderData: keepPreviousData, ...(search && { gcTime: 0 }) },
  );
  return data?.items ?? [];
}
