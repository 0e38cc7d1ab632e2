import type { ReactNode } from 'react';
import { QueryScreen } from '../../components/common';
import { Banner, ListCard, ListRow, ListSkeleton, Section } from '../../components/ui';
import { useAppNavigation, usePermissions } from '../../hooks';
import { useRoles } from '../../hooks/useTeam';
import type { Role } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { formatCount } from '../../utils/text';
import { RoleIcon } from './RoleOverview';

function RoleSection({ title, roles }: { title: string; roles: Role[] }): ReactNode {
  const navigation = useAppNavigation();
  if (roles.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {roles.map((role) => (
          <ListRow
            key={role.id}
            title={
              role.usageCount > 0
                ? `${role.name} · ${formatCount(role.usageCount, 'person', 'people')}`
                : role.name
            }
            subtitle={role.description}
            subtitleLineCount={3}
            leading={<RoleIcon role={role} />}
            onPress={() => navigation.navigate('RoleDetail', { roleId: role.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export default function RolesScreen({ navigation }: ScreenProps<'Roles'>): ReactNode {
  const canManageRoles = usePermissions().hasPermission('role.manage');
  const openEditor = (): void => navigation.navigate('RoleEditor');
  return (
    <QueryScreen
      title="Roles"
      query={useRoles()}
      skeleton={<ListSkeleton />}
      addAction={canManageRoles ? { label: 'New role', onPress: openEditor } : undefined}
    >
      {({ roles }) => (
        <>
          <RoleSection title="Custom" roles={roles.filter((role) => !role.isBuiltIn)} />
          <RoleSection title="Built in" roles={roles.filter((role) => role.isBuiltIn)} />
          {canManageRoles && roles.every((role) => role.isBuiltIn) && (
            <Banner
              icon="tune"
              tone="purple"
              title="Make your own role"
              message="Choose exactly what it can do"
              onPress={openEditor}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}
