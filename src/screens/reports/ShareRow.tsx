import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, OptionalTouchable, ProgressBar, Row, Text } from '../../components/ui';
import { useMoneyFormatter } from '../../hooks';
import { sizes, spacing, type ColorName } from '../../theme';

interface ShareRowProps {
  label: string;
  amountMinor: number;
  totalMinor: number;
  currency: string;
  color?: ColorName;
  onPress?: () => void;
}

/** An amount with a bar for its share of `totalMinor`. */
export function ShareRow({
  label,
  amountMinor,
  totalMinor,
  currency,
  color,
  onPress,
}: ShareRowProps): ReactNode {
  const formatMoney = useMoneyFormatter();
  return (
    <OptionalTouchable onPress={onPress} style={styles.row}>
      <Row gap="xs">
        <Text color="textSubtle" numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        {onPress && <Icon name="chevron-right" size={18} color="textSubtle" />}
        <Text variant="strong" align="right" isTabular style={styles.amount}>
          {formatMoney(amountMinor, currency)}
        </Text>
      </Row>
      <ProgressBar label="Share of the total" value={amountMinor} max={totalMinor} color={color} />
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
  amount: { flexGrow: 1, flexShrink: 0 },
});
