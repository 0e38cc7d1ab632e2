import type { ReactNode } from 'react';
import { usePermissions } from '../../hooks';
import { useCustomerList } from '../../hooks/useCustomers';
import { InvoiceList } from './InvoiceList';

export default function InvoicesScreen(): ReactNode {
  const { hasPermission } = usePermissions();
  // Caches the customers, so that an invoice can be written offline.
  useCustomerList(undefined, {
    enabled: hasPermission('invoice.manage') && hasPermission('customer.view'),
  });
  return <InvoiceList />;
}
