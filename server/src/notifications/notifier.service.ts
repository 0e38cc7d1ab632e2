import { Injectable } from '@nestjs/common';
import { and, arrayContains, eq, inArray } from 'drizzle-orm';
import { memberships, roles } from '../access/access.tables.js';
import { businesses } from '../businesses/businesses.tables.js';
import { Clock } from '../common/clock.js';
import type { Permission } from '../common/permissions.js';
import type { Subject } from '../common/subject.js';
import type { DbTransaction } from '../database/database.js';
import { MailService } from '../mail/mail.service.js';
import { users } from '../users/users.tables.js';
import { notifications, type NotificationCategory } from './notifications.tables.js';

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

interface Recipient {
  userId: string;
  email: string;
  mutedEmailCategories: string[];
  businessName: string;
}

@Injectable()
export class NotifierService {
  constructor(
    private readonly clock: Clock,
    private readonly mail: MailService,
  ) {}

  /** Stores an inbox entry for each recipient, and emails those who have not muted the category. */
  async notifyMembers(tx: DbTransaction, { audience, ...content }: Notification): Promise<void> {
    for (const recipient of await this.listRecipients(tx, content.businessId, audience)) {
      const insertion = await tx
        .insert(notifications)
        .values({ ...content, userId: recipient.userId, createdAt: this.clock.now() })
        .onConflictDoNothing();
      const isMuted =
        content.category !== 'security' &&
        recipient.mutedEmailCategories.includes(content.category);
      if (insertion.rowCount === 1 && !isMuted) {
        await this.mail.enqueueMail(tx, {
          to: recipient.email,
          subject: content.title,
          heading: content.title,
          paragraphs: [content.body],
          footnote: `You’re getting this as a member of ${recipient.businessName} on Tillwell.`,
        });
      }
    }
  }

  private async listRecipients(
    tx: DbTransaction,
    businessId: string,
    audience: Audience,
  ): Promise<Recipient[]> {
    const isInAudience =
      'userIds' in audience
        ? inArray(users.id, audience.userIds)
        : arrayContains(roles.permissions, [audience.permission]);
    const recipients = await tx
      .select({
        userId: users.id,
        email: users.email,
        mutedEmailCategories: users.mutedEmailCategories,
        businessName: businesses.name,
      })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .innerJoin(roles, eq(roles.id, memberships.roleId))
      .innerJoin(businesses, eq(businesses.id, memberships.businessId))
      .where(
        and(eq(memberships.businessId, businessId), eq(memberships.status, 'active'), isInAudience),
      );
    const exceptUserId = 'userIds' in audience ? undefined : audience.exceptUserId;
    return recipients.filter((recipient) => recipient.userId !== exceptUserId);
  }
}
