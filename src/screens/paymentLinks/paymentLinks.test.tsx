import { screen } from '@testing-library/react-native';
import {
  createApiStub,
  createBusiness,
  createMe,
  createProblem,
  renderScreen,
  setOnline,
} from '../../../dev/jest';
import { REFERENCE } from '../../../dev/jest/fixtures';
import type { PaymentLink, Permission } from '../../services/api';
import PaymentLinkDetailScreen from './PaymentLinkDetailScreen';
import PaymentLinkEditorScreen from './PaymentLinkEditorScreen';
import QuickChargeScreen from './QuickChargeScreen';

const LINK: PaymentLink = {
  id: 'link-1',
  title: 'Adire workshop',
  url: 'https://pay.example.com/l/token',
  amountMinor: 24_000,
  currency: 'USD',
  locationId: null,
  locationName: null,
  maxUses: 12,
  uses: 7,
  collectedMinor: 168_000,
  isActive: true,
  createdAt: '2027-01-11T09:00:00.000Z',
};

function setUp({ link = LINK, permissions = ['payment_link.manage'] as Permission[] } = {}) {
  const api = createApiStub();
  api.on('GET /v1/businesses/*/payment-links/link-1', { body: link });
  api.on('GET /v1/businesses/*/transactions', { body: { items: [], nextCursor: null } });
  api.on('GET /v1/businesses/*/locations', { body: { items: [], nextCursor: null } });
  return { api, me: createMe([createBusiness({ permissions })]) };
}

describe('the payment link screen', () => {
  const params = { linkId: 'link-1' };

  it('does not let a viewer change the link', async () => {
    await renderScreen(PaymentLinkDetailScreen, {
      ...setUp({ permissions: ['payment.view'] }),
      params,
    });

    expect(await screen.findByRole('switch', { name: 'Accepting payments' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Edit link' })).toBeNull();
  });

  it('offers to raise the limit of a used-up link', async () => {
    const link = { ...LINK, uses: 12, isActive: false };
    await renderScreen(PaymentLinkDetailScreen, { ...setUp({ link }), params });

    expect(await screen.findByRole('button', { name: 'Raise the limit' })).toBeEnabled();
  });

  it('keeps the switch on and shows the error if turning it off fails', async () => {
    const { api, user } = await renderScreen(PaymentLinkDetailScreen, { ...setUp(), params });
    api.on(
      'PUT /v1/businesses/*/payment-links/link-1/activation',
      createProblem(403, 'permission_denied', 'Not allowed.'),
    );

    await user.press(await screen.findByRole('switch', { name: 'Accepting payments' }));

    expect(await screen.findByText('Not allowed.')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Accepting payments' })).toBeChecked();
  });
});

describe('the payment link editor', () => {
  it('creates an open-amount link after the empty amount was refused', async () => {
    const { api, user } = await renderScreen(PaymentLinkEditorScreen, setUp());
    api.on('POST /v1/businesses/*/payment-links', { body: LINK });
    await user.type(await screen.findByLabelText('Title'), 'Donations');
    await user.press(screen.getByRole('button', { name: 'Create link' }));
    await screen.findByText('Enter an amount.');

    await user.press(screen.getByRole('radio', { name: 'Payer chooses' }));
    await user.press(screen.getByRole('button', { name: 'Create link' }));

    expect(api.getRequests('POST /v1/businesses/*/payment-links')).toMatchObject([
      { body: { title: 'Donations', amountMinor: null, maxUses: null } },
    ]);
  });
});

describe('the quick charge form', () => {
  it('is disabled without a payment provider, and says why', async () => {
    const options = setUp();
    options.api.on('GET /v1/reference', { body: { ...REFERENCE, isRailAvailable: false } });
    await renderScreen(QuickChargeScreen, options);

    expect(await screen.findByText('Payments aren’t available yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show QR code' })).toBeDisabled();
  });

  it('is disabled offline', async () => {
    await renderScreen(QuickChargeScreen, setUp());

    await setOnline(false);

    expect(await screen.findByRole('button', { name: 'Show QR code' })).toBeDisabled();
  });
});
