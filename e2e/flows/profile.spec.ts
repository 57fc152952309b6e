import type { Page } from '@playwright/test';

import testLogins from '../../dev/test-logins.json';
import { NURSE, OTHER_WARD_NURSE } from '../support/accounts';
import { openFromMe, signOut } from '../support/administration';
import { getButton, getField, getSkeleton, getText, openTab, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { goOffline, holdRequests } from '../support/network';
import { openPumpReport } from '../support/report';
import { expectToast } from '../support/toasts';

const DRAFT_TEXT = 'The door latch is cracked';

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('changing the password ends only the sessions on other phones', async ({ openApp }) => {
  const [page, otherPage] = await Promise.all([openApp(NURSE), openApp(NURSE)]);
  await openFromMe(page, /Grace Okafor/);
  await getButton(page, 'Change password').click();

  await getField(page, 'Current password').fill(testLogins.password);
  await getField(page, 'New password').fill('a changed password');
  await getButton(page, 'Save password').click();

  await expectToast(page, 'Password changed');
  await expect(getText(otherPage, /Your session has ended/)).toBeVisible();
  await signIn(otherPage, NURSE, 'a changed password');
  await page.reload();
  await expect(getText(page, /^Live$/)).toBeVisible();
});

test('the next account on a phone finds no cache or draft of the previous one', async ({
  openApp,
}) => {
  const page = await openApp(NURSE);
  await openTab(page, 'Assets');
  const assetNo = (
    await getText(page, /^EQ-\d+/)
      .first()
      .innerText()
  ).split(/\s/)[0]!;
  await openPumpReport(page, DRAFT_TEXT);
  await expect.poll(() => readStorage(page)).toContain(DRAFT_TEXT);
  await expect.poll(() => readStorage(page)).toContain(assetNo);
  await page.reload();

  await signOut(page);

  await expect
    .poll(() => readStorage(page))
    .not.toMatch(new RegExp(`${DRAFT_TEXT}|${assetNo}|Okafor`));
  await holdRequests(page, '/assets');
  await signIn(page, OTHER_WARD_NURSE);
  await openTab(page, 'Assets');
  await expect(getSkeleton(page)).toBeVisible();
  await expect(getText(page, assetNo)).toHaveCount(0);
});

test('signing out offline lasts after a restart', async ({ openApp }) => {
  const page = await openApp(NURSE);
  const goOnline = await goOffline(page);

  await signOut(page);

  await goOnline();
  await page.reload();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});
