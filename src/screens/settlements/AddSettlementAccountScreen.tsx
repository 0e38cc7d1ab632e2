import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { BankAccountFields } from '../../components/banks/BankAccountFields';
import { FormScreen } from '../../components/common';
import { SwitchField } from '../../components/form';
import { Text } from '../../components/ui';
import {
  useBusiness,
  useFormSubmit,
  useIsOnline,
  usePinPrompt,
  useReference,
  useToast,
} from '../../hooks';
import { useBankAccountLookup, usePayoutCountries } from '../../hooks/useBanks';
import {
  useCreateSettlementAccount,
  useSettlementAccounts,
} from '../../hooks/useSettlementAccounts';
import type { ScreenProps } from '../../types/routes';
import { suggestCountry } from './suggestCountry';

export default function AddSettlementAccountScreen({
  navigation,
  route,
}: ScreenProps<'AddSettlementAccount'>): ReactNode {
  const business = useBusiness();
  const { countries } = useReference();
  const payoutCodes = usePayoutCountries();
  const promptPin = usePinPrompt();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const creation = useCreateSettlementAccount();
  const payoutCountries = countries.filter(({ code }) => payoutCodes?.includes(code));
  const country = suggestCountry(
    payoutCountries,
    business.country,
    route.params?.currency ?? business.baseCurrency,
  );
  const form = useForm({
    defaultValues: { country, bankCode: '', accountNumber: '', isDefault: false },
  });
  const lookup = useBankAccountLookup(form.control);
  const { account } = lookup;
  const hasDefault = useSettlementAccounts().data?.items.some(
    ({ currency }) => currency === account?.currency,
  );

  const submit = useFormSubmit(form, async (values) => {
    // Without an account, the fields show the lookup's error.
    if (!account) return;
    const createdAccount = await promptPin({
      summary: `Add ${account.accountName} at ${account.bankName}`,
      submit: (pin) => creation.mutateAsync({ ...values, pin }),
    });
    if (!createdAccount) return;
    showToast('Bank account added');
    navigation.goBack();
  });

  return (
    <FormScreen
      title="Add a bank account"
      form={form}
      offlineMessage="Adding an account needs a connection"
      submit={{ label: 'Save account', disabled: !isOnline || lookup.isChecking, onPress: submit }}
    >
      <BankAccountFields form={form} lookup={lookup} />
      {account && hasDefault && (
        <SwitchField
          control={form.control}
          name="isDefault"
          label="Make it the default"
          hint={`Your ${account.currency} sales will settle here`}
        />
      )}
      {account && (
        <Text variant="secondary">
          Check that the name is right. We’ll email every owner about this change.
        </Text>
      )}
    </FormScreen>
  );
}
