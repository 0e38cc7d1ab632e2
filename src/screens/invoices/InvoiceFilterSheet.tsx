import { useMemo, useState, type ReactNode } from 'react';
import { FilterSheet } from '../../components/common';
import { createCurrencyOption, DateRangeModal, PickerField, Select } from '../../components/form';
import { useReference } from '../../hooks';
import type { CurrencyCode } from '../../services/api';
import type { InvoiceFilters } from '../../types/routes/invoices';
import { formatDate, formatDateRange } from '../../utils/dates';

const ANY_CURRENCY = 'any';

/** A report's age bracket can be open at either end. */
export function describeDueRange({ dueFrom, dueTo }: InvoiceFilters): string | undefined {
  if (dueFrom && dueTo) return formatDateRange({ from: dueFrom, to: dueTo });
  if (dueFrom) return `${formatDate(dueFrom)} or later`;
  return dueTo && `${formatDate(dueTo)} or earlier`;
}

interface FilterControlsProps {
  filters: InvoiceFilters;
  onChange: (changes: InvoiceFilters) => void;
}

function FilterControls({ filters, onChange }: FilterControlsProps): ReactNode {
  const { currencies } = useReference();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const currencyOptions = useMemo(
    () => [{ value: ANY_CURRENCY, label: 'Any currency' }, ...currencies.map(createCurrencyOption)],
    [currencies],
  );
  const { dueFrom, dueTo } = filters;
  return (
    <>
      <Select
        label="Currency"
        icon="payments"
        options={currencyOptions}
        value={filters.currency ?? ANY_CURRENCY}
        onChange={(code) =>
          onChange({ currency: code === ANY_CURRENCY ? undefined : (code as CurrencyCode) })
        }
      />
      <PickerField
        label="Due date"
        icon="date-range"
        valueText={describeDueRange(filters)}
        placeholder="Any date"
        onPress={() => setIsCalendarOpen(true)}
        onClear={() => onChange({ dueFrom: undefined, dueTo: undefined })}
      >
        {isCalendarOpen && (
          <DateRangeModal
            value={dueFrom && dueTo ? { from: dueFrom, to: dueTo } : null}
            onChange={({ from, to }) => onChange({ dueFrom: from, dueTo: to })}
            onClose={() => setIsCalendarOpen(false)}
          />
        )}
      </PickerField>
    </>
  );
}

interface InvoiceFilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  filters: InvoiceFilters;
  onApply: (filters: InvoiceFilters) => void;
}

export function InvoiceFilterSheet({ filters, ...sheetProps }: InvoiceFilterSheetProps): ReactNode {
  const { status, customerId } = filters;
  return (
    <FilterSheet<InvoiceFilters>
      {...sheetProps}
      value={filters}
      defaultValue={{ status, customerId }}
    >
      {(draft, updateDraft) => <FilterControls filters={draft} onChange={updateDraft} />}
    </FilterSheet>
  );
}
