import type { ReactNode } from 'react';
import { QueryScreen } from '../../components/common';
import {
  Button,
  Card,
  IconTile,
  ListCard,
  ListRow,
  ListSkeleton,
  ProgressBar,
  Section,
  Text,
} from '../../components/ui';
import { PROFILE_STEPS, VERIFICATION_STATUSES } from '../../constants/business';
import { useOpenRoute } from '../../hooks';
import { useProfileChecklist } from '../../hooks/useBusinesses';
import type { ProfileChecklist, ProfileStep } from '../../services/api';

function ProgressCard({ steps }: { steps: ProfileStep[] }): ReactNode {
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const isComplete = doneCount === steps.length;
  return (
    <Card>
      <Text variant="section" role="heading">
        {isComplete ? 'Your profile is complete' : `${doneCount} of ${steps.length} done`}
      </Text>
      <ProgressBar label="Profile completion" value={doneCount} max={steps.length} />
      <Text color="textSubtle">
        {isComplete
          ? 'You can change any of this later in Settings.'
          : 'You can use Tillwell already, and finish this whenever you like.'}
      </Text>
    </Card>
  );
}

function StepRow({ step }: { step: ProfileStep }): ReactNode {
  const openRoute = useOpenRoute();
  const { label, description, icon, tone, route } = PROFILE_STEPS[step.key];
  return (
    <ListRow
      title={label}
      subtitle={step.isDone ? 'Done' : description}
      leading={
        step.isDone ? <IconTile icon="check" tone="solid" /> : <IconTile icon={icon} tone={tone} />
      }
      onPress={() => openRoute(route)}
    />
  );
}

export default function CompleteProfileScreen(): ReactNode {
  const openRoute = useOpenRoute();

  function renderFooter({ steps, verificationState }: ProfileChecklist): ReactNode {
    const nextStep = steps.find(({ isDone }) => !isDone);
    if (nextStep) {
      const { shortLabel, route } = PROFILE_STEPS[nextStep.key];
      return <Button label={`Add ${shortLabel}`} onPress={() => openRoute(route)} />;
    }
    return verificationState === 'not_submitted' ? (
      <Button label="Verify your business" onPress={() => openRoute('Verification')} />
    ) : null;
  }

  return (
    <QueryScreen
      title="Complete profile"
      query={useProfileChecklist()}
      skeleton={<ListSkeleton />}
      renderFooter={renderFooter}
    >
      {({ steps, verificationState }) => (
        <>
          <ProgressCard steps={steps} />
          <ListCard>
            {steps.map((step) => (
              <StepRow key={step.key} step={step} />
            ))}
          </ListCard>
          {verificationState && (
            <Section title="For card terminals">
              <ListCard>
                <ListRow
                  title="Verification"
                  subtitle={VERIFICATION_STATUSES[verificationState].label}
                  leading={
                    <IconTile
                      icon="verified-user"
                      tone={VERIFICATION_STATUSES[verificationState].tone}
                    />
                  }
                  onPress={() => openRoute('Verification')}
                />
              </ListCard>
            </Section>
          )}
        </>
      )}
    </QueryScreen>
  );
}
