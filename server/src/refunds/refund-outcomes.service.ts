import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { formatAmount } from '../common/currencies.js';
import type { DbTransaction } from '../database/database.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { NotifierService } from '../notifications/notifier.service.js';
import { RailOperationsService } from '../rail-operations/rail-operations.service.js';
import type { RailOperationRow } from '../rail-operations/rail-operations.tables.js';
import { TransactionsService } from '../transactions/transactions.service.js';
import type { TransactionRow } from '../transactions/transactions.tables.js';
import { cancelRefundItem, releaseHeldItems } from './refund-queries.js';

/** Applies the rail's conclusive answer on a refund to its payment and its unsettled item. */
@Injectable()
export class RefundOutcomesService {
  constructor(
    private readonly clock: Clock,
    private readonly ledger: LedgerService,
    private readonly notifier: NotifierService,
    private readonly transactions: TransactionsService,
    railOperations: RailOperationsService,
  ) {
    railOperations.registerOutcomeHandler('refund', (tx, operation, refund, isToSuspense) =>
      this.recordOutcome(tx, operation, refund, isToSuspense),
    );
  }

  /** @param refund The feed row, with the status that it had before this outcome. */
  private async recordOutcome(
    tx: DbTransaction,
    operation: RailOperationRow,
    refund: TransactionRow,
    isToSuspense: boolean,
  ): Promise<void> {
    if (!refund.sourceId) {
      throw new Error(`Refund ${refund.id} has no sourceId`);
    }
    const payment = await this.transactions.lockTransaction(tx, refund.sourceId);
    await this.ledger.lockWallet(tx, refund.businessId, refund.currency);
    if (operation.status === 'succeeded') {
      await this.setRefundedAmount(tx, payment, payment.refundedMinor + refund.amountMinor);
      return;
    }
    if (refund.status === 'success') {
      await this.setRefundedAmount(tx, payment, payment.refundedMinor - refund.amountMinor);
    }
    if (operation.fromPendingMinor > 0 && !isToSuspense) {
      await cancelRefundItem(tx, refund, operation.fromPendingMinor, this.clock.now());
    }
    await this.notifier.notifyMembers(tx, {
      businessId: refund.businessId,
      audience: { permission: 'refund.create' },
      category: 'payments',
      title: `A refund of ${formatAmount(refund.amountMinor, refund.currency)} failed`,
      body: `${operation.failure?.reason ?? ''} The money is back in your balance.`.trim(),
      subject: { type: 'transaction', id: refund.id },
    });
  }

  /** A full refund also ends the payment's hold. */
  private async setRefundedAmount(
    tx: DbTransaction,
    payment: TransactionRow,
    refundedMinor: number,
  ): Promise<void> {
    const isFullyRefunded = refundedMinor === payment.amountMinor;
    if (isFullyRefunded && payment.requiresRefund) {
      await releaseHeldItems(tx, payment.id);
    }
    this.transactions.updateTransaction(tx, payment, {
      refundedMinor,
      status: isFullyRefunded ? 'refunded' : 'success',
      requiresRefund: payment.requiresRefund && !isFullyRefunded,
    });
  }
}
