import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CodeScreen } from '../../components/auth/CodeScreen';
import { QueryScreen } from '../../components/common';
import { Avatar, Banner, Button, ButtonRow, Card, Row, Stack, Text } from '../../components/ui';
import { useAccount, useOpenRoute, useSession, useToast, useUserQuery } from '../../hooks';
import { useCodeStep } from '../../hooks/useCodeStep';
import {
  createDeletionRequest,
  getUserDeletionBlockers,
  sendDeletionCode,
  type UserDeletionBlockers,
} from '../../services/api';
import { DeletionConsequences, type Consequence } from './DeletionConsequences';
import { DeletionFormScreen } from './DeletionFormScreen';

const TITLE = 'Delete your account';

const CONSEQUENCES: Consequence[] = [
  { icon: 'person-off', text: 'We erase your name, email, phone number, password and PIN.' },
  { icon: 'logout', text: 'You leave every business and are signed out everywhere.' },
  {
    icon: 'gavel',
    text: 'Records of payments, invoices and transfers are kept, as the law requires.',
  },
];

function OwnedBusinessCard({ id, name }: UserDeletionBlockers['businesses'][number]): ReactNode {
  const openRoute = useOpenRoute();
  const { switchBusiness } = useSession();
  const isActive = useAccount().business?.id === id;
  return (
    <Card>
      <Row>
        <Avatar name={name} />
        <Stack flex={1} gap="xxs">
          <Text variant="rowTitle">{name}</Text>
          <Text variant="secondary">You’re the only owner</Text>
        </Stack>
      </Row>
      {isActive ? (
        <ButtonRow>
          <Button
            size="small"
            variant="secondary"
            label="Choose an owner"
            onPress={() => openRoute('Team')}
          />
          <Button
            size="small"
            variant="dangerSecondary"
            label="Delete business"
            onPress={() => openRoute('DeleteBusiness')}
          />
        </ButtonRow>
      ) : (
        <Button
          size="small"
          variant="secondary"
          label="Switch to this business"
          onPress={() => switchBusiness(id)}
        />
      )}
    </Card>
  );
}

function DeletionForm(): ReactNode {
  const { clearDeletedAccount } = useSession();
  const { id: userId, email } = useAccount().user;
  const showToast = useToast();
  const form = useForm({ defaultValues: { password: '' } });
  const { submit, codeProps } = useCodeStep(form, {
    sendCode: (body) => sendDeletionCode({ body }),
    async verifyCode(_values, code) {
      await createDeletionRequest({ body: { code } });
      await clearDeletedAccount(userId);
      showToast('Your account is closed. We’ve emailed you a confirmation.');
    },
  });

  if (codeProps) return <CodeScreen title={TITLE} email={email} {...codeProps} />;
  return (
    <DeletionFormScreen
      title={TITLE}
      warning="Your account is deleted as soon as you enter the code."
      consequences={CONSEQUENCES}
      form={form}
      submit={{ label: 'Email me a code to delete', onPress: submit }}
    />
  );
}

export default function DeleteAccountScreen(): ReactNode {
  const query = useUserQuery(['deletionBlockers'], () => getUserDeletionBlockers(), { gcTime: 0 });
  if (query.data?.businesses.length === 0) return <DeletionForm />;
  return (
    <QueryScreen title={TITLE} query={query}>
      {({ businesses }) => (
        <>
          <Banner
            icon="storefront"
            title="A business needs an owner"
            message="Make someone else an owner, or delete the business. Then come back here."
          />
          {businesses.map((business) => (
            <OwnedBusinessCard key={business.id} {...business} />
          ))}
          <DeletionConsequences consequences={CONSEQUENCES} />
        </>
      )}
    </QueryScreen>
  );
}
