import { expect, type Page } from '@playwright/test';

import { getButton } from './app';
import { captureScreen } from './capture';
import { failRequests, goOffline, holdRequests, replaceResponses } from './network';

/**
 * Captures the list at API `path` while loading, failed, empty, loaded and offline, under names that
 * start with `name`. It must not be cached yet, and is left loaded and online.
 */
export async function captureListStates(
  page: Page,
  { name, path, rowName }: { name: string; path: string; rowName: RegExp },
  openList: () => Promise<void>,
) {
  const stopReplacing = await replaceResponses(page, path, { items: [], nextCursor: null });
  const stopFailing = await failRequests(page, path);
  const releaseRequests = await holdRequests(page, path);
  await openList();
  await captureScreen(page, `${name}-loading`);

  await releaseRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, `${name}-error`);

  await stopFailing();
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: /^No/ })).toBeVisible();
  await captureScreen(page, `${name}-empty`);

  // Reconnecting refetches the list.
  await stopReplacing();
  const goOnline = await goOffline(page);
  await goOnline();
  await expect(getButton(page, rowName).first()).toBeVisible();
  await captureScreen(page, name);

  await goOffline(page);
  await captureScreen(page, `${name}-offline`);
  await goOnline();
}
