import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radii, spacing } from '../../theme';
import type { ChoiceProps } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  // Four equal segments are too narrow for their labels on a small phone.
  const isDense = options.length > 3;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, isDense && styles.denseTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={isDense ? 'caption' : 'strong'}
                color={isSelected ? 'text' : 'textSubtle'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.muted,
  },
  target: { flexGrow: 1, flexShrink: 1, flexBasis: 0, paddingVertical: spacing.xs },
  denseTarget: { flexBasis: 'auto' },
  segment: {
    flexGrow: 1,
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
  },
  selected: { backgroundColor: colors.selectedSegment, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
