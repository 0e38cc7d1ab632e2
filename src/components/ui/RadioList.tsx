import type { ReactNode } from 'react';
import { createStyles, radii, sizes, spacing } from '../../theme';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({
  label,
  description,
  leading,
  trailing,
  isSelected,
  onPress,
}: RadioRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {leading}
      <Stack flex={1} gap="xxs">
        <Text variant="rowTitle">{label}</Text>
        {description && <Text variant="secondary">{description}</Text>}
      </Stack>
      {trailing}
      <Icon
        name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
        color={isSelected ? 'brand' : 'inactive'}
      />
    </Touchable>
  );
}

export function RadioList<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Stack role="radiogroup" aria-label={label} gap="xs">
      {options.map((option) => (
        <RadioRow
          key={String(option.value)}
          label={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  selected: { backgroundColor: colors.brandTint },
}));
