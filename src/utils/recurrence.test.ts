import { describeRecurrence } from './recurrence';

it.each([
  ['once', '2027-01-15', 'Once'],
  ['daily', '2027-01-15', 'Every day'],
  ['weekly', '2027-01-15', 'Every Friday'],
  ['monthly', '2027-01-11', 'Monthly on the 11th'],
  ['monthly', '2027-01-22', 'Monthly on the 22nd'],
  ['monthly', '2027-01-31', 'Monthly on the 31st'],
] as const)('describes %s from %s as "%s"', (frequency, startDate, expectedText) => {
  expect(describeRecurrence({ frequency, startDate })).toBe(expectedText);
});
