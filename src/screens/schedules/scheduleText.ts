import type { ScheduleSummary } from '../../services/api';
import { countDaysBetween } from '../../utils/dates';

const DAYS_PER_WEEK = 7;

/** Empty for a schedule without a next run. */
export function getSectionTitle(
  { nextRunDate }: Pick<ScheduleSummary, 'nextRunDate'>,
  today: string,
): string {
  if (!nextRunDate) return '';
  return countDaysBetween(today, nextRunDate) < DAYS_PER_WEEK ? 'Next 7 days' : 'Later';
}
