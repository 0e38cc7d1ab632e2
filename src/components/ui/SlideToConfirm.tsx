import { memo, useCallback, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import SwipeButton from 'rn-swipe-button';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles, radii, spacing, typography, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const THUMB_SIZE = 52;

interface SlideToConfirmProps {
  /** For example `Slide to send ₦252,500.00`. */
  label: string;
  onConfirm: () => void;
  /** Replaces `label` and disables the slider while the app is offline. */
  offlineLabel?: string;
  /** Replaces `label` and disables the slider. */
  disabledReason?: string | null;
  isLoading?: boolean;
}

// Each render of SwipeButton creates a PanResponder, which resets the distance of a drag in
// progress. Its screen renders every second while a quote counts down.
const Slider = memo(function Slider({
  label,
  onConfirm,
}: Pick<SlideToConfirmProps, 'label' | 'onConfirm'>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  // SwipeButton leaves its thumb at the end after a full-width swipe; a new key returns it.
  const [swipeCount, setSwipeCount] = useState(0);
  return (
    <SwipeButton
      key={swipeCount}
      title={label}
      titleMaxLines={2}
      titleMaxFontScale={1.3}
      titleStyles={styles.title}
      height={THUMB_SIZE}
      containerStyles={styles.rail}
      railBackgroundColor={colors.brandTint}
      railBorderColor={colors.brandTint}
      railFillBackgroundColor={colors.brandMuted}
      railFillBorderColor={colors.brandMuted}
      thumbIconBackgroundColor={colors.brand}
      thumbIconBorderColor={colors.brand}
      thumbIconComponent={() => <Icon name="arrow-forward" color="onBrand" />}
      onSwipeSuccess={() => {
        setSwipeCount(swipeCount + 1);
        onConfirm();
      }}
    />
  );
});

/** With a screen reader on, SwipeButton confirms on the standard activate action (a double tap). */
export function SlideToConfirm({
  label,
  onConfirm,
  offlineLabel = 'Reconnect to send',
  disabledReason,
  isLoading = false,
}: SlideToConfirmProps): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const onConfirmRef = useRef(onConfirm);
  useLayoutEffect(() => {
    onConfirmRef.current = onConfirm;
  });
  const confirmLatest = useCallback(() => onConfirmRef.current(), []);

  if (!isOnline || disabledReason || isLoading) {
    const reason = isOnline ? (disabledReason ?? label) : offlineLabel;
    return (
      <View
        accessible
        role="button"
        aria-disabled
        aria-busy={isLoading}
        aria-label={reason}
        style={styles.disabledRail}
      >
        <View style={styles.disabledThumb}>
          {isLoading ? (
            <Spinner color="card" />
          ) : (
            <Icon name={isOnline ? 'arrow-forward' : 'cloud-off'} color="card" />
          )}
        </View>
        <Text variant="rowTitle" color="textSubtle" align="center" style={styles.disabledLabel}>
          {reason}
        </Text>
      </View>
    );
  }
  return <Slider label={label} onConfirm={confirmLatest} />;
}

const useStyles = createStyles((colors) => ({
  rail: { margin: 0 },
  title: {
    ...typography.rowTitle,
    color: colors.onBrandTint,
    paddingLeft: THUMB_SIZE,
    paddingRight: spacing.md,
    textAlign: 'center',
  },
  disabledRail: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.muted,
  },
  disabledThumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.inactive,
  },
  disabledLabel: { flex: 1, paddingHorizontal: spacing.md },
}));
