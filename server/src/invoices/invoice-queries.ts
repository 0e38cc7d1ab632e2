import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';
import { businessContextColumns, businesses } from '../businesses/businesses.tables.js';
import type { BusinessContext } from '../common/caller.js';
import { Problem } from '../common/problem.js';
import { customers } from '../customers/customers.tables.js';
import type { DbTransaction, Executor } from '../database/database.js';
import { invoiceDeliveries, invoices, type InvoiceRow } from './invoices.tables.js';

interface InvoiceWithBusiness {
  invoice: InvoiceRow;
  business: BusinessContext;
}

function matchInvoice(businessId: string, invoiceId: string): SQL | undefined {
  return and(eq(invoices.businessId, businessId), eq(invoices.id, invoiceId));
}

function requireRow([invoice]: InvoiceRow[]): InvoiceRow {
  if (!invoice) {
    throw Problem.notFound('invoice');
  }
  return invoice;
}

export async function requireInvoice(
  executor: Executor,
  businessId: string,
  invoiceId: string,
): Promise<InvoiceRow> {
  return requireRow(
    await executor.select().from(invoices).where(matchInvoice(businessId, invoiceId)),
  );
}

/** Like {@link requireInvoice}, and holds the row until `tx` ends. */
export async function lockInvoice(
  tx: DbTransaction,
  businessId: string,
  invoiceId: string,
): Promise<InvoiceRow> {
  return requireRow(
    await tx
      .select()
      .from(invoices)
      .where(matchInvoice(businessId, invoiceId))
      .for('no key update'),
  );
}

/** Finds an invoice without a member. Invoices of a deleted business are not found. */
export async function findInvoice(
  executor: Executor,
  key: { id: string } | { payToken: string },
): Promise<InvoiceWithBusiness | undefined> {
  const [row] = await executor
    .select({ invoice: invoices, business: businessContextColumns })
    .from(invoices)
    .innerJoin(businesses, eq(businesses.id, invoices.businessId))
    .where(
      and(
        'id' in key ? eq(invoices.id, key.id) : eq(invoices.payToken, key.payToken),
        isNull(businesses.deletedAt),
      ),
    );
  return row;
}

/**
 * Returns where the invoice goes next: the address that it last went to, else the customer's
 * current details, else the copy on the invoice.
 */
export async function findRecipient(
  executor: Executor,
  invoice: InvoiceRow,
): Promise<{ email: string | null; phone: string | null }> {
  const [lastEmail] = await executor
    .select({ recipient: invoiceDeliveries.recipient })
    .from(invoiceDeliveries)
    .where(and(eq(invoiceDeliveries.invoiceId, invoice.id), eq(invoiceDeliveries.channel, 'email')))
    .orderBy(desc(invoiceDeliveries.createdAt), desc(invoiceDeliveries.id))
    .limit(1);
  const [customer] = await executor
    .select()
    .from(customers)
    .where(eq(customers.id, invoice.customerId));
  return {
    email: lastEmail?.recipient ?? customer?.email ?? invoice.customerEmail,
    phone: customer?.phone ?? invoice.customerPhone,
  };
}
