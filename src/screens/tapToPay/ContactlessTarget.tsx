import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '../../components/ui';
import { createStyles, radii } from '../../theme';

const MAX_DIAMETER = 256;

const PULSE = {
  animationName: { to: { transform: [{ scale: 0.88 }] } },
  animationDuration: '1s',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

export function ContactlessTarget(): ReactNode {
  const styles = useStyles();
  const pulse = useReducedMotion() ? undefined : PULSE;
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height * 0.28);
  const getSize = (ratio: number): ViewStyle => ({
    width: diameter * ratio,
    height: diameter * ratio,
  });
  return (
    <View aria-hidden style={[styles.target, getSize(1)]}>
      <Animated.View style={[styles.circle, styles.outerRing, getSize(1), pulse]} />
      <Animated.View style={[styles.circle, styles.innerRing, getSize(0.76), pulse]} />
      <View style={[styles.target, styles.circle, getSize(0.52)]}>
        <Icon name="contactless" size={diameter * 0.3} color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  circle: { position: 'absolute', borderRadius: radii.round, backgroundColor: colors.accent },
  outerRing: { opacity: 0.08 },
  innerRing: { opacity: 0.2 },
}));
