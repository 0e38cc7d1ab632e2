import { locations } from '../../src/locations/locations.tables.js';
import {
  TransactionsService,
  type NewTransaction,
} from '../../src/transactions/transactions.service.js';
import type { TestMember } from './accounts.js';
import type { TestServer } from './test-server.js';

/** Writes a feed row, by default a successful payment, at the clock's time. It moves no money. */
export function addFeedRow(
  server: TestServer,
  { business }: TestMember,
  overrides: Partial<NewTransaction> = {},
) {
  return server.database.runInTransaction((tx) =>
    server.app.get(TransactionsService).createTransaction(tx, business, {
      type: 'payment',
      status: 'success',
      source: 'tap',
      method: 'card',
      amountMinor: 10_000,
      currency: business.baseCurrency,
      counterpartyName: 'Hannah Weber',
      description: 'Tap to Pay',
      ...overrides,
    }),
  );
}

/** Moves the clock to `time`, then writes a feed row. */
export function addFeedRowAt(
  server: TestServer,
  member: TestMember,
  time: string,
  overrides: Partial<NewTransaction> = {},
) {
  server.clock.setTime(time);
  return addFeedRow(server, member, overrides);
}

export async function insertLocation(server: TestServer, { business }: TestMember, name: string) {
  const [location] = await server.db
    .insert(locations)
    .values({ businessId: business.id, name, city: 'Lagos', createdAt: server.clock.now() })
    .returning();
  return location!;
}
