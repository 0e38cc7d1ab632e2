import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { renderScreen } from '../../../dev/jest';
import { LargeAmountField } from './LargeAmountField';

const HIDDEN = { includeHiddenElements: true };

function AmountForm() {
  const { control } = useForm({ defaultValues: { amountMinor: 0 } });
  return <LargeAmountField control={control} name="amountMinor" label="Amount" currency="NGN" />;
}

async function typeAmount(text: string) {
  const { user } = await renderScreen(AmountForm);
  const input = screen.getByLabelText('Amount');
  await user.type(input, text, { skipBlur: true });
  return input;
}

test.each([
  ['250000', '₦250,000.00'],
  ['249,5', '₦249.50'],
  ['₦1,250.50', '₦1,250.50'],
])('shows %s as %s while it has focus, without rewriting the input', async (text, expected) => {
  const input = await typeAmount(text);

  expect(screen.getByText(expected, HIDDEN)).toBeOnTheScreen();
  expect(input).toHaveDisplayValue(text);
});

test('shows the typed text when the caret moves inside it', async () => {
  const input = await typeAmount('250000');
  await fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 2, end: 2 } } });

  expect(screen.queryByText('₦250,000.00', HIDDEN)).toBeNull();
  expect(screen.getByText('Amount · ₦250,000.00')).toBeOnTheScreen();
});
