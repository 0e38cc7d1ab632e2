import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import {
  createApiStub,
  createBusiness,
  createMe,
  renderScreen,
  setOnline,
} from '../../../dev/jest';
import { CustomerPickerSheet } from './CustomerPickerSheet';

const LIST_CUSTOMERS = 'GET /v1/businesses/*/customers';

/** The stub has two pages, with one customer each. */
async function renderPicker() {
  const api = createApiStub();
  api.on(LIST_CUSTOMERS, ({ query }) => ({
    body: query.cursor
      ? { items: [{ id: 'customer-2', name: 'Zainab Events' }], nextCursor: null }
      : { items: [{ id: 'customer-1', name: 'Bello Interiors' }], nextCursor: 'page-2' },
  }));
  const onClose = jest.fn();
  const Picker = () => (
    <>
      <Text>Invoice form</Text>
      <CustomerPickerSheet isOpen onClose={onClose} onSelect={jest.fn()} />
    </>
  );
  const me = createMe([createBusiness({ permissions: ['customer.view', 'customer.manage'] })]);
  const { user } = await renderScreen(Picker, { api, me });
  await screen.findByText('Bello Interiors');
  return { user, onClose };
}

async function typeNewCustomer() {
  const result = await renderPicker();
  await result.user.press(screen.getByText('New customer'));
  await result.user.paste(await screen.findByLabelText('Name'), 'Efua Mensah');
  return result;
}

function dismissSheet() {
  fireEvent(screen.getByLabelText(/^(Choose a|New) customer$/), 'accessibilityEscape');
}

test('hides the screen below from a screen reader', async () => {
  await renderPicker();

  expect(screen.queryByText('Invoice form')).toBeNull();
});

test('closes at once while nothing is typed', async () => {
  const { onClose } = await renderPicker();

  dismissSheet();

  expect(onClose).toHaveBeenCalled();
});

test('keeps a typed customer if the user declines to discard it', async () => {
  const { user, onClose } = await typeNewCustomer();

  dismissSheet();
  await user.press(await screen.findByRole('button', { name: 'Keep editing' }));

  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByDisplayValue('Efua Mensah')).toBeOnTheScreen();
});

test('closes once the user discards a typed customer', async () => {
  const { user, onClose } = await typeNewCustomer();

  dismissSheet();
  await user.press(await screen.findByRole('button', { name: 'Discard' }));

  expect(onClose).toHaveBeenCalled();
});

test('finds a customer beyond the first page while offline', async () => {
  const { user } = await renderPicker();
  await setOnline(false);

  await user.paste(screen.getByLabelText('Search'), 'zainab');

  expect(await screen.findByText('Zainab Events')).toBeOnTheScreen();
});
