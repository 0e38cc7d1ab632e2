import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListScreen } from '../../components/common';
import { IconButton, IconTile, Row, Stack, Text, Touchable } from '../../components/ui';
import { NOTIFICATION_CATEGORIES } from '../../constants/notificationCategories';
import {
  useBusinessList,
  useBusinessMutation,
  useDates,
  useIsOnline,
  useOpenSubject,
} from '../../hooks';
import {
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  type InboxNotification,
} from '../../services/api';
import { createStyles, radii, spacing } from '../../theme';
import type { ScreenProps } from '../../types/routes';

interface NotificationRowProps {
  notification: InboxNotification;
  onPress: () => void;
}

function NotificationRow({ notification, onPress }: NotificationRowProps): ReactNode {
  const styles = useStyles();
  const { title, body, category, isRead, createdAt } = notification;
  const { icon, tone } = NOTIFICATION_CATEGORIES[category];
  const time = useDates().formatTime(createdAt);
  return (
    <Touchable
      aria-label={`${isRead ? '' : 'Unread: '}${title}. ${body} ${time}`}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={icon} tone={isRead ? 'neutral' : tone} />
      <Stack flex={1} gap="xxs">
        <Row gap="sm" align="flex-start">
          <Text variant={isRead ? 'body' : 'rowTitle'} style={styles.title}>
            {title}
          </Text>
          <Row gap="xs">
            <Text variant="secondary">{time}</Text>
            {!isRead && <View style={styles.unreadDot} />}
          </Row>
        </Row>
        <Text variant="secondary">{body}</Text>
      </Stack>
    </Touchable>
  );
}

export default function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>): ReactNode {
  const { formatDay } = useDates();
  const isOnline = useIsOnline();
  const openSubject = useOpenSubject();
  const query = useBusinessList(['notifications'], (businessId, cursor) =>
    listNotifications({ path: { businessId }, query: { cursor } }),
  );
  const markRead = useBusinessMutation((businessId, notificationId: string) =>
    markNotificationRead({ path: { businessId, notificationId } }),
  );
  const markAllRead = useBusinessMutation((businessId) =>
    markAllNotificationsRead({ path: { businessId } }),
  );

  function openNotification({ id, isRead, subject }: InboxNotification): void {
    if (!isRead && isOnline) markRead.mutate(id);
    if (subject) openSubject(subject);
  }

  const mayHaveUnread = query.hasNextPage || query.data?.items.some(({ isRead }) => !isRead);
  return (
    <ListScreen
      title="Notifications"
      actions={
        <>
          {mayHaveUnread && (
            <IconButton
              icon="done-all"
              label="Mark all as read"
              disabled={!isOnline || markAllRead.isPending}
              onPress={() => markAllRead.mutate()}
            />
          )}
          <IconButton
            icon="tune"
            label="Email notifications"
            onPress={() => navigation.navigate('EmailPreferences')}
          />
        </>
      }
      query={query}
      items={query.data?.items}
      getSectionTitle={({ createdAt }) => formatDay(createdAt)}
      empty={{
        icon: 'notifications-none',
        title: 'Nothing new',
        message: 'When you get paid, or something needs your attention, you’ll see it here.',
      }}
      renderRow={(notification) => (
        <NotificationRow
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      )}
    />
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  unreadDot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.brand },
}));
