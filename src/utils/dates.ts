// An instant is an ISO timestamp, epoch milliseconds or a Date. A date is `YYYY-MM-DD` and a time
// is `HH:mm`; neither has a time zone.

export type Instant = string | number | Date;

export interface DateRange {
  from: string;
  to: string;
}

const MILLISECONDS_PER_DAY = 86_400_000;
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const WEEKDAY_NAMES = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

// Constructing an Intl.DateTimeFormat is slow on Hermes, and lists format one instant per row.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the wall-clock date and time of `instant` in `timeZone`. */
export function toLocalDateTime(
  instant: Instant,
  timeZone: string,
): { date: string; time: string } {
  const [month, day, year, hour, minute] = getFormatter(timeZone)
    .format(new Date(instant))
    .split(/\D+/);
  // With hour12: false, some engines print the hour after midnight as 24.
  return { date: `${year}-${month}-${day}`, time: `${padTwoDigits(Number(hour) % 24)}:${minute}` };
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** A day that the resulting month lacks becomes its last day. */
export function addMonths(date: string, monthCount: number): string {
  const result = new Date(date);
  result.setUTCMonth(result.getUTCMonth() + monthCount + 1, 0);
  result.setUTCDate(Math.min(result.getUTCDate(), new Date(date).getUTCDate()));
  return result.toISOString().slice(0, 10);
}

/** Returns the range from the first day of the month of `date` to `date`. */
export function getMonthToDate(date: string): DateRange {
  return { from: `${date.slice(0, 7)}-01`, to: date };
}

/** Negative when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MILLISECONDS_PER_DAY;
}

/** `25 Jan` */
export function formatDayAndMonth(date: string): string {
  const utcDate = new Date(date);
  return `${utcDate.getUTCDate()} ${MONTH_NAMES[utcDate.getUTCMonth()]}`;
}

/** `25 Jan 2027` */
export function formatDate(date: string): string {
  return `${formatDayAndMonth(date)} ${date.slice(0, 4)}`;
}

/** `Today`, `Yesterday`, `Tomorrow`, `Thu 14 Jan`, or `14 Jan 2026` in another year. */
export function formatRelativeDate(date: string, today: string): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  const weekday = WEEKDAY_NAMES[new Date(date).getUTCDay()];
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
    (isSameYear ? `${weekday} ${formatDayAndMonth(date)}` : formatDate(date))
  );
}

export function formatDateRange({ from, to }: DateRange): string {
  return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
}

/** `0:47` */
export function formatCountdown(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${padTwoDigits(secondCount % 60)}`;
}
