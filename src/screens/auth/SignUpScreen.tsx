import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CodeScreen } from '../../components/auth/CodeScreen';
import { AccountEmailField, NewPasswordField } from '../../components/auth/CredentialFields';
import { NewBusinessFields } from '../../components/auth/NewBusinessFields';
import { FormScreen, NoDataState, Screen } from '../../components/common';
import { DetailSkeleton, Text } from '../../components/ui';
import { useDeviceServices } from '../../hooks';
import { useAuthenticate } from '../../hooks/useAuthenticate';
import { useCodeStep } from '../../hooks/useCodeStep';
import { referenceQueryOptions } from '../../hooks/useReference';
import { signUp, verifySignUp, type CurrencyCode, type SignUpData } from '../../services/api';

const TITLE = 'Create your account';
const DEFAULT_VALUES = { email: '', password: '', businessName: '', country: '', currency: '' };

export default function SignUpScreen(): ReactNode {
  const { platform } = useDeviceServices();
  const authenticate = useAuthenticate();
  const referenceQuery = useQuery(referenceQueryOptions);
  const form = useForm({ defaultValues: DEFAULT_VALUES });

  function buildBody(values: typeof DEFAULT_VALUES): SignUpData['body'] {
    return {
      ...values,
      currency: values.currency as CurrencyCode,
      timeZone: platform.getTimeZone(),
    };
  }

  const { submit, codeProps } = useCodeStep(form, {
    sendCode: (values) => signUp({ body: buildBody(values) }),
    verifyCode: (values, code) =>
      authenticate((deviceName) =>
        verifySignUp({ body: { ...buildBody(values), code, deviceName } }),
      ),
  });

  if (codeProps) return <CodeScreen title={TITLE} email={form.getValues('email')} {...codeProps} />;
  if (!referenceQuery.data) {
    return (
      <Screen title={TITLE}>
        <NoDataState query={referenceQuery} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }
  return (
    <FormScreen title={TITLE} form={form} submit={{ label: 'Continue', onPress: submit }}>
      <Text color="textSubtle">Five details and a code, then you can send your first invoice.</Text>
      <AccountEmailField control={form.control} name="email" />
      <NewPasswordField control={form.control} name="password" />
      <NewBusinessFields form={form} />
    </FormScreen>
  );
}
