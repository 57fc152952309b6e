import type { Page } from '@playwright/test';

import { getButton } from './app';
import { captureScreen } from './capture';
import { failRequests, goOffline, holdRequests, type PathPattern } from './network';

/**
 * Captures a valid form that writes to API `path` while offline, submitting and failed, under names
 * that start with `name`. It is left unsent and online.
 */
export async function captureFormStates(
  page: Page,
  { name, path, submitLabel }: { name: string; path: PathPattern; submitLabel: string },
) {
  const goOnline = await goOffline(page);
  await captureScreen(page, `${name}-offline`);
  await goOnline();

  const stopFailing = await failRequests(page, path);
  const releaseRequests = await holdRequests(page, path);
  await getButton(page, submitLabel).click();
  await captureScreen(page, `${name}-submitting`);

  await releaseRequests();
  await captureScreen(page, `${name}-failed`, 'The server had a problem');
  await stopFailing();
}
