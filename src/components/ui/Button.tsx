import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme, type ColorName } from '../../theme';
import type { IconName } from '../../types/icons';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'brand', foreground: 'onBrand' },
  secondary: { background: 'brandTint', foreground: 'onBrandTint' },
  accent: { background: 'accent', foreground: 'onAccent' },
  neutral: { background: 'muted', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onDanger' },
  dangerSecondary: { background: 'dangerTint', foreground: 'danger' },
} as const;

const DISABLED_COLORS = { background: 'muted', foreground: 'textSubtle' } as const;

/** A labelled action that a component renders as a button. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  disabled = false,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = disabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        size === 'small' && styles.small,
        { backgroundColor: colors[background] },
      ]}
    >
      {isLoading ? (
        <Spinner color={foreground} />
      ) : (
        icon && <Icon name={icon} size={20} color={foreground} />
      )}
      <Text
        variant={size === 'small' ? 'strong' : 'button'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface TextButtonProps extends Action {
  color?: ColorName;
  /** Replaces `label` for screen readers where it is ambiguous, as "Change" is. */
  accessibilityLabel?: string;
  disabled?: boolean;
  /** Marks the label as a link where it has the colour of the text around it. */
  hasArrow?: boolean;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'onBrandTint',
  accessibilityLabel = label,
  disabled,
  hasArrow,
}: TextButtonProps): ReactNode {
  const foreground = disabled ? 'textSubtle' : color;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={styles.textButton}
    >
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="strong" color={foreground} style={styles.label}>
        {label}
      </Text>
      {hasArrow && <Icon name="arrow-forward" size={16} color={foreground} />}
    </Touchable>
  );
}

/** Places buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row align="stretch" style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.rowItem}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  textButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
  row: { flexWrap: 'wrap' },
  rowItem: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
