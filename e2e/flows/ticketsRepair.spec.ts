import { ENGINEER, WARD_APPROVER } from '../support/accounts';
import { countTaps, getButton, getField, getText, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';
import { dropResponses } from '../support/network';
import {
  ACTIONS_PATH,
  addPart,
  createTicket,
  describeRepair,
  openRecordRepair,
  openSegment,
  pressCardButton,
  REPAIR,
  sendTicketAction,
} from '../support/tickets';
import { expectToast } from '../support/toasts';

const CONFLICT_MESSAGE = 'Ticket was updated by someone else.';

test('a cost at the limit needs no approval', async ({ openApp, connectApi }) => {
  const ticket = await createTicket(connectApi, 'in_repair');
  const page = await openApp(ENGINEER);
  await openRecordRepair(page, ticket);

  await describeRepair(page);
  await addPart(page, 'Flow sensor', '2', '1500');
  await addPart(page, 'Valve', '1', '2000');
  await expect(page.getByTestId('repair-total')).toHaveText('$5,000.00');
  await getButton(page, 'Finish repair').click();

  await expectToast(page, 'Sent for sign-off');
  const engineer = await connectApi(ENGINEER);
  expect(await engineer.get(`/tickets/${ticket.id}`)).toMatchObject({
    status: 'repaired',
    totalCost: '5000.00',
  });
});

test('a cost over the limit goes to My approvals', async ({ openApp, connectApi }) => {
  const ticket = await createTicket(connectApi, 'in_repair');
  const page = await openApp(ENGINEER);
  await openRecordRepair(page, ticket);

  await describeRepair(page);
  await addPart(page, 'Main board', '1', '5200');
  await getButton(page, 'Submit for approval').click();
  await expectToast(page, 'Sent for approval');

  const approverPage = await openApp(WARD_APPROVER);
  await openTab(approverPage, 'Me');
  await getText(approverPage, 'My approvals').click();
  await getText(approverPage, `#${ticket.ticketNumber}`).click();
  await expect(approverPage.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();
});

test('recording one part and labour takes at most six taps', async ({ openApp, connectApi }) => {
  const ticket = await createTicket(connectApi, 'in_repair');
  const page = await openApp(ENGINEER);
  await openSegment(page, 'Pending');
  const getTapCount = await countTaps(page);

  await pressCardButton(page, ticket, 'Record repair');
  await describeRepair(page);
  await addPart(page, 'Keypad', '1', '120,50');
  await getButton(page, 'Half an hour more').click();
  await getButton(page, 'Finish repair').click();

  await expectToast(page, 'Sent for sign-off');
  expect(await getTapCount()).toBeLessThanOrEqual(6);
  const engineer = await connectApi(ENGINEER);
  expect(await engineer.get(`/tickets/${ticket.id}`)).toMatchObject({
    laborHours: '0.75',
    parts: [{ name: 'Keypad', qty: 1, unitCost: '120.50' }],
  });
});

test('a retry after a lost response records the repair once', async ({ openApp, connectApi }) => {
  const ticket = await createTicket(connectApi, 'in_repair');
  const page = await openApp(ENGINEER);
  await openRecordRepair(page, ticket);
  await describeRepair(page);
  const restoreResponses = await dropResponses(page, ACTIONS_PATH);
  const reloadResponse = page.waitForResponse(`**/tickets/${ticket.id}`);
  await getButton(page, 'Finish repair').click();
  await reloadResponse;
  await expect(getButton(page, 'Retry')).toBeVisible();
  await restoreResponses();

  await getButton(page, 'Retry').click();

  await expectToast(page, 'Sent for sign-off');
  const engineer = await connectApi(ENGINEER);
  expect((await engineer.get(`/tickets/${ticket.id}`)).version).toBe(ticket.version + 1);
});

test('a lost response to Save draft is no conflict for Finish', async ({ openApp, connectApi }) => {
  const ticket = await createTicket(connectApi, 'in_repair');
  const page = await openApp(ENGINEER);
  await openRecordRepair(page, ticket);
  const restoreResponses = await dropResponses(page, ACTIONS_PATH);
  await getButton(page, 'Save draft').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await restoreResponses();

  await describeRepair(page);
  await getButton(page, 'Finish repair').click();

  await expectToast(page, 'Sent for sign-off');
});

test('a version conflict keeps the form, which can then be sent', async ({
  openApp,
  connectApi,
}) => {
  const ticket = await createTicket(connectApi, 'in_repair');
  const page = await openApp(ENGINEER);
  await openRecordRepair(page, ticket);
  await describeRepair(page);
  await sendTicketAction(await connectApi(ENGINEER), ticket.id, { type: 'hold', note: 'Parts' });

  await getButton(page, 'Finish repair').click();

  await expect(getText(page, CONFLICT_MESSAGE)).toBeVisible();
  await expect(getField(page, 'Work done')).toHaveValue(REPAIR.workDone);
  await getButton(page, 'Finish repair').click();
  await expectToast(page, 'Sent for sign-off');
});

test('the form survives a restart of the app', async ({ openApp }) => {
  const page = await openApp(ENGINEER);
  await openRecordRepair(page, 'Ventilator');
  await describeRepair(page);
  await addPart(page, 'Gasket', '2', '60');

  await page.reload();
  await openRecordRepair(page, 'Ventilator');

  await expect(getField(page, 'Work done')).toHaveValue(REPAIR.workDone);
  await expect(getText(page, '2 × $60.00')).toBeVisible();
});
