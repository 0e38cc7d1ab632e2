import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { CustomerListItem } from '../../hooks/useCustomers';
import { CustomerPickerSheet } from '../customers/CustomerPickerSheet';
import { FieldError, useFormField } from '../form';
import { Card, CounterpartyCard, Icon, IconTile, Row, Stack, Text } from '../ui';
import type { InvoiceFormProps, InvoiceFormValues } from './invoiceForm';

export function CustomerField({ form }: InvoiceFormProps): ReactNode {
  const { control } = form;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [name, contact] = useWatch({ control, name: ['customerName', 'customerContact'] });
  const field = useFormField<InvoiceFormValues, string>({
    control,
    name: 'customerId',
    required: 'Choose a customer.',
  });
  const openPicker = (): void => setIsPickerOpen(true);

  function selectCustomer(customer: CustomerListItem): void {
    form.setValue('customerName', customer.name);
    form.setValue('customerContact', customer.email || customer.phone || '');
    field.onChange(customer.id);
  }

  return (
    <Stack gap="xs">
      {field.value ? (
        <CounterpartyCard
          title="Customer"
          name={name}
          description={contact}
          onChange={openPicker}
        />
      ) : (
        <Card tone="brand" onPress={openPicker}>
          <Row>
            <IconTile icon="person-add" tone="solid" isRound />
            <Stack flex={1}>
              <Text variant="rowTitle">Choose a customer</Text>
            </Stack>
            <Icon name="chevron-right" color="onBrandTint" />
          </Row>
        </Card>
      )}
      <FieldError message={field.error} />
      <CustomerPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={selectCustomer}
      />
    </Stack>
  );
}
