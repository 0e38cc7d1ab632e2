import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme, type ColorName } from '../../theme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'brand', size = 'small' }: SpinnerProps): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" color={colors[color]} size={size} />;
}
