import type { Frequency } from '../services/api';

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
