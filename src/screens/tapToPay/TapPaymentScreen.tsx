import type { ReactNode } from 'react';
import { NoDataState, Screen } from '../../components/common';
import { DetailSkeleton } from '../../components/ui';
import { useTapPayment } from '../../hooks/useTapToPay';
import { FixedColorScheme } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { CardPrompt } from './CardPrompt';
import { TapResult } from './TapResult';

export default function TapPaymentScreen({ route }: ScreenProps<'TapPayment'>): ReactNode {
  const query = useTapPayment(route.params.paymentId);
  const payment = query.data;
  if (!payment) {
    return (
      <Screen title="Tap to Pay">
        <NoDataState query={query} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }
  return payment.state === 'waiting' ? (
    <FixedColorScheme value="dark">
      <CardPrompt payment={payment} />
    </FixedColorScheme>
  ) : (
    <TapResult payment={payment} state={payment.state} />
  );
}
