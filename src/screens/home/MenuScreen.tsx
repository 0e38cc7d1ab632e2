import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/common';
import { Avatar, Card, IconButton, IconTile, Row, Section, Stack, Text } from '../../components/ui';
import { MENU_SECTIONS, type Entry } from '../../constants/entries';
import { useAccount, useBusiness, useOpenRoute, usePermissions } from '../../hooks';
import { spacing } from '../../theme';

function MenuHeader(): ReactNode {
  const { user } = useAccount();
  const business = useBusiness();
  const openRoute = useOpenRoute();
  return (
    <Row>
      <Avatar name={user.displayName || business.name} tone="inverse" />
      <Stack flex={1} gap="none">
        <Text variant="label" numberOfLines={1}>
          {business.roleName}
        </Text>
        <Text variant="section" color="heading" role="heading" numberOfLines={1}>
          {user.displayName || user.email}
        </Text>
      </Stack>
      <IconButton
        variant="outlined"
        icon="settings"
        label="Settings"
        onPress={() => openRoute('Settings')}
      />
    </Row>
  );
}

function MenuTile({ label, icon, tone, route }: Entry): ReactNode {
  const openRoute = useOpenRoute();
  return (
    <View style={styles.cell}>
      <Card onPress={() => openRoute(route)} style={styles.tile}>
        <IconTile icon={icon} tone={tone} />
        <Text variant="caption" color="heading" align="center" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Card>
    </View>
  );
}

export default function MenuScreen(): ReactNode {
  const { filterPermitted } = usePermissions();
  return (
    <Screen header={<MenuHeader />}>
      {MENU_SECTIONS.map(({ title, entries }) => ({ title, entries: filterPermitted(entries) }))
        .filter(({ entries }) => entries.length > 0)
        .map(({ title, entries }) => (
          <Section key={title} title={title}>
            <View style={styles.grid}>
              {entries.map((entry) => (
                <MenuTile key={entry.route} {...entry} />
              ))}
            </View>
          </Section>
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
