import { EQUIPMENT_APPROVER, NURSE } from '../support/accounts';
import { openFromMe } from '../support/administration';
import { getButton, getField, getText, takePhoto } from '../support/app';
import { openAsset } from '../support/assets';
import { captureScreen } from '../support/capture';
import { captureDetailStates } from '../support/detailStates';
import { expect, test } from '../support/fixtures';
import { captureFormStates } from '../support/formStates';
import { captureListStates } from '../support/listStates';
import { failRequests, goOffline } from '../support/network';

test('my approvals and decisions', async ({ openApp }) => {
  const page = await openApp(EQUIPMENT_APPROVER);
  const list = { name: 'approvals/list', path: '/approvals', rowName: /EQ-/ };
  await captureListStates(page, list, () => openFromMe(page, 'My approvals'));

  const detail = {
    name: 'approvals/transfer',
    path: /^\/transfer-requests\/./,
    notFoundCode: 'request_not_found',
  };
  await captureDetailStates(page, detail, () => getButton(page, /Extra bay opens/).click());
  await getButton(page, 'Reject').click();
  await captureScreen(page, 'approvals/transfer-invalid');
  await failRequests(page, /^\/transfer-requests\/.+\/actions$/);
  await getField(page, 'Comment · needed to reject').fill('Agreed with both wards.');
  await getButton(page, 'Approve').click();
  await captureScreen(page, 'approvals/transfer-failed', 'The server had a problem');
  await getField(page, 'Comment · needed to reject').clear();
  await getButton(page, 'Back').click();

  await getButton(page, /The frame has rusted/).click();
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await captureScreen(page, 'approvals/scrap');
  await getButton(page, 'Photo 1 of 1').click();
  await captureScreen(page, 'approvals/scrap-photo');
  await getButton(page, 'Close').click();
  await getButton(page, 'Approve').click();
  await captureScreen(page, 'approvals/scrap-confirmation');
  await captureFormStates(page, {
    name: 'approvals/scrap-confirmation',
    path: /\/actions$/,
    submitLabel: 'Scrap asset',
  });
  await getButton(page, 'Scrap asset').click();
  await expect(getText(page, /Approved by/)).toBeVisible();
  await captureScreen(page, 'approvals/scrap-approved');
});

test('my requests', async ({ openApp }) => {
  const page = await openApp(NURSE);
  const list = { name: 'approvals/my-requests', path: '/asset-requests', rowName: /EQ-/ };
  await captureListStates(page, list, () => openFromMe(page, 'My requests'));
  await getButton(page, /ICU is one monitor short/).click();
  await expect(getButton(page, 'Withdraw request')).toBeEnabled();
  await captureScreen(page, 'approvals/own-request');
  await goOffline(page);
  await captureScreen(page, 'approvals/own-request-offline');
});

test('the request forms', async ({ openApp }) => {
  const page = await openApp(NURSE);
  await openAsset(page);
  await getButton(page, 'Transfer').click();
  await captureScreen(page, 'approvals/transfer-form');
  await getButton(page, 'Send for approval').click();
  await captureScreen(page, 'approvals/transfer-form-invalid');
  await getButton(page, 'Transfer to: Choose').click();
  await page.getByRole('radio', { name: 'ICU' }).click();
  await getField(page, 'Reason').fill('ICU is one pump short this week.');
  await captureFormStates(page, {
    name: 'approvals/transfer-form',
    path: '/transfer-requests',
    submitLabel: 'Send for approval',
  });
  await getButton(page, 'Back').click();
  await captureScreen(page, 'approvals/transfer-form-discard', 'Discard changes?');
  await getButton(page, 'Discard').click();

  await getButton(page, 'Scrap').click();
  await getButton(page, 'Send for approval').click();
  await captureScreen(page, 'approvals/scrap-form-invalid');
  await getField(page, 'Reason').fill('The housing has split and fluid has got inside.');
  await takePhoto(page);
  await captureScreen(page, 'approvals/scrap-form');
  await captureFormStates(page, {
    name: 'approvals/scrap-form',
    path: '/scrap-requests',
    submitLabel: 'Send for approval',
  });
  await failRequests(page, '/media');
  await getButton(page, 'Send for approval').click();
  await expect(getButton(page, 'Continue without it')).toBeVisible();
  await captureScreen(page, 'approvals/scrap-form-photo-failed');
});
