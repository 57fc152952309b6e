import { EQUIPMENT_APPROVER, NURSE } from '../support/accounts';
import { openFromMe } from '../support/administration';
import { getButton, getField, getText, takePhoto } from '../support/app';
import { openAsset } from '../support/assets';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { captureListStates } from '../support/listStates';
import { failRequests, goOffline } from '../support/network';

test('my approvals and decisions', async ({ openApp }) => {
  const page = await openApp(EQUIPMENT_APPROVER);
  const list = { name: 'approvals/list', path: '/approvals', rowName: /EQ-/ };
  await captureListStates(page, list, () => openFromMe(page, 'My approvals'));

  await getButton(page, /Extra bay opens/).click();
  await expect(getButton(page, 'Reject')).toBeEnabled();
  await captureScreen(page, 'approvals/transfer');
  await getButton(page, 'Reject').click();
  await captureScreen(page, 'approvals/transfer-invalid');
  await getButton(page, 'Back').click();

  await getButton(page, /The frame has rusted/).click();
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await captureScreen(page, 'approvals/scrap');
  await getButton(page, 'Photo 1 of 1').click();
  await captureScreen(page, 'approvals/scrap-photo');
  await getButton(page, 'Close').click();
  await getButton(page, 'Approve').click();
  await captureScreen(page, 'approvals/scrap-confirmation');
  await getButton(page, 'Scrap asset').click();
  await expect(getText(page, /Approved by/)).toBeVisible();
  await captureScreen(page, 'approvals/scrap-approved');
});

test('my requests and the request forms', async ({ openApp }) => {
  const page = await openApp(NURSE);
  const list = { name: 'approvals/my-requests', path: '/asset-requests', rowName: /EQ-/ };
  await captureListStates(page, list, () => openFromMe(page, 'My requests'));
  await getButton(page, /ICU is one monitor short/).click();
  await expect(getButton(page, 'Withdraw request')).toBeEnabled();
  await captureScreen(page, 'approvals/own-request');
  const goOnline = await goOffline(page);
  await captureScreen(page, 'approvals/own-request-offline');
  await goOnline();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await openAsset(page);
  await getButton(page, 'Transfer').click();
  await captureScreen(page, 'approvals/transfer-form');
  await getButton(page, 'Send for approval').click();
  await captureScreen(page, 'approvals/transfer-form-invalid');
  await getButton(page, 'Back').click();

  await getButton(page, 'Scrap').click();
  await getField(page, 'Reason').fill('The housing has split and fluid has got inside.');
  await takePhoto(page);
  await captureScreen(page, 'approvals/scrap-form');
  await failRequests(page, '/media');
  await getButton(page, 'Send for approval').click();
  await expect(getButton(page, 'Continue without it')).toBeVisible();
  await captureScreen(page, 'approvals/scrap-form-photo-failed');
});
