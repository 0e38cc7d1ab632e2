import type { ReactNode } from 'react';
import type { ScreenProps } from '../../types/routes';
import { InvoiceList } from './InvoiceList';

export default function FilteredInvoicesScreen({
  route,
}: ScreenProps<'FilteredInvoices'>): ReactNode {
  return <InvoiceList title={route.params.title} initialFilters={route.params.filters} />;
}
