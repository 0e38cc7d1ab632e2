import {
  captureScreen,
  getButton,
  getText,
  goOffline,
  holdRequests,
  openApp,
  test,
} from '../support';
import { chooseFile, CUSTOMER_FILE } from '../support/customerImport';

test('customer import', async ({ page, account }) => {
  await openApp(page, account, '/customers/import');
  await getButton(page, 'Choose a file').waitFor();
  await captureScreen(page, 'customer-import');

  const releaseRequests = await holdRequests(page, /customer-imports/);
  await chooseFile(page, Buffer.from('Name\nAdèle', 'latin1'));
  await captureScreen(page, 'customer-import-reading');
  await releaseRequests();
  await getText(page, 'We couldn’t use that file').waitFor();
  await captureScreen(page, 'customer-import-refused');

  await chooseFile(page, CUSTOMER_FILE);
  await getButton(page, 'Add 2 customers').waitFor();
  await captureScreen(page, 'customer-import-preview');
  await page.getByRole('radio', { name: /Problems/ }).click();
  await captureScreen(page, 'customer-import-problems');

  await getButton(page, 'Add 2 customers').click();
  await getButton(page, 'See customers').waitFor();
  await captureScreen(page, 'customer-import-done');

  await getButton(page, 'See customers').click();
  await getButton(page, 'Import from CSV').click();
  await chooseFile(page, CUSTOMER_FILE);
  await getButton(page, 'Choose another file').waitFor();
  await goOffline(page);
  await captureScreen(page, 'customer-import-duplicates-offline');
});
