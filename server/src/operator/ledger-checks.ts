import { sql, type SQL } from 'drizzle-orm';

export interface LedgerCheck {
  invariant: string;
  /** Selects one row for each violation. */
  violations: SQL;
}

export const LEDGER_CHECKS: LedgerCheck[] = [
  {
    invariant: 'Every posting sums to zero',
    violations: sql`
      select source_id, kind, currency, sum(amount_minor) as sum_minor
      from ledger_entries
      group by source_id, kind, currency
      having sum(amount_minor) <> 0`,
  },
  {
    invariant: 'Every wallet equals the sum of its entries',
    violations: sql`
      select * from wallets
      full join (
        select business_id, currency,
          sum(amount_minor) filter (where account = 'available') as available_sum,
          sum(amount_minor) filter (where account = 'pending') as pending_sum,
          sum(amount_minor) filter (where account = 'reserved') as reserved_sum
        from ledger_entries
        group by business_id, currency
      ) entries using (business_id, currency)
      where (available_minor, pending_minor, reserved_minor) is distinct from
        (coalesce(available_sum, 0), coalesce(pending_sum, 0), coalesce(reserved_sum, 0))`,
  },
  {
    invariant: 'Every running balance follows from the previous one and is not negative',
    violations: sql`
      select * from (
        select id, balance_after_minor,
          sum(amount_minor) over (partition by business_id, currency, account order by id) as sum_minor
        from ledger_entries
        where balance_after_minor is not null
      ) entries
      where balance_after_minor <> sum_minor or sum_minor < 0`,
  },
  {
    invariant: 'Every pending balance equals its unsettled items',
    violations: sql`
      select business_id, currency, pending_minor, sum_minor from wallets
      full join (
        select business_id, currency, sum(net_minor) as sum_minor
        from unsettled_items
        group by business_id, currency
      ) items using (business_id, currency)
      where pending_minor is distinct from coalesce(sum_minor, 0)`,
  },
  {
    invariant: 'Every reserved balance equals its processing rail operations',
    violations: sql`
      select business_id, currency, reserved_minor, sum_minor from wallets
      full join (
        select business_id, currency, sum(from_available_minor + from_pending_minor) as sum_minor
        from rail_operations
        where status = 'processing'
        group by business_id, currency
      ) operations using (business_id, currency)
      where reserved_minor is distinct from coalesce(sum_minor, 0)`,
  },
  {
    invariant: 'Every completed payment or deposit was credited in its amount, and no other was',
    violations: sql`
      select id, status, amount_minor, received_minor from transactions
      left join (
        select transaction_id, -sum(amount_minor) as received_minor
        from ledger_entries
        where kind = 'receive' and account = 'rail'
        group by transaction_id
      ) receipts on transaction_id = id
      where type in ('payment', 'deposit')
        and coalesce(received_minor, 0) <> case when status in ('success', 'refunded') then amount_minor else 0 end`,
  },
  {
    invariant: 'Every settlement pays out the sum of its items',
    violations: sql`
      select id, payout_minor, amount_minor, sum_minor from settlements
      join transactions using (id)
      left join (
        select settlement_id, sum(net_minor) as sum_minor from settlement_items group by settlement_id
      ) items on settlement_id = id
      where payout_minor is distinct from sum_minor or payout_minor <> amount_minor`,
  },
  {
    invariant: 'No item is both unsettled and in a live settlement',
    violations: sql`
      select transaction_id, settlement_id from unsettled_items
      join settlement_items using (transaction_id, is_reversal)
      where is_live`,
  },
  {
    invariant: 'Every receivable total equals its open invoices',
    violations: sql`
      select * from receivable_totals
      full join (
        select business_id, currency, due_date, count(*) as open_count,
          sum(total_minor - amount_paid_minor) as sum_minor
        from invoices
        where status = 'sent'
        group by business_id, currency, due_date
      ) open_invoices using (business_id, currency, due_date)
      where (invoice_count, balance_minor) is distinct from
        (coalesce(open_count, 0), coalesce(sum_minor, 0))`,
  },
];
