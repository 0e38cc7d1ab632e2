import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { createStyles, radii, spacing, tones, useTheme, type Tone } from '../../theme';
import { Text } from './Text';
import { OptionalTouchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** A capitalised label above the content. */
  title?: string;
  /** Tints the card and removes its outline. */
  tone?: Tone;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, title, tone, onPress, style }: CardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const tint = tone && colors[tones[tone].background];
  return (
    <OptionalTouchable
      onPress={onPress}
      style={[
        styles.card,
        tint ? { backgroundColor: tint, borderColor: tint } : styles.raised,
        style,
      ]}
    >
      {title && (
        <Text variant="label" role="heading">
          {title}
        </Text>
      )}
      {children}
    </OptionalTouchable>
  );
}

/** A card of `ListRow`s with a divider between them. Unbounded lists use `ListScreen`. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider({ isDashed = false }: { isDashed?: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  if (!isDashed) {
    return <View style={styles.divider} />;
  }
  // iOS does not draw a dashed border on a single edge.
  return (
    <Svg height={2} width="100%" aria-hidden>
      <Line
        x1={0}
        y1={1}
        x2="100%"
        y2={1}
        stroke={colors.outline}
        strokeWidth={1.5}
        strokeDasharray="4 3"
      />
    </Svg>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
  raised: {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  list: { gap: 0, paddingVertical: 0, paddingHorizontal: spacing.md },
  divider: { height: 1, backgroundColor: colors.outline },
}));
