import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { NewBusinessFields, type NewBusinessValues } from '../../components/auth/NewBusinessFields';
import { FormScreen } from '../../components/common';
import { Text } from '../../components/ui';
import { useApiMutation, useDeviceServices, useFormSubmit } from '../../hooks';
import { useOpenNewBusiness } from '../../hooks/useBusinesses';
import { addBusiness, type CurrencyCode } from '../../services/api';

export default function AddBusinessScreen(): ReactNode {
  const { platform } = useDeviceServices();
  const openNewBusiness = useOpenNewBusiness();
  const form = useForm<NewBusinessValues>({
    defaultValues: { businessName: '', country: '', currency: '' },
  });
  const add = useApiMutation((values: NewBusinessValues) =>
    addBusiness({
      body: {
        ...values,
        currency: values.currency as CurrencyCode,
        timeZone: platform.getTimeZone(),
      },
    }),
  );
  const submit = useFormSubmit(form, async (values) => {
    const { businessId } = await add.mutateAsync(values);
    await openNewBusiness(businessId);
  });
  return (
    <FormScreen
      title="Add a business"
      form={form}
      submit={{ label: 'Create business', onPress: submit }}
    >
      <Text color="textSubtle">
        Each business has its own money, customers and team. You’ll be its owner.
      </Text>
      <NewBusinessFields form={form} />
    </FormScreen>
  );
}
