import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/common';
import { Button, Money, Spinner, Stack, Text } from '../../components/ui';
import {
  useAppNavigation,
  useBusiness,
  useBusinessMutation,
  useConfirm,
  useCountdown,
  useIsOnline,
} from '../../hooks';
import { useCacheTapPayment } from '../../hooks/useTapToPay';
import { cancelTapPayment, type TapPayment } from '../../services/api';
import { spacing } from '../../theme';
import { formatCountdown } from '../../utils/dates';
import { ContactlessTarget } from './ContactlessTarget';

function Instruction({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Stack gap="xs" align="center" aria-live="polite">
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      <Text variant="secondary" align="center">
        {message}
      </Text>
    </Stack>
  );
}

/** Shown while the rail waits for a card. Every way out of it first cancels the read. */
export function CardPrompt({ payment }: { payment: TapPayment }): ReactNode {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const cachePayment = useCacheTapPayment();
  const businessName = useBusiness().name;
  const [deadline] = useState(() => Date.now() + payment.secondsLeft * 1000);
  const secondsLeft = useCountdown(deadline);
  const cancellation = useBusinessMutation((businessId) =>
    cancelTapPayment({ path: { businessId, paymentId: payment.id } }),
  );

  // The answer replaces this prompt with the result, which is an approval if the card came first.
  usePreventRemove(true, async ({ data }) => {
    const result = await cancellation.mutateAsync().catch(() => null);
    if (result && result.state !== 'waiting') return cachePayment(result);
    const isConfirmed = await confirm({
      title: 'We couldn’t cancel this payment',
      message: 'The card may have been charged. Check Transactions before you charge it again.',
      confirmLabel: 'Leave',
      cancelLabel: 'Keep waiting',
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  const isReading = isOnline && secondsLeft > 0;
  return (
    <Screen
      backIcon="close"
      offlineMessage="The result will show when you’re back online"
      actions={
        isReading && (
          <Text variant="secondary" isTabular style={styles.countdown}>
            {formatCountdown(secondsLeft)}
          </Text>
        )
      }
    >
      <Stack gap="none">
        <Text color="textSubtle" align="center">
          {payment.locationName ?? businessName}
        </Text>
        <Money
          amountMinor={payment.amountMinor}
          currency={payment.currency}
          variant="hero"
          align="center"
        />
      </Stack>
      <Stack flex={1} align="center" justify="space-evenly" gap="lg">
        {isReading ? <ContactlessTarget /> : <Spinner size="large" />}
        {isReading ? (
          <Instruction
            title={'Hold the card to the\nback of this phone'}
            message="Keep it there until you see the result"
          />
        ) : (
          <Instruction title="Checking the result…" message="Don’t charge the card again yet" />
        )}
      </Stack>
      <Button
        variant="neutral"
        label="Cancel"
        isLoading={cancellation.isPending}
        onPress={navigation.goBack}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ countdown: { paddingHorizontal: spacing.md } });
