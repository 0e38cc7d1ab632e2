import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
// On Android, a sheet's pan gesture takes the touches of React Native's own ScrollView.
import { ScrollView } from 'react-native-gesture-handler';
import { useDebouncedValue, useFormSubmit, useMoneyFormatter } from '../../hooks';
import { useItemSuggestions } from '../../hooks/useInvoices';
import type { CurrencyCode, InvoiceItem, ItemSuggestion } from '../../services/api';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { INVOICE_LIMITS } from '../../utils/invoices';
import { calculateLineTotal, MAX_AMOUNT_MINOR } from '../../utils/money';
import { AmountField, SheetDiscardGuard, StepperField, TextField } from '../form';
import { Button, ButtonRow, DetailRow, Text, Touchable } from '../ui';

const MAX_SEARCH_LENGTH = 100;

interface ItemFormPartProps {
  form: UseFormReturn<InvoiceItem>;
  currency: CurrencyCode;
}

/** Lines of earlier invoices that match the typed description. */
function ItemSuggestions({ form, currency }: ItemFormPartProps): ReactNode {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const [description, unitPriceMinor] = useWatch({
    control: form.control,
    name: ['description', 'unitPriceMinor'],
  });
  const search = useDebouncedValue(description.trim().slice(0, MAX_SEARCH_LENGTH));
  const suggestions = useItemSuggestions(currency, search).filter(
    (suggestion) => suggestion.description !== description || unitPriceMinor === 0,
  );

  function applySuggestion(suggestion: ItemSuggestion): void {
    form.setValue('description', suggestion.description, { shouldValidate: true });
    form.setValue('unitPriceMinor', suggestion.unitPriceMinor);
  }

  return (
    suggestions.length > 0 && (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.suggestions}
      >
        {suggestions.map((suggestion) => (
          <Touchable
            key={suggestion.description}
            accessibilityHint="Fills in this earlier item"
            onPress={() => applySuggestion(suggestion)}
            style={styles.suggestion}
          >
            <Text variant="strong" color="onBrandTint" numberOfLines={1}>
              {suggestion.description}
            </Text>
            <Text variant="secondary" color="onBrandTint">
              {formatMoney(suggestion.unitPriceMinor, currency)}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    )
  );
}

function LineTotal({ form, currency }: ItemFormPartProps): ReactNode {
  const formatMoney = useMoneyFormatter();
  const [quantity, unitPriceMinor] = useWatch({
    control: form.control,
    name: ['quantity', 'unitPriceMinor'],
  });
  const totalMinor = calculateLineTotal({ quantity, unitPriceMinor });
  return (
    <DetailRow
      label="Line total"
      value={totalMinor > MAX_AMOUNT_MINOR ? 'Too large' : formatMoney(totalMinor, currency)}
      isEmphasized
    />
  );
}

interface ItemFormProps extends ItemFormPartProps {
  onSave: (item: InvoiceItem) => void;
  /** Omit it for a new item. */
  onRemove?: () => void;
}

export function ItemForm({ form, currency, onSave, onRemove }: ItemFormProps): ReactNode {
  const isNew = onRemove === undefined;
  const submit = useFormSubmit(form, (values) =>
    onSave({ ...values, description: values.description.trim() }),
  );
  return (
    <>
      <TextField
        control={form.control}
        name="description"
        label="Description"
        icon="sell"
        placeholder="Product or service"
        required="Describe the item."
        validate={(text) =>
          text.trim().length > INVOICE_LIMITS.descriptionLength
            ? `Use at most ${INVOICE_LIMITS.descriptionLength} characters.`
            : undefined
        }
      />
      {isNew && <ItemSuggestions form={form} currency={currency} />}
      <StepperField
        control={form.control}
        name="quantity"
        label="Quantity"
        max={INVOICE_LIMITS.quantity}
      />
      <AmountField
        control={form.control}
        name="unitPriceMinor"
        label="Unit price"
        currency={currency}
        required="Enter a price."
        validate={(unitPriceMinor, { quantity }) =>
          calculateLineTotal({ quantity, unitPriceMinor }) > MAX_AMOUNT_MINOR
            ? 'The line total is too large.'
            : undefined
        }
        onSubmit={submit}
      />
      <LineTotal form={form} currency={currency} />
      {!isNew && <SheetDiscardGuard control={form.control} />}
      <ButtonRow>
        {onRemove && <Button variant="dangerSecondary" label="Remove" onPress={onRemove} />}
        <Button label={isNew ? 'Add to invoice' : 'Save item'} onPress={submit} />
      </ButtonRow>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  suggestions: { gap: spacing.sm },
  suggestion: {
    justifyContent: 'center',
    maxWidth: 220,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.brandTint,
  },
}));
