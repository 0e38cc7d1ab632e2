import { MaterialIcons } from '@react-native-vector-icons/material-icons/static';
import type { ReactNode } from 'react';
import { useTheme, type ColorName } from '../../theme';
import type { IconName } from '../../types/icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <MaterialIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
