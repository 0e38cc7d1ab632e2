import { isNotNull, isNull } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../businesses/businesses.tables.js';
import type { Subject } from '../common/subject.js';
import { column } from '../database/columns.js';
import { users } from '../users/users.tables.js';

export const NOTIFICATION_CATEGORIES = [
  'payments',
  'settlements',
  'transfers',
  'approvals',
  'business',
  'security',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export const notifications = pgTable(
  'notifications',
  {
    id: column.id(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    category: text({ enum: NOTIFICATION_CATEGORIES }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    subject: jsonb().$type<Subject>(),
    deduplicationKey: text(),
    createdAt: column.instant().notNull(),
    readAt: column.instant(),
  },
  (table) => [
    index('notifications_inbox_index').on(
      table.userId,
      table.businessId,
      table.createdAt,
      table.id,
    ),
    index('notifications_unread_index')
      .on(table.userId, table.businessId)
      .where(isNull(table.readAt)),
    uniqueIndex().on(table.userId, table.deduplicationKey).where(isNotNull(table.deduplicationKey)),
  ],
);
