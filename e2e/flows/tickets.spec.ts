import { ENGINEER, NURSE, WARD_APPROVER } from '../support/accounts';
import { getButton, getField, getText, takePhoto } from '../support/app';
import { expect, test } from '../support/fixtures';
import { createTicket, openSegment, openTicket, pressCardButton, REPAIR } from '../support/tickets';

test('a transfer changes the assignee and shows in the timeline', async ({
  openApp,
  connectApi,
}) => {
  const ticket = await createTicket(connectApi, 'accepted');
  const page = await openApp(ENGINEER);
  await openSegment(page, 'Pending');
  await openTicket(page, ticket);

  await getButton(page, 'Transfer').click();
  await page.getByRole('radio', { name: 'Priya Nair' }).click();
  await getField(page, 'Reason').fill('Priya has the spare keypad.');
  await getButton(page, 'Transfer').click();

  await expect(getText(page, 'Transferred to Priya Nair')).toBeVisible();
  await expect(getText(page, /^Priya has the spare keypad\.$/)).toBeVisible();
  const engineer = await connectApi(ENGINEER);
  expect(await engineer.get(`/tickets/${ticket.id}`)).toMatchObject({
    status: 'dispatched',
    assigneeName: 'Priya Nair',
  });
});

test('a send-back needs a reason, and then returns the ticket to repair', async ({
  openApp,
  connectApi,
}) => {
  const ticket = await createTicket(connectApi, 'repaired');
  const page = await openApp(NURSE);
  await openTicket(page, ticket);
  await getButton(page, 'Send back').click();
  await expect(getField(page, 'Reason')).toBeVisible();

  await getButton(page, 'Send back').click();
  await expect(getText(page, 'Say what is still wrong.')).toBeVisible();
  await getField(page, 'Reason').fill('The Start key still sticks.');
  await getButton(page, 'Send back').click();

  await expect(page.getByRole('heading', { name: 'In repair' })).toBeVisible();
  await expect(getText(page, 'Sent back: The Start key still sticks.')).toBeVisible();
});

test('an approver reviews and approves a repair from Messages', async ({ openApp, connectApi }) => {
  const parts = [{ name: 'Main board', qty: 1, unitCost: '5200.00' }];
  const ticket = await createTicket(connectApi, 'awaiting_approval', { ...REPAIR, parts });
  const page = await openApp(WARD_APPROVER);

  await pressCardButton(page, ticket, 'Review');
  await getButton(page, 'Approve').click();
  await getField(page, 'Comment').fill('Agreed with finance.');
  await getButton(page, 'Approve').click();

  await expect(page.getByRole('heading', { name: 'Repaired' })).toBeVisible();
});

test('the reporter adds a photo, which opens in the viewer', async ({ openApp, connectApi }) => {
  const ticket = await createTicket(connectApi, 'repaired');
  const page = await openApp(NURSE);
  await openTicket(page, ticket);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Add fault photos').click();
  await takePhoto(page);
  await getButton(page, 'Upload').click();

  const fullSizeResponse = page.waitForResponse(/\/media\/[^/]+$/);
  await getButton(page, 'Fault photo 1 of 1').click();

  await expect(getText(page, 'Fault photo · 1 of 1')).toBeVisible();
  expect((await fullSizeResponse).headers()['content-type']).toBe('image/jpeg');
  await getButton(page, 'Close').click();
  await expect(getText(page, 'Fault photo · 1 of 1')).toBeHidden();
});
