import {
  chooseOption,
  createAccount,
  dropResponses,
  expect,
  getButton,
  getField,
  getText,
  goOffline,
  openApp,
  postDevRoute,
  setDeviceSettings,
  test,
} from './support';
import { answerDialog } from './support/accounts';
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
} from './support/inStore';
import { addPaymentLink } from './support/checkout';

test.describe('locations', () => {
  test('adds, renames and deletes a location', async ({ page, account }) => {
    await openApp(page, account, '/locations');
    await getButton(page, 'Add a location').click();
    await getField(page, 'Name').fill('Lekki');
    await getField(page, 'Town or city').fill('Lagos');
    await getButton(page, 'Save location').click();

    await page.getByRole('button', { name: /^Lekki/ }).click();
    await getButton(page, 'Edit location').click();
    await getField(page, 'Name').fill('Lekki shop');
    await getButton(page, 'Save location').click();
    await expect(page.getByRole('heading', { name: 'Lekki shop' })).toBeVisible();

    await getButton(page, 'Edit location').click();
    await getButton(page, 'Delete location').click();
    await answerDialog(page, 'Delete');
    await expect(getText(page, 'No locations yet')).toBeVisible();
  });

  test('explains why a location with a terminal cannot be deleted', async ({ page, account }) => {
    const locationId = await openShop(account);
    await addTerminalRequest(account, locationId);
    await openApp(page, account, `/locations/${locationId}`);

    await getButton(page, 'Edit location').click();
    await getButton(page, 'Delete location').click();
    await answerDialog(page, 'Delete');

    await expect(getText(page, /^Lekki shop has a terminal\. Move it/)).toBeVisible();
  });

  test('counts a terminal payment toward its location', async ({ page, account }) => {
    const { serial } = await addActiveTerminal(account, await openShop(account));
    await addLocation(account, 'Yaba stall');
    await takeTerminalPayment(serial, 1_850_000);

    await openApp(page, account, '/locations');

    await expect(page.getByRole('button', { name: /^Lekki shop/ })).toContainText('₦18,500.00');
    await expect(page.getByRole('button', { name: /^Yaba stall/ })).toContainText('₦0.00');
  });
});

test.describe('terminals', () => {
  test(
    'disables the request form of an unverified business',
    { tag: '@acceptance-11' },
    async ({ page, account }) => {
      await addLocation(account);
      await openApp(page, account, '/menu');

      await getButton(page, 'Terminals').click();
      await getButton(page, 'Request terminals').click();

      await expect(getText(page, 'Verify your business first')).toBeVisible();
      await expect(page.getByRole('button', { name: 'Location, ' })).toBeDisabled();
      await expect(getField(page, 'Delivery address')).not.toBeEditable();
      await expect(getButton(page, 'Request terminals')).toBeDisabled();
    },
  );

  test('names the approved countries to a business elsewhere', async ({ page }) => {
    await openApp(
      page,
      await createAccount({ country: 'FR', currency: 'EUR' }),
      '/request-terminals',
    );

    await expect(getText(page, /Nigeria, Ghana, Kenya and South Africa/)).toBeVisible();
  });

  test('lists a request under its location', async ({ page, account }) => {
    await openShop(account);
    await addLocation(account, 'Yaba stall');
    await openApp(page, account, '/request-terminals');

    await chooseOption(page, 'Location', 'Yaba stall');
    await getField(page, 'Delivery address').fill('3 Herbert Macaulay Way, Yaba');
    await getButton(page, 'Request terminals').click();

    await expect(page.getByRole('heading', { name: 'Yaba stall' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^New terminal/ })).toContainText('Requested');
  });

  test('activates a shipped terminal by its typed serial', async ({ page, account }) => {
    const { terminalId, serial } = await addShippedTerminal(account, await openShop(account));
    await openApp(page, account, `/terminals/${terminalId}`);

    await getButton(page, 'Activate').click();
    await getField(page, 'Serial number').fill(serial.toLowerCase());
    await getButton(page, 'Activate terminal').click();

    await expect(getText(page, 'Active')).toBeVisible();
  });

  test('moves a terminal to another location', async ({ page, account }) => {
    const { terminalId } = await addActiveTerminal(account, await openShop(account));
    await addLocation(account, 'Yaba stall');
    await openApp(page, account, `/terminals/${terminalId}`);

    await getButton(page, 'Move to another location').click();
    await page.getByRole('button', { name: /^Yaba stall/ }).click();

    await expect(getText(page, 'Moved to Yaba stall')).toBeVisible();
  });

  test('leads an agent’s Home with in-store collections', async ({ page, account }) => {
    const { serial } = await addActiveTerminal(account, await openShop(account));
    await postDevRoute(`businesses/${account.businessId}/agent`);
    await takeTerminalPayment(serial, 1_850_000);

    await openApp(page, account);

    await expect(getText(page, /^(Collected|Available)/).first()).toHaveText(
      'Collected in store today',
    );
  });
});

