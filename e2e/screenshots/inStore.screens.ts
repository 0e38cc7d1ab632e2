import {
  captureScreen,
  expect,
  failRequests,
  getButton,
  getField,
  getText,
  goOffline,
  holdRequests,
  openApp,
  postDevRoute,
  test,
} from '../support';
import {
  addActiveTerminal,
  addLocation,
  addShippedTerminal,
  addTerminalRequest,
  openShop,
  presentCard,
  scanCode,
  startCardRead,
  takeTerminalPayment,
} from '../support/inStore';

const LONG_NAME = 'Balogun Market wholesale fabrics and haberdashery department';

test('locations', async ({ page, account }) => {
  const release = await holdRequests(page, /location-totals/);
  await openApp(page, account, '/locations');
  await expect(page.getByRole('heading', { name: 'Locations' })).toBeVisible();
  await captureScreen(page, 'locations-loading');
  await release();
  await expect(getText(page, 'No locations yet')).toBeVisible();
  await captureScreen(page, 'locations-empty');

  const lekki = await addActiveTerminal(account, await openShop(account));
  const market = await addActiveTerminal(account, await addLocation(account, LONG_NAME));
  await addLocation(account, 'Wuse kiosk', 'Abuja');
  await takeTerminalPayment(lekki.serial, 1_850_000);
  await takeTerminalPayment(lekki.serial, 4_500, { currency: 'USD' });
  await takeTerminalPayment(lekki.serial, 620_000, { declineCode: '51' });
  await takeTerminalPayment(market.serial, 99_999_999_999);
  await page.reload();
  await expect(getText(page, 'Wuse kiosk')).toBeVisible();
  await captureScreen(page, 'locations');

  await page.getByRole('button', { name: /^Lekki shop/ }).click();
  await expect(getText(page, '+₦18,500.00')).toBeVisible();
  await captureScreen(page, 'location-detail');

  await getButton(page, 'Edit location').click();
  await expect(getField(page, 'Name')).toBeVisible();
  await captureScreen(page, 'location-editor');
});

test('terminals', async ({ page, account }) => {
  const restore = await failRequests(page, /terminals$/);
  await openApp(page, account, '/terminals');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'terminals-error');
  await restore();
  await getButton(page, 'Try again').click();
  await expect(getText(page, 'No terminals yet')).toBeVisible();
  await captureScreen(page, 'terminals-empty');

  await getButton(page, 'Request terminals').click();
  await expect(getText(page, 'Verify your business first')).toBeVisible();
  await captureScreen(page, 'terminal-request-unverified');

  const locationId = await openShop(account);
  await openApp(page, account, '/request-terminals');
  await expect(getButton(page, 'Location, Lekki shop')).toBeEnabled();
  await captureScreen(page, 'terminal-request');

  const otherLocationId = await addLocation(account, 'Wuse kiosk', 'Abuja');
  const active = await addActiveTerminal(account, locationId);
  const shipped = await addShippedTerminal(account, locationId);
  const rejected = await addTerminalRequest(account, otherLocationId);
  await postDevRoute(`terminal-requests/${rejected.requestId}/reject`, {
    reason: 'We don’t deliver to that address yet.',
  });
  await addTerminalRequest(account, otherLocationId);
  await takeTerminalPayment(active.serial, 1_850_000);
  await openApp(page, account, '/terminals');
  await expect(getText(page, 'Rejected')).toBeVisible();
  await captureScreen(page, 'terminals');

  for (const [name, { terminalId }] of Object.entries({ active, rejected, shipped })) {
    await openApp(page, account, `/terminals/${terminalId}`);
    await expect(getText(page, name === 'active' ? '+₦18,500.00' : 'Progress')).toBeVisible();
    await captureScreen(page, `terminal-${name}`);
  }

  await getButton(page, 'Activate').click();
  await getField(page, 'Serial number').fill('TW-0000-0000');
  await getButton(page, 'Activate terminal').click();
  await expect(getText(page, /^No terminal with that serial/)).toBeVisible();
  await captureScreen(page, 'terminal-activation');
});

test('tap to pay', async ({ page, account }) => {
  await addLocation(account);
  await openApp(page, account, '/tap-to-pay');
  await expect(getField(page, 'Amount')).toBeVisible();
  await page.evaluate(() => fakeDevice.updateSettings({ nfcState: 'unsupported' }));
  await expect(getText(page, 'Not supported on this device')).toBeVisible();
  await captureScreen(page, 'tap-unsupported');
  await page.evaluate(() => fakeDevice.updateSettings({ nfcState: 'off' }));
  await expect(getText(page, 'Turn on NFC')).toBeVisible();
  await captureScreen(page, 'tap-nfc-off');
  await page.evaluate(() => fakeDevice.updateSettings({ nfcState: 'on' }));
  await getField(page, 'Amount').fill('12500');
  await getField(page, 'Amount').blur();
  await captureScreen(page, 'tap-amount');

  await startCardRead(page);
  await expect(getButton(page, 'Cancel')).toBeVisible();
  await captureScreen(page, 'tap-waiting');
  const reconnect = await goOffline(page);
  await captureScreen(page, 'tap-waiting-offline');
  await postDevRoute('clock/advance', { minutes: 1 });
  await reconnect();
  await expect(getText(page, 'Timed out')).toBeVisible();
  await captureScreen(page, 'tap-timed-out');

  await getButton(page, 'Try again').click();
  await presentCard(await startCardRead(page), '51');
  await expect(getText(page, 'Declined')).toBeVisible();
  await captureScreen(page, 'tap-declined');

  await getButton(page, 'Try again').click();
  await presentCard(await startCardRead(page));
  await expect(getText(page, 'Approved')).toBeVisible();
  await captureScreen(page, 'tap-approved');

  await getButton(page, 'New payment').click();
  await goOffline(page);
  await captureScreen(page, 'tap-offline');
});

test('scan', async ({ page, account }) => {
  await openApp(page, account, '/scan');
  await expect(getText(page, /^Point at/)).toBeVisible();
  await captureScreen(page, 'scan');

  await scanCode(page, 'https://example.com/l/k7Qm2xVd9RtB');
  await expect(getText(page, 'Not a Tillwell code')).toBeVisible();
  await captureScreen(page, 'scan-text');
  await getButton(page, 'Scan again').click();

  await getButton(page, 'My code').click();
  await expect(getButton(page, 'Share code')).toBeVisible();
  await captureScreen(page, 'my-code');

  await openApp(page, account);
  await expect(getButton(page, 'Scan')).toBeVisible();
  await page.evaluate(() => fakeDevice.updateSettings({ cameraPermission: 'denied' }));
  await getButton(page, 'Scan').click();
  await expect(getText(page, 'Camera access is off')).toBeVisible();
  await captureScreen(page, 'scan-denied');

  await getButton(page, 'Close').click();
  await page.evaluate(() => fakeDevice.updateSettings({ hasBackCamera: false }));
  await getButton(page, 'Scan').click();
  await expect(getText(page, 'No camera found')).toBeVisible();
  await captureScreen(page, 'scan-no-camera');
});
