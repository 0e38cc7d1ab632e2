import { useContext } from 'react';
import { formatDate, formatRelativeDate, toLocalDateTime, type Instant } from '../utils/dates';
import { AccountContext } from './useAccount';
import { useDeviceServices } from './useDeviceServices';

interface Dates {
  /** `YYYY-MM-DD` */
  today: string;
  /** `09:14` */
  formatTime: (instant: Instant) => string;
  /** `Today`, `Yesterday` or `Thu 14 Jan`, for section titles. */
  formatDay: (instant: Instant) => string;
  /** `Today 09:14` */
  formatDayAndTime: (instant: Instant) => string;
  /** `Last updated today at 09:14`, for cached data. */
  formatLastUpdate: (instant: Instant) => string;
  /** `25 Jan 2027, 09:14`, for receipts, which are read on a later day. */
  formatDateAndTime: (instant: Instant) => string;
}

function createDates(timeZone: string): Dates {
  const today = toLocalDateTime(Date.now(), timeZone).date;
  const formatTime: Dates['formatTime'] = (instant) => toLocalDateTime(instant, timeZone).time;
  const formatDay: Dates['formatDay'] = (instant) =>
    formatRelativeDate(toLocalDateTime(instant, timeZone).date, today);
  return {
    today,
    formatTime,
    formatDay,
    formatDayAndTime: (instant) => `${formatDay(instant)} ${formatTime(instant)}`,
    formatLastUpdate: (instant) => {
      const day = formatDay(instant).replace(/^(Today|Yesterday)$/, (name) => name.toLowerCase());
      return `Last updated ${day} at ${formatTime(instant)}`;
    },
    formatDateAndTime: (instant) =>
      `${formatDate(toLocalDateTime(instant, timeZone).date)}, ${formatTime(instant)}`,
  };
}

/** Formats instants in the active business's time zone, or the device's if there is none. */
export function useDates(): Dates {
  const { platform } = useDeviceServices();
  return createDates(useContext(AccountContext)?.business?.timeZone ?? platform.getTimeZone());
}
