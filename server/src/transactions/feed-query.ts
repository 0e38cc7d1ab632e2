import { and, eq, gte, lt, sql, type Column, type SQL } from 'drizzle-orm';
import type { BusinessContext } from '../common/caller.js';
import type { CurrencyCode } from '../common/currencies.js';
import { addLocalDays, getLocalInstant } from '../common/local-date.js';
import type { Executor } from '../database/database.js';
import { Keyset, type Page } from '../database/pagination.js';
import { listSearchConditions } from './feed-search.js';
import type { TransactionFilters, TransactionQuery } from './transactions.schemas.js';
import { transactions, type TransactionRow } from './transactions.tables.js';

const NEWEST_FIRST = new Keyset(transactions.occurredAt, transactions.id, 'descending');

/** Matches the filter keys in `keyColumn`. Undefined if none of the four filters is set. */
function matchFilterKey(keyColumn: Column | SQL, filters: TransactionFilters): SQL | undefined {
  const { type, status, currency, locationId } = filters;
  return and(
    ...[type, status, currency, locationId].map((values, index) =>
      values ? sql`split_part(${keyColumn}, ':', ${index + 1}) in ${[values].flat()}` : undefined,
    ),
  );
}

function selectNewest(condition: SQL | undefined, rowCount: number): SQL {
  return sql`(
    select ${transactions.id}, ${transactions.occurredAt} from ${transactions} where ${condition}
    order by ${sql.join(NEWEST_FIRST.orderBy, sql`, `)} limit ${rowCount})`;
}

/** Lists the distinct filter keys of a business with one index probe each (a loose index scan). */
function selectFilterKeys(businessId: string): SQL {
  return sql`(
    with recursive found (key) as (
      select min(filter_key) from transactions where business_id = ${businessId}
      union all
      select (select min(filter_key) from transactions
              where business_id = ${businessId} and filter_key > found.key)
      from found where found.key is not null
    )
    select key from found)`;
}

/**
 * Selects a small superset of the page's rows. Each part of it is read from an index in feed
 * order, so the cost does not depend on the number of transactions or on how rare the matches are.
 */
function selectCandidates(
  { id: businessId, timeZone }: Pick<BusinessContext, 'id' | 'timeZone'>,
  query: TransactionQuery,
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
  const rowFilter = matchFilterKey(transactions.filterKey, query);
  if (search) {
    const conditions = listSearchConditions(search);
    const parts = (conditions.length > 0 ? conditions : [sql`false`]).map((condition) =>
      selectNewest(and(scope, rowFilter, condition), rowCount),
    );
    return sql.join(parts, sql` union `);
  }
  if (!rowFilter || customerId || sourceId) {
    return selectNewest(and(scope, rowFilter), rowCount);
  }
  const key = sql`filter_keys.key`;
  return sql`
    select newest.* from ${selectFilterKeys(businessId)} as filter_keys,
      lateral ${selectNewest(and(scope, eq(transactions.filterKey, key)), rowCount)} as newest
    where ${matchFilterKey(key, query)}`;
}

/** Lists the currencies and location ids that occur in the feed rows of `type`, or of any type. */
export async function selectFilterValues(
  db: Executor,
  businessId: string,
  type: TransactionFilters['type'],
): Promise<{ currency: CurrencyCode; locationId: string }[]> {
  const { rows } = await db.execute<{ currency: CurrencyCode; locationId: string }>(sql`
    select distinct split_part(key, ':', 3) as currency, split_part(key, ':', 4) as "locationId"
    from ${selectFilterKeys(businessId)} as filter_keys
    where ${and(sql`key is not null`, matchFilterKey(sql`key`, { type }))}`);
  return rows;
}

/** Returns one page of the feed, newest first. It does not check permissions. */
export async function selectFeedPage(
  db: Executor,
  business: Pick<BusinessContext, 'id' | 'timeZone'>,
  query: TransactionQuery,
): Promise<Page<TransactionRow>> {
  const pageIds = sql`array(
    select id from (${selectCandidates(business, query)}) as candidates
    order by occurred_at desc, id desc limit ${query.limit + 1})`;
  const rows = await db
    .select()
    .from(transactions)
    .where(sql`${transactions.id} = any(${pageIds})`)
    .orderBy(...NEWEST_FIRST.orderBy);
  return NEWEST_FIRST.createPage(rows, query.limit, (row) => row.occurredAt);
}
