import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { EmptyState, QueryScreen, Screen } from '../../components/common';
import { Button, Card, Icon, Row, Stack, StatusBadge, Text, TextButton } from '../../components/ui';
import { useBusinessKey, useDeviceServices, useToast } from '../../hooks';
import type { Billing, Plan, PlanResult } from '../../services/device/types';

interface PlanCardProps {
  plan: Plan;
  isCurrent: boolean;
  children: ReactNode;
}

function PlanCard({ plan, isCurrent, children }: PlanCardProps): ReactNode {
  return (
    <Card>
      <Row align="flex-start">
        <Stack flex={1} gap="xxs">
          <Text variant="section" color="heading" role="heading">
            {plan.name}
          </Text>
          <Text variant="figure">{plan.priceLabel}</Text>
        </Stack>
        {isCurrent && <StatusBadge label="Your plan" tone="brand" />}
      </Row>
      {plan.features.map((feature) => (
        <Row key={feature} gap="sm">
          <Icon name="check-circle" size={20} color="brand" />
          <Stack flex={1}>
            <Text>{feature}</Text>
          </Stack>
        </Row>
      ))}
      {!isCurrent && children}
    </Card>
  );
}

function PlanList({ billing }: { billing: Billing }): ReactNode {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const queryKey = useBusinessKey(['plan']);
  const query = useQuery({ queryKey, queryFn: () => billing.getPlan() });
  const showStoreError = (): void =>
    showToast('The store didn’t answer. Try again in a moment.', 'error');

  function showPlan(result: PlanResult): void {
    queryClient.setQueryData(queryKey, result);
    showToast(`You’re on ${result.currentPlan.name}`);
  }

  const purchase = useMutation({
    mutationFn: (planId: string) => billing.purchase(planId),
    onSuccess(result, planId) {
      // A cancelled purchase resolves with the previous plan.
      if (result.currentPlan.id === planId) showPlan(result);
    },
    onError: showStoreError,
  });
  const restore = useMutation({
    mutationFn: () => billing.restore(),
    onSuccess: showPlan,
    onError: showStoreError,
  });
  const isPending = purchase.isPending || restore.isPending;

  return (
    <QueryScreen title="Plan" query={query}>
      {({ currentPlan, offeredPlans }) => (
        <>
          {offeredPlans.map((plan) => (
            <PlanCard key={plan.id} plan={plan} isCurrent={plan.id === currentPlan.id}>
              <Button
                label={`Switch to ${plan.name}`}
                isLoading={isPending}
                onPress={() => purchase.mutate(plan.id)}
              />
            </PlanCard>
          ))}
          <TextButton
            label="Restore purchases"
            disabled={isPending}
            onPress={() => restore.mutate()}
          />
        </>
      )}
    </QueryScreen>
  );
}

export default function PlanScreen(): ReactNode {
  const { billing } = useDeviceServices();
  if (billing) return <PlanList billing={billing} />;
  return (
    <Screen title="Plan">
      <EmptyState
        icon="workspace-premium"
        title="No plan needed"
        message="You pay only the published fees."
      />
    </Screen>
  );
}
