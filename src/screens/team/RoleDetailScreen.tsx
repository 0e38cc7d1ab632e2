import type { ReactNode } from 'react';
import { QueryScreen } from '../../components/common';
import { Banner, Button, ButtonRow } from '../../components/ui';
import {
  useAppNavigation,
  useBusinessMutation,
  useConfirm,
  usePermissions,
  useToast,
} from '../../hooks';
import { useRoles } from '../../hooks/useTeam';
import { deleteRole, type Role } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { formatCount } from '../../utils/text';
import { RoleOverview } from './RoleOverview';

function DeleteButton({ role }: { role: Role }): ReactNode {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const remove = useBusinessMutation((businessId) =>
    deleteRole({ path: { businessId, roleId: role.id } }),
  );

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${role.name}?`,
      message: 'Nobody has this role, so nobody’s access changes.',
      confirmLabel: 'Delete role',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    remove.mutate(undefined, () => {
      showToast('Role deleted');
      navigation.goBack();
    });
  }

  return (
    <Button
      variant="dangerSecondary"
      label="Delete"
      onPress={confirmDelete}
      isLoading={remove.isPending}
    />
  );
}

export default function RoleDetailScreen({
  navigation,
  route,
}: ScreenProps<'RoleDetail'>): ReactNode {
  const { roleId } = route.params;
  const query = useRoles();
  const canManageRoles = usePermissions().hasPermission('role.manage');
  const role = query.data?.roles.find(({ id }) => id === roleId);

  function renderFooter(): ReactNode {
    if (!role || !canManageRoles) return null;
    if (!role.isEditable) {
      return (
        <Button
          variant="secondary"
          icon="content-copy"
          label="Make a custom copy"
          onPress={() => navigation.navigate('RoleEditor', { copyOfId: roleId })}
        />
      );
    }
    return (
      <ButtonRow>
        {role.usageCount === 0 && <DeleteButton role={role} />}
        <Button
          icon="edit"
          label="Edit"
          onPress={() => navigation.navigate('RoleEditor', { roleId })}
        />
      </ButtonRow>
    );
  }

  return (
    <QueryScreen title="Role" query={query} renderFooter={renderFooter}>
      {({ catalogue }) => (
        <>
          <RoleOverview role={role} catalogue={catalogue} />
          {role?.isEditable && role.usageCount > 0 && (
            <Banner
              icon="info"
              tone="info"
              message={`In use by ${formatCount(role.usageCount, 'person', 'people')}, counting invitations. You can delete it once nobody has it.`}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}
