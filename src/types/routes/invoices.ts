import type { ListInvoicesData } from '../../services/api';

export type InvoiceFilters = Pick<
  NonNullable<ListInvoicesData['query']>,
  'status' | 'customerId' | 'currency' | 'dueFrom' | 'dueTo'
>;

export type InvoicesRoutes = {
  Invoices: undefined;
  InvoiceReminders: undefined;
  FilteredInvoices: { title?: string; filters: InvoiceFilters };
  InvoiceDetail: { invoiceId: string; opensSendSheet?: boolean };
  /** Edits `invoiceId`, copies `duplicateOfId`, or starts a new invoice, for `customerId` if given. */
  InvoiceEditor: { invoiceId?: string; duplicateOfId?: string; customerId?: string } | undefined;
  RepeatInvoices: undefined;
  RepeatInvoiceDetail: { seriesId: string };
  /** Edits `seriesId`, repeats the invoice `sourceInvoiceId`, or starts a blank series. */
  RepeatInvoiceEditor: { seriesId?: string; sourceInvoiceId?: string } | undefined;
};
