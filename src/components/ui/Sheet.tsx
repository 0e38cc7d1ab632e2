import {
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radii, spacing } from '../../theme';
import { Text } from './Text';

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  titleAlign?: 'left' | 'center';
  /** Set to false while a request that the sheet started is in flight. */
  isDismissible?: boolean;
  children: ReactNode;
}

/** Unlike the library's backdrop, it is a real button, which a screen reader can activate. */
function SheetBackdrop({
  animatedIndex,
  style,
  isDismissible,
}: BottomSheetBackdropProps & { isDismissible: boolean }): ReactNode {
  const styles = useStyles();
  const { close } = useBottomSheet();
  // animatedIndex runs from -1 (closed) to 0 (open).
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.value + 1 }), [animatedIndex]);
  return (
    <Animated.View style={[style, fadeStyle]}>
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={() => isDismissible && close()}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

/**
 * A bottom sheet sized to its content. `children` are mounted only while it is open, in a portal
 * above the stack: they get the app's providers, but not `useRoute` or a context of the screen.
 */
export function Sheet({
  isOpen,
  onClose,
  title,
  titleAlign,
  isDismissible = true,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) =>
    isOpen && keyboard.isVisible ? keyboard.height : 0,
  );
  const modalRef = useRef<BottomSheetModal>(null);
  // BottomSheetModal ignores the next present() after a dismiss() of a sheet that is not presented.
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  const handleBackPress = useEffectEvent(() => {
    if (isDismissible) onClose();
    return true;
  });

  // The newest listener runs first, so subscribing once per opening closes the top sheet.
  useEffect(() => {
    if (!isOpen) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isOpen]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <SheetBackdrop {...backdropProps} isDismissible={isDismissible} />
    ),
    [isDismissible],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      enablePanDownToClose={isDismissible}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, keyboardHeight) + spacing.lg },
          ]}
        >
          <Text variant="title" role="heading" align={titleAlign}>
            {title}
          </Text>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
