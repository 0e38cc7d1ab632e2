import { Injectable } from '@nestjs/common';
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
import { TransactionsService } from '../transactions/transactions.service.js';
import type { TransactionRow, TransactionStatus } from '../transactions/transactions.tables.js';
import { getTransferKind, type Destination } from './destination.js';
import { refreshDestination } from './refresh-destination.js';
import { type PricedTerms } from './terms.js';
import { TransferOutcomesService } from './transfer-outcomes.service.js';
import { transfers, type TransferRow } from './transfers.tables.js';
import { updateTransfer } from './update-transfer.js';

export type TransferDraft = Omit<
  typeof transfers.$inferInsert,
  'businessId' | 'status' | 'transactionId' | 'createdAt' | 'statusChangedAt'
>;

/** A transfer with its feed row, both created or locked in the current database transaction. */
export interface TransferRecord {
  transfer: TransferRow;
  transaction: TransactionRow;
}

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
    private readonly outcomes: TransferOutcomesService,
    private readonly railOperations: RailOperationsService,
    private readonly transactions: TransactionsService,
  ) {}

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
    const transfer = await updateTransfer(tx, record.transfer.id, changes, this.clock.now());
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
    await this.outcomes.reportOutcome(
      tx,
      transfer,
      'failed',
      `${failureReason} Nothing left your balance.`,
    );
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
      await this.outcomes.reportOutcome(tx, transfer, 'success');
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
}
