import type { Page } from '@playwright/test';

import { ENGINEER, EQUIPMENT_APPROVER, NURSE } from '../support/accounts';
import { getButton, getField, getText, takePhoto } from '../support/app';
import { selectMenuItem } from '../support/assets';
import { captureScreen } from '../support/capture';
import { captureDetailStates } from '../support/detailStates';
import { expect, test } from '../support/fixtures';
import { captureFormStates } from '../support/formStates';
import { failRequests } from '../support/network';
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

async function discardForm(page: Page) {
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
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
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'tickets/detail-menu');
});

test('a ticket’s forms', async ({ openApp }) => {
  const page = await openApp(ENGINEER);
  await openSegment(page, 'Pending');
  await openTicket(page, 'Ventilator');

  await selectMenuItem(page, 'Put on hold');
  await captureScreen(page, 'tickets/form-hold');
  await getButton(page, 'Back').click();

  await getButton(page, 'Transfer').click();
  await captureScreen(page, 'tickets/form-transfer', 'Priya Nair');
  await page.getByRole('radio', { name: 'Priya Nair' }).click();
  await getButton(page, 'End of shift').click();
  await captureFormStates(page, {
    name: 'tickets/form-transfer',
    path: ACTIONS_PATH,
    submitLabel: 'Transfer',
  });
  await discardForm(page);

  await getButton(page, 'Add comment').click();
  await getField(page, 'Comment').fill('The valve arrives this afternoon.');
  await captureScreen(page, 'tickets/form-comment');
  await captureFormStates(page, {
    name: 'tickets/form-comment',
    path: /\/comments$/,
    submitLabel: 'Post comment',
  });
  await discardForm(page);

  await selectMenuItem(page, 'Add repair photos');
  await captureScreen(page, 'tickets/form-photos');
  await getButton(page, 'Upload').click();
  await captureScreen(page, 'tickets/form-photos-invalid', 'Add a photo first.');
  await getButton(page, 'Take a photo').click();
  await captureScreen(page, 'tickets/camera');
  await getButton(page, 'Shutter').click();
  await captureFormStates(page, {
    name: 'tickets/form-photos',
    path: '/media',
    submitLabel: 'Upload',
  });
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
  await captureFormStates(page, {
    name: 'tickets/record',
    path: ACTIONS_PATH,
    submitLabel: 'Submit for approval',
  });
  await failRequests(page, '/media');
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Continue without it')).toBeVisible();
  await captureScreen(page, 'tickets/record-photo-failed');
});

test('an approver’s ticket', async ({ openApp }) => {
  const page = await openApp(EQUIPMENT_APPROVER);
  const detail = {
    name: 'tickets/detail-approval',
    path: DETAIL_PATH,
    notFoundCode: 'ticket_not_found',
  };
  await captureDetailStates(page, detail, () => openTicket(page, 'Surgical light'));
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
