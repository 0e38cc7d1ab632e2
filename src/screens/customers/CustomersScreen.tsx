import type { ReactNode } from 'react';
import { ListScreen } from '../../components/common';
import { ExportButton } from '../../components/exports/ExportButton';
import { CustomerRow } from '../../components/customers/CustomerRow';
import { IconButton, SearchBar } from '../../components/ui';
import { usePermissions, useSearch } from '../../hooks';
import { useCustomerList } from '../../hooks/useCustomers';
import type { ScreenProps } from '../../types/routes';

export default function CustomersScreen({ navigation }: ScreenProps<'Customers'>): ReactNode {
  const search = useSearch();
  const { query, items } = useCustomerList(search.term);
  const canManage = usePermissions().hasPermission('customer.manage');
  const addAction = canManage
    ? { label: 'New customer', onPress: () => navigation.navigate('CustomerEditor') }
    : undefined;
  return (
    <ListScreen
      title="Customers"
      actions={
        <>
          {canManage && (
            <IconButton
              icon="upload-file"
              label="Import from CSV"
              onPress={() => navigation.navigate('CustomerImport')}
            />
          )}
          <ExportButton path="customers" query={{ search: search.term }} />
        </>
      }
      query={query}
      items={items}
      isFiltered={Boolean(search.term)}
      onClearFilters={search.clear}
      addAction={addAction}
      empty={{
        icon: 'people',
        title: 'No customers yet',
        message:
          'The people and companies that you invoice appear here. Add them one by one, or import a spreadsheet.',
        action: addAction && { ...addAction, label: 'Add a customer' },
      }}
      renderRow={(customer) => (
        <CustomerRow
          customer={customer}
          onPress={() =>
            navigation.navigate(customer.draft ? 'CustomerEditor' : 'CustomerDetail', {
              customerId: customer.id,
            })
          }
        />
      )}
    >
      <SearchBar {...search.inputProps} placeholder="Name, email or phone" />
    </ListScreen>
  );
}
