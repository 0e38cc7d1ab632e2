import { screen } from '@testing-library/react-native';
import { advanceTime, createApiStub, renderScreen, setOnline } from '../../../dev/jest';
import { writeStoredDraft } from '../../services/drafts';
import InvoicesScreen from './InvoicesScreen';

const LIST_INVOICES = 'GET /v1/businesses/*/invoices';

function createPage(status: string) {
  const invoice = {
    id: 'invoice-1',
    number: 'INV-0001',
    customerName: 'Bello Interiors',
    currency: 'NGN',
    totalMinor: 100,
    amountPaidMinor: 0,
    dueDate: '2027-01-25',
    status,
  };
  return { body: { items: [invoice], totals: [], nextCursor: null } };
}

async function renderInvoices() {
  const api = createApiStub();
  api.on(LIST_INVOICES, createPage('sent'));
  const result = await renderScreen(InvoicesScreen, { api });
  await screen.findByText('Bello Interiors');
  return result;
}

test('shows a payment without a refresh', async () => {
  const { api } = await renderInvoices();
  api.on(LIST_INVOICES, createPage('paid'));

  await advanceTime(8_000);

  expect(await screen.findByRole('button', { name: /Paid/ })).toBeOnTheScreen();
});

test('lists a queued draft under a filter that was never loaded', async () => {
  await writeStoredDraft({
    kind: 'invoice',
    id: 'invoice-2',
    isNew: true,
    customerName: 'Zainab Events',
    body: { customerId: 'customer-1', currency: 'NGN', items: [], dueDate: '2027-01-25' },
    userId: 'user-1',
    businessId: 'business-1',
    queuedAt: 0,
    rejection: null,
  });
  const { user } = await renderInvoices();
  await setOnline(false);

  await user.press(screen.getByRole('radio', { name: 'Draft' }));

  expect(screen.getByText('Zainab Events')).toBeOnTheScreen();
  expect(screen.queryByText('Bello Interiors')).toBeNull();
});
