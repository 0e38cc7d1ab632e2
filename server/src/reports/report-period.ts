import { addLocalDays, addLocalMonths, type DateRange } from '../common/local-date.js';
import { Problem } from '../common/problem.js';
import { countDays, getMonthStart, listDates } from '../transactions/periods.js';
import type { ReportQuery } from './reports.schemas.js';

const MAX_DAY_COUNT_FOR_DAILY_BUCKETS = 62;
const MAX_YEAR_COUNT = 3;

export interface ReportPeriod {
  range: DateRange;
  previousRange: DateRange;
  interval: 'day' | 'month';
}

function requireCustomRange({ from, to }: ReportQuery): DateRange {
  if (!from || !to) {
    throw Problem.invalidField(from ? 'to' : 'from', 'Choose the first and last day.');
  }
  if (to < from) {
    throw Problem.invalidField('to', 'The last day can’t be before the first.');
  }
  if (to >= addLocalMonths(from, MAX_YEAR_COUNT * 12)) {
    throw Problem.invalidField('to', `A report can cover at most ${MAX_YEAR_COUNT} years.`);
  }
  return { from, to };
}

function getRange(query: ReportQuery, today: string): DateRange {
  const monthStart = getMonthStart(today);
  const yearStart = `${today.slice(0, 4)}-01-01`;
  switch (query.period ?? (query.from || query.to ? 'custom' : 'last_30_days')) {
    case 'last_7_days':
      return { from: addLocalDays(today, -6), to: today };
    case 'last_30_days':
      return { from: addLocalDays(today, -29), to: today };
    case 'this_month':
      return { from: monthStart, to: today };
    case 'last_month':
      return { from: addLocalMonths(monthStart, -1), to: addLocalDays(monthStart, -1) };
    case 'this_year':
      return { from: yearStart, to: today };
    case 'last_year':
      return { from: addLocalMonths(yearStart, -12), to: addLocalDays(yearStart, -1) };
    case 'custom':
      return requireCustomRange(query);
  }
}

/** Shifts the day after `to`, so that a range that ends with a month still does afterwards. */
function subtractMonths({ from, to }: DateRange, monthCount: number): DateRange {
  return {
    from: addLocalMonths(from, -monthCount),
    to: addLocalDays(addLocalMonths(addLocalDays(to, 1), -monthCount), -1),
  };
}

/** Monthly buckets need a shift by whole months, so that each month has a counterpart. */
function getPreviousRange(
  range: DateRange,
  interval: ReportPeriod['interval'],
  period: ReportQuery['period'],
): DateRange {
  if (period === 'this_year') {
    return subtractMonths(range, 12);
  }
  if (period === 'last_month') {
    return subtractMonths(range, 1);
  }
  if (period === 'this_month') {
    return { from: addLocalMonths(range.from, -1), to: addLocalMonths(range.to, -1) };
  }
  if (interval === 'day') {
    return { from: addLocalDays(range.from, -countDays(range)), to: addLocalDays(range.from, -1) };
  }
  let monthCount = 1;
  while (subtractMonths(range, monthCount).to >= range.from) {
    monthCount++;
  }
  return subtractMonths(range, monthCount);
}

/** @param today The current date in the business's time zone. */
export function resolvePeriod(query: ReportQuery, today: string): ReportPeriod {
  const range = getRange(query, today);
  const interval = countDays(range) > MAX_DAY_COUNT_FOR_DAILY_BUCKETS ? 'month' : 'day';
  return { range, previousRange: getPreviousRange(range, interval, query.period), interval };
}

/** Divides `range` into days, or into calendar months of which the first and last can be partial. */
export function listBucketRanges(
  range: DateRange,
  interval: ReportPeriod['interval'],
): DateRange[] {
  if (interval === 'day') {
    return listDates(range).map((date) => ({ from: date, to: date }));
  }
  const ranges: DateRange[] = [];
  for (let from = range.from; from <= range.to;) {
    const nextMonthStart = addLocalMonths(getMonthStart(from), 1);
    ranges.push({
      from,
      to: nextMonthStart > range.to ? range.to : addLocalDays(nextMonthStart, -1),
    });
    from = nextMonthStart;
  }
  return ranges;
}
