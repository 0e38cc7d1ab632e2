import type { ReactNode } from 'react';
import { InvitationCard } from '../../components/business/InvitationCard';
import { EmptyState, QueryScreen } from '../../components/common';
import { Button, DetailHeader, IconButton, IconTile, ListSkeleton } from '../../components/ui';
import { useAccount, useRefreshQueries } from '../../hooks';
import { useReceivedInvitations } from '../../hooks/useBusinesses';
import type { ScreenProps } from '../../types/routes';

export default function NoBusinessScreen({ navigation }: ScreenProps<'NoBusiness'>): ReactNode {
  const { user } = useAccount();
  const refreshQueries = useRefreshQueries();
  return (
    <QueryScreen
      title="Your businesses"
      query={useReceivedInvitations()}
      skeleton={<ListSkeleton />}
      actions={
        <IconButton
          icon="settings"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        <Button
          variant="secondary"
          icon="add"
          label="Add a business"
          onPress={() => navigation.navigate('AddBusiness')}
        />
      }
    >
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon="storefront"
            title="You’re not in a business"
            message={`Ask an owner or admin to invite ${user.email}, or add a business of your own.`}
            action={{ label: 'Check for invitations', icon: 'refresh', onPress: refreshQueries }}
          />
        ) : (
          <>
            <DetailHeader
              leading={<IconTile icon="mail" size={60} isRound />}
              title="You’re invited"
              message="Accept to start working with the team."
            />
            {items.map((invitation) => (
              <InvitationCard key={invitation.id} invitation={invitation} />
            ))}
          </>
        )
      }
    </QueryScreen>
  );
}
