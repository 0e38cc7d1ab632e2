import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Problem } from '../common/problem.js';
import { Database, getOnlyRow } from '../database/database.js';
import { users } from '../users/users.tables.js';
import type { EmailPreference, EmailPreferences } from './notifications.schemas.js';

const PREFERENCE_COLUMNS = { mutedCategories: users.mutedEmailCategories };

/** Preferences belong to the user and apply in each of their businesses. */
@Injectable()
export class EmailPreferencesService {
  constructor(private readonly database: Database) {}

  async getPreferences(userId: string): Promise<EmailPreferences> {
    return getOnlyRow(
      await this.database.db.select(PREFERENCE_COLUMNS).from(users).where(eq(users.id, userId)),
    );
  }

  /** Changes one category in one statement, so that concurrent changes to others are kept. */
  async updatePreference(
    userId: string,
    { category, isEnabled }: EmailPreference,
  ): Promise<EmailPreferences> {
    if (category === 'security' && !isEnabled) {
      throw Problem.invalidField('category', 'Security emails can’t be turned off.');
    }
    const otherCategories = sql`array_remove(${users.mutedEmailCategories}, ${category})`;
    const mutedEmailCategories = isEnabled
      ? otherCategories
      : sql`array_append(${otherCategories}, ${category})`;
    return getOnlyRow(
      await this.database.db
        .update(users)
        .set({ mutedEmailCategories })
        .where(eq(users.id, userId))
        .returning(PREFERENCE_COLUMNS),
    );
  }
}
