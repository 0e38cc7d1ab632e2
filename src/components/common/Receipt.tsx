import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { createStyles, spacing, type Tone } from '../../theme';
import type { IconName } from '../../types/icons';
import { IconTile, Money, Stack, StatusBadge, Text, type Status } from '../ui';

interface ReceiptProps {
  /** From `useShareReceipt`. The shared image holds the heading and `children`. */
  ref?: Ref<View>;
  icon: IconName;
  tone: Tone;
  /** A heading in words, such as `4 of 5 sent`. */
  title?: string;
  amount?: { amountMinor: number; currency: string };
  subtitle?: string;
  status?: Status;
  /** Normally a `Card` of `DetailRow`s. */
  children?: ReactNode;
}

export function Receipt({
  ref,
  icon,
  tone,
  title,
  amount,
  subtitle,
  status,
  children,
}: ReceiptProps): ReactNode {
  const styles = useStyles();
  return (
    <View ref={ref} collapsable={false} style={styles.receipt}>
      <Stack align="center" gap="sm" style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={60} isRound />
        <Stack gap="none" style={styles.summary}>
          {title && (
            <Text variant={amount ? 'section' : 'headline'} role="heading" align="center">
              {title}
            </Text>
          )}
          {amount && <Money {...amount} align="center" />}
          {subtitle && (
            <Text variant="secondary" align="center">
              {subtitle}
            </Text>
          )}
        </Stack>
        {status && <StatusBadge {...status} />}
      </Stack>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // The padding gives the captured image a margin; the negative margins cancel it on screen.
  receipt: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingVertical: spacing.md,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.md,
    backgroundColor: colors.canvas,
  },
  heading: { paddingBottom: spacing.xs },
  summary: { alignSelf: 'stretch' },
}));
