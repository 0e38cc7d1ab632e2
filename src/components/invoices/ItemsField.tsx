import { memo, useCallback, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { InvoiceItem } from '../../services/api';
import { spacing } from '../../theme';
import { INVOICE_LIMITS } from '../../utils/invoices';
import { calculateInvoiceTotals, MAX_AMOUNT_MINOR } from '../../utils/money';
import { FieldError, useFormField } from '../form';
import { ListCard, Row, Section, Sheet, TextButton, Touchable } from '../ui';
import { toInvoiceTax, type InvoiceFormProps, type InvoiceFormValues } from './invoiceForm';
import { ItemForm } from './ItemForm';
import { ItemRow } from './ItemRow';

const EMPTY_ITEM: InvoiceItem = { description: '', quantity: 1, unitPriceMinor: 0 };

interface EditableItemRowProps extends InvoiceItem {
  currency: string;
  index: number;
  onEdit: (index: number) => void;
}

// The item is spread into the props, because react-hook-form clones `items` on each change.
const EditableItemRow = memo(function EditableItemRow({
  currency,
  index,
  onEdit,
  ...item
}: EditableItemRowProps): ReactNode {
  return (
    <Touchable accessibilityHint="Edits this item" onPress={() => onEdit(index)} style={styles.row}>
      <ItemRow item={item} currency={currency} />
    </Touchable>
  );
});

function validateItems(items: InvoiceItem[], values: InvoiceFormValues): string | undefined {
  if (items.length === 0) return 'Add at least one item.';
  const { totalMinor } = calculateInvoiceTotals(items, toInvoiceTax(values));
  return totalMinor > MAX_AMOUNT_MINOR
    ? 'The total is too large. Split it over several invoices.'
    : undefined;
}

/** A line is typed in a sheet with its own form, so typing renders none of the rows. */
export function ItemsField({ form }: InvoiceFormProps): ReactNode {
  const { control, getValues } = form;
  const currency = useWatch({ control, name: 'currency' });
  const {
    value: items,
    error,
    onChange,
  } = useFormField<InvoiceFormValues, InvoiceItem[]>({
    control,
    name: 'items',
    validate: validateItems,
  });
  // The form of a new item outlives its sheet, so dismissing the sheet loses no typing.
  const newItemForm = useForm({ defaultValues: EMPTY_ITEM });
  const isNewItemSaved = newItemForm.formState.isSubmitSuccessful;
  const editedItemForm = useForm({ defaultValues: EMPTY_ITEM });
  // `index` is null for a new item. It outlives `isOpen` while the sheet slides away.
  const [sheet, setSheet] = useState({ isOpen: false, index: null as number | null });
  const closeSheet = (): void => setSheet({ ...sheet, isOpen: false });

  const { reset: resetEditedItem } = editedItemForm;
  const editItem = useCallback(
    (index: number) => {
      resetEditedItem(getValues('items')[index]);
      setSheet({ isOpen: true, index });
    },
    [resetEditedItem, getValues],
  );

  function addItem(): void {
    if (isNewItemSaved) newItemForm.reset();
    setSheet({ isOpen: true, index: null });
  }

  function commitItems(changedItems: InvoiceItem[]): void {
    // A second tap while the sheet closes must not add or remove another line.
    if (!sheet.isOpen) return;
    onChange(changedItems);
    closeSheet();
  }

  function saveItem(savedItem: InvoiceItem): void {
    commitItems(
      sheet.index === null
        ? [...items, savedItem]
        : items.map((item, index) => (index === sheet.index ? savedItem : item)),
    );
  }

  const isFull = items.length >= INVOICE_LIMITS.itemCount;
  return (
    <Section title="Items">
      <ListCard>
        {items.map((item, index) => (
          <EditableItemRow
            key={index}
            {...item}
            currency={currency}
            index={index}
            onEdit={editItem}
          />
        ))}
        <Row style={styles.addRow}>
          <TextButton
            icon="add-circle"
            label={isFull ? `${INVOICE_LIMITS.itemCount} items is the limit` : 'Add item'}
            disabled={isFull}
            onPress={addItem}
          />
        </Row>
      </ListCard>
      <FieldError message={error} />
      <Sheet
        title={sheet.index === null ? 'New item' : 'Edit item'}
        isOpen={sheet.isOpen}
        onClose={closeSheet}
      >
        <ItemForm
          key={sheet.index}
          form={sheet.index === null ? newItemForm : editedItemForm}
          currency={currency}
          onSave={saveItem}
          onRemove={
            sheet.index === null
              ? undefined
              : () => commitItems(items.filter((_item, index) => index !== sheet.index))
          }
        />
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  addRow: { paddingVertical: spacing.xs },
});
