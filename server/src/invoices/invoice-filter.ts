import { and, eq, gte, lt, lte, type SQL } from 'drizzle-orm';
import { matchSearch } from '../database/search.js';
import type { InvoiceFilter } from './invoices.schemas.js';
import { invoices } from './invoices.tables.js';

function matchStatus(status: InvoiceFilter['status'], today: string): SQL | undefined {
  switch (status) {
    case undefined:
      return undefined;
    case 'unpaid':
      return eq(invoices.status, 'sent');
    case 'sent':
      return and(eq(invoices.status, 'sent'), gte(invoices.dueDate, today));
    case 'overdue':
      return and(eq(invoices.status, 'sent'), lt(invoices.dueDate, today));
    default:
      return eq(invoices.status, status);
  }
}

/** @param today The current date in the business's time zone. */
export function buildInvoiceFilter(
  businessId: string,
  today: string,
  { status, customerId, currency, dueFrom, dueTo, search }: InvoiceFilter,
): SQL | undefined {
  return and(
    eq(invoices.businessId, businessId),
    matchStatus(status, today),
    customerId ? eq(invoices.customerId, customerId) : undefined,
    currency ? eq(invoices.currency, currency) : undefined,
    dueFrom ? gte(invoices.dueDate, dueFrom) : undefined,
    dueTo ? lte(invoices.dueDate, dueTo) : undefined,
    matchSearch(invoices.searchText, search),
  );
}
