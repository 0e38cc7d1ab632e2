import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { formatAccountLabel } from '../banks/account-label.js';
import { BusinessDetailsService } from '../businesses/business-details.service.js';
import { businessContextColumns, businesses } from '../businesses/businesses.tables.js';
import type { BusinessContext } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import type { CurrencyCode } from '../common/currencies.js';
import { createId } from '../common/random.js';
import { Database, type DbTransaction } from '../database/database.js';
import { JobsService } from '../jobs/jobs.service.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { wallets, type WalletRow } from '../ledger/ledger.tables.js';
import { NotifierService } from '../notifications/notifier.service.js';
import type { WalletKey } from '../payments/unsettled-items.js';
import { RailOperationsService } from '../rail-operations/rail-operations.service.js';
import type { RailOperationRow } from '../rail-operations/rail-operations.tables.js';
import { TransactionsService } from '../transactions/transactions.service.js';
import type { TransactionRow } from '../transactions/transactions.tables.js';
import { findDefaultAccount } from './account-queries.js';
import {
  closeItems,
  matchClearedItems,
  moveItemsToSettlement,
  releaseItems,
  sumRunItems,
  type RunTotals,
} from './run-items.js';
import { getRunTimes } from './run-times.js';
import {
  createFailedNotification,
  createMissingAccountNotification,
  createSettledNotification,
} from './settlement-notifications.js';
import { settlements, type SettlementAccountRow } from './settlements.tables.js';

export function matchWallet({ businessId, currency }: WalletKey): SQL | undefined {
  return and(eq(wallets.businessId, businessId), eq(wallets.currency, currency));
}

