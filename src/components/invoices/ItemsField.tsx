import { memo, useCallback, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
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
export function ItemsField({ form: { control } }: InvoiceFormProps): ReactNode {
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
  // `index` is null for a new item. It outlives `isOpen` while the sheet slides away.
  const [sheet, setSheet] = useState({ isOpen: false, index: null as number | null, openCount: 0 });
  const openSheet = useCallback(
    (index: number | null) =>
      setSheet(({ openCount }) => ({ isOpen: true, index, openCount: openCount + 1 })),
    [],
  );
  const closeSheet = (): void => setSheet((current) => ({ ...current, isOpen: false }));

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
            onEdit={openSheet}
          />
        ))}
        <Row style={styles.addRow}>
          <TextButton
            icon="add-circle"
            label={isFull ? `${INVOICE_LIMITS.itemCount} items is the limit` : 'Add item'}
            disabled={isFull}
            onPress={() => openSheet(null)}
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
          key={sheet.openCount}
          item={sheet.index === null ? undefined : items[sheet.index]}
          currency={currency}
          onSave={saveItem}
          onRemove={() => commitItems(items.filter((_item, index) => index !== sheet.index))}
        />
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  addRow: { paddingVertical: spacing.xs },
});
