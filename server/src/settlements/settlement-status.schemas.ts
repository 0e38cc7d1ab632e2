import { z } from 'zod';
import { currencySchema, timestampSchema } from '../common/schemas.js';
import { SETTLEMENT_DESTINATIONS } from '../ledger/ledger.tables.js';
import { transactionSchema } from '../transactions/transactions.schemas.js';

export const settlementDestinationSchema = z
  .enum(SETTLEMENT_DESTINATIONS, 'Choose where the money goes.')
  .meta({ id: 'SettlementDestination' });

const balanceSchema = z
  .object({
    currency: currencySchema,
    availableMinor: z.int(),
    /** Includes `heldMinor`. */
    pendingMinor: z.int(),
    /** Payments that wait for a refund-or-keep decision. */
    heldMinor: z.int(),
    /** Outgoing money that the rail has not concluded. */
    reservedMinor: z.int(),
    destination: settlementDestinationSchema,
    /** The default settlement account, for example `Niger Bank •••• 4821`. */
    accountLabel: z.string().nullable(),
    /** Money is waiting to settle to a bank, and the currency has no account. */
    isBlocked: z.boolean(),
  })
  .meta({ id: 'Balance' });
export type Balance = z.input<typeof balanceSchema>;

export const balanceOverviewSchema = z
  .object({ nextRunAt: timestampSchema, items: z.array(balanceSchema) })
  .meta({ id: 'BalanceOverview' });
export type BalanceOverview = z.input<typeof balanceOverviewSchema>;

export const heldPaymentListSchema = z.object({ items: z.array(transactionSchema) });
export type HeldPaymentList = z.input<typeof heldPaymentListSchema>;

/** Where a successful payment's money is. */
export const paymentSettlementSchema = z
  .object({
    /**
     * `settled` and `processing`: a settlement has it. `scheduled`: it waits for the next run.
     * `account_missing`: it waits for an account. `held`: it waits for a refund-or-keep decision.
     * `offset_by_refunds`: refunds have used the whole pending balance, so no payout is due.
     */
    state: z.enum([
      'settled',
      'processing',
      'scheduled',
      'account_missing',
      'held',
      'offset_by_refunds',
    ]),
    settlementId: z.uuid().nullable(),
    destination: settlementDestinationSchema,
    /** Null for the `wallet` destination, or without an account. */
    accountLabel: z.string().nullable(),
    /** When it settled or was sent, or when it will be. Null in the other states. */
    settlesAt: timestampSchema.nullable(),
  })
  .meta({ id: 'PaymentSettlement' });
export type PaymentSettlement = z.input<typeof paymentSettlementSchema>;
