import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen, QueryGate } from '../../components/common';
import { EmailField } from '../../components/form';
import { useAppNavigation, useBusinessMutation, useFormSubmit, useToast } from '../../hooks';
import { useRoles } from '../../hooks/useTeam';
import { createInvitation, type CreateInvitationData, type RoleList } from '../../services/api';
import { RoleField } from './RoleField';

const TITLE = 'Invite someone';

function InvitationForm({ roleList }: { roleList: RoleList }): ReactNode {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const form = useForm({ defaultValues: { email: '', roleId: '' } });
  const invite = useBusinessMutation((businessId, body: CreateInvitationData['body']) =>
    createInvitation({ path: { businessId }, body }),
  );
  const submit = useFormSubmit(form, async (values) => {
    await invite.mutateAsync(values);
    showToast('Invitation sent');
    navigation.goBack();
  });
  return (
    <FormScreen
      title={TITLE}
      form={form}
      submit={{ label: 'Send invitation', onPress: submit }}
      offlineMessage="Invitations need a connection"
    >
      <EmailField
        control={form.control}
        name="email"
        label="Email"
        autoComplete="off"
        hint="They’ll sign in to Tillwell with this address."
        required="Enter their email address."
      />
      <RoleField control={form.control} name="roleId" roleList={roleList} />
    </FormScreen>
  );
}

export default function InviteMemberScreen(): ReactNode {
  return (
    <QueryGate title={TITLE} query={useRoles()}>
      {(roleList) => <InvitationForm roleList={roleList} />}
    </QueryGate>
  );
}
