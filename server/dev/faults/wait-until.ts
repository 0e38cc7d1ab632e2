import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Calls `poll` until its result is defined. The run's timeout bounds the wait. */
export async function waitForResult<Result>(
  poll: () => Promise<Result | undefined>,
): Promise<Result> {
  for (;;) {
    const result = await poll();
    if (result !== undefined) {
      return result;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

export async function waitUntil(isDone: () => boolean | Promise<boolean>): Promise<void> {
  await waitForResult(async () => (await isDone()) || undefined);
}
