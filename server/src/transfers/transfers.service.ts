import { Injectable } from '@nestjs/common';
import { and, eq, type SQL } from 'drizzle-orm';
import { AuditService } from '../audit/audit.service.js';
import type { Member } from '../common/caller.js';
import { selectMemberName } from '../common/member-name.js';
import { Problem } from '../common/problem.js';
import { createId } from '../common/random.js';
import type { Subject } from '../common/subject.js';
import { Database, type DbTransaction } from '../database/database.js';
import { IdempotencyService } from '../idempotency/idempotency.service.js';
import type { IdempotentRequest } from '../idempotency/idempotent-request.js';
import { TransactionsService } from '../transactions/transactions.service.js';
import { transactions } from '../transactions/transactions.tables.js';
import { PinService } from '../users/pin.service.js';
import { ApprovalPolicyService } from './approvals/approval-policy.service.js';
import { ApprovalRequestsService } from './approvals/approval-requests.service.js';
import { getTransferKind } from './destination.js';
import { QuotesService } from './quotes/quotes.service.js';
import { describeTerms, pickPricedTerms, presentPricedTerms, type PricedTerms } from './terms.js';
import { TransferExecutionService, type TransferRecord } from './transfer-execution.service.js';
import type { NewTransfer, Transfer } from './transfers.schemas.js';
import { transfers } from './transfers.tables.js';

function matchTransfer(businessId: string, transferId: string): SQL | undefined {
  return and(eq(transfers.businessId, businessId), eq(transfers.id, transferId));
}

function canViewAccountNumbers({ permissions }: Member): boolean {
  return permissions.includes('transfer.create') || permissions.includes('transfer.approve');
}

/** The destination's `description` still has the last four digits. */
function omitAccountNumber<Terms extends Pick<Transfer, 'destination'>>(terms: Terms): Terms {
  return { ...terms, destination: { ...terms.destination, accountNumber: null } };
}

@Injectable()
export class TransfersService {
  constructor(
    private readonly database: Database,
    private readonly approvalRequests: ApprovalRequestsService,
    private readonly audit: AuditService,
    private readonly execution: TransferExecutionService,
    private readonly idempotency: IdempotencyService,
    private readonly pins: PinService,
    private readonly policy: ApprovalPolicyService,
    private readonly quotes: QuotesService,
    private readonly transactionsService: TransactionsService,
  ) {}

  async createTransfer(
    member: Member,
    input: NewTransfer,
    request: IdempotentRequest,
  ): Promise<Transfer> {
    const subject = await this.idempotency.runOnce(member.business.id, request, {
      prepare: () => this.pins.verifyPin(member.userId, input.pin),
      commit: (tx) => this.commitTransfer(tx, member, input),
    });
    return this.getTransfer(member, subject.id);
  }

  async getTransfer(member: Member, transferId: string): Promise<Transfer> {
    const [row] = await this.database.db
      .select({
        transfer: transfers,
        reference: transactions.reference,
        createdByName: selectMemberName(transfers.createdBy),
      })
      .from(transfers)
      .leftJoin(transactions, eq(transactions.id, transfers.transactionId))
      .where(matchTransfer(member.business.id, transferId));
    if (!row) {
      throw Problem.notFound('transfer');
    }
    const { transfer, ...details } = row;
    const approval = transfer.approvalId
      ? await this.approvalRequests.getApproval(member, transfer.approvalId)
      : null;
    const result = { ...transfer, ...presentPricedTerms(transfer), ...details, approval };
    return canViewAccountNumbers(member)
      ? result
      : { ...omitAccountNumber(result), approval: approval && omitAccountNumber(approval) };
  }

  /** Withdraws a request that is waiting for approval. */
  async cancelTransfer(member: Member, transferId: string): Promise<Transfer> {
    await this.database.runInTransaction(async (tx) => {
      const record = await this.lockRow(tx, member.business.id, transferId);
      const { status, approvalId } = record.transfer;
      if (status !== 'pending_approval') {
        throw Problem.conflict(
          'transfer_not_pending',
          'Only a transfer that is waiting for approval can be cancelled.',
        );
      }
      await this.approvalRequests.withdrawRequest(tx, approvalId);
      await this.execution.updateRecord(tx, record, { status: 'cancelled' });
      await this.audit.recordEvent(tx, member, {
        category: 'money',
        action: 'transfer.cancelled',
        summary: `Cancelled the request to send ${describeTerms(record.transfer)}`,
        subject: { type: 'transfer', id: transferId },
      });
    });
    return this.getTransfer(member, transferId);
  }

  async lockRow(
    tx: DbTransaction,
    businessId: string,
    transferId: string,
  ): Promise<TransferRecord> {
    const [record] = await tx
      .select({ transaction: transactions, transfer: transfers })
      .from(transactions)
      .innerJoin(transfers, eq(transfers.transactionId, transactions.id))
      .where(matchTransfer(businessId, transferId))
      .for('no key update');
    if (!record) {
      throw Problem.notFound('transfer');
    }
    return record;
  }

  /** Sends the transfer at `terms`, the quote that the approver saw. */
  async applyApproval(
    tx: DbTransaction,
    approver: Member,
    transferId: string,
    terms: PricedTerms,
  ): Promise<void> {
    const waitingRecord = await this.lockRow(tx, approver.business.id, transferId);
    const record = await this.execution.updateRecord(tx, waitingRecord, {
      ...pickPricedTerms(terms),
      status: 'processing',
    });
    const transaction = this.transactionsService.moveToCurrentTime(
      tx,
      record.transaction,
      approver.business.timeZone,
    );
    await this.execution.sendTransfer(tx, approver.business, { ...record, transaction });
  }

  async applyRefusal(
    tx: DbTransaction,
    businessId: string,
    transferId: string,
    status: 'rejected' | 'expired',
  ): Promise<void> {
    await this.execution.updateRecord(tx, await this.lockRow(tx, businessId, transferId), {
      status,
    });
  }

  private async commitTransfer(
    tx: DbTransaction,
    member: Member,
    { quoteId, note }: NewTransfer,
  ): Promise<Subject> {
    const { business, userId: createdBy } = member;
    const quote = await this.quotes.consumeQuote(tx, member, quoteId);
    const draft = {
      ...pickPricedTerms(quote),
      id: createId(),
      recipientId: quote.recipientId,
      note,
      createdBy,
    };
    const subject: Subject = { type: 'transfer', id: draft.id };
    const requirements = await this.policy.getRequirements(tx, member, quote);
    const noun = getTransferKind(quote.destination);
    await this.audit.recordEvent(tx, member, {
      category: 'money',
      action: `${noun}.${requirements.transfer ? 'requested' : 'created'}`,
      summary: `${requirements.transfer ? 'Requested' : 'Made'} a ${noun} of ${describeTerms(quote)}`,
      subject,
    });
    if (requirements.transfer) {
      const approvalId = await this.approvalRequests.openRequest(tx, member, {
        subjectType: 'transfer',
        subjectId: draft.id,
        frequency: null,
        terms: quote,
        createdBy,
      });
      await this.execution.createRecord(tx, business, { ...draft, approvalId }, 'pending_approval');
    } else {
      const record = await this.execution.createRecord(tx, business, draft, 'processing');
      await this.execution.sendTransfer(tx, business, record);
    }
    return subject;
  }
}
