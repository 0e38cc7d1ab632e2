import { Injectable } from '@nestjs/common';
import { and, asc, desc, eq, gt, inArray, isNotNull, lt, lte, sql, type SQL } from 'drizzle-orm';
import type { Member } from '../common/caller.js';
import { addLocalDays, getLocalInstant } from '../common/local-date.js';
import { Database } from '../database/database.js';
import { createSequencePage } from '../database/sequence-pagination.js';
import { ledgerEntries } from '../ledger/ledger.tables.js';
import { transactions } from '../transactions/transactions.tables.js';
import type { Statement, StatementEntry, StatementQuery } from './statements.schemas.js';

/** An entry that bounds a period, with the balance after it. */
interface Boundary {
  id: number;
  balanceMinor: number;
}

const BEFORE_FIRST_ENTRY: Boundary = { id: 0, balanceMinor: 0 };

const BALANCE_AFTER = sql`${ledgerEntries.balanceAfterMinor}`.mapWith(Number);

/** The literal zero lets the planner use the partial index of debits. */
const DIRECTION_FILTERS = {
  in: sql`${ledgerEntries.amountMinor} > 0`,
  out: sql`${ledgerEntries.amountMinor} < 0`,
};

/** Reads the balance that the ledger stored with each entry, so no filter can distort it. */
@Injectable()
export class StatementsService {
  constructor(private readonly database: Database) {}

  async getStatement({ business }: Member, query: StatementQuery): Promise<Statement> {
    const { currency, account, from, to, direction, limit } = query;
    const isInAccount = and(
      eq(ledgerEntries.businessId, business.id),
      eq(ledgerEntries.currency, currency),
      eq(ledgerEntries.account, account),
      isNotNull(ledgerEntries.balanceAfterMinor),
    );
    const opening = from
      ? await this.findLastEntry(isInAccount, getLocalInstant(from, business.timeZone))
      : BEFORE_FIRST_ENTRY;
    const periodEnd = to ? getLocalInstant(addLocalDays(to, 1), business.timeZone) : undefined;
    const closing = await this.findLastEntry(isInAccount, periodEnd);
    // Ids, unlike times, follow the order of postings, so opening + entries = closing exactly.
    const filter = and(
      isInAccount,
      gt(ledgerEntries.id, opening.id),
      lte(ledgerEntries.id, closing.id),
      direction && DIRECTION_FILTERS[direction],
    );
    return {
      ...createSequencePage(await this.listEntries(filter, query), limit),
      openingBalanceMinor: opening.balanceMinor,
      closingBalanceMinor: closing.balanceMinor,
    };
  }

  private async findLastEntry(isInAccount: SQL | undefined, before?: Date): Promise<Boundary> {
    const sortColumns = before ? [ledgerEntries.createdAt, ledgerEntries.id] : [ledgerEntries.id];
    const [entry] = await this.database.db
      .select({ id: ledgerEntries.id, balanceMinor: BALANCE_AFTER })
      .from(ledgerEntries)
      .where(and(isInAccount, before && lt(ledgerEntries.createdAt, before)))
      .orderBy(...sortColumns.map(desc))
      .limit(1);
    return entry ?? BEFORE_FIRST_ENTRY;
  }

  private listEntries(
    filter: SQL | undefined,
    { order, cursor, limit }: StatementQuery,
  ): Promise<StatementEntry[]> {
    const [sort, isAfter] = order === 'newest_first' ? [desc, lt] : [asc, gt];
    return this.database.db
      .select({
        id: sql<string>`${ledgerEntries.id}::text`,
        transactionId: transactions.id,
        type: transactions.type,
        counterpartyName: transactions.counterpartyName,
        description: transactions.description,
        reference: transactions.reference,
        isReturn: inArray(ledgerEntries.kind, ['void', 'reverse']).mapWith(Boolean),
        amountMinor: ledgerEntries.amountMinor,
        balanceAfterMinor: BALANCE_AFTER,
        createdAt: ledgerEntries.createdAt,
      })
      .from(ledgerEntries)
      .innerJoin(transactions, eq(transactions.id, ledgerEntries.transactionId))
      .where(and(filter, cursor ? isAfter(ledgerEntries.id, Number(cursor)) : undefined))
      .orderBy(sort(ledgerEntries.id))
      .limit(limit + 1);
  }
}
