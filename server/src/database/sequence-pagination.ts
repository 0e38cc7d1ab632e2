import { z } from 'zod';
import { pageQuerySchema, type Page } from './pagination.js';

/** Keyset pagination on an integer column that a row exposes as `id`. The last id is the cursor. */
export const sequencePageQuerySchema = pageQuerySchema.extend({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'This list changed. Refresh it to continue.')
    .optional(),
});

/** @param rows Up to `limit + 1` rows; the extra one shows that another page follows. */
export function createSequencePage<Row extends { id: string }>(
  rows: Row[],
  limit: number,
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: lastRow?.id ?? null };
}
