import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of the parent, and lets long text inside it wrap or truncate. */
  flex?: number;
}

/** Vertical layout with a gap from the spacing scale. */
export function Stack({
  gap = 'md',
  align,
  justify,
  flex,
  style,
  ...viewProps
}: StackProps): ReactNode {
  const layout = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View style={[layout, style]} {...viewProps} />;
}

/** Horizontal layout. Children are vertically centred unless `align` is set. */
export function Row({ align = 'center', style, ...stackProps }: StackProps): ReactNode {
  return <Stack align={align} style={[{ flexDirection: 'row' }, style]} {...stackProps} />;
}
