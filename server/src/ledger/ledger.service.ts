import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { formatAmount, type CurrencyCode } from '../common/currencies.js';
import { Problem } from '../common/problem.js';
import { getOnlyRow, type DbTransaction, type Executor } from '../database/database.js';
import { definePipelinedStatement } from '../database/statement.js';
import { sumAmounts } from '../portable/money-math.js';
import {
  wallets,
  type PostingKind,
  type SystemAccount,
  type WalletAccount,
  type WalletRow,
} from './ledger.tables.js';

type Account = WalletAccount | SystemAccount;

/** The signed changes that a posting makes for one business. */
export interface PostingLeg {
  businessId: string;
  /** The business's feed row that explains the change. */
  transactionId: string;
  changes: Partial<Record<Account, number>>;
}

export interface Posting {
  /** With `kind`, identifies the posting. The database refuses a second posting with both equal. */
  sourceId: string;
  kind: PostingKind;
  currency: CurrencyCode;
  legs: PostingLeg[];
}

const ACCOUNTS: Account[] = ['available', 'pending', 'reserved', 'rail', 'fees', 'suspense'];

/** Without `not exists`, the conflict check would wait for any transaction that updates the wallet. */
const insertWallet = definePipelinedStatement(
  'insert_wallet',
  `insert into wallets (business_id, currency)
   select $1, $2 where not exists (select from wallets where business_id = $1 and currency = $2)
   on conflict do nothing`,
);

/** Updates an existing wallet and appends its entries. */
const applyLeg = definePipelinedStatement(
  'apply_posting_leg',
  `with wallet as (
     update wallets
     set available_minor = available_minor + $1,
         pending_minor = pending_minor + $2,
         reserved_minor = reserved_minor + $3
     where business_id = $4 and currency = $5
     returning available_minor, pending_minor, reserved_minor
   )
   insert into ledger_entries (source_id, kind, line_index, transaction_id, business_id, account,
     currency, amount_minor, balance_after_minor, created_at)
   select $6, $7, $8 + line.position, $9, $4, line.account, $5, line.amount_minor,
     case line.account
       when 'available' then available_minor
       when 'pending' then pending_minor
       when 'reserved' then reserved_minor
     end,
     $10
   from wallet, unnest($11::text[], $12::bigint[]) with ordinality line(account, amount_minor, position)
   where line.amount_minor <> 0`,
);

export function createInsufficientFundsProblem(
  missingMinor: number,
  currency: CurrencyCode,
): Problem {
  const detail = `Your balance is ${formatAmount(missingMinor, currency)} short.`;
  return new Problem(422, 'insufficient_funds', detail, { meta: { missingMinor, currency } });
}

/** The only writer of balances. */
@Injectable()
export class LedgerService {
  constructor(private readonly clock: Clock) {}

  /**
   * Applies a balanced posting. An overdraft of `available` throws `insufficient_funds`. Call it as
   * late as possible in `tx`, because it locks the wallets until the commit.
   */
  async post(tx: DbTransaction, posting: Posting): Promise<void> {
    const amounts = posting.legs.flatMap((leg) => Object.values(leg.changes));
    if (!amounts.every(Number.isSafeInteger) || sumAmounts(amounts) !== 0) {
      throw new Error(
        `Posting ${posting.kind} ${posting.sourceId} is unbalanced: ${amounts.join(', ')}`,
      );
    }
    // Locking wallets in business id order prevents deadlocks between opposite transfers.
    const legs = posting.legs.toSorted((a, b) => a.businessId.localeCompare(b.businessId));
    for (const [legIndex, leg] of legs.entries()) {
      await this.postLeg(tx, posting, leg, legIndex);
    }
  }

  openWallet(tx: DbTransaction, businessId: string, currency: CurrencyCode): void {
    insertWallet(tx, [businessId, currency]);
  }

  /** Returns the balances, which no other transaction can change until `tx` ends. */
  async lockWallet(
    tx: DbTransaction,
    businessId: string,
    currency: CurrencyCode,
  ): Promise<WalletRow> {
    this.openWallet(tx, businessId, currency);
    return getOnlyRow(
      await tx
        .select()
        .from(wallets)
        .where(and(eq(wallets.businessId, businessId), eq(wallets.currency, currency)))
        .for('no key update'),
    );
  }

  listWallets(executor: Executor, businessId: string): Promise<WalletRow[]> {
    return executor
      .select()
      .from(wallets)
      .where(eq(wallets.businessId, businessId))
      .orderBy(wallets.currency);
  }

  private async postLeg(
    tx: DbTransaction,
    posting: Posting,
    leg: PostingLeg,
    legIndex: number,
  ): Promise<void> {
    const { sourceId, kind, currency } = posting;
    const { businessId, transactionId, changes } = leg;
    const { available = 0, pending = 0, reserved = 0 } = changes;
    if (available < 0) {
      const wallet = await this.lockWallet(tx, businessId, currency);
      const missingMinor = -available - wallet.availableMinor;
      if (missingMinor > 0) {
        throw createInsufficientFundsProblem(missingMinor, currency);
      }
    }
    const amounts = ACCOUNTS.map((account) => changes[account] ?? 0);
    if (amounts.every((amountMinor) => amountMinor === 0)) {
      return;
    }
    const firstLineIndex = legIndex * ACCOUNTS.length;
    this.openWallet(tx, businessId, currency);
    // prettier-ignore
    applyLeg(tx, [
      available, pending, reserved, businessId, currency,
      sourceId, kind, firstLineIndex, transactionId, this.clock.now(), ACCOUNTS, amounts,
    ]);
  }
}
