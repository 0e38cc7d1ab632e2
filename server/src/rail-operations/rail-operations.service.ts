import { Inject, Injectable } from '@nestjs/common';
import { eq, inArray, lte } from 'drizzle-orm';
import { isBusinessDeleted } from '../businesses/is-business-deleted.js';
import { Clock } from '../common/clock.js';
import { LOGGER, type Logger } from '../common/logger.js';
import { Database, getOnlyRow, type DbTransaction } from '../database/database.js';
import { JobsService } from '../jobs/jobs.service.js';
import { LedgerService } from '../ledger/ledger.service.js';
import type { OperationResult, PaymentRail } from '../rail/payment-rail.js';
import { buildNextPollTime, getFirstPollTime, POLL_BATCH_SIZE } from '../rail/poll-schedule.js';
import { RailService } from '../rail/rail.service.js';
import {
  TransactionsService,
  type TransactionChanges,
} from '../transactions/transactions.service.js';
import type { TransactionRow } from '../transactions/transactions.tables.js';
import {
  createOperationPosting,
  createSuspenseReversal,
  type OperationStep,
} from './operation-postings.js';
import {
  railOperations,
  type OperationKind,
  type OperationStatus,
  type RailCall,
  type RailOperationRow,
} from './rail-operations.tables.js';

interface NewOperation {
  kind: OperationKind;
  /** The feed row, in status `processing`. Several operations may share one. */
  transaction: TransactionRow;
  call: RailCall;
  /** The amounts to reserve, which together include `feeMinor`. */
  fromAvailableMinor?: number;
  fromPendingMinor?: number;
  feeMinor?: number;
}

/**
 * Updates a feature's own records for a conclusive `operation.status`, in the database transaction
 * that moves the money. The returned changes override the default update of the locked feed row.
 * @param isToSuspense The business was deleted, so the reversed money does not return to its wallet.
 */
type OutcomeHandler = (
  tx: DbTransaction,
  operation: RailOperationRow,
  transaction: TransactionRow,
  isToSuspense: boolean,
) => Promise<TransactionChanges | void>;

/** The posting for each allowed transition. Any other result is a duplicate or out of order. */
const TRANSITIONS: Partial<
  Record<OperationStatus, Partial<Record<OperationStatus, OperationStep>>>
> = {
  processing: { succeeded: 'post', failed: 'void', reversed: 'void' },
  succeeded: { reversed: 'reverse' },
};

/** The ledger may then differ from the provider's books, which an operator has to reconcile. */
function isContradiction(
  currentStatus: OperationStatus | undefined,
  resultStatus: OperationStatus,
): boolean {
  return (
    (currentStatus === 'failed' && resultStatus === 'succeeded') ||
    (currentStatus === 'succeeded' && resultStatus === 'failed')
  );
}

function submitCall(
  adapter: PaymentRail,
  { id, call }: RailOperationRow,
): Promise<OperationResult> {
  switch (call.channel) {
    case 'payouts':
      return adapter.payouts.submit(id, call.request);
    case 'refunds':
      return adapter.refunds.submit(id, call.request);
    case 'airtime':
      return adapter.airtime.submit(id, call.request);
  }
}

/** The reserve, call, poll, post-or-void sequence of all money that leaves through the rail. */
@Injectable()
export class RailOperationsService {
  private readonly outcomeHandlers = new Map<OperationKind, OutcomeHandler>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly ledger: LedgerService,
    private readonly rail: RailService,
    private readonly transactions: TransactionsService,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {
    jobs.registerPeriodicTask('poll_rail_operations', () => this.pollDueOperations());
  }

  registerOutcomeHandler(kind: OperationKind, handler: OutcomeHandler): void {
    this.outcomeHandlers.set(kind, handler);
  }

