import type { InvoicesRoutes } from '../../types/routes/invoices';
import type { RouteTable } from '../RouteTable';

export const invoicesRoutes: RouteTable<InvoicesRoutes> = {
  Invoices: {
    load: () => import('../../screens/invoices/InvoicesScreen'),
    permission: 'invoice.view',
    path: 'invoices',
  },
  InvoiceReminders: {
    load: () => import('../../screens/invoices/InvoiceRemindersScreen'),
    permission: 'business.manage',
    path: 'settings/invoice-reminders',
  },
  FilteredInvoices: {
    load: () => import('../../screens/invoices/FilteredInvoicesScreen'),
    permission: 'invoice.view',
  },
  InvoiceDetail: {
    load: () => import('../../screens/invoices/InvoiceDetailScreen'),
    permission: 'invoice.view',
    path: 'invoices/:invoiceId',
  },
  InvoiceEditor: {
    load: () => import('../../screens/invoices/InvoiceEditorScreen'),
    permission: 'invoice.manage',
    path: 'invoices/new',
  },
  RepeatInvoices: {
    load: () => import('../../screens/repeatInvoices/RepeatInvoicesScreen'),
    permission: 'invoice.view',
    path: 'repeat-invoices',
  },
  RepeatInvoiceDetail: {
    load: () => import('../../screens/repeatInvoices/RepeatInvoiceDetailScreen'),
    permission: 'invoice.view',
    path: 'repeat-invoices/:seriesId',
  },
  RepeatInvoiceEditor: {
    load: () => import('../../screens/repeatInvoices/RepeatInvoiceEditorScreen'),
    permission: 'invoice.manage',
    path: 'repeat-invoices/new',
  },
};
