import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radii, sizes, spacing, type ColorName } from '../../theme';
import type { IconName } from '../../types/icons';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `floating` is the round add button of a list. */
  variant?: 'plain' | 'outlined' | 'filled' | 'floating';
  color?: ColorName;
  badgeCount?: number;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  badgeCount = 0,
  isLoading = false,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const defaultColor = variant === 'filled' || variant === 'floating' ? 'onBrand' : 'text';
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.base, styles[variant], disabled && styles.disabled]}
    >
      {isLoading ? <Spinner /> : <Icon name={icon} size={24} color={color ?? defaultColor} />}
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" color="onDanger" maxFontSizeMultiplier={1.2}>
            {badgeCount > 9 ? '9+' : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  base: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  outlined: {
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  filled: {
    width: sizes.field,
    height: sizes.field,
    borderRadius: radii.button,
    backgroundColor: colors.brand,
  },
  floating: {
    width: sizes.roundButton,
    height: sizes.roundButton,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
    boxShadow: `0 6px 16px ${colors.shadow}, 0 2px 4px ${colors.shadow}`,
  },
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
}));
