import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Member } from '../common/caller.js';
import { Problem } from '../common/problem.js';
import { Database } from '../database/database.js';
import { locations } from '../locations/locations.tables.js';
import { payments } from '../payments/payments.tables.js';
import { SettlementStatusService } from '../settlements/settlement-status.service.js';
import { canViewAllTypes, FeedService } from '../transactions/feed.service.js';
import { getNetAmount } from '../transactions/net-amount.js';
import { transactions } from '../transactions/transactions.tables.js';
import type { TransactionDetail } from './transaction-detail.schemas.js';

const MAX_REFUND_COUNT = 100;

@Injectable()
export class TransactionDetailService {
  constructor(
    private readonly database: Database,
    private readonly feed: FeedService,
    private readonly settlementStatus: SettlementStatusService,
  ) {}

  async getTransaction(member: Member, transactionId: string): Promise<TransactionDetail> {
    const [row] = await this.database.db
      .select({
        ...getTableColumns(transactions),
        payerEmail: payments.payerEmail,
        locationName: locations.name,
      })
      .from(transactions)
      .leftJoin(payments, eq(payments.id, transactions.id))
      .leftJoin(locations, eq(locations.id, transactions.locationId))
      .where(
        and(eq(transactions.id, transactionId), eq(transactions.businessId, member.business.id)),
      );
    if (!row) {
      throw Problem.notFound('transaction');
    }
    if (row.type !== 'payment' && !canViewAllTypes(member)) {
      throw Problem.forbidden();
    }
    const [settlement, refundPage] = await Promise.all([
      this.settlementStatus.findPaymentSettlement(member.business, row),
      this.feed.listTransactions(member, {
        type: 'refund',
        sourceId: row.id,
        limit: MAX_REFUND_COUNT,
      }),
    ]);
    return {
      ...row,
      netMinor: getNetAmount(row),
      settlement: settlement && {
        ...settlement,
        accountLabel: canViewAllTypes(member) ? settlement.accountLabel : null,
      },
      refunds: refundPage.items,
    };
  }
}
