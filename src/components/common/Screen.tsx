import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

export interface ScreenProps extends ScreenFrameProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A scrolling screen. Its children are spaced evenly and stay clear of the keyboard. */
export function Screen({ onRefresh, children, ...frameProps }: ScreenProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame {...frameProps}>
      {({ paddingBottom, footerHeight }) => (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
