import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { memberships, roles } from '../access/access.tables.js';
import { businesses } from '../businesses/businesses.tables.js';
import { Clock } from '../common/clock.js';
import type { Permission } from '../common/permissions.js';
import { createId } from '../common/random.js';
import type { Subject } from '../common/subject.js';
import { definePreparedQuery, type DbTransaction } from '../database/database.js';
import { defineStatement } from '../database/statement.js';
import { MailService } from '../mail/mail.service.js';
import { users } from '../users/users.tables.js';
import type { NotificationCategory } from './notifications.tables.js';

/** Active members only. `{ permission: 'owner.manage' }` selects the owners. */
export type Audience = { permission: Permission; exceptUserId?: string } | { userIds: string[] };

export interface Notification {
  businessId: string;
  audience: Audience;
  category: NotificationCategory;
  /** Like `body`, it never contains a member's name or email, which deletion must erase. */
  title: string;
  body: string;
  subject?: Subject;
  /** A user receives at most one notification with this key. */
  deduplicationKey?: string;
}

const selectMembers = definePreparedQuery((db) =>
  db
    .select({
      userId: users.id,
      email: users.email,
      permissions: roles.permissions,
      mutedEmailCategories: users.mutedEmailCategories,
      businessName: businesses.name,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(roles, eq(roles.id, memberships.roleId))
    .innerJoin(businesses, eq(businesses.id, memberships.businessId))
    .where(
      and(
        eq(memberships.businessId, sql.placeholder('businessId')),
        eq(memberships.status, 'active'),
      ),
    )
    .prepare('select_notified_members'),
);

const insertNotification = defineStatement(
  'insert_notification',
  `insert into notifications (id, business_id, user_id, category, title, body, subject,
     deduplication_key, created_at)
   values ($1, $2, $3, $4, $5, $6, $7, $8, $9)
   on conflict do nothing`,
);

function isInAudience(
  member: { userId: string; permissions: Permission[] },
  audience: Audience,
): boolean {
  return 'userIds' in audience
    ? audience.userIds.includes(member.userId)
    : member.permissions.includes(audience.permission) && member.userId !== audience.exceptUserId;
}

@Injectable()
export class NotifierService {
  constructor(
    private readonly clock: Clock,
    private readonly mail: MailService,
  ) {}

  /** Stores an inbox entry for each recipient, and emails those who have not muted the category. */
  async notifyMembers(tx: DbTransaction, { audience, ...content }: Notification): Promise<void> {
    const { businessId, subject } = content;
    const members = await selectMembers(tx).execute({ businessId });
    for (const recipient of members.filter((member) => isInAudience(member, audience))) {
      const insertedCount = await insertNotification(tx, [
        createId(),
        businessId,
        recipient.userId,
        content.category,
        content.title,
        content.body,
        subject ? JSON.stringify(subject) : null,
        content.deduplicationKey ?? null,
        this.clock.now(),
      ]);
      const isMuted =
        content.category !== 'security' &&
        recipient.mutedEmailCategories.includes(content.category);
      if (insertedCount === 1 && !isMuted) {
        this.mail.enqueueMail(tx, {
          to: recipient.email,
          subject: content.title,
          heading: content.title,
          paragraphs: [content.body],
          footnote: `You’re getting this as a member of ${recipient.businessName} on Tillwell.`,
        });
      }
    }
  }
}
