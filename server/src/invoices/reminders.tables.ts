import { isNotNull } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../businesses/businesses.tables.js';
import { column } from '../database/columns.js';
import { invoices } from './invoices.tables.js';

/** A business without a row sends no automatic reminders. */
export const reminderSettings = pgTable(
  'reminder_settings',
  {
    businessId: uuid()
      .primaryKey()
      .references(() => businesses.id),
    daysBefore: smallint(),
    remindsOnDueDate: boolean().notNull(),
    daysAfter: smallint(),
    /** Null while every reminder is off. */
    nextRunAt: column.instant(),
  },
  (table) => [index().on(table.nextRunAt).where(isNotNull(table.nextRunAt))],
);

const REMINDER_STAGES = ['before', 'due', 'after'] as const;
export type ReminderStage = (typeof REMINDER_STAGES)[number];

/** The primary key limits an invoice to one automatic reminder at each stage. */
export const sentReminders = pgTable(
  'sent_reminders',
  {
    businessId: uuid().notNull(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id),
    stage: text({ enum: REMINDER_STAGES }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.invoiceId, table.stage] })],
);
