import type { TopUpBatch } from '../../services/api';
import { summarizeBatch } from './batchSummary';

it.each([
  [['success'], 'Sent'],
  [['success', 'success'], 'All 2 sent'],
  [['success', 'failed'], '1 of 2 sent'],
  [['failed', 'failed'], 'None were sent'],
  [['success', 'pending'], '1 of 2 sent so far'],
  [['failed', 'pending'], 'Sending…'],
])('titles the statuses %j as %j', (statuses, expectedTitle) => {
  const batch = { items: statuses.map((status) => ({ status })) } as TopUpBatch;

  expect(summarizeBatch(batch).title).toBe(expectedTitle);
});
