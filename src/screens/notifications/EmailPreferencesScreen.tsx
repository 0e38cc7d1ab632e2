import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryScreen } from '../../components/common';
import { IconTile, ListCard, ListSkeleton, SwitchRow, Text } from '../../components/ui';
import { NOTIFICATION_CATEGORIES } from '../../constants/notificationCategories';
import { useAccount, useApiMutation, useIsOnline, useUserQuery } from '../../hooks';
import {
  getEmailPreferences,
  updateEmailPreference,
  type NotificationCategory,
} from '../../services/api';
import { getUserKey } from '../../services/query/queryKeys';

const PREFERENCES_KEY = ['emailPreferences'];
const CATEGORIES = Object.keys(NOTIFICATION_CATEGORIES) as NotificationCategory[];

function CategorySwitch({
  category,
  isEnabled,
}: {
  category: NotificationCategory;
  isEnabled: boolean;
}): ReactNode {
  const { label, description, icon, tone } = NOTIFICATION_CATEGORIES[category];
  const queryClient = useQueryClient();
  const queryKey = getUserKey(useAccount().user.id, PREFERENCES_KEY);
  const isOnline = useIsOnline();
  const save = useApiMutation((value: boolean) =>
    updateEmailPreference({ body: { category, isEnabled: value } }),
  );
  return (
    <SwitchRow
      label={label}
      description={description}
      leading={<IconTile icon={icon} tone={tone} size={36} />}
      value={isEnabled}
      disabled={category === 'security' || !isOnline || save.isPending}
      onChange={(value) =>
        save.mutate(value, (preferences) => queryClient.setQueryData(queryKey, preferences))
      }
    />
  );
}

export default function EmailPreferencesScreen(): ReactNode {
  const { email } = useAccount().user;
  const query = useUserQuery(PREFERENCES_KEY, () => getEmailPreferences());
  return (
    <QueryScreen
      title="Email notifications"
      query={query}
      skeleton={<ListSkeleton />}
      offlineMessage="Changes need a connection"
    >
      {({ mutedCategories }) => (
        <>
          <Text color="textSubtle">
            Choose what we send to <Text variant="strong">{email}</Text>. Notifications in the app
            stay on.
          </Text>
          <ListCard>
            {CATEGORIES.map((category) => (
              <CategorySwitch
                key={category}
                category={category}
                isEnabled={!mutedCategories.includes(category)}
              />
            ))}
          </ListCard>
        </>
      )}
    </QueryScreen>
  );
}
