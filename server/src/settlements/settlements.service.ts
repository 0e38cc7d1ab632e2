import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, gt, sql, type SQL } from 'drizzle-orm';
import type { Member } from '../common/caller.js';
import { Problem } from '../common/problem.js';
import { Database } from '../database/database.js';
import { Keyset, type Page, type PageQuery } from '../database/pagination.js';
import { createSequencePage } from '../database/sequence-pagination.js';
import { transactions } from '../transactions/transactions.tables.js';
import type { Settlement, SettlementItem, SettlementQuery } from './settlements.schemas.js';
import { settlementItems, settlements } from './settlements.tables.js';

const NEWEST_FIRST = new Keyset(settlements.createdAt, settlements.id, 'descending');

const ITEM_TYPE = sql<SettlementItem['type']>`
  case when ${settlementItems.isReversal} then 'refund_reversal' else ${transactions.type} end`;

@Injectable()
export class SettlementsService {
  constructor(private readonly database: Database) {}

  async listSettlements(member: Member, query: SettlementQuery): Promise<Page<Settlement>> {
    const filter = and(
      query.currency && eq(settlements.currency, query.currency),
      NEWEST_FIRST.startAfter(query.cursor),
    );
    const rows = await this.selectSettlements(member, filter, query.limit + 1);
    return NEWEST_FIRST.createPage(rows, query.limit, (row) => row.createdAt);
  }

  async getSettlement(member: Member, settlementId: string): Promise<Settlement> {
    const [settlement] = await this.selectSettlements(member, eq(settlements.id, settlementId), 1);
    if (!settlement) {
      throw Problem.notFound('settlement');
    }
    return settlement;
  }

  /** Lists the items oldest first. A failed settlement still lists the items that it released. */
  async listItems(
    member: Member,
    settlementId: string,
    query: PageQuery,
  ): Promise<Page<SettlementItem>> {
    await this.getSettlement(member, settlementId);
    const rows = await this.database.db
      .select({
        id: sql<string>`${settlementItems.lineNumber}::text`,
        transactionId: transactions.id,
        type: ITEM_TYPE,
        counterpartyName: transactions.counterpartyName,
        description: transactions.description,
        reference: transactions.reference,
        amountMinor: transactions.amountMinor,
        feeMinor: transactions.feeMinor,
        netMinor: settlementItems.netMinor,
        createdAt: settlementItems.createdAt,
      })
      .from(settlementItems)
      .innerJoin(transactions, eq(transactions.id, settlementItems.transactionId))
      .where(
        and(
          eq(settlementItems.settlementId, settlementId),
          gt(settlementItems.lineNumber, sql`${query.cursor ?? 0}::bigint`),
        ),
      )
      .orderBy(settlementItems.lineNumber)
      .limit(query.limit + 1);
    return createSequencePage(rows, query.limit);
  }

  private selectSettlements(
    member: Member,
    filter: SQL | undefined,
    limit: number,
  ): Promise<Settlement[]> {
    return this.database.db
      .select({
        ...getTableColumns(settlements),
        status: transactions.status,
        reference: transactions.reference,
        destinationName: transactions.counterpartyName,
        failureReason: transactions.failureReason,
        statusChangedAt: transactions.statusChangedAt,
      })
      .from(settlements)
      .innerJoin(transactions, eq(transactions.id, settlements.id))
      .where(and(eq(settlements.businessId, member.business.id), filter))
      .orderBy(...NEWEST_FIRST.orderBy)
      .limit(limit);
  }
}