  /**
   * Reserves the funds in `tx`, and calls the rail once `tx` has committed. When `runInTransaction`
   * resolves, a prompt answer has been applied; otherwise the operation is still `processing`.
   */
  async startOperation(tx: DbTransaction, input: NewOperation): Promise<RailOperationRow> {
    this.rail.requireAdapter();
    const {
      kind,
      transaction,
      call,
      fromAvailableMinor = 0,
      fromPendingMinor = 0,
      feeMinor = 0,
    } = input;
    const now = this.clock.now();
    const rows = await tx
      .insert(railOperations)
      .values({
        businessId: transaction.businessId,
        transactionId: transaction.id,
        kind,
        status: 'processing',
        call,
        currency: transaction.currency,
        fromAvailableMinor,
        fromPendingMinor,
        feeMinor,
        nextPollAt: getFirstPollTime(now),
        createdAt: now,
      })
      .returning();
    const operation = getOnlyRow(rows);
    await this.ledger.post(tx, createOperationPosting(operation, 'reserve'));
    tx.afterCommit.push(() => this.submitOperation(operation));
    return operation;
  }

  /** Applies a response, poll result or webhook. Safe to repeat, in any order. */
  async applyResult(operationId: string, result: OperationResult): Promise<void> {
    if (result.status === 'pending') {
      return;
    }
    await this.database.runInTransaction(async (tx) => {
      const isOperation = eq(railOperations.id, operationId);
      const [current] = await tx
        .select()
        .from(railOperations)
        .where(isOperation)
        .for('no key update');
      const step = current && TRANSITIONS[current.status]?.[result.status];
      if (!current || !step) {
        const details = {
          operationId,
          currentStatus: current?.status,
          resultStatus: result.status,
        };
        if (isContradiction(current?.status, result.status)) {
          this.logger.error(details, 'A rail result contradicts the conclusive status');
        } else {
          this.logger.info(details, 'Ignored a rail result');
        }
        return;
      }
      const rows = await tx
        .update(railOperations)
        .set({ ...result, nextPollAt: null })
        .where(isOperation)
        .returning();
      const operation = getOnlyRow(rows);
      const transaction = await this.transactions.lockTransaction(tx, operation.transactionId);
      const isToSuspense =
        step === 'reverse' && (await isBusinessDeleted(tx, operation.businessId));
      const handleOutcome = this.outcomeHandlers.get(operation.kind);
      const overrides = await handleOutcome?.(tx, operation, transaction, isToSuspense);
      this.transactions.updateTransaction(tx, transaction, {
        status: result.status === 'succeeded' ? 'success' : result.status,
        failureCode: operation.failure?.code ?? null,
        failureReason: operation.failure?.reason ?? null,
        ...overrides,
      });
      await this.ledger.post(
        tx,
        isToSuspense ? createSuspenseReversal(operation) : createOperationPosting(operation, step),
      );
    });
  }

  private async submitOperation(operation: RailOperationRow): Promise<void> {
    const result = await this.rail.callAdapter((adapter) => submitCall(adapter, operation));
    await this.applyResult(operation.id, result);
  }

  private async pollOperation(operation: RailOperationRow): Promise<void> {
    const { id, call } = operation;
    const result = await this.rail.callAdapter((adapter) => adapter[call.channel].getStatus(id));
    // `not_found` means that the first call never arrived. The same reference makes a repeat safe.
    await (result.status === 'not_found'
      ? this.submitOperation(operation)
      : this.applyResult(id, result));
  }

  private pollDueOperations(): Promise<void> {
    return this.jobs.processClaimedRows(
      () => this.claimDueOperations(),
      POLL_BATCH_SIZE,
      (operation) => this.pollOperation(operation),
    );
  }

  /** Moving `nextPollAt` claims the rows, and makes them due again if this process dies. */
  private claimDueOperations(): Promise<RailOperationRow[]> {
    const { db } = this.database;
    const now = this.clock.now();
    const dueIds = db
      .select({ id: railOperations.id })
      .from(railOperations)
      .where(lte(railOperations.nextPollAt, now))
      .orderBy(railOperations.nextPollAt)
      .limit(POLL_BATCH_SIZE)
      .for('no key update', { skipLocked: true });
    return db
      .update(railOperations)
      .set({ nextPollAt: buildNextPollTime(railOperations.createdAt, now) })
      .where(inArray(railOperations.id, dueIds))
      .returning();
  }
}
