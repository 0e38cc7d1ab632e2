import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../../businesses/businesses.tables.js';
import { FREQUENCIES } from '../../common/recurrence.js';
import { column } from '../../database/columns.js';
import { users } from '../../users/users.tables.js';
import { recipients } from '../recipients/recipients.tables.js';
import { termsColumns } from '../terms.js';

export const OPEN_SCHEDULE_STATUSES = ['pending_approval', 'active', 'paused'] as const;
export const SCHEDULE_STATUSES = [
  ...OPEN_SCHEDULE_STATUSES,
  'completed',
  'failed',
  'cancelled',
  'rejected',
  'expired',
] as const;
export type ScheduleStatus = (typeof SCHEDULE_STATUSES)[number];

export const PAUSE_REASONS = ['manual', 'repeated_failures', 'permission_lost'] as const;

export const schedules = pgTable(
  'schedules',
  {
    id: column.id(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    status: text({ enum: SCHEDULE_STATUSES }).notNull(),
    pauseReason: text({ enum: PAUSE_REASONS }),
    recipientId: uuid()
      .notNull()
      .references(() => recipients.id),
    ...termsColumns,
    note: text(),
    frequency: text({ enum: FREQUENCIES }).notNull(),
    startDate: date().notNull(),
    localTime: text().notNull(),
    endDate: date(),
    /** With `nextRunAt`, null unless the status is `active` or `pending_approval`. */
    nextRunDate: date(),
    nextRunAt: column.instant(),
    lastRunDate: date(),
    /** When to compare the next run with the balance, for the shortfall notification. */
    nextForecastAt: column.instant(),
    consecutiveFailureCount: integer().notNull().default(0),
    /** The approval request of the current version, if it needed one. */
    approvalId: uuid(),
    /** Each run needs this user's `transfer.create`. */
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: column.instant().notNull(),
    statusChangedAt: column.instant().notNull(),
  },
  (table) => {
    const isActive = sql`${table.status} = 'active'`;
    return [
      index('schedules_status_index').on(table.businessId, table.status),
      index('schedules_history_index').on(table.businessId, table.statusChangedAt, table.id),
      index('schedules_due_index').on(table.nextRunAt, table.id).where(isActive),
      index('schedules_forecast_index').on(table.nextForecastAt).where(isActive),
    ];
  },
);

export type ScheduleRow = typeof schedules.$inferSelect;
