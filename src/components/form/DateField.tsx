import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DatePickerModal, TimePickerModal } from 'react-native-paper-dates';
import { formatDate, padTwoDigits, type DateRange } from '../../utils/dates';
import { PickerField, type FormFieldProps } from './Field';
import { PICKER_LOCALE, PickerModalHost } from './PickerModalHost';
import { useFormField } from './useFormField';

/** Inclusive bounds, as `YYYY-MM-DD`. */
interface DateBounds {
  minDate?: string;
  maxDate?: string;
}

// The calendar works on Date objects in the device's time zone.
function toCalendarDate(date: string | undefined): Date | undefined {
  return date ? parseISO(date) : undefined;
}

function fromCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

function toValidRange({ minDate, maxDate }: DateBounds): { startDate?: Date; endDate?: Date } {
  return { startDate: toCalendarDate(minDate), endDate: toCalendarDate(maxDate) };
}

const CALENDAR_PROPS = {
  visible: true,
  locale: PICKER_LOCALE,
  startWeekOnMonday: true,
  saveLabel: 'Done',
};

/** The form value is `YYYY-MM-DD`, or '' for none. An optional date can be cleared. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  required,
  validate,
  minDate,
  maxDate,
  placeholder = 'Choose',
  ...fieldProps
}: FormFieldProps<Values, string> & DateBounds & { placeholder?: string }): ReactNode {
  const { value, error, onChange } = useFormField<Values, string>({
    control,
    name,
    required,
    validate,
  });
  const [isOpen, setIsOpen] = useState(false);
  function selectDate({ date }: { date: Date | undefined }): void {
    if (date) onChange(fromCalendarDate(date));
    setIsOpen(false);
  }
  return (
    <PickerField
      icon="event"
      {...fieldProps}
      error={error}
      valueText={value ? formatDate(value) : undefined}
      placeholder={placeholder}
      onPress={() => setIsOpen(true)}
      onClear={required ? undefined : () => onChange('')}
    >
      {isOpen && (
        <PickerModalHost>
          <DatePickerModal
            {...CALENDAR_PROPS}
            mode="single"
            label={fieldProps.label}
            date={toCalendarDate(value)}
            validRange={toValidRange({ minDate, maxDate })}
            onChange={selectDate}
            onConfirm={selectDate}
            onDismiss={() => setIsOpen(false)}
          />
        </PickerModalHost>
      )}
    </PickerField>
  );
}

/** The form value is `HH:mm`, or '' for none. */
export function TimeField<Values extends FieldValues>({
  control,
  name,
  required,
  validate,
  ...fieldProps
}: FormFieldProps<Values, string>): ReactNode {
  const { value, error, onChange } = useFormField<Values, string>({
    control,
    name,
    required,
    validate,
  });
  const [isOpen, setIsOpen] = useState(false);
  const [hours, minutes] = value ? value.split(':').map(Number) : [];
  return (
    <PickerField
      icon="schedule"
      {...fieldProps}
      error={error}
      valueText={value || undefined}
      placeholder="Choose"
      onPress={() => setIsOpen(true)}
    >
      {isOpen && (
        <PickerModalHost>
          <TimePickerModal
            visible
            use24HourClock
            locale={PICKER_LOCALE}
            label={fieldProps.label}
            confirmLabel="Done"
            hours={hours}
            minutes={minutes}
            onDismiss={() => setIsOpen(false)}
            onConfirm={(time) => {
              onChange(`${padTwoDigits(time.hours % 24)}:${padTwoDigits(time.minutes)}`);
              setIsOpen(false);
            }}
          />
        </PickerModalHost>
      )}
    </PickerField>
  );
}

interface DateRangeModalProps extends DateBounds {
  value: DateRange | null | undefined;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

/** Open while mounted. Choosing one day gives a range of that day. */
export function DateRangeModal({
  value,
  onChange,
  onClose,
  ...bounds
}: DateRangeModalProps): ReactNode {
  return (
    <PickerModalHost>
      <DatePickerModal
        {...CALENDAR_PROPS}
        mode="range"
        startDate={toCalendarDate(value?.from)}
        endDate={toCalendarDate(value?.to)}
        validRange={toValidRange(bounds)}
        onDismiss={onClose}
        onConfirm={({ startDate, endDate }) => {
          if (startDate)
            onChange({
              from: fromCalendarDate(startDate),
              to: fromCalendarDate(endDate ?? startDate),
            });
          onClose();
        }}
      />
    </PickerModalHost>
  );
}
