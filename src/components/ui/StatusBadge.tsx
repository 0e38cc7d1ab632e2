import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, useTheme, type Tone } from '../../theme';
import { Text } from './Text';

export interface Status {
  label: string;
  tone: Tone;
}

export function StatusBadge({ label, tone }: Status): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />
      <Text variant="label" color={foreground} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.round,
  },
  dot: { width: 6, height: 6, borderRadius: radii.round },
  label: { letterSpacing: 0.3 },
});
