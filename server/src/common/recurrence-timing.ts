import { addMinutes } from 'date-fns/addMinutes';
import { addLocalDays, formatLocalDate, getLocalDate, getLocalInstant } from './local-date.js';
import { Problem } from './problem.js';
import { listNextOccurrences, type Occurrence, type Recurrence } from './recurrence.js';

const MIN_LEAD_MINUTES = 5;
const PREVIEW_RUN_COUNT = 3;

type Series = Recurrence & { lastRunDate: string | null };

/** Returns the next few runs. A date that has already run never runs again. */
export function listNextRuns(series: Series, timeZone: string, now: Date): Occurrence[] {
  const lastRunDayEnd = series.lastRunDate
    ? getLocalInstant(addLocalDays(series.lastRunDate, 1), timeZone).getTime() - 1
    : 0;
  const after = new Date(Math.max(now.getTime(), lastRunDayEnd));
  return listNextOccurrences(series, timeZone, after, PREVIEW_RUN_COUNT);
}

/**
 * Validates the timing of a new series, or of an edit to `current`, and returns its next runs.
 * An edited series may keep its start date, which is its anchor, after that date has passed.
 */
export function planRuns(
  recurrence: Recurrence,
  timeZone: string,
  now: Date,
  current?: Series,
): [Occurrence, ...Occurrence[]] {
  const { frequency, startDate } = recurrence;
  const lastRunDate = current?.lastRunDate ?? null;
  const isAnchorKept = frequency !== 'once' && startDate === current?.startDate;
  if (!isAnchorKept && startDate < getLocalDate(now, timeZone)) {
    throw Problem.invalidField('startDate', 'That date has passed. Choose today or later.');
  }
  if (!isAnchorKept && lastRunDate !== null && startDate <= lastRunDate) {
    throw Problem.invalidField(
      'startDate',
      `This already ran on ${formatLocalDate(lastRunDate)}. Choose a later date.`,
    );
  }
  const [firstRun, ...laterRuns] = listNextRuns({ ...recurrence, lastRunDate }, timeZone, now);
  if (isAnchorKept && !firstRun) {
    throw Problem.invalidField('endDate', 'No run is left before this end date.');
  }
  const isStartMissed = !isAnchorKept && firstRun?.date !== startDate;
  if (!firstRun || isStartMissed || firstRun.runAt < addMinutes(now, MIN_LEAD_MINUTES)) {
    throw Problem.invalidField(
      'localTime',
      `Choose a time at least ${MIN_LEAD_MINUTES} minutes from now.`,
    );
  }
  return [firstRun, ...laterRuns];
}
