import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, radii, sizes, spacing } from '../../theme';
import type { ChoiceProps } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillsProps<Value> extends ChoiceProps<Value> {
  /** Wraps onto several lines, for a sheet or a form, instead of scrolling to the screen's edge. */
  isWrapped?: boolean;
}

export function Pills<Value>({
  label,
  options,
  value,
  onChange,
  isWrapped,
}: PillsProps<Value>): ReactNode {
  const styles = useStyles();
  const pills = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isWrapped ? styles.wrapped : styles.inset]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'onBrand' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  return isWrapped ? (
    pills
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {pills}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: spacing.lg },
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.muted,
  },
  selected: { backgroundColor: colors.brand },
}));
