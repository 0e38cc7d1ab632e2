import { sql } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import type { TransactionFilters } from './transactions.schemas.js';

/** A combination of type, status, currency and location that occurs in a business's feed. */
interface FilterKey {
  key: string;
  type: string;
  status: string;
  currency: string;
  /** Empty for rows without a location. */
  locationId: string;
}

const KEY_FIELDS = ['type', 'status', 'currency', 'locationId'] as const;

type KeyFilters = Pick<TransactionFilters, (typeof KEY_FIELDS)[number]>;

function parseKey(key: string): FilterKey {
  const [type = '', status = '', currency = '', locationId = ''] = key.split(':');
  return { key, type, status, currency, locationId };
}

export function hasKeyFilter(filters: KeyFilters): boolean {
  return KEY_FIELDS.some((field) => filters[field] !== undefined);
}

/** Lists the keys that `filters` admit. It probes the index once per key (a loose index scan). */
export async function selectFilterKeys(
  db: Executor,
  businessId: string,
  filters: KeyFilters,
): Promise<FilterKey[]> {
  const { rows } = await db.execute<{ key: string }>(sql`
    with recursive found (key) as (
      select min(filter_key) from transactions where business_id = ${businessId}
      union all
      select (select min(filter_key) from transactions
              where business_id = ${businessId} and filter_key > found.key)
      from found where found.key is not null
    )
    select key from found where key is not null`);
  return rows
    .map((row) => parseKey(row.key))
    .filter((key) =>
      KEY_FIELDS.every((field) => [filters[field] ?? key[field]].flat().includes(key[field])),
    );
}
