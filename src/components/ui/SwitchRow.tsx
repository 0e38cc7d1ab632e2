import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so the label is part of the touch target. */
export function SwitchRow({
  label,
  description,
  leading,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {leading}
      <Stack flex={1} gap="xxs">
        <Text variant="rowTitle">{label}</Text>
        {description && <Text variant="secondary">{description}</Text>}
      </Stack>
      <View style={[styles.track, value && styles.checkedTrack, disabled && styles.disabled]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  track: { width: 48, padding: 3, borderRadius: radii.round, backgroundColor: colors.inactive },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.brand },
  disabled: { opacity: 0.4 },
  thumb: { width: 22, height: 22, borderRadius: radii.round, backgroundColor: colors.card },
}));
