import { eq } from 'drizzle-orm';
import { getOnlyRow, type DbTransaction } from '../database/database.js';
import { businesses } from './businesses.tables.js';

/**
 * Waits for a deletion in progress, and blocks a new one until `tx` ends. Call it before crediting
 * money whose transaction is not in flight, because a deletion does not wait for such money.
 */
export async function isBusinessDeleted(tx: DbTransaction, businessId: string): Promise<boolean> {
  const { deletedAt } = getOnlyRow(
    await tx
      .select({ deletedAt: businesses.deletedAt })
      .from(businesses)
      .where(eq(businesses.id, businessId))
      .for('key share'),
  );
  return deletedAt !== null;
}
