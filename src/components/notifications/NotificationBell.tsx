import type { ReactNode } from 'react';
import { useBusinessQuery, useOpenRoute } from '../../hooks';
import { countUnreadNotifications } from '../../services/api';
import { IconButton } from '../ui';

const POLL_INTERVAL_MS = 15_000;

export function NotificationBell(): ReactNode {
  const openRoute = useOpenRoute();
  const { data } = useBusinessQuery(
    ['unreadNotificationCount'],
    (businessId) => countUnreadNotifications({ path: { businessId } }),
    { refetchInterval: POLL_INTERVAL_MS },
  );
  return (
    <IconButton
      variant="outlined"
      icon="notifications"
      label="Notifications"
      badgeCount={data?.unreadCount}
      onPress={() => openRoute('Notifications')}
    />
  );
}
