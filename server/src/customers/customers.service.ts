import { Injectable } from '@nestjs/common';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { normalizePhoneNumber } from '../common/phone-number.js';
import { Problem } from '../common/problem.js';
import { createId } from '../common/random.js';
import { Database } from '../database/database.js';
import { Keyset, type Page } from '../database/pagination.js';
import { matchSearch } from '../database/search.js';
import { createSearchText } from '../portable/search-text.js';
import type { Customer, CustomerInput, CustomerQuery, NewCustomer } from './customers.schemas.js';
import { customers } from './customers.tables.js';

const BY_NAME = new Keyset(customers.searchText, customers.id, 'ascending');

function matchCustomer(member: Member, customerId: string): SQL | undefined {
  return and(eq(customers.businessId, member.business.id), eq(customers.id, customerId));
}

function buildColumns(input: CustomerInput): CustomerInput & { searchText: string } {
  const { name, email, country } = input;
  const phone = input.phone && normalizePhoneNumber(input.phone, country);
  return { name, email, phone, country, searchText: createSearchText(name, email, phone) };
}

@Injectable()
export class CustomersService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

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
      .where(matchCustomer(member, customerId));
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
        ...buildColumns(input),
        createdAt: this.clock.now(),
      })
      .onConflictDoNothing();
    return this.getCustomer(member, id);
  }

  async updateCustomer(
    member: Member,
    customerId: string,
    input: CustomerInput,
  ): Promise<Customer> {
    await this.database.db
      .update(customers)
      .set(buildColumns(input))
      .where(matchCustomer(member, customerId));
    return this.getCustomer(member, customerId);
  }
}
