import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen, QueryGate } from '../../components/common';
import { CounterpartyCard } from '../../components/ui';
import {
  useAccount,
  useAppNavigation,
  useBusinessMutation,
  useConfirm,
  useFormSubmit,
  useToast,
} from '../../hooks';
import { useRoles } from '../../hooks/useTeam';
import {
  changeMemberRole,
  type ChangeMemberRoleData,
  type RoleList,
  type TeamMember,
} from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { MemberGate } from './MemberGate';
import { getMemberName } from './members';
import { RoleField } from './RoleField';

const TITLE = 'Change role';

function RoleChangeForm({
  member,
  roleList,
}: {
  member: TeamMember;
  roleList: RoleList;
}): ReactNode {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const isSelf = useAccount().user.id === member.userId;
  const form = useForm({ defaultValues: { roleId: member.roleId } });
  const change = useBusinessMutation((businessId, body: ChangeMemberRoleData['body']) =>
    changeMemberRole({ path: { businessId, userId: member.userId }, body }),
  );

  function confirmOwnChange(): Promise<boolean> {
    return confirm({
      title: 'Change your own role?',
      message: 'You won’t be able to change it back yourself.',
      confirmLabel: 'Change my role',
      isDestructive: true,
    });
  }

  const submit = useFormSubmit(form, async (values) => {
    if (isSelf && !(await confirmOwnChange())) return;
    await change.mutateAsync(values);
    showToast('Role changed');
    // The user's new role may not open the screens below this one.
    if (isSelf) navigation.popToTop();
    else navigation.goBack();
  });

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submit={{ label: 'Save', onPress: submit, disabled: !form.formState.isDirty }}
    >
      <CounterpartyCard
        name={getMemberName(member)}
        description={`Current role: ${member.roleName}`}
      />
      <RoleField control={form.control} name="roleId" roleList={roleList} />
    </FormScreen>
  );
}

export default function ChangeRoleScreen({ route }: ScreenProps<'ChangeRole'>): ReactNode {
  const rolesQuery = useRoles();
  return (
    <MemberGate title={TITLE} userId={route.params.userId}>
      {(member) => (
        <QueryGate title={TITLE} query={rolesQuery}>
          {(roleList) => <RoleChangeForm member={member} roleList={roleList} />}
        </QueryGate>
      )}
    </MemberGate>
  );
}
