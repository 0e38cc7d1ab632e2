import type { ReactNode } from 'react';
import { BusinessSwitcher } from '../../components/business/BusinessSwitcher';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { Avatar, Row, Stack, Text } from '../../components/ui';
import { useAccount, useBusiness, useDates } from '../../hooks';

/** @param time `HH:mm` */
function getGreeting(time: string): string {
  if (time < '12:00') return 'Good morning';
  return time < '17:00' ? 'Good afternoon' : 'Good evening';
}

export function HomeHeader({ unreadCount }: { unreadCount: number | undefined }): ReactNode {
  const { user } = useAccount();
  const business = useBusiness();
  const greeting = getGreeting(useDates().formatTime(new Date()));
  const firstName = user.displayName?.split(' ')[0];
  return (
    <Row>
      <Avatar name={user.displayName || business.name} tone="inverse" />
      <Stack flex={1} gap="none">
        <Text variant="secondary" numberOfLines={1}>
          {firstName ? `${greeting}, ${firstName}` : greeting}
        </Text>
        <BusinessSwitcher />
      </Stack>
      <NotificationBell unreadCount={unreadCount} />
    </Row>
  );
}
