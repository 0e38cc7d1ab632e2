import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, tones, type Tone } from '../../theme';
import { Card } from './Card';
import { FittedText } from './FittedText';
import { Text } from './Text';

interface TotalTileProps {
  label: string;
  /** One formatted figure, or one per currency. */
  value: string | string[];
  caption?: string;
  tone?: Tone;
  onPress?: () => void;
}

/** Place two in a `<Row align="stretch">`. */
export function TotalTile({ label, value, caption, tone, onPress }: TotalTileProps): ReactNode {
  const color = tone && tones[tone].foreground;
  return (
    <Card tone={tone} onPress={onPress} style={styles.tile}>
      <Text variant="secondary" color={color}>
        {label}
      </Text>
      {[value].flat().map((figure) => (
        <FittedText key={figure} text={figure} variant="figure" color={color} />
      ))}
      {caption && (
        <Text variant="secondary" color={color}>
          {caption}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.xxs, padding: spacing.md },
});
