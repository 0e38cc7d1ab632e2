import { eq, sql } from 'drizzle-orm';
import { Command, CommandRunner } from 'nest-commander';
import { formatAmount } from '../common/currencies.js';
import { Database } from '../database/database.js';
import { ledgerEntries } from '../ledger/ledger.tables.js';
import { payments } from '../payments/payments.tables.js';
import { railOperations } from '../rail-operations/rail-operations.tables.js';
import { transactions } from '../transactions/transactions.tables.js';
import { verifyLedger } from './verify-ledger.js';

@Command({ name: 'verify-ledger', description: 'Check the books; exit with 1 if any check fails' })
class VerifyLedgerCommand extends CommandRunner {
  constructor(private readonly database: Database) {
    super();
  }

  async run(): Promise<void> {
    for (const { invariant, violations } of await verifyLedger(this.database.db)) {
      console.log(`${violations.length === 0 ? 'ok    ' : 'FAILED'} ${invariant}`);
      if (violations.length > 0) {
        console.table(violations);
        process.exitCode = 1;
      }
    }
  }
}

@Command({ name: 'suspense', description: 'List money that arrived for a deleted business' })
class SuspenseCommand extends CommandRunner {
  constructor(private readonly database: Database) {
    super();
  }

  async run(): Promise<void> {
    const rows = await this.database.db
      .select({
        entry: ledgerEntries,
        type: transactions.type,
        providerRef: sql`coalesce(${payments.providerRef}, ${railOperations.providerRef})`,
      })
      .from(ledgerEntries)
      .innerJoin(transactions, eq(transactions.id, ledgerEntries.transactionId))
      .leftJoin(railOperations, eq(railOperations.id, ledgerEntries.sourceId))
      .leftJoin(payments, eq(payments.id, ledgerEntries.transactionId))
      .where(eq(ledgerEntries.account, 'suspense'))
      .orderBy(ledgerEntries.id);
    if (rows.length === 0) {
      console.log('The suspense account is empty.');
      return;
    }
    console.table(
      rows.map(({ entry, type, providerRef }) => ({
        receivedAt: entry.createdAt.toISOString(),
        businessId: entry.businessId,
        type,
        amount: formatAmount(entry.amountMinor, entry.currency),
        providerRef,
      })),
    );
  }
}

export const LEDGER_COMMANDS = [VerifyLedgerCommand, SuspenseCommand];
