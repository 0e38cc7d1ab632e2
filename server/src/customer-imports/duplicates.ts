import { and, eq, or, sql } from 'drizzle-orm';
import type { CustomerInput } from '../customers/customers.schemas.js';
import { customers } from '../customers/customers.tables.js';
import type { Executor } from '../database/database.js';

type Contact = Pick<CustomerInput, 'name' | 'email' | 'phone'>;
type MatchKind = 'email' | 'name and phone number' | 'phone number' | 'name';

function buildKeys({ name, email, phone }: Contact): Record<MatchKind, string | null> {
  const lowerCaseName = name.toLowerCase();
  return {
    email,
    'name and phone number': phone && `${lowerCaseName} ${phone}`,
    'phone number': phone,
    name: lowerCaseName,
  };
}

/** People share names and phones, so those alone identify only a contact that has nothing better. */
function listMatchKinds({ email, phone }: Contact): MatchKind[] {
  if (email) {
    return ['email', 'name and phone number'];
  }
  return [phone ? 'phone number' : 'name'];
}

class DuplicateIndex {
  private readonly labelsByKey = new Map<string, string>();

  /** @param label Completes "Same email as …", for example `row 4`. */
  addContact(contact: Contact, label: string): void {
    for (const [kind, key] of Object.entries(buildKeys(contact))) {
      if (key && !this.labelsByKey.has(`${kind}:${key}`)) {
        this.labelsByKey.set(`${kind}:${key}`, label);
      }
    }
  }

  /** Returns the user's reason if `contact` duplicates an added one. */
  findDuplicateReason(contact: Contact): string | undefined {
    const keys = buildKeys(contact);
    for (const kind of listMatchKinds(contact)) {
      const label = keys[kind] && this.labelsByKey.get(`${kind}:${keys[kind]}`);
      if (label) {
        return `Same ${kind} as ${label}.`;
      }
    }
    return undefined;
  }
}

/** Indexes the business's customers that share an email, a phone or a name with `contacts`. */
export async function loadDuplicateIndex(
  executor: Executor,
  businessId: string,
  contacts: Contact[],
): Promise<DuplicateIndex> {
  const { name, email, phone } = customers;
  const emails = contacts.flatMap((contact) => contact.email ?? []);
  const phones = contacts.flatMap((contact) => contact.phone ?? []);
  const names = contacts.flatMap((contact) => (contact.email || contact.phone ? [] : contact.name));
  const matches = await executor
    .select({ name, email, phone })
    .from(customers)
    .where(
      and(
        eq(customers.businessId, businessId),
        or(
          sql`${email} = any(${sql.param(emails)})`,
          sql`${phone} = any(${sql.param(phones)})`,
          sql`lower(${name}) = any(array(select lower(unnest(${sql.param(names)}::text[]))))`,
        ),
      ),
    );
  const index = new DuplicateIndex();
  for (const customer of matches) {
    index.addContact(customer, `your customer ${customer.name}`);
  }
  return index;
}
