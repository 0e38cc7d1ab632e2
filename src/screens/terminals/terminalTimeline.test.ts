import type { Terminal } from '../../services/api';
import { createTerminalTimeline } from './terminalTimeline';

const TIME = '2027-01-11T09:00:00.000Z';

it.each([
  [{}, ['done', 'current', 'upcoming', 'upcoming']],
  [{ approvedAt: TIME, shippedAt: TIME }, ['done', 'done', 'done', 'current']],
  [{ approvedAt: TIME, shippedAt: TIME, activatedAt: TIME }, ['done', 'done', 'done', 'done']],
  [{ approvedAt: TIME, rejectedAt: TIME }, ['done', 'done', 'failed']],
])('gives %j the step states %j', (times, expectedStates) => {
  const steps = createTerminalTimeline({ requestedAt: TIME, ...times } as Terminal, String);

  expect(steps.map(({ state }) => state)).toEqual(expectedStates);
});
