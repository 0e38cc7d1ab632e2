import { and, eq, isNull, sql } from 'drizzle-orm';
import { businessContextColumns, businesses } from '../businesses/businesses.tables.js';
import type { Member } from '../common/caller.js';
import { definePreparedQuery, type Executor } from '../database/database.js';
import { memberships, roles } from './access.tables.js';

const selectMember = definePreparedQuery((db) =>
  db
    .select({
      userId: memberships.userId,
      business: businessContextColumns,
      permissions: roles.permissions,
    })
    .from(memberships)
    .innerJoin(businesses, eq(businesses.id, memberships.businessId))
    .innerJoin(roles, eq(roles.id, memberships.roleId))
    .where(
      and(
        eq(memberships.businessId, sql.placeholder('businessId')),
        eq(memberships.userId, sql.placeholder('userId')),
        eq(memberships.status, 'active'),
        isNull(businesses.deletedAt),
      ),
    )
    .prepare('select_member'),
);

/** Returns the user's current access to a business, or undefined if they have none. */
export async function findMember(
  executor: Executor,
  businessId: string,
  userId: string,
): Promise<Member | undefined> {
  const [member] = await selectMember(executor).execute({ businessId, userId });
  return member;
}
