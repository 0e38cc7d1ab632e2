import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, spacing } from '../../theme';

const MIN_BAR_HEIGHT = 4;
const MARKER_HEIGHT = 2;

interface BarsProps {
  values: number[];
  /** Drawn as a short line across each bar, on the same scale. Zero draws none. */
  comparisonValues?: number[];
  highlightedIndex: number;
  height: number;
}

/** The drawing of a bar chart. The parent supplies its text alternative and touch handling. */
export function Bars({
  values,
  comparisonValues = [],
  highlightedIndex,
  height,
}: BarsProps): ReactNode {
  const styles = useStyles();
  const maxValue = Math.max(1, ...values, ...comparisonValues);
  const getHeight = (value: number): number =>
    Math.max(MIN_BAR_HEIGHT, (value / maxValue) * height);
  return (
    <View aria-hidden style={[styles.chart, { height }]}>
      {values.map((value, index) => {
        const comparisonValue = comparisonValues[index] ?? 0;
        return (
          <View key={index} style={styles.column}>
            <View
              style={[
                styles.bar,
                value === 0 && styles.emptyBar,
                index === highlightedIndex && styles.highlightedBar,
                { height: getHeight(value) },
              ]}
            />
            {comparisonValue > 0 && (
              <View
                style={[styles.marker, { bottom: getHeight(comparisonValue) - MARKER_HEIGHT }]}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const barWidth = { width: '74%', maxWidth: 36 } as const;

const useStyles = createStyles((colors) => ({
  chart: { flexDirection: 'row', pointerEvents: 'none' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { ...barWidth, borderRadius: spacing.xs, backgroundColor: colors.brandMuted },
  emptyBar: { backgroundColor: colors.muted },
  highlightedBar: { backgroundColor: colors.brand },
  marker: {
    ...barWidth,
    position: 'absolute',
    height: MARKER_HEIGHT,
    borderRadius: MARKER_HEIGHT,
    backgroundColor: colors.inactive,
  },
}));
