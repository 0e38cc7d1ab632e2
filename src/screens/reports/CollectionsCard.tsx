import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CurrencyPicker } from '../../components/common';
import {
  Card,
  DetailRow,
  Money,
  Row,
  Sheet,
  Stack,
  StatusBadge,
  Text,
  TextButton,
} from '../../components/ui';
import { useMoneyFormatter } from '../../hooks';
import type { CurrencyCode, Report } from '../../services/api';
import { spacing } from '../../theme';
import { formatDateRange } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { CollectionsChart } from './CollectionsChart';
import { formatBucket, getChangeStatus } from './reportText';

/** The chart's text alternative. */
function FiguresButton({ report }: { report: Report }): ReactNode {
  const { buckets, interval, currency, previousRange } = report;
  const formatMoney = useMoneyFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Stack style={styles.figuresButton}>
      <TextButton label={`See each ${interval}`} icon="list" onPress={() => setIsOpen(true)} />
      <Sheet title={`Collected by ${interval}`} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text variant="secondary">Compared with {formatDateRange(previousRange)}</Text>
        {buckets.map((bucket) => (
          <Stack key={bucket.from} accessible gap="none">
            <DetailRow
              label={formatBucket(bucket, interval)}
              value={formatMoney(bucket.amountMinor, currency)}
            />
            <Text variant="secondary" align="right">
              was {formatMoney(bucket.previousAmountMinor, currency)}
            </Text>
          </Stack>
        ))}
      </Sheet>
    </Stack>
  );
}

interface CollectionsCardProps {
  report: Report;
  onChangeCurrency: (currency: CurrencyCode) => void;
}

export function CollectionsCard({ report, onChangeCurrency }: CollectionsCardProps): ReactNode {
  const { currency, currencies, collected, previousCollectedMinor, range } = report;
  const change = getChangeStatus(collected.amountMinor, previousCollectedMinor);
  return (
    <Card>
      <Stack gap="none">
        <Row>
          <Text variant="secondary" style={styles.fill}>
            Collected · {currency}
          </Text>
          {currencies.length > 1 && (
            <CurrencyPicker currencies={currencies} value={currency} onChange={onChangeCurrency} />
          )}
        </Row>
        <Row gap="sm">
          <Stack flex={1}>
            <Money amountMinor={collected.amountMinor} currency={currency} />
          </Stack>
          {change && <StatusBadge {...change} />}
        </Row>
        <Text variant="secondary">
          {formatCount(collected.count, 'payment')} · {formatDateRange(range)}
        </Text>
      </Stack>
      {collected.count === 0 && previousCollectedMinor === 0 ? (
        <Text color="textSubtle">
          Nothing was collected in this period. Try a longer one, or request a payment from Home.
        </Text>
      ) : (
        <>
          <CollectionsChart report={report} />
          <FiguresButton report={report} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  figuresButton: { marginVertical: -spacing.md },
});
