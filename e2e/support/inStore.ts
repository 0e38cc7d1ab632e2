import type { Page } from '@playwright/test';
import {
  activateTerminal,
  createLocation,
  createTopUp,
  requestTerminals,
} from '../../src/services/api/generated';
import { createMoneyHeaders, PIN, postDevRoute, type Account } from './api';

export async function addLocation({ headers, path }: Account, name = 'Lekki shop', city = 'Lagos') {
  return (await createLocation({ headers, path, body: { name, city } })).data.id;
}

/** Verifies the business and gives it one location, whose id it returns. */
export async function openShop(account: Account) {
  await postDevRoute(`businesses/${account.businessId}/verify`);
  return addLocation(account);
}

export async function addTerminalRequest({ headers, path }: Account, locationId: string) {
  const body = { locationId, quantity: 1, deliveryAddress: '14 Admiralty Way, Lekki, Lagos' };
  const { data } = await requestTerminals({ headers, path, body });
  return { requestId: data.id, terminalId: data.terminals[0]!.id };
}

export async function addShippedTerminal(account: Account, locationId: string) {
  const request = await addTerminalRequest(account, locationId);
  const { serials } = await postDevRoute<{ serials: string[] }>(
    `terminal-requests/${request.requestId}/ship`,
  );
  return { ...request, serial: serials[0]! };
}

export async function addActiveTerminal(account: Account, locationId: string) {
  const terminal = await addShippedTerminal(account, locationId);
  const { headers, path } = account;
  await activateTerminal({ headers, path, body: { serial: terminal.serial } });
  return terminal;
}

export function takeTerminalPayment(serial: string, amountMinor: number, overrides = {}) {
  const sale = { serial, amountMinor, currency: 'NGN', ...overrides };
  return postDevRoute('rail/terminal-payments', sale);
}

/** Presses the Charge button, and returns the id of the payment that then waits for a card. */
export async function startCardRead(page: Page): Promise<string> {
  const response = page.waitForResponse(
    (candidate) =>
      candidate.url().endsWith('/tap-payments') && candidate.request().method() === 'POST',
  );
  await page.getByRole('button', { name: /^Charge/ }).click();
  return (await (await response).json()).id;
}

export function presentCard(reference: string, declineCode?: string) {
  return postDevRoute('rail/card-reads/present', { reference, declineCode });
}

export function scanCode(page: Page, scannedCode: string) {
  return page.evaluate((settings) => fakeDevice.updateSettings(settings), { scannedCode });
}

/** The fake rail fails a number that ends in 0102, and leaves one in 0105 pending. */
export async function sendAirtime(account: Account, phones: string[]) {
  const items = phones.map(
    (phone) => ({ phone, networkCode: 'mtn', kind: 'airtime', amountMinor: 200_000 }) as const,
  );
  const { data } = await createTopUp({
    headers: createMoneyHeaders(account),
    path: account.path,
    body: { country: 'NG', pin: PIN, items },
  });
  return data.id;
}

export function getRecipient(page: Page, position: number) {
  return page.getByRole('group', { name: `Recipient ${position}` });
}
