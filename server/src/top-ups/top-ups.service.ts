import { Injectable } from '@nestjs/common';
import { and, eq, isNull } from 'drizzle-orm';
import { AuditService } from '../audit/audit.service.js';
import type { Member } from '../common/caller.js';
import { formatAmount } from '../common/currencies.js';
import { Problem } from '../common/problem.js';
import { createId } from '../common/random.js';
import { Database, type DbTransaction } from '../database/database.js';
import { Keyset, type Page, type PageQuery } from '../database/pagination.js';
import { IdempotencyService } from '../idempotency/idempotency.service.js';
import type { IdempotentRequest } from '../idempotency/idempotent-request.js';
import { createInsufficientFundsProblem, LedgerService } from '../ledger/ledger.service.js';
import { RailOperationsService } from '../rail-operations/rail-operations.service.js';
import { RailService } from '../rail/rail.service.js';
import { TransactionsService } from '../transactions/transactions.service.js';
import type { TransactionRow } from '../transactions/transactions.tables.js';
import { PinService } from '../users/pin.service.js';
import { planBatch } from './batch-plan.js';
import { selectBatches } from './batch-queries.js';
import type { Batch, BatchInput, BatchPlan, NewBatch, PlannedItem } from './top-ups.schemas.js';
import { topUpBatches, topUpItems } from './top-ups.tables.js';

const NEWEST_FIRST = new Keyset(topUpBatches.createdAt, topUpBatches.id, 'descending');

function describeRecipients(items: PlannedItem[]): string {
  const [onlyItem] = items.length === 1 ? items : [];
  return onlyItem?.nationalPhone ?? `${items.length} phone numbers`;
}

function describeProducts(items: PlannedItem[]): string {
  const kinds = new Set(items.map((item) => item.kind));
  if (kinds.size > 1) {
    return 'Airtime & data';
  }
  return kinds.has('data') ? 'Data' : 'Airtime';
}

/** Starts and reads batches. `TopUpOutcomesService` concludes them. */
@Injectable()
export class TopUpsService {
  constructor(
    private readonly database: Database,
    private readonly audit: AuditService,
    private readonly idempotency: IdempotencyService,
    private readonly ledger: LedgerService,
    private readonly pins: PinService,
    private readonly rail: RailService,
    private readonly railOperations: RailOperationsService,
    private readonly transactions: TransactionsService,
  ) {}

  async listBatches(member: Member, { cursor, limit }: PageQuery): Promise<Page<Batch>> {
    const condition = and(
      eq(topUpBatches.businessId, member.business.id),
      NEWEST_FIRST.startAfter(cursor),
    );
    const batches = await selectBatches(this.database.db, condition, limit + 1);
    return NEWEST_FIRST.createPage(batches, limit, (batch) => batch.createdAt);
  }

  async getBatch(member: Member, batchId: string): Promise<Batch> {
    const [batch] = await selectBatches(
      this.database.db,
      and(eq(topUpBatches.businessId, member.business.id), eq(topUpBatches.id, batchId)),
    );
    if (!batch) {
      throw Problem.notFound('top-up');
    }
    return batch;
  }

  async createBatch(member: Member, request: IdempotentRequest, input: NewBatch): Promise<Batch> {
    this.rail.requireAdapter();
    const { id } = await this.idempotency.runOnce(member.business.id, request, {
      prepare: async () => {
        const plan = planBatch(input);
        await this.pins.verifyPin(member.userId, input.pin);
        return plan;
      },
      commit: async (tx, plan) => ({
        type: 'top_up_batch',
        id: await this.startBatch(tx, member, input, plan),
      }),
    });
    return this.getBatch(member, id);
  }

  /** Returns the batch's id. */
  private async startBatch(
    tx: DbTransaction,
    member: Member,
    { country, retriedBatchId }: BatchInput,
    { currency, totalMinor, items }: BatchPlan,
  ): Promise<string> {
    const id = createId();
    const businessId = member.business.id;
    if (retriedBatchId) {
      await this.markRetried(tx, businessId, retriedBatchId, id);
    }
    const transaction = await this.transactions.createTransaction(tx, member.business, {
      id,
      sourceId: id,
      type: 'top_up',
      status: 'processing',
      amountMinor: totalMinor,
      currency,
      counterpartyName: describeRecipients(items),
      description: describeProducts(items),
    });
    const { createdAt } = transaction;
    await tx
      .insert(topUpBatches)
      .values({ id, businessId, country, createdBy: member.userId, createdAt });
    await this.audit.recordEvent(tx, member, {
      category: 'money',
      action: 'top_up.created',
      summary: `Bought ${formatAmount(totalMinor, currency)} of ${transaction.description.toLowerCase()}`,
      subject: { type: 'top_up_batch', id },
    });
    // Each reservation checks the balance too, but would report only its own item's shortfall.
    const { availableMinor } = await this.ledger.lockWallet(tx, businessId, currency);
    if (availableMinor < totalMinor) {
      throw createInsufficientFundsProblem(totalMinor - availableMinor, currency);
    }
    for (const [itemIndex, item] of items.entries()) {
      await this.startItem(tx, transaction, item, itemIndex);
    }
    return id;
  }

  private async startItem(
    tx: DbTransaction,
    transaction: TransactionRow,
    item: PlannedItem,
    itemIndex: number,
  ): Promise<void> {
    const { id: batchId, businessId, currency } = transaction;
    const { phone, networkCode, bundleCode, amountMinor } = item;
    const { id: operationId } = await this.railOperations.startOperation(tx, {
      kind: 'top_up',
      transaction,
      call: {
        channel: 'airtime',
        request: { phone, networkCode, bundleCode, amountMinor, currency },
      },
      fromAvailableMinor: amountMinor,
    });
    await tx.insert(topUpItems).values({ ...item, batchId, itemIndex, businessId, operationId });
  }

  /** Stops two members, or two visits to one result, from both sending the failed items again. */
  private async markRetried(
    tx: DbTransaction,
    businessId: string,
    batchId: string,
    retryBatchId: string,
  ): Promise<void> {
    const update = await tx
      .update(topUpBatches)
      .set({ retryBatchId })
      .where(
        and(
          eq(topUpBatches.businessId, businessId),
          eq(topUpBatches.id, batchId),
          isNull(topUpBatches.retryBatchId),
        ),
      );
    if (update.rowCount === 0) {
      throw Problem.conflict('top_up_already_retried', 'These numbers have already been retried.');
    }
  }
}
