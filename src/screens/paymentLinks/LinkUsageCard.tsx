import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, ProgressBar, Row, SwitchRow, Text } from '../../components/ui';
import { useIsOnline, useMoneyFormatter, usePermissions } from '../../hooks';
import { useLinkActivation } from '../../hooks/usePaymentLinks';
import type { PaymentLink } from '../../services/api';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { describeUses, hasReachedUsageLimit } from './linkStatus';

function describeAvailability(link: PaymentLink): string {
  if (hasReachedUsageLimit(link)) return 'It has reached its limit';
  if (!link.isActive) return 'Payers see “Link unavailable”';
  return link.maxUses === null
    ? 'Stays on until you turn it off'
    : `Turns off after ${formatCount(link.maxUses, 'payment')}`;
}

export function LinkUsageCard({ link }: { link: PaymentLink }): ReactNode {
  const formatMoney = useMoneyFormatter();
  const isOnline = useIsOnline();
  const canManage = usePermissions().hasPermission('payment_link.manage');
  const activation = useLinkActivation(link.id);
  return (
    <Card style={styles.card}>
      <SwitchRow
        label="Accepting payments"
        description={describeAvailability(link)}
        value={link.isActive}
        disabled={!canManage || !isOnline || activation.isPending || hasReachedUsageLimit(link)}
        onChange={(isActive) => activation.mutate(isActive)}
      />
      {link.maxUses !== null && <ProgressBar label="Uses" value={link.uses} max={link.maxUses} />}
      <Row justify="space-between" style={styles.totals}>
        <Text color="textSubtle">{describeUses(link)}</Text>
        <Text variant="strong">{formatMoney(link.collectedMinor, link.currency)} collected</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
  totals: { flexWrap: 'wrap', paddingTop: spacing.xs },
});
