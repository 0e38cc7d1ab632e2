import { useState, type ReactNode } from 'react';
import { Button, ButtonRow, Sheet, type SheetProps } from '../ui';

interface FilterSheetProps<Filters> extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  value: Filters;
  /** The filters that Reset applies. */
  defaultValue: Filters;
  onApply: (filters: Filters) => void;
  /** Renders the controls. Their edits take effect on Apply. */
  children: (draft: Filters, updateDraft: (changes: Partial<Filters>) => void) => ReactNode;
}

function FilterForm<Filters>({
  value,
  defaultValue,
  onApply,
  onClose,
  children,
}: FilterSheetProps<Filters>): ReactNode {
  const [draft, setDraft] = useState(value);
  function applyFilters(filters: Filters): void {
    onApply(filters);
    onClose();
  }
  return (
    <>
      {children(draft, (changes) => setDraft((current) => ({ ...current, ...changes })))}
      <ButtonRow>
        <Button variant="secondary" label="Reset" onPress={() => applyFilters(defaultValue)} />
        <Button label="Apply" onPress={() => applyFilters(draft)} />
      </ButtonRow>
    </>
  );
}

export function FilterSheet<Filters>(props: FilterSheetProps<Filters>): ReactNode {
  return (
    <Sheet title="Filters" isOpen={props.isOpen} onClose={props.onClose}>
      <FilterForm {...props} />
    </Sheet>
  );
}
