import { useState, type ReactNode } from 'react';
import { ListScreen } from '../../components/common';
import { ExportButton } from '../../components/exports/ExportButton';
import { InvoiceRow } from '../../components/invoices/InvoiceRow';
import { ReceivableTiles } from '../../components/invoices/ReceivableTiles';
import { Pills, SearchBar, Text, type Option } from '../../components/ui';
import { useAppNavigation, usePermissions, useSearch } from '../../hooks';
import { useInvoiceList } from '../../hooks/useInvoices';
import type { InvoiceFilters } from '../../types/routes/invoices';
import { describeDueRange, InvoiceFilterSheet } from './InvoiceFilterSheet';

const STATUS_OPTIONS: Option<InvoiceFilters['status']>[] = [
  { value: undefined, label: 'All' },
  { value: 'unpaid', label: 'Unpaid' },
  { value: 'draft', label: 'Draft' },
  { value: 'sent', label: 'Sent' },
  { value: 'overdue', label: 'Overdue' },
  { value: 'paid', label: 'Paid' },
  { value: 'cancelled', label: 'Cancelled' },
];

interface InvoiceListProps {
  title?: string;
  /** The user can change all of them except `customerId`. */
  initialFilters?: InvoiceFilters;
}

export function InvoiceList({
  title = 'Invoices',
  initialFilters = {},
}: InvoiceListProps): ReactNode {
  const navigation = useAppNavigation();
  const search = useSearch();
  const [filters, setFilters] = useState(initialFilters);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const { query, items } = useInvoiceList({ ...filters, search: search.term });
  const { customerId, currency, status } = filters;
  const totals = query.data?.firstPage?.totals;
  const dueRange = describeDueRange(filters);
  const sheetFilterLabels = [currency, dueRange && `Due ${dueRange}`].filter(Boolean);
  const isFiltered = Boolean(search.term || status) || sheetFilterLabels.length > 0;
  const addAction = usePermissions().hasPermission('invoice.manage')
    ? { label: 'New invoice', onPress: () => navigation.navigate('InvoiceEditor', { customerId }) }
    : undefined;

  function selectStatus(selectedStatus: InvoiceFilters['status']): void {
    setFilters({ ...filters, status: selectedStatus });
  }

  function clearFilters(): void {
    search.clear();
    setFilters({ customerId });
  }

  return (
    <ListScreen
      title={title}
      actions={<ExportButton path="invoices" query={{ ...filters, search: search.term }} />}
      query={query}
      items={items}
      isFiltered={isFiltered}
      onClearFilters={clearFilters}
      addAction={addAction}
      empty={{
        icon: 'receipt-long',
        title: 'No invoices yet',
        message: 'Bill a customer for items or work, and they can pay online.',
        action: addAction && { ...addAction, label: 'Create an invoice' },
      }}
      renderRow={(item) => <InvoiceRow item={item} showsCustomer={!customerId} />}
    >
      {totals && <ReceivableTiles totals={totals} currency={currency} onSelect={selectStatus} />}
      <SearchBar
        {...search.inputProps}
        placeholder="Customer or number"
        activeFilterCount={sheetFilterLabels.length}
        onFilterPress={() => setIsFilterSheetOpen(true)}
      />
      <Pills label="Status" options={STATUS_OPTIONS} value={status} onChange={selectStatus} />
      {sheetFilterLabels.length > 0 && (
        <Text variant="secondary">{sheetFilterLabels.join(' · ')}</Text>
      )}
      <InvoiceFilterSheet
        isOpen={isFilterSheetOpen}
        onClose={() => setIsFilterSheetOpen(false)}
        filters={filters}
        onApply={setFilters}
      />
    </ListScreen>
  );
}
