import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../dev/jest';
import type { ProfileChecklist } from '../../services/api';
import { ProfileBanner } from './ProfileBanner';

function renderBanner(
  isComplete: boolean,
  verificationState: ProfileChecklist['verificationState'],
) {
  const steps: ProfileChecklist['steps'] = [
    { key: 'name', isDone: true },
    { key: 'business_details', isDone: isComplete },
    { key: 'pin', isDone: isComplete },
  ];
  return renderScreen(() => <ProfileBanner checklist={{ steps, verificationState }} />);
}

test('names the next step', async () => {
  await renderBanner(false, 'not_submitted');

  expect(screen.getByText('1 of 3 steps done. Next: business details')).toBeOnTheScreen();
});

test('shows a rejection before any unfinished step', async () => {
  await renderBanner(false, 'rejected');

  expect(screen.getByText('We couldn’t verify your business')).toBeOnTheScreen();
});

test('opens Verification once the steps are done', async () => {
  const { user } = await renderBanner(true, 'not_submitted');
  await user.press(screen.getByText('Verify your business'));

  expect(await screen.findByText('Route Verification {}')).toBeOnTheScreen();
});

test('renders nothing while a complete profile is in review', async () => {
  await renderBanner(true, 'in_review');

  expect(screen.queryByRole('button')).toBeNull();
});
