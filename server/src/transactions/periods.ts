import {
  addLocalDays,
  addLocalMonths,
  countDaysBetween,
  type DateRange,
} from '../common/local-date.js';

interface PeriodRange extends DateRange {
  period: 'day' | 'month';
}

export function getMonthStart(localDate: string): string {
  return `${localDate.slice(0, 7)}-01`;
}

/** Splits a range into its whole calendar months and the days before and after them. */
export function splitDateRange({ from, to }: DateRange): PeriodRange[] {
  const monthsStart = addLocalMonths(getMonthStart(addLocalDays(from, -1)), 1);
  const monthsEnd = getMonthStart(addLocalDays(to, 1));
  if (monthsStart >= monthsEnd) {
    return [{ period: 'day', from, to }];
  }
  const ranges: PeriodRange[] = [
    { period: 'day', from, to: addLocalDays(monthsStart, -1) },
    { period: 'month', from: monthsStart, to: addLocalDays(monthsEnd, -1) },
    { period: 'day', from: monthsEnd, to },
  ];
  return ranges.filter((range) => range.from <= range.to);
}

export function countDays({ from, to }: DateRange): number {
  return countDaysBetween(from, to) + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) => addLocalDays(range.from, index));
}
