import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

import { type ApiClient, createApiClient } from './api';
import { signIn } from './app';
import { type Stack, startStack } from './stack';
import { recordToasts } from './toasts';

export { expect };

const SAFE_AREA_INSETS = { top: 47, bottom: 24 };

interface Fixtures {
  /** Opens the app on a phone of its own, signed in as `accountName` if one is given. */
  openApp: (accountName?: string) => Promise<Page>;
  /** Calls the API as `accountName`, to arrange a test or to check its result. */
  connectApi: (accountName: string) => Promise<ApiClient>;
  demoHospital: void;
}

export const test = base.extend<Fixtures, { stack: Stack }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
    async ({}, provide, { workerIndex }) => {
      const stack = await startStack(workerIndex);
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],

  demoHospital: [
    async ({ stack }, provide, testInfo) => {
      await stack.reset().catch((cause) => {
        throw new Error(`The server did not start:\n${stack.readServerLog()}`, { cause });
      });
      await provide();
      if (testInfo.status !== testInfo.expectedStatus) {
        await testInfo.attach('server.log', { body: stack.readServerLog() });
      }
    },
    { auto: true },
  ],

  openApp: async ({ browser, stack }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (accountName) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      const devtools = await context.newCDPSession(page);
      await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      await recordToasts(page);
      await page.goto(`${stack.url}/index.html`);
      if (accountName) await signIn(page, accountName);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  connectApi: async ({ stack }, provide) => {
    await provide((accountName) => createApiClient(stack.url, accountName));
  },
});
