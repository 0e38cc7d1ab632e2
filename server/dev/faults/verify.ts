import { drizzle } from 'drizzle-orm/node-postgres';
import { runChecks, verifyLedger, type CheckResult } from '../../src/operator/verify-ledger.js';
import {
  createJournalChecks,
  createMailCheck,
  createProgressChecks,
  RAIL_CHECKS,
  RECORD_CHECKS,
} from './checks.js';
import type { Environment, FaultSchedule } from './fault-schedule.js';
import { isQueueIdle } from './queue.js';
import { waitUntil } from './wait-until.js';
import { OPERATION_TYPES, type JournalEntry } from './workload.js';

/** Six simulated days. The last schedule ends within four. */
const MAX_DRAIN_STEP_COUNT = 36;

export function hasPassed(results: CheckResult[]): boolean {
  return results.every(({ violations }) => violations.length === 0);
}

/** Ends the faults, and advances time until no work is left. Returns the last progress checks. */
export async function drainWork(
  { pool, cluster, provider, mailServer }: Environment,
  faults: FaultSchedule,
): Promise<CheckResult[]> {
  cluster.repairRail();
  await Promise.all([mailServer.start(), cluster.waitUntilReady()]);
  for (let stepCount = 1; ; stepCount++) {
    const now = cluster.getTime();
    await faults.advanceTime(false);
    await provider.webhooks.waitUntilDelivered();
    await waitUntil(() => isQueueIdle(pool));
    const results = await runChecks(drizzle(pool), createProgressChecks(now));
    if (hasPassed(results) || stepCount === MAX_DRAIN_STEP_COUNT) {
      return results;
    }
  }
}

/** A server that refused everything would satisfy every other check. */
function checkAcceptance(journal: JournalEntry[]): CheckResult {
  const counts = OPERATION_TYPES.map(({ name }) => {
    const entries = journal.filter(({ typeName }) => typeName === name);
    const acceptedCount = entries.filter(({ status }) => status === 'accepted').length;
    return { name, acceptedCount, totalCount: entries.length };
  });
  return {
    invariant: 'At least a third of the operations of every type were accepted',
    violations: counts.filter(({ acceptedCount, totalCount }) => acceptedCount * 3 < totalCount),
  };
}

export async function verifyRun(
  { pool, cluster, provider, mailServer }: Environment,
  journal: JournalEntry[],
): Promise<CheckResult[]> {
  const db = drizzle(pool, { casing: 'snake_case' });
  const crashCount = cluster.getCrashCount();
  return [
    ...(await verifyLedger(db)),
    ...(await runChecks(db, [
      ...createJournalChecks(journal),
      ...RAIL_CHECKS,
      ...RECORD_CHECKS,
      createMailCheck(mailServer.listMessages()),
    ])),
    checkAcceptance(journal),
    { invariant: 'Every webhook was accepted', violations: provider.webhooks.rejectedEvents },
    { invariant: 'No process crashed', violations: crashCount > 0 ? [{ crashCount }] : [] },
  ];
}
