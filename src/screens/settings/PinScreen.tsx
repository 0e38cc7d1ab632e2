import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../components/common';
import {
  EMPTY_PIN_VALUES,
  NewPinFields,
  type NewPinValues,
} from '../../components/money/NewPinFields';
import { Text, TextButton } from '../../components/ui';
import { useAccount, useApiMutation, useFormSubmit, useToast } from '../../hooks';
import { useStoredPin } from '../../hooks/useStoredPin';
import { changePin, hasErrorCode, setPin } from '../../services/api';
import type { ScreenProps } from '../../types/routes';

/** Sets the first PIN with the password, or changes an existing one with the current PIN. */
export default function PinScreen({ navigation }: ScreenProps<'Pin'>): ReactNode {
  const { hasPin } = useAccount().user;
  const { replacePin } = useStoredPin();
  const showToast = useToast();
  const form = useForm({ defaultValues: EMPTY_PIN_VALUES });
  const save = useApiMutation(({ password, currentPin, pin }: NewPinValues) =>
    hasPin ? changePin({ body: { currentPin, pin } }) : setPin({ body: { password, pin } }),
  );
  const submit = useFormSubmit(form, async (values) => {
    try {
      await save.mutateAsync(values);
    } catch (error) {
      if (!hasErrorCode(error, 'pin_incorrect')) throw error;
      form.setError('currentPin', { message: error.message }, { shouldFocus: true });
      return;
    }
    await replacePin(values.pin);
    showToast(hasPin ? 'PIN changed' : 'PIN saved');
    navigation.goBack();
  });

  return (
    <FormScreen
      title={hasPin ? 'Change PIN' : 'Choose a PIN'}
      form={form}
      submit={{ label: hasPin ? 'Change PIN' : 'Save PIN', onPress: submit }}
    >
      <Text color="textSubtle">
        Your 4-digit PIN confirms transfers, refunds, airtime and withdrawals. Never share it, even
        with your team.
      </Text>
      <NewPinFields control={form.control} credential={hasPin ? 'currentPin' : 'password'} />
      {hasPin && <TextButton label="Forgot PIN?" onPress={() => navigation.navigate('ResetPin')} />}
    </FormScreen>
  );
}
