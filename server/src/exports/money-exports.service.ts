import { Injectable, type StreamableFile } from '@nestjs/common';
import type { StatementEntry, StatementPeriod } from '../balances/statements.schemas.js';
import { StatementsService } from '../balances/statements.service.js';
import type { Member } from '../common/caller.js';
import { formatLocalTime } from '../common/local-date.js';
import { readAllPages } from '../database/pagination.js';
import type { SettlementItem } from '../settlements/settlements.schemas.js';
import { SettlementsService } from '../settlements/settlements.service.js';
import { FeedService } from '../transactions/feed.service.js';
import { getNetAmount, getSignedAmount } from '../transactions/net-amount.js';
import type { TransactionFilters } from '../transactions/transactions.schemas.js';
import { COMPLETED_STATUSES, type TransactionRow } from '../transactions/transactions.tables.js';
import { createAmountCell, createCsvFile, type CsvColumns } from './csv.js';
import { METHOD_LABELS } from '../rail/method-labels.js';
import { SOURCE_LABELS, STATUS_LABELS, TYPE_LABELS } from './labels.js';

type StatementLine = Partial<StatementEntry> &
  Pick<StatementEntry, 'description' | 'balanceAfterMinor'>;

@Injectable()
export class MoneyExportsService {
  constructor(
    private readonly feed: FeedService,
    private readonly settlements: SettlementsService,
    private readonly statements: StatementsService,
  ) {}

  async exportTransactions(member: Member, filters: TransactionFilters): Promise<StreamableFile> {
    const { locations } = await this.feed.getFilterOptions(member);
    const locationNames = new Map(locations.map(({ id, name }) => [id, name]));
    const hasMoved = (row: TransactionRow): boolean => COMPLETED_STATUSES.includes(row.status);
    const columns: CsvColumns<TransactionRow> = {
      Date: (row) => formatLocalTime(row.occurredAt, member.business.timeZone),
      Reference: (row) => row.reference,
      Type: (row) => TYPE_LABELS[row.type],
      Status: (row) => STATUS_LABELS[row.status],
      Name: (row) => row.counterpartyName,
      Description: (row) => row.description,
      Source: (row) => row.source && SOURCE_LABELS[row.source],
      Method: (row) => row.method && METHOD_LABELS[row.method],
      Location: (row) => row.locationId && locationNames.get(row.locationId),
      Currency: (row) => row.currency,
      Amount: (row) => createAmountCell(getSignedAmount(row), row.currency),
      Fee: (row) => createAmountCell(hasMoved(row) ? -row.feeMinor : 0, row.currency),
      Net: (row) => createAmountCell(hasMoved(row) ? getNetAmount(row) : 0, row.currency),
    };
    const rows = readAllPages((page) =>
      this.feed.listTransactions(member, { ...filters, ...page }),
    );
    return createCsvFile('transactions.csv', columns, rows);
  }

  async exportSettlement(member: Member, settlementId: string): Promise<StreamableFile> {
    const { reference, currency } = await this.settlements.getSettlement(member, settlementId);
    const columns: CsvColumns<SettlementItem> = {
      Settlement: () => reference,
      Date: (item) => formatLocalTime(item.createdAt, member.business.timeZone),
      Reference: (item) => item.reference,
      Type: (item) => TYPE_LABELS[item.type],
      Name: (item) => item.counterpartyName,
      Description: (item) => item.description,
      Currency: () => currency,
      Amount: (item) =>
        createAmountCell(item.type === 'refund' ? -item.amountMinor : item.amountMinor, currency),
      Fee: (item) =>
        createAmountCell(
          item.type === 'refund_reversal' ? item.feeMinor : -item.feeMinor,
          currency,
        ),
      'In this payout': (item) => createAmountCell(item.netMinor, currency),
    };
    const items = readAllPages((page) => this.settlements.listItems(member, settlementId, page));
    return createCsvFile(`settlement-${reference}.csv`, columns, items);
  }

  exportStatement(member: Member, query: StatementPeriod): StreamableFile {
    const { currency } = query;
    const columns: CsvColumns<StatementLine> = {
      Date: (line) => line.createdAt && formatLocalTime(line.createdAt, member.business.timeZone),
      Reference: (line) => line.reference,
      Type: (line) => line.type && TYPE_LABELS[line.type] + (line.isReturn ? ' (returned)' : ''),
      Name: (line) => line.counterpartyName,
      Description: (line) => line.description,
      Currency: () => currency,
      Amount: (line) =>
        line.amountMinor === undefined ? null : createAmountCell(line.amountMinor, currency),
      Balance: (line) => createAmountCell(line.balanceAfterMinor, currency),
    };
    return createCsvFile(
      `statement-${currency}.csv`,
      columns,
      this.readStatementLines(member, query),
    );
  }

  /** The closing balance is the last row's, so it agrees even if money moves during the export. */
  private async *readStatementLines(
    member: Member,
    query: StatementPeriod,
  ): AsyncGenerator<StatementLine> {
    const statementQuery = { ...query, order: 'oldest_first' } as const;
    const { openingBalanceMinor } = await this.statements.getStatement(member, {
      ...statementQuery,
      limit: 1,
    });
    let balanceAfterMinor = openingBalanceMinor;
    yield { description: 'Opening balance', balanceAfterMinor };
    for await (const entry of readAllPages((page) =>
      this.statements.getStatement(member, { ...statementQuery, ...page }),
    )) {
      balanceAfterMinor = entry.balanceAfterMinor;
      yield entry;
    }
    yield { description: 'Closing balance', balanceAfterMinor };
  }
}
