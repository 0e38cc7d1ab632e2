import type { ReactNode } from 'react';
import { QueryScreen } from '../../components/common';
import { useBusiness } from '../../hooks';
import { useRoles } from '../../hooks/useTeam';
import { LeaveButton } from './LeaveButton';
import { RoleOverview } from './RoleOverview';

export default function MembershipScreen(): ReactNode {
  const { roleName } = useBusiness();
  return (
    <QueryScreen title="Your role" query={useRoles()}>
      {({ roles, catalogue }) => (
        <>
          <RoleOverview role={roles.find(({ name }) => name === roleName)} catalogue={catalogue} />
          <LeaveButton />
        </>
      )}
    </QueryScreen>
  );
}
