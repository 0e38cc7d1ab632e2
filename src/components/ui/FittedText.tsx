import { useState, type ReactNode } from 'react';
import { PixelRatio, View, type LayoutChangeEvent } from 'react-native';
import { typography, type TextVariant } from '../../theme';
import { Text, type TextProps } from './Text';

/** Upper bound of the mean advance of a formatted amount's characters in Inter ExtraBold, in em. */
const CHARACTER_WIDTH_EM = 0.64;
const SUFFIX_SCALE = 0.56;

interface FittedFontSize {
  fontSize: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Returns the size at which `characterCount` characters fit the view that receives `onLayout`. */
export function useFittedFontSize(variant: TextVariant, characterCount: number): FittedFontSize {
  const [width, setWidth] = useState(Infinity);
  const preferredSize = typography[variant].fontSize * PixelRatio.getFontScale();
  return {
    fontSize: Math.min(preferredSize, width / (characterCount * CHARACTER_WIDTH_EM)),
    // A hidden screen reports a width of 0.
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity),
  };
}

interface FittedTextProps extends Pick<TextProps, 'color' | 'align'> {
  text: string;
  /** Drawn smaller and subtler, as the decimals of a large amount are. */
  suffix?: string;
  variant: TextVariant;
}

/** One line that shrinks to the parent's width. Inside a `Row`, wrap it in `<Stack flex={1}>`. */
export function FittedText({
  text,
  suffix = '',
  variant,
  color,
  align,
}: FittedTextProps): ReactNode {
  const { fontSize, onLayout } = useFittedFontSize(
    variant,
    text.length + suffix.length * SUFFIX_SCALE,
  );
  const lineHeight = Math.ceil(fontSize * 1.25);
  return (
    <View onLayout={onLayout} style={{ alignSelf: 'stretch' }}>
      <Text
        variant={variant}
        color={color}
        align={align}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize, lineHeight }}
      >
        {text}
        {suffix && (
          <Text
            variant={variant}
            color={color ?? 'textSubtle'}
            allowFontScaling={false}
            style={{ fontSize: fontSize * SUFFIX_SCALE, lineHeight, letterSpacing: 0 }}
          >
            {suffix}
          </Text>
        )}
      </Text>
    </View>
  );
}
