import { useMemo, type ReactNode } from 'react';
import { useWatch, type Control, type FieldValues, type FieldPathByValue } from 'react-hook-form';
import type { RoleList } from '../../services/api';
import { SelectField } from '../../components/form';
import { PermissionSummary } from './PermissionSummary';

interface RoleFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  roleList: RoleList;
}

/** Offers the roles that the user may give, and explains the selected one. */
export function RoleField<Values extends FieldValues>({
  control,
  name,
  roleList: { roles, catalogue },
}: RoleFieldProps<Values>): ReactNode {
  const selectedId: string = useWatch({ control, name });
  const selectedRole = roles.find(({ id }) => id === selectedId);
  const options = useMemo(
    () =>
      roles
        .filter((role) => role.isAssignable)
        .map((role) => ({ value: role.id, label: role.name, description: role.description })),
    [roles],
  );
  return (
    <>
      <SelectField
        control={control}
        name={name}
        label="Role"
        icon="badge"
        options={options}
        valueText={selectedRole?.name}
        hint={selectedRole?.description}
        required="Choose a role."
      />
      {selectedRole && <PermissionSummary role={selectedRole} catalogue={catalogue} />}
    </>
  );
}
