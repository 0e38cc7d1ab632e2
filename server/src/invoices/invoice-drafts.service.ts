import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { createId } from '../common/random.js';
import { CustomersService } from '../customers/customers.service.js';
import { customers, type CustomerRow } from '../customers/customers.tables.js';
import { Database, type DbTransaction } from '../database/database.js';
import { calculateInvoiceTotals } from '../portable/money-math.js';
import { createSearchText } from '../portable/search-text.js';
import { lockInvoice } from './invoice-queries.js';
import type { InvoiceInput, NewInvoice } from './invoices.schemas.js';
import { invoices, type InvoiceRow } from './invoices.tables.js';

type CustomerColumns = Pick<
  InvoiceRow,
  'customerName' | 'customerEmail' | 'customerPhone' | 'customerCountry' | 'searchText'
>;
type DraftColumns = InvoiceInput &
  CustomerColumns &
  Pick<InvoiceRow, 'subtotalMinor' | 'taxMinor' | 'totalMinor'>;

function copyCustomer({ name, email, phone, country }: CustomerRow): CustomerColumns {
  return {
    customerName: name,
    customerEmail: email,
    customerPhone: phone,
    customerCountry: country,
    searchText: createSearchText(name, email),
  };
}

function assertDraft(invoice: InvoiceRow): void {
  if (invoice.status !== 'draft') {
    throw Problem.conflict(
      'invoice_not_draft',
      `This is now invoice ${invoice.number}, and only drafts can be changed or deleted.`,
    );
  }
}

@Injectable()
export class InvoiceDraftsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    customersService: CustomersService,
  ) {
    customersService.registerListener(async (tx, customer) => {
      await tx
        .update(invoices)
        .set(copyCustomer(customer))
        .where(
          and(
            eq(invoices.businessId, customer.businessId),
            eq(invoices.status, 'draft'),
            eq(invoices.customerId, customer.id),
          ),
        );
    });
  }

  /** Returns the draft's id. */
  createDraft(member: Member, input: NewInvoice): Promise<string> {
    return this.database.runInTransaction((tx) => this.insertDraft(tx, member, input));
  }

  /** Like {@link createDraft}, in the caller's transaction. Does nothing if `id` is taken. */
  async insertDraft(
    tx: DbTransaction,
    member: Member,
    { id = createId(), ...input }: NewInvoice,
  ): Promise<string> {
    await this.insertIfAbsent(tx, member, id, await this.buildColumns(tx, member, input));
    return id;
  }

  /** Creates the draft or replaces its content, so a client can repeat it with newer content. */
  async saveDraft(member: Member, invoiceId: string, input: InvoiceInput): Promise<void> {
    await this.database.runInTransaction(async (tx) => {
      const columns = await this.buildColumns(tx, member, input);
      if (!(await this.insertIfAbsent(tx, member, invoiceId, columns))) {
        assertDraft(await lockInvoice(tx, member.business.id, invoiceId));
        await tx.update(invoices).set(columns).where(eq(invoices.id, invoiceId));
      }
    });
  }

  async deleteDraft(member: Member, invoiceId: string): Promise<void> {
    await this.database.runInTransaction(async (tx) => {
      assertDraft(await lockInvoice(tx, member.business.id, invoiceId));
      await tx.delete(invoices).where(eq(invoices.id, invoiceId));
    });
  }

  private async insertIfAbsent(
    tx: DbTransaction,
    member: Member,
    id: string,
    columns: DraftColumns,
  ): Promise<boolean> {
    const { rowCount } = await tx
      .insert(invoices)
      .values({
        ...columns,
        id,
        businessId: member.business.id,
        status: 'draft',
        createdBy: member.userId,
        createdAt: this.clock.now(),
      })
      .onConflictDoNothing();
    return rowCount === 1;
  }

  /** The share lock makes a concurrent edit of the customer wait, and then update this draft. */
  private async buildColumns(
    tx: DbTransaction,
    member: Member,
    input: InvoiceInput,
  ): Promise<DraftColumns> {
    const [customer] = await tx
      .select()
      .from(customers)
      .where(and(eq(customers.businessId, member.business.id), eq(customers.id, input.customerId)))
      .for('share');
    if (!customer) {
      throw Problem.invalidField('customerId', 'We couldn’t find that customer. Choose another.');
    }
    return {
      ...input,
      ...copyCustomer(customer),
      ...calculateInvoiceTotals(input.items, input.tax),
    };
  }
}
