import { and, eq, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { BusinessContext } from '../common/caller.js';
import { addLocalDays, getLocalInstant } from '../common/local-date.js';
import type { Executor } from '../database/database.js';
import { Keyset, type Page } from '../database/pagination.js';
import { listSearchConditions } from './feed-search.js';
import { hasKeyFilter, selectFilterKeys } from './filter-keys.js';
import type { TransactionQuery } from './transactions.schemas.js';
import { transactions, type TransactionRow } from './transactions.tables.js';

const NEWEST_FIRST = new Keyset(transactions.occurredAt, transactions.id, 'descending');

function selectNewest(condition: SQL | undefined, rowCount: number): SQL {
  return sql`(
    select ${transactions.id}, ${transactions.occurredAt} from ${transactions} where ${condition}
    order by ${sql.join(NEWEST_FIRST.orderBy, sql`, `)} limit ${rowCount})`;
}

/**
 * Selects a small superset of the page's rows. Each part of it is read from an index in feed
 * order, so the cost does not depend on the number of transactions or on how rare the matches are.
 */
function selectCandidates(
  { id: businessId, timeZone }: Pick<BusinessContext, 'id' | 'timeZone'>,
  query: TransactionQuery,
  filterKeys: string[] | undefined,
): SQL {
  const { customerId, sourceId, from, to, search } = query;
  const rowCount = query.limit + 1;
  const scope = and(
    eq(transactions.businessId, businessId),
    customerId ? eq(transactions.customerId, customerId) : undefined,
    sourceId ? eq(transactions.sourceId, sourceId) : undefined,
    from ? gte(transactions.occurredAt, getLocalInstant(from, timeZone)) : undefined,
    to ? lt(transactions.occurredAt, getLocalInstant(addLocalDays(to, 1), timeZone)) : undefined,
    NEWEST_FIRST.startAfter(query.cursor),
  );
  const rowFilter = filterKeys && inArray(transactions.filterKey, filterKeys);
  if (search) {
    const conditions = listSearchConditions(search);
    const parts = (conditions.length > 0 ? conditions : [sql`false`]).map((condition) =>
      selectNewest(and(scope, rowFilter, condition), rowCount),
    );
    return sql.join(parts, sql` union `);
  }
  if (!filterKeys || customerId || sourceId) {
    return selectNewest(and(scope, rowFilter), rowCount);
  }
  const hasKey = eq(transactions.filterKey, sql`filter_keys.key`);
  return sql`
    select newest.* from unnest(${sql.param(filterKeys)}::text[]) as filter_keys (key),
      lateral ${selectNewest(and(scope, hasKey), rowCount)} as newest`;
}

/** Returns one page of the feed, newest first. It does not check permissions. */
export async function selectFeedPage(
  db: Executor,
  business: Pick<BusinessContext, 'id' | 'timeZone'>,
  query: TransactionQuery,
): Promise<Page<TransactionRow>> {
  const keys = hasKeyFilter(query) ? await selectFilterKeys(db, business.id, query) : undefined;
  const candidates = selectCandidates(
    business,
    query,
    keys?.map(({ key }) => key),
  );
  const pageIds = sql`array(
    select id from (${candidates}) as candidates
    order by occurred_at desc, id desc limit ${query.limit + 1})`;
  const rows = await db
    .select()
    .from(transactions)
    .where(sql`${transactions.id} = any(${pageIds})`)
    .orderBy(...NEWEST_FIRST.orderBy);
  return NEWEST_FIRST.createPage(rows, query.limit, (row) => row.occurredAt);
}
