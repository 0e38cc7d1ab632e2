import type { ReactNode } from 'react';
import { EmptyState, QueryGate, Screen } from '../../components/common';
import { useTeam } from '../../hooks/useTeam';
import type { TeamMember } from '../../services/api';
import { findMember, MISSING_MEMBER_STATE } from './members';

interface MemberGateProps {
  title: string;
  userId: string;
  children: (member: TeamMember) => ReactNode;
}

/** Loads the member that a form acts on. */
export function MemberGate({ title, userId, children }: MemberGateProps): ReactNode {
  return (
    <QueryGate title={title} query={useTeam()}>
      {(team) => {
        const member = findMember(team, userId);
        return member ? (
          children(member)
        ) : (
          <Screen title={title}>
            <EmptyState {...MISSING_MEMBER_STATE} />
          </Screen>
        );
      }}
    </QueryGate>
  );
}
