import { Injectable } from '@nestjs/common';
import { inArray } from 'drizzle-orm';
import type { Member } from '../common/caller.js';
import { CURRENCY_CODES } from '../common/currencies.js';
import { Database } from '../database/database.js';
import type { Page } from '../database/pagination.js';
import { locations } from '../locations/locations.tables.js';
import { selectFeedPage } from './feed-query.js';
import { selectFilterKeys } from './filter-keys.js';
import type { TransactionFilterOptions, TransactionQuery } from './transactions.schemas.js';
import type { TransactionRow } from './transactions.tables.js';

export function canViewAllTypes(member: Member): boolean {
  return member.permissions.includes('transaction.view');
}

/** Reads the feed. A member without `transaction.view` sees only incoming payments. */
@Injectable()
export class FeedService {
  constructor(private readonly database: Database) {}

  async listTransactions(member: Member, query: TransactionQuery): Promise<Page<TransactionRow>> {
    if (canViewAllTypes(member)) {
      return selectFeedPage(this.database.db, member.business, query);
    }
    if (query.type && ![query.type].flat().includes('payment')) {
      return { items: [], nextCursor: null };
    }
    return selectFeedPage(this.database.db, member.business, { ...query, type: 'payment' });
  }

  /** The currencies and locations, deleted ones included, that the member's feed contains. */
  async getFilterOptions(member: Member): Promise<TransactionFilterOptions> {
    const { db } = this.database;
    const type = canViewAllTypes(member) ? undefined : 'payment';
    const keys = await selectFilterKeys(db, member.business.id, { type });
    const locationIds = keys.map((key) => key.locationId).filter(Boolean);
    return {
      currencies: CURRENCY_CODES.filter((code) => keys.some((key) => key.currency === code)),
      locations: await db
        .select({ id: locations.id, name: locations.name })
        .from(locations)
        .where(inArray(locations.id, locationIds))
        .orderBy(locations.name),
    };
  }
}
