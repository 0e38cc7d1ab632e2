import { addLocalDays, countDaysBetween, getLocalDate, getLocalInstant } from './local-date.js';

export const REPEAT_FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;
export const FREQUENCIES = ['once', ...REPEAT_FREQUENCIES] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** A series in a business's local time. It has at most one occurrence on each date. */
export interface Recurrence {
  frequency: Frequency;
  /** The anchor. Every date derives from it, so a short month does not shift later dates. */
  startDate: string;
  /** `HH:mm`. */
  localTime: string;
  /** Inclusive. */
  endDate: string | null;
}

export interface Occurrence {
  /** Identifies the occurrence, also after a change of time zone. */
  date: string;
  runAt: Date;
}

interface DueOccurrences {
  /** Missed occurrences that are older than `runDate`, oldest first. */
  skippedDates: string[];
  /** The newest due occurrence, which is the only one to run. */
  runDate: string;
  /** Null if the series ends with `runDate`. */
  next: Occurrence | null;
}

/** Returns the anchor's day in the month of `fromDate` plus `monthCount`, or that month's last day. */
function getMonthlyDate(startDate: string, fromDate: string, monthCount: number): string {
  const date = new Date(fromDate);
  date.setUTCMonth(date.getUTCMonth() + monthCount + 1, 0);
  date.setUTCDate(Math.min(date.getUTCDate(), new Date(startDate).getUTCDate()));
  return date.toISOString().slice(0, 10);
}

/** Returns the first date of the series on or after `fromDate`, ignoring `endDate`. */
function findDate({ frequency, startDate }: Recurrence, fromDate: string): string | null {
  if (fromDate <= startDate) {
    return startDate;
  }
  switch (frequency) {
    case 'once':
      return null;
    case 'daily':
      return fromDate;
    case 'weekly': {
      const dayCount = countDaysBetween(startDate, fromDate);
      return addLocalDays(startDate, Math.ceil(dayCount / 7) * 7);
    }
    case 'monthly': {
      const date = getMonthlyDate(startDate, fromDate, 0);
      return date >= fromDate ? date : getMonthlyDate(startDate, fromDate, 1);
    }
  }
}

/** Returns the instant at which clocks in `timeZone` show the series' `localTime` on `date`. */
export function getRunTime({ localTime }: Recurrence, timeZone: string, date: string): Date {
  const [hour, minute] = localTime.split(':').map(Number);
  return getLocalInstant(date, timeZone, hour, minute);
}

/** Yields the occurrences on or after `fromDate` in order. Without `endDate` it never ends. */
export function* iterateOccurrences(
  recurrence: Recurrence,
  timeZone: string,
  fromDate: string,
): Generator<Occurrence, void> {
  const { endDate } = recurrence;
  let date = findDate(recurrence, fromDate);
  while (date !== null && (endDate === null || date <= endDate)) {
    yield { date, runAt: getRunTime(recurrence, timeZone, date) };
    date = findDate(recurrence, addLocalDays(date, 1));
  }
}

/** Returns up to `maxCount` occurrences that are later than `now`. */
export function listNextOccurrences(
  recurrence: Recurrence,
  timeZone: string,
  now: Date,
  maxCount: number,
): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (const occurrence of iterateOccurrences(recurrence, timeZone, getLocalDate(now, timeZone))) {
    if (occurrence.runAt > now && occurrences.push(occurrence) === maxCount) {
      break;
    }
  }
  return occurrences;
}

/** Returns the occurrence at which a new or resumed series continues, or null if none is left. */
export function findNextOccurrence(
  recurrence: Recurrence,
  timeZone: string,
  now: Date,
): Occurrence | null {
  return listNextOccurrences(recurrence, timeZone, now, 1)[0] ?? null;
}

/** @param firstDueDate The stored date of the series' next occurrence, which has become due. */
export function resolveDueOccurrences(
  recurrence: Recurrence,
  timeZone: string,
  firstDueDate: string,
  now: Date,
): DueOccurrences {
  const skippedDates: string[] = [];
  let runDate = firstDueDate;
  for (const next of iterateOccurrences(recurrence, timeZone, addLocalDays(firstDueDate, 1))) {
    if (next.runAt > now) {
      return { skippedDates, runDate, next };
    }
    skippedDates.push(runDate);
    runDate = next.date;
  }
  return { skippedDates, runDate, next: null };
}
