import type { ReactNode } from 'react';
import { EmptyState, QueryScreen } from '../../components/common';
import {
  Avatar,
  Banner,
  Button,
  Card,
  DetailHeader,
  DetailRow,
  IconTile,
  ListCard,
  ListRow,
} from '../../components/ui';
import {
  useAccount,
  useAppNavigation,
  useBusinessMutation,
  useConfirm,
  useDates,
  usePermissions,
  useToast,
} from '../../hooks';
import { useTeam } from '../../hooks/useTeam';
import { removeMember, type TeamMember } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { LeaveButton } from './LeaveButton';
import { findMember, getMemberName, MISSING_MEMBER_STATE } from './members';

function RemoveButton({ member }: { member: TeamMember }): ReactNode {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const remove = useBusinessMutation((businessId) =>
    removeMember({ path: { businessId, userId: member.userId } }),
  );

  async function confirmRemove(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${getMemberName(member)}?`,
      message:
        'They lose access at once, and transfers they scheduled will pause. Their past work stays in your records.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    remove.mutate(undefined, () => {
      showToast('Removed from the team');
      navigation.goBack();
    });
  }

  return (
    <Button
      variant="dangerSecondary"
      icon="person-remove"
      label="Remove from team"
      onPress={confirmRemove}
      isLoading={remove.isPending}
    />
  );
}

function MemberDetails({ member }: { member: TeamMember }): ReactNode {
  const { userId, roleId, isOwner, isManageable } = member;
  const name = getMemberName(member);
  const navigation = useAppNavigation();
  const isSelf = useAccount().user.id === userId;
  const { hasPermission } = usePermissions();
  const { formatDateAndTime } = useDates();
  const canGrantOwnership = !isOwner && hasPermission('owner.manage');
  const canViewActivity = hasPermission('audit.view');
  return (
    <>
      <DetailHeader
        leading={<Avatar name={name} size={72} tone={isSelf ? 'inverse' : undefined} />}
        title={name}
        message={member.displayName && member.email}
      />
      <Card>
        <DetailRow
          label="Role"
          value={member.roleName}
          onPress={() => navigation.navigate('RoleDetail', { roleId })}
        />
        <DetailRow label="Joined" value={formatDateAndTime(member.joinedAt)} />
      </Card>
      {(isManageable || canViewActivity) && (
        <ListCard>
          {isManageable && (
            <ListRow
              title="Change role"
              leading={<IconTile icon="badge" tone="info" size={36} />}
              onPress={() => navigation.navigate('ChangeRole', { userId })}
            />
          )}
          {canGrantOwnership && (
            <ListRow
              title="Make owner"
              leading={<IconTile icon="key" tone="warning" size={36} />}
              onPress={() => navigation.navigate('GrantOwnership', { userId })}
            />
          )}
          {canViewActivity && (
            <ListRow
              title="See activity"
              leading={<IconTile icon="history" tone="purple" size={36} />}
              onPress={() => navigation.push('AuditLog', { actorId: userId, actorName: name })}
            />
          )}
        </ListCard>
      )}
      {isManageable ? (
        isSelf ? (
          <LeaveButton />
        ) : (
          <RemoveButton member={member} />
        )
      ) : (
        <Banner
          icon="info"
          tone="info"
          message={
            isSelf
              ? 'You’re the only owner. To change your role or leave, make someone else an owner first.'
              : 'Their role can do more than yours, so you can’t change or remove them.'
          }
        />
      )}
    </>
  );
}

export default function TeamMemberScreen({ route }: ScreenProps<'TeamMember'>): ReactNode {
  return (
    <QueryScreen title="Team member" query={useTeam()}>
      {(team) => {
        const member = findMember(team, route.params.userId);
        return member ? (
          <MemberDetails member={member} />
        ) : (
          <EmptyState {...MISSING_MEMBER_STATE} />
        );
      }}
    </QueryScreen>
  );
}
