import { screen } from '@testing-library/react-native';
import {
  createApiStub,
  createProblem,
  NO_RESPONSE,
  renderScreen,
  setOnline,
} from '../../../dev/jest';
import { toFormValues } from '../../components/invoices/invoiceForm';
import * as itemRowModule from '../../components/invoices/ItemRow';
import type { InvoiceDraft } from '../../services/drafts';
import { InvoiceEditor } from './InvoiceEditor';

const SAVE_INVOICE = 'PUT /v1/businesses/*/invoices/*';

function createItem(unitPriceMinor: number, description = 'Fabric') {
  return { description, quantity: 1, unitPriceMinor };
}

function renderEditor(overrides: Partial<InvoiceDraft['body']> = {}) {
  const api = createApiStub();
  api.on(SAVE_INVOICE, { body: {} });
  const defaultValues = toFormValues({
    customerId: 'customer-1',
    customerName: 'Bello Interiors',
    currency: 'NGN',
    items: [createItem(100_300)],
    dueDate: '2027-01-25',
    ...overrides,
  });
  const Editor = () => <InvoiceEditor title="New invoice" isNew defaultValues={defaultValues} />;
  return renderScreen(Editor, { api });
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

async function chooseCurrency(
  user: Awaited<ReturnType<typeof renderEditor>>['user'],
  code: string,
) {
  await user.press(getButton(/^Currency/));
  // The library reads the hidden style of the picker's own button as hiding its options too.
  await user.press(
    await screen.findByText(new RegExp(`^${code}`), { includeHiddenElements: true }),
  );
}

test('rounds 7.5% of ₦1,003.00 half up', async () => {
  const { user } = await renderEditor();

  await user.press(screen.getByRole('radio', { name: 'Rate' }));
  await user.type(screen.getByLabelText('Tax rate'), '7.5');

  expect(screen.getByText('₦75.23')).toBeOnTheScreen();
  expect(screen.getByText('₦1,078.23')).toBeOnTheScreen();
});

test('editing one line of 100 renders no other line', async () => {
  const rowSpy = jest.spyOn(itemRowModule, 'ItemRow');
  const items = Array.from({ length: 100 }, (_, index) => createItem(100, `Line ${index}`));
  const { user } = await renderEditor({ items });
  expect(rowSpy.mock.calls.length).toBeGreaterThanOrEqual(100);
  rowSpy.mockClear();

  await user.press(screen.getByText('Line 42'));
  await user.type(await screen.findByLabelText('Description'), ' dyed');
  await user.press(screen.getByText('Save item'));

  expect(rowSpy.mock.calls.map(([{ item }]) => item.description)).toEqual(['Line 42 dyed']);
  rowSpy.mockRestore();
}, 30_000);

test('keeps the figure of a price in a currency without decimals', async () => {
  const { user } = await renderEditor();

  await chooseCurrency(user, 'UGX');

  expect(screen.getByText('1 × USh 1,003')).toBeOnTheScreen();
});

test('refuses a currency that cannot express a price', async () => {
  const { user } = await renderEditor({ items: [createItem(417_550)] });

  await chooseCurrency(user, 'UGX');

  expect(screen.getByText(/^UGX amounts have no decimals/)).toBeOnTheScreen();
  expect(screen.getByText('1 × ₦4,175.50')).toBeOnTheScreen();
});

test('sends no tax after the user goes back to No tax', async () => {
  const { user, api } = await renderEditor({ tax: { type: 'amount', amountMinor: 1000 } });

  await user.press(screen.getByRole('radio', { name: 'No tax' }));
  await user.press(getButton('Save draft'));

  await screen.findByText(/^Route InvoiceDetail/);
  expect(api.getRequests(SAVE_INVOICE)).toMatchObject([{ body: { tax: { type: 'none' } } }]);
});

test('repeats a refused save under the same id', async () => {
  const { user, api } = await renderEditor();
  api.on(SAVE_INVOICE, createProblem(422, 'validation_failed', 'Check the details.'));

  await user.press(getButton('Save draft'));
  await screen.findByText('Check the details.');
  await user.press(getButton('Save draft'));

  const [first, second] = api.getRequests(SAVE_INVOICE);
  expect(second?.route).toBe(first?.route);
});

test('cannot send while offline', async () => {
  await renderEditor();

  await setOnline(false);

  expect(getButton('Send invoice')).toBeDisabled();
});

test('says that an invoice was not sent when it could only be queued', async () => {
  const { user, api } = await renderEditor();
  api.on(SAVE_INVOICE, NO_RESPONSE);

  await user.press(getButton('Send invoice'));

  expect(await screen.findByText(/^Not sent yet/)).toBeOnTheScreen();
});
