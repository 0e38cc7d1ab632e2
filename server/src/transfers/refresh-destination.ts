import { and, eq, isNull } from 'drizzle-orm';
import { businesses } from '../businesses/businesses.tables.js';
import { getCountryName } from '../common/countries.js';
import { Problem } from '../common/problem.js';
import type { Executor } from '../database/database.js';
import { PAYOUT_COUNTRIES } from '../pricing/approved-countries.js';
import { settlementAccounts } from '../settlements/settlements.tables.js';
import type { Destination } from './destination.js';

function createUnavailableProblem(detail: string): Problem {
  return new Problem(422, 'destination_unavailable', detail);
}

/**
 * Returns `destination` with its current name, or throws a 422 problem if it cannot be paid.
 * In a transaction, the share lock keeps a receiving business from being deleted until the commit.
 */
export async function refreshDestination(
  executor: Executor,
  destination: Destination,
): Promise<Destination> {
  if (destination.type === 'business') {
    const [business] = await executor
      .select({ name: businesses.name, handle: businesses.handle })
      .from(businesses)
      .where(and(eq(businesses.id, destination.businessId), isNull(businesses.deletedAt)))
      .for('share');
    if (!business) {
      throw createUnavailableProblem(`${destination.name} has closed its Tillwell account.`);
    }
    return { ...destination, ...business };
  }
  if (!PAYOUT_COUNTRIES.includes(destination.country)) {
    throw createUnavailableProblem(
      `Transfers to ${getCountryName(destination.country)} aren’t available.`,
    );
  }
  if (destination.type === 'settlement_account') {
    const isLiveAccount = and(
      eq(settlementAccounts.id, destination.accountId),
      isNull(settlementAccounts.deletedAt),
    );
    if ((await executor.$count(settlementAccounts, isLiveAccount)) === 0) {
      throw createUnavailableProblem('That settlement account has been removed.');
    }
  }
  return destination;
}
