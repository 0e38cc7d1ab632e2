import type { ReactNode } from 'react';
import { QueryScreen } from '../../components/common';
import { QueuedDraftBanner } from '../../components/common/QueuedDraftBanner';
import { Avatar, Button, Card, DetailRow, IconButton, Stack, Text } from '../../components/ui';
import { useCopyText, usePermissions, useReference } from '../../hooks';
import { useCustomer } from '../../hooks/useCustomers';
import { useQueuedDrafts } from '../../hooks/useDraftQueue';
import type { Customer } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { CustomerInvoices } from './CustomerInvoices';
import { CustomerPayments } from './CustomerPayments';

function ContactRow({ label, value }: { label: string; value: string | null }): ReactNode {
  const copyText = useCopyText();
  return value ? (
    <DetailRow
      label={label}
      value={value}
      icon="content-copy"
      onPress={() => copyText(value, label)}
    />
  ) : (
    <DetailRow label={label} value="Not added" valueColor="textSubtle" />
  );
}

function CustomerProfile({ customer }: { customer: Customer }): ReactNode {
  const { getCountryName } = useReference();
  return (
    <>
      <Stack align="center" gap="sm">
        <Avatar name={customer.name} size={72} />
        <Text variant="title" role="heading" align="center">
          {customer.name}
        </Text>
      </Stack>
      <Card>
        <ContactRow label="Email" value={customer.email} />
        <ContactRow label="Phone" value={customer.phone} />
        <DetailRow label="Country" value={getCountryName(customer.country)} />
      </Card>
    </>
  );
}

export default function CustomerDetailScreen({
  route,
  navigation,
}: ScreenProps<'CustomerDetail'>): ReactNode {
  const { customerId } = route.params;
  const { hasPermission } = usePermissions();
  const queuedDraft = useQueuedDrafts('customer').find(({ id }) => id === customerId);
  const openEditor = (): void => navigation.navigate('CustomerEditor', { customerId });
  return (
    <QueryScreen
      title="Customer"
      query={useCustomer(customerId)}
      renderActions={() =>
        hasPermission('customer.manage') && (
          <IconButton icon="edit" label="Edit customer" onPress={openEditor} />
        )
      }
      renderFooter={() =>
        hasPermission('invoice.manage') && (
          <Button
            icon="add"
            label="New invoice"
            onPress={() => navigation.navigate('InvoiceEditor', { customerId })}
          />
        )
      }
    >
      {(customer) => (
        <>
          <QueuedDraftBanner draft={queuedDraft} onPress={openEditor} />
          <CustomerProfile customer={customer} />
          {hasPermission('invoice.view') && <CustomerInvoices customer={customer} />}
          {hasPermission('payment.view') && <CustomerPayments customer={customer} />}
        </>
      )}
    </QueryScreen>
  );
}
