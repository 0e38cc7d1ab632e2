import { eq } from 'drizzle-orm';
import { getOnlyRow, type DbTransaction } from '../database/database.js';
import { transfers, type TransferRow } from './transfers.tables.js';

export async function updateTransfer(
  tx: DbTransaction,
  transferId: string,
  changes: Partial<TransferRow>,
  now: Date,
): Promise<TransferRow> {
  const rows = await tx
    .update(transfers)
    .set({ ...changes, statusChangedAt: now })
    .where(eq(transfers.id, transferId))
    .returning();
  return getOnlyRow(rows);
}
