import type { Page } from '@playwright/test';
import { expect, getButton, getField, getText, openApp, test } from './support';
import {
  addPaymentLink,
  addQuickCharge,
  expectHeading,
  openPayerPage,
  payByCard,
  submitCheckout,
} from './support/checkout';

async function copyLink(page: Page): Promise<string> {
  await getButton(page, 'Copy link').click();
  const events = await page.evaluate(() => fakeDevice.getEvents());
  return events.find((event) => event.type === 'copiedText')!.text;
}

test(
  'a link with a limit of 1 turns inactive after one payment',
  { tag: '@acceptance-05' },
  async ({ page, account }) => {
    await openApp(page, account, '/payment-links');
    await getButton(page, 'Create a link').click();
    await getField(page, 'Title').fill('Adire workshop');
    await getField(page, 'Amount').fill('2400');
    await page.getByRole('switch', { name: 'Limit the number of payments' }).click();
    await getButton(page, 'Create link').click();
    await expect(getText(page, '0 of 1 used')).toBeVisible();
    const url = await copyLink(page);

    const payerPage = await openPayerPage(page, url);
    await payByCard(payerPage, { 'Your name': 'Hannah Weber' });

    await expect(getText(page, 'Inactive')).toBeVisible();
    await expect(page.getByRole('switch', { name: 'Accepting payments' })).not.toBeChecked();
    await expect(getText(page, 'Hannah Weber')).toBeVisible();
    await payerPage.goto(url);
    await expectHeading(payerPage, 'Link unavailable');
  },
);

test('a link that is turned off is unavailable', async ({ page, account }) => {
  const link = await addPaymentLink(account);
  await openApp(page, account, `/payment-links/${link.id}`);

  await page.getByRole('switch', { name: 'Accepting payments' }).click();

  await expect(getText(page, 'Inactive')).toBeVisible();
  await expectHeading(await openPayerPage(page, link.url), 'Link unavailable');
});

test('a link edited to an open amount takes a typed amount', async ({ page, account }) => {
  const link = await addPaymentLink(account);
  await openApp(page, account, `/payment-links/${link.id}`);
  await getButton(page, 'Edit link').click();
  await page.getByRole('radio', { name: 'Payer chooses' }).click();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Any amount in EUR')).toBeVisible();

  await payByCard(await openPayerPage(page, link.url), {
    'Amount in EUR': '1 250,50',
    'Your name': 'Hannah Weber',
  });

  await expect(getText(page, '€1,250.50 collected')).toBeVisible();
});

test('sharing a link sends its amount and URL', async ({ page, account }) => {
  const link = await addPaymentLink(account);
  await openApp(page, account, `/payment-links/${link.id}`);

  await getButton(page, 'Share link').click();

  await expect
    .poll(() => page.evaluate(() => fakeDevice.getEvents().at(-1)))
    .toMatchObject({ message: `Pay Okafor Textiles €240.00 for Adire workshop: ${link.url}` });
});

test('a quick charge turns paid while the merchant watches', async ({ page, account }) => {
  await openApp(page, account);
  await page.getByRole('button', { name: 'Request payment' }).first().click();
  await page.getByRole('button', { name: 'Quick charge' }).click();
  await getField(page, 'Amount').fill('12500');
  await getButton(page, 'Show QR code').click();

  const payerPage = await openPayerPage(page, await copyLink(page));
  await submitCheckout(payerPage);
  await expect(getText(page, 'Your customer is paying')).toBeVisible();
  await getButton(payerPage, 'Approve payment').click();

  await expectHeading(page, 'Paid');
});

test('a cancelled quick charge cannot be paid', async ({ page, account }) => {
  const charge = await addQuickCharge(account);
  await openApp(page, account, `/quick-charges/${charge.id}`);

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel charge').click();

  await expectHeading(page, 'Charge cancelled');
  await expectHeading(await openPayerPage(page, charge.url), 'This charge was cancelled');
});
