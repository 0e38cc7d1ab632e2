import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { normalizePhoneNumber } from '../common/phone-number.js';
import { Problem } from '../common/problem.js';
import { createId } from '../common/random.js';
import { Database, type DbTransaction } from '../database/database.js';
import { Keyset, type Page } from '../database/pagination.js';
import { matchSearch } from '../database/search.js';
import { createSearchText } from '../portable/search-text.js';
import type { Customer, CustomerInput, CustomerQuery, NewCustomer } from './customers.schemas.js';
import { customers, type CustomerRow } from './customers.tables.js';

/** Runs in the database transaction that saves the customer. */
type CustomerListener = (tx: DbTransaction, customer: CustomerRow) => Promise<void>;

const BY_NAME = new Keyset(customers.searchText, customers.id, 'ascending');

export type CustomerColumns = CustomerInput & { searchText: string };

export function buildCustomerColumns(input: CustomerInput): CustomerColumns {
  const { name, email, country } = input;
  const phone = input.phone && normalizePhoneNumber(input.phone, country);
  // The national form lets `0803` find +234803…
  const nationalPhone =
    phone && parsePhoneNumberFromString(phone)?.formatNational().replace(/\D/g, '');
  return {
    name,
    email,
    phone,
    country,
    searchText: createSearchText(name, email, phone, nationalPhone),
  };
}

@Injectable()
export class CustomersService {
  private readonly listeners: CustomerListener[] = [];

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  registerListener(listener: CustomerListener): void {
    this.listeners.push(listener);
  }

  async listCustomers(member: Member, query: CustomerQuery): Promise<Page<Customer>> {
    const rows = await this.database.db
      .select()
      .from(customers)
      .where(
        and(
          eq(customers.businessId, member.business.id),
          matchSearch(customers.searchText, query.search),
          BY_NAME.startAfter(query.cursor),
        ),
      )
      .orderBy(...BY_NAME.orderBy)
      .limit(query.limit + 1);
    return BY_NAME.createPage(rows, query.limit, (row) => row.searchText);
  }

  async getCustomer(member: Member, customerId: string): Promise<Customer> {
    const [customer] = await this.database.db
      .select()
      .from(customers)
      .where(and(eq(customers.businessId, member.business.id), eq(customers.id, customerId)));
    if (!customer) {
      throw Problem.notFound('customer');
    }
    return customer;
  }

  async createCustomer(
    member: Member,
    { id = createId(), ...input }: NewCustomer,
  ): Promise<Customer> {
    await this.database.db
      .insert(customers)
      .values({
        id,
        businessId: member.business.id,
        ...buildCustomerColumns(input),
        createdAt: this.clock.now(),
      })
      .onConflictDoNothing();
    return this.getCustomer(member, id);
  }

  /** Creates the customer or replaces its details, so a client can repeat it with newer details. */
  saveCustomer(member: Member, customerId: string, input: CustomerInput): Promise<Customer> {
    const businessId = member.business.id;
    const columns = buildCustomerColumns(input);
    return this.database.runInTransaction(async (tx) => {
      const [customer] = await tx
        .insert(customers)
        .values({ ...columns, id: customerId, businessId, createdAt: this.clock.now() })
        .onConflictDoUpdate({
          target: customers.id,
          set: columns,
          setWhere: eq(customers.businessId, businessId),
        })
        .returning();
      if (!customer) {
        throw Problem.notFound('customer');
      }
      for (const listener of this.listeners) {
        await listener(tx, customer);
      }
      return customer;
    });
  }
}
