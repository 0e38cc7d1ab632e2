import type { ReactNode } from 'react';
import {
  useAppNavigation,
  useConfirm,
  useIsOnline,
  useMoneyFormatter,
  usePermissions,
  useToast,
} from '../../hooks';
import { useKeepPayment } from '../../hooks/useRefunds';
import type { Transaction } from '../../services/api';
import { Button, ButtonRow, Card, Icon, Row, Stack, Text } from '../ui';

/** Asks what to do with a payment that has `requiresRefund`. */
export function RefundOrKeepCard({ payment }: { payment: Transaction }): ReactNode {
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const canDecide = usePermissions().hasPermission('refund.create');
  const keep = useKeepPayment();

  async function confirmKeep(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Keep ${formatMoney(payment.amountMinor - payment.refundedMinor, payment.currency)}?`,
      message: 'It will settle with your other payments. You can still refund it later.',
      confirmLabel: 'Keep it',
    });
    if (isConfirmed) keep.mutate(payment.id, () => showToast('Payment kept'));
  }

  return (
    <Card>
      <Stack>
        <Row align="flex-start">
          <Icon name="pause-circle" color="warning" />
          <Stack flex={1} gap="xxs">
            <Text variant="rowTitle" role="heading">
              Refund or keep this payment
            </Text>
            <Text variant="secondary">
              It arrived late or in a different amount, so it won’t settle until{' '}
              {canDecide ? 'you decide' : 'someone who can make refunds decides'}.
            </Text>
          </Stack>
        </Row>
        {canDecide && (
          <ButtonRow>
            <Button
              variant="secondary"
              size="small"
              label="Keep"
              disabled={!isOnline}
              isLoading={keep.isPending}
              onPress={confirmKeep}
            />
            <Button
              size="small"
              label="Refund"
              disabled={!isOnline}
              onPress={() => navigation.navigate('Refund', { transactionId: payment.id })}
            />
          </ButtonRow>
        )}
      </Stack>
    </Card>
  );
}
