import { desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { railOperations, type OperationStatus } from '../rail-operations/rail-operations.tables.js';
import { sumRows } from '../transactions/totals.js';
import { transactions } from '../transactions/transactions.tables.js';
import { formatNationalPhone } from './batch-plan.js';
import type { Batch, BatchItem } from './top-ups.schemas.js';
import { topUpBatches, topUpItems } from './top-ups.tables.js';

type StoredBatch = Batch & { createdBy: string };

const ITEM_STATUSES: Record<OperationStatus, BatchItem['status']> = {
  processing: 'pending',
  succeeded: 'success',
  failed: 'failed',
  reversed: 'failed',
};

async function selectItems(
  executor: Executor,
  batchIds: string[],
): Promise<(BatchItem & { batchId: string })[]> {
  const rows = await executor
    .select({ item: topUpItems, status: railOperations.status, failure: railOperations.failure })
    .from(topUpItems)
    .innerJoin(railOperations, eq(railOperations.id, topUpItems.operationId))
    .where(inArray(topUpItems.batchId, batchIds))
    .orderBy(topUpItems.itemIndex);
  return rows.map(({ item, status, failure }) => ({
    ...item,
    nationalPhone: formatNationalPhone(item.phone),
    status: ITEM_STATUSES[status],
    failureReason: failure?.reason ?? null,
  }));
}

/** Returns the batches that match `condition` with their items, newest first. */
export async function selectBatches(
  executor: Executor,
  condition: SQL | undefined,
  limit = 1,
): Promise<StoredBatch[]> {
  const { reference, currency } = transactions;
  const rows = await executor
    .select({ batch: topUpBatches, feedRow: { reference, currency } })
    .from(topUpBatches)
    .innerJoin(transactions, eq(transactions.id, topUpBatches.id))
    .where(condition)
    .orderBy(desc(topUpBatches.createdAt), desc(topUpBatches.id))
    .limit(limit);
  const allItems = await selectItems(
    executor,
    rows.map(({ batch }) => batch.id),
  );
  return rows.map(({ batch, feedRow }) => {
    const items = allItems.filter((item) => item.batchId === batch.id);
    const failedItems = items.filter((item) => item.status === 'failed');
    return {
      ...batch,
      ...feedRow,
      items,
      totalMinor: sumRows(items, 'amountMinor'),
      refundedMinor: sumRows(failedItems, 'amountMinor'),
    };
  });
}
