import { useState, type ReactNode } from 'react';
import { ListScreen } from '../../components/common';
import { ExportButton } from '../../components/exports/ExportButton';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import { Pills, SearchBar } from '../../components/ui';
import { useDates, usePermissions, useSearch } from '../../hooks';
import { useTransactions } from '../../hooks/useTransactions';
import type { ScreenProps } from '../../types/routes';
import type { TransactionFilters } from '../../types/routes/transactions';
import { countSheetFilters, findOptionValue, TYPE_OPTIONS } from './filters';
import { TransactionFilterSheet } from './TransactionFilterSheet';

export default function TransactionsScreen({
  route,
  navigation,
}: ScreenProps<'Transactions'>): ReactNode {
  const { title = 'Transactions', filters: initialFilters = {} } = route.params ?? {};
  const { hasPermission } = usePermissions();
  const { formatDay } = useDates();
  const search = useSearch();
  const [filters, setFilters] = useState<TransactionFilters>(initialFilters);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeFilters = { ...filters, search: search.term };
  const query = useTransactions(activeFilters);

  // The record whose transactions the screen shows is not a filter that the user can clear.
  const scope = { customerId: initialFilters.customerId, sourceId: initialFilters.sourceId };
  const sheetFilterCount = countSheetFilters(filters);
  const hasTypePills = hasPermission('transaction.view');

  function clearFilters(): void {
    search.clear();
    setFilters(scope);
  }

  return (
    <ListScreen
      title={title}
      actions={<ExportButton path="transactions" query={activeFilters} />}
      query={query}
      items={query.data?.items}
      getSectionTitle={(transaction) => formatDay(transaction.occurredAt)}
      renderRow={(transaction) => <TransactionRow transaction={transaction} isGroupedByDay />}
      isFiltered={Boolean(search.term ?? filters.type) || sheetFilterCount > 0}
      onClearFilters={clearFilters}
      empty={{
        icon: 'swap-vert',
        title: 'No transactions yet',
        message: 'Send an invoice or share a link to get paid. Money in and out shows up here.',
        action: hasPermission('invoice.manage')
          ? { label: 'Create an invoice', onPress: () => navigation.navigate('InvoiceEditor') }
          : undefined,
      }}
    >
      <SearchBar
        {...search.inputProps}
        placeholder="Name, amount or ref"
        activeFilterCount={sheetFilterCount}
        onFilterPress={() => setIsSheetOpen(true)}
      />
      {hasTypePills && (
        <Pills
          label="Type"
          options={TYPE_OPTIONS}
          value={findOptionValue(TYPE_OPTIONS, filters.type)}
          onChange={(type) => setFilters({ ...filters, type })}
        />
      )}
      <TransactionFilterSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        value={filters}
        defaultValue={{ ...scope, type: filters.type }}
        onApply={setFilters}
      />
    </ListScreen>
  );
}
