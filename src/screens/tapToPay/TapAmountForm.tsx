import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormScreen } from '../../components/common';
import { RailUnavailableBanner } from '../../components/common/RailUnavailableBanner';
import { LargeAmountField } from '../../components/form';
import { LocationField } from '../../components/locations/LocationField';
import {
  useAppNavigation,
  useBusiness,
  useFormSubmit,
  useMoneyAction,
  useMoneyFormatter,
  useReference,
} from '../../hooks';
import { useLocations } from '../../hooks/useLocations';
import { useCacheTapPayment } from '../../hooks/useTapToPay';
import { createTapPayment, type CreateTapPaymentData } from '../../services/api';
import { createStoredValue, type StoredValue } from '../../services/storage';

/** A phone usually stays at one counter, so the next payment starts from the last location. */
function createLastLocationStore(businessId: string): StoredValue<string> {
  return createStoredValue(`tap-to-pay-location:${businessId}`);
}

export function TapAmountForm({ initialAmountMinor }: { initialAmountMinor: number }): ReactNode {
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const cachePayment = useCacheTapPayment();
  const { isRailAvailable } = useReference();
  const business = useBusiness();
  const currency = business.baseCurrency;
  const locations = useLocations().data?.items;
  const form = useForm({ defaultValues: { amountMinor: initialAmountMinor, locationId: '' } });
  const { control, getFieldState, setValue } = form;
  const amountMinor = useWatch({ control, name: 'amountMinor' });

  useEffect(() => {
    async function preselectLocation(): Promise<void> {
      const onlyLocationId = locations?.length === 1 ? locations[0]?.id : undefined;
      const locationId = (await createLastLocationStore(business.id).read()) ?? onlyLocationId;
      const location = locations?.find(({ id }) => id === locationId);
      if (!getFieldState('locationId').isDirty) setValue('locationId', location?.id ?? '');
    }
    void preselectLocation();
  }, [business.id, locations, getFieldState, setValue]);

  const creation = useMoneyAction(
    ({ businessId, headers }, body: CreateTapPaymentData['body']) =>
      createTapPayment({ path: { businessId }, headers, body }),
    { requiresPin: false },
  );
  const submit = useFormSubmit(form, async (values) => {
    if (locations?.length) await createLastLocationStore(business.id).write(values.locationId);
    const payment = await creation.run(
      { amountMinor: values.amountMinor, currency, locationId: values.locationId || null },
      `${formatMoney(values.amountMinor, currency)} by Tap to Pay`,
    );
    if (!payment) return;
    cachePayment(payment);
    navigation.replace('TapPayment', { paymentId: payment.id });
  });

  const chargeLabel = amountMinor > 0 ? `Charge ${formatMoney(amountMinor, currency)}` : 'Charge';
  return (
    <FormScreen
      title="Tap to Pay"
      form={form}
      confirmsDiscard={false}
      offlineMessage="Tap to Pay needs a connection"
      submit={{
        label: creation.blockedReason ?? chargeLabel,
        onPress: submit,
        disabled: creation.blockedReason !== null || !isRailAvailable,
      }}
    >
      <RailUnavailableBanner />
      <LargeAmountField
        control={control}
        name="amountMinor"
        label="Amount"
        currency={currency}
        required="Enter the amount to charge."
        hint="Contactless cards and phone wallets"
        autoFocus={initialAmountMinor === 0}
      />
      <LocationField control={control} name="locationId" />
    </FormScreen>
  );
}
