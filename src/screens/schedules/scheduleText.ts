import type { ScheduleSummary } from '../../services/api';
import { countDaysBetween, formatDayAndMonth, formatRelativeDate } from '../../utils/dates';
import { describeRecurrence, FREQUENCY_LABELS } from '../../utils/recurrence';

const DAYS_PER_WEEK = 7;

type Timing = Pick<ScheduleSummary, 'frequency' | 'startDate' | 'localTime' | 'nextRunDate'>;

/** A row's subtitle: `Once · Thu 14 Jan, 09:00` or `Monthly · next 31 Jan`. */
export function summarizeTiming(schedule: Timing, today: string): string {
  const { frequency, startDate, localTime, nextRunDate } = schedule;
  if (frequency === 'once') return `Once · ${formatRelativeDate(startDate, today)}, ${localTime}`;
  return nextRunDate
    ? `${FREQUENCY_LABELS[frequency]} · next ${formatDayAndMonth(nextRunDate)}`
    : describeRecurrence(schedule);
}

/** Empty for a schedule without a next run. */
export function getSectionTitle(
  { nextRunDate }: Pick<Timing, 'nextRunDate'>,
  today: string,
): string {
  if (!nextRunDate) return '';
  return countDaysBetween(today, nextRunDate) < DAYS_PER_WEEK ? 'Next 7 days' : 'Later';
}
