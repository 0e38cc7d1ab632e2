import { useMemo, type ReactNode } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme, ThemeProvider } from 'react-native-paper';
import { enGB, registerTranslation } from 'react-native-paper-dates';
import { fonts, useTheme } from '../../theme';

export const PICKER_LOCALE = 'en-GB';

registerTranslation(PICKER_LOCALE, enGB);

const pickerFonts = configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal' } });

/** Maps the app's theme onto the Material theme that react-native-paper-dates reads. */
export function PickerTheme({ children }: { children: ReactNode }): ReactNode {
  const { scheme, colors } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
    return {
      ...baseTheme,
      fonts: pickerFonts,
      colors: {
        ...baseTheme.colors,
        primary: colors.brand,
        onPrimary: colors.onBrand,
        primaryContainer: colors.brandTint,
        onPrimaryContainer: colors.onBrandTint,
        secondaryContainer: colors.brandTint,
        onSecondaryContainer: colors.onBrandTint,
        background: colors.card,
        surface: colors.card,
        onSurface: colors.text,
        surfaceVariant: colors.field,
        onSurfaceVariant: colors.textSubtle,
        outline: colors.inactive,
        outlineVariant: colors.outline,
        backdrop: colors.scrim,
        elevation: { ...baseTheme.colors.elevation, level3: colors.card },
      },
    };
  }, [scheme, colors]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
