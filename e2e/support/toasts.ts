// A toast disappears after three seconds, which a slow machine can spend between two polls.
import { expect, type Page } from '@playwright/test';

declare const window: Window & { toastMessage?: string };

/** Keeps the message of the latest toast. Call it before the page loads. */
export function recordToasts(page: Page) {
  return page.addInitScript(() => {
    new MutationObserver(() => {
      const toast = document.querySelector('[role="status"]');
      if (toast) window.toastMessage = toast.textContent;
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });
}

export function expectToast(page: Page, expectedText: string) {
  return expect.poll(() => page.evaluate(() => window.toastMessage ?? '')).toContain(expectedText);
}
