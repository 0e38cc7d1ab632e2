import type { CurrencyCode, PreviewScheduleRunsData, Schedule } from '../../services/api';
import type { RecurrenceValues } from '../recurrence/RecurrenceFields';

export interface TransferValues extends RecurrenceValues {
  amountMinor: number;
  currency: CurrencyCode;
  timing: 'now' | 'later' | 'repeat';
  note: string;
}

export const DEFAULT_RECURRENCE = {
  frequency: 'monthly',
  localTime: '09:00',
  endDate: '',
} as const;

export function toRecurrence({
  timing,
  frequency,
  startDate,
  localTime,
  endDate,
}: TransferValues): PreviewScheduleRunsData['body'] {
  return timing === 'repeat'
    ? { frequency, startDate, localTime, endDate: endDate || null }
    : { frequency: 'once', startDate, localTime, endDate: null };
}

export function toTransferValues(schedule: Schedule): TransferValues {
  const { amountMinor, currency, frequency, startDate, localTime } = schedule;
  return {
    amountMinor,
    currency,
    timing: frequency === 'once' ? 'later' : 'repeat',
    frequency: frequency === 'once' ? DEFAULT_RECURRENCE.frequency : frequency,
    startDate,
    localTime,
    endDate: schedule.endDate ?? '',
    note: schedule.note ?? '',
  };
}
