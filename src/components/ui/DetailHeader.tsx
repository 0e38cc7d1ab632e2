import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Stack } from './Stack';
import { StatusBadge, type Status } from './StatusBadge';
import { Text } from './Text';

interface DetailHeaderProps {
  /** An `Avatar` or an `IconTile`. */
  leading: ReactNode;
  title: string;
  message?: string | null;
  status?: Status;
}

/** The centred heading of a detail screen. */
export function DetailHeader({ leading, title, message, status }: DetailHeaderProps): ReactNode {
  return (
    <Stack align="center" gap="sm" style={styles.header}>
      {leading}
      <Stack gap="xs" style={styles.text}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        {message && (
          <Text color="textSubtle" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {status && <StatusBadge {...status} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
  text: { alignSelf: 'stretch' },
});
