import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { TextButton, type Action } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** `label` is small and capitalised; `heading` is the size of "Recent transactions" on Home. */
  variant?: 'label' | 'heading';
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, variant = 'label', action, children }: SectionProps): ReactNode {
  return (
    <Stack gap="sm" style={styles.section}>
      <Row style={action && styles.headerWithAction}>
        <Text
          variant={variant === 'label' ? 'label' : 'section'}
          role="heading"
          style={styles.title}
        >
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  headerWithAction: { marginVertical: -spacing.sm },
  title: { flex: 1 },
});
