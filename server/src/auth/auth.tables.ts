import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { column } from '../database/columns.js';

export type CodePurpose = 'sign_up' | 'sign_in' | 'password_reset' | 'pin_reset' | 'deletion';

export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    emailDigest: text().notNull(),
    purpose: text().$type<CodePurpose>().notNull(),
    codeDigest: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: column.instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.emailDigest, table.purpose] })],
);
