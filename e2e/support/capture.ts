import type { Page } from '@playwright/test';

import { getText } from './app';

const OUTPUT_DIRECTORY = 'screenshots';
const RENDER_DELAY_MS = 350;
const SMALL_PHONE = { width: 320, height: 640 };
const REGULAR_PHONE = { width: 390, height: 844 };

// The default theme and size come last, so the page is left as it was.
const VARIANTS = [
  { suffix: 'light-320', colorScheme: 'light', viewport: SMALL_PHONE },
  { suffix: 'dark-320', colorScheme: 'dark', viewport: SMALL_PHONE },
  { suffix: 'dark-390', colorScheme: 'dark', viewport: REGULAR_PHONE },
  { suffix: 'light-390', colorScheme: 'light', viewport: REGULAR_PHONE },
] as const;

/**
 * Saves the page in both themes at both widths, or in those that SCREENSHOT_VARIANTS lists.
 * `name` is such as `messages/pending-offline`. It first waits for `expectedText`, if given.
 */
export async function captureScreen(page: Page, name: string, expectedText?: string | RegExp) {
  if (expectedText) await getText(page, expectedText).first().waitFor();
  for (const { suffix, colorScheme, viewport } of VARIANTS) {
    if (process.env.SCREENSHOT_VARIANTS?.includes(suffix) === false) continue;
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(RENDER_DELAY_MS);
    // A smaller viewport can hide the invalid field that the app had scrolled to.
    await page
      .getByRole('alert')
      .evaluateAll(([alert]) => alert?.scrollIntoView({ block: 'nearest' }));
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${suffix}.png` });
  }
}
