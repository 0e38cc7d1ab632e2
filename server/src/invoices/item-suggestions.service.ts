import { Injectable } from '@nestjs/common';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { Database, type DbTransaction } from '../database/database.js';
import { matchSearch } from '../database/search.js';
import { createSearchText } from '../portable/search-text.js';
import type { SuggestionList, SuggestionQuery } from './invoices.schemas.js';
import { itemSuggestions, type InvoiceRow } from './invoices.tables.js';

const MAX_SUGGESTION_COUNT = 5;
/** Unicode normalization can expand a description beyond the size limit of a B-tree key. */
const MAX_KEY_LENGTH = 400;

@Injectable()
export class ItemSuggestionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listSuggestions({ business }: Member, query: SuggestionQuery): Promise<SuggestionList> {
    const items = await this.database.db
      .select()
      .from(itemSuggestions)
      .where(
        and(
          eq(itemSuggestions.businessId, business.id),
          eq(itemSuggestions.currency, query.currency),
          matchSearch(itemSuggestions.searchText, query.search),
        ),
      )
      .orderBy(desc(itemSuggestions.lastUsedAt))
      .limit(MAX_SUGGESTION_COUNT);
    return { items };
  }

  async recordItems(tx: DbTransaction, { businessId, currency, items }: InvoiceRow): Promise<void> {
    // One upsert cannot change a row twice, so the last line with each key wins.
    const itemsByKey = new Map(
      items.map((item) => [createSearchText(item.description).slice(0, MAX_KEY_LENGTH), item]),
    );
    const lastUsedAt = this.clock.now();
    await tx
      .insert(itemSuggestions)
      .values(
        [...itemsByKey].map(([searchText, { description, unitPriceMinor }]) => ({
          businessId,
          currency,
          searchText,
          description,
          unitPriceMinor,
          lastUsedAt,
        })),
      )
      .onConflictDoUpdate({
        target: [itemSuggestions.businessId, itemSuggestions.currency, itemSuggestions.searchText],
        set: {
          description: sql`excluded.description`,
          unitPriceMinor: sql`excluded.unit_price_minor`,
          lastUsedAt,
        },
      });
  }
}
