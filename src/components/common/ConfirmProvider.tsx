import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { ConfirmContext, type Confirm, type ConfirmOptions } from '../../hooks/useConfirm';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useAppSelector } from '../../store';
import { createStyles, radii, spacing } from '../../theme';
import { Button, ButtonRow, Stack, Text } from '../ui';

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centred}>
        <View style={styles.dialog}>
          <Stack gap="sm">
            <Text variant="title" role="heading">
              {title}
            </Text>
            {message && <Text color="textSubtle">{message}</Text>}
          </Stack>
          <ButtonRow>
            <Button variant="neutral" label={cancelLabel} onPress={() => onAnswer(false)} />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
          </ButtonRow>
        </View>
      </ScrollView>
    </Modal>
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialogProps, setDialogProps] = useState<ConfirmDialogProps | null>(null);
  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) =>
        setDialogProps({
          ...options,
          onAnswer(isConfirmed) {
            setDialogProps(null);
            resolve(isConfirmed);
          },
        }),
      ),
    [],
  );

  // A dialog must not outlive the lock or the session: it can name a person or an amount.
  const isLocked = useIsLocked();
  const userId = useAppSelector((state) => state.session.credentials?.userId);
  const cancelDialog = useEffectEvent(() => dialogProps?.onAnswer(false));
  useEffect(() => cancelDialog(), [isLocked, userId]);

  return (
    <ConfirmContext value={confirm}>
      {children}
      {dialogProps && <ConfirmDialog {...dialogProps} />}
    </ConfirmContext>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centred: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  dialog: {
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
}));
