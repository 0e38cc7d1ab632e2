/** Completes "try again in …", rounded up to whole minutes. */
export function formatDelay(secondCount: number): string {
  const minuteCount = Math.ceil(secondCount / 60);
  return minuteCount > 1 ? `${minuteCount} minutes` : 'a minute';
}
