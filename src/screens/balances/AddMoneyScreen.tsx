import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormScreen, NoDataState } from '../../components/common';
import { CurrencyField, LargeAmountField } from '../../components/form';
import { RadioList, Section, Skeleton } from '../../components/ui';
import { PAYMENT_METHOD_LABELS } from '../../constants/transactions';
import { useBusiness, useFormSubmit, useMoneyFormatter } from '../../hooks';
import { useCreateDeposit, useDepositMethods } from '../../hooks/useDeposits';
import type { CreateDepositData, DepositMethod } from '../../services/api';
import type { ScreenProps } from '../../types/routes';

const METHOD_DESCRIPTIONS: Record<DepositMethod, string> = {
  bank_transfer: 'Send it from any bank account',
  mobile_money: 'Approve it with your provider',
};

export default function AddMoneyScreen({ navigation, route }: ScreenProps<'AddMoney'>): ReactNode {
  const { baseCurrency } = useBusiness();
  const formatMoney = useMoneyFormatter();
  const deposit = useCreateDeposit();
  const form = useForm<CreateDepositData['body']>({
    defaultValues: {
      amountMinor: route.params?.amountMinor ?? 0,
      currency: route.params?.currency ?? baseCurrency,
      method: 'bank_transfer',
    },
  });
  const [currency, chosenMethod] = useWatch({
    control: form.control,
    name: ['currency', 'method'],
  });
  const methodsQuery = useDepositMethods(currency);
  const methods = methodsQuery.data?.items;
  // A change of currency can withdraw the chosen method.
  const method = methods?.includes(chosenMethod) ? chosenMethod : methods?.[0];

  const submit = useFormSubmit(form, async ({ amountMinor }) => {
    if (!method) return;
    const result = await deposit.run(
      { amountMinor, currency, method },
      `Add ${formatMoney(amountMinor, currency)}`,
    );
    if (result) navigation.replace('Deposit', { depositId: result.id });
  });

  return (
    <FormScreen
      title="Add money"
      form={form}
      offlineMessage="Adding money needs a connection"
      submit={{
        label: deposit.blockedReason ?? 'Continue',
        disabled: deposit.blockedReason !== null || !method,
        onPress: submit,
      }}
    >
      <LargeAmountField
        control={form.control}
        name="amountMinor"
        label="Amount to add"
        currency={currency}
        hint="No fee. You can use it as soon as it arrives."
        required="Enter the amount to add."
        autoFocus={!route.params?.amountMinor}
      />
      <CurrencyField control={form.control} name="currency" label="Currency" />
      {methods ? (
        <Section title="Pay with">
          <RadioList
            label="Pay with"
            options={methods.map((value) => ({
              value,
              label: PAYMENT_METHOD_LABELS[value],
              description: METHOD_DESCRIPTIONS[value],
            }))}
            value={method}
            onChange={(value) => form.setValue('method', value)}
          />
        </Section>
      ) : (
        <NoDataState query={methodsQuery} skeleton={<Skeleton height={132} />} />
      )}
    </FormScreen>
  );
}
