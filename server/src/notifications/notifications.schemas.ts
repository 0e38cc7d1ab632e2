import { z } from 'zod';
import { timestampSchema } from '../common/schemas.js';
import { subjectSchema } from '../common/subject.js';
import { createPageSchema } from '../database/pagination.js';
import { NOTIFICATION_CATEGORIES } from './notifications.tables.js';

const categorySchema = z.enum(NOTIFICATION_CATEGORIES).meta({ id: 'NotificationCategory' });

const inboxNotificationSchema = z
  .object({
    id: z.uuid(),
    category: categorySchema,
    title: z.string(),
    body: z.string(),
    subject: subjectSchema.nullable(),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'InboxNotification' });
export type InboxNotification = z.input<typeof inboxNotificationSchema>;

export const notificationPageSchema = createPageSchema(inboxNotificationSchema);

export const emailPreferenceSchema = z.object({
  category: z.enum(NOTIFICATION_CATEGORIES),
  isEnabled: z.boolean(),
});
export type EmailPreference = z.output<typeof emailPreferenceSchema>;

export const emailPreferencesSchema = z
  .object({ mutedCategories: z.array(categorySchema) })
  .meta({ id: 'EmailPreferences' });
export type EmailPreferences = z.input<typeof emailPreferencesSchema>;
