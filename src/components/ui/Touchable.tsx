import type { ReactNode } from 'react';
import {
  Pressable,
  View,
  type PressableProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role and a visible pressed state. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
      {...pressableProps}
    />
  );
}

/** A `Touchable` if it has `onPress`, otherwise a plain view. */
export function OptionalTouchable({
  onPress,
  ...viewProps
}: ViewProps & Pick<TouchableProps, 'onPress'>): ReactNode {
  return onPress ? <Touchable onPress={onPress} {...viewProps} /> : <View {...viewProps} />;
}
