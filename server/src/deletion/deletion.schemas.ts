import { z } from 'zod';
import { codeSchema } from '../auth/auth.schemas.js';
import { currencySchema } from '../common/schemas.js';
import { TRANSACTION_STATUSES } from '../transactions/transactions.tables.js';

export const deletionRequestSchema = z.object({ code: codeSchema });
export type DeletionRequest = z.output<typeof deletionRequestSchema>;

export const userDeletionBlockersSchema = z
  .object({
    /** The businesses of which the user is the last owner. */
    businesses: z.array(z.object({ id: z.uuid(), name: z.string() })),
  })
  .meta({ id: 'UserDeletionBlockers' });
export type UserDeletionBlockers = z.input<typeof userDeletionBlockersSchema>;

export const businessDeletionBlockersSchema = z
  .object({
    isBlocked: z.boolean(),
    balances: z.array(
      z.object({ currency: currencySchema, availableMinor: z.int(), pendingMinor: z.int() }),
    ),
    /** The newest transactions that are still in flight. */
    transactions: z.array(
      z.object({
        id: z.uuid(),
        status: z.enum(TRANSACTION_STATUSES),
        amountMinor: z.int(),
        currency: currencySchema,
        counterpartyName: z.string(),
        description: z.string(),
      }),
    ),
  })
  .meta({ id: 'BusinessDeletionBlockers' });
export type BusinessDeletionBlockers = z.input<typeof businessDeletionBlockersSchema>;
