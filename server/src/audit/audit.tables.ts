import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../businesses/businesses.tables.js';
import type { Subject } from '../common/subject.js';
import { column } from '../database/columns.js';
import { users } from '../users/users.tables.js';

export const AUDIT_CATEGORIES = ['money', 'sales', 'team', 'settings'] as const;
export type AuditCategory = (typeof AUDIT_CATEGORIES)[number];

export const auditEvents = pgTable(
  'audit_events',
  {
    id: column.id(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    /** Null if Tillwell or an operator acted. */
    actorId: uuid().references(() => users.id),
    category: text({ enum: AUDIT_CATEGORIES }).notNull(),
    action: text().notNull(),
    summary: text().notNull(),
    targetUserId: uuid().references(() => users.id),
    subject: jsonb().$type<Subject>(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    index().on(table.businessId, table.createdAt, table.id),
    index().on(table.businessId, table.actorId, table.createdAt, table.id),
    index().on(table.businessId, table.category, table.createdAt, table.id),
  ],
);
