import { formatRelativeDate, toLocalDateTime } from './dates';

test('reads an instant in the given time zone, across midnight', () => {
  expect(toLocalDateTime('2027-01-10T23:05:00Z', 'Africa/Lagos')).toEqual({
    date: '2027-01-11',
    time: '00:05',
  });
});

test.each([
  ['2027-01-11', 'Today'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-14', 'Thu 14 Jan'],
  ['2026-12-25', '25 Dec 2026'],
])('names %s "%s" on 11 January 2027', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-11')).toBe(expected);
});
