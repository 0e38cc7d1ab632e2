import { z } from 'zod';
import { profileChecklistSchema } from '../businesses/businesses.schemas.js';
import { currencySchema } from '../common/schemas.js';
import { balanceOverviewSchema } from '../settlements/settlement-status.schemas.js';
import { transactionSchema } from '../transactions/transactions.schemas.js';

const collectionsSchema = z
  .object({
    currency: currencySchema,
    todayMinor: z.int(),
    todayCount: z.int(),
    /** The part of today's collections that terminals and Tap to Pay took. */
    inStoreTodayMinor: z.int(),
    inStoreTodayCount: z.int(),
    /** The last seven days, ending today. */
    days: z.array(z.object({ date: z.iso.date(), amountMinor: z.int() })),
  })
  .meta({ id: 'Collections' });
export type Collections = z.input<typeof collectionsSchema>;

/** A section is absent if the member's role may not see it. */
export const homeSchema = z
  .object({
    balances: balanceOverviewSchema.optional(),
    /** The base currency, then each other currency with a payment in the last seven days. */
    collections: z.array(collectionsSchema).optional(),
    recentTransactions: z.array(transactionSchema).optional(),
    /** Transfers and schedules that this member can approve now. */
    approvalRequestCount: z.int().optional(),
    profileChecklist: profileChecklistSchema,
    unreadNotificationCount: z.int(),
  })
  .meta({ id: 'Home' });
export type Home = z.input<typeof homeSchema>;
