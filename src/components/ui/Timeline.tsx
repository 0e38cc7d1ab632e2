import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, spacing } from '../../theme';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const MARKERS = {
  done: { name: 'check-circle', color: 'brand' },
  current: { name: 'timelapse', color: 'warning' },
  upcoming: { name: 'radio-button-unchecked', color: 'inactive' },
  failed: { name: 'cancel', color: 'danger' },
} as const;

export interface TimelineStep {
  title: string;
  state: keyof typeof MARKERS;
  /** Formatted, for example `Today 09:14`. */
  time?: string;
  description?: string;
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactNode {
  const styles = useStyles();
  return (
    <View role="list">
      {steps.map(({ title, state, time, description }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={index} role="listitem" gap="sm" align="stretch">
            <View accessible role="img" aria-label={state} style={styles.marker}>
              <Icon {...MARKERS[state]} size={20} />
              {!isLast && <View style={styles.connector} />}
            </View>
            <Stack flex={1} gap="none" style={!isLast && styles.spaced}>
              <Row gap="none" justify="space-between" style={styles.heading}>
                <Text variant="strong" style={styles.title}>
                  {title}
                </Text>
                {time && <Text variant="secondary">{time}</Text>}
              </Row>
              {description && <Text variant="secondary">{description}</Text>}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.outline },
  spaced: { paddingBottom: spacing.md },
  heading: { flexWrap: 'wrap' },
  title: { flexShrink: 1, marginRight: spacing.sm },
}));
