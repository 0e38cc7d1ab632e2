import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListScreen } from '../../components/common';
import {
  Icon,
  IconTile,
  OptionalTouchable,
  Pills,
  Row,
  Stack,
  Text,
  type Option,
} from '../../components/ui';
import { SUBJECT_ROUTES } from '../../constants/subjects';
import { useDates, useOpenSubject } from '../../hooks';
import { useAuditEvents } from '../../hooks/useTeam';
import type { AuditEntry } from '../../services/api';
import { spacing, type Tone } from '../../theme';
import type { IconName } from '../../types/icons';
import type { ScreenProps } from '../../types/routes';

type Category = AuditEntry['category'];

const CATEGORY_ICONS: Record<Category, { icon: IconName; tone: Tone }> = {
  money: { icon: 'payments', tone: 'brand' },
  sales: { icon: 'receipt-long', tone: 'purple' },
  team: { icon: 'badge', tone: 'info' },
  settings: { icon: 'settings', tone: 'warning' },
};

const CATEGORY_OPTIONS: Option<Category | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'money', label: 'Money' },
  { value: 'sales', label: 'Sales' },
  { value: 'team', label: 'Team' },
  { value: 'settings', label: 'Settings' },
];

/** Unlike `ListRow`, it never truncates, because an entry has no detail screen. */
function AuditRow({ entry }: { entry: AuditEntry }): ReactNode {
  const { category, summary, actorName, targetName, subject, createdAt } = entry;
  const { formatTime } = useDates();
  const openSubject = useOpenSubject();
  const onPress = subject && SUBJECT_ROUTES[subject.type] ? () => openSubject(subject) : undefined;
  return (
    <OptionalTouchable onPress={onPress}>
      <Row style={styles.row}>
        <IconTile {...CATEGORY_ICONS[category]} size={36} />
        <Stack flex={1} gap="xxs">
          <Text variant="strong">{summary}</Text>
          {targetName && <Text>{targetName}</Text>}
          <Text variant="secondary">
            {formatTime(createdAt)} · by {actorName}
          </Text>
        </Stack>
        {onPress && <Icon name="chevron-right" color="textSubtle" />}
      </Row>
    </OptionalTouchable>
  );
}

export default function AuditLogScreen({ route }: ScreenProps<'AuditLog'>): ReactNode {
  const { actorId, actorName } = route.params ?? {};
  const [category, setCategory] = useState<Category>();
  const query = useAuditEvents({ category, actorId });
  const { formatDay } = useDates();
  return (
    <ListScreen
      title="Activity log"
      query={query}
      items={query.data?.items}
      isFiltered={category !== undefined}
      onClearFilters={() => setCategory(undefined)}
      getSectionTitle={(entry) => formatDay(entry.createdAt)}
      renderRow={(entry) => <AuditRow entry={entry} />}
      empty={{
        icon: 'history',
        title: 'No activity yet',
        message: 'Changes to money, the team and settings will appear here, with who made them.',
      }}
    >
      {actorName && <Text color="textSubtle">Everything done by {actorName}</Text>}
      <Pills
        label="Kind of activity"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={setCategory}
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
