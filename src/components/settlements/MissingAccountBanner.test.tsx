import { screen } from '@testing-library/react-native';
import { createBusiness, createMe, renderScreen } from '../../../dev/jest';
import type { Balance, Permission } from '../../services/api';
import { MissingAccountBanner } from './MissingAccountBanner';

const BALANCES = [
  { currency: 'NGN', pendingMinor: 50_000, heldMinor: 0, isBlocked: false },
  { currency: 'USD', pendingMinor: 30_000, heldMinor: 10_000, isBlocked: true },
] as Balance[];

function renderBanner(permissions: Permission[]) {
  return renderScreen(() => <MissingAccountBanner balances={BALANCES} />, {
    me: createMe([createBusiness({ permissions })]),
  });
}

it('names the blocked amount without the held money', async () => {
  await renderBanner(['settlement.manage']);

  expect(screen.getByText('$200.00 can’t settle until you add one.')).toBeOnTheScreen();
});

it('opens the account form in the blocked currency', async () => {
  const { user } = await renderBanner(['settlement.manage']);

  await user.press(screen.getByRole('button', { name: /Add a bank account for USD/ }));

  expect(
    await screen.findByText('Route AddSettlementAccount {"currency":"USD"}'),
  ).toBeOnTheScreen();
});

it('tells a member who cannot add an account who can', async () => {
  await renderBanner(['settlement.view']);

  expect(screen.getByText(/until an owner or admin adds one/)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
