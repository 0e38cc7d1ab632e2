import { expect, type Page, type Route } from '@playwright/test';
import { API_URL } from './environment';

/** Undoes the interception. */
type Restore = () => Promise<void>;

async function interceptRequests(
  page: Page,
  urlPattern: RegExp,
  handler: (route: Route) => unknown,
): Promise<Restore> {
  const matchesUrl = (url: URL): boolean => url.origin === API_URL && urlPattern.test(url.pathname);
  await page.route(matchesUrl, handler);
  return () => page.unroute(matchesUrl, handler);
}

/** Leaves matching API requests unanswered until restored, which shows the loading state. */
export async function holdRequests(page: Page, urlPattern: RegExp): Promise<Restore> {
  const heldRoutes: Route[] = [];
  const restore = await interceptRequests(page, urlPattern, (route) => heldRoutes.push(route));
  return async () => {
    await Promise.allSettled(heldRoutes.map((route) => route.continue()));
    await restore();
  };
}

const PROBLEMS = {
  403: {
    code: 'permission_denied',
    detail: 'Your role doesn’t allow this. Ask an owner or admin.',
  },
  500: { code: 'internal_error', detail: 'Something went wrong on our side. Please try again.' },
};

export function failRequests(
  page: Page,
  urlPattern: RegExp,
  status: keyof typeof PROBLEMS = 500,
): Promise<Restore> {
  const json = { status, title: 'Error', ...PROBLEMS[status] };
  return interceptRequests(page, urlPattern, (route) => route.fulfill({ status, json }));
}

/** Lets matching requests reach the server, and drops their responses. */
export function dropResponses(page: Page, urlPattern: RegExp): Promise<Restore> {
  return interceptRequests(page, urlPattern, async (route) => {
    await route.fetch();
    await route.abort();
  });
}

/** Fails every API request. The preview still loads, so `page.reload()` is an offline cold start. */
export function disconnectServer(page: Page): Promise<Restore> {
  return interceptRequests(page, /./, (route) => route.abort());
}

/** Airplane mode. */
export async function goOffline(page: Page): Promise<Restore> {
  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline').filter({ visible: true })).toBeVisible();
  return () => page.context().setOffline(false);
}
