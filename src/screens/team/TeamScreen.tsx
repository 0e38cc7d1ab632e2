import type { ReactNode } from 'react';
import { EmptyState, QueryScreen } from '../../components/common';
import { Avatar, ListCard, ListRow, ListSkeleton, Section } from '../../components/ui';
import { useAccount } from '../../hooks';
import { useTeam } from '../../hooks/useTeam';
import type { ScreenProps } from '../../types/routes';
import { formatCount } from '../../utils/text';
import { InvitationRow } from './InvitationRow';
import { getMemberName } from './members';

export default function TeamScreen({ navigation }: ScreenProps<'Team'>): ReactNode {
  const { user } = useAccount();
  const openInvite = (): void => navigation.navigate('InviteMember');
  return (
    <QueryScreen
      title="Team"
      query={useTeam()}
      skeleton={<ListSkeleton />}
      addAction={{ label: 'Invite someone', onPress: openInvite }}
    >
      {({ members, invitations }) => (
        <>
          <Section title={formatCount(members.length, 'member')}>
            <ListCard>
              {members.map((member) => (
                <ListRow
                  key={member.userId}
                  title={getMemberName(member)}
                  subtitle={
                    member.userId === user.id ? `${member.roleName} · You` : member.roleName
                  }
                  leading={
                    <Avatar
                      name={getMemberName(member)}
                      tone={member.userId === user.id ? 'inverse' : undefined}
                    />
                  }
                  onPress={() => navigation.navigate('TeamMember', { userId: member.userId })}
                />
              ))}
            </ListCard>
          </Section>
          {invitations.length > 0 && (
            <Section title="Invited">
              <ListCard>
                {invitations.map((invitation) => (
                  <InvitationRow key={invitation.id} invitation={invitation} />
                ))}
              </ListCard>
            </Section>
          )}
          {members.length === 1 && invitations.length === 0 && (
            <EmptyState
              icon="group-add"
              title="It’s just you so far"
              message="Give staff their own sign-in, and choose what each of them can do."
              action={{ label: 'Send an invitation', onPress: openInvite }}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}
