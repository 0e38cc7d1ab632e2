import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useDates } from '../../hooks';
import { ApiError, getErrorMessage, type PreviewScheduleRunsResponse } from '../../services/api';
import { formatRelativeDate } from '../../utils/dates';
import { FieldError, SegmentedField } from '../form';
import { RecurrenceFields } from '../recurrence/RecurrenceFields';
import { Banner } from '../ui';
import type { TransferValues } from './transferValues';

const TIMING_OPTIONS = [
  { value: 'now', label: 'Now' },
  { value: 'later', label: 'Later' },
  { value: 'repeat', label: 'Repeat' },
];

interface TimingFieldsProps {
  control: Control<TransferValues>;
  preview: UseQueryResult<PreviewScheduleRunsResponse>;
  allowsNow: boolean;
}

export function TimingFields({ control, preview, allowsNow }: TimingFieldsProps): ReactNode {
  const { today, formatTime } = useDates();
  const timing = useWatch({ control, name: 'timing' });
  const { data, error } = preview;
  const [firstRun] = data?.nextRuns ?? [];
  const fieldMessage = error instanceof ApiError ? error.fieldErrors[0]?.message : undefined;
  return (
    <>
      <SegmentedField
        control={control}
        name="timing"
        label="When"
        options={TIMING_OPTIONS.filter(({ value }) => allowsNow || value !== 'now')}
      />
      {timing !== 'now' && (
        <>
          <RecurrenceFields control={control} isRepeating={timing === 'repeat'} />
          {error && <FieldError message={fieldMessage ?? getErrorMessage(error)} />}
          {!error && timing === 'repeat' && firstRun && (
            <Banner
              icon="event-repeat"
              tone="purple"
              title={`Next runs, at ${formatTime(firstRun.runAt)}`}
              message={data?.nextRuns
                .map(({ date }) => formatRelativeDate(date, today))
                .join(' · ')}
            />
          )}
        </>
      )}
    </>
  );
}
