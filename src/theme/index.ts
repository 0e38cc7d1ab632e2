export { tones, type ColorName, type Colors, type Tone } from './colors';
export { radii, sizes, spacing } from './metrics';
export { fonts, typography, type TextVariant } from './typography';
export { createStyles, FixedColorScheme, useTheme } from './useTheme';
