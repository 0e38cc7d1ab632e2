import { useState, type ReactNode } from 'react';
import { FormScreen, QueryGate } from '../../components/common';
import { DiscardDraftButton } from '../../components/common/DiscardDraftButton';
import { QueuedDraftBanner } from '../../components/common/QueuedDraftBanner';
import { CustomerFields } from '../../components/customers/CustomerFields';
import {
  useCustomerForm,
  type CustomerFormOptions,
} from '../../components/customers/useCustomerForm';
import { useAppNavigation } from '../../hooks';
import { useCustomer } from '../../hooks/useCustomers';
import { useQueuedDrafts, useRejectionErrors } from '../../hooks/useDraftQueue';
import type { ScreenProps } from '../../types/routes';

const EDIT_TITLE = 'Edit customer';

function CustomerEditor(options: Omit<CustomerFormOptions, 'onSaved'>): ReactNode {
  const navigation = useAppNavigation();
  const queuedDraft = useQueuedDrafts('customer').find(({ id }) => id === options.id);
  const { form, submit } = useCustomerForm({
    ...options,
    onSaved: ({ id }, outcome) =>
      options.id === undefined && outcome === 'uploaded'
        ? navigation.replace('CustomerDetail', { customerId: id })
        : navigation.goBack(),
  });
  useRejectionErrors(form, queuedDraft);
  return (
    <FormScreen
      title={options.id ? EDIT_TITLE : 'New customer'}
      form={form}
      submit={{ label: 'Save customer', onPress: submit }}
      actions={queuedDraft && <DiscardDraftButton draft={queuedDraft} />}
      offlineMessage="You can save now and it will sync later"
    >
      <QueuedDraftBanner draft={queuedDraft} />
      <CustomerFields form={form} submit={submit} />
    </FormScreen>
  );
}

function SavedCustomerEditor({ customerId }: { customerId: string }): ReactNode {
  return (
    <QueryGate title={EDIT_TITLE} query={useCustomer(customerId)}>
      {(customer) => <CustomerEditor id={customerId} isNew={false} initialValues={customer} />}
    </QueryGate>
  );
}

export default function CustomerEditorScreen({ route }: ScreenProps<'CustomerEditor'>): ReactNode {
  const customerId = route.params?.customerId;
  // Read once, so that the form stays mounted if the draft syncs while it is open.
  const [draft] = useState(useQueuedDrafts('customer').find(({ id }) => id === customerId));
  if (draft) return <CustomerEditor id={draft.id} isNew={draft.isNew} initialValues={draft.body} />;
  return customerId ? <SavedCustomerEditor customerId={customerId} /> : <CustomerEditor isNew />;
}
