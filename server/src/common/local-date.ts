import { TZDate, tzOffset } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';

// A local date is a `YYYY-MM-DD` string that is interpreted in a business's time zone.

const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = 86_400_000;

/** Both dates are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

/** Formats as `2027-01-11 10:00:00`. One offset look-up is several times faster than a `TZDate`. */
export function formatLocalTime(instant: Date, timeZone: string): string {
  const shiftedTime = instant.getTime() + tzOffset(timeZone, instant) * MILLISECONDS_PER_MINUTE;
  return new Date(shiftedTime).toISOString().slice(0, 19).replace('T', ' ');
}

export function getLocalDate(instant: Date, timeZone: string): string {
  return formatLocalTime(instant, timeZone).slice(0, 10);
}

export function addLocalDays(localDate: string, dayCount: number): string {
  const shiftedTime = Date.parse(localDate) + dayCount * MILLISECONDS_PER_DAY;
  return new Date(shiftedTime).toISOString().slice(0, 10);
}

export function countDaysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
}

/** A day that the target month lacks becomes that month's last day. */
export function addLocalMonths(localDate: string, monthCount: number): string {
  return addMonths(new TZDate(Date.parse(localDate), 'UTC'), monthCount)
    .toISOString()
    .slice(0, 10);
}

/** Returns the instant at which clocks in `timeZone` show `hour`:`minute` on `localDate`. */
export function getLocalInstant(localDate: string, timeZone: string, hour = 0, minute = 0): Date {
  const day = new Date(localDate);
  const zonedDate = new TZDate(
    day.getUTCFullYear(),
    day.getUTCMonth(),
    day.getUTCDate(),
    hour,
    minute,
    timeZone,
  );
  return new Date(zonedDate.getTime());
}

const localDateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

/** Formats `2027-01-25` as `25 Jan 2027`. */
export function formatLocalDate(localDate: string): string {
  return localDateFormat.format(new Date(localDate));
}
