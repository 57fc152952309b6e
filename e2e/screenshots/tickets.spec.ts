import type { Page } from '@playwright/test';

import { ENGINEER, EQUIPMENT_APPROVER, NURSE } from '../support/accounts';
import { getButton, getField, getText, takePhoto } from '../support/app';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { failRequests, goOffline, holdRequests } from '../support/network';
import {
  ACTIONS_PATH,
  addPart,
  BEYOND_REPAIR,
  createTicket,
  describeRepair,
  DETAIL_PATH,
  openRecordRepair,
  openSegment,
  openTicket,
} from '../support/tickets';

async function scrollToText(page: Page, text: string) {
  await getText(page, new RegExp(`^${text}$`)).evaluate((element) => element.scrollIntoView());
}

test('an engineer’s ticket', async ({ openApp }) => {
  const page = await openApp(ENGINEER);
  await openSegment(page, 'Pending');
  await openTicket(page, 'Sent back');
  await expect(getText(page, 'Timeline')).toBeVisible();
  await captureScreen(page, 'tickets/detail-sent-back');
  await getButton(page, 'Back').click();

  await openTicket(page, 'Ventilator');
  await expect(getText(page, 'Timeline')).toBeVisible();
  await captureScreen(page, 'tickets/detail');
  await getButton(page, /^Fault photo 1/).click();
  await captureScreen(page, 'tickets/detail-photo');
  await getButton(page, 'Close').click();
  await scrollToText(page, 'Timeline');
  await captureScreen(page, 'tickets/detail-timeline');

  await getButton(page, 'Add comment').click();
  await captureScreen(page, 'tickets/form-comment');
  await getButton(page, 'Back').click();

  await getButton(page, 'Transfer').click();
  await page.getByRole('radio', { name: 'Priya Nair' }).waitFor();
  await captureScreen(page, 'tickets/form-transfer');
  await getButton(page, 'Back').click();

  await getButton(page, 'More actions').click();
  await captureScreen(page, 'tickets/detail-menu');
  await getButton(page, 'Add repair photos').click();
  await captureScreen(page, 'tickets/form-photos');
  await getButton(page, 'Back').click();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Put on hold').click();
  await captureScreen(page, 'tickets/form-hold');
  await getButton(page, 'Back').click();

  await goOffline(page);
  await getText(page, /Last updated/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tickets/detail-offline');
});

test('recording a repair', async ({ openApp }) => {
  const page = await openApp(ENGINEER);
  await openRecordRepair(page, 'Ventilator');
  await getButton(page, 'Finish repair').click();
  await captureScreen(page, 'tickets/record-invalid');

  await describeRepair(page, 'Replaced expiratory valve and flow sensors. Leak test passed.');
  await addPart(page, 'Flow sensor', '2', '1500');
  await addPart(page, 'Expiratory valve', '1', '2200');
  await captureScreen(page, 'tickets/record');
  await getButton(page, /^Expiratory valve/).click();
  await scrollToText(page, 'Parts');
  await captureScreen(page, 'tickets/record-part');
  await getButton(page, 'Done').click();

  await takePhoto(page);
  const restoreActions = await failRequests(page, ACTIONS_PATH);
  await getButton(page, 'Submit for approval').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'tickets/record-error');
  await restoreActions();

  await failRequests(page, '/media');
  const releaseActions = await holdRequests(page, ACTIONS_PATH);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'tickets/record-submitting');
  await releaseActions();
  await expect(getButton(page, 'Continue without it')).toBeVisible();
  await captureScreen(page, 'tickets/record-photo-failed');
});

test('an approver’s ticket', async ({ openApp }) => {
  const page = await openApp(EQUIPMENT_APPROVER);
  const restoreDetail = await failRequests(page, DETAIL_PATH, 404, 'ticket_not_found');
  const releaseDetail = await holdRequests(page, DETAIL_PATH);
  await openTicket(page, 'Surgical light');
  await captureScreen(page, 'tickets/detail-loading');
  await releaseDetail();
  await expect(getText(page, 'Not available')).toBeVisible();
  await captureScreen(page, 'tickets/detail-not-available');
  await restoreDetail();
  await getButton(page, 'Go back').click();

  await openTicket(page, 'Surgical light');
  await expect(getButton(page, 'Approve')).toBeVisible();
  await captureScreen(page, 'tickets/detail-approval');
  await getButton(page, 'Approve').click();
  await captureScreen(page, 'tickets/form-approve');
});

test('a department’s ticket', async ({ openApp, connectApi }) => {
  const ticket = await createTicket(connectApi, 'repaired', BEYOND_REPAIR);
  const page = await openApp(NURSE);
  await openTicket(page, ticket);
  await expect(getButton(page, 'Send back')).toBeVisible();
  await captureScreen(page, 'tickets/detail-beyond-repair');

  await getButton(page, 'Send back').click();
  await expect(getField(page, 'Reason')).toBeVisible();
  await getButton(page, 'Send back').click();
  await captureScreen(page, 'tickets/form-send-back-invalid');
});
