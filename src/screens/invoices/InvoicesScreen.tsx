import type { ReactNode } from 'react';
import { usePermissions } from '../../hooks';
import { useCustomerDirectory } from '../../hooks/useCustomerDirectory';
import { InvoiceList } from './InvoiceList';

export default function InvoicesScreen(): ReactNode {
  const { hasPermission } = usePermissions();
  // Caches the customers, so that an invoice can be written offline.
  useCustomerDirectory(hasPermission('invoice.manage'));
  return <InvoiceList />;
}
