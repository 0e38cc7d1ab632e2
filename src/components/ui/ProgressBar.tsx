import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radii, useTheme, type ColorName } from '../../theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
  color?: ColorName;
}

export function ProgressBar({ label, value, max, color = 'brand' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = max > 0 ? Math.round(Math.min(1, Math.max(0, value / max)) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 8, borderRadius: radii.round, backgroundColor: colors.muted },
  fill: { height: '100%', borderRadius: radii.round },
}));
