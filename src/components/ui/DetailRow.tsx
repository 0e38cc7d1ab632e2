import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import type { IconName } from '../../types/icons';
import { Icon } from './Icon';
import { Text } from './Text';
import { OptionalTouchable } from './Touchable';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** Enlarges the value, for a total. */
  isEmphasized?: boolean;
  icon?: IconName;
  /** Shows the value as a link. */
  onPress?: () => void;
}

/** A label and its value, for a `Card` or a footer. */
export function DetailRow({
  label,
  value,
  valueColor,
  isEmphasized,
  icon,
  onPress,
}: DetailRowProps): ReactNode {
  return (
    <OptionalTouchable onPress={onPress} style={[styles.row, onPress && styles.pressable]}>
      <Text color="textSubtle" style={styles.label}>
        {label}
      </Text>
      <Text
        variant={isEmphasized ? 'figure' : 'strong'}
        color={valueColor ?? (onPress && !icon ? 'brand' : 'text')}
        align="right"
        isTabular={isEmphasized}
        style={value.includes(' ') ? styles.value : styles.unbreakableValue}
      >
        {value}
      </Text>
      {icon && <Icon name={icon} size={16} color="brand" />}
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // Extends the touch target to 44 points without changing the spacing of the rows.
  pressable: { paddingVertical: spacing.md, marginVertical: -spacing.md },
  label: { flexShrink: 1, maxWidth: '55%' },
  value: { flex: 1, minWidth: 0 },
  // The label wraps instead, so that an amount does not break between its digits.
  unbreakableValue: { flexShrink: 0, maxWidth: '70%', marginLeft: 'auto' },
});
