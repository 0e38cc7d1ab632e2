import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDates, useIsOnline, useMoneyFormatter } from '../../hooks';
import { useAvailableBalance } from '../../hooks/useBalances';
import type { CurrencyCode } from '../../services/api';
import { spacing } from '../../theme';
import { Icon, Row, Stack, Text } from '../ui';

/** Sits under a `LargeAmountField`. A cached balance shows its age while the app is offline. */
export function AvailableBalance({ currency }: { currency: CurrencyCode }): ReactNode {
  const formatMoney = useMoneyFormatter();
  const { formatLastUpdate } = useDates();
  const isOnline = useIsOnline();
  const { availableMinor, updatedAt } = useAvailableBalance(currency);
  if (availableMinor === undefined) return null;
  return (
    <Stack gap="xxs" align="center" style={styles.balance}>
      <Text variant="secondary" align="center">
        Available {formatMoney(availableMinor, currency)}
      </Text>
      {!isOnline && (
        <Row gap="xs">
          <Icon name="history" size={16} color="textSubtle" />
          <Text variant="secondary">{formatLastUpdate(updatedAt)}</Text>
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ balance: { marginTop: -spacing.lg } });
