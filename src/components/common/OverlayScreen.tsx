import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, sizes, spacing, useTheme } from '../../theme';
import { Stack, Text } from '../ui';

interface OverlayScreenProps {
  illustration: ReactNode;
  title?: string;
  message?: string;
  /** Fields and buttons, at the bottom. */
  children?: ReactNode;
}

/** An opaque page that fills its parent. Unlike `Screen`, it works outside the navigator. */
export function OverlayScreen({
  illustration,
  title,
  message,
  children,
}: OverlayScreenProps): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.screen, { paddingTop: insets.top }]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <KeyboardAwareScrollView
        bottomOffset={sizes.button + spacing.xxl * 2}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <Stack align="center" justify="center" gap="xl" style={styles.body}>
          {illustration}
          {title && (
            <Stack gap="sm">
              <Text variant="headline" role="heading" align="center">
                {title}
              </Text>
              <Text color="textSubtle" align="center">
                {message}
              </Text>
            </Stack>
          )}
        </Stack>
        <Stack gap="sm">{children}</Stack>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { backgroundColor: colors.card },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  body: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xl },
}));
