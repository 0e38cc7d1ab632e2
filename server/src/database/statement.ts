import type { DbTransaction } from './database.js';

/**
 * Defines a prepared write that Drizzle's query builder cannot express. The returned function runs
 * it with positional `values` and resolves to the affected row count.
 */
export function defineStatement(
  name: string,
  text: string,
): (tx: DbTransaction, values: unknown[]) => Promise<number> {
  return async (tx, values) => (await tx.$client.query({ name, text, values })).rowCount ?? 0;
}
