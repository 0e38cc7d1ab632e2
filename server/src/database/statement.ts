import type { DbTransaction } from './database.js';

/** Values that the driver always serializes, so that a statement can fail only in PostgreSQL. */
type Parameter = string | number | boolean | Date | null | string[] | number[];

/**
 * Defines a prepared write that Drizzle's query builder cannot express. The returned function runs
 * it with positional `values` and resolves to the affected row count.
 */
export function defineStatement(
  name: string,
  text: string,
): (tx: DbTransaction, values: Parameter[]) => Promise<number> {
  return async (tx, values) => (await tx.$client.query({ name, text, values })).rowCount ?? 0;
}

/**
 * Defines a prepared statement whose result nobody reads. The returned function sends it without
 * waiting, which saves a round trip. PostgreSQL runs it before any later statement of `tx`, and if
 * it fails, `runInTransaction` rolls back and throws its error.
 */
export function definePipelinedStatement(
  name: string,
  text: string,
): (tx: DbTransaction, values: Parameter[]) => void {
  return (tx, values) => {
    // Corking joins the statements of one tick into one write to the socket.
    const { stream } = tx.$client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    tx.$client.query({ name, text, values }, (error) => {
      tx.pipelineError ??= error;
    });
  };
}
