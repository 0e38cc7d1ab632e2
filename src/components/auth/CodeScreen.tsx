import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Screen } from '../common';
import { CodeEntry } from '../form';
import { IconTile, Stack, Text } from '../ui';

interface CodeScreenProps {
  title: string;
  email: string;
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
  /** Returns to the form that requested the code. */
  onBack: () => void;
}

/**
 * The second step of a form. It renders in the form's route, so that the form keeps its values and
 * no password enters the navigation state.
 */
export function CodeScreen({
  title,
  email,
  onSubmit,
  onResend,
  onBack,
}: CodeScreenProps): ReactNode {
  const [isSubmitting, setIsSubmitting] = useState(false);
  usePreventRemove(!isSubmitting, onBack);

  async function submitCode(code: string): Promise<void> {
    setIsSubmitting(true);
    try {
      await onSubmit(code);
    } finally {
      setIsSubmitting(false);
    }
  }

  return (
    <Screen title={title} background="card">
      <Stack align="center" style={styles.heading}>
        <IconTile icon="mark-email-unread" size={60} isRound />
        <Text variant="headline" role="heading" align="center">
          Check your email
        </Text>
      </Stack>
      <CodeEntry email={email} onSubmit={submitCode} onResend={onResend} />
      <Text variant="secondary" align="center">
        It works for 10 minutes. No email? Look in spam.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.lg } });
