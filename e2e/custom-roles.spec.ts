import type { Page, Request } from '@playwright/test';
import {
  MENU_SECTIONS,
  QUICK_ACTION_ENTRIES,
  REQUEST_PAYMENT_ENTRIES,
  type Entry,
} from '../src/constants/entries';
import { createRole } from '../src/services/api/generated';
import { expect, getButton, getText, openApp, test } from './support';
import { addTeamMember } from './support/team';

const ENTRY_POINTS: { path: string; opener?: string; entries: Entry[] }[] = [
  { path: '/', entries: QUICK_ACTION_ENTRIES },
  { path: '/', opener: 'Request payment', entries: REQUEST_PAYMENT_ENTRIES },
  { path: '/menu', entries: MENU_SECTIONS.flatMap(({ entries }) => entries) },
];

function trackRequests(page: Page) {
  const pendingRequests = new Set<Request>();
  const refusedUrls: string[] = [];
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  page.on('response', (response) => response.status() === 403 && refusedUrls.push(response.url()));
  return { pendingRequests, refusedUrls };
}

const cases = ENTRY_POINTS.flatMap(({ entries, ...entryPoint }) =>
  entries.flatMap(({ label, route, permission = [] }) =>
    [permission].flat().map((name) => ({ ...entryPoint, label, route, permission: name })),
  ),
);

for (const { path, opener, label, route, permission } of cases) {
  test(`a role with only ${permission} opens ${route} from ${path}`, async ({ page, account }) => {
    await createRole({
      headers: account.headers,
      path: account.path,
      body: { name: 'Minimal', permissions: [permission] },
    });
    const { pendingRequests, refusedUrls } = trackRequests(page);
    await openApp(page, await addTeamMember(account, 'Minimal'), path);
    if (opener) await getButton(page, opener).click();
    const entry = opener ? getText(page, label) : getButton(page, label);
    await entry.click();
    await expect(getButton(page, /^(Back|Close)$/)).toBeVisible();
    await expect.poll(() => pendingRequests.size).toBe(0);

    expect(refusedUrls).toEqual([]);
    await expect(getText(page, 'Your role can’t open this')).toBeHidden();
  });
}
