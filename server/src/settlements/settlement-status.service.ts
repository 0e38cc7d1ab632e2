import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { formatAccountLabel } from '../banks/account-label.js';
import type { BusinessContext } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { LedgerService } from '../ledger/ledger.service.js';
import type { WalletRow } from '../ledger/ledger.tables.js';
import { unsettledItems } from '../payments/payments.tables.js';
import { sumHeldItems } from '../payments/unsettled-items.js';
import {
  COMPLETED_STATUSES,
  transactions,
  type TransactionRow,
} from '../transactions/transactions.tables.js';
import { findDefaultAccount } from './account-queries.js';
import { getRunTimes } from './run-times.js';
import type { Balance, BalanceOverview, PaymentSettlement } from './settlement-status.schemas.js';
import { settlementItems, settlements } from './settlements.tables.js';

const MAX_HELD_PAYMENT_COUNT = 20;

function getWaitingState(payment: TransactionRow, balance: Balance): PaymentSettlement['state'] {
  if (payment.requiresRefund) {
    return 'held';
  }
  if (balance.pendingMinor <= balance.heldMinor) {
    return 'offset_by_refunds';
  }
  return balance.isBlocked ? 'account_missing' : 'scheduled';
}

/** Answers where a business's money is, and what it waits for. */
@Injectable()
export class SettlementStatusService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly ledger: LedgerService,
  ) {}

  /** Lists every wallet, with the base currency first. */
  async getBalanceOverview(business: BusinessContext): Promise<BalanceOverview> {
    const wallets = await this.ledger.listWallets(this.database.db, business.id);
    const getRank = (wallet: WalletRow): number =>
      wallet.currency === business.baseCurrency ? 0 : 1;
    const items: Balance[] = [];
    for (const wallet of wallets.toSorted((first, second) => getRank(first) - getRank(second))) {
      items.push(await this.getBalance(wallet));
    }
    return { nextRunAt: getRunTimes(this.clock.now(), business.timeZone).nextRunAt, items };
  }

  /** Lists the oldest payments that wait for a refund-or-keep decision. */
  listHeldPayments(business: BusinessContext): Promise<TransactionRow[]> {
    return this.database.db
      .select(getTableColumns(transactions))
      .from(unsettledItems)
      .innerJoin(transactions, eq(transactions.id, unsettledItems.transactionId))
      .where(
        and(
          eq(unsettledItems.businessId, business.id),
          sql`${unsettledItems.isHeld}`,
          eq(transactions.type, 'payment'),
        ),
      )
      .orderBy(unsettledItems.createdAt)
      .limit(MAX_HELD_PAYMENT_COUNT);
  }

  /** Returns null unless `payment` is a payment whose money has arrived. */
  async findPaymentSettlement(
    business: BusinessContext,
    payment: TransactionRow,
  ): Promise<PaymentSettlement | null> {
    if (payment.type !== 'payment' || !COMPLETED_STATUSES.includes(payment.status)) {
      return null;
    }
    return (await this.findLiveSettlement(payment.id)) ?? this.findWaitingState(business, payment);
  }

  private async getBalance(wallet: WalletRow): Promise<Balance> {
    const { db } = this.database;
    const { pendingMinor, settlementDestination: destination } = wallet;
    const account = await findDefaultAccount(db, wallet);
    const heldMinor = pendingMinor > 0 ? await sumHeldItems(db, wallet) : 0;
    return {
      currency: wallet.currency,
      availableMinor: wallet.availableMinor,
      pendingMinor,
      heldMinor,
      reservedMinor: wallet.reservedMinor,
      destination,
      accountLabel: account ? formatAccountLabel(account) : null,
      isBlocked: destination === 'bank_account' && !account && pendingMinor > heldMinor,
    };
  }

  private async findLiveSettlement(paymentId: string): Promise<PaymentSettlement | undefined> {
    const [row] = await this.database.db
      .select({ payout: transactions, destination: settlements.destination })
      .from(settlementItems)
      .innerJoin(settlements, eq(settlements.id, settlementItems.settlementId))
      .innerJoin(transactions, eq(transactions.id, settlements.id))
      .where(and(eq(settlementItems.transactionId, paymentId), sql`${settlementItems.isLive}`));
    return (
      row && {
        state: row.payout.status === 'success' ? 'settled' : 'processing',
        settlementId: row.payout.id,
        destination: row.destination,
        accountLabel: row.destination === 'bank_account' ? row.payout.counterpartyName : null,
        settlesAt: row.payout.statusChangedAt,
      }
    );
  }

  private async findWaitingState(
    business: BusinessContext,
    payment: TransactionRow,
  ): Promise<PaymentSettlement | null> {
    const { nextRunAt, items } = await this.getBalanceOverview(business);
    const balance = items.find(({ currency }) => currency === payment.currency);
    if (!balance) {
      return null;
    }
    const state = getWaitingState(payment, balance);
    return {
      state,
      settlementId: null,
      destination: balance.destination,
      accountLabel: balance.destination === 'bank_account' ? balance.accountLabel : null,
      settlesAt: state === 'scheduled' ? nextRunAt : null,
    };
  }
}
