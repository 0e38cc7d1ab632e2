import { summarizeTiming } from '../../utils/recurrence';
import { getSectionTitle } from './scheduleText';

const TODAY = '2027-01-11';

it.each([
  ['once', '2027-01-14', 'Once · Thu 14 Jan, 09:00'],
  ['monthly', '2027-02-14', 'Monthly · next 14 Feb'],
  ['weekly', null, 'Every Thursday'],
] as const)(
  'summarizes %s with the next run %s as "%s"',
  (frequency, nextRunDate, expectedText) => {
    const schedule = { frequency, nextRunDate, startDate: '2027-01-14', localTime: '09:00' };

    expect(summarizeTiming(schedule, TODAY)).toBe(expectedText);
  },
);

it.each([
  ['2027-01-17', 'Next 7 days'],
  ['2027-01-18', 'Later'],
  [null, ''],
])('puts the next run %s in the section "%s"', (nextRunDate, expectedTitle) => {
  expect(getSectionTitle({ nextRunDate }, TODAY)).toBe(expectedTitle);
});
