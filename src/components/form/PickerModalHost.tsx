import { useMemo, type ReactNode } from 'react';
// Paper's Babel plugin cannot rewrite MD3LightTheme or MD3DarkTheme; either would bundle all of Paper.
import { configureFonts, DefaultTheme, ThemeProvider } from 'react-native-paper';
import { enGB, registerTranslation } from 'react-native-paper-dates';
import { useIsLocked } from '../../hooks/useIsLocked';
import { fonts, useTheme } from '../../theme';

export const PICKER_LOCALE = 'en-GB';

registerTranslation(PICKER_LOCALE, enGB);

const pickerFonts = configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal' } });

/** Gives a modal of react-native-paper-dates the app's theme, and hides it while the app is locked. */
export function PickerModalHost({ children }: { children: ReactNode }): ReactNode {
  const { scheme, colors } = useTheme();
  const theme = useMemo(() => {
    return {
      ...DefaultTheme,
      dark: scheme === 'dark',
      fonts: pickerFonts,
      colors: {
        ...DefaultTheme.colors,
        primary: colors.brand,
        onPrimary: colors.onBrand,
        primaryContainer: colors.brandTint,
        onPrimaryContainer: colors.onBrandTint,
        secondaryContainer: colors.brandTint,
        onSecondaryContainer: colors.onBrandTint,
        tertiaryContainer: colors.brandTint,
        onTertiaryContainer: colors.onBrandTint,
        error: colors.danger,
        background: colors.card,
        onBackground: colors.text,
        surfaceDisabled: colors.field,
        onSurfaceDisabled: colors.inactive,
        surface: colors.card,
        onSurface: colors.text,
        surfaceVariant: colors.field,
        onSurfaceVariant: colors.textSubtle,
        outline: colors.inactive,
        outlineVariant: colors.outline,
        backdrop: colors.scrim,
        elevation: { ...DefaultTheme.colors.elevation, level3: colors.card },
      },
    };
  }, [scheme, colors]);
  const isLocked = useIsLocked();
  return !isLocked && <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
