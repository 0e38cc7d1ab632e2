import { test as base, expect } from '@playwright/test';
import { createAccount, type Account } from './api';

export * from './api';
export * from './app';
export { API_URL } from './environment';
export * from './network';
export { captureScreen, captureSmallScreen } from './screenshots';
export { expect };

export const test = base.extend<{ account: Account }>({
  /** The owner of a new Nigerian business, with a PIN. */
  account: async ({}, use) => use(await createAccount()),

  /** Fails the test if the app throws an uncaught error. */
  page: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(page);
    expect(errors).toEqual([]);
  },
});
