import type { ReactNode } from 'react';
import { QueryScreen } from '../../components/common';
import {
  Button,
  IconTile,
  ListCard,
  ListRow,
  ListSkeleton,
  Section,
  Spinner,
  Text,
  TextButton,
} from '../../components/ui';
import { useApiMutation, useConfirm, useDates, useToast, useUserQuery } from '../../hooks';
import {
  deleteOtherSessions,
  deleteSession,
  listSessions,
  type DeviceSession,
} from '../../services/api';

function SessionRow({ session }: { session: DeviceSession }): ReactNode {
  const { id, deviceName, isCurrent, createdAt, lastUsedAt } = session;
  const { formatDay } = useDates();
  const confirm = useConfirm();
  const showToast = useToast();
  const revoke = useApiMutation(() => deleteSession({ path: { sessionId: id } }));

  async function confirmRevoke(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Sign out ${deviceName}?`,
      message: 'If you don’t recognise it, change your password too.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) revoke.mutate(undefined, () => showToast('Device signed out'));
  }

  const revokeButton = revoke.isPending ? (
    <Spinner />
  ) : (
    <TextButton
      label="Sign out"
      accessibilityLabel={`Sign out ${deviceName}`}
      color="danger"
      onPress={confirmRevoke}
    />
  );
  return (
    <ListRow
      title={deviceName}
      subtitle={`Signed in: ${formatDay(createdAt)}\nLast used: ${isCurrent ? 'Now' : formatDay(lastUsedAt)}`}
      subtitleLineCount={4}
      leading={<IconTile icon="smartphone" tone={isCurrent ? 'brand' : 'info'} />}
      trailing={!isCurrent && revokeButton}
    />
  );
}

function SessionSection({
  title,
  sessions,
}: {
  title: string;
  sessions: DeviceSession[];
}): ReactNode {
  return (
    <Section title={title}>
      {sessions.length === 0 ? (
        <Text color="textSubtle">You’re not signed in anywhere else.</Text>
      ) : (
        <ListCard>
          {sessions.map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

export default function DevicesScreen(): ReactNode {
  const confirm = useConfirm();
  const showToast = useToast();
  const query = useUserQuery(['sessions'], () => listSessions());
  const revokeOthers = useApiMutation(() => deleteOtherSessions());

  async function confirmRevokeOthers(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Sign out all other devices?',
      message: 'You’ll stay signed in on this phone.',
      confirmLabel: 'Sign them out',
      isDestructive: true,
    });
    if (isConfirmed) revokeOthers.mutate(undefined, () => showToast('Other devices signed out'));
  }

  return (
    <QueryScreen
      title="Signed-in devices"
      query={query}
      skeleton={<ListSkeleton />}
      renderFooter={({ items }) =>
        items.length > 1 && (
          <Button
            variant="dangerSecondary"
            label="Sign out all other devices"
            isLoading={revokeOthers.isPending}
            onPress={confirmRevokeOthers}
          />
        )
      }
    >
      {({ items }) => (
        <>
          <SessionSection
            title="This phone"
            sessions={items.filter(({ isCurrent }) => isCurrent)}
          />
          <SessionSection
            title="Other devices"
            sessions={items.filter(({ isCurrent }) => !isCurrent)}
          />
        </>
      )}
    </QueryScreen>
  );
}
