import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FormScreen } from '../../components/common';
import { PasswordField } from '../../components/form';
import { Banner, CounterpartyCard, RadioList, type Option } from '../../components/ui';
import { useAppNavigation, useBusinessMutation, useFormSubmit, useToast } from '../../hooks';
import { grantOwnership, type GrantOwnershipData, type TeamMember } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { MemberGate } from './MemberGate';
import { getMemberName } from './members';

type Values = GrantOwnershipData['body'];

const TITLE = 'Make owner';

const MODE_OPTIONS: Option<Values['mode']>[] = [
  { value: 'share', label: 'Share ownership', description: 'You stay an owner too.' },
  { value: 'transfer', label: 'Transfer ownership', description: 'You become an Admin.' },
];

function OwnershipForm({ member }: { member: TeamMember }): ReactNode {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const form = useForm<Values>({ defaultValues: { mode: 'share', password: '' } });
  const { field: mode } = useController({ control: form.control, name: 'mode' });
  const grant = useBusinessMutation((businessId, body: Values) =>
    grantOwnership({ path: { businessId, userId: member.userId }, body }),
  );
  const submit = useFormSubmit(form, async (values) => {
    await grant.mutateAsync(values);
    showToast(`${getMemberName(member)} is now an owner`);
    navigation.goBack();
  });
  return (
    <FormScreen
      title={TITLE}
      form={form}
      confirmsDiscard={false}
      submit={{
        label: mode.value === 'share' ? 'Add as owner' : 'Transfer ownership',
        onPress: submit,
      }}
    >
      <CounterpartyCard
        name={getMemberName(member)}
        description={member.displayName && member.email}
      />
      <Banner
        icon="warning"
        message="An owner controls all the money, and can remove you or delete the business."
      />
      <RadioList
        label="Ownership"
        options={MODE_OPTIONS}
        value={mode.value}
        onChange={mode.onChange}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Your password"
        required="Enter your password."
        onSubmit={submit}
      />
    </FormScreen>
  );
}

export default function GrantOwnershipScreen({ route }: ScreenProps<'GrantOwnership'>): ReactNode {
  return (
    <MemberGate title={TITLE} userId={route.params.userId}>
      {(member) => <OwnershipForm member={member} />}
    </MemberGate>
  );
}
