import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReference } from '../../hooks';
import type { CurrencyCode } from '../../services/api';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { createCurrencyOption } from '../form/currencyOption';
import { Icon, RadioList, Sheet, Text, Touchable } from '../ui';

interface CurrencyPickerProps {
  currencies: CurrencyCode[];
  value: CurrencyCode;
  onChange: (currency: CurrencyCode) => void;
  /** The second line of each option, for example its balance. */
  getDescription?: (currency: CurrencyCode) => string;
}

/** A pill in the corner of a card that chooses the currency of the card's figures. */
export function CurrencyPicker({
  currencies,
  value,
  onChange,
  getDescription,
}: CurrencyPickerProps): ReactNode {
  const styles = useStyles();
  const { getCurrency } = useReference();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Currency, ${value}`}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={styles.pill}>
          <Text variant="label" color="text" maxFontSizeMultiplier={1.4}>
            {value}
          </Text>
          <Icon name="expand-more" size={18} />
        </View>
      </Touchable>
      <Sheet title="Your currencies" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RadioList
          label="Currency"
          options={currencies.map((code) => ({
            ...createCurrencyOption(getCurrency(code)),
            description: getDescription?.(code),
          }))}
          value={value}
          onChange={(code) => {
            setIsOpen(false);
            onChange(code);
          }}
        />
      </Sheet>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  // The negative margin keeps the 44-point target from making its row taller than the pill.
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', marginVertical: -spacing.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
