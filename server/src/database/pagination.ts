import { asc, desc, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { Problem } from '../common/problem.js';

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

const BATCH_SIZE = 500;

/** Yields every item of a keyset-paginated list, with one page in memory at a time. */
export async function* readAllPages<Item>(
  loadPage: (query: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): AsyncGenerator<Item> {
  let cursor: string | undefined;
  do {
    const page = await loadPage({ cursor, limit: BATCH_SIZE });
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

const instantSchema = z.iso.datetime().regex(/^[12]/);
const dateSchema = z.iso.date().regex(/^[12]/);
const textSchema = z.string().refine((text) => !text.includes('\0'));

function getSortValueSchema(column: Column): z.ZodType {
  if (column.dataType === 'date') {
    return instantSchema;
  }
  return column.getSQLType() === 'date' ? dateSchema : textSchema;
}

/**
 * Keyset pagination on a timestamp, date or text column, with the UUID `idColumn` as tie-breaker.
 * Select `limit + 1` rows with `startAfter` and `orderBy`, then pass them to `createPage`.
 */
export class Keyset {
  readonly orderBy: SQL[];

  constructor(
    private readonly sortColumn: Column,
    private readonly idColumn: Column,
    private readonly direction: 'ascending' | 'descending',
  ) {
    this.orderBy = [sortColumn, idColumn].map(direction === 'ascending' ? asc : desc);
  }

  startAfter(cursor: string | undefined): SQL | undefined {
    if (cursor === undefined) {
      return undefined;
    }
    const decodedCursor = Buffer.from(cursor, 'base64url').toString();
    const [id, sortValue] = [decodedCursor.slice(0, 36), decodedCursor.slice(36)];
    const sortValueSchema = getSortValueSchema(this.sortColumn);
    if (!z.tuple([z.uuid(), sortValueSchema]).safeParse([id, sortValue]).success) {
      throw Problem.invalidField('cursor', 'This list changed. Refresh it to continue.');
    }
    const operator = sql.raw(this.direction === 'ascending' ? '>' : '<');
    return sql`(${this.sortColumn}, ${this.idColumn}) ${operator} (${sortValue}, ${id})`;
  }

  createPage<Row extends { id: string }>(
    rows: Row[],
    limit: number,
    getSortValue: (row: Row) => Date | string,
  ): Page<Row> {
    const lastRow = rows[limit - 1];
    if (rows.length <= limit || lastRow === undefined) {
      return { items: rows, nextCursor: null };
    }
    const sortValue = getSortValue(lastRow);
    const sortText = sortValue instanceof Date ? sortValue.toISOString() : sortValue;
    const nextCursor = Buffer.from(lastRow.id + sortText).toString('base64url');
    return { items: rows.slice(0, limit), nextCursor };
  }
}
