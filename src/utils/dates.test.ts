import { formatRelativeDate, toInstant, toLocalDateTime } from './dates';

test('reads an instant in the given time zone, across midnight', () => {
  expect(toLocalDateTime('2027-01-10T23:05:00Z', 'Africa/Lagos')).toEqual({
    date: '2027-01-11',
    time: '00:05',
  });
});

test.each([
  ['2027-01-11', '09:00', 'Africa/Nairobi', '2027-01-11T06:00:00.000Z'],
  ['2027-03-14', '03:30', 'America/New_York', '2027-03-14T07:30:00.000Z'],
])('converts %s %s in %s to an instant', (date, time, timeZone, expected) => {
  expect(toInstant(date, time, timeZone)).toBe(expected);
});

test.each([
  ['2027-01-11', 'Today'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-14', 'Thu 14 Jan'],
  ['2026-12-25', '25 Dec 2026'],
])('names %s "%s" on 11 January 2027', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-11')).toBe(expected);
});
