import { and, eq, gt, gte, lte, sql, type SQL } from 'drizzle-orm';
import type { DbTransaction } from '../database/database.js';
import { definePipelinedStatement } from '../database/statement.js';
import type { InvoiceFilter } from './invoices.schemas.js';
import { invoices, receivableTotals, type InvoiceRow } from './invoices.tables.js';

const addToReceivables = definePipelinedStatement(
  'add_to_receivables',
  `insert into receivable_totals as totals (business_id, currency, due_date, invoice_count, balance_minor)
   values ($1, $2, $3, $4, $5)
   on conflict (business_id, currency, due_date) do update
   set invoice_count = totals.invoice_count + excluded.invoice_count,
       balance_minor = totals.balance_minor + excluded.balance_minor`,
);

/** Call it in the transaction that opens or closes `invoice`, or changes its open balance. */
export function updateReceivables(
  tx: DbTransaction,
  { businessId, currency, dueDate }: Pick<InvoiceRow, 'businessId' | 'currency' | 'dueDate'>,
  change: { invoiceCount: number; balanceMinor: number },
): void {
  tx.beforeCommit.push(() =>
    addToReceivables(tx, [businessId, currency, dueDate, change.invoiceCount, change.balanceMinor]),
  );
}

/**
 * A `FROM` item with the columns `currency`, `due_date`, `invoice_count` and `balance_minor`, whose
 * rows sum to the open invoices that match `filter`.
 */
export function selectReceivables(
  businessId: string,
  {
    customerId,
    currency,
    dueFrom,
    dueTo,
  }: Pick<InvoiceFilter, 'customerId' | 'currency' | 'dueFrom' | 'dueTo'>,
): SQL {
  const table = customerId ? invoices : receivableTotals;
  const condition = and(
    eq(table.businessId, businessId),
    currency ? eq(table.currency, currency) : undefined,
    dueFrom ? gte(table.dueDate, dueFrom) : undefined,
    dueTo ? lte(table.dueDate, dueTo) : undefined,
  );
  return customerId
    ? sql`(select currency, due_date, 1 as invoice_count, total_minor - amount_paid_minor as balance_minor
           from invoices where ${and(condition, eq(invoices.customerId, customerId), eq(invoices.status, 'sent'))}) receivables`
    : sql`(select * from receivable_totals where ${and(condition, gt(receivableTotals.invoiceCount, 0))}) receivables`;
}
