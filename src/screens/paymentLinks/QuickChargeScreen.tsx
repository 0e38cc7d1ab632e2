import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormScreen } from '../../components/common';
import { RailUnavailableBanner } from '../../components/common/RailUnavailableBanner';
import { CurrencyField, LargeAmountField, TextField } from '../../components/form';
import { LocationField } from '../../components/locations/LocationField';
import {
  useBusiness,
  useBusinessMutation,
  useFormSubmit,
  useIsOnline,
  useReference,
} from '../../hooks';
import { createQuickCharge, type CreateQuickChargeData } from '../../services/api';
import type { ScreenProps } from '../../types/routes';

export default function QuickChargeScreen({ navigation }: ScreenProps<'QuickCharge'>): ReactNode {
  const isOnline = useIsOnline();
  const { isRailAvailable } = useReference();
  const { baseCurrency } = useBusiness();
  const form = useForm({
    defaultValues: { amountMinor: 0, currency: baseCurrency, description: '', locationId: '' },
  });
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });
  const creation = useBusinessMutation((businessId, body: CreateQuickChargeData['body']) =>
    createQuickCharge({ path: { businessId }, body }),
  );
  const submit = useFormSubmit(form, async (values) => {
    const { id } = await creation.mutateAsync({ ...values, locationId: values.locationId || null });
    navigation.replace('QuickChargeDetail', { chargeId: id });
  });

  return (
    <FormScreen
      title="Quick charge"
      form={form}
      offlineMessage="A quick charge needs a connection"
      submit={{ label: 'Show QR code', onPress: submit, disabled: !isOnline || !isRailAvailable }}
    >
      <RailUnavailableBanner />
      <LargeAmountField
        control={control}
        name="amountMinor"
        label="Amount"
        currency={currency}
        required="Enter an amount."
        autoFocus
      />
      <CurrencyField control={control} name="currency" label="Currency" />
      <TextField
        control={control}
        name="description"
        label="What it’s for"
        icon="notes"
        placeholder="Optional"
        maxLength={100}
        onSubmit={submit}
      />
      <LocationField control={control} name="locationId" />
    </FormScreen>
  );
}
