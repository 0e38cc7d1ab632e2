import type { Transfer } from '../../services/api';
import { buildTimeline } from './transferTimeline';

function listSteps(overrides: object) {
  const transfer = {
    approval: null,
    scheduleId: null,
    createdByName: 'Amara',
    ...overrides,
  } as Transfer;
  return buildTimeline(transfer, String).map(({ title, state }) => `${title}: ${state}`);
}

it('shows the delivery of a processing transfer as upcoming', () => {
  expect(listSteps({ status: 'processing' })).toEqual([
    'Confirmed: done',
    'With the bank: current',
    'Delivered: upcoming',
  ]);
});

it('includes the approval of an approved transfer', () => {
  const approval = { status: 'approved', closedAt: '2027-01-11T09:00:00Z' };

  expect(listSteps({ status: 'success', approval })).toEqual([
    'Requested: done',
    'Approved: done',
    'Delivered: done',
  ]);
});

it('ends a failed run without a delivery', () => {
  expect(listSteps({ status: 'failed', scheduleId: 'schedule-1' })).toEqual([
    'Due on schedule: done',
    'Failed: failed',
  ]);
});
