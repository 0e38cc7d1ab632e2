import type { Page } from '@playwright/test';
import { getButton } from './app';

/** Two new customers, one duplicate of row 4 in row 6, and one rejected phone number in row 7. */
export const CUSTOMER_FILE = [
  '\ufeffOur customers;;;;',
  '',
  'Full name;E-Mail;Mobile;Country;City',
  'Mensah, Efua;efua@example.com;241234567;Ghana;Accra',
  'Ọláyínká Ṣóbọ̀wálé;ola@example.com;0803 555 0141;;Lagos',
  'Efua Mensah;EFUA@example.com;;GH;',
  'Tunde Studio;;2,35E+12;NG;',
].join('\r\n');

export async function chooseFile(
  page: Page,
  content: string | Buffer,
  buttonName = 'Choose a file',
): Promise<void> {
  const bytes = Buffer.from(content);
  const pickedFile = {
    name: 'customers.csv',
    sizeBytes: bytes.length,
    contentBase64: bytes.toString('base64'),
  };
  await getButton(page, buttonName).waitFor();
  await page.evaluate((settings) => fakeDevice.updateSettings(settings), { pickedFile });
  await getButton(page, buttonName).click();
}