test.describe('Tap to Pay', () => {
  test('prompts to turn NFC on', { tag: '@acceptance-10' }, async ({ page, account }) => {
    await setDeviceSettings(page, { os: 'android', nfcState: 'off' });
    await openApp(page, account);

    await getButton(page, 'Tap to Pay').click();
    await getButton(page, 'Open NFC settings').click();
    expect(await page.evaluate(() => fakeDevice.getEvents())).toContainEqual({
      type: 'openedNfcSettings',
    });
    await page.evaluate(() => fakeDevice.updateSettings({ nfcState: 'on' }));

    await expect(getField(page, 'Amount')).toBeVisible();
  });

  test('is not supported on iOS', { tag: '@acceptance-10' }, async ({ page, account }) => {
    await setDeviceSettings(page, { os: 'ios' });
    await openApp(page, account);

    await getButton(page, 'Tap to Pay').click();

    await expect(getText(page, 'Not supported on this device')).toBeVisible();
  });

  test.describe('with an amount', () => {
    test.beforeEach(async ({ page, account }) => {
      await addLocation(account);
      await openApp(page, account, '/tap-to-pay');
      await expect(getButton(page, 'Location, Lekki shop')).toBeVisible();
      await getField(page, 'Amount').fill('12500');
    });

    test('shares the receipt of an approved card', async ({ page }) => {
      await presentCard(await startCardRead(page));

      await expect(getText(page, 'Approved')).toBeVisible();
      await getButton(page, 'Share receipt').click();
      await expect
        .poll(() => page.evaluate(() => fakeDevice.getEvents().map(({ type }) => type)))
        .toContain('sharedFile');
    });

    test('keeps the amount for another try after a decline', async ({ page }) => {
      await presentCard(await startCardRead(page), '51');

      await expect(getText(page, /There isn’t enough money in the account/)).toBeVisible();
      await getButton(page, 'Try again').click();
      await expect(getButton(page, 'Charge ₦12,500.00')).toBeVisible();
    });

    test('cancels the read', async ({ page }) => {
      await startCardRead(page);

      await getButton(page, 'Cancel').click();

      await expect(getText(page, 'Cancelled')).toBeVisible();
    });

    test('times out', async ({ page }) => {
      await startCardRead(page);

      await postDevRoute('clock/advance', { minutes: 1 });

      await expect(getText(page, 'Timed out')).toBeVisible();
    });

    test('resumes the same read after a lost response', async ({ page }) => {
      await dropResponses(page, /tap-payments$/);

      await getButton(page, 'Charge ₦12,500.00').click();
      await expect(getText(page, 'Keep it there until you see the result')).toBeVisible();
      await postDevRoute('rail/card-reads/present');

      await expect(getText(page, 'Approved')).toBeVisible();
    });

    test('is disabled offline', async ({ page }) => {
      await goOffline(page);

      await expect(getButton(page, 'Reconnect to continue')).toBeDisabled();
    });
  });
});

test('presents a card from the preview’s controls', async ({ page, account }) => {
  await page.setViewportSize({ width: 1200, height: 950 });
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openApp(page, account, '/tap-to-pay');
  const phone = page.frameLocator('iframe');
  await phone.getByRole('textbox', { name: 'Amount' }).fill('12500');
  await phone.getByRole('button', { name: 'Charge ₦12,500.00' }).click();
  await expect(phone.getByText('Keep it there until you see the result')).toBeVisible();

  await getButton(page, 'Approving card').click();

  await expect(phone.getByText('Approved')).toBeVisible();
});

test.describe('Scan', () => {
  test('starts a transfer to a scanned business', async ({ page, account }) => {
    const recipient = await createAccount({ businessName: 'Tunde Studio' });
    await openApp(page, account);

    await getButton(page, 'Scan').click();
    await scanCode(page, `tillwell://transfer/${recipient.handle}`);

    await expect(getText(page, 'Tunde Studio')).toBeVisible();
  });

  test('opens a pay URL', async ({ page, account }) => {
    const { url } = await addPaymentLink(account);
    await openApp(page, account, '/scan');

    await scanCode(page, url);

    await expect
      .poll(() => page.evaluate(() => fakeDevice.getEvents()))
      .toContainEqual({ type: 'openedUrl', url });
  });

  test('activates a terminal', async ({ page, account }) => {
    const { serial } = await addShippedTerminal(account, await openShop(account));
    await openApp(page, account, '/scan');

    await scanCode(page, `tillwell://terminal/${serial}`);

    await expect(getText(page, 'Active')).toBeVisible();
  });
});
