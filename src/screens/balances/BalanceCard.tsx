import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  ButtonRow,
  Card,
  DetailRow,
  Divider,
  Money,
  Row,
  Stack,
  Text,
  TextButton,
} from '../../components/ui';
import {
  useAppNavigation,
  useDates,
  useMoneyFormatter,
  usePermissions,
  useReference,
} from '../../hooks';
import type { Balance } from '../../services/api';
import { spacing } from '../../theme';
import { getDestinationName, getSettlingAmount } from '../../utils/balances';

export function BalanceCard({
  balance,
  nextRunAt,
}: {
  balance: Balance;
  nextRunAt: string;
}): ReactNode {
  const { currency, availableMinor, pendingMinor, heldMinor, reservedMinor } = balance;
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const { formatDayAndTime } = useDates();
  const { hasPermission } = usePermissions();
  const currencyName = useReference().getCurrency(currency).name;
  const destinationName = getDestinationName(balance);
  return (
    <Card style={styles.card}>
      <Stack>
        <Stack gap="none">
          <Row justify="space-between">
            <Stack flex={1}>
              <Text variant="label" role="heading">
                {currencyName}
              </Text>
            </Stack>
            <TextButton
              label="Statement"
              accessibilityLabel={`${currency} statement`}
              onPress={() => navigation.navigate('Statement', { currency })}
            />
          </Row>
          <Money amountMinor={availableMinor} currency={currency} />
          <Text variant="secondary">Available to send or withdraw</Text>
        </Stack>
        <Divider />
        <Stack>
          <DetailRow label="Pending" value={formatMoney(pendingMinor, currency)} />
          {heldMinor > 0 && (
            <DetailRow
              label="Of which on hold"
              value={formatMoney(heldMinor, currency)}
              valueColor="warning"
            />
          )}
          {destinationName && getSettlingAmount(balance) > 0 && (
            <>
              <DetailRow label="Settles" value={formatDayAndTime(nextRunAt)} />
              <DetailRow label="To" value={destinationName} />
            </>
          )}
          {reservedMinor > 0 && (
            <DetailRow label="On its way out" value={formatMoney(reservedMinor, currency)} />
          )}
        </Stack>
        <ButtonRow>
          {hasPermission('deposit.create') && (
            <Button
              variant="secondary"
              size="small"
              icon="add"
              label="Add money"
              onPress={() => navigation.navigate('AddMoney', { currency })}
            />
          )}
          {hasPermission('transfer.create') && availableMinor > 0 && (
            <Button
              variant="secondary"
              size="small"
              icon="account-balance"
              label="Withdraw"
              onPress={() => navigation.navigate('Withdraw', { currency })}
            />
          )}
        </ButtonRow>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The Statement button's touch target supplies the rest of the top padding.
  card: { paddingTop: spacing.xs },
});
