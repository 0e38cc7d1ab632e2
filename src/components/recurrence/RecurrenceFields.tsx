import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useDates } from '../../hooks';
import type { Frequency } from '../../services/api';
import { FREQUENCY_LABELS } from '../../utils/recurrence';
import { DateField, SegmentedField, TimeField } from '../form';
import { Row, Stack } from '../ui';

export interface RecurrenceValues {
  frequency: Exclude<Frequency, 'once'>;
  startDate: string;
  localTime: string;
  /** '' for none. */
  endDate: string;
}

const ALL_FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;

const SHORTEST_MONTH_DAY_COUNT = 28;

interface RecurrenceFieldsProps<Values extends RecurrenceValues> {
  control: Control<Values>;
  /** False shows only the date and time of a single run. */
  isRepeating: boolean;
  frequencies?: readonly Values['frequency'][];
}

export function RecurrenceFields<Values extends RecurrenceValues>(
  props: RecurrenceFieldsProps<Values>,
): ReactNode {
  const { isRepeating, frequencies = ALL_FREQUENCIES } = props;
  // react-hook-form's types are invariant, so a wider form is not assignable to this one.
  const control = props.control as unknown as Control<RecurrenceValues>;
  const { today } = useDates();
  const [frequency, startDate] = useWatch({ control, name: ['frequency', 'startDate'] });
  const isMonthEnd =
    frequency === 'monthly' && new Date(startDate).getUTCDate() > SHORTEST_MONTH_DAY_COUNT;
  return (
    <>
      {isRepeating && (
        <SegmentedField
          control={control}
          name="frequency"
          label="How often"
          options={frequencies.map((value) => ({ value, label: FREQUENCY_LABELS[value] }))}
          hint={isMonthEnd ? 'In a shorter month it runs on the last day.' : undefined}
        />
      )}
      <Row align="flex-start">
        <Stack flex={3}>
          <DateField
            control={control}
            name="startDate"
            label={isRepeating ? 'Starts' : 'Date'}
            minDate={today}
            required="Choose a date."
          />
        </Stack>
        <Stack flex={2}>
          <TimeField control={control} name="localTime" label="Time" required="Choose a time." />
        </Stack>
      </Row>
      {isRepeating && (
        <DateField
          control={control}
          name="endDate"
          label="Ends (optional)"
          icon="event-busy"
          placeholder="No end date"
          minDate={startDate}
        />
      )}
    </>
  );
}
