import type { ReactNode } from 'react';
import { Button } from '../../components/ui';
import { useBusiness, useBusinessMutation, useConfirm } from '../../hooks';
import { leaveBusiness } from '../../services/api';

/** Leaving refreshes the account, which replaces the whole stack. */
export function LeaveButton(): ReactNode {
  const business = useBusiness();
  const confirm = useConfirm();
  const leave = useBusinessMutation((businessId) => leaveBusiness({ path: { businessId } }));

  async function confirmLeave(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Leave ${business.name}?`,
      message: 'You’ll need a new invitation to come back.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) leave.mutate();
  }

  return (
    <Button
      variant="dangerSecondary"
      icon="logout"
      label="Leave this business"
      onPress={confirmLeave}
      isLoading={leave.isPending}
    />
  );
}
