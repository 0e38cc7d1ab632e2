import { and, arrayContains, eq } from 'drizzle-orm';
import { memberships, roles } from '../../access/access.tables.js';
import type { Executor } from '../../database/database.js';

/** Returns the user ids of the active members who hold `transfer.approve`. */
export async function listApproverIds(
  executor: Executor,
  businessId: string,
  excludedUserIds: string[] = [],
): Promise<string[]> {
  const approvers = await executor
    .select({ userId: memberships.userId })
    .from(memberships)
    .innerJoin(roles, eq(roles.id, memberships.roleId))
    .where(
      and(
        eq(memberships.businessId, businessId),
        eq(memberships.status, 'active'),
        arrayContains(roles.permissions, ['transfer.approve']),
      ),
    );
  return approvers
    .map(({ userId }) => userId)
    .filter((userId) => !excludedUserIds.includes(userId));
}
