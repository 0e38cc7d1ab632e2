import type { ReactNode } from 'react';
import { useOpenRoute } from '../../hooks';
import { IconButton } from '../ui';

export function NotificationBell({ unreadCount }: { unreadCount: number | undefined }): ReactNode {
  const openRoute = useOpenRoute();
  return (
    <IconButton
      variant="outlined"
      icon="notifications"
      label="Notifications"
      badgeCount={unreadCount}
      onPress={() => openRoute('Notifications')}
    />
  );
}
