import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { formatAmount } from '../common/currencies.js';
import { getOnlyRow, type DbTransaction } from '../database/database.js';
import { NotifierService } from '../notifications/notifier.service.js';
import { RailOperationsService } from '../rail-operations/rail-operations.service.js';
import type { TransactionChanges } from '../transactions/transactions.service.js';
import type { TransactionRow } from '../transactions/transactions.tables.js';
import { selectBatches } from './batch-queries.js';
import { topUpBatches } from './top-ups.tables.js';

const NO_FAILURE = { failureCode: null, failureReason: null };

/** Derives a batch's feed row from its items, each time that the rail concludes one. */
@Injectable()
export class TopUpOutcomesService {
  constructor(
    private readonly notifier: NotifierService,
    railOperations: RailOperationsService,
  ) {
    railOperations.registerOutcomeHandler('top_up', (tx, _operation, transaction) =>
      this.recordOutcome(tx, transaction),
    );
  }

  /** The lock on `transaction` serializes the items' outcomes, so the last one sees all the others. */
  private async recordOutcome(
    tx: DbTransaction,
    transaction: TransactionRow,
  ): Promise<TransactionChanges> {
    const batch = getOnlyRow(await selectBatches(tx, eq(topUpBatches.id, transaction.id)));
    const { id, items, totalMinor, refundedMinor, currency } = batch;
    const spentMinor = totalMinor - refundedMinor;
    if (items.some((item) => item.status === 'pending')) {
      return { ...NO_FAILURE, status: 'processing', amountMinor: spentMinor };
    }
    const failedCount = items.filter((item) => item.status === 'failed').length;
    if (failedCount > 0) {
      await this.notifier.notifyMembers(tx, {
        businessId: transaction.businessId,
        audience: { userIds: [batch.createdBy] },
        category: 'transfers',
        title:
          items.length === 1
            ? 'Your top-up wasn’t sent'
            : `${failedCount} of ${items.length} top-ups failed`,
        body: `${formatAmount(refundedMinor, currency)} is back in your balance.`,
        subject: { type: 'top_up_batch', id },
      });
    }
    // Like any failed feed row, a batch that spent nothing shows the amount that was attempted.
    return spentMinor === 0
      ? { status: 'failed', amountMinor: totalMinor }
      : { ...NO_FAILURE, status: 'success', amountMinor: spentMinor };
  }
}
