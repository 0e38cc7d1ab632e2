import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Bars, Row, Stack, Text } from '../../components/ui';
import { useMoneyFormatter } from '../../hooks';
import type { Report } from '../../services/api';
import { createStyles, radii, spacing } from '../../theme';
import { formatBucket } from './reportText';

const CHART_HEIGHT = 116;

/** Touching or dragging selects a bar. A screen reader steps through the bars as a slider's values. */
export function CollectionsChart({ report }: { report: Report }): ReactNode {
  const { buckets, interval, currency } = report;
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const [width, setWidth] = useState(1);
  const [requestedIndex, setRequestedIndex] = useState(Infinity);
  const lastIndex = buckets.length - 1;
  const selectedIndex = Math.min(Math.max(requestedIndex, 0), lastIndex);
  const selected = buckets[selectedIndex];
  if (!selected) return null;

  const selectedLabel = formatBucket(selected, interval);
  const amount = formatMoney(selected.amountMinor, currency);
  const previousAmount = formatMoney(selected.previousAmountMinor, currency);
  const axisIndexes = new Set([0, Math.floor(buckets.length / 2), lastIndex]);

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent): void {
    setRequestedIndex(Math.floor((nativeEvent.locationX / width) * buckets.length));
  }

  return (
    <Stack gap="sm">
      <View
        accessible
        role="slider"
        aria-label={`Collected by ${interval}`}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex}
        aria-valuetext={`${selectedLabel}: ${amount}. Previous period: ${previousAmount}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          setRequestedIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedBar}
        onResponderMove={selectTouchedBar}
      >
        <Bars
          values={buckets.map((bucket) => bucket.amountMinor)}
          comparisonValues={buckets.map((bucket) => bucket.previousAmountMinor)}
          highlightedIndex={selectedIndex}
          height={CHART_HEIGHT}
        />
      </View>
      <Row aria-hidden justify={buckets.length > 1 ? 'space-between' : 'center'}>
        {buckets
          .filter((_, index) => axisIndexes.has(index))
          .map((bucket) => (
            <Text key={bucket.from} variant="secondary" maxFontSizeMultiplier={1.3}>
              {formatBucket(bucket, interval)}
            </Text>
          ))}
      </Row>
      <Stack gap="xs" style={styles.readout}>
        <Row gap="sm">
          <View style={styles.barKey} />
          <Text variant="secondary" style={styles.fill}>
            {selectedLabel}
          </Text>
          <Text variant="strong" isTabular>
            {amount}
          </Text>
        </Row>
        <Row gap="sm">
          <View style={styles.markerKey} />
          <Text variant="secondary" style={styles.fill}>
            Previous period
          </Text>
          <Text variant="secondary" isTabular>
            {previousAmount}
          </Text>
        </Row>
      </Stack>
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  readout: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  barKey: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: spacing.xxs,
    backgroundColor: colors.brand,
  },
  markerKey: { width: spacing.sm, height: spacing.xxs, backgroundColor: colors.inactive },
  fill: { flex: 1 },
}));
