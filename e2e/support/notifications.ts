import { expect, type Page } from '@playwright/test';

import { ENGINEER } from './accounts';
import { getButton, signIn } from './app';
import { NOTIFICATION_PERMISSION_KEY } from '../../dev/stand-ins/controls';

/** Signs the engineer in on a phone that has not been asked for notifications yet. */
export async function openNotificationPrompt(page: Page) {
  await page.evaluate((key) => localStorage.setItem(key, 'denied'), NOTIFICATION_PERMISSION_KEY);
  await signIn(page, ENGINEER);
  await expect(getButton(page, 'Accept')).toBeVisible();
  await expect(getButton(page, 'Turn on alerts')).toBeVisible();
}
