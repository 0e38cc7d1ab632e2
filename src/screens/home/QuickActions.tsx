import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionSheet } from '../../components/common';
import { Card, Icon, IconTile, Row, Text } from '../../components/ui';
import { QUICK_ACTION_ENTRIES, REQUEST_PAYMENT_ENTRIES } from '../../constants/entries';
import { useOpenRoute, usePermissions } from '../../hooks';
import { createStyles, radii, sizes, spacing } from '../../theme';

export function QuickActions(): ReactNode {
  const styles = useStyles();
  const openRoute = useOpenRoute();
  const { filterPermitted } = usePermissions();
  const [isRequestSheetOpen, setIsRequestSheetOpen] = useState(false);
  const requestEntries = filterPermitted(REQUEST_PAYMENT_ENTRIES);
  const entries = filterPermitted(QUICK_ACTION_ENTRIES);

  if (requestEntries.length + entries.length === 0) return null;
  return (
    <Row align="stretch" style={styles.grid}>
      {requestEntries.length > 0 && (
        <Card
          onPress={() => setIsRequestSheetOpen(true)}
          style={[styles.tile, styles.featuredTile]}
        >
          <View style={styles.featuredIcon}>
            <Icon name="south-west" color="onInverse" />
          </View>
          <Text variant="strong" color="onAccent" maxFontSizeMultiplier={1.3} style={styles.label}>
            Request payment
          </Text>
        </Card>
      )}
      {entries.map(({ label, icon, tone, route }) => (
        <Card key={route} onPress={() => openRoute(route)} style={styles.tile}>
          <IconTile icon={icon} tone={tone} isRound />
          <Text variant="strong" maxFontSizeMultiplier={1.3} style={styles.label}>
            {label}
          </Text>
        </Card>
      ))}
      <ActionSheet
        title="Request payment"
        isOpen={isRequestSheetOpen}
        onClose={() => setIsRequestSheetOpen(false)}
        actions={requestEntries.map((entry) => ({
          ...entry,
          onPress: () => openRoute(entry.route),
        }))}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  featuredTile: { borderColor: colors.accent, backgroundColor: colors.accent },
  featuredIcon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.onAccent,
  },
  label: { flex: 1 },
}));
