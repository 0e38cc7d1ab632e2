import { and, eq, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../database/database.js';
import type { WalletRow } from '../ledger/ledger.tables.js';
import { unsettledItems } from './payments.tables.js';

export type WalletKey = Pick<WalletRow, 'businessId' | 'currency'>;

export function matchWalletItems({ businessId, currency }: WalletKey): SQL | undefined {
  return and(eq(unsettledItems.businessId, businessId), eq(unsettledItems.currency, currency));
}

/** Sums the held part of a wallet's `pending`, optionally only the items that match `filter`. */
export async function sumHeldItems(
  executor: Executor,
  wallet: WalletKey,
  filter?: SQL,
): Promise<number> {
  const rows = await executor
    .select({ heldMinor: sql`coalesce(sum(${unsettledItems.netMinor}), 0)`.mapWith(Number) })
    .from(unsettledItems)
    .where(and(matchWalletItems(wallet), sql`${unsettledItems.isHeld}`, filter));
  return getOnlyRow(rows).heldMinor;
}
