import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../../businesses/businesses.tables.js';
import { FREQUENCIES } from '../../common/recurrence.js';
import { column } from '../../database/columns.js';
import type { Money } from '../../rail/payment-rail.js';
import { termsColumns } from '../terms.js';

export const APPROVAL_STATUSES = [
  'pending',
  'approved',
  'rejected',
  'expired',
  'withdrawn',
] as const;

/** One request to approve one version of a transfer or schedule. An edit opens a new request. */
export const approvals = pgTable(
  'approvals',
  {
    id: column.id(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    subjectType: text({ enum: ['transfer', 'schedule'] }).notNull(),
    subjectId: uuid().notNull(),
    status: text({ enum: APPROVAL_STATUSES }).notNull(),
    ...termsColumns,
    /** Null for a transfer. */
    frequency: text({ enum: FREQUENCIES }),
    /** The subject's creator. Neither they nor `requestedBy`, its last editor, can review. */
    createdBy: uuid().notNull(),
    requestedBy: uuid().notNull(),
    requestedAt: column.instant().notNull(),
    expiresAt: column.instant().notNull(),
    reviewedBy: uuid(),
    rejectionReason: text(),
    closedAt: column.instant(),
  },
  (table) => {
    const isPending = sql`${table.status} = 'pending'`;
    return [
      index('approvals_queue_index')
        .on(table.businessId, table.expiresAt, table.id)
        .where(isPending),
      index('approvals_expiry_index').on(table.expiresAt).where(isPending),
    ];
  },
);

export type ApprovalRow = typeof approvals.$inferSelect;

/** A business without a row has no policy. */
export const approvalPolicies = pgTable('approval_policies', {
  businessId: uuid()
    .primaryKey()
    .references(() => businesses.id),
  isRequiredForSchedules: boolean().notNull(),
  /** Amounts from a currency's threshold upward need approval. */
  thresholds: jsonb().$type<Money[]>().notNull(),
});
