import { bigint, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { CurrencyCode } from '../common/currencies.js';
import { createId } from '../common/random.js';

/** Column builders that every table shares. Timestamps come from `Clock`, so they have no default. */
export const column = {
  id: () => uuid().primaryKey().$defaultFn(createId),
  /** Millisecond precision matches `Date`, which keeps keyset cursors exact. */
  instant: () => timestamp({ withTimezone: true, precision: 3 }),
  amount: () => bigint({ mode: 'number' }),
  currency: () => text().$type<CurrencyCode>(),
};
