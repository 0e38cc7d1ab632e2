import type { ReactNode } from 'react';
import { Screen } from '../../components/common';
import { Avatar, Button, IconTile, ListCard, ListRow, Section } from '../../components/ui';
import { SETTINGS_SECTIONS, type SettingsEntry } from '../../constants/settingsEntries';
import {
  useAccount,
  useDeviceServices,
  useOpenRoute,
  usePermissions,
  useSession,
} from '../../hooks';

function SettingsSection({
  title,
  entries,
}: {
  title: string;
  entries: SettingsEntry[];
}): ReactNode {
  const openRoute = useOpenRoute();
  const requirements = { business: useAccount().business, billing: useDeviceServices().billing };
  const visibleEntries = usePermissions()
    .filterPermitted(entries)
    .filter(({ requires }) => !requires || requirements[requires]);
  if (visibleEntries.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {visibleEntries.map(({ label, description, icon, tone, route }) => (
          <ListRow
            key={route}
            title={label}
            subtitle={description}
            leading={<IconTile icon={icon} tone={tone} size={36} />}
            onPress={() => openRoute(route)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export default function SettingsScreen(): ReactNode {
  const { user, business } = useAccount();
  const { confirmSignOut } = useSession();
  const openRoute = useOpenRoute();
  return (
    <Screen title="Settings">
      <ListCard>
        <ListRow
          title={user.displayName ?? 'Add your name'}
          subtitle={user.email}
          subtitleLineCount={1}
          leading={
            <Avatar name={user.displayName ?? business?.name ?? user.email} tone="inverse" />
          }
          onPress={() => openRoute('Profile')}
        />
      </ListCard>
      {SETTINGS_SECTIONS.map((section) => (
        <SettingsSection key={section.title} {...section} />
      ))}
      <Button variant="neutral" icon="logout" label="Sign out" onPress={confirmSignOut} />
    </Screen>
  );
}
