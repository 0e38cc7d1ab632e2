import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../businesses/businesses.tables.js';
import type { Permission } from '../common/permissions.js';
import { column } from '../database/columns.js';
import { users } from '../users/users.tables.js';

export const sessions = pgTable(
  'sessions',
  {
    id: column.id(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique(),
    deviceName: text().notNull(),
    createdAt: column.instant().notNull(),
    lastUsedAt: column.instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.lastUsedAt)],
);

export const roles = pgTable(
  'roles',
  {
    id: column.id(),
    /** Null for a built-in role. */
    businessId: uuid().references(() => businesses.id),
    name: text().notNull(),
    permissions: text().array().$type<Permission[]>().notNull(),
  },
  (table) => [index().on(table.businessId)],
);

export const memberships = pgTable(
  'memberships',
  {
    id: column.id(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    roleId: uuid()
      .notNull()
      .references(() => roles.id),
    status: text({ enum: ['active', 'removed'] }).notNull(),
    invitedBy: uuid().references(() => users.id),
    createdAt: column.instant().notNull(),
  },
  (table) => [unique().on(table.businessId, table.userId), index().on(table.userId)],
);
