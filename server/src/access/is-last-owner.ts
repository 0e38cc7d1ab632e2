import { and, eq } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { memberships } from './access.tables.js';
import { BUILT_IN_ROLES } from './built-in-roles.js';

/** Call `lockBusiness` first if a change depends on the result. */
export async function isLastOwner(
  executor: Executor,
  businessId: string,
  userId: string,
): Promise<boolean> {
  const owners = await executor
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.businessId, businessId),
        eq(memberships.roleId, BUILT_IN_ROLES.owner.id),
        eq(memberships.status, 'active'),
      ),
    );
  return owners.length === 1 && owners[0]?.userId === userId;
}
