import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { businesses } from '../businesses/businesses.tables.js';
import { column } from '../database/columns.js';

/** Accounts with a balance in `wallets`. `reserved` holds outgoing money until the rail concludes. */
const WALLET_ACCOUNTS = ['available', 'pending', 'reserved'] as const;
export type WalletAccount = (typeof WALLET_ACCOUNTS)[number];

/** Tillwell's own accounts have no balance row, because one would serialize every payment. */
export type SystemAccount = 'rail' | 'fees' | 'suspense';

export type PostingKind =
  'receive' | 'clear' | 'transfer' | 'reserve' | 'post' | 'void' | 'reverse';

/** Where the daily run sends cleared money: the default settlement account, or `available`. */
export const SETTLEMENT_DESTINATIONS = ['bank_account', 'wallet'] as const;
export type SettlementDestination = (typeof SETTLEMENT_DESTINATIONS)[number];

export const wallets = pgTable(
  'wallets',
  {
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    currency: column.currency().notNull(),
    availableMinor: column.amount().notNull().default(0),
    pendingMinor: column.amount().notNull().default(0),
    reservedMinor: column.amount().notNull().default(0),
    settlementDestination: text({ enum: SETTLEMENT_DESTINATIONS })
      .notNull()
      .default('bank_account'),
    /** A new wallet is due at once; each run schedules the next. */
    settlementDueAt: column
      .instant()
      .notNull()
      .default(sql`'epoch'`),
  },
  (table) => [
    primaryKey({ columns: [table.businessId, table.currency] }),
    index().on(table.settlementDueAt),
    check(
      'wallets_not_negative',
      sql`${table.availableMinor} >= 0 and ${table.pendingMinor} >= 0 and ${table.reservedMinor} >= 0`,
    ),
  ],
);

export type WalletRow = typeof wallets.$inferSelect;

/** Append-only, enforced by a trigger. A posting is the entries that share `sourceId` and `kind`. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    /** Assigned under the wallet's lock, so it orders the entries of one wallet. */
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    sourceId: uuid().notNull(),
    kind: text().$type<PostingKind>().notNull(),
    lineIndex: smallint().notNull(),
    transactionId: uuid().notNull(),
    businessId: uuid().notNull(),
    account: text().$type<WalletAccount | SystemAccount>().notNull(),
    currency: column.currency().notNull(),
    /** Positive increases the account. The entries of a posting sum to zero. */
    amountMinor: column.amount().notNull(),
    /** Null for a system account. */
    balanceAfterMinor: column.amount(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    unique('ledger_entries_posted_once').on(table.sourceId, table.kind, table.lineIndex),
    index('ledger_entries_statement_index')
      .on(table.businessId, table.currency, table.account, table.id)
      .where(isNotNull(table.balanceAfterMinor)),
    index('ledger_entries_statement_debit_index')
      .on(table.businessId, table.currency, table.account, table.id)
      .where(sql`${table.balanceAfterMinor} is not null and ${table.amountMinor} < 0`),
    index('ledger_entries_statement_date_index')
      .on(table.businessId, table.currency, table.account, table.createdAt, table.id)
      .where(isNotNull(table.balanceAfterMinor)),
  ],
);
