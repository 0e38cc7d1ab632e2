import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useConfirmDiscard, useIsOnline, usePermissions, useSearch } from '../../hooks';
import { useCustomerList, type CustomerListItem } from '../../hooks/useCustomers';
import { NoDataState } from '../common';
import { FormError, SheetDiscardGuard } from '../form';
import {
  Button,
  ButtonRow,
  IconTile,
  ListRow,
  ListSkeleton,
  SearchBar,
  Sheet,
  Stack,
  Text,
} from '../ui';
import { CustomerFields } from './CustomerFields';
import { CustomerRow } from './CustomerRow';
import { useCustomerForm } from './useCustomerForm';

const MAX_ROW_COUNT = 20;

interface PickerProps {
  onSelect: (customer: CustomerListItem) => void;
}

function NewCustomerForm({
  name,
  onSelect,
  onBack,
}: PickerProps & { name: string; onBack: () => void }): ReactNode {
  const { form, submit } = useCustomerForm({
    isNew: true,
    initialValues: { name },
    onSaved: ({ id, body }) => onSelect({ ...body, id }),
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const confirmDiscard = useConfirmDiscard();

  async function returnToList(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onBack();
  }

  return (
    <>
      <CustomerFields form={form} submit={submit} />
      <FormError control={form.control} />
      <SheetDiscardGuard control={form.control} />
      <ButtonRow>
        <Button variant="secondary" label="Back" onPress={returnToList} />
        <Button label="Add customer" onPress={submit} isLoading={isSubmitting} />
      </ButtonRow>
    </>
  );
}

function CustomerSearch({
  onSelect,
  onAdd,
}: PickerProps & { onAdd: (name: string) => void }): ReactNode {
  const { hasPermission } = usePermissions();
  const isOnline = useIsOnline();
  const search = useSearch();
  const { query, items } = useCustomerList(search.term);
  const typedName = search.inputProps.value.trim();
  return (
    <>
      <SearchBar {...search.inputProps} placeholder="Name, email or phone" />
      <Stack gap="none">
        {hasPermission('customer.manage') && (
          <ListRow
            title={typedName ? `Add “${typedName}”` : 'New customer'}
            titleColor="brand"
            leading={<IconTile icon="person-add" isRound />}
            onPress={() => onAdd(typedName)}
          />
        )}
        {items.slice(0, MAX_ROW_COUNT).map((customer) => (
          <CustomerRow key={customer.id} customer={customer} onPress={() => onSelect(customer)} />
        ))}
      </Stack>
      {!query.data && isOnline && <NoDataState query={query} skeleton={<ListSkeleton />} />}
      {query.data && isOnline && items.length === 0 && (
        <Text variant="secondary" align="center">
          {search.term ? 'No customer matches that search.' : 'You have no customers yet.'}
        </Text>
      )}
      {(items.length > MAX_ROW_COUNT || (isOnline && query.hasNextPage)) && (
        <Text variant="secondary" align="center">
          Search to find your other customers.
        </Text>
      )}
      {!isOnline && (
        <Text variant="secondary" align="center">
          You’re offline, so these are the customers saved on this phone.
        </Text>
      )}
    </>
  );
}

export function CustomerPickerSheet({
  isOpen,
  onClose,
  onSelect,
}: PickerProps & { isOpen: boolean; onClose: () => void }): ReactNode {
  // Null while the list is shown.
  const [newCustomerName, setNewCustomerName] = useState<string | null>(null);
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setNewCustomerName(null);
  }

  function selectCustomer(customer: CustomerListItem): void {
    onSelect(customer);
    onClose();
  }

  return (
    <Sheet
      title={newCustomerName === null ? 'Choose a customer' : 'New customer'}
      isOpen={isOpen}
      onClose={onClose}
    >
      {newCustomerName === null ? (
        <CustomerSearch onSelect={selectCustomer} onAdd={setNewCustomerName} />
      ) : (
        <NewCustomerForm
          name={newCustomerName}
          onSelect={selectCustomer}
          onBack={() => setNewCustomerName(null)}
        />
      )}
    </Sheet>
  );
}
