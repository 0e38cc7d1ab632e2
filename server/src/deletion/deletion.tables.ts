import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { column } from '../database/columns.js';
import { users } from '../users/users.tables.js';

export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: column.id(),
    userId: uuid()
      .notNull()
      .unique()
      .references(() => users.id),
    status: text({ enum: ['received', 'done'] })
      .notNull()
      .default('received'),
    createdAt: column.instant().notNull(),
    completedAt: column.instant(),
  },
  (table) => [
    index()
      .on(table.createdAt)
      .where(sql`${table.status} = 'received'`),
  ],
);
