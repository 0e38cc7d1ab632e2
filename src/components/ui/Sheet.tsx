import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConfirmDiscard } from '../../hooks/useConfirm';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { createStyles, radii, spacing } from '../../theme';
import { useSheetRegistration } from './SheetHost';
import { Text } from './Text';

const CLOSE_ANIMATION = { duration: 200 };

/** Lets a sheet's content report unsaved edits, which make dismissing the sheet ask first. */
export const SheetEditsContext = createContext<((hasEdits: boolean) => void) | null>(null);

const DismissalContext = createContext<(() => void) | null>(null);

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
function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  const requestDismissal = useRequiredContext(DismissalContext, 'DismissalContext');
  // animatedIndex runs from -1 (closed) to 0 (open).
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.value + 1 }), [animatedIndex]);
  return (
    <Animated.View style={[style, fadeStyle]}>
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={requestDismissal}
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

function SheetPanel({
  isOpen,
  onClose,
  title,
  titleAlign,
  isDismissible = true,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const sheetRef = useRef<BottomSheet>(null);
  const confirmDiscard = useConfirmDiscard();
  const [hasEdits, setHasEdits] = useState(false);
  useSheetRegistration(isOpen);

  async function requestDismissal(): Promise<void> {
    if (isDismissible && (!hasEdits || (await confirmDiscard()))) onClose();
  }

  const handleBackPress = useEffectEvent(() => {
    void requestDismissal();
    return true;
  });

  useEffect(() => {
    if (!isOpen) return sheetRef.current?.close(CLOSE_ANIMATION);
    // The newest listener runs first, so subscribing once per opening closes the top sheet.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <View
      aria-hidden={!isOpen}
      accessibilityViewIsModal={isOpen}
      onAccessibilityEscape={requestDismissal}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <DismissalContext value={requestDismissal}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + spacing.sm}
          enablePanDownToClose={isDismissible && !hasEdits}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={() => isOpen && onClose()}
        >
          {/* The padding grows the sheet by the keyboard's height. The margin ends the viewport at
            the keyboard, so that the platform scrolls the focused field clear of it. */}
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            style={{ marginBottom: keyboardHeight }}
          >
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
              <SheetEditsContext value={setHasEdits}>{children}</SheetEditsContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </DismissalContext>
    </View>
  );
}

/**
 * A bottom sheet sized to its content. `children` are mounted only while it is open, in a portal
 * above the stack: they get the app's providers, but not `useRoute` or a context of the screen.
 *
 * It does not use BottomSheetModal, which stays on screen if it is dismissed while it opens.
 */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen } = props;
  // The portal host renders all sheets as one list, so their keys must differ.
  const sheetId = useId();
  const wasRecentlyOpen = useDebouncedValue(isOpen, CLOSE_ANIMATION.duration);
  // Each opening gets a new panel, even while the previous one is closing.
  const [opening, setOpening] = useState({ isOpen, count: 0 });
  if (opening.isOpen !== isOpen) setOpening({ isOpen, count: opening.count + (isOpen ? 1 : 0) });

  const isMounted = isOpen || wasRecentlyOpen;
  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  return (
    isMounted && (
      <Portal>
        <SheetPanel key={`${sheetId}:${opening.count}`} {...props} />
      </Portal>
    )
  );
}

const useStyles = createStyles((colors) => ({
  closing: { pointerEvents: 'none' },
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
