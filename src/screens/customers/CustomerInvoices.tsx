import type { ReactNode } from 'react';
import { useRefetchOnFocus } from '../../components/common/queryStatus';
import { InvoiceRow } from '../../components/invoices/InvoiceRow';
import { ReceivableTiles } from '../../components/invoices/ReceivableTiles';
import { useAppNavigation } from '../../hooks';
import { useInvoiceList } from '../../hooks/useInvoices';
import type { Customer } from '../../services/api';
import type { InvoiceFilters } from '../../types/routes/invoices';
import { RecentRows } from '../../components/common/RecentRows';

export function CustomerInvoices({ customer }: { customer: Customer }): ReactNode {
  const navigation = useAppNavigation();
  const customerId = customer.id;
  const { query, items } = useInvoiceList({ customerId });
  useRefetchOnFocus(query, true);
  const totals = query.data?.firstPage?.totals ?? [];
  const openList = (status?: InvoiceFilters['status']): void =>
    navigation.push('FilteredInvoices', { title: customer.name, filters: { customerId, status } });
  return (
    <>
      {totals.length > 0 && <ReceivableTiles totals={totals} onSelect={openList} />}
      <RecentRows
        title="Invoices"
        query={query}
        emptyMessage="No invoices for this customer yet."
        onShowAll={() => openList()}
        items={items}
        renderRow={(item) => <InvoiceRow key={item.id} item={item} showsCustomer={false} />}
      />
    </>
  );
}
