// A list keeps only its first page on the device. The directory keeps the contact details of many
// more customers, so that an invoice can be written for them offline.
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { listCustomers, type Customer } from '../services/api';
import { ESSENTIAL_QUERY_META } from '../services/query/persistence';
import { useBusiness } from './useAccount';
import { useBusinessKey } from './useScopedQuery';

type CustomerContact = Pick<Customer, 'id' | 'name' | 'email' | 'phone'>;

/** The server's maximum. */
const PAGE_SIZE = 100;

/** Takes about a quarter of the persisted cache. */
const MAX_CUSTOMER_COUNT = 1_000;

const STALE_TIME_MS = 60 * 60 * 1000;

async function fetchContacts(businessId: string): Promise<CustomerContact[]> {
  const contacts: CustomerContact[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await listCustomers({
      path: { businessId },
      query: { cursor, limit: PAGE_SIZE },
    });
    contacts.push(...data.items.map(({ id, name, email, phone }) => ({ id, name, email, phone })));
    cursor = data.nextCursor ?? undefined;
  } while (cursor && contacts.length < MAX_CUSTOMER_COUNT);
  return contacts;
}

/** Refreshes a stale directory on mount only, because a refresh can take ten requests. */
export function useCustomerDirectory(isEnabled = true): CustomerContact[] {
  const queryClient = useQueryClient();
  const businessId = useBusiness().id;
  const options = queryOptions({
    queryKey: useBusinessKey(['customerDirectory']),
    queryFn: () => fetchContacts(businessId),
    staleTime: STALE_TIME_MS,
    meta: ESSENTIAL_QUERY_META,
  });
  const prefetchDirectory = useEffectEvent(() => queryClient.prefetchQuery(options));
  useEffect(() => {
    if (isEnabled) void prefetchDirectory();
  }, [isEnabled]);
  return useQuery({ ...options, enabled: false }).data ?? [];
}
