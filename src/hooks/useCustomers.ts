import type { UseQueryResult } from '@tanstack/react-query';
import {
  getCustomer,
  listCustomers,
  type Customer,
  type ListCustomersResponse,
} from '../services/api';
import type { CustomerDraft, Queued } from '../services/drafts';
import { matchesSearch } from '../utils/search';
import { useQueuedDrafts } from './useDraftQueue';
import { useIsOnline } from './useIsOnline';
import { useBusinessList, useBusinessQuery, type ListQuery } from './useScopedQuery';

/** The server's maximum. The first page is what the phone keeps for offline invoices. */
const PAGE_SIZE = 100;

export interface CustomerListItem {
  id: string;
  name: string;
  email?: string | null;
  phone?: string | null;
  /** Set while the customer, or an edit of it, is only on the device. */
  draft?: Queued<CustomerDraft>;
}

interface CustomerList {
  query: ListQuery<ListCustomersResponse>;
  items: CustomerListItem[];
}

/** Lists queued customers first. While offline, it searches the cached customers on the device. */
export function useCustomerList(search?: string, { enabled = true } = {}): CustomerList {
  const serverSearch = useIsOnline() ? search : undefined;
  const query = useBusinessList(
    ['customers', serverSearch],
    (businessId, cursor) =>
      listCustomers({
        path: { businessId },
        query: { search: serverSearch, cursor, limit: PAGE_SIZE },
      }),
    { enabled },
  );
  const drafts = useQueuedDrafts('customer');
  const isMatch = ({ name, email, phone }: CustomerListItem): boolean =>
    matchesSearch(search, name, email, phone);
  const queuedItems = drafts.map((draft) => ({ ...draft.body, id: draft.id, draft }));
  const serverItems = (query.data?.items ?? [])
    .filter((customer) => !drafts.some(({ id }) => id === customer.id))
    .filter((customer) => serverSearch === search || isMatch(customer));
  return { query, items: [...queuedItems.filter(isMatch), ...serverItems] };
}

export function useCustomer(customerId: string): UseQueryResult<Customer> {
  return useBusinessQuery(['customer', customerId], (businessId) =>
    getCustomer({ path: { businessId, customerId } }),
  );
}
