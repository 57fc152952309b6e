import type { Page } from '@playwright/test';

import { NURSE, OTHER_WARD_NURSE, WARD_APPROVER } from '../support/accounts';
import { openFromMe } from '../support/administration';
import { getButton, getField, getText, takePhoto } from '../support/app';
import { getPump, openAsset, PUMP_ASSET_NO, searchAssets, selectMenuItem } from '../support/assets';
import { expect, test } from '../support/fixtures';

const TRANSFER_REASON = 'ICU is one pump short this week.';
const SCRAP_REASON = 'The housing has split and fluid has got inside.';
const PUMP_CARD_NAME = new RegExp(PUMP_ASSET_NO);

async function requestTransferToIcu(page: Page) {
  await getButton(page, 'Transfer').click();
  await getButton(page, 'Transfer to: Choose').click();
  await page.getByRole('radio', { name: 'ICU' }).click();
  await getField(page, 'Reason').fill(TRANSFER_REASON);
  await getButton(page, 'Send for approval').click();
  await expect(getButton(page, 'Withdraw request')).toBeVisible();
}

test('an approved transfer moves an idle asset to the target department', async ({ openApp }) => {
  const nurse = await openApp(NURSE);
  await openAsset(nurse);
  await selectMenuItem(nurse, 'Mark as idle');
  await expect(getText(nurse, /^Idle$/)).toBeVisible();
  await requestTransferToIcu(nurse);

  const approver = await openApp(WARD_APPROVER);
  await openFromMe(approver, 'My approvals');
  await getButton(approver, PUMP_CARD_NAME).click();
  await getButton(approver, 'Approve').click();
  await expect(getText(nurse, 'Approved by Hanna Lindqvist')).toBeVisible();

  const icuNurse = await openApp(OTHER_WARD_NURSE);
  await searchAssets(icuNurse, PUMP_ASSET_NO);
  await expect(getButton(icuNurse, PUMP_CARD_NAME)).toContainText('Idle');
});

test('a scrapped asset cannot be reported', async ({ openApp }) => {
  const nurse = await openApp(NURSE);
  await openAsset(nurse);
  await getButton(nurse, 'Scrap').click();
  await getField(nurse, 'Reason').fill(SCRAP_REASON);
  await takePhoto(nurse);
  await getButton(nurse, 'Send for approval').click();
  await expect(getButton(nurse, 'Photo 1 of 1')).toBeVisible();

  const approver = await openApp(WARD_APPROVER);
  await openFromMe(approver, 'My approvals');
  await getButton(approver, PUMP_CARD_NAME).click();
  await getButton(approver, 'Approve').click();
  await getButton(approver, 'Scrap asset').click();
  await expect(getText(nurse, 'Approved by Hanna Lindqvist')).toBeVisible();

  await getButton(nurse, 'Back').click();
  await expect(getButton(nurse, 'Report a repair')).toBeDisabled();
  await expect(getText(nurse, /has been scrapped/).last()).toBeVisible();
});

test('a transfer request appears live in the approver’s Messages', async ({ openApp }) => {
  const approver = await openApp(WARD_APPROVER);
  const nurse = await openApp(NURSE);
  await openAsset(nurse);

  await requestTransferToIcu(nurse);

  await getText(approver, TRANSFER_REASON).click();
  await expect(getButton(approver, 'Approve')).toBeEnabled();
});

test('the requester reads why a request was rejected', async ({ openApp, connectApi }) => {
  const api = await connectApi(NURSE);
  await api.post('/scrap-requests', { assetId: (await getPump(api)).id, reason: SCRAP_REASON });
  const approver = await openApp(WARD_APPROVER);
  await openFromMe(approver, 'My approvals');
  await getButton(approver, PUMP_CARD_NAME).click();

  await getField(approver, 'Comment · needed to reject').fill('A new housing is cheaper.');
  await getButton(approver, 'Reject').click();
  await expect(getText(approver, 'Rejected by Hanna Lindqvist')).toBeVisible();

  const nurse = await openApp(NURSE);
  await openFromMe(nurse, 'My requests');
  await getButton(nurse, PUMP_CARD_NAME).click();
  await expect(getText(nurse, 'A new housing is cheaper.')).toBeVisible();
});
