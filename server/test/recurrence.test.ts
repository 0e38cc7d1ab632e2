import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addLocalDays } from '../src/common/local-date.js';
import {
  findNextOccurrence,
  getRunTime,
  listNextOccurrences,
  REPEAT_FREQUENCIES,
  resolveDueOccurrences,
  type Recurrence,
} from '../src/common/recurrence.js';

const LAGOS = 'Africa/Lagos';
const LONDON = 'Europe/London';
const BEFORE_EVERY_START = new Date('2026-01-01');

function createRecurrence(overrides: Partial<Recurrence>): Recurrence {
  const defaults = { startDate: '2027-01-11', localTime: '09:00', endDate: null };
  return { frequency: 'daily', ...defaults, ...overrides };
}

function listDates(recurrence: Recurrence, maxCount: number) {
  return listNextOccurrences(recurrence, LAGOS, BEFORE_EVERY_START, maxCount).map(
    ({ date }) => date,
  );
}

function listLondonInstants(recurrence: Recurrence, maxCount: number) {
  return listNextOccurrences(recurrence, LONDON, BEFORE_EVERY_START, maxCount).map(({ runAt }) =>
    runAt.toISOString(),
  );
}

describe('occurrences', () => {
  it('runs the 31st on the last day of shorter months', () => {
    const recurrence = createRecurrence({ frequency: 'monthly', startDate: '2027-01-31' });

    expect(listDates(recurrence, 4)).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
  });

  it('keeps the local time when daylight saving starts', () => {
    const recurrence = createRecurrence({ frequency: 'weekly', startDate: '2027-03-22' });

    expect(listLondonInstants(recurrence, 2)).toEqual([
      '2027-03-22T09:00:00.000Z',
      '2027-03-29T08:00:00.000Z',
    ]);
  });

  it('runs on a date whose local time does not exist', () => {
    const recurrence = createRecurrence({ startDate: '2027-03-28', localTime: '01:30' });

    expect(listLondonInstants(recurrence, 2)).toEqual([
      '2027-03-28T01:30:00.000Z',
      '2027-03-29T00:30:00.000Z',
    ]);
  });

  it('includes the end date', () => {
    expect(listDates(createRecurrence({ endDate: '2027-01-12' }), 5)).toEqual([
      '2027-01-11',
      '2027-01-12',
    ]);
  });

  it('has one occurrence for the frequency once', () => {
    expect(listDates(createRecurrence({ frequency: 'once' }), 5)).toEqual(['2027-01-11']);
  });

  it('continues after an occurrence that is due at this instant', () => {
    const next = findNextOccurrence(createRecurrence({}), LAGOS, new Date('2027-01-20T08:00:00Z'));

    expect(next?.date).toBe('2027-01-21');
  });
});

describe('due occurrences', () => {
  it('runs the newest missed occurrence and skips the older ones', () => {
    const now = new Date('2027-01-13T12:00:00Z');

    expect(resolveDueOccurrences(createRecurrence({}), LAGOS, '2027-01-11', now)).toEqual({
      skippedDates: ['2027-01-11', '2027-01-12'],
      runDate: '2027-01-13',
      next: { date: '2027-01-14', runAt: new Date('2027-01-14T08:00:00Z') },
    });
  });

  it('does not repeat a date after a change of time zone', () => {
    const lagosRunTime = new Date('2027-01-11T08:00:00Z');

    const { next } = resolveDueOccurrences(
      createRecurrence({}),
      LONDON,
      '2027-01-11',
      lagosRunTime,
    );

    expect(next?.date).toBe('2027-01-12');
  });
});

describe('properties', () => {
  const options = { seed: 20270111, numRuns: 100 };
  const timeZones = fc.constantFrom(LAGOS, LONDON, 'America/Toronto', 'Africa/Cairo', 'Asia/Tokyo');
  const recurrences = fc.record({
    frequency: fc.constantFrom(...REPEAT_FREQUENCIES),
    startDate: fc.nat(800).map((dayCount) => addLocalDays('2027-01-01', dayCount)),
    localTime: fc.constantFrom('04:00', '09:00', '17:45'),
    endDate: fc.constant(null),
  });

  it('equals the anchor plus whole periods in local time', () => {
    const property = fc.property(recurrences, timeZones, (recurrence, timeZone) => {
      const anchor = new TZDate(getRunTime(recurrence, timeZone, recurrence.startDate), timeZone);
      const addPeriods = {
        daily: (count: number) => addDays(anchor, count),
        weekly: (count: number) => addDays(anchor, count * 7),
        monthly: (count: number) => addMonths(anchor, count),
      }[recurrence.frequency];

      const occurrences = listNextOccurrences(recurrence, timeZone, BEFORE_EVERY_START, 14);

      expect(occurrences.map(({ runAt }) => runAt.getTime())).toEqual(
        Array.from({ length: 14 }, (_, index) => addPeriods(index).getTime()),
      );
    });
    fc.assert(property, options);
  });

  it('accounts for every occurrence once, after any downtime', () => {
    const property = fc.property(
      recurrences,
      timeZones,
      fc.nat(2000),
      (recurrence, timeZone, downtimeHours) => {
        const startTime = getRunTime(recurrence, timeZone, recurrence.startDate).getTime();
        const now = new Date(startTime + downtimeHours * 3_600_000);

        const due = resolveDueOccurrences(recurrence, timeZone, recurrence.startDate, now);

        const dates = [...due.skippedDates, due.runDate, due.next?.date];
        expect(dates).toEqual(listDates(recurrence, dates.length));
        expect(due.next).toEqual(findNextOccurrence(recurrence, timeZone, now));
      },
    );
    fc.assert(property, options);
  });
});
