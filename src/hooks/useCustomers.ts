import type { UseQueryResult } from '@tanstack/react-query';
import {
  getCustomer,
  listCustomers,
  type Customer,
  type ListCustomersResponse,
} from '../services/api';
import type { CustomerDraft, Queued } from '../services/drafts';
import { matchesSearch } from '../utils/search';
import { useCustomerDirectory } from './useCustomerDirectory';
import { useQueuedDrafts } from './useDraftQueue';
import { useIsOnline } from './useIsOnline';
import { useBusinessList, useBusinessQuery, type ListQuery } from './useScopedQuery';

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

/** Concatenates `lists`, keeping the first occurrence of each customer. */
function mergeCustomers(...lists: CustomerListItem[][]): CustomerListItem[] {
  const customersById = new Map<string, CustomerListItem>();
  for (const customer of lists.flat()) {
    if (!customersById.has(customer.id)) customersById.set(customer.id, customer);
  }
  return [...customersById.values()];
}

/** Lists queued customers first. While offline, it searches the cached customers on the device. */
export function useCustomerList(search?: string): CustomerList {
  const isOnline = useIsOnline();
  const serverSearch = isOnline ? search : undefined;
  const query = useBusinessList(['customers', serverSearch], (businessId, cursor) =>
    listCustomers({ path: { businessId }, query: { search: serverSearch, cursor } }),
  );
  const directory = useCustomerDirectory();
  const drafts = useQueuedDrafts('customer');
  const isMatch = ({ name, email, phone }: CustomerListItem): boolean =>
    matchesSearch(search, name, email, phone);
  const queuedItems = drafts.map((draft) => ({ ...draft.body, id: draft.id, draft }));
  const listedItems = query.data?.items ?? [];
  const items = isOnline
    ? mergeCustomers(queuedItems.filter(isMatch), listedItems)
    : mergeCustomers(queuedItems, listedItems, directory).filter(isMatch);
  return { query, items };
}

export function useCustomer(customerId: string): UseQueryResult<Customer> {
  return useBusinessQuery(['customer', customerId], (businessId) =>
    getCustomer({ path: { businessId, customerId } }),
  );
}
