import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { roles } from '../access/access.tables.js';
import { businesses } from '../businesses/businesses.tables.js';
import { column } from '../database/columns.js';
import { users } from '../users/users.tables.js';

/** Open invitations only: accepting, declining or revoking one deletes its row. */
export const invitations = pgTable(
  'invitations',
  {
    id: column.id(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    /** Trimmed and lower-cased, like `users.email`. */
    email: text().notNull(),
    roleId: uuid()
      .notNull()
      .references(() => roles.id),
    invitedBy: uuid()
      .notNull()
      .references(() => users.id),
    sentAt: column.instant().notNull(),
    expiresAt: column.instant().notNull(),
  },
  (table) => [
    unique().on(table.businessId, table.email),
    index().on(table.email),
    index().on(table.expiresAt),
  ],
);

export type InvitationRow = typeof invitations.$inferSelect;
