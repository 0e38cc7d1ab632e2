import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { renderScreen } from '../../../dev/jest';
import { useFormSubmit } from '../../hooks';
import { Button } from '../ui';
import { AmountField } from './AmountField';

async function renderAmountForm(amountMinor = 0) {
  const onValid = jest.fn();
  function AmountForm() {
    const form = useForm({ defaultValues: { amountMinor, currency: 'NGN' } });
    return (
      <>
        <AmountField
          control={form.control}
          name="amountMinor"
          label="Amount"
          currency={form.watch('currency')}
          required="Enter an amount."
        />
        <Button label="Use UGX" onPress={() => form.setValue('currency', 'UGX')} />
        <Button label="Use all" onPress={() => form.setValue('amountMinor', 99900)} />
        <Button
          label="Save"
          onPress={useFormSubmit(form, (values) => onValid(values.amountMinor))}
        />
      </>
    );
  }
  const { user } = await renderScreen(AmountForm);
  return {
    onValid,
    typeAmount: (text: string) => user.type(screen.getByLabelText('Amount'), text),
    press: (name: string) => user.press(screen.getByRole('button', { name })),
  };
}

test('submits typed text as minor units', async () => {
  const { onValid, typeAmount, press } = await renderAmountForm();
  await typeAmount('1024.35');
  await press('Save');

  expect(onValid).toHaveBeenCalledWith(102435);
});

test('keeps a trailing decimal point while typing', async () => {
  await (await renderAmountForm()).typeAmount('10.');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('10.');
});

test('shows how it read the text', async () => {
  await (await renderAmountForm()).typeAmount('1 250,5');

  expect(screen.getByText('₦1,250.50')).toBeOnTheScreen();
});

test('refuses text that is not an amount', async () => {
  const { onValid, typeAmount, press } = await renderAmountForm();
  await typeAmount('1.250');
  await press('Save');

  expect(screen.getByText('NGN amounts have at most 2 decimals.')).toBeOnTheScreen();
  expect(onValid).not.toHaveBeenCalled();
});

test('keeps the typed figure when the currency changes its decimals', async () => {
  const { onValid, typeAmount, press } = await renderAmountForm();
  await typeAmount('500');
  await press('Use UGX');
  await press('Save');

  expect(onValid).toHaveBeenCalledWith(500);
});

test('submits an untouched default value', async () => {
  const { onValid, press } = await renderAmountForm(5000);
  await press('Save');

  expect(onValid).toHaveBeenCalledWith(5000);
});

test('shows a value that the form sets', async () => {
  await (await renderAmountForm(5000)).press('Use all');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('999.00');
});
