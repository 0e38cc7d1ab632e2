import type { ReactNode } from 'react';
import { useApiMutation, useConfirm, useToast } from '../../hooks';
import { useOpenNewBusiness } from '../../hooks/useBusinesses';
import { acceptInvitation, declineInvitation, type ReceivedInvitation } from '../../services/api';
import { Avatar, Button, ButtonRow, Card, Row, Stack, Text } from '../ui';

export function InvitationCard({ invitation }: { invitation: ReceivedInvitation }): ReactNode {
  const { businessName, roleName, inviterEmail } = invitation;
  const path = { invitationId: invitation.id };
  const confirm = useConfirm();
  const showToast = useToast();
  const openNewBusiness = useOpenNewBusiness();
  const accept = useApiMutation(async () => {
    const response = await acceptInvitation({ path });
    await openNewBusiness(response.data.businessId);
    return response;
  });
  const decline = useApiMutation(() => declineInvitation({ path }));

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Decline this invitation?',
      message: `To join ${businessName} later, you’ll need a new one.`,
      confirmLabel: 'Decline',
      isDestructive: true,
    });
    if (isConfirmed) decline.mutate(undefined, () => showToast('Invitation declined'));
  }

  return (
    <Card>
      <Row>
        <Avatar name={businessName} />
        <Stack flex={1} gap="xxs">
          <Text variant="rowTitle">{businessName}</Text>
          <Text variant="secondary">
            Invited as {roleName} by {inviterEmail}
          </Text>
        </Stack>
      </Row>
      <ButtonRow>
        <Button
          variant="neutral"
          size="small"
          label="Decline"
          onPress={confirmDecline}
          isLoading={decline.isPending}
          disabled={accept.isPending}
        />
        <Button
          size="small"
          label="Accept"
          onPress={() => accept.mutate(undefined, () => showToast(`Welcome to ${businessName}`))}
          isLoading={accept.isPending}
          disabled={decline.isPending}
        />
      </ButtonRow>
    </Card>
  );
}
