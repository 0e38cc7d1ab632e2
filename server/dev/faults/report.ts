import type { CheckResult } from '../../src/operator/verify-ledger.js';
import type { Environment } from './fault-schedule.js';
import { OPERATION_TYPES, type JournalEntry } from './workload.js';

const MAX_EXAMPLE_COUNT = 3;

function countOutcomes(entries: JournalEntry[]): Record<string, number> {
  const counts = { accepted: 0, refused: 0, voided: 0, 'answer lost': 0 };
  for (const { status, wasUnknown } of entries) {
    counts[status]++;
    counts['answer lost'] += Number(wasUnknown);
  }
  return counts;
}

function countRefusalCodes(journal: JournalEntry[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const { code = '' } of journal.filter(({ status }) => status === 'refused')) {
    counts[code] = (counts[code] ?? 0) + 1;
  }
  return counts;
}

export function printOutcomes(journal: JournalEntry[]): void {
  const rows = OPERATION_TYPES.map(({ name }) => [
    name,
    countOutcomes(journal.filter(({ typeName }) => typeName === name)),
  ]);
  console.table({ ...Object.fromEntries(rows), total: countOutcomes(journal) });
  console.log('Refusals:', countRefusalCodes(journal));
}

/** Prints the injected faults, and the work that the workers started on their own. */
export async function printActivity(environment: Environment): Promise<void> {
  const { pool, cluster, provider, mailServer } = environment;
  const { rows } = await pool.query<{ name: string; count: number }>(`
    select 'settlement ' || status as name, count(*)::int from transactions
    where type = 'settlement' group by 1
    union all
    select 'schedule run ' || status, count(*)::int from transfers
    where schedule_id is not null group by 1
    order by 1`);
  console.log('Timed work:', Object.fromEntries(rows.map(({ name, count }) => [name, count])));
  console.log('Faults:', {
    kills: cluster.killCount,
    terminatedConnections: cluster.terminatedConnectionCount,
    smtpOutages: mailServer.outageCount,
    webhooks: provider.webhooks.counts,
  });
  console.log(`Emails: ${mailServer.listMessages().length}`);
}

export function printResults(results: CheckResult[]): void {
  for (const { invariant, violations } of results) {
    console.log(`${violations.length === 0 ? 'ok  ' : 'FAIL'} ${invariant}`);
    for (const violation of violations.slice(0, MAX_EXAMPLE_COUNT)) {
      console.log(`       ${JSON.stringify(violation)}`);
    }
  }
}
