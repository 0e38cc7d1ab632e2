import { expect, type Page } from '@playwright/test';
import {
  createPaymentLink,
  createQuickCharge,
  type CreatePaymentLinkData,
  type PaymentLink,
  type QuickCharge,
} from '../../src/services/api/generated';
import type { Account } from './api';
import { getButton, getField } from './app';

export async function addPaymentLink(
  { headers, path }: Account,
  overrides: Partial<CreatePaymentLinkData['body']> = {},
): Promise<PaymentLink> {
  const body = { title: 'Adire workshop', amountMinor: 24_000, currency: 'EUR' } as const;
  return (await createPaymentLink({ headers, path, body: { ...body, ...overrides } })).data;
}

export async function addQuickCharge({ headers, path }: Account): Promise<QuickCharge> {
  const body = { amountMinor: 1_250_000, currency: 'NGN', description: 'Indigo scarf' } as const;
  return (await createQuickCharge({ headers, path, body })).data;
}

/** Opens `url` in another browser, which has its own cookies. */
export async function openPayerPage(
  merchantPage: Page,
  url: string,
  { javaScriptEnabled = true } = {},
): Promise<Page> {
  const context = await merchantPage.context().browser()!.newContext({ javaScriptEnabled });
  merchantPage.once('close', () => void context.close());
  const page = await context.newPage();
  await page.goto(url);
  return page;
}

/** Fills the checkout form's fields, by label, and submits it. */
export async function submitCheckout(
  page: Page,
  fields: Record<string, string> = {},
): Promise<void> {
  for (const [label, text] of Object.entries(fields)) await getField(page, label).fill(text);
  await getButton(page, /^(Pay |Continue to payment)/).click();
}

export async function expectHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Pays the open checkout page by card, through the stand-in checkout. */
export async function payByCard(page: Page, fields: Record<string, string> = {}): Promise<void> {
  await submitCheckout(page, fields);
  await getButton(page, 'Approve payment').click();
  await expectHeading(page, 'Payment received');
}
