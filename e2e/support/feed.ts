import { expect, type Page } from '@playwright/test';
import { getButton } from './app';

/** Presses the export button and returns the lines of the file that reaches the share sheet. */
export async function exportCsvLines(page: Page): Promise<string[]> {
  const listFiles = (): Promise<(string | undefined)[]> =>
    page.evaluate(() =>
      fakeDevice.getEvents().flatMap((event) => (event.type === 'sharedFile' ? [event.text] : [])),
    );
  const fileCount = (await listFiles()).length;
  await getButton(page, 'Export as CSV').click();
  await expect.poll(listFiles).toHaveLength(fileCount + 1);
  return (await listFiles()).at(-1)!.trim().split('\r\n');
}
