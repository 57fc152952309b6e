import { ADMINISTRATOR, ENGINEER, NURSE, OTHER_WARD_NURSE } from '../support/accounts';
import { getField, getText, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  createTicket,
  openRecordRepair,
  openTicket,
  sendTicketAction,
  waitUntilStored,
} from '../support/tickets';

test('a new job raises a notification that opens its ticket', async ({ openApp, connectApi }) => {
  const page = await openApp(ENGINEER);

  const ticket = await createTicket(connectApi, 'dispatched');
  await page.getByTitle('Repair to accept').click();

  await expect(page.getByRole('heading', { name: `Ticket #${ticket.ticketNumber}` })).toBeVisible();
});

test('the engineer is mailed a link to a dispatched ticket', async ({ connectApi, stack }) => {
  const ticket = await createTicket(connectApi, 'dispatched');

  const linkPattern = new RegExp(`To: ${ENGINEER}@.*wardfix://tickets/${ticket.id}`, 's');
  await expect.poll(stack.listMails).toContainEqual(expect.stringMatching(linkPattern));
});

test('an open ticket follows a change made on another phone', async ({ openApp, connectApi }) => {
  const ticket = await createTicket(connectApi, 'submitted');
  const page = await openApp(ADMINISTRATOR);
  await openTicket(page, ticket);
  await expect(getText(page, 'Timeline')).toBeVisible();

  await sendTicketAction(await connectApi(NURSE), ticket.id, {
    type: 'cancel',
    note: 'It was unplugged.',
  });

  await expect(page.getByRole('heading', { name: 'Cancelled' })).toBeVisible();
});

test('a live update leaves a form as typed', async ({ openApp, connectApi }) => {
  const ticket = await createTicket(connectApi, 'in_repair');
  const nurse = await connectApi(NURSE);
  const page = await openApp(ENGINEER);
  await waitUntilStored(page, ticket);
  await openRecordRepair(page, ticket);
  await getField(page, 'Work done').fill('Replaced the');

  const refetch = page.waitForResponse(`**/tickets/${ticket.id}`);
  await nurse.post(`/tickets/${ticket.id}/comments`, { note: 'It is in room 12.' });
  await refetch;
  await page.keyboard.type(' keypad.');

  await expect(getField(page, 'Work done')).toHaveValue('Replaced the keypad.');
});

test('another department’s phone is not told of a ticket', async ({ openApp, connectApi }) => {
  const page = await openApp();
  let receivedText = '';
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => (receivedText += payload)),
  );
  await signIn(page, OTHER_WARD_NURSE);

  const otherTicket = await createTicket(connectApi, 'dispatched');

  // Events arrive in order, so the department's own later event marks the end of the wait.
  const nurse = await connectApi(OTHER_WARD_NURSE);
  const [ownTicket] = (await nurse.get('/tickets?view=progress&isOpen=true')).items;
  await nurse.post(`/tickets/${ownTicket.id}/comments`, { note: 'Any news?' });
  await expect.poll(() => receivedText).toContain(ownTicket.id);
  expect(receivedText).not.toContain(otherTicket.id);
});
