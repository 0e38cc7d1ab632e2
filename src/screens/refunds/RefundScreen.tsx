import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  EmptyState,
  FormScreen,
  QueryGate,
  Screen,
  useRefetchOnFocus,
} from '../../components/common';
import { LargeAmountField } from '../../components/form';
import { CounterpartyCard, Row, SlideToConfirm, TextButton } from '../../components/ui';
import { useAppNavigation, useDebouncedValue, useFormSubmit, useMoneyFormatter } from '../../hooks';
import { useCreateRefund, useRefundPreview } from '../../hooks/useRefunds';
import type { RefundPreview } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { RefundBreakdown } from './RefundBreakdown';

const TITLE = 'Refund';
const OFFLINE_MESSAGE = 'Refunds need a connection';

function RefundForm({ payment, refundableMinor }: RefundPreview): ReactNode {
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const refund = useCreateRefund();
  const form = useForm({ defaultValues: { amountMinor: refundableMinor }, mode: 'onChange' });
  const amountMinor = useWatch({ control: form.control, name: 'amountMinor' });
  const isPartial = amountMinor > 0 && amountMinor < refundableMinor;
  const isValidAmount = isPartial || amountMinor === refundableMinor;
  const preview = useRefundPreview(
    payment.id,
    useDebouncedValue(isPartial ? amountMinor : undefined),
  );
  useRefetchOnFocus(preview, true);
  const hasShortfall = preview.data?.amountMinor === amountMinor && preview.data.missingMinor > 0;
  const format = (valueMinor: number): string => formatMoney(valueMinor, payment.currency);

  const submit = useFormSubmit(form, async (values) => {
    const summary = `Refund ${format(values.amountMinor)} to ${payment.counterpartyName}`;
    const result = await refund.run({ paymentId: payment.id, ...values }, summary);
    if (result) navigation.replace('TransactionDetail', { transactionId: result.id });
  });

  // The form stays mounted while its own full refund is concluding.
  if (refundableMinor === 0 && !refund.isPending)
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="undo"
          title="Nothing left to refund"
          message="This payment has been refunded in full, or its refund is on the way."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );

  return (
    <FormScreen
      title={TITLE}
      form={form}
      confirmsDiscard={false}
      onRefresh={preview.refetch}
      offlineMessage={OFFLINE_MESSAGE}
      footer={
        <SlideToConfirm
          label={isValidAmount ? `Slide to refund ${format(amountMinor)}` : 'Slide to refund'}
          offlineLabel="Reconnect to refund"
          disabledReason={refund.blockedReason ?? (hasShortfall ? 'Add money to refund' : null)}
          isLoading={refund.isPending}
          onConfirm={submit}
        />
      }
    >
      <CounterpartyCard
        title="Refund to"
        name={payment.counterpartyName}
        description={`Paid ${format(payment.amountMinor)} · ${payment.description}`}
      />
      <LargeAmountField
        control={form.control}
        name="amountMinor"
        label="Amount to refund"
        currency={payment.currency}
        hint={amountMinor === refundableMinor ? 'Tap the amount to refund part of it' : undefined}
        required="Enter the amount to refund."
        validate={(valueMinor) =>
          valueMinor > refundableMinor
            ? `You can refund at most ${format(refundableMinor)}.`
            : undefined
        }
      />
      {amountMinor !== refundableMinor && (
        <Row justify="center">
          <TextButton
            label={`Refund all ${format(refundableMinor)}`}
            onPress={() => form.setValue('amountMinor', refundableMinor)}
          />
        </Row>
      )}
      {isValidAmount && <RefundBreakdown query={preview} />}
    </FormScreen>
  );
}

export default function RefundScreen({ route }: ScreenProps<'Refund'>): ReactNode {
  const query = useRefundPreview(route.params.transactionId);
  return (
    <QueryGate title={TITLE} offlineMessage={OFFLINE_MESSAGE} query={query}>
      {(preview) => <RefundForm {...preview} />}
    </QueryGate>
  );
}
