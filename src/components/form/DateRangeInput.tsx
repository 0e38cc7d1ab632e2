import { useState, type ReactNode } from 'react';
import { addDays, formatDateRange, getMonthToDate, type DateRange } from '../../utils/dates';
import { Pills, Stack } from '../ui';
import { DateRangeModal } from './DateField';
import { PickerField, type FieldProps } from './Field';

interface DateRangeInputProps extends FieldProps {
  value: DateRange | null | undefined;
  onChange: (range: DateRange | null) => void;
  /** The last date that can be chosen, as `YYYY-MM-DD`. */
  today: string;
}

/** A controlled filter for past dates, with shortcuts for this month and the previous one. */
export function DateRangeInput({
  value,
  onChange,
  today,
  ...fieldProps
}: DateRangeInputProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const thisMonth = getMonthToDate(today);
  const lastMonth = getMonthToDate(addDays(thisMonth.from, -1));
  return (
    <Stack gap="xs">
      <PickerField
        icon="date-range"
        {...fieldProps}
        valueText={value ? formatDateRange(value) : undefined}
        placeholder="Any date"
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      >
        {isOpen && (
          <DateRangeModal
            value={value}
            maxDate={today}
            onChange={onChange}
            onClose={() => setIsOpen(false)}
          />
        )}
      </PickerField>
      <Pills
        isWrapped
        label="Month"
        options={[
          { value: thisMonth, label: 'This month' },
          { value: lastMonth, label: 'Last month' },
        ]}
        value={[thisMonth, lastMonth].find(
          ({ from, to }) => from === value?.from && to === value.to,
        )}
        onChange={onChange}
      />
    </Stack>
  );
}
