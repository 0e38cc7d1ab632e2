import { addLocalDays, getLocalDate, getLocalInstant } from '../common/local-date.js';

const RUN_HOUR = 6;

interface RunTimes {
  /** The latest 06:00 at or before `now`. Payments from before it have cleared. */
  cutoff: Date;
  /** The first 06:00 after `now`. */
  nextRunAt: Date;
}

export function getRunTimes(now: Date, timeZone: string): RunTimes {
  const today = getLocalDate(now, timeZone);
  const getRunTime = (dayOffset: number): Date =>
    getLocalInstant(addLocalDays(today, dayOffset), timeZone, RUN_HOUR);
  const cutoffOffset = getRunTime(0) <= now ? 0 : -1;
  return { cutoff: getRunTime(cutoffOffset), nextRunAt: getRunTime(cutoffOffset + 1) };
}
