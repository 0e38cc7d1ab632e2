import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext, type ShowToast, type ToastKind } from '../../hooks/useToast';
import { createStyles, radii, spacing } from '../../theme';
import { Icon, Text } from '../ui';

const TOAST_KINDS = {
  success: { icon: 'check-circle', iconColor: 'accentOnInverse', durationMs: 3_000 },
  error: { icon: 'error', iconColor: 'onInverse', durationMs: 6_000 },
} as const;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, kind = 'success') => setToast({ message, kind }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View testID="toast" role="status" style={[styles.toast, { top: insets.top + spacing.sm }]}>
          <Icon name={TOAST_KINDS[toast.kind].icon} color={TOAST_KINDS[toast.kind].iconColor} />
          <Text variant="strong" color="onInverse" style={styles.message}>
            {toast.message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.inverse,
    boxShadow: `0 8px 24px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
