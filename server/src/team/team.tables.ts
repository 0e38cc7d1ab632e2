import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { roles } from '../access/access.tables.js';
import { businesses } from '../businesses/businesses.tables.js';
import { column } from '../database/columns.js';
import { users } from '../users/users.tables.js';

/** A closed invitation stays, because the audit log reads its `email`. */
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
    /** A pending invitation past `expiresAt` cannot be accepted until it is sent again. */
    status: text({ enum: ['pending', 'accepted', 'declined', 'revoked'] })
      .notNull()
      .default('pending'),
    sentAt: column.instant().notNull(),
    expiresAt: column.instant().notNull(),
  },
  (table) => [
    uniqueIndex()
      .on(table.businessId, table.email)
      .where(sql`status = 'pending'`),
    index().on(table.email),
    index().on(table.roleId),
  ],
);

export type InvitationRow = typeof invitations.$inferSelect;
