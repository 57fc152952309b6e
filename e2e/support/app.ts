// What a user does in the app. Screens below the top one stay in the page, hidden.
import { expect, type Page } from '@playwright/test';

import { SCAN_EVENT_NAME } from '../../dev/stand-ins/controls';
import testLogins from '../../dev/test-logins.json';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function getSkeleton(page: Page) {
  return page.getByRole('progressbar', { name: 'Loading', exact: true });
}

/** Text on the current screen. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

/** Resolves once Messages has loaded and the socket is open, so that no later change is missed. */
export async function signIn(page: Page, accountName: string, password = testLogins.password) {
  await getField(page, 'Account name').fill(accountName);
  await getField(page, 'Password').fill(password);
  const summaryResponse = page.waitForResponse('**/action-summary');
  await getButton(page, 'Sign in').click();
  await summaryResponse;
  await expect(getText(page, /^Live$/)).toBeVisible();
  await expect(getSkeleton(page)).toBeHidden();
}

export async function openTab(page: Page, name: string) {
  await page
    .getByRole('tablist')
    .last()
    .getByRole('tab', { name: new RegExp(`${name}$`) })
    .click();
}

/** Holds a label in front of the open scanner, which takes no tap. */
export async function scanCode(page: Page, code: string) {
  await expect(getButton(page, /Scan demo label/)).toBeEnabled();
  await page.evaluate(
    ([name, detail]) => window.dispatchEvent(new CustomEvent(name, { detail })),
    [SCAN_EVENT_NAME, code],
  );
}

export async function takePhoto(page: Page) {
  const removeButtons = getButton(page, /Remove photo/);
  const photoCount = await removeButtons.count();
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Shutter').click();
  await expect(removeButtons).toHaveCount(photoCount + 1);
}

/** Counts taps from now on. Returns a function that reads the count. */
export async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}
