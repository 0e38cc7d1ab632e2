import {
  captureScreen,
  chooseOption,
  expect,
  getButton,
  getField,
  getText,
  goOffline,
  openApp,
  slideToConfirm,
  test,
} from '../support';
import { getRecipient, sendAirtime } from '../support/inStore';
import { addMoney } from '../support/settlements';

test('airtime form', async ({ page, account }) => {
  await addMoney(account, 1_000_000);
  await openApp(page, account, '/top-up');
  await expect(getText(page, /^Available/)).toBeVisible();
  await captureScreen(page, 'top-up-empty');

  await getField(page, 'Phone number').fill('0802 555 017');
  await chooseOption(page, 'Product', '3 GB, 30 days');
  await getButton(page, 'Add another number').click();
  await getField(getRecipient(page, 2), 'Phone number').fill('0803 555 0141');
  await getField(page, 'Amount').fill('2000');
  await slideToConfirm(page);
  await expect(getText(page, /isn’t a valid mobile number/)).toBeVisible();
  await captureScreen(page, 'top-up-invalid');

  await getButton(page, 'Remove Recipient 1').click();
  await getField(page, 'Amount').fill('12000');
  await expect(getText(page, 'Your balance is ₦2,000.00 short')).toBeVisible();
  await captureScreen(page, 'top-up-short');

  await getField(page, 'Amount').fill('2000');
  await goOffline(page);
  await captureScreen(page, 'top-up-offline');
});

test('airtime results', async ({ page, account }) => {
  await openApp(page, account, '/top-ups');
  await expect(getText(page, 'Nothing sent yet')).toBeVisible();
  await captureScreen(page, 'top-ups-empty');

  await addMoney(account, 5_000_000);
  await sendAirtime(account, ['0803 555 0141']);
  await sendAirtime(account, ['0803 555 0102']);
  const pending = await sendAirtime(account, ['0803 555 0141', '0803 555 0105']);
  const partial = await sendAirtime(
    account,
    ['0141', '0177', '0102', '0163', '0119'].map((suffix) => `0803 555 ${suffix}`),
  );
  await page.reload();
  await expect(getText(page, '5 numbers')).toBeVisible();
  await captureScreen(page, 'top-ups');

  for (const [name, batchId] of Object.entries({ pending, partial })) {
    await openApp(page, account, `/top-ups/${batchId}`);
    await expect(getText(page, 'Total paid')).toBeVisible();
    await captureScreen(page, `top-up-${name}`);
  }
});
