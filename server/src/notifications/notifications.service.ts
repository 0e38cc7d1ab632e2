import { Injectable } from '@nestjs/common';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { Database } from '../database/database.js';
import { Keyset, type Page, type PageQuery } from '../database/pagination.js';
import type { InboxNotification } from './notifications.schemas.js';
import { notifications } from './notifications.tables.js';

const NEWEST_FIRST = new Keyset(notifications.createdAt, notifications.id, 'descending');
const MAX_UNREAD_COUNT = 100;

function matchInbox(member: Member): SQL | undefined {
  return and(
    eq(notifications.userId, member.userId),
    eq(notifications.businessId, member.business.id),
  );
}

/** Reads a member's inbox in one business. `NotifierService` writes it. */
@Injectable()
export class NotificationsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listNotifications(member: Member, query: PageQuery): Promise<Page<InboxNotification>> {
    const rows = await this.database.db
      .select()
      .from(notifications)
      .where(and(matchInbox(member), NEWEST_FIRST.startAfter(query.cursor)))
      .orderBy(...NEWEST_FIRST.orderBy)
      .limit(query.limit + 1);
    const items = rows.map((row) => ({ ...row, isRead: row.readAt !== null }));
    return NEWEST_FIRST.createPage(items, query.limit, (item) => item.createdAt);
  }

  /** Stops counting at `MAX_UNREAD_COUNT`, so that the cost does not grow with the inbox. */
  async countUnread(member: Member): Promise<number> {
    const { db } = this.database;
    const unreadRows = db
      .select({ userId: notifications.userId })
      .from(notifications)
      .where(and(matchInbox(member), isNull(notifications.readAt)))
      .limit(MAX_UNREAD_COUNT)
      .as('unread_rows');
    return db.$count(unreadRows);
  }

  async markRead(member: Member, notificationId: string): Promise<void> {
    const update = await this.database.db
      .update(notifications)
      .set({ readAt: sql`coalesce(${notifications.readAt}, ${this.clock.now()})` })
      .where(and(matchInbox(member), eq(notifications.id, notificationId)));
    if (update.rowCount === 0) {
      throw Problem.notFound('notification');
    }
  }

  async markAllRead(member: Member): Promise<void> {
    await this.database.db
      .update(notifications)
      .set({ readAt: this.clock.now() })
      .where(and(matchInbox(member), isNull(notifications.readAt)));
  }
}
