import type { ReactNode } from 'react';
import { EmptyState } from '../../components/common';
import { DetailHeader, IconTile } from '../../components/ui';
import type { PermissionInfo, Role } from '../../services/api';
import { PermissionSummary } from './PermissionSummary';

export function RoleIcon({ role, size }: { role: Role; size?: number }): ReactNode {
  return role.isBuiltIn ? (
    <IconTile icon="badge" tone="info" size={size} />
  ) : (
    <IconTile icon="tune" tone="purple" size={size} />
  );
}

export function RoleOverview({
  role,
  catalogue,
}: {
  role: Role | undefined;
  catalogue: PermissionInfo[];
}): ReactNode {
  if (!role) {
    return (
      <EmptyState
        icon="search-off"
        tone="info"
        title="This role isn’t here any more"
        message="It was renamed or deleted. Go back to see the current roles."
      />
    );
  }
  return (
    <>
      <DetailHeader
        leading={<RoleIcon role={role} size={60} />}
        title={role.name}
        message={role.description}
      />
      <PermissionSummary role={role} catalogue={catalogue} />
    </>
  );
}
