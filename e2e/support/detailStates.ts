import { expect, type Page } from '@playwright/test';

import { getButton, getSkeleton } from './app';
import { captureScreen } from './capture';
import { failRequests, goOffline, holdRequests, type PathPattern } from './network';

/**
 * Captures the record at API `path` while loading, failed, gone, loaded and offline, under names
 * that start with `name`. It must not be cached yet, and is left loaded and online.
 */
export async function captureDetailStates(
  page: Page,
  { name, path, notFoundCode }: { name: string; path: PathPattern; notFoundCode: string },
  openDetail: () => Promise<void>,
) {
  const stopRefusing = await failRequests(page, path, 404, notFoundCode);
  const stopFailing = await failRequests(page, path);
  const releaseRequests = await holdRequests(page, path);
  await openDetail();
  await captureScreen(page, `${name}-loading`);

  await releaseRequests();
  await captureScreen(page, `${name}-error`, 'Couldn’t load this');

  await stopFailing();
  await getButton(page, 'Retry').click();
  await captureScreen(page, `${name}-gone`, 'Not available');

  await stopRefusing();
  await getButton(page, 'Go back').click();
  await openDetail();
  await expect(getSkeleton(page)).toBeHidden();
  await captureScreen(page, name);

  const goOnline = await goOffline(page);
  await captureScreen(page, `${name}-offline`);
  await goOnline();
}
