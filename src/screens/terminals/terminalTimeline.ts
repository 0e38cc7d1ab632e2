import type { TimelineStep } from '../../components/ui';
import type { Terminal } from '../../services/api';

/** The steps that are done have a time. The next one is current, and says what it waits for. */
export function createTerminalTimeline(
  terminal: Terminal,
  formatTime: (instant: string) => string,
): TimelineStep[] {
  const milestones = [
    { title: 'Requested', instant: terminal.requestedAt },
    { title: 'Approved', instant: terminal.approvedAt, currentTitle: 'In review' },
    { title: 'Shipped', instant: terminal.shippedAt, currentTitle: 'Being prepared' },
    {
      title: 'Activated',
      instant: terminal.activatedAt,
      currentTitle: 'Activate it when it arrives',
    },
  ];
  const doneSteps = milestones.flatMap(({ title, instant }): TimelineStep[] =>
    instant ? [{ title, state: 'done', time: formatTime(instant) }] : [],
  );
  if (terminal.rejectedAt) {
    const time = formatTime(terminal.rejectedAt);
    const description = terminal.rejectionReason ?? undefined;
    return [...doneSteps, { title: 'Rejected', state: 'failed', time, description }];
  }
  const remainingSteps = milestones
    .slice(doneSteps.length)
    .map(({ title, currentTitle = title }, index): TimelineStep =>
      index === 0 ? { title: currentTitle, state: 'current' } : { title, state: 'upcoming' },
    );
  return [...doneSteps, ...remainingSteps];
}
