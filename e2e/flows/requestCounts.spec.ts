import type { Page } from '@playwright/test';

import { ADMINISTRATOR, ENGINEER, NURSE } from '../support/accounts';
import { getButton, getSkeleton, getText, openTab, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { createTicket, openSegment, pressCardButton, waitUntilStored } from '../support/tickets';

const UNCOUNTED_PATH_PATTERN = /^\/(media\/|action-summary$)/;

/**
 * Returns a function that opens a screen and checks that it loaded with at most one request.
 * Call it before signing in, which starts the periodic refetch that it disables.
 */
async function monitorRequests(page: Page) {
  await page.evaluate(() => void Object.assign(window, { setInterval: () => 0 }));
  let paths: string[] = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    const isRead = request.resourceType() === 'fetch' && request.method() === 'GET';
    if (isRead && !UNCOUNTED_PATH_PATTERN.test(pathname)) paths.push(pathname);
  });
  return async (openScreen: () => Promise<void>, loadedText: string | RegExp) => {
    paths = [];
    await openScreen();
    await expect(getText(page, loadedText).first()).toBeVisible();
    await expect(getSkeleton(page)).toBeHidden();
    expect.soft(paths.length, `${loadedText} requested ${paths}`).toBeLessThanOrEqual(1);
  };
}

function tapText(page: Page, text: string | RegExp) {
  return () => getText(page, text).first().click();
}

test('each tab and its detail screen opens with one request', async ({ openApp }) => {
  const page = await openApp();
  const checkScreen = await monitorRequests(page);

  await checkScreen(() => signIn(page, ADMINISTRATOR), /^To dispatch/);
  await checkScreen(() => pressCardButton(page, 'Dispatch', 'Dispatch'), /^Dispatch to/);
  await getButton(page, 'Close').click();
  await checkScreen(() => openSegment(page, 'Completed'), 'Closed');
  await checkScreen(tapText(page, /#\d+/), 'Timeline');
  await getButton(page, 'Back').click();
  await checkScreen(() => openTab(page, 'Assets'), 'Anaesthesia machine');
  await checkScreen(tapText(page, 'Anaesthesia machine'), 'Repair cost');
  await getButton(page, 'Back').click();
  await checkScreen(() => openTab(page, 'Statistics'), 'Cost by month');
});

test('each screen of a report opens with one request', async ({ openApp }) => {
  const page = await openApp();
  const checkScreen = await monitorRequests(page);
  await signIn(page, NURSE);

  await checkScreen(() => openTab(page, 'Report'), 'Repair progress');
  await checkScreen(tapText(page, 'Pick from list'), 'In use');
  await checkScreen(tapText(page, 'In use'), 'What is wrong?');
});

test('each screen under Me opens with one request', async ({ openApp }) => {
  const page = await openApp();
  const checkScreen = await monitorRequests(page);
  await signIn(page, ADMINISTRATOR);
  await openTab(page, 'Me');

  for (const title of [
    'My approvals',
    'My requests',
    'Repair progress',
    'Maintenance',
    'Contracts',
    'People and departments',
    'Import assets',
    'Hospital settings',
  ]) {
    await checkScreen(async () => {
      await tapText(page, title)();
      await expect(getButton(page, 'Back')).toBeVisible();
    }, title);
    await getButton(page, 'Back').click();
  }
});

test('a maintenance task opens with one request', async ({ openApp, connectApi }) => {
  const lastPrefetchedTicket = await createTicket(connectApi, 'accepted');
  const page = await openApp();
  const checkScreen = await monitorRequests(page);
  await signIn(page, ENGINEER);
  await waitUntilStored(page, lastPrefetchedTicket);
  await openTab(page, 'Me');
  await getText(page, 'Maintenance').click();
  await expect(getText(page, /days? late/).first()).toBeVisible();

  await checkScreen(tapText(page, /days? late/), 'Checklist');
});
