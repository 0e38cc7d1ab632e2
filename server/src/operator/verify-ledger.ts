import { sql } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { listTotalsMismatches } from '../transactions/verify-totals.js';
import { LEDGER_CHECKS, type LedgerCheck } from './ledger-checks.js';

const MAX_EXAMPLE_COUNT = 10;

export interface CheckResult {
  invariant: string;
  /** The first violating rows. Empty if the invariant holds. */
  violations: object[];
}

export async function runChecks(executor: Executor, checks: LedgerCheck[]): Promise<CheckResult[]> {
  const results: CheckResult[] = [];
  for (const { invariant, violations } of checks) {
    const { rows } = await executor.execute(sql`${violations} limit ${MAX_EXAMPLE_COUNT}`);
    results.push({ invariant, violations: rows });
  }
  return results;
}

/** Checks every invariant. Each check is one statement, so it is valid while the API is running. */
export async function verifyLedger(executor: Executor): Promise<CheckResult[]> {
  const results = await runChecks(executor, LEDGER_CHECKS);
  const mismatches = await listTotalsMismatches(executor);
  results.push({
    invariant: 'Every report total equals its transactions',
    violations: mismatches.slice(0, MAX_EXAMPLE_COUNT),
  });
  return results;
}
