import { sql, type SQL } from 'drizzle-orm';
import type { LedgerCheck } from '../../src/operator/ledger-checks.js';
import type { InboxMessage } from '../inbox.js';
import type { JournalEntry } from './workload.js';

// Each check selects one row for each violation.

const COMPLETED = sql`('success', 'refunded')`;

/** Each record that a client's request creates, with the amount that was requested. */
const CLIENT_RECORDS = sql`
  select case source when 'pos' then provider_ref else id::text end as id,
    transactions.business_id, amount_minor
  from transactions join payments using (id)
  union all
  select id::text, business_id, amount_minor from transactions where type = 'refund'
  union all
  select id::text, business_id, amount_minor from transfers where schedule_id is null
  union all
  select id::text, business_id, amount_minor from schedules
  union all
  select batch_id::text, business_id, sum(amount_minor) from top_up_items group by 1, 2`;

export function createJournalChecks(journal: JournalEntry[]): LedgerCheck[] {
  const entries = sql`
    select * from jsonb_to_recordset(${JSON.stringify(journal)}::jsonb)
      as (index int, status text, "recordIds" text[], "businessId" uuid, "amountMinor" bigint)`;
  return [
    {
      invariant: 'Every accepted operation was answered with one record, and any other with none',
      violations: sql`
        select * from (${entries}) entries
        where cardinality("recordIds") <> case status when 'accepted' then 1 else 0 end`,
    },
    {
      invariant: 'The stored records are exactly the accepted operations, in their amounts',
      violations: sql`
        select * from (select * from (${entries}) entries where status = 'accepted') accepted
        full join (${CLIENT_RECORDS}) records on id = "recordIds"[1]
        where ("businessId", "amountMinor") is distinct from (business_id, amount_minor)`,
    },
  ];
}

const RAIL_RECEIPTS = sql`
  select result->>'providerRef' as provider_ref, (result->>'amountMinor')::bigint as rail_minor
  from fake_rail.records
  where kind in ('charge', 'card_read', 'terminal') and result->>'status' = 'succeeded'`;

const RAIL_ORDERS = sql`
  select reference::uuid as id, request, result->>'status' as rail_status,
    (request->>'amountMinor')::bigint as rail_minor
  from fake_rail.records
  where kind in ('payout', 'refund', 'airtime')`;

export const RAIL_CHECKS: LedgerCheck[] = [
  {
    invariant: 'The completed payments and deposits are exactly the money that the rail took',
    violations: sql`
      select * from (${RAIL_RECEIPTS}) receipts
      full join (
        select provider_ref, amount_minor from payments join transactions using (id)
        where status in ${COMPLETED}
      ) books using (provider_ref)
      where rail_minor is distinct from amount_minor`,
  },
  {
    invariant: 'The rail operations are exactly the orders that the rail has, in the same status',
    violations: sql`
      select id, status, rail_status from rail_operations
      full join (${RAIL_ORDERS}) orders using (id)
      where (status, call->'request') is distinct from (rail_status, request)`,
  },
  {
    invariant: 'The ledger’s rail account equals what the rail paid out less what it took',
    violations: sql`
      select * from
        (select sum(amount_minor) as ledger_minor from ledger_entries where account = 'rail') ledger,
        (select sum(rail_minor) as in_minor from (${RAIL_RECEIPTS}) receipts) incoming,
        (select sum(rail_minor) as out_minor from (${RAIL_ORDERS}) orders
          where rail_status = 'succeeded') outgoing
      where ledger_minor is distinct from out_minor - in_minor`,
  },
  {
    invariant: 'Every feed row that left through the rail shows what the rail paid out for it',
    violations: sql`
      select id, status, amount_minor, paid_minor from transactions
      join (
        select transaction_id, sum(rail_minor) filter (where rail_status = 'succeeded') as paid_minor
        from rail_operations join (${RAIL_ORDERS}) orders using (id)
        group by transaction_id
      ) payouts on transaction_id = id
      where paid_minor is distinct from case status when 'success' then amount_minor end`,
  },
];

