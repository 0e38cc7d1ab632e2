import type { ReactNode } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { FormScreen, QueryGate } from '../../components/common';
import { TextField } from '../../components/form';
import { Banner, ListCard, Section, SwitchRow } from '../../components/ui';
import {
  useAppNavigation,
  useBusinessMutation,
  useFormSubmit,
  usePermissions,
  useToast,
} from '../../hooks';
import { useRoles } from '../../hooks/useTeam';
import {
  createRole,
  updateRole,
  type CreateRoleData,
  type PermissionInfo,
  type Role,
} from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { groupPermissions, togglePermission } from '../../utils/permissions';
import { formatCount } from '../../utils/text';

type Values = CreateRoleData['body'];

function PermissionSwitches({
  control,
  catalogue,
}: {
  control: Control<Values>;
  catalogue: PermissionInfo[];
}): ReactNode {
  const { hasPermission } = usePermissions();
  const { field } = useController({ control, name: 'permissions' });

  function describeEntry({
    permission,
    requires,
    isAlwaysGranted,
  }: PermissionInfo): string | undefined {
    if (isAlwaysGranted) return 'Every role has this';
    if (!hasPermission(permission)) return 'Your own role doesn’t have this';
    const labels = catalogue
      .filter((entry) => requires.includes(entry.permission))
      .map(({ label }) => label);
    return labels.length > 0 ? `Includes: ${labels.join(', ').toLowerCase()}` : undefined;
  }

  return groupPermissions(catalogue).map(({ title, entries }) => (
    <Section key={title} title={title}>
      <ListCard>
        {entries.map((entry) => (
          <SwitchRow
            key={entry.permission}
            label={entry.label}
            description={describeEntry(entry)}
            value={field.value.includes(entry.permission)}
            disabled={entry.isAlwaysGranted || !hasPermission(entry.permission)}
            onChange={() => field.onChange(togglePermission(catalogue, field.value, entry))}
          />
        ))}
      </ListCard>
    </Section>
  ));
}

interface RoleFormProps {
  title: string;
  /** Excludes the owner-only permissions. */
  catalogue: PermissionInfo[];
  /** Undefined for a new role. */
  role?: Role;
  /** The role whose permissions a new role starts with. */
  template?: Role;
}

function RoleForm({ title, catalogue, role, template = role }: RoleFormProps): ReactNode {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const initialEntries = usePermissions()
    .filterPermitted(catalogue)
    .filter((entry) => entry.isAlwaysGranted || template?.permissions.includes(entry.permission));
  const form = useForm<Values>({
    defaultValues: {
      name: role?.name ?? '',
      permissions: initialEntries.map(({ permission }) => permission),
    },
  });
  const save = useBusinessMutation((businessId, body: Values) =>
    role
      ? updateRole({ path: { businessId, roleId: role.id }, body })
      : createRole({ path: { businessId }, body }),
  );
  const submit = useFormSubmit(form, async (values) => {
    await save.mutateAsync(values);
    showToast(role ? 'Role saved' : 'Role created');
    if (role) navigation.goBack();
    else navigation.popTo('Roles');
  });
  return (
    <FormScreen title={title} form={form} submit={{ label: 'Save role', onPress: submit }}>
      {role && role.usageCount > 0 && (
        <Banner
          icon="info"
          tone="info"
          message={`Changes apply at once to ${formatCount(role.usageCount, 'person', 'people')}.`}
        />
      )}
      <TextField
        control={form.control}
        name="name"
        label="Role name"
        icon="badge"
        placeholder="For example, Cashier"
        autoCapitalize="words"
        required="Enter a name for the role."
      />
      <PermissionSwitches control={form.control} catalogue={catalogue} />
    </FormScreen>
  );
}

export default function RoleEditorScreen({ route }: ScreenProps<'RoleEditor'>): ReactNode {
  const { roleId, copyOfId } = route.params ?? {};
  const title = roleId ? 'Edit role' : 'New role';
  return (
    <QueryGate title={title} query={useRoles()}>
      {({ roles, catalogue }) => (
        <RoleForm
          title={title}
          catalogue={catalogue.filter((entry) => !entry.isOwnerOnly)}
          role={roles.find(({ id }) => id === roleId)}
          template={roles.find(({ id }) => id === copyOfId)}
        />
      )}
    </QueryGate>
  );
}
