import { useState, type ReactNode } from 'react';
import { EmptyState, NoResultsState, QueryScreen } from '../../components/common';
import { Avatar, ListCard, ListRow, ListSkeleton, SearchBar, Section } from '../../components/ui';
import { useAccount, useAppNavigation } from '../../hooks';
import { useTeam } from '../../hooks/useTeam';
import type { Team, TeamMember } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { matchesSearch } from '../../utils/search';
import { formatCount } from '../../utils/text';
import { InvitationRow } from './InvitationRow';
import { getMemberName } from './members';

const MIN_SEARCHABLE_ROW_COUNT = 8;

function MemberRow({ member }: { member: TeamMember }): ReactNode {
  const navigation = useAppNavigation();
  const isSelf = useAccount().user.id === member.userId;
  const name = getMemberName(member);
  return (
    <ListRow
      title={name}
      subtitle={isSelf ? `${member.roleName} · You` : member.roleName}
      leading={<Avatar name={name} tone={isSelf ? 'inverse' : undefined} />}
      onPress={() => navigation.navigate('TeamMember', { userId: member.userId })}
    />
  );
}

function TeamList({ team, onInvite }: { team: Team; onInvite: () => void }): ReactNode {
  const [search, setSearch] = useState('');
  const rowCount = team.members.length + team.invitations.length;
  const members = team.members.filter(({ displayName, email, roleName }) =>
    matchesSearch(search, displayName, email, roleName),
  );
  const invitations = team.invitations.filter(({ email, roleName }) =>
    matchesSearch(search, email, roleName),
  );
  return (
    <>
      {(rowCount >= MIN_SEARCHABLE_ROW_COUNT || search !== '') && (
        <SearchBar value={search} onChangeText={setSearch} placeholder="Name, email or role" />
      )}
      {members.length > 0 && (
        <Section title={formatCount(members.length, 'member')}>
          <ListCard>
            {members.map((member) => (
              <MemberRow key={member.userId} member={member} />
            ))}
          </ListCard>
        </Section>
      )}
      {invitations.length > 0 && (
        <Section title="Invited">
          <ListCard>
            {invitations.map((invitation) => (
              <InvitationRow key={invitation.id} invitation={invitation} />
            ))}
          </ListCard>
        </Section>
      )}
      {members.length + invitations.length === 0 && (
        <NoResultsState onClear={() => setSearch('')} />
      )}
      {rowCount === 1 && (
        <EmptyState
          icon="group-add"
          title="It’s just you so far"
          message="Give staff their own sign-in, and choose what each of them can do."
          action={{ label: 'Send an invitation', onPress: onInvite }}
        />
      )}
    </>
  );
}

export default function TeamScreen({ navigation }: ScreenProps<'Team'>): ReactNode {
  const openInvite = (): void => navigation.navigate('InviteMember');
  return (
    <QueryScreen
      title="Team"
      query={useTeam()}
      skeleton={<ListSkeleton />}
      addAction={{ label: 'Invite someone', onPress: openInvite }}
    >
      {(team) => <TeamList team={team} onInvite={openInvite} />}
    </QueryScreen>
  );
}
