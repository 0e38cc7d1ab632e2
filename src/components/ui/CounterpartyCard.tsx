import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Avatar } from './Avatar';
import { TextButton } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface CounterpartyCardProps {
  /** For example `Customer`. */
  title?: string;
  name: string;
  description?: string | null;
  isVerified?: boolean;
  onChange?: () => void;
}

/** The tinted card of a form's customer or recipient. */
export function CounterpartyCard({
  title,
  name,
  description,
  isVerified,
  onChange,
}: CounterpartyCardProps): ReactNode {
  return (
    <Card tone="brand" title={title} style={styles.card}>
      <Row>
        <Avatar name={name} tone="solid" />
        <Stack flex={1} gap="xxs">
          <Row gap="xs">
            <Text variant="rowTitle" style={styles.name}>
              {name}
            </Text>
            {isVerified && <Icon name="verified" size={16} color="brand" />}
          </Row>
          {description && <Text variant="secondary">{description}</Text>}
        </Stack>
        {onChange && <TextButton label="Change" onPress={onChange} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  name: { flexShrink: 1 },
});
