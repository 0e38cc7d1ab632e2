import { Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import { AuditService } from '../audit/audit.service.js';
import { formatAccountLabel, maskAccountNumber } from '../banks/account-label.js';
import type { VerifiedBankAccount } from '../banks/banks.schemas.js';
import { BanksService } from '../banks/banks.service.js';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { Database, getOnlyRow, type DbTransaction } from '../database/database.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { wallets } from '../ledger/ledger.tables.js';
import { NotifierService } from '../notifications/notifier.service.js';
import type { WalletKey } from '../payments/unsettled-items.js';
import { PinService } from '../users/pin.service.js';
import {
  findDefaultAccount,
  matchActiveAccounts,
  matchDefaultAccount,
  requireSettlementAccount,
} from './account-queries.js';
import type {
  DestinationChange,
  NewSettlementAccount,
  SettlementAccount,
} from './settlement-accounts.schemas.js';
import { matchWallet, SettlementRunsService } from './settlement-runs.service.js';
import { settlementAccounts, type SettlementAccountRow } from './settlements.tables.js';

const MAX_ACCOUNTS_PER_CURRENCY = 10;

function toSettlementAccount(row: SettlementAccountRow): SettlementAccount {
  return { ...row, maskedAccountNumber: maskAccountNumber(row.accountNumber) };
}

function listWalletAccounts(tx: DbTransaction, wallet: WalletKey): Promise<SettlementAccountRow[]> {
  return tx
    .select()
    .from(settlementAccounts)
    .where(
      and(matchActiveAccounts(wallet.businessId), eq(settlementAccounts.currency, wallet.currency)),
    );
}

async function clearDefaultAccount(tx: DbTransaction, wallet: WalletKey): Promise<void> {
  await tx.update(settlementAccounts).set({ isDefault: false }).where(matchDefaultAccount(wallet));
}

function assertAccountIsAddable(
  account: VerifiedBankAccount,
  existingAccounts: SettlementAccountRow[],
): void {
  const isDuplicate = existingAccounts.some(
    ({ country, bankCode, accountNumber }) =>
      country === account.country &&
      bankCode === account.bankCode &&
      accountNumber === account.accountNumber,
  );
  if (isDuplicate) {
    throw Problem.invalidField(
      'accountNumber',
      'You’ve already added this account.',
      'settlement_account_exists',
    );
  }
  if (existingAccounts.length >= MAX_ACCOUNTS_PER_CURRENCY) {
    const detail = `You can have ${MAX_ACCOUNTS_PER_CURRENCY} ${account.currency} accounts. Delete one first.`;
    throw Problem.conflict('settlement_account_limit', detail);
  }
}

/** Changes where money settles. Each change locks the currency's wallet, as a run does. */
@Injectable()
export class SettlementAccountsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly banks: BanksService,
    private readonly ledger: LedgerService,
    private readonly notifier: NotifierService,
    private readonly pins: PinService,
    private readonly runs: SettlementRunsService,
  ) {}

  async listAccounts(member: Member): Promise<SettlementAccount[]> {
    const rows = await this.database.db
      .select()
      .from(settlementAccounts)
      .where(matchActiveAccounts(member.business.id))
      .orderBy(
        settlementAccounts.currency,
        desc(settlementAccounts.isDefault),
        settlementAccounts.createdAt,
      );
    return rows.map(toSettlementAccount);
  }

  async createAccount(member: Member, input: NewSettlementAccount): Promise<SettlementAccount> {
    await this.pins.verifyPin(member.userId, input.pin);
    const verifiedAccount = await this.banks.verifyAccount(member, input);
    return this.database.runInTransaction(async (tx) => {
      const wallet = await this.ledger.lockWallet(tx, member.business.id, verifiedAccount.currency);
      const existingAccounts = await listWalletAccounts(tx, wallet);
      assertAccountIsAddable(verifiedAccount, existingAccounts);
      const isFirst = existingAccounts.length === 0;
      const isDefault = isFirst || input.isDefault;
      if (isDefault) {
        await clearDefaultAccount(tx, wallet);
      }
      const account = getOnlyRow(
        await tx
          .insert(settlementAccounts)
          .values({
            ...verifiedAccount,
            businessId: wallet.businessId,
            isDefault,
            createdAt: this.clock.now(),
          })
          .returning(),
      );
      const role = isDefault ? 'the default' : 'another';
      const summary = `Added ${formatAccountLabel(account)} (${account.accountName}) as ${role} ${wallet.currency} account`;
      await this.recordChange(tx, member, 'settlement_account.created', summary, account.id);
      if (isFirst && wallet.settlementDestination === 'bank_account') {
        await this.runs.requestImmediateRun(tx, member.business, wallet.currency);
      }
      return toSettlementAccount(account);
    });
  }

  async setDefaultAccount(member: Member, accountId: string, pin: string): Promise<void> {
    await this.pins.verifyPin(member.userId, pin);
    await this.database.runInTransaction(async (tx) => {
      const account = await this.lockAccount(tx, member, accountId);
      if (account.isDefault) {
        return;
      }
      await clearDefaultAccount(tx, account);
      await tx
        .update(settlementAccounts)
        .set({ isDefault: true })
        .where(eq(settlementAccounts.id, accountId));
      const summary = `Made ${formatAccountLabel(account)} the default ${account.currency} account`;
      await this.recordChange(tx, member, 'settlement_account.made_default', summary, accountId);
    });
  }

  /** A payout in flight is unaffected, because its rail operation holds a copy of the account. */
  async deleteAccount(member: Member, accountId: string, pin: string): Promise<void> {
    await this.pins.verifyPin(member.userId, pin);
    await this.database.runInTransaction(async (tx) => {
      const account = await this.lockAccount(tx, member, accountId);
      if (account.isDefault && (await listWalletAccounts(tx, account)).length > 1) {
        const detail = `Make another ${account.currency} account the default before you delete this one.`;
        throw Problem.conflict('settlement_account_is_default', detail);
      }
      await tx
        .update(settlementAccounts)
        .set({ isDefault: false, deletedAt: this.clock.now() })
        .where(eq(settlementAccounts.id, accountId));
      const summary = `Deleted the ${account.currency} account ${formatAccountLabel(account)}`;
      await this.recordChange(tx, member, 'settlement_account.deleted', summary, accountId);
    });
  }

  async setDestination(
    member: Member,
    { currency, destination, pin }: DestinationChange,
  ): Promise<void> {
    await this.pins.verifyPin(member.userId, pin);
    await this.database.runInTransaction(async (tx) => {
      const wallet = await this.ledger.lockWallet(tx, member.business.id, currency);
      if (wallet.settlementDestination === destination) {
        return;
      }
      await tx
        .update(wallets)
        .set({ settlementDestination: destination })
        .where(matchWallet(wallet));
      const target = destination === 'wallet' ? 'stay in the balance' : 'go to the bank';
      const summary = `Set ${currency} settlements to ${target}`;
      await this.recordChange(
        tx,
        member,
        'settlement_destination.changed',
        summary,
        member.business.id,
      );
      if (destination === 'wallet' && !(await findDefaultAccount(tx, wallet))) {
        await this.runs.requestImmediateRun(tx, member.business, currency);
      }
    });
  }

  /** Reads the account again under its wallet's lock, since it may have changed while waiting. */
  private async lockAccount(
    tx: DbTransaction,
    { business }: Member,
    accountId: string,
  ): Promise<SettlementAccountRow> {
    const { currency } = await requireSettlementAccount(tx, business.id, accountId);
    await this.ledger.lockWallet(tx, business.id, currency);
    return requireSettlementAccount(tx, business.id, accountId);
  }

  private async recordChange(
    tx: DbTransaction,
    member: Member,
    action: string,
    summary: string,
    subjectId: string,
  ): Promise<void> {
    const subject = { type: 'settlement_account', id: subjectId } as const;
    await this.audit.recordEvent(tx, member, { category: 'settings', action, summary, subject });
    await this.notifier.notifyMembers(tx, {
      businessId: member.business.id,
      audience: { permission: 'owner.manage' },
      category: 'security',
      title: 'Your settlement details changed',
      body: `${summary}. If you didn’t expect this, check your settlement accounts and team now.`,
      subject,
    });
  }
}
