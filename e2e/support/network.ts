// Network conditions for one page. Each function resolves to a function that ends its condition.
import { expect, type Page, type Route } from '@playwright/test';

import { getText } from './app';

/** An exact API path such as `/tickets`, or a pattern for it. */
export type PathPattern = string | RegExp;

async function interceptRequests(
  page: Page,
  pattern: PathPattern,
  handler: (route: Route) => unknown,
) {
  const matchesUrl = ({ pathname }: URL) =>
    typeof pattern === 'string' ? pathname === pattern : pattern.test(pathname);
  await page.route(matchesUrl, handler);
  return () => page.unroute(matchesUrl, handler);
}

export function failRequests(
  page: Page,
  pattern: PathPattern,
  status = 500,
  code = 'internal_server_error',
) {
  return interceptRequests(page, pattern, (route) =>
    route.fulfill({ status, json: { code, message: code } }),
  );
}

/** The server applies each write, and its response is lost. */
export function dropResponses(page: Page, pattern: PathPattern) {
  return interceptRequests(page, pattern, async (route) => {
    if (route.request().method() === 'GET') return route.fallback();
    await route.fetch();
    await route.abort();
  });
}

/** Requests wait until the condition ends. */
export async function holdRequests(page: Page, pattern: PathPattern) {
  let releaseRequests!: () => void;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await interceptRequests(page, pattern, (route) => release.then(() => route.fallback()));
  return async () => releaseRequests();
}

/** For a state that the demo hospital does not have. */
export function replaceResponses(page: Page, pattern: PathPattern, json: object) {
  return interceptRequests(page, pattern, (route) => route.fulfill({ json }));
}

export async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(getText(page, /offline/i).first()).toBeVisible();
  return () => page.context().setOffline(false);
}
