import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

export function Logo({ size = 40 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={13} fill={colors.accent} />
      <Path d="M20 11v18a7 7 0 0 0 7 7h3M13 20h14" stroke={colors.onAccent} strokeWidth={5.5} strokeLinecap="round" fill="none" />
      <Circle cx={35} cy={20} r={3.2} fill={colors.onAccent} />
    </Svg>
  );
}
