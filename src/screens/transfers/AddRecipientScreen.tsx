import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { BankAccountFields } from '../../components/banks/BankAccountFields';
import { FormScreen } from '../../components/common';
import { SegmentedField, SwitchField, TextField } from '../../components/form';
import { useBusiness, useFormSubmit, useIsOnline, useToast } from '../../hooks';
import { useBankAccountLookup, usePayoutCountries } from '../../hooks/useBanks';
import {
  useLookUpRecipient,
  useStartTransfer,
  useUpdateRecipient,
} from '../../hooks/useRecipients';
import type { ScreenProps } from '../../types/routes';
import { RECIPIENT_TYPE_OPTIONS } from './recipientTypes';

export default function AddRecipientScreen({
  navigation,
  route,
}: ScreenProps<'AddRecipient'>): ReactNode {
  const transferType = route.params?.transferType;
  const business = useBusiness();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const startTransfer = useStartTransfer();
  const lookUpRecipient = useLookUpRecipient();
  const updateRecipient = useUpdateRecipient();
  const isPayoutCountry = usePayoutCountries()?.includes(business.country);
  const form = useForm({
    defaultValues: {
      type: transferType ?? 'bank',
      country: isPayoutCountry ? business.country : '',
      bankCode: '',
      accountNumber: '',
      handle: '',
      isSaved: !transferType,
    },
  });
  const { control } = form;
  const isBank = useWatch({ control, name: 'type' }) === 'bank';
  const bankLookup = useBankAccountLookup(control);

  const submit = useFormSubmit(form, async ({ type, handle, isSaved, ...account }) => {
    const recipient = await lookUpRecipient.mutateAsync(
      type === 'bank' ? { type, ...account } : { type, handle },
    );
    if (isSaved) await updateRecipient.mutateAsync({ recipientId: recipient.id, isSaved });
    if (transferType) return startTransfer(recipient);
    showToast(`${recipient.destination.name} saved`);
    navigation.goBack();
  });

  return (
    <FormScreen
      title="New recipient"
      form={form}
      offlineMessage="Checking a name needs a connection"
      submit={{
        label: transferType ? 'Continue' : 'Save recipient',
        onPress: submit,
        disabled: !isOnline || (isBank && bankLookup.isChecking),
      }}
    >
      <SegmentedField
        control={control}
        name="type"
        label="Send to"
        options={RECIPIENT_TYPE_OPTIONS}
      />
      {isBank ? (
        <BankAccountFields form={form} lookup={bankLookup} />
      ) : (
        <TextField
          control={control}
          name="handle"
          label="Handle"
          icon="alternate-email"
          hint={`Ask them for it. Yours is @${business.handle}.`}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
          maxLength={60}
          required="Enter their handle."
          onSubmit={submit}
        />
      )}
      {transferType && (
        <SwitchField control={control} name="isSaved" label="Add to saved recipients" />
      )}
    </FormScreen>
  );
}
