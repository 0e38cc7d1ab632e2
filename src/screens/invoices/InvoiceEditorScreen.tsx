import { useState, type ReactNode } from 'react';
import { QueryGate } from '../../components/common';
import {
  DEFAULT_PAYMENT_TERM_DAYS,
  toFormValues,
  type InvoiceFormValues,
} from '../../components/invoices/invoiceForm';
import { useBusiness, useDates } from '../../hooks';
import { useCustomer } from '../../hooks/useCustomers';
import { useQueuedDrafts } from '../../hooks/useDraftQueue';
import { useInvoice } from '../../hooks/useInvoices';
import type { Customer, Invoice } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { addDays } from '../../utils/dates';
import { InvoiceEditor } from './InvoiceEditor';

const NEW_TITLE = 'New invoice';
const EDIT_TITLE = 'Edit draft';

function useDefaultDueDate(): string {
  return addDays(useDates().today, DEFAULT_PAYMENT_TERM_DAYS);
}

function getInvoiceValues(invoice: Invoice): InvoiceFormValues {
  const { email, phone } = invoice.recipient;
  return toFormValues({ ...invoice, customerContact: email ?? phone });
}

function BlankEditor({ customer }: { customer?: Customer }): ReactNode {
  const defaultValues = toFormValues({
    customerId: customer?.id ?? '',
    customerName: customer?.name ?? '',
    customerContact: customer?.email ?? customer?.phone,
    items: [],
    currency: useBusiness().baseCurrency,
    dueDate: useDefaultDueDate(),
  });
  return <InvoiceEditor title={NEW_TITLE} isNew defaultValues={defaultValues} />;
}

function CustomerInvoiceEditor({ customerId }: { customerId: string }): ReactNode {
  return (
    <QueryGate title={NEW_TITLE} query={useCustomer(customerId)}>
      {(customer) => <BlankEditor customer={customer} />}
    </QueryGate>
  );
}

function DuplicateEditor({ sourceId }: { sourceId: string }): ReactNode {
  const dueDate = useDefaultDueDate();
  return (
    <QueryGate title={NEW_TITLE} query={useInvoice(sourceId)}>
      {(source) => (
        <InvoiceEditor
          title={NEW_TITLE}
          isNew
          defaultValues={{ ...getInvoiceValues(source), dueDate }}
        />
      )}
    </QueryGate>
  );
}

function SavedDraftEditor({ invoiceId }: { invoiceId: string }): ReactNode {
  return (
    <QueryGate title={EDIT_TITLE} query={useInvoice(invoiceId)}>
      {(invoice) => (
        <InvoiceEditor
          title={EDIT_TITLE}
          id={invoiceId}
          isNew={false}
          defaultValues={getInvoiceValues(invoice)}
        />
      )}
    </QueryGate>
  );
}

export default function InvoiceEditorScreen({ route }: ScreenProps<'InvoiceEditor'>): ReactNode {
  const { invoiceId, duplicateOfId, customerId } = route.params ?? {};
  // Read once, so that the form stays mounted if the draft syncs while it is open.
  const [draft] = useState(useQueuedDrafts('invoice').find(({ id }) => id === invoiceId));
  if (draft) {
    const defaultValues = toFormValues({ ...draft.body, customerName: draft.customerName });
    return (
      <InvoiceEditor
        title={EDIT_TITLE}
        id={draft.id}
        isNew={draft.isNew}
        defaultValues={defaultValues}
      />
    );
  }
  if (invoiceId) return <SavedDraftEditor invoiceId={invoiceId} />;
  if (duplicateOfId) return <DuplicateEditor sourceId={duplicateOfId} />;
  return customerId ? <CustomerInvoiceEditor customerId={customerId} /> : <BlankEditor />;
}
