import type { ReactNode } from 'react';
import { QueryScreen } from '../../components/common';
import { QueuedDraftBanner } from '../../components/common/QueuedDraftBanner';
import { RecentTransactionRows } from '../../components/transactions/RecentTransactionRows';
import {
  Avatar,
  Button,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  Stack,
  Text,
} from '../../components/ui';
import { useCopyText, usePermissions, useReference } from '../../hooks';
import { useCustomer } from '../../hooks/useCustomers';
import { useQueuedDrafts } from '../../hooks/useDraftQueue';
import type { Customer } from '../../services/api';
import type { IconName } from '../../types/icons';
import type { ScreenProps } from '../../types/routes';
import { CustomerInvoices } from './CustomerInvoices';

interface ContactRowProps {
  label: string;
  icon: IconName;
  value: string;
}

function ContactRow({ label, icon, value }: ContactRowProps): ReactNode {
  const copyText = useCopyText();
  return (
    <ListRow
      title={label}
      subtitle={value}
      subtitleLineCount={3}
      leading={<IconTile icon={icon} tone="info" />}
      trailing={
        <IconButton
          icon="content-copy"
          label={`Copy ${label.toLowerCase()}`}
          color="brand"
          onPress={() => copyText(value, label)}
        />
      }
    />
  );
}

function CustomerProfile({ customer }: { customer: Customer }): ReactNode {
  const { getCountryName } = useReference();
  const { name, email, phone, country } = customer;
  return (
    <>
      <Stack align="center" gap="xs">
        <Avatar name={name} size={72} />
        <Text variant="title" role="heading" align="center">
          {name}
        </Text>
        <Text variant="secondary" align="center">
          {getCountryName(country)}
        </Text>
      </Stack>
      {(email || phone) && (
        <ListCard>
          {email && <ContactRow label="Email" icon="mail" value={email} />}
          {phone && <ContactRow label="Phone" icon="phone" value={phone} />}
        </ListCard>
      )}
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
          {hasPermission('payment.view') && (
            <RecentTransactionRows
              title="Payments"
              listTitle={customer.name}
              filters={{ customerId }}
              emptyMessage="No online payments from this customer yet."
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}