/** Runs each wallet's daily settlement, and releases the items of a payout that fails. */
@Injectable()
export class SettlementRunsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly ledger: LedgerService,
    private readonly notifier: NotifierService,
    private readonly railOperations: RailOperationsService,
    private readonly transactions: TransactionsService,
    businessDetails: BusinessDetailsService,
  ) {
    businessDetails.registerTimeZoneListener((tx, businessId, timeZone) =>
      this.moveNextRuns(tx, businessId, timeZone),
    );
    jobs.registerPeriodicTask('run_settlements', () => this.runDueSettlements());
    railOperations.registerOutcomeHandler('settlement', (tx, operation, payout, isToSuspense) =>
      this.recordOutcome(tx, operation, payout, isToSuspense),
    );
  }

  /** Settles already cleared money once `tx` commits. The periodic task repeats a lost attempt. */
  async requestImmediateRun(
    tx: DbTransaction,
    business: BusinessContext,
    currency: CurrencyCode,
  ): Promise<void> {
    await tx
      .update(wallets)
      .set({ settlementDueAt: this.clock.now() })
      .where(matchWallet({ businessId: business.id, currency }));
    tx.afterCommit.push(() => this.runSettlement(business, currency));
  }

  /** A run that is already due keeps its time. */
  private async moveNextRuns(
    tx: DbTransaction,
    businessId: string,
    timeZone: string,
  ): Promise<void> {
    const now = this.clock.now();
    await tx
      .update(wallets)
      .set({ settlementDueAt: getRunTimes(now, timeZone).nextRunAt })
      .where(and(eq(wallets.businessId, businessId), gt(wallets.settlementDueAt, now)));
  }

  private async runDueSettlements(): Promise<void> {
    const dueWallets = await this.database.db
      .select({ ...businessContextColumns, currency: wallets.currency })
      .from(wallets)
      .innerJoin(businesses, eq(businesses.id, wallets.businessId))
      .where(lte(wallets.settlementDueAt, this.clock.now()));
    await this.jobs.processEach(dueWallets, ({ currency, ...business }) =>
      this.runSettlement(business, currency),
    );
  }

  private runSettlement(business: BusinessContext, currency: CurrencyCode): Promise<void> {
    return this.database.runInTransaction(async (tx) => {
      const now = this.clock.now();
      const { cutoff, nextRunAt } = getRunTimes(now, business.timeZone);
      // The update claims and locks the wallet: a concurrent worker then finds it no longer due.
      const [wallet] = await tx
        .update(wallets)
        .set({ settlementDueAt: nextRunAt })
        .where(
          and(
            matchWallet({ businessId: business.id, currency }),
            lte(wallets.settlementDueAt, now),
          ),
        )
        .returning();
      if (wallet && wallet.pendingMinor > 0) {
        await this.settleWallet(tx, business, wallet, cutoff);
      }
    });
  }

  private async settleWallet(
    tx: DbTransaction,
    business: BusinessContext,
    wallet: WalletRow,
    cutoff: Date,
  ): Promise<void> {
    const isCleared = matchClearedItems(wallet, cutoff);
    const totals = await sumRunItems(tx, isCleared);
    if (totals.payoutMinor <= 0) {
      return;
    }
    const isToBank = wallet.settlementDestination === 'bank_account';
    const account = isToBank ? await findDefaultAccount(tx, wallet) : undefined;
    if (isToBank && !account) {
      await this.notifier.notifyMembers(
        tx,
        createMissingAccountNotification(wallet, totals.payoutMinor),
      );
      return;
    }
    const payout = await this.createSettlement(tx, business, wallet, account, totals);
    await moveItemsToSettlement(tx, isCleared, payout.id);
    await (account ? this.payToBank(tx, payout, account) : this.payToWallet(tx, payout));
  }

  private async createSettlement(
    tx: DbTransaction,
    business: BusinessContext,
    wallet: WalletRow,
    account: SettlementAccountRow | undefined,
    totals: RunTotals,
  ): Promise<TransactionRow> {
    const id = createId();
    const payout = await this.transactions.createTransaction(tx, business, {
      id,
      sourceId: id,
      type: 'settlement',
      status: account ? 'processing' : 'success',
      method: account ? 'bank_transfer' : null,
      amountMinor: totals.payoutMinor,
      currency: wallet.currency,
      counterpartyName: account ? formatAccountLabel(account) : 'Available balance',
      description: 'Settlement',
    });
    await tx.insert(settlements).values({
      ...totals,
      id,
      businessId: business.id,
      destination: wallet.settlementDestination,
      settlementAccountId: account?.id,
      currency: payout.currency,
      createdAt: payout.createdAt,
    });
    return payout;
  }

  private async payToBank(
    tx: DbTransaction,
    payout: TransactionRow,
    account: SettlementAccountRow,
  ): Promise<void> {
    const { amountMinor, currency, reference } = payout;
    const { country, bankCode, accountNumber, accountName } = account;
    await this.railOperations.startOperation(tx, {
      kind: 'settlement',
      transaction: payout,
      fromPendingMinor: amountMinor,
      call: {
        channel: 'payouts',
        request: {
          amountMinor,
          currency,
          account: { country, bankCode, accountNumber },
          accountName,
          narration: `Tillwell settlement ${reference}`,
        },
      },
    });
  }

  private async payToWallet(tx: DbTransaction, payout: TransactionRow): Promise<void> {
    const { id, businessId, amountMinor, currency } = payout;
    await this.notifier.notifyMembers(
      tx,
      createSettledNotification(payout, 'your available balance'),
    );
    const changes = { pending: -amountMinor, available: amountMinor };
    await this.ledger.post(tx, {
      sourceId: id,
      kind: 'clear',
      currency,
      legs: [{ businessId, transactionId: id, changes }],
    });
  }

  private async recordOutcome(
    tx: DbTransaction,
    operation: RailOperationRow,
    payout: TransactionRow,
    isToSuspense: boolean,
  ): Promise<void> {
    if (isToSuspense) {
      await closeItems(tx, payout.id);
      return;
    }
    if (operation.status === 'succeeded') {
      await this.notifier.notifyMembers(
        tx,
        createSettledNotification(payout, payout.counterpartyName),
      );
      return;
    }
    await this.notifier.notifyMembers(
      tx,
      createFailedNotification(payout, operation.failure?.reason),
    );
    const wallet = await this.ledger.lockWallet(tx, payout.businessId, payout.currency);
    await releaseItems(tx, wallet, payout.id);
  }
}
