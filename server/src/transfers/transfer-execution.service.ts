import { Injectable } from '@nestjs/common';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { eq } from 'drizzle-orm';
import { businessContextColumns, businesses } from '../businesses/businesses.tables.js';
import type { BusinessContext } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { formatAmount } from '../common/currencies.js';
import { createId } from '../common/random.js';
import { getOnlyRow, type DbTransaction } from '../database/database.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { NotifierService } from '../notifications/notifier.service.js';
import { RailOperationsService } from '../rail-operations/rail-operations.service.js';
import type { RailOperationRow } from '../rail-operations/rail-operations.tables.js';
import { TransactionsService } from '../transactions/transactions.service.js';
import type { TransactionRow, TransactionStatus } from '../transactions/transactions.tables.js';
import { getTransferKind, type Destination } from './destination.js';
import { refreshDestination } from './refresh-destination.js';
import { ScheduleStateService } from './schedules/schedule-state.service.js';
import { describeTerms, type PricedTerms } from './terms.js';
import { transfers, type TransferRow } from './transfers.tables.js';

export type TransferDraft = Omit<
  typeof transfers.$inferInsert,
  'businessId' | 'status' | 'transactionId' | 'createdAt' | 'statusChangedAt'
>;

/** A transfer with its feed row, both created or locked in the current database transaction. */
export interface TransferRecord {
  transfer: TransferRow;
  transaction: TransactionRow;
}

type Outcome = 'success' | 'failed' | 'reversed';

/** A success within this time is shown in the response, and needs no notification. */
const PROMPT_RESULT_SECONDS = 10;

const OUTCOME_TITLES: Record<Outcome, string> = {
  success: 'sent',
  failed: 'failed',
  reversed: 'returned',
};

function describeForFeed(destination: Destination, note: string | null | undefined): string {
  const noun = destination.type === 'settlement_account' ? 'Withdrawal' : 'Transfer';
  const route = destination.type === 'business' ? `@${destination.handle}` : destination.bankName;
  return `${noun} · ${note ?? route}`;
}

/** Writes a transfer's records and moves its money. The callers decide whether it may be sent. */
@Injectable()
export class TransferExecutionService {
  constructor(
    private readonly clock: Clock,
    private readonly ledger: LedgerService,
    private readonly notifier: NotifierService,
    private readonly railOperations: RailOperationsService,
    private readonly scheduleState: ScheduleStateService,
    private readonly transactions: TransactionsService,
  ) {
    for (const kind of ['transfer', 'withdrawal'] as const) {
      railOperations.registerOutcomeHandler(kind, (tx, operation) =>
        this.applyRailOutcome(tx, operation),
      );
    }
  }

  async createRecord(
    tx: DbTransaction,
    business: BusinessContext,
    draft: TransferDraft,
    status: 'pending_approval' | 'processing',
  ): Promise<TransferRecord> {
    const { id = createId(), destination, amountMinor, feeMinor, currency, note } = draft;
    const transaction = await this.transactions.createTransaction(tx, business, {
      type: destination.type === 'settlement_account' ? 'withdrawal' : 'transfer_out',
      status,
      amountMinor,
      feeMinor,
      currency,
      counterpartyName: destination.name,
      description: describeForFeed(destination, note),
      sourceId: id,
    });
    const { createdAt } = transaction;
    const rows = await tx
      .insert(transfers)
      .values({
        ...draft,
        id,
        businessId: business.id,
        status,
        transactionId: transaction.id,
        createdAt,
        statusChangedAt: createdAt,
      })
      .returning();
    return { transfer: getOnlyRow(rows), transaction };
  }

