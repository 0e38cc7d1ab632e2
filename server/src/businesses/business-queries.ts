import { and, eq, isNull } from 'drizzle-orm';
import { Problem } from '../common/problem.js';
import { getOnlyRow, type DbTransaction, type Executor } from '../database/database.js';
import { businesses, handleClaims, type BusinessRow } from './businesses.tables.js';

export async function getBusinessRow(executor: Executor, businessId: string): Promise<BusinessRow> {
  return getOnlyRow(await executor.select().from(businesses).where(eq(businesses.id, businessId)));
}

/** Serializes changes to a business's details, team and roles. A deleted business answers 404. */
export async function lockBusiness(tx: DbTransaction, businessId: string): Promise<BusinessRow> {
  const [business] = await tx
    .select()
    .from(businesses)
    .where(and(eq(businesses.id, businessId), isNull(businesses.deletedAt)))
    .for('no key update');
  if (!business) {
    throw Problem.notFound('business');
  }
  return business;
}

export async function updateBusinessRow(
  tx: DbTransaction,
  businessId: string,
  changes: Partial<BusinessRow>,
): Promise<BusinessRow> {
  return getOnlyRow(
    await tx.update(businesses).set(changes).where(eq(businesses.id, businessId)).returning(),
  );
}

/** Returns false if another business uses `handle` or has ever used it. */
export async function claimHandle(
  tx: DbTransaction,
  businessId: string,
  handle: string,
): Promise<boolean> {
  const claims = await tx
    .insert(handleClaims)
    .values({ handle, businessId })
    .onConflictDoUpdate({
      target: handleClaims.handle,
      set: { businessId },
      setWhere: eq(handleClaims.businessId, businessId),
    })
    .returning();
  return claims.length === 1;
}
