import { useState, type ReactNode } from 'react';
import { ActionSheet } from '../../components/common';
import { IconTile, ListRow, Spinner } from '../../components/ui';
import { useBusinessMutation, useConfirm, useDates, useToast } from '../../hooks';
import { resendInvitation, revokeInvitation, type Invitation } from '../../services/api';

export function InvitationRow({ invitation }: { invitation: Invitation }): ReactNode {
  const { id: invitationId, email, roleName, expiresAt, isExpired, isManageable } = invitation;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { formatDay } = useDates();
  const confirm = useConfirm();
  const showToast = useToast();
  const resend = useBusinessMutation((businessId) =>
    resendInvitation({ path: { businessId, invitationId } }),
  );
  const revoke = useBusinessMutation((businessId) =>
    revokeInvitation({ path: { businessId, invitationId } }),
  );
  const isPending = resend.isPending || revoke.isPending;

  async function confirmRevoke(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Cancel this invitation?',
      message: `${email} won’t be able to join with it.`,
      confirmLabel: 'Cancel invitation',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) revoke.mutate(undefined, () => showToast('Invitation cancelled'));
  }

  return (
    <>
      <ListRow
        title={email}
        subtitle={isExpired ? roleName : `${roleName} · Expires ${formatDay(expiresAt)}`}
        leading={<IconTile icon="mail" tone={isExpired ? 'neutral' : 'warning'} isRound />}
        status={isExpired ? { label: 'Expired', tone: 'danger' } : undefined}
        trailing={isPending ? <Spinner /> : undefined}
        onPress={isManageable && !isPending ? () => setIsSheetOpen(true) : undefined}
      />
      <ActionSheet
        title={`Invited as ${roleName}`}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          {
            label: 'Resend invitation',
            description: email,
            icon: 'send',
            tone: 'info',
            onPress: () => resend.mutate(undefined, () => showToast('Invitation sent again')),
          },
          { label: 'Cancel invitation', icon: 'cancel', tone: 'danger', onPress: confirmRevoke },
        ]}
      />
    </>
  );
}
