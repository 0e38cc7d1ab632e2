import { useIsFocused, useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isBottomBarRoute } from '../../constants/entries';
import { useAppNavigation, useDates, useIsOnline } from '../../hooks';
import { createStyles, sizes, spacing, useTheme } from '../../theme';
import { Banner, IconButton, Row, Text, type Action } from '../ui';
import { BottomBar } from './BottomBar';

export interface ScreenFrameProps {
  title?: string;
  /** `IconButton`s at the end of the title bar. */
  actions?: ReactNode;
  /** Replaces the title bar. Pass null for none. */
  header?: ReactNode;
  backIcon?: 'chevron-left' | 'close';
  /** Replaces the default, which pops the screen. */
  onBack?: () => void;
  /** Pinned above the bottom edge, or above the keyboard. */
  footer?: ReactNode;
  /** The round add button. */
  addAction?: Action;
  background?: 'canvas' | 'card';
  /** The second line of the offline banner, for example `Transfers need a connection`. */
  offlineMessage?: string;
  /** When the data on screen was fetched, in epoch milliseconds, for the offline banner. */
  updatedAt?: number;
}

/** Space that the scrolling content must leave. */
interface ContentInsets {
  paddingBottom: number;
  footerHeight: number;
}

function TitleBar({
  title,
  actions,
  backIcon = 'chevron-left',
  onBack,
  hasBackButton,
}: ScreenFrameProps & { hasBackButton: boolean }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Row gap="none" style={[styles.titleBar, !hasBackButton && styles.titleBarWithoutBack]}>
      {hasBackButton && (
        <IconButton
          icon={backIcon === 'close' ? 'close' : 'arrow-back-ios-new'}
          label={backIcon === 'close' ? 'Close' : 'Back'}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <View style={styles.fill}>
        {title && (
          <Text
            variant="title"
            color="heading"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
      </View>
      {actions}
    </Row>
  );
}

function OfflineBanner({ offlineMessage, updatedAt }: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const { formatLastUpdate } = useDates();
  const lastUpdated = updatedAt ? formatLastUpdate(updatedAt) : undefined;
  const message =
    [offlineMessage, lastUpdated].filter(Boolean).join('\n') || 'Check your connection';
  return (
    <View style={styles.offlineBanner}>
      <Banner tone="inverse" icon="cloud-off" title="You’re offline" message={message} />
    </View>
  );
}

/** Everything around a screen's scrolling content. `Screen` and `ListScreen` build on it. */
export function ScreenFrame(
  props: ScreenFrameProps & { children: (insets: ContentInsets) => ReactNode },
): ReactNode {
  const { header, footer, addAction, background = 'canvas', onBack, children } = props;
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const route = useRoute();
  const isFirstRoute = useAppNavigation().getState().routes[0]?.key === route.key;
  const hasBottomBar = isBottomBarRoute(route);
  const [footerHeight, setFooterHeight] = useState(0);

  const bottomInset = hasBottomBar || footer ? 0 : insets.bottom;
  const addButtonSpace = addAction ? sizes.roundButton + spacing.sm : 0;
  return (
    <View style={[styles.fill, { paddingTop: insets.top, backgroundColor: colors[background] }]}>
      {isFocused && <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />}
      {header === undefined ? (
        <TitleBar {...props} hasBackButton={Boolean(onBack) || (!hasBottomBar && !isFirstRoute)} />
      ) : (
        header && <View style={styles.customHeader}>{header}</View>
      )}
      {!isOnline && <OfflineBanner {...props} />}
      <View style={styles.fill}>
        {children({
          paddingBottom: spacing.xl + bottomInset + addButtonSpace,
          footerHeight: footer ? footerHeight - insets.bottom : 0,
        })}
        {addAction && (
          <View style={[styles.addButton, { bottom: spacing.lg + bottomInset }]}>
            <IconButton variant="floating" icon="add" {...addAction} />
          </View>
        )}
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
      {hasBottomBar && <BottomBar />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  titleBar: { minHeight: 56, paddingHorizontal: spacing.xs },
  titleBarWithoutBack: { paddingLeft: spacing.lg },
  customHeader: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  offlineBanner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  addButton: { position: 'absolute', right: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
