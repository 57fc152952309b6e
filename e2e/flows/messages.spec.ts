import { ADMINISTRATOR, ENGINEER, NURSE } from '../support/accounts';
import { countTaps, getButton, getText } from '../support/app';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/network';
import {
  addEngineers,
  createTicket,
  getCard,
  openSegment,
  openTicket,
  pressCardButton,
  waitUntilStored,
} from '../support/tickets';
import { expectToast } from '../support/toasts';

test('a dispatch appears as an accept item on the engineer’s phone with no refresh', async ({
  openApp,
  connectApi,
}) => {
  const ticket = await createTicket(connectApi, 'submitted');
  const engineerPage = await openApp(ENGINEER);
  await expect(getText(engineerPage, 'To accept · 1')).toBeVisible();
  const page = await openApp(ADMINISTRATOR);

  await pressCardButton(page, ticket, 'Dispatch');
  await page.getByRole('radio', { name: 'Daniel Reyes' }).click();
  await getButton(page, 'Dispatch to Daniel Reyes').click();

  await expect(getText(engineerPage, 'To accept · 2')).toBeVisible();
  await expect(getCard(engineerPage, ticket).getByRole('button', { name: 'Accept' })).toBeVisible();
});

test('an engineer outside the shortlist is found by name and dispatched', async ({
  openApp,
  connectApi,
}) => {
  const administrator = await connectApi(ADMINISTRATOR);
  await addEngineers(administrator, 3);
  const ticket = await createTicket(connectApi, 'submitted');
  const page = await openApp(ADMINISTRATOR);
  await pressCardButton(page, ticket, 'Dispatch');

  await getButton(page, 'Find another engineer').click();
  await page.getByRole('searchbox').fill('reyes');
  await expect(page.getByRole('dialog').last().getByRole('radio')).toHaveText([/Daniel Reyes/]);
  await page.getByRole('radio', { name: 'Daniel Reyes' }).click();
  await getButton(page, 'Dispatch to Daniel Reyes').click();

  await expectToast(page, 'Job dispatched');
  expect((await administrator.get(`/tickets/${ticket.id}`)).assigneeName).toBe('Daniel Reyes');
});

test('an accepted job moves to Pending', async ({ openApp, connectApi }) => {
  const ticket = await createTicket(connectApi, 'dispatched');
  const page = await openApp(ENGINEER);

  await pressCardButton(page, ticket, 'Accept');
  await expect(getCard(page, ticket)).toBeHidden();
  await openSegment(page, 'Pending');

  await expect(getCard(page, ticket)).toContainText('Accepted');
});

test('starting work from Pending takes one tap', async ({ openApp }) => {
  const page = await openApp(ENGINEER);
  await openSegment(page, 'Pending');
  const getTapCount = await countTaps(page);

  await pressCardButton(page, 'Patient monitor', 'Start work');

  await expect(getCard(page, 'Patient monitor')).toContainText('In repair');
  expect(await getTapCount()).toBe(1);
});

test('a signed-off ticket moves to Completed', async ({ openApp, connectApi }) => {
  const ticket = await createTicket(connectApi, 'repaired');
  const page = await openApp(NURSE);

  await pressCardButton(page, ticket, 'Sign off');
  await getButton(page, 'Sign off and close').click();
  await expect(getCard(page, ticket)).toBeHidden();
  await openSegment(page, 'Completed');

  await expect(getCard(page, ticket)).toContainText('Closed');
});

test('a pending ticket that was never opened opens offline', async ({ openApp, connectApi }) => {
  const ticket = await createTicket(connectApi, 'in_repair');
  const page = await openApp(ENGINEER);
  await waitUntilStored(page, ticket);

  await goOffline(page);
  await openSegment(page, 'Pending');
  await openTicket(page, ticket);

  await expect(getText(page, 'Dispatched to Daniel Reyes')).toBeVisible();
  await expect(getText(page, /Last updated/)).toBeVisible();
  await expect(getButton(page, 'Record repair')).toBeDisabled();
});
