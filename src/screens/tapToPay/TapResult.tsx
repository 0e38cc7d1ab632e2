import type { ReactNode } from 'react';
import { Receipt, ReferenceRow, Screen } from '../../components/common';
import { Banner, Button, ButtonRow, Card, DetailRow } from '../../components/ui';
import { useAppNavigation, useBusiness, useDates, useShareReceipt } from '../../hooks';
import type { TapPayment } from '../../services/api';

const RESULTS = {
  approved: { title: 'Approved', icon: 'check', tone: 'brand' },
  declined: { title: 'Declined', icon: 'close', tone: 'danger' },
  cancelled: { title: 'Cancelled', icon: 'block', tone: 'neutral' },
  timed_out: { title: 'Timed out', icon: 'timer-off', tone: 'warning' },
} as const;

interface TapResultProps {
  payment: TapPayment;
  state: keyof typeof RESULTS;
}

export function TapResult({ payment, state }: TapResultProps): ReactNode {
  const { amountMinor, currency, reference, locationName, failureCode, failureReason } = payment;
  const navigation = useAppNavigation();
  const businessName = useBusiness().name;
  const { formatDateAndTime } = useDates();
  const receipt = useShareReceipt(`receipt-${reference}.png`);
  const isApproved = state === 'approved';
  const hasReadCard = isApproved || state === 'declined';

  const footer = (
    <ButtonRow>
      {hasReadCard ? (
        <Button
          variant="secondary"
          label="Share receipt"
          isLoading={receipt.isPending}
          onPress={receipt.share}
        />
      ) : (
        <Button variant="secondary" label="Done" onPress={navigation.goBack} />
      )}
      <Button
        label={isApproved ? 'New payment' : 'Try again'}
        onPress={() => navigation.replace('TapToPay', isApproved ? undefined : { amountMinor })}
      />
    </ButtonRow>
  );

  return (
    <Screen title="Tap to Pay" backIcon="close" footer={footer}>
      <Receipt
        ref={receipt.ref}
        {...RESULTS[state]}
        amount={{ amountMinor, currency }}
        subtitle={isApproved ? `Paid to ${businessName}` : 'No money was taken'}
      >
        {failureReason && (
          <Banner
            icon="info"
            tone={RESULTS[state].tone}
            title={failureReason}
            message={
              state === 'declined' ? 'Ask for another card, or another way to pay.' : undefined
            }
          />
        )}
        <Card>
          {state === 'declined' && failureCode && (
            <DetailRow label="Reason code" value={failureCode} valueColor="danger" />
          )}
          {hasReadCard && <DetailRow label="Card" value={payment.counterpartyName} />}
          {locationName && <DetailRow label="Location" value={locationName} />}
          <DetailRow label="Date" value={formatDateAndTime(payment.occurredAt)} />
          <ReferenceRow reference={reference} />
        </Card>
      </Receipt>
    </Screen>
  );
}
