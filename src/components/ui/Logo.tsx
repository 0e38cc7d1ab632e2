import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

export function Logo({ size = 40 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={28} fill={colors.accent} />
      <Path
        d="M41.5 23v37a15 15 0 0 0 15 15h6M27.5 41.5h28"
        stroke={colors.onAccent}
        strokeWidth={11.5}
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx={72} cy={41.5} r={6.75} fill={colors.onAccent} />
    </Svg>
  );
}
