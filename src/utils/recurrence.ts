import type { Frequency, ScheduleSummary } from '../services/api';
import { formatDayAndMonth, formatRelativeDate } from './dates';

const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const ORDINAL_SUFFIXES: Record<number, string> = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
  31: 'st',
};

export const FREQUENCY_LABELS: Record<Frequency, string> = {
  once: 'Once',
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
};

/** `Every Friday` or `Monthly on the 31st`. The run dates themselves come from the API. */
export function describeRecurrence({
  frequency,
  startDate,
}: {
  frequency: Frequency;
  startDate: string;
}): string {
  const anchor = new Date(startDate);
  switch (frequency) {
    case 'once':
      return 'Once';
    case 'daily':
      return 'Every day';
    case 'weekly':
      return `Every ${WEEKDAY_NAMES[anchor.getUTCDay()]}`;
    case 'monthly':
      return `Monthly on the ${anchor.getUTCDate()}${ORDINAL_SUFFIXES[anchor.getUTCDate()] ?? 'th'}`;
  }
}

type Timing = Pick<ScheduleSummary, 'frequency' | 'startDate' | 'localTime' | 'nextRunDate'>;

/** A row's subtitle: `Once · Thu 14 Jan, 09:00` or `Monthly · next 31 Jan`. */
export function summarizeTiming(schedule: Timing, today: string): string {
  const { frequency, startDate, localTime, nextRunDate } = schedule;
  if (frequency === 'once') return `Once · ${formatRelativeDate(startDate, today)}, ${localTime}`;
  return nextRunDate
    ? `${FREQUENCY_LABELS[frequency]} · next ${formatDayAndMonth(nextRunDate)}`
    : describeRecurrence(schedule);
}