export const RECORD_CHECKS: LedgerCheck[] = [
  {
    invariant: 'No balance is negative',
    violations: sql`
      select * from wallets where least(available_minor, pending_minor, reserved_minor) < 0`,
  },
  {
    invariant: 'Every payment’s refunded amount equals its refunds and is within the payment',
    violations: sql`
      select id, amount_minor, refunded_minor, sum_minor from transactions
      left join (
        select source_id as id, sum(amount_minor) as sum_minor from transactions
        where type = 'refund' and status = 'success' group by source_id
      ) refunds using (id)
      where type = 'payment'
        and (refunded_minor <> coalesce(sum_minor, 0) or refunded_minor > amount_minor)`,
  },
  {
    invariant: 'Every invoice that was not cancelled counts each of its payments once',
    violations: sql`
      select id, amount_paid_minor, sum_minor from invoices
      left join (
        select source_id as id, sum(amount_minor) as sum_minor from transactions
        where type = 'payment' and status in ${COMPLETED} group by source_id
      ) receipts using (id)
      where status <> 'cancelled' and amount_paid_minor <> coalesce(sum_minor, 0)`,
  },
  {
    invariant: 'Every business received exactly the transfers that were sent to it',
    violations: sql`
      select * from (
        select (destination->>'businessId')::uuid as business_id, sum(amount_minor) as sent_minor
        from transfers where destination->>'type' = 'business' and status = 'success' group by 1
      ) sent
      full join (
        select business_id, sum(amount_minor) as received_minor
        from transactions where type = 'transfer_in' group by 1
      ) received using (business_id)
      where sent_minor is distinct from received_minor`,
  },
  {
    invariant: 'Every schedule has one run for each day from its start to its end',
    violations: sql`
      select id, status, start_date, end_date, run_count from schedules
      left join (
        select schedule_id as id, count(*) as run_count from transfers group by schedule_id
      ) runs using (id)
      where run_count is distinct from coalesce(end_date, start_date) - start_date + 1`,
  },
];

/** Mail is delivered at least once, so a duplicate is allowed. */
export function createMailCheck(messages: InboxMessage[]): LedgerCheck {
  const headers = JSON.stringify(messages.map(({ to, subject }) => ({ email: to, subject })));
  return {
    invariant: 'Every receipt and notification was emailed',
    violations: sql`
      with mail as (
        select * from jsonb_to_recordset(${headers}::jsonb) as (email text, subject text)
      )
      (select payer_email as email, 'Receipt' as subject from payments join transactions using (id)
        where payer_email is not null and status in ${COMPLETED}
      except select email, 'Receipt' from mail)
      union all
      (select email, title from notifications join users on users.id = user_id
        where category <> all(muted_email_categories)
      except all select email, subject from mail)`,
  };
}

/** These hold once all work has drained at the simulated time `now`. */
export function createProgressChecks(now: Date): LedgerCheck[] {
  const instant: SQL = sql`${now.toISOString()}::timestamptz`;
  return [
    {
      invariant: 'No transaction, transfer or rail operation is pending or processing',
      violations: sql`
        select id, type from transactions where status in ('pending', 'processing')
        union all select id, 'transfer' from transfers where status = 'processing'
        union all select id, kind from rail_operations where status = 'processing'`,
    },
    {
      invariant: 'No attempt is still polled after the rail concluded it',
      violations: sql`
        select id from payments join fake_rail.records on reference = id::text
        where next_poll_at is not null and result->>'status' <> 'pending'`,
    },
    {
      invariant: 'No card read is open',
      violations: sql`select payment_id from open_card_reads`,
    },
    {
      invariant: 'No schedule is waiting for a run',
      violations: sql`select id, next_run_at from schedules where status = 'active'`,
    },
    {
      invariant: 'No settlement is due, and only held money is unsettled',
      violations: sql`
        select business_id from wallets where settlement_due_at <= ${instant}
        union
        select business_id from unsettled_items where not is_held
        group by business_id having sum(net_minor) > 0`,
    },
    {
      invariant: 'No job is queued, locked or failed',
      violations: sql`
        select task_identifier, attempts, locked_at, last_error from graphile_worker.jobs`,
    },
  ];
}