  /** Changes the transfer and its feed row together. */
  async updateRecord(
    tx: DbTransaction,
    record: TransferRecord,
    changes: Partial<PricedTerms & Pick<TransferRow, 'failureReason'>> & {
      status: Exclude<TransferRow['status'], 'skipped'>;
    },
  ): Promise<TransferRecord> {
    const transfer = await this.updateTransfer(tx, record.transfer.id, changes);
    const status: TransactionStatus =
      changes.status === 'rejected' || changes.status === 'expired' ? 'cancelled' : changes.status;
    const { feeMinor, failureReason } = transfer;
    const transaction = this.transactions.updateTransaction(tx, record.transaction, {
      status,
      feeMinor,
      failureReason,
    });
    return { transfer, transaction };
  }

  /** Sends a `processing` transfer. Throws a 422 problem for a short balance or a closed destination. */
  async sendTransfer(
    tx: DbTransaction,
    sender: BusinessContext,
    record: TransferRecord,
  ): Promise<void> {
    const { transfer, transaction } = record;
    const destination = await refreshDestination(tx, transfer.destination);
    if (destination.type === 'business') {
      return this.payBusiness(tx, sender, destination.businessId, record);
    }
    const { country, bankCode, accountNumber } = destination;
    await this.railOperations.startOperation(tx, {
      kind: getTransferKind(destination),
      transaction,
      call: {
        channel: 'payouts',
        request: {
          account: { country, bankCode, accountNumber },
          accountName: destination.name,
          amountMinor: transfer.receivedMinor,
          currency: transfer.receivedCurrency,
          narration: transfer.note ?? sender.name,
        },
      },
      fromAvailableMinor: transfer.amountMinor + transfer.feeMinor,
      feeMinor: transfer.feeMinor,
    });
  }

  /** Fails a `processing` transfer for which no money was reserved. */
  async failTransfer(
    tx: DbTransaction,
    record: TransferRecord,
    failureReason: string,
  ): Promise<void> {
    const { transfer } = await this.updateRecord(tx, record, { status: 'failed', failureReason });
    await this.reportOutcome(tx, transfer, 'failed', `${failureReason} Nothing left your balance.`);
  }

  private async payBusiness(
    tx: DbTransaction,
    sender: BusinessContext,
    receiverId: string,
    record: TransferRecord,
  ): Promise<void> {
    const { transfer, transaction } = await this.updateRecord(tx, record, { status: 'success' });
    const { amountMinor, currency, note } = transfer;
    const receiver = getOnlyRow(
      await tx.select(businessContextColumns).from(businesses).where(eq(businesses.id, receiverId)),
    );
    const receipt = await this.transactions.createTransaction(tx, receiver, {
      type: 'transfer_in',
      status: 'success',
      amountMinor,
      currency,
      counterpartyName: sender.name,
      description: `Transfer · ${note ?? 'Tillwell'}`,
    });
    await this.notifier.notifyMembers(tx, {
      businessId: receiver.id,
      audience: { permission: 'balance.view' },
      category: 'transfers',
      title: `You received ${formatAmount(amountMinor, currency)}`,
      body: `${sender.name} sent it, and it’s in your available balance.`,
      subject: { type: 'transaction', id: receipt.id },
    });
    if (transfer.scheduleId) {
      await this.reportOutcome(tx, transfer, 'success');
    }
    await this.ledger.post(tx, {
      sourceId: transfer.id,
      kind: 'transfer',
      currency,
      legs: [
        {
          businessId: sender.id,
          transactionId: transaction.id,
          changes: { available: -amountMinor },
        },
        { businessId: receiver.id, transactionId: receipt.id, changes: { available: amountMinor } },
      ],
    });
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
    const transfer = await this.updateTransfer(tx, id, { status, failureReason });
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
  private async reportOutcome(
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

  private async updateTransfer(
    tx: DbTransaction,
    transferId: string,
    changes: Partial<TransferRow>,
  ): Promise<TransferRow> {
    const rows = await tx
      .update(transfers)
      .set({ ...changes, statusChangedAt: this.clock.now() })
      .where(eq(transfers.id, transferId))
      .returning();
    return getOnlyRow(rows);
  }
}
