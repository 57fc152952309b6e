import type { Page } from '@playwright/test';

import { ENGINEER } from '../support/accounts';
import { getButton, getText, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/network';
import {
  createTicket,
  getCard,
  openSegment,
  openTicket,
  waitUntilStored,
} from '../support/tickets';

/** Restarts the app on a network that does not reach the API. Resolves to a function that ends that. */
async function restartWithoutServer(page: Page) {
  await page.route('**/*', (route) =>
    route.request().resourceType() === 'fetch' ? route.abort() : route.fallback(),
  );
  await page.reload();
  return () => page.unrouteAll();
}

test('pending tickets and their details show after a cold start offline', async ({
  openApp,
  connectApi,
}) => {
  const ticket = await createTicket(connectApi, 'in_repair');
  const page = await openApp(ENGINEER);
  await waitUntilStored(page, ticket);

  await restartWithoutServer(page);
  await openSegment(page, 'Pending');
  await openTicket(page, ticket);

  await expect(getText(page, 'Dispatched to Daniel Reyes')).toBeVisible();
  await expect(getText(page, /You’re offline. Last updated/)).toBeVisible();
  await expect(getButton(page, 'Record repair')).toBeDisabled();
});

test('a list that was never loaded says so, and loads when the server is back', async ({
  openApp,
}) => {
  const page = await openApp(ENGINEER);
  const restoreServer = await restartWithoutServer(page);
  await openTab(page, 'Assets');
  await expect(getText(page, /isn’t saved on the phone/)).toBeVisible();

  await restoreServer();

  await expect(getText(page, 'Anaesthesia machine').first()).toBeVisible();
});

test('a job dispatched while the phone was offline appears on reconnection', async ({
  openApp,
  connectApi,
}) => {
  const page = await openApp(ENGINEER);
  await expect(getText(page, 'To accept · 1')).toBeVisible();
  const goOnline = await goOffline(page);
  const ticket = await createTicket(connectApi, 'dispatched');

  await goOnline();

  await expect(getCard(page, ticket)).toBeVisible();
  await expect(getText(page, /^Live$/)).toBeVisible();
});

test('Sign-in shows a banner while offline', async ({ openApp }) => {
  const page = await openApp();
  await expect(getButton(page, 'Sign in')).toBeVisible();

  await page.context().setOffline(true);

  await expect(getText(page, /You’re offline/)).toBeVisible();
});
