import { expect, it } from 'vitest';
import { getRunTimes } from '../../src/settlements/run-times.js';

it.each([
  ['Africa/Lagos', '2027-01-11T04:59:59Z', '2027-01-10T05:00Z', '2027-01-11T05:00Z'],
  ['Africa/Lagos', '2027-01-11T05:00:00Z', '2027-01-11T05:00Z', '2027-01-12T05:00Z'],
  ['Asia/Tokyo', '2027-01-11T22:00:00Z', '2027-01-11T21:00Z', '2027-01-12T21:00Z'],
  ['Europe/London', '2027-03-27T12:00:00Z', '2027-03-27T06:00Z', '2027-03-28T05:00Z'],
])('in %s, %s lies between the runs at %s and %s', (timeZone, now, cutoff, nextRunAt) => {
  expect(getRunTimes(new Date(now), timeZone)).toEqual({
    cutoff: new Date(cutoff),
    nextRunAt: new Date(nextRunAt),
  });
});
