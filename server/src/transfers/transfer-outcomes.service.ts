import { Injectable } from '@nestjs/common';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { eq } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { getOnlyRow, type DbTransaction } from '../database/database.js';
import { NotifierService } from '../notifications/notifier.service.js';
import { RailOperationsService } from '../rail-operations/rail-operations.service.js';
import type { RailOperationRow } from '../rail-operations/rail-operations.tables.js';
import { ScheduleStateService } from './schedules/schedule-state.service.js';
import { describeTerms } from './terms.js';
import { transfers, type TransferRow } from './transfers.tables.js';
import { updateTransfer } from './update-transfer.js';

type Outcome = 'success' | 'failed' | 'reversed';

/** A success within this time is shown in the response, and needs no notification. */
const PROMPT_RESULT_SECONDS = 10;

const OUTCOME_TITLES: Record<Outcome, string> = {
  success: 'sent',
  failed: 'failed',
  reversed: 'returned',
};

/** Applies the rail's answer to a transfer, and reports each outcome to its creator and schedule. */
@Injectable()
export class TransferOutcomesService {
  constructor(
    private readonly clock: Clock,
    private readonly notifier: NotifierService,
    private readonly scheduleState: ScheduleStateService,
    railOperations: RailOperationsService,
  ) {
    for (const kind of ['transfer', 'withdrawal'] as const) {
      railOperations.registerOutcomeHandler(kind, (tx, operation) =>
        this.applyRailOutcome(tx, operation),
      );
    }
  }

  private async applyRailOutcome(tx: DbTransaction, operation: RailOperationRow): Promise<void> {
    const status =
      operation.status === 'failed' || operation.status === 'reversed'
        ? operation.status
        : 'success';
    const failureReason = operation.failure?.reason ?? null;
    const { id } = getOnlyRow(
      await tx
        .select({ id: transfers.id })
        .from(transfers)
        .where(eq(transfers.transactionId, operation.transactionId)),
    );
    const transfer = await updateTransfer(tx, id, { status, failureReason }, this.clock.now());
    const isDelayed =
      differenceInSeconds(this.clock.now(), operation.createdAt) > PROMPT_RESULT_SECONDS;
    if (status !== 'success') {
      await this.reportOutcome(
        tx,
        transfer,
        status,
        `${failureReason} The money is back in your balance, with any fee.`,
      );
    } else if (transfer.scheduleId || isDelayed) {
      await this.reportOutcome(tx, transfer, status);
    }
  }

  /** Notifies the transfer's creator, and updates the failure count of its schedule. */
  async reportOutcome(
    tx: DbTransaction,
    transfer: TransferRow,
    outcome: Outcome,
    explanation?: string,
  ): Promise<void> {
    const noun = transfer.scheduleId
      ? 'Scheduled transfer'
      : transfer.destination.type === 'settlement_account'
        ? 'Withdrawal'
        : 'Transfer';
    await this.notifier.notifyMembers(tx, {
      businessId: transfer.businessId,
      audience: { userIds: [transfer.createdBy] },
      category: 'transfers',
      title: `${noun} ${OUTCOME_TITLES[outcome]}`,
      body: explanation
        ? `${describeTerms(transfer)} didn’t go through. ${explanation}`
        : `You sent ${describeTerms(transfer)}.`,
      subject: { type: 'transfer', id: transfer.id },
    });
    if (transfer.scheduleId) {
      await this.scheduleState.recordRunOutcome(
        tx,
        transfer.businessId,
        transfer.scheduleId,
        outcome === 'success',
      );
    }
  }
}
