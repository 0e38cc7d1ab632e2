import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type ColorName, type TextVariant } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSubtle` for the `secondary` and `label` variants, otherwise to `text`. */
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Uses equal-width digits, for amounts in columns and for countdowns. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color,
  align,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'label' ? 'textSubtle' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
