import type { ReactNode } from 'react';
import { PROFILE_STEPS } from '../../constants/business';
import { useOpenRoute } from '../../hooks';
import type { ProfileChecklist } from '../../services/api';
import { Banner } from '../ui';

/** Home's prompt for the next step of the profile or of verification. */
export function ProfileBanner({ checklist }: { checklist: ProfileChecklist }): ReactNode {
  const openRoute = useOpenRoute();
  const { steps, verificationState } = checklist;
  if (verificationState === 'rejected') {
    return (
      <Banner
        icon="gpp-bad"
        tone="danger"
        title="We couldn’t verify your business"
        message="See why, and submit it again"
        onPress={() => openRoute('Verification')}
      />
    );
  }
  const nextStep = steps.find(({ isDone }) => !isDone);
  if (nextStep) {
    const doneCount = steps.filter(({ isDone }) => isDone).length;
    const progress = steps.length > 1 ? `${doneCount} of ${steps.length} steps done. ` : '';
    return (
      <Banner
        icon="verified-user"
        title="Complete profile"
        message={`${progress}Next: ${PROFILE_STEPS[nextStep.key].shortLabel}`}
        onPress={() => openRoute('CompleteProfile')}
      />
    );
  }
  if (verificationState === 'not_submitted') {
    return (
      <Banner
        icon="verified-user"
        tone="info"
        title="Verify your business"
        message="Your details are ready to submit"
        onPress={() => openRoute('Verification')}
      />
    );
  }
  return null;
}
