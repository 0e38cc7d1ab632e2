import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { column } from '../database/columns.js';
import type { NotificationCategory } from '../notifications/notifications.tables.js';

export const users = pgTable('users', {
  id: column.id(),
  /** Trimmed and lower-cased. */
  email: text().notNull().unique(),
  /** Null until the user completes their profile. */
  displayName: text(),
  phone: text(),
  passwordHash: text().notNull(),
  pinHash: text(),
  pinFailureCount: integer().notNull().default(0),
  pinLockedUntil: column.instant(),
  mutedEmailCategories: text().array().$type<NotificationCategory[]>().notNull().default([]),
  createdAt: column.instant().notNull(),
  deletedAt: column.instant(),
});

export type UserRow = typeof users.$inferSelect;
