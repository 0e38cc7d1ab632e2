import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { QueryScreen } from '../../components/common';
import { Button, ButtonRow } from '../../components/ui';
import { useBusinessMutation, useConfirm, useIsOnline, useRefreshQueries } from '../../hooks';
import { useQuickCharge } from '../../hooks/usePaymentLinks';
import { cancelQuickCharge, type QuickCharge } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { QuickChargeContent } from './QuickChargeContent';
import { useShareUrl } from './useShareUrl';

export default function QuickChargeDetailScreen({
  route,
  navigation,
}: ScreenProps<'QuickChargeDetail'>): ReactNode {
  const { chargeId } = route.params;
  const query = useQuickCharge(chargeId);
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const shareUrl = useShareUrl();
  const refreshQueries = useRefreshQueries();
  const cancellation = useBusinessMutation((businessId) =>
    cancelQuickCharge({ path: { businessId, chargeId } }),
  );

  const isPaid = query.data?.status === 'paid';
  const handlePayment = useEffectEvent(() => {
    AccessibilityInfo.announceForAccessibility('Paid');
    void refreshQueries();
  });
  useEffect(() => {
    if (isPaid) handlePayment();
  }, [isPaid]);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Cancel this charge?',
      message: 'Its code stops working. If money still arrives, you can refund it or keep it.',
      confirmLabel: 'Cancel charge',
      cancelLabel: 'Keep waiting',
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate();
  }

  function renderFooter(charge: QuickCharge): ReactNode {
    if (charge.status !== 'open') {
      return (
        <ButtonRow>
          <Button
            variant="secondary"
            label="New charge"
            onPress={() => navigation.replace('QuickCharge')}
          />
          <Button label="Done" onPress={navigation.goBack} />
        </ButtonRow>
      );
    }
    return (
      <ButtonRow>
        <Button
          variant="neutral"
          label="Cancel"
          disabled={!isOnline}
          isLoading={cancellation.isPending}
          onPress={confirmCancellation}
        />
        <Button
          variant="secondary"
          label="Share"
          icon="ios-share"
          onPress={() => shareUrl({ ...charge, purpose: charge.description })}
        />
      </ButtonRow>
    );
  }

  return (
    <QueryScreen
      title="Quick charge"
      backIcon="close"
      query={query}
      offlineMessage={
        query.data?.status === 'open'
          ? 'The code still works. Reconnect to see the payment'
          : undefined
      }
      renderFooter={renderFooter}
    >
      {(charge) => <QuickChargeContent charge={charge} />}
    </QueryScreen>
  );
}
