import type { EmptyStateProps } from '../../components/common/States';
import type { Team, TeamMember } from '../../services/api';

export function getMemberName({ displayName, email }: TeamMember): string {
  return displayName ?? email;
}

export function findMember(team: Team, userId: string): TeamMember | undefined {
  return team.members.find((member) => member.userId === userId);
}

export const MISSING_MEMBER_STATE: EmptyStateProps = {
  icon: 'person-off',
  tone: 'info',
  title: 'No longer on the team',
  message: 'To give them access again, send a new invitation from Team.',
};
