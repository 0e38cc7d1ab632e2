import { captureScreen, expect, getText, goOffline, openApp, test } from '../support';

test('menu', async ({ page, account }) => {
  await openApp(page, account, '/menu');
  await expect(getText(page, 'Owner')).toBeVisible();
  await captureScreen(page, 'menu');

  await goOffline(page);
  await captureScreen(page, 'menu-offline');
});
