import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount, useAppNavigation, useBusiness, useReference, useSession } from '../../hooks';
import { useReceivedInvitations } from '../../hooks/useBusinesses';
import { useAppDispatch, useAppSelector } from '../../store';
import { selectBusiness } from '../../store/session';
import { sizes, spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import {
  Avatar,
  Button,
  Icon,
  IconTile,
  RadioRow,
  Section,
  Sheet,
  Stack,
  StatusBadge,
  Text,
  Touchable,
} from '../ui';
import { InvitationCard } from './InvitationCard';

function BusinessOptions({ onSelect }: { onSelect: (businessId: string) => void }): ReactNode {
  const { businesses } = useAccount();
  const activeId = useBusiness().id;
  const { getCountryName } = useReference();
  return (
    <Stack role="radiogroup" aria-label="Business" gap="xs">
      {businesses.map(({ id, name, roleName, country, isAgent }) => (
        <RadioRow
          key={id}
          label={name}
          description={`${roleName} · ${getCountryName(country)}`}
          leading={<Avatar name={name} tone={id === activeId ? 'solid' : undefined} />}
          trailing={isAgent && <StatusBadge label="Agent" tone="purple" />}
          isSelected={id === activeId}
          onPress={() => onSelect(id)}
        />
      ))}
    </Stack>
  );
}

/**
 * The active business's name, which opens the list of businesses and invitations. After a sign-in
 * the list opens by itself if there is anything to choose.
 */
export function BusinessSwitcher(): ReactNode {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { businesses } = useAccount();
  const business = useBusiness();
  const { switchBusiness } = useSession();
  const invitationsQuery = useReceivedInvitations();
  const invitations = invitationsQuery.data?.items ?? [];
  const [isRequested, setIsRequested] = useState(false);

  const isSelectionPending = useAppSelector((state) => state.session.selectedBusinessId === null);
  const hasAlternatives = businesses.length > 1 || invitations.length > 0;
  const isOnlyOption = isSelectionPending && invitationsQuery.isSuccess && !hasAlternatives;

  // Otherwise an invitation that arrives days later would open the sheet unprompted.
  useEffect(() => {
    if (isOnlyOption) void dispatch(selectBusiness(business.id));
  }, [isOnlyOption, dispatch, business.id]);

  function openSheet(): void {
    setIsRequested(true);
    void invitationsQuery.refetch();
  }

  function closeSheet(selectedBusinessId = business.id): void {
    setIsRequested(false);
    void switchBusiness(selectedBusinessId);
  }

  return (
    <>
      <Touchable accessibilityHint="Switches business" onPress={openSheet} style={styles.trigger}>
        <Text variant="section" numberOfLines={1} style={styles.name}>
          {business.name}
        </Text>
        <Icon name="expand-more" />
        {invitations.length > 0 && (
          <View role="img" aria-label={formatCount(invitations.length, 'invitation')}>
            <IconTile icon="mail" tone="info" size={26} isRound />
          </View>
        )}
      </Touchable>
      <Sheet
        title="Your businesses"
        isOpen={isRequested || (isSelectionPending && hasAlternatives && isFocused)}
        onClose={() => closeSheet()}
      >
        <BusinessOptions onSelect={closeSheet} />
        {invitations.length > 0 && (
          <Section title="Invitations">
            {invitations.map((invitation) => (
              <InvitationCard key={invitation.id} invitation={invitation} />
            ))}
          </Section>
        )}
        <Button
          variant="secondary"
          icon="add"
          label="Add a business"
          onPress={() => {
            closeSheet();
            navigation.navigate('AddBusiness');
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the 44-point target from adding height to the header.
  trigger: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
  name: { flexShrink: 1 },
});
