import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { Problem } from '../common/problem.js';
import type { Executor } from '../database/database.js';
import type { WalletKey } from '../payments/unsettled-items.js';
import { settlementAccounts, type SettlementAccountRow } from './settlements.tables.js';

export function matchActiveAccounts(businessId: string): SQL | undefined {
  return and(eq(settlementAccounts.businessId, businessId), isNull(settlementAccounts.deletedAt));
}

export function matchDefaultAccount({ businessId, currency }: WalletKey): SQL | undefined {
  return and(
    eq(settlementAccounts.businessId, businessId),
    eq(settlementAccounts.currency, currency),
    sql`${settlementAccounts.isDefault}`,
  );
}

export async function findDefaultAccount(
  executor: Executor,
  wallet: WalletKey,
): Promise<SettlementAccountRow | undefined> {
  const [account] = await executor
    .select()
    .from(settlementAccounts)
    .where(matchDefaultAccount(wallet));
  return account;
}

/** Throws a 404 problem if the account is deleted or belongs to another business. */
export async function requireSettlementAccount(
  executor: Executor,
  businessId: string,
  accountId: string,
): Promise<SettlementAccountRow> {
  const [account] = await executor
    .select()
    .from(settlementAccounts)
    .where(and(matchActiveAccounts(businessId), eq(settlementAccounts.id, accountId)));
  if (!account) {
    throw Problem.notFound('bank account');
  }
  return account;
}
