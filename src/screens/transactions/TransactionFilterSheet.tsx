import type { ReactNode } from 'react';
import { FilterSheet } from '../../components/common';
import { DateRangeInput } from '../../components/form';
import { Pills, Section, type ChoiceProps, type SheetProps } from '../../components/ui';
import { useDates } from '../../hooks';
import { useTransactionFilterOptions } from '../../hooks/useTransactions';
import type { TransactionFilters } from '../../types/routes/transactions';
import { findOptionValue, STATUS_OPTIONS } from './filters';

const ANY_OPTION = { label: 'Any', value: undefined };

function FilterGroup<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Section title={props.label}>
      <Pills isWrapped {...props} />
    </Section>
  );
}

interface FilterFieldsProps {
  draft: TransactionFilters;
  onChange: (changes: TransactionFilters) => void;
}

function FilterFields({ draft, onChange }: FilterFieldsProps): ReactNode {
  const { currencies = [], locations = [] } = useTransactionFilterOptions().data ?? {};
  const { today } = useDates();
  const { from, to } = draft;
  return (
    <>
      <FilterGroup
        label="Status"
        options={STATUS_OPTIONS}
        value={findOptionValue(STATUS_OPTIONS, draft.status)}
        onChange={(status) => onChange({ status })}
      />
      {currencies.length > 0 && (
        <FilterGroup
          label="Currency"
          options={[ANY_OPTION, ...currencies.map((code) => ({ label: code, value: code }))]}
          value={draft.currency}
          onChange={(currency) => onChange({ currency })}
        />
      )}
      {locations.length > 0 && (
        <FilterGroup
          label="Location"
          options={[ANY_OPTION, ...locations.map(({ id, name }) => ({ label: name, value: id }))]}
          value={draft.locationId}
          onChange={(locationId) => onChange({ locationId })}
        />
      )}
      <DateRangeInput
        label="Dates"
        today={today}
        value={from && to ? { from, to } : null}
        onChange={(range) => onChange({ from: range?.from, to: range?.to })}
      />
    </>
  );
}

interface TransactionFilterSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  value: TransactionFilters;
  defaultValue: TransactionFilters;
  onApply: (filters: TransactionFilters) => void;
}

export function TransactionFilterSheet(props: TransactionFilterSheetProps): ReactNode {
  return (
    <FilterSheet {...props}>
      {(draft, updateDraft) => <FilterFields draft={draft} onChange={updateDraft} />}
    </FilterSheet>
  );
}
